import { desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { FeedSource, IocList } from '../core/model/iocList';
import type { Session } from './Database';
import { feedSources, iocLists } from './schema/ioc';

export interface FeedWithList {
  feed: FeedSource;
  list: IocList;
}

export type FeedChanges = Partial<Omit<typeof feedSources.$inferSelect, 'id'>>;

const { refreshId: _refreshId, ...FEED_COLUMNS } = getTableColumns(feedSources);

export async function insertFeed({ orm }: Session, feed: FeedSource): Promise<void> {
  await orm.insert(feedSources).values(feed);
}

export async function updateFeed({ orm }: Session, feedId: string, changes: FeedChanges): Promise<void> {
  await orm.update(feedSources).set(changes).where(eq(feedSources.id, feedId));
}

/** Newest first. */
export function listFeeds(session: Session): Promise<FeedWithList[]> {
  return selectFeeds(session);
}

export async function getFeed(session: Session, feedId: string): Promise<FeedWithList | null> {
  const [feedWithList] = await selectFeeds(session, eq(feedSources.id, feedId));
  return feedWithList ?? null;
}

/** Null if the feed was removed, edited or restored since `refreshId` began. */
export async function getFeedByRefreshId(session: Session, refreshId: string): Promise<FeedWithList | null> {
  const [feedWithList] = await selectFeeds(session, eq(feedSources.refreshId, refreshId));
  return feedWithList ?? null;
}

export function listRefreshingFeeds(session: Session): Promise<FeedWithList[]> {
  return selectFeeds(session, isNotNull(feedSources.refreshId));
}

function selectFeeds({ orm }: Session, condition?: SQL): Promise<FeedWithList[]> {
  return orm
    .select({ feed: FEED_COLUMNS, list: iocLists })
    .from(feedSources)
    .innerJoin(iocLists, eq(iocLists.feedId, feedSources.id))
    .where(condition)
    .orderBy(desc(sql`${feedSources}.rowid`));
}
