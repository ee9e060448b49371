import { Emitter } from '../../core/async/Emitter';
import {
  DEFAULT_SHIELD_CONFIG,
  NO_INCIDENTS,
  type IncidentCounts,
  type ShieldConfig,
  type ShieldStatus,
} from '../../core/model/shield';
import type { Session } from '../../database/Database';
import {
  getShieldConfig,
  getShieldStatus,
  saveShieldStatus,
  updateShieldConfig,
} from '../../database/shieldRepository';
import type { ServiceContext } from '../ServiceContext';

const INITIAL_STATUS: ShieldStatus = {
  ...NO_INCIDENTS,
  accessState: 'pending',
  reportedOutage: null,
  dedupeSalt: '',
  alertSlotScanIds: [],
  nextAlertSlot: 0,
};

/** The configuration and status in memory, so that the shield keeps warning while the database is unwritable. */
export class ShieldStore {
  private readonly changes = new Emitter();
  private currentConfig = DEFAULT_SHIELD_CONFIG;
  private currentStatus = INITIAL_STATUS;

  readonly subscribe = this.changes.subscribe;

  constructor(private readonly context: ServiceContext) {}

  get config(): ShieldConfig {
    return this.currentConfig;
  }

  get status(): ShieldStatus {
    return this.currentStatus;
  }

  async load(): Promise<void> {
    const { database, createUuid } = this.context;
    await database.read(async (session) => {
      this.currentConfig = await getShieldConfig(session);
      this.currentStatus = (await getShieldStatus(session)) ?? {
        ...INITIAL_STATUS,
        dedupeSalt: createUuid(),
      };
    });
    this.applyFilter();
    await this.updateStatus({});
  }

  /** A change by the user. If the write fails it rejects, and nothing changes. */
  async updateConfig(changes: Partial<ShieldConfig>): Promise<void> {
    await this.context.database.write((session) => updateShieldConfig(session, changes));
    this.currentConfig = { ...this.currentConfig, ...changes };
    this.applyFilter();
    this.changes.emit();
  }

  /** Takes effect at once and never rejects. If the write fails, the next one stores the change. */
  async updateStatus(changes: Partial<ShieldStatus>): Promise<void> {
    this.currentStatus = { ...this.currentStatus, ...changes };
    await this.tryWrite((session) => saveShieldStatus(session, this.currentStatus));
  }

  recordIncident(counterName: keyof IncidentCounts, count: number = 1): Promise<void> {
    return this.updateStatus({ [counterName]: this.status[counterName] + count });
  }

  /** Switches the shield off at once. If the write fails, the next process detects the revocation again. */
  async recordRevocation(): Promise<void> {
    this.currentConfig = { ...this.currentConfig, enabled: false };
    this.currentStatus = { ...this.currentStatus, accessState: 'revoked' };
    this.applyFilter();
    await this.tryWrite(async (session) => {
      await updateShieldConfig(session, { enabled: false });
      await saveShieldStatus(session, this.currentStatus);
    });
  }

  private async tryWrite(operation: (session: Session) => Promise<void>): Promise<void> {
    await this.context.database.write(operation, { shouldNotify: false }).catch(() => undefined);
    this.changes.emit();
  }

  private applyFilter(): void {
    const { enabled, ignoredApps } = this.currentConfig;
    this.context.notificationSource.setFilter({ enabled, ignoredApps });
  }
}
