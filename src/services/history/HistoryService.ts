import type { HistoryEntry, HistoryFilter } from '../../core/model/history';
import { isAscii } from '../../core/url/characters';
import { normalizeUrl } from '../../core/url/normalizeUrl';
import {
  deleteAllHistory,
  deleteHistoryEvent,
  restoreDeletedRows,
  type DeletedRows,
} from '../../database/historyDeletionRepository';
import { listHistoryEntries, type HistoryCursor } from '../../database/historyListRepository';
import type { ScanService } from '../scan/ScanService';
import type { ServiceContext } from '../ServiceContext';

export type { DeletedRows, HistoryCursor };

/** SQLite refuses a LIKE pattern over 50,000 bytes, and a longer prefix would narrow nothing further. */
const MAX_SEARCH_LENGTH = 2000;

export class HistoryService {
  constructor(
    private readonly context: ServiceContext,
    private readonly scans: ScanService,
  ) {}

  listEntries(
    { searchText, ...filter }: HistoryFilter,
    cursor: HistoryCursor | null,
    limit: number,
  ): Promise<HistoryEntry[]> {
    const query = { ...filter, searchTexts: listSearchSpellings(searchText), cursor, limit };
    return this.context.database.read((session) => listHistoryEntries(session, query));
  }

  /** Deletes at once, from the database file too. `undoDeletion` takes the result. */
  async deleteEvent(eventId: string): Promise<DeletedRows> {
    const { database } = this.context;
    const deletedRows = await database.write((session) => deleteHistoryEvent(session, eventId));
    // The deletion is committed, so Undo has to be offered even if a full disk keeps the log from being emptied.
    await database.checkpoint().catch(() => undefined);
    return deletedRows;
  }

  async undoDeletion(deletedRows: DeletedRows): Promise<void> {
    await this.context.database.write((session) => restoreDeletedRows(session, deletedRows));
    // A scan that was deleted while it ran may have stopped since.
    await this.scans.recoverInterruptedScans();
  }

  async clearHistory(): Promise<void> {
    const { database, alertPresenter, fileStore } = this.context;
    // The cached copy of the last export holds the same history.
    await fileStore.deleteSharedFiles();
    // Before the deletion, so that a warning that arrives meanwhile stays displayed.
    await alertPresenter.dismissAllAlerts();
    await database.write(deleteAllHistory);
    await database.checkpoint();
  }
}

/** Links are stored in punycode, so `münchen` is also searched for as `xn--mnchen-3ya`. */
function listSearchSpellings(searchText: string): string[] {
  const text = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  if (text === '') return [];
  const url = isAscii(text) ? null : normalizeUrl(text.includes('://') ? text : `https://${text}`);
  return url ? [text, url.href.replace(/^https?:\/\/|\/$/g, '')] : [text];
}
