import { and, asc, desc, eq, getTableColumns, gt, gte, lt, or, type SQL } from 'drizzle-orm';
import { getMatchKey } from '../core/ioc/matching/matchKeys';
import type { Indicator, IocType } from '../core/model/ioc';
import type { IocEntry } from '../core/model/iocList';
import { containsText } from './containsText';
import type { Session } from './Database';
import { iocEntries } from './schema/ioc';

/** Without `id` or `createdAt`, an entry gets a new id and the time of the insert. */
export type NewIocEntry = Pick<IocEntry, 'type' | 'value' | 'note'> &
  Partial<Pick<IocEntry, 'id' | 'createdAt'>>;

export interface KeyedIocEntry {
  entry: NewIocEntry;
  /** `getMatchKey(entry)`. */
  matchKey: string;
}

export interface IocEntryFilter {
  /** A substring of the value or note. ASCII case is ignored. */
  searchText: string;
  type: IocType | null;
}

export interface IocEntryPage {
  entries: IocEntry[];
  /** Null after the last page. */
  nextCursor: number | null;
}

const { generationId: _generationId, matchKey: _matchKey, ...ENTRY_COLUMNS } = getTableColumns(iocEntries);

/** A filter reads at most this many rows a query, so that searching a large list never holds up a scan. */
const MAX_EXAMINED_ROW_COUNT = 20_000;

// One JSON parameter, because on the phone every bound parameter crosses the native bridge on its own.
// A generated id is the batch's UUID with the row's index as its last 4 digits.
const INSERT_ENTRIES_SQL = `
  INSERT OR IGNORE INTO ioc_entries (listId, generationId, type, value, matchKey, note, id, createdAt)
  SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
    coalesce(value ->> 4, substr(?, 1, 32) || printf('%04x', key)), coalesce(value ->> 5, ?)
  FROM json_each(?)`;

/** Inserts up to 65,536 entries with one statement, leaving out those that the generation already has. */
export async function insertIocEntries(
  { executor, createUuid }: Session,
  { listId, generationId }: { listId: string; generationId: number },
  keyedEntries: KeyedIocEntry[],
  now: number,
): Promise<void> {
  const rows = keyedEntries.map(({ entry, matchKey }) => [
    entry.type,
    entry.value,
    matchKey,
    entry.note,
    entry.id,
    entry.createdAt,
  ]);
  await executor.executeStatement(INSERT_ENTRIES_SQL, [
    listId,
    generationId,
    createUuid(),
    now,
    JSON.stringify(rows),
  ]);
}

export async function getIocEntry(
  { orm }: Session,
  generationId: number,
  sequence: number,
): Promise<IocEntry | null> {
  const [entry] = await orm
    .select(ENTRY_COLUMNS)
    .from(iocEntries)
    .where(and(eq(iocEntries.generationId, generationId), eq(iocEntries.sequence, sequence)));
  return entry ?? null;
}

/** The entry that `indicator` would duplicate. */
export async function findEquivalentEntry(
  { orm }: Session,
  generationId: number,
  indicator: Indicator,
): Promise<IocEntry | null> {
  const [entry] = await orm
    .select(ENTRY_COLUMNS)
    .from(iocEntries)
    .where(and(eq(iocEntries.generationId, generationId), eq(iocEntries.matchKey, getMatchKey(indicator))));
  return entry ?? null;
}

export async function updateIocEntry(
  { orm }: Session,
  sequence: number,
  { type, value, note }: NewIocEntry,
): Promise<void> {
  const matchKey = getMatchKey({ type, value });
  await orm.update(iocEntries).set({ type, value, note, matchKey }).where(eq(iocEntries.sequence, sequence));
}

export async function deleteIocEntry({ orm }: Session, sequence: number): Promise<void> {
  await orm.delete(iocEntries).where(eq(iocEntries.sequence, sequence));
}

/** In insertion order, for export. Start with `afterSequence` 0, then pass the last entry's `sequence`. */
export function listIocEntriesAfter(
  { orm }: Session,
  generationId: number,
  afterSequence: number,
  limit: number,
): Promise<IocEntry[]> {
  return orm
    .select(ENTRY_COLUMNS)
    .from(iocEntries)
    .where(and(eq(iocEntries.generationId, generationId), gt(iocEntries.sequence, afterSequence)))
    .orderBy(asc(iocEntries.sequence))
    .limit(limit);
}

/** Newest first, from before `cursor`. With a filter, a page can be short or empty and still have a next one. */
export async function searchIocEntries(
  { orm }: Session,
  generationId: number,
  { filter, cursor, limit }: { filter: IocEntryFilter; cursor: number | null; limit: number },
): Promise<IocEntryPage> {
  const isAfterCursor = and(
    eq(iocEntries.generationId, generationId),
    cursor === null ? undefined : lt(iocEntries.sequence, cursor),
  );
  const filterCondition = buildFilterCondition(filter);
  const [lastExaminedRow] = filterCondition
    ? await orm
        .select({ sequence: iocEntries.sequence })
        .from(iocEntries)
        .where(isAfterCursor)
        .orderBy(desc(iocEntries.sequence))
        .limit(1)
        .offset(MAX_EXAMINED_ROW_COUNT - 1)
    : [];
  const entries = await orm
    .select(ENTRY_COLUMNS)
    .from(iocEntries)
    .where(
      and(
        isAfterCursor,
        lastExaminedRow && gte(iocEntries.sequence, lastExaminedRow.sequence),
        filterCondition,
      ),
    )
    .orderBy(desc(iocEntries.sequence))
    .limit(limit);
  return { entries, nextCursor: (entries[limit - 1] ?? lastExaminedRow)?.sequence ?? null };
}

function buildFilterCondition({ searchText, type }: IocEntryFilter): SQL | undefined {
  const hasSearchText = or(
    containsText(iocEntries.value, searchText),
    containsText(iocEntries.note, searchText),
  );
  return and(type ? eq(iocEntries.type, type) : undefined, searchText ? hasSearchText : undefined);
}
