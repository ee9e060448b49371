import type { Indicator } from '../../core/model/ioc';
import type { IocEntry, IocList } from '../../core/model/iocList';
import { formatEntryCount } from '../../core/text/formatCount';
import type { Session } from '../../database/Database';
import { insertHistoryEvent } from '../../database/historyRepository';
import {
  findEquivalentEntry,
  searchIocEntries,
  type IocEntryFilter,
  type IocEntryPage,
} from '../../database/iocEntryRepository';
import { insertGeneration } from '../../database/iocGenerationRepository';
import {
  deleteIocList,
  getIocList,
  insertIocList,
  listIocLists,
  updateIocList,
} from '../../database/iocListRepository';
import { parseInput } from '../parseInput';
import type { ServiceContext } from '../ServiceContext';
import { addListEntry, deleteListEntry, requireList, updateListEntry } from './entryEdits';
import { purgeRetiredEntries } from './generations';
import { iocEntrySchema, listNameSchema, type IocEntryInput } from './iocInputs';

export type { IocEntryFilter, IocEntryPage };

const ENTRY_PAGE_SIZE = 100;

/** Lists and their entries. Every change is a history event, written in the change's own transaction. */
export class IocListService {
  constructor(private readonly context: ServiceContext) {}

  listLists(): Promise<IocList[]> {
    return this.context.database.read(listIocLists);
  }

  getList(listId: string): Promise<IocList | null> {
    return this.context.database.read((session) => getIocList(session, listId));
  }

  /** Creates a manual list. If `firstEntry` is refused, no list is created. */
  async createList(name: string, firstEntry?: IocEntryInput): Promise<IocList> {
    const listName = parseInput(listNameSchema, name);
    const entry = firstEntry && parseInput(iocEntrySchema, firstEntry);
    return this.context.database.write(async (session) => {
      const now = this.context.clock.now();
      const list = await insertIocList(session, {
        id: session.createUuid(),
        name: listName,
        source: 'manual',
        feedId: null,
        enabled: true,
        updatedAt: now,
        generationId: await insertGeneration(session),
      });
      if (entry) await addListEntry(session, list, entry, now);
      await this.insertEditEvent(
        session,
        list,
        `Created “${listName}”`,
        entry ? `Added ${entry.value}` : null,
      );
      return requireList(session, list.id);
    });
  }

  async renameList(listId: string, name: string): Promise<void> {
    const listName = parseInput(listNameSchema, name);
    await this.editList(listId, async (session, list) => {
      if (listName === list.name) return;
      await updateIocList(session, listId, { name: listName });
      await this.insertEditEvent(session, list, `Renamed “${list.name}”`, `Now “${listName}”`);
    });
  }

  setListEnabled(listId: string, enabled: boolean): Promise<void> {
    return this.editList(listId, async (session, list) => {
      if (enabled === list.enabled) return;
      await updateIocList(session, listId, { enabled });
      await this.insertEditEvent(session, list, `Turned ${enabled ? 'on' : 'off'} “${list.name}”`, null);
    });
  }

  /** The list, and its feed if it has one, are gone on return. Its entries are deleted in the background. */
  async deleteList(listId: string): Promise<void> {
    await this.editList(listId, async (session, list) => {
      await deleteIocList(session, list);
      await this.insertEditEvent(session, list, `Deleted “${list.name}”`, formatEntryCount(list.entryCount));
    });
    void purgeRetiredEntries(this.context.database);
  }

  async addEntry(listId: string, input: IocEntryInput): Promise<void> {
    const entry = parseInput(iocEntrySchema, input);
    await this.editList(listId, async (session, list) => {
      await addListEntry(session, list, entry, this.context.clock.now());
      await this.insertEditEvent(session, list, `Edited “${list.name}”`, `Added ${entry.value}`);
    });
  }

  async updateEntry({ listId, sequence }: IocEntry, input: IocEntryInput): Promise<void> {
    const entry = parseInput(iocEntrySchema, input);
    await this.editList(listId, async (session, list) => {
      await updateListEntry(session, list, sequence, entry, this.context.clock.now());
      await this.insertEditEvent(session, list, `Edited “${list.name}”`, `Changed ${entry.value}`);
    });
  }

  deleteEntry({ listId, sequence, value }: IocEntry): Promise<void> {
    return this.editList(listId, async (session, list) => {
      await deleteListEntry(session, list, sequence, this.context.clock.now());
      await this.insertEditEvent(session, list, `Edited “${list.name}”`, `Removed ${value}`);
    });
  }

  /** The entry of the list that `indicator` would duplicate. */
  findDuplicate(listId: string, indicator: Indicator): Promise<IocEntry | null> {
    return this.context.database.read(async (session) => {
      const list = await getIocList(session, listId);
      return list && findEquivalentEntry(session, list.generationId, indicator);
    });
  }

  /** Newest first. Pass a page's `nextCursor` to get the next one. */
  async searchEntries(
    listId: string,
    filter: IocEntryFilter,
    cursor: number | null = null,
  ): Promise<IocEntryPage> {
    const page: IocEntryPage = { entries: [], nextCursor: cursor };
    do {
      const options = { filter, cursor: page.nextCursor, limit: ENTRY_PAGE_SIZE - page.entries.length };
      const partialPage = await this.context.database.read(async (session) => {
        const list = await getIocList(session, listId);
        return list && searchIocEntries(session, list.generationId, options);
      });
      page.entries.push(...(partialPage?.entries ?? []));
      page.nextCursor = partialPage?.nextCursor ?? null;
    } while (page.nextCursor !== null && page.entries.length < ENTRY_PAGE_SIZE);
    return page;
  }

  private editList(listId: string, edit: (session: Session, list: IocList) => Promise<void>): Promise<void> {
    return this.context.database.write(async (session) => edit(session, await requireList(session, listId)));
  }

  private insertEditEvent(
    session: Session,
    list: IocList,
    summary: string,
    detail: string | null,
  ): Promise<void> {
    return insertHistoryEvent(session, {
      kind: 'ioc_edit',
      refId: list.id,
      summary,
      detail,
      at: this.context.clock.now(),
    });
  }
}
