import { TimeSlicer } from '../../core/async/TimeSlicer';
import type { ExportedFeed, ExportedList, ExportFile } from '../../core/backup/backupFormat';
import { getMatchKey } from '../../core/ioc/matching/matchKeys';
import type { IocList } from '../../core/model/iocList';
import type { Database } from '../../database/Database';
import { listFeeds } from '../../database/feedRepository';
import { listIocEntriesAfter, type KeyedIocEntry } from '../../database/iocEntryRepository';
import { listIocLists } from '../../database/iocListRepository';
import { ROW_BATCH_SIZE } from './BatchRunner';

/** What restoring one list of a file adds. */
export interface ListMerge {
  list: ExportedList;
  feed: ExportedFeed | null;
  /** The list on this phone with the same id or the same feed URL. */
  storedList: IocList | null;
  /** In the file's order. */
  newEntries: KeyedIocEntry[];
}

interface EntryIdentities {
  ids: Set<string>;
  matchKeys: Set<string>;
}

async function readEntryIdentities(database: Database, list: IocList | null): Promise<EntryIdentities> {
  const identities: EntryIdentities = { ids: new Set(), matchKeys: new Set() };
  const slicer = new TimeSlicer();
  let afterSequence = 0;
  while (list) {
    const entries = await database.read((session) =>
      listIocEntriesAfter(session, list.generationId, afterSequence, ROW_BATCH_SIZE),
    );
    for (const entry of entries) {
      identities.ids.add(entry.id);
      identities.matchKeys.add(getMatchKey(entry));
      afterSequence = entry.sequence;
    }
    if (entries.length < ROW_BATCH_SIZE) break;
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  return identities;
}

/** What is on this phone wins: an entry that was edited since the export keeps its new value. */
export async function planListMerges(database: Database, file: ExportFile): Promise<ListMerge[]> {
  const storedLists = await database.read(listIocLists);
  const storedFeeds = await database.read(listFeeds);
  const merges: ListMerge[] = [];
  const targetsByListId = new Map<string, EntryIdentities & Pick<ListMerge, 'newEntries'>>();

  for (const list of file.iocLists) {
    const feed = file.feeds.find(({ id }) => id === list.feedId) ?? null;
    const storedList =
      storedLists.find(({ id }) => id === list.id) ??
      storedFeeds.find((storedFeed) => storedFeed.feed.url === feed?.url)?.list ??
      null;
    const newEntries: KeyedIocEntry[] = [];
    merges.push({ list, feed, storedList, newEntries });
    // A feed's entries are one download. Mixing in another would bring back what its publisher withdrew.
    const keepsOwnEntries = storedList?.source === 'feed' && storedList.entryCount > 0;
    if (keepsOwnEntries) continue;
    targetsByListId.set(list.id, { ...(await readEntryIdentities(database, storedList)), newEntries });
  }

  const slicer = new TimeSlicer();
  for (const entry of file.iocEntries) {
    const target = targetsByListId.get(entry.listId);
    if (!target) continue;
    const matchKey = getMatchKey(entry);
    if (!target.ids.has(entry.id) && !target.matchKeys.has(matchKey)) {
      target.matchKeys.add(matchKey);
      target.newEntries.push({ entry, matchKey });
    }
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  return merges;
}

export function countNewEntries(merges: ListMerge[]): number {
  return merges.reduce((sum, { newEntries }) => sum + newEntries.length, 0);
}
