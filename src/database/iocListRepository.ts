import { desc, eq, sql } from 'drizzle-orm';
import type { IocList } from '../core/model/iocList';
import type { Session } from './Database';
import { retireGeneration } from './iocGenerationRepository';
import { feedSources, iocEntries, iocLists } from './schema/ioc';

export type NewIocList = Omit<IocList, 'entryCount'>;

/** Activates `list.generationId`, which can already hold staged entries. */
export async function insertIocList(session: Session, list: NewIocList): Promise<IocList> {
  const entryCount = await countGenerationEntries(session, list.generationId);
  await session.orm.insert(iocLists).values({ ...list, entryCount });
  return { ...list, entryCount };
}

/** Newest first. The order does not follow `updatedAt`, so that rows stay put while the user edits. */
export function listIocLists({ orm }: Session): Promise<IocList[]> {
  return orm
    .select()
    .from(iocLists)
    .orderBy(desc(sql`rowid`));
}

export async function getIocList({ orm }: Session, listId: string): Promise<IocList | null> {
  const [list] = await orm.select().from(iocLists).where(eq(iocLists.id, listId));
  return list ?? null;
}

export async function updateIocList(
  { orm }: Session,
  listId: string,
  changes: Partial<Omit<IocList, 'id' | 'generationId'>>,
): Promise<void> {
  await orm.update(iocLists).set(changes).where(eq(iocLists.id, listId));
}

/** Replaces the list's entries with the staged `generationId` and retires the old ones. Returns the new count. */
export async function switchGeneration(
  session: Session,
  list: IocList,
  generationId: number,
  now: number,
): Promise<number> {
  const entryCount = await countGenerationEntries(session, generationId);
  await session.orm
    .update(iocLists)
    .set({ generationId, entryCount, updatedAt: now })
    .where(eq(iocLists.id, list.id));
  await retireGeneration(session, list.generationId);
  return entryCount;
}

/** Deletes the list and its feed. Its entries are only retired; `purgeRetiredEntries` deletes them. */
export async function deleteIocList(session: Session, list: IocList): Promise<void> {
  await session.orm.delete(iocLists).where(eq(iocLists.id, list.id));
  if (list.feedId) await session.orm.delete(feedSources).where(eq(feedSources.id, list.feedId));
  await retireGeneration(session, list.generationId);
}

function countGenerationEntries({ orm }: Session, generationId: number): Promise<number> {
  return orm.$count(iocEntries, eq(iocEntries.generationId, generationId));
}
