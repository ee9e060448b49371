import { and, desc, eq, lt } from 'drizzle-orm';
import {
  DEFAULT_SHIELD_CONFIG,
  type ShieldConfig,
  type ShieldStatus,
  type TrustedHost,
} from '../core/model/shield';
import type { Session } from './Database';
import { shieldConfig, shieldDailyCounts, shieldJobs, shieldStatus, trustedHosts } from './schema/shield';

const SINGLE_ROW_ID = 1;

export async function getShieldConfig({ orm }: Session): Promise<ShieldConfig> {
  const [row] = await orm.select().from(shieldConfig);
  if (!row) return DEFAULT_SHIELD_CONFIG;
  const { id, ...config } = row;
  return config;
}

export async function updateShieldConfig({ orm }: Session, changes: Partial<ShieldConfig>): Promise<void> {
  await orm
    .insert(shieldConfig)
    .values({ id: SINGLE_ROW_ID, ...DEFAULT_SHIELD_CONFIG, ...changes })
    .onConflictDoUpdate({ target: shieldConfig.id, set: changes });
}

export async function getShieldStatus({ orm }: Session): Promise<ShieldStatus | null> {
  const [row] = await orm.select().from(shieldStatus);
  if (!row) return null;
  const { id, ...status } = row;
  return status;
}

export async function saveShieldStatus({ orm }: Session, status: ShieldStatus): Promise<void> {
  await orm
    .insert(shieldStatus)
    .values({ id: SINGLE_ROW_ID, ...status })
    .onConflictDoUpdate({ target: shieldStatus.id, set: status });
}

/** Newest first. */
export function listTrustedHosts({ orm }: Session): Promise<TrustedHost[]> {
  return orm.select().from(trustedHosts).orderBy(desc(trustedHosts.createdAt));
}

/** Plain SQL, because it runs for every flagged link. */
export async function isHostTrusted({ executor }: Session, host: string): Promise<boolean> {
  const rows = await executor.executeStatement('SELECT 1 FROM trusted_hosts WHERE host = ?', [host]);
  return rows.length > 0;
}

/** Does nothing if the host is already trusted. */
export async function insertTrustedHost({ orm }: Session, trustedHost: TrustedHost): Promise<void> {
  await orm.insert(trustedHosts).values(trustedHost).onConflictDoNothing();
}

export async function deleteTrustedHost({ orm }: Session, host: string): Promise<void> {
  await orm.delete(trustedHosts).where(eq(trustedHosts.host, host));
}

/** Deletes the counts and waiting short links from before `cutoff`. Follow-ups go with their scans. */
export async function deleteExpiredShieldData({ orm }: Session, cutoff: number): Promise<void> {
  await orm.delete(shieldDailyCounts).where(lt(shieldDailyCounts.lastCheckedAt, cutoff));
  await orm.delete(shieldJobs).where(and(eq(shieldJobs.kind, 'shortLink'), lt(shieldJobs.dueAt, cutoff)));
}
