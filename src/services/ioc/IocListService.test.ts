import {
  countStoredEntries,
  createDomainLines,
  importText,
  listEntryValues,
  listHistoryLines,
} from '../../../test/support/iocLists';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';
import { MAX_REGEX_COUNT } from '../../core/ioc/limits';
import { normalizeUrl } from '../../core/url/normalizeUrl';

const NO_FILTER = { searchText: '', type: null };

let device;
let iocLists;
let list;
beforeEach(async () => {
  device = await TestDevice.create();
  iocLists = device.services.iocLists;
  list = await iocLists.createList('Mine');
});
afterEach(() => device.dispose());

async function addEntry(value, note = '') {
  await iocLists.addEntry(list.id, { type: null, value, note });
  return (await iocLists.searchEntries(list.id, NO_FILTER)).entries[0];
}

async function getVerdict(url) {
  return (await device.services.scans.assessUrl(normalizeUrl(url))).verdict;
}

async function searchAllValues(listId, filter) {
  const values = [];
  let cursor = null;
  do {
    const page = await iocLists.searchEntries(listId, filter, cursor);
    values.push(...page.entries.map(({ value }) => value));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return values;
}

test('an entry is stored in canonical form with a UUID', async () => {
  expect(await addEntry(' BAD.test ', ' Seen twice ')).toMatchObject({
    id: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
    type: 'domain',
    value: 'bad.test',
    note: 'Seen twice',
  });
});

test('a note with SQL and JSON syntax stays text', async () => {
  const note = `'); DROP TABLE ioc_lists; -- ["\\u0041"] 🎣`;

  expect((await addEntry('bad.test', note)).note).toBe(note);
});

test('a pasted list name stays on one line', async () => {
  expect((await iocLists.createList(' Parcel\nscams ')).name).toBe('Parcel scams');
});

test('a blank list name is refused', async () => {
  await expect(iocLists.createList('  ')).rejects.toThrow('Give the list a name.');
});

test('several pasted lines are refused, not joined into one URL', async () => {
  await expect(addEntry('https://a.test/x\nhttps://b.test/y')).rejects.toThrow('one value at a time');
});

test('an invalid regex is refused', async () => {
  await expect(iocLists.addEntry(list.id, { type: 'regex', value: '(', note: '' })).rejects.toThrow(/regex/);
});

test('a URL that differs only in scheme and trailing slash is a duplicate', async () => {
  await addEntry('https://a.test/login');

  await expect(addEntry('http://a.test/login/')).rejects.toThrow('already in the list');
});

test('an edit cannot turn an entry into a duplicate', async () => {
  await addEntry('a.test');
  const entry = await addEntry('b.test');

  await expect(iocLists.updateEntry(entry, { type: null, value: 'a.test', note: '' })).rejects.toThrow(
    'already in the list',
  );
});

test('an edited entry matches its new value only', async () => {
  const entry = await addEntry('old.test');

  await iocLists.updateEntry(entry, { type: null, value: 'new.test', note: '' });

  expect([await getVerdict('old.test'), await getVerdict('new.test')]).toEqual(['safe', 'malicious']);
});

test('deleting an entry twice lowers the count once', async () => {
  await addEntry('a.test');
  const entry = await addEntry('b.test');

  await iocLists.deleteEntry(entry);
  await expect(iocLists.deleteEntry(entry)).rejects.toThrow('was deleted');

  expect((await iocLists.getList(list.id)).entryCount).toBe(1);
});

test('a feed’s entries are read-only', async () => {
  const feed = await device.services.feeds.addFeed({ url: 'feed.test/a', name: '', format: null });

  await expect(iocLists.addEntry(feed.list.id, { type: null, value: 'a.test', note: '' })).rejects.toThrow(
    'each refresh replaces them',
  );
});

test('the regex limit counts the entries of other lists, disabled ones too', async () => {
  const lines = Array.from({ length: MAX_REGEX_COUNT }, (_, index) => `/kit-${index}-\\d+/`);
  await iocLists.setListEnabled((await importText(device, 'kits.txt', lines.join('\n'))).id, false);

  await expect(addEntry('/one-\\d+/')).rejects.toThrow(`The limit is ${MAX_REGEX_COUNT}`);
  expect(await listEntryValues(device, list.id)).toEqual([]);
});

test('a deleted list stops matching at once, and its entries are purged', async () => {
  const largeList = await importText(device, 'large.txt', createDomainLines(5000));

  await iocLists.deleteList(largeList.id);

  expect(await getVerdict('host-7.test')).toBe('safe');
  await waitUntil(async () => (await countStoredEntries(device)) === 0);
});

test('every edit is a history event', async () => {
  const entry = await addEntry('a.test');
  await iocLists.updateEntry(entry, { type: null, value: 'b.test', note: '' });
  await iocLists.deleteEntry({ ...entry, value: 'b.test' });
  await iocLists.setListEnabled(list.id, false);
  await iocLists.renameList(list.id, 'Work');
  await iocLists.deleteList(list.id);

  expect(await listHistoryLines(device)).toEqual([
    'ioc_edit: Created “Mine”',
    'ioc_edit: Edited “Mine” / Added a.test',
    'ioc_edit: Edited “Mine” / Changed b.test',
    'ioc_edit: Edited “Mine” / Removed b.test',
    'ioc_edit: Turned off “Mine”',
    'ioc_edit: Renamed “Mine” / Now “Work”',
    'ioc_edit: Deleted “Work” / 0 entries',
  ]);
});

describe('searchEntries', () => {
  test('lists an added entry above the imported ones, which are alphabetical', async () => {
    list = await importText(device, 'a.txt', 'c.test\na.test\nb.test');
    await addEntry('z.test');

    expect(await listEntryValues(device, list.id)).toEqual(['z.test', 'a.test', 'b.test', 'c.test']);
  });

  test('pages through every entry once', async () => {
    const text = createDomainLines(300);
    const { id } = await importText(device, 'a.txt', text);

    expect(await searchAllValues(id, NO_FILTER)).toEqual(text.trim().split('\n').sort());
  });

  test('finds matches on both sides of the per-query row limit', async () => {
    const { id } = await importText(device, 'a.txt', createDomainLines(21_000));

    expect(await searchAllValues(id, { searchText: '999.TEST', type: null })).toHaveLength(21);
  }, 30_000);

  test('matches notes, and takes % and _ literally', async () => {
    await addEntry('a.test', '100% sure');
    await addEntry('b.test', 'unsure');

    expect(await searchAllValues(list.id, { searchText: '%', type: null })).toEqual(['a.test']);
  });

  test('filters by type', async () => {
    await addEntry('a.test');
    await addEntry('203.0.113.7');

    expect(await searchAllValues(list.id, { searchText: '', type: 'ip' })).toEqual(['203.0.113.7']);
  });
});
