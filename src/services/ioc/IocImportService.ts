import type { ServiceContext } from '../ServiceContext';

export class IocImportService {
  constructor(private readonly context: ServiceContext) {}
}
