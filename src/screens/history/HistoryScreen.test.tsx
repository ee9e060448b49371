import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { restoreData } from '../../../test/support/backups';
import { createExportFile } from '../../../test/support/createExportFile';
import { openTab, press, renderApp, setUpDevice, typeInto } from '../../../test/support/renderApp';
import { IP_LINK } from '../../../test/support/shieldActions';
import { normalizeUrl } from '../../core/url/normalizeUrl';
import { HistoryList } from './HistoryList';

const getDevice = setUpDevice();

function scanLink(link) {
  return getDevice().services.scans.runStaticScan(normalizeUrl(link), { trigger: 'manual' });
}

async function openHistory(...links) {
  for (const link of links) await scanLink(link);
  await renderApp(getDevice());
  await openTab('History');
  await screen.findByRole('heading', { name: 'Today' });
}

function queryRow(host) {
  return screen.queryByRole('button', { name: new RegExp(`^${host}.*\\d\\d:\\d\\d$`) });
}

function deleteWithScreenReader(host) {
  fireEvent(queryRow(host), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('entries are grouped by day', async () => {
  await scanLink('a.test');
  getDevice().standIns.clock.advanceBy(hoursToMilliseconds(24));

  await openHistory('b.test');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a scan opens its result', async () => {
  await openHistory(IP_LINK);

  fireEvent.press(queryRow('203'));

  expect(await screen.findByRole('heading', { name: 'Suspicious' })).toBeOnTheScreen();
});

test('an event of a deleted list says that the list is gone', async () => {
  const list = await getDevice().services.iocLists.createList('Mine');
  await getDevice().services.iocLists.deleteList(list.id);
  await openHistory();

  fireEvent.press(queryRow('Created'));

  expect(await screen.findByText('This list was deleted')).toBeOnTheScreen();
});

test('the verdict filter hides other verdicts', async () => {
  await openHistory('example.com', IP_LINK);

  await press('Verdict: Any verdict');
  await press('Suspicious', 'radio');

  await waitFor(() => expect([queryRow('example'), queryRow('203')].map(Boolean)).toEqual([false, true]));
});

test('a search without a match has its own state', async () => {
  await openHistory('example.com');

  await typeInto('Search links and actions', '%');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('a screen reader can delete an entry', async () => {
  await openHistory('example.com');

  deleteWithScreenReader('example');

  expect(await screen.findByText('No scans yet.')).toBeOnTheScreen();
});

test('Undo brings a deleted entry back', async () => {
  await openHistory('example.com');
  deleteWithScreenReader('example');
  await screen.findByText('No scans yet.');

  await press('Undo');

  await waitFor(() => expect(queryRow('example')).toBeOnTheScreen());
});

test('Clear history empties the list after a confirmation', async () => {
  await openHistory('example.com', IP_LINK);

  await press('Clear history');
  await press('Clear all');

  expect(await screen.findByText('No scans yet.')).toBeOnTheScreen();
});

test.each([
  ['Clear history', 'History', 'Clear history', 'Clear all'],
  ['Delete all data', 'Settings', /^Delete all data/, 'Delete all'],
])('Undo is withdrawn as soon as %s starts', async (_name, tabName, buttonName, confirmLabel) => {
  await openHistory('example.com', IP_LINK);
  deleteWithScreenReader('example');
  await screen.findByText('Undo');
  // Both deletions begin with this call, so neither ends.
  jest.spyOn(getDevice().standIns.fileStore, 'deleteSharedFiles').mockReturnValue(new Promise(() => {}));

  await openTab(tabName);
  await press(buttonName);
  await press(confirmLabel);

  await waitFor(() => expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull(), {
    timeout: 1000,
  });
});

test('reaching the end during a refetch keeps the change and still loads the next page', async () => {
  await restoreData(getDevice(), createExportFile({ scanCount: 60, maxAgeDays: 0 }));
  await openHistory();
  const getList = () => screen.UNSAFE_getByType(HistoryList);
  const { history } = getDevice().services;
  const listEntries = history.listEntries.bind(history);
  let resumeRefetch;
  const refetchPause = new Promise((resolve) => (resumeRefetch = resolve));
  jest
    .spyOn(history, 'listEntries')
    .mockImplementation((...query) => refetchPause.then(() => listEntries(...query)));
  await act(() => scanLink('new.test'));

  fireEvent(queryRow('account-59'), 'endReached');
  resumeRefetch();

  await waitFor(() => expect(getList().props.entries).toHaveLength(61));
});
