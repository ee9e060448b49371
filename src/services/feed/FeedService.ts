import { Emitter } from '../../core/async/Emitter';
import type { FeedSource } from '../../core/model/iocList';
import type { Session } from '../../database/Database';
import {
  getFeed,
  insertFeed,
  listFeeds,
  listRefreshingFeeds,
  updateFeed,
  type FeedWithList,
} from '../../database/feedRepository';
import { insertHistoryEvent } from '../../database/historyRepository';
import { insertGeneration, retireStagedGenerations } from '../../database/iocGenerationRepository';
import { insertIocList, updateIocList } from '../../database/iocListRepository';
import { HttpClient } from '../http/HttpClient';
import { describeErrorCode } from '../http/requestErrors';
import { purgeRetiredEntries } from '../ioc/generations';
import { parseInput } from '../parseInput';
import type { ServiceContext } from '../ServiceContext';
import { UserFacingError } from '../UserFacingError';
import { feedSchema, type FeedInput } from './feedInputs';
import { FeedRefresh, type RefreshOutcome, type RefreshProgress } from './FeedRefresh';
import { recordFailure } from './refreshRecords';

export type { FeedWithList };

const NEVER_FETCHED = {
  lastFetchedAt: null,
  lastStatus: 'never',
  lastError: null,
  etag: null,
  etagUrl: null,
} as const;

/** Feeds are fetched only by `refreshFeed`. To remove one, delete its list with `IocListService.deleteList`. */
export class FeedService {
  private readonly client: HttpClient;
  private readonly refreshesByFeedId = new Map<string, FeedRefresh>();
  private readonly progressChanges = new Emitter();

  readonly subscribeToProgress = this.progressChanges.subscribe;

  constructor(private readonly context: ServiceContext) {
    this.client = new HttpClient(context.fetch);
  }

  listFeeds(): Promise<FeedWithList[]> {
    return this.context.database.read(listFeeds);
  }

  /** Creates the feed with an empty list. */
  async addFeed(input: FeedInput): Promise<FeedWithList> {
    const { url, name, format } = parseInput(feedSchema, input);
    return this.context.database.write(async (session) => {
      await assertUrlIsUnused(session, url, null);
      const now = this.context.clock.now();
      const feed: FeedSource = {
        id: session.createUuid(),
        url,
        format: format ?? 'plain',
        isFormatDetected: format === null,
        report: null,
        ...NEVER_FETCHED,
      };
      await insertFeed(session, feed);
      const list = await insertIocList(session, {
        id: session.createUuid(),
        name,
        source: 'feed',
        feedId: feed.id,
        enabled: true,
        updatedAt: now,
        generationId: await insertGeneration(session),
      });
      await insertHistoryEvent(session, {
        kind: 'ioc_edit',
        refId: list.id,
        summary: `Added the feed “${name}”`,
        at: now,
      });
      return { feed, list };
    });
  }

  /** A new URL or format clears the ETag and ends a refresh in progress. The entries stay until the next refresh. */
  async editFeed(feedId: string, input: FeedInput): Promise<void> {
    const { url, name, format } = parseInput(feedSchema, input);
    return this.context.database.write(async (session) => {
      const current = await getFeed(session, feedId);
      if (!current) throw new UserFacingError('This feed was removed.');
      await assertUrlIsUnused(session, url, feedId);
      const { feed, list } = current;
      const isSourceChanged = url !== feed.url || format !== (feed.isFormatDetected ? null : feed.format);
      if (isSourceChanged) {
        await updateFeed(session, feedId, {
          url,
          format: format ?? feed.format,
          isFormatDetected: format === null,
          refreshId: null,
          ...NEVER_FETCHED,
        });
      }
      await updateIocList(session, list.id, { name });
      await insertHistoryEvent(session, {
        kind: 'ioc_edit',
        refId: list.id,
        summary: `Edited the feed “${name}”`,
        at: this.context.clock.now(),
      });
    });
  }

  /** Takes the place of a refresh of the same feed that is still running. */
  async refreshFeed(feedId: string): Promise<RefreshOutcome> {
    const refresh = new FeedRefresh(this.context, this.client, () => this.progressChanges.emit());
    this.refreshesByFeedId.set(feedId, refresh);
    this.progressChanges.emit();
    try {
      return await refresh.run(feedId);
    } finally {
      if (this.refreshesByFeedId.get(feedId) === refresh) this.refreshesByFeedId.delete(feedId);
      this.progressChanges.emit();
    }
  }

  cancelRefresh(feedId: string): void {
    this.refreshesByFeedId.get(feedId)?.cancel();
  }

  /** Null unless the feed is being refreshed. */
  getProgress(feedId: string): RefreshProgress | null {
    return this.refreshesByFeedId.get(feedId)?.progress ?? null;
  }

  /**
   * Marks refreshes that process death cut off as failed. The entries that they, or an import or a restore,
   * had staged are deleted in the background, so that the shield does not wait for that.
   */
  async recoverInterruptedRefreshes(): Promise<void> {
    const { database, clock } = this.context;
    await database.write(async (session) => {
      for (const feedWithList of await listRefreshingFeeds(session)) {
        await recordFailure(session, feedWithList, clock.now(), describeErrorCode('interrupted'));
      }
      await retireStagedGenerations(session);
    });
    void purgeRetiredEntries(database);
  }
}

async function assertUrlIsUnused(session: Session, url: string, ownFeedId: string | null): Promise<void> {
  const other = (await listFeeds(session)).find(({ feed }) => feed.url === url && feed.id !== ownFeedId);
  if (other) throw new UserFacingError(`You already have this feed, as “${other.list.name}”.`);
}
