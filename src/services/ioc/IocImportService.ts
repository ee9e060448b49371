import type { IocFile } from '../../core/ioc/IocFile';
import { IocFileError } from '../../core/ioc/IocFileError';
import { MAX_FILE_BYTE_COUNT, MAX_IMPORT_ENTRY_COUNT } from '../../core/ioc/limits';
import { parseIocFile } from '../../core/ioc/parseIocFile';
import type { IocList } from '../../core/model/iocList';
import { formatByteCount } from '../../core/text/formatByteCount';
import { formatEntryCount } from '../../core/text/formatCount';
import { insertHistoryEvent } from '../../database/historyRepository';
import { insertIocList } from '../../database/iocListRepository';
import { parseInput } from '../parseInput';
import type { ServiceContext } from '../ServiceContext';
import { UserFacingError } from '../UserFacingError';
import { discardGeneration, stageEntries, type StagingOptions } from './generations';
import { listNameSchema } from './iocInputs';
import { assertRegexLimit, countRegexes } from './regexLimit';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportPreview extends IocFile {
  fileName: string;
}

/** Imports a file as a new list in three steps: pick, preview, confirm. Only the last one writes. */
export class IocImportService {
  constructor(private readonly context: ServiceContext) {}

  /** Null if the user closes the picker. */
  async pickFile(): Promise<PickedFile | null> {
    const pick = await this.context.fileStore.pickFile(MAX_FILE_BYTE_COUNT);
    if (pick.status === 'tooLarge') {
      throw new UserFacingError(
        `“${pick.name}” is over the limit of ${formatByteCount(MAX_FILE_BYTE_COUNT)}. Split it into smaller files.`,
      );
    }
    return pick.status === 'picked' ? pick : null;
  }

  async previewFile({ name, bytes }: PickedFile, options: StagingOptions = {}): Promise<ImportPreview> {
    const file = await parseIocFile(bytes, {
      ...options,
      fileName: name,
      maxEntryCount: MAX_IMPORT_ENTRY_COUNT,
    }).catch((error: unknown) => {
      throw error instanceof IocFileError ? new UserFacingError(error.message) : error;
    });
    await this.context.database.read((session) => assertRegexLimit(session, countRegexes(file.entries)));
    return { ...file, fileName: name };
  }

  /** After a failure or an abort there is no list, no entry and no history event. */
  async importFile(preview: ImportPreview, name: string, options: StagingOptions = {}): Promise<IocList> {
    const listName = parseInput(listNameSchema, name);
    if (preview.entries.length === 0) throw new UserFacingError('This file has no entries to import.');
    const { database, clock, createUuid } = this.context;
    const listId = createUuid();
    const generationId = await stageEntries(this.context, listId, preview.entries, options);
    try {
      return await database.write(async (session) => {
        const now = clock.now();
        const list = await insertIocList(session, {
          id: listId,
          name: listName,
          source: 'file',
          feedId: null,
          enabled: true,
          updatedAt: now,
          generationId,
        });
        await assertRegexLimit(session);
        await insertHistoryEvent(session, {
          kind: 'ioc_import',
          refId: listId,
          summary: `Imported “${preview.fileName}”`,
          detail: formatEntryCount(list.entryCount),
          at: now,
        });
        return list;
      });
    } catch (error) {
      await discardGeneration(database, generationId);
      throw error;
    }
  }
}
