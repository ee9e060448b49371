import type { ServiceContext } from '../ServiceContext';

export class RetentionService {
  constructor(private readonly context: ServiceContext) {}

  async purgeExpired(): Promise<void> {}

  async purgeExpiredIfDue(): Promise<void> {}
}
