import { iocEntries } from '../../src/database/schema/ioc';
import { historyEvents } from '../../src/database/schema/history';
import type { TestDevice } from './TestDevice';

/** 10 lines: 2 comments, 6 entries, 1 duplicate and 1 invalid regex. */
export const CHECK_7_FILE = [
  '# Parcel campaign',
  'parcel-redelivery.test',
  'hxxps://track[.]post-office.example/pay?id=7',
  '203.0.113.7',
  '# Seen later',
  '198.51.100.0/24',
  '/customs-fee-\\d+/',
  'my-parcel.example',
  'PARCEL-redelivery.test',
  '/invoice(/',
].join('\n');

/** A plain list of `count` distinct domains. */
export function createDomainLines(count: number, prefix: string = 'host'): string {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}.test\n`).join('');
}

/** The values on the first page of a list, as the editor shows them. */
export async function listEntryValues(device: TestDevice, listId: string): Promise<string[]> {
  const { entries } = await device.services.iocLists.searchEntries(listId, { searchText: '', type: null });
  return entries.map(({ value }) => value);
}

/** Counts staged and retired entries too. */
export function countStoredEntries(device: TestDevice): Promise<number> {
  return device.services.context.database.read(({ orm }) => orm.$count(iocEntries));
}

/** Oldest first, each as `kind: summary / detail`. */
export async function listHistoryLines(device: TestDevice): Promise<string[]> {
  const events = await device.services.context.database.read(({ orm }) => orm.select().from(historyEvents));
  return events.map(({ kind, summary, detail }) => `${kind}: ${summary}${detail ? ` / ${detail}` : ''}`);
}

export async function importText(device: TestDevice, fileName: string, text: string) {
  const { iocImports } = device.services;
  return iocImports.importFile(
    await iocImports.previewFile({ name: fileName, bytes: Buffer.from(text) }),
    fileName,
  );
}
