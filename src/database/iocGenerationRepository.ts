import { and, eq, inArray, notExists, notInArray } from 'drizzle-orm';
import type { Session } from './Database';
import { iocEntries, iocGenerations, iocLists } from './schema/ioc';

/** Returns the id of a new, empty generation that no list points to yet. */
export async function insertGeneration({ orm }: Session): Promise<number> {
  const { id } = await orm.insert(iocGenerations).values({}).returning({ id: iocGenerations.id }).get();
  return id;
}

export async function retireGeneration({ orm }: Session, generationId: number): Promise<void> {
  await orm.update(iocGenerations).set({ isRetired: true }).where(eq(iocGenerations.id, generationId));
}

/** Only for process start, when every generation without a list was left by a dead process. */
export async function retireStagedGenerations({ orm }: Session): Promise<void> {
  const activeIds = orm.select({ id: iocLists.generationId }).from(iocLists);
  await orm.update(iocGenerations).set({ isRetired: true }).where(notInArray(iocGenerations.id, activeIds));
}

/** Deletes up to `batchSize` entries of a retired generation, and the generation once empty. False if there is none. */
export async function deleteRetiredBatch({ orm }: Session, batchSize: number): Promise<boolean> {
  const [generation] = await orm
    .select()
    .from(iocGenerations)
    .where(eq(iocGenerations.isRetired, true))
    .limit(1);
  if (!generation) return false;
  const isInGeneration = eq(iocEntries.generationId, generation.id);
  const batch = orm
    .select({ sequence: iocEntries.sequence })
    .from(iocEntries)
    .where(isInGeneration)
    .limit(batchSize);
  await orm.delete(iocEntries).where(inArray(iocEntries.sequence, batch));
  const remainingEntries = orm.select().from(iocEntries).where(isInGeneration);
  await orm
    .delete(iocGenerations)
    .where(and(eq(iocGenerations.id, generation.id), notExists(remainingEntries)));
  return true;
}
