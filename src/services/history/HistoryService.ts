import type { ServiceContext } from '../ServiceContext';

export class HistoryService {
  constructor(private readonly context: ServiceContext) {}
}
