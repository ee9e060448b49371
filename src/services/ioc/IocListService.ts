import type { ServiceContext } from '../ServiceContext';

export class IocListService {
  constructor(private readonly context: ServiceContext) {}
}
