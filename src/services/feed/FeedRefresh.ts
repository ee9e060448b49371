import type { IocFile } from '../../core/ioc/IocFile';
import { IocFileError } from '../../core/ioc/IocFileError';
import { MAX_FEED_ENTRY_COUNT } from '../../core/ioc/limits';
import { parseIocFile } from '../../core/ioc/parseIocFile';
import type { FeedSource, IocList } from '../../core/model/iocList';
import type { Session } from '../../database/Database';
import { getFeed, getFeedByRefreshId, updateFeed, type FeedWithList } from '../../database/feedRepository';
import { getSettings } from '../../database/settingsRepository';
import type { HttpClient } from '../http/HttpClient';
import {
  discardGeneration,
  purgeRetiredEntries,
  stageEntries,
  type StagingOptions,
} from '../ioc/generations';
import type { ServiceContext } from '../ServiceContext';
import { describeError, UserFacingError } from '../UserFacingError';
import { downloadFeed, type FeedDownload } from './downloadFeed';
import { recordCancellation, recordFailure, recordReplacement, recordUnchanged } from './refreshRecords';

export interface RefreshProgress {
  phase: 'downloading' | 'reading' | 'saving';
  /** Of this phase, from 0 to 1. Null while the size of the download is unknown. */
  fraction: number | null;
  receivedBytes: number;
}

/** `cancelled` also covers a feed that was edited or removed meanwhile. */
export type RefreshOutcome = 'replaced' | 'unchanged' | 'failed' | 'cancelled';

const MAX_REPORTED_WARNING_COUNT = 3;
const PROGRESS_INTERVAL_MS = 100;
const NO_ENTRIES_MESSAGE = 'The feed had no usable entries. Check its address and format.';
const ERROR_TEXT_MESSAGE = 'The server sent a short message instead of the list. Check the feed’s address.';
const MAX_ERROR_TEXT_ENTRY_COUNT = 3;

/** A text such as "Rate limit exceeded", with a link on its next line, must not replace a longer list. */
function isErrorText({ format, entries, skippedCount }: IocFile, list: IocList): boolean {
  const isMostlyProse = format === 'plain' && skippedCount >= entries.length;
  return (
    isMostlyProse &&
    entries.length <= MAX_ERROR_TEXT_ENTRY_COUNT &&
    list.entryCount > MAX_ERROR_TEXT_ENTRY_COUNT
  );
}

/** A parser message with a quotation can quote the body, in which a server may echo the URL's API key. */
function describeRefreshError(error: unknown): string {
  if (!(error instanceof IocFileError)) return describeError(error);
  return error.message.includes('“') ? NO_ENTRIES_MESSAGE : error.message;
}

/** One attempt to refresh a feed. It stores its result only while the feed still has its `refreshId`. */
export class FeedRefresh {
  private readonly controller = new AbortController();
  private readonly refreshId: string;
  private lastReportTime = 0;

  progress: RefreshProgress = { phase: 'downloading', fraction: null, receivedBytes: 0 };

  constructor(
    private readonly context: ServiceContext,
    private readonly client: HttpClient,
    private readonly onProgress: () => void,
  ) {
    this.refreshId = context.createUuid();
  }

  cancel(): void {
    this.controller.abort();
  }

  /** A failure is stored on the feed. Rejects only if that write fails too. */
  async run(feedId: string): Promise<RefreshOutcome> {
    const { database } = this.context;
    const feedWithList = await database.write(async (session) => {
      await updateFeed(session, feedId, { refreshId: this.refreshId });
      return getFeed(session, feedId);
    });
    if (!feedWithList) return 'cancelled';
    const unsubscribe = database.subscribeToChanges(() => void this.cancelIfOutdated());
    try {
      return await this.downloadAndReplace(feedWithList);
    } catch (error) {
      if (this.controller.signal.aborted) return await this.finish('cancelled', recordCancellation);
      const message = describeRefreshError(error);
      return await this.finish('failed', (session, current, now) =>
        recordFailure(session, current, now, message),
      );
    } finally {
      unsubscribe();
    }
  }

  private async downloadAndReplace({ feed, list }: FeedWithList): Promise<RefreshOutcome> {
    const { database } = this.context;
    const download = await this.download(feed);
    if (!download) return this.finish('unchanged', recordUnchanged);
    const file = await this.parse(feed, download);
    if (isErrorText(file, list)) throw new UserFacingError(ERROR_TEXT_MESSAGE);
    const generationId = await stageEntries(this.context, list.id, file.entries, this.startPhase('saving'));
    const { format, duplicateCount, skippedCount } = file;
    const warnedValues = file.warnedValues.slice(0, MAX_REPORTED_WARNING_COUNT);
    const changes = {
      format,
      etag: download.etag,
      etagUrl: download.etagUrl,
      report: { duplicateCount, skippedCount, warningCount: file.warnedValues.length, warnedValues },
    };
    let outcome: RefreshOutcome = 'failed';
    try {
      outcome = await this.finish('replaced', (session, current, now) =>
        recordReplacement(session, current, now, generationId, changes),
      );
      return outcome;
    } finally {
      if (outcome === 'replaced') void purgeRetiredEntries(database);
      else await discardGeneration(database, generationId);
    }
  }

  private async download(feed: FeedSource): Promise<FeedDownload | null> {
    const { timeoutSec } = await this.context.database.read(getSettings);
    return downloadFeed(this.client, feed, {
      idleTimeoutMs: timeoutSec * 1000,
      signal: this.controller.signal,
      onProgress: (receivedBytes, totalBytes) =>
        this.updateProgress({ receivedBytes, fraction: totalBytes ? receivedBytes / totalBytes : null }),
    });
  }

  private async parse(feed: FeedSource, { bytes }: FeedDownload): Promise<IocFile> {
    const file = await parseIocFile(bytes, {
      ...this.startPhase('reading'),
      format: feed.isFormatDetected ? undefined : feed.format,
      maxEntryCount: MAX_FEED_ENTRY_COUNT,
    });
    if (file.entries.length > 0) return file;
    throw new UserFacingError(NO_ENTRIES_MESSAGE);
  }

  private finish(
    outcome: RefreshOutcome,
    recordResult: (session: Session, current: FeedWithList, now: number) => Promise<void>,
  ): Promise<RefreshOutcome> {
    return this.context.database.write(async (session) => {
      const current = await getFeedByRefreshId(session, this.refreshId);
      if (!current) return 'cancelled';
      await recordResult(session, current, this.context.clock.now());
      return outcome;
    });
  }

  /** Only saves the rest of the download: `finish` makes the check that counts, so a failed read is ignored. */
  private async cancelIfOutdated(): Promise<void> {
    const current = await this.context.database
      .read((session) => getFeedByRefreshId(session, this.refreshId))
      .catch(() => undefined);
    if (current === null) this.cancel();
  }

  private startPhase(phase: RefreshProgress['phase']): StagingOptions {
    this.updateProgress({ phase, fraction: 0 });
    return { signal: this.controller.signal, onProgress: (fraction) => this.updateProgress({ fraction }) };
  }

  private updateProgress(changes: Partial<RefreshProgress>): void {
    this.progress = { ...this.progress, ...changes };
    const time = performance.now();
    if (!changes.phase && time - this.lastReportTime < PROGRESS_INTERVAL_MS) return;
    this.lastReportTime = time;
    this.onProgress();
  }
}
