import {
  countStoredEntries,
  createDomainLines,
  importText,
  listHistoryLines,
} from '../../../test/support/iocLists';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';
import { MAX_FILE_BYTE_COUNT, MAX_IMPORT_ENTRY_COUNT, MAX_REGEX_COUNT } from '../../core/ioc/limits';
import { describeError } from '../UserFacingError';
import { stageEntries } from './generations';

let device;
let iocImports;
beforeEach(async () => {
  device = await TestDevice.create();
  iocImports = device.services.iocImports;
});
afterEach(() => device.dispose());

function previewText(text) {
  return iocImports.previewFile({ name: 'campaign.csv', bytes: Buffer.from(text) });
}

function createRegexLines(count, prefix) {
  return Array.from({ length: count }, (_, index) => `/${prefix}-${index}-\\d+/`).join('\n');
}

async function expectNothingStored() {
  expect(await device.services.iocLists.listLists()).toEqual([]);
  expect(await listHistoryLines(device)).toEqual([]);
  await waitUntil(async () => (await countStoredEntries(device)) === 0);
}

test('closing the picker gives no file', async () => {
  expect(await iocImports.pickFile()).toBeNull();
});

test('a file over the size limit is refused by name', async () => {
  device.standIns.fileStore.setNextFile('huge.txt', new Uint8Array(MAX_FILE_BYTE_COUNT + 1));

  await expect(iocImports.pickFile()).rejects.toThrow('“huge.txt” is over the limit of 50 MB');
});

test('a file over the entry limit is refused with the limit', async () => {
  const error = await previewText(createDomainLines(MAX_IMPORT_ENTRY_COUNT + 1)).catch((caught) => caught);

  expect(describeError(error)).toContain('50,000');
}, 30_000);

test('a preview writes nothing', async () => {
  await previewText('bad.test');

  await expectNothingStored();
});

test('an import creates a file list and a history event', async () => {
  const list = await importText(device, 'campaign.txt', createDomainLines(2500));

  expect(list).toMatchObject({ name: 'campaign.txt', source: 'file', enabled: true, entryCount: 2500 });
  expect(await listHistoryLines(device)).toEqual(['ioc_import: Imported “campaign.txt” / 2,500 entries']);
});

test('imported entries get distinct ids', async () => {
  await importText(device, 'campaign.txt', createDomainLines(2500));

  const [[idCount]] = await device.services.context.database.read(({ executor }) =>
    executor.executeStatement('SELECT count(DISTINCT id) FROM ioc_entries', []),
  );
  expect(idCount).toBe(2500);
});

test('a cancelled import leaves nothing', async () => {
  const preview = await previewText(createDomainLines(2500));
  const controller = new AbortController();

  const result = iocImports.importFile(preview, 'Campaign', {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('aborted');
  await expectNothingStored();
});

test('an import that fills the storage leaves nothing and says why', async () => {
  const preview = await previewText(createDomainLines(5000));
  await device.services.context.database.read(({ executor }) =>
    executor.executeScript('PRAGMA max_page_count = 150'),
  );

  const error = await iocImports.importFile(preview, 'Campaign').catch((caught) => caught);

  expect(describeError(error)).toContain('out of storage');
  await expectNothingStored();
});

test('entries staged by a dead process are deleted at the next start', async () => {
  await stageEntries(device.services.context, 'list-id', [{ type: 'domain', value: 'a.test', note: null }]);
  device.restartProcess();

  await device.services.feeds.recoverInterruptedRefreshes();

  await expectNothingStored();
});

test('the preview refuses regexes that would exceed the limit across lists', async () => {
  await importText(device, 'first.txt', createRegexLines(MAX_REGEX_COUNT, 'first'));

  await expect(previewText(createRegexLines(1, 'second'))).rejects.toThrow(`The limit is ${MAX_REGEX_COUNT}`);
});

test('the regex limit is checked again on confirming', async () => {
  const preview = await previewText(createRegexLines(1, 'second'));
  await importText(device, 'first.txt', createRegexLines(MAX_REGEX_COUNT, 'first'));

  await expect(iocImports.importFile(preview, 'Second')).rejects.toThrow(`The limit is ${MAX_REGEX_COUNT}`);
  await waitUntil(async () => (await countStoredEntries(device)) === MAX_REGEX_COUNT);
});
