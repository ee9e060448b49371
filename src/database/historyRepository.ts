import { eq } from 'drizzle-orm';
import type { HistoryEvent } from '../core/model/history';
import type { Verdict } from '../core/model/scan';
import type { Session } from './Database';
import { historyEvents } from './schema/history';

export type NewHistoryEvent = Pick<HistoryEvent, 'kind' | 'refId' | 'summary' | 'at'> &
  Partial<Pick<HistoryEvent, 'detail' | 'verdict'>>;

export async function insertHistoryEvent(
  { orm, createUuid }: Session,
  event: NewHistoryEvent,
): Promise<void> {
  await orm.insert(historyEvents).values({ id: createUuid(), ...event });
}

/** Sets the verdict of every event that refers to `scanId`. */
export async function updateHistoryVerdict(
  { orm }: Session,
  scanId: string,
  verdict: Verdict,
): Promise<void> {
  await orm.update(historyEvents).set({ verdict }).where(eq(historyEvents.refId, scanId));
}
