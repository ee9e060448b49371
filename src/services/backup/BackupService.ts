import { format } from 'date-fns/format';
import { EXPORT_FORMAT_NAME, ExportFileError, MAX_EXPORT_BYTE_COUNT } from '../../core/backup/backupFormat';
import { parseExportFile, type ProgressOptions } from '../../core/backup/parseExportFile';
import { formatByteCount } from '../../core/text/formatByteCount';
import { deleteAllRows, vacuumDatabase } from '../../database/backupRestoreRepository';
import type { PickedFile } from '../ioc/IocImportService';
import type { ServiceContext } from '../ServiceContext';
import type { ShieldService } from '../shield/ShieldService';
import { UserFacingError } from '../UserFacingError';
import { createRestorePreview, type RestorePreview } from './createRestorePreview';
import { restoreExport, type RestoreOptions } from './restoreExport';
import { ConcurrentDeletionError, writeExport } from './writeExport';

const MAX_EXPORT_ATTEMPT_COUNT = 3;
/** The share of a preview's progress for parsing the file. Comparing it with the database takes the rest. */
const PARSE_PROGRESS_SHARE = 0.9;

/** Export, restore and Delete all data. A restore has three steps: pick, preview, confirm. Only the last writes. */
export class BackupService {
  constructor(
    private readonly context: ServiceContext,
    private readonly shield: ShieldService,
  ) {}

  /** Writes the export and opens the share sheet with it. The previous export's cached file is deleted first. */
  async shareExport(options: ProgressOptions = {}): Promise<void> {
    const { fileStore, clock } = this.context;
    await fileStore.deleteSharedFiles();
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await fileStore.shareFile({
          name: `${EXPORT_FORMAT_NAME}-${format(clock.now(), 'yyyy-MM-dd')}.json`,
          mimeType: 'application/json',
          writeContent: (appendText) =>
            writeExport(this.context, appendText, { ...options, maxByteCount: MAX_EXPORT_BYTE_COUNT }),
        });
      } catch (error) {
        if (!(error instanceof ConcurrentDeletionError) || attemptCount === MAX_EXPORT_ATTEMPT_COUNT)
          throw error;
      }
    }
  }

  /** Null if the user closes the picker. */
  async pickExport(): Promise<PickedFile | null> {
    const pick = await this.context.fileStore.pickFile(MAX_EXPORT_BYTE_COUNT);
    if (pick.status === 'tooLarge') {
      throw new UserFacingError(
        `“${pick.name}” is over the limit of ${formatByteCount(MAX_EXPORT_BYTE_COUNT)}. Pretap never saves an export that large, so choose the original file.`,
      );
    }
    return pick.status === 'picked' ? pick : null;
  }

  async previewRestore(
    bytes: Uint8Array,
    { signal, onProgress }: ProgressOptions = {},
  ): Promise<RestorePreview> {
    const file = await parseExportFile(bytes, {
      signal,
      onProgress: (fraction) => onProgress?.(fraction * PARSE_PROGRESS_SHARE),
    }).catch((error: unknown) => {
      throw error instanceof ExportFileError ? new UserFacingError(error.message) : error;
    });
    return createRestorePreview(this.context, file, {
      signal,
      onProgress: (fraction) => onProgress?.(PARSE_PROGRESS_SHARE + fraction * (1 - PARSE_PROGRESS_SHARE)),
    });
  }

  /** All or nothing. Contacts nothing. */
  restore({ file }: RestorePreview, options: RestoreOptions = {}): Promise<void> {
    return restoreExport(this.context, file, options);
  }

  /** Returns the app to a fresh install, with no deleted bytes left in the database's files. */
  async deleteAllData(): Promise<void> {
    const { database, alertPresenter, fileStore } = this.context;
    // First, because on a full disk the deletion needs the space.
    await fileStore.deleteSharedFiles();
    // Cancels the jobs in progress, which would otherwise store their links after the deletion.
    await this.shield.setEnabled(false);
    await database.write(deleteAllRows);
    await this.shield.reloadConfig();
    await alertPresenter.dismissAllAlerts();
    await database.checkpoint();
    // The file shrinks at the checkpoint after the VACUUM.
    await database.read(vacuumDatabase);
    await database.checkpoint();
  }
}
