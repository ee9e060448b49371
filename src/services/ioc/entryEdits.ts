import { getMatchKey } from '../../core/ioc/matching/matchKeys';
import type { IocList } from '../../core/model/iocList';
import type { Session } from '../../database/Database';
import {
  deleteIocEntry,
  findEquivalentEntry,
  getIocEntry,
  insertIocEntries,
  updateIocEntry,
  type NewIocEntry,
} from '../../database/iocEntryRepository';
import { getIocList, updateIocList } from '../../database/iocListRepository';
import { UserFacingError } from '../UserFacingError';
import { assertRegexLimit } from './regexLimit';

export const DUPLICATE_ENTRY_MESSAGE = 'This is already in the list.';

export async function requireList(session: Session, listId: string): Promise<IocList> {
  const list = await getIocList(session, listId);
  if (!list) throw new UserFacingError('This list was deleted.');
  return list;
}

export async function addListEntry(
  session: Session,
  list: IocList,
  entry: NewIocEntry,
  now: number,
): Promise<void> {
  assertEditable(list);
  const { id: listId, generationId } = list;
  if (await findEquivalentEntry(session, generationId, entry))
    throw new UserFacingError(DUPLICATE_ENTRY_MESSAGE);
  await insertIocEntries(session, { listId, generationId }, [{ entry, matchKey: getMatchKey(entry) }], now);
  await updateIocList(session, listId, { entryCount: list.entryCount + 1, updatedAt: now });
  if (entry.type === 'regex') await assertRegexLimit(session);
}

export async function updateListEntry(
  session: Session,
  list: IocList,
  sequence: number,
  entry: NewIocEntry,
  now: number,
): Promise<void> {
  assertEditable(list);
  await assertEntryExists(session, list, sequence);
  const duplicate = await findEquivalentEntry(session, list.generationId, entry);
  if (duplicate && duplicate.sequence !== sequence) throw new UserFacingError(DUPLICATE_ENTRY_MESSAGE);
  await updateIocEntry(session, sequence, entry);
  await updateIocList(session, list.id, { updatedAt: now });
  if (entry.type === 'regex') await assertRegexLimit(session);
}

export async function deleteListEntry(
  session: Session,
  list: IocList,
  sequence: number,
  now: number,
): Promise<void> {
  assertEditable(list);
  await assertEntryExists(session, list, sequence);
  await deleteIocEntry(session, sequence);
  await updateIocList(session, list.id, { entryCount: list.entryCount - 1, updatedAt: now });
}

function assertEditable(list: IocList): void {
  if (list.source === 'feed') {
    throw new UserFacingError('A feed’s entries can’t be edited, because each refresh replaces them.');
  }
}

async function assertEntryExists(session: Session, list: IocList, sequence: number): Promise<void> {
  if (!(await getIocEntry(session, list.generationId, sequence)))
    throw new UserFacingError('This entry was deleted.');
}
