import { millisecondsInDay } from 'date-fns/constants';
import type { ExportFile } from '../../src/core/backup/backupFormat';
import type { Scan } from '../../src/core/model/scan';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import type { ParsedUrl } from '../../src/core/url/ParsedUrl';
import type { RestorePreview } from '../../src/services/backup/createRestorePreview';
import type { RestoreOptions } from '../../src/services/backup/restoreExport';
import type { TestDevice } from './TestDevice';

export type ExportData = Omit<ExportFile, 'exportedAt'>;

export async function exportData(device: TestDevice): Promise<ExportData> {
  await device.services.backup.shareExport();
  const { exportedAt, ...data } = JSON.parse(device.standIns.fileStore.sharedFiles.at(-1)?.text ?? '');
  return data;
}

export function previewData(device: TestDevice, data: ExportData): Promise<RestorePreview> {
  return device.services.backup.previewRestore(Buffer.from(JSON.stringify({ exportedAt: 0, ...data })));
}

export async function restoreData(
  device: TestDevice,
  data: ExportData,
  options?: RestoreOptions,
): Promise<void> {
  await device.services.backup.restore(await previewData(device, data), options);
}

export async function scanAtAge(device: TestDevice, link: string, ageDays: number): Promise<Scan> {
  const { clock } = device.standIns;
  clock.advanceBy(-ageDays * millisecondsInDay);
  const scan = await device.services.scans.runStaticScan(normalizeUrl(link) as ParsedUrl, {
    trigger: 'manual',
  });
  clock.advanceBy(ageDays * millisecondsInDay);
  return scan;
}

/** The names of the tables that have at least one row, in alphabetical order. */
export function listNonEmptyTables(device: TestDevice): Promise<string[]> {
  return device.services.context.database.read(async ({ executor }) => {
    const tableNames: string[] = [];
    const tablesSql = `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`;
    for (const [name] of await executor.executeStatement(tablesSql, [])) {
      const rows = await executor.executeStatement(`SELECT 1 FROM ${name} LIMIT 1`, []);
      if (rows.length > 0) tableNames.push(String(name));
    }
    return tableNames;
  });
}
