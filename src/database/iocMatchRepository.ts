import type { IocMatch } from '../core/model/finding';
import type { IocType } from '../core/model/ioc';
import type { Session } from './Database';

export interface MatchCandidate extends Omit<IocMatch, 'location'> {
  matchKey: string;
}

type CandidateRow = [string, string, IocType, string, string | null, string];

// CROSS JOIN fixes the join order, so that SQLite probes `ioc_entries_match_key` and never scans a list.
const LISTS_WITH_ENTRIES_SQL = `ioc_lists AS list CROSS JOIN ioc_entries AS entry ON entry.generationId = list.generationId`;
const IS_REGEX_SQL = `entry.matchKey GLOB 'regex:*'`;
const SELECT_CANDIDATES_SQL = `
  SELECT list.id, list.name, entry.type, entry.value, entry.note, entry.matchKey
  FROM ${LISTS_WITH_ENTRIES_SQL} WHERE list.enabled`;

export const FIND_CANDIDATES_SQL = `
  ${SELECT_CANDIDATES_SQL} AND entry.matchKey IN (SELECT value FROM json_each(?))
  UNION ALL
  ${SELECT_CANDIDATES_SQL} AND ${IS_REGEX_SQL}`;

export async function hasEnabledEntries({ executor }: Session): Promise<boolean> {
  const rows = await executor.executeStatement(
    'SELECT 1 FROM ioc_lists WHERE enabled AND entryCount > 0 LIMIT 1',
    [],
  );
  return rows.length > 0;
}

/** The entries of enabled lists that have one of `lookupKeys`, and all their regex entries. */
export async function findMatchCandidates(
  { executor }: Session,
  lookupKeys: string[],
): Promise<MatchCandidate[]> {
  const rows = await executor.executeStatement(FIND_CANDIDATES_SQL, [JSON.stringify(lookupKeys)]);
  return (rows as CandidateRow[]).map(([listId, listName, entryType, entryValue, note, matchKey]) => ({
    listId,
    listName,
    entryType,
    entryValue,
    note,
    matchKey,
  }));
}

/** Counts disabled lists too, so that turning a list on can never exceed the limit. */
export async function countRegexEntries({ executor }: Session): Promise<number> {
  const [row] = await executor.executeStatement(
    `SELECT count(*) FROM ${LISTS_WITH_ENTRIES_SQL} WHERE ${IS_REGEX_SQL}`,
    [],
  );
  return Number(row?.[0]);
}
