import type { IocList } from '../../core/model/iocList';
import { formatEntryCount } from '../../core/text/formatCount';
import type { Session } from '../../database/Database';
import { updateFeed, type FeedChanges, type FeedWithList } from '../../database/feedRepository';
import { insertHistoryEvent } from '../../database/historyRepository';
import { switchGeneration } from '../../database/iocListRepository';
import { assertRegexLimit } from '../ioc/regexLimit';

// The four ways in which a refresh ends. Each runs inside the caller's transaction.

export async function recordReplacement(
  session: Session,
  { feed, list }: FeedWithList,
  now: number,
  generationId: number,
  changes: FeedChanges,
): Promise<void> {
  const entryCount = await switchGeneration(session, list, generationId, now);
  await assertRegexLimit(session);
  await updateFeed(session, feed.id, { ...changes, ...getResultColumns(now, null) });
  await insertFetchEvent(session, list, now, 'Refreshed', formatEntryCount(entryCount));
}

export async function recordUnchanged(
  session: Session,
  { feed, list }: FeedWithList,
  now: number,
): Promise<void> {
  await updateFeed(session, feed.id, getResultColumns(now, null));
  await insertFetchEvent(session, list, now, 'Refreshed', 'No changes');
}

export async function recordFailure(
  session: Session,
  { feed, list }: FeedWithList,
  now: number,
  message: string,
): Promise<void> {
  await updateFeed(session, feed.id, getResultColumns(now, message));
  await insertFetchEvent(session, list, now, 'Couldn’t refresh', message);
}

export async function recordCancellation(
  session: Session,
  { feed, list }: FeedWithList,
  now: number,
): Promise<void> {
  await updateFeed(session, feed.id, { refreshId: null });
  await insertFetchEvent(session, list, now, 'Stopped refreshing', 'No changes');
}

function getResultColumns(now: number, lastError: string | null): FeedChanges {
  return { refreshId: null, lastFetchedAt: now, lastStatus: lastError === null ? 'ok' : 'failed', lastError };
}

function insertFetchEvent(
  session: Session,
  list: IocList,
  now: number,
  action: string,
  detail: string,
): Promise<void> {
  return insertHistoryEvent(session, {
    kind: 'feed_fetch',
    refId: list.id,
    summary: `${action} “${list.name}”`,
    detail,
    at: now,
  });
}
