import type { ServiceContext } from '../ServiceContext';
import type { ShieldService } from '../shield/ShieldService';
export class BackupService {
  constructor(
    private readonly context: ServiceContext,
    private readonly shield: ShieldService,
  ) {}
}
