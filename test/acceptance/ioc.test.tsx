import { act, screen, waitFor } from '@testing-library/react-native';
import { respondWith, respondWithText } from '../server/responses';
import { CHECK_7_FILE, importText, listEntryValues } from '../support/iocLists';
import {
  navigateTo,
  openTab,
  press,
  pressCancelButton,
  renderApp,
  scanFromHome,
  setUpDevice,
  typeInto,
} from '../support/renderApp';

const getDevice = setUpDevice();

async function openAddMenu(actionName) {
  await openTab('Lists');
  await screen.findByText('No lists yet');
  await press('Add a list');
  await press(actionName);
}

async function openEditor(text) {
  const list = await importText(getDevice(), 'Mine', text);
  await renderApp(getDevice());
  await navigateTo(`/lists/${list.id}`);
  return list;
}

async function openFeedSources(feedText) {
  const { server, services } = getDevice();
  server.setRoute('/list', respondWithText(feedText));
  const feedWithList = await services.feeds.addFeed({
    url: 'feed.test/list',
    name: 'Phishing',
    format: null,
  });
  await services.feeds.refreshFeed(feedWithList.feed.id);
  await renderApp(getDevice());
  await openTab('Lists');
  await press('Feed sources');
  return feedWithList;
}

async function pickFile(name, content) {
  getDevice().standIns.fileStore.setNextFile(name, content);
  await renderApp(getDevice());
  await openAddMenu('Import file');
}

function listLists() {
  return getDevice().services.iocLists.listLists();
}

test('check 6: a link on the manual list "Mine" is Malicious, with an IOC finding', async () => {
  await renderApp(getDevice());
  await openAddMenu('New list');
  await typeInto('List name', 'Mine');
  await press('Create list');
  await press('Add entry');
  await typeInto('Value', 'bad.test');
  await press('Save entry');
  await screen.findByText('Manual · 1 entry');
  await press('Back');

  await openTab('Home');
  await scanFromHome('https://bad.test/x');

  expect((await screen.findAllByText('Malicious'))[0]).toBeOnTheScreen();
  await press(/IOC/, 'tab');
  expect(await screen.findByText('On your list “Mine”')).toBeOnTheScreen();
});

test('check 7: the preview of a 10-line file shows 6 parsed, 1 duplicate and 1 skipped', async () => {
  await pickFile('campaign.txt', CHECK_7_FILE);

  expect(await screen.findByLabelText('6 parsed')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 duplicate')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 skipped')).toBeOnTheScreen();
  expect(screen.getByText('Line 10')).toBeOnTheScreen();
  expect(await listLists()).toEqual([]);
});

test('check 8: a feed that returns 500 fails and keeps its old entries', async () => {
  await openFeedSources('old.test');
  getDevice().server.setRoute('/list', respondWith(500, {}));

  await press(/^Refresh now/);

  expect(await screen.findByText(/HTTP 500/)).toBeOnTheScreen();
  expect((await getDevice().services.feeds.listFeeds())[0].feed.lastStatus).toBe('failed');
  await press(/1 entry · Plain/);
  expect(await screen.findByText('old.test')).toBeOnTheScreen();
});

describe('lists', () => {
  test('the toggle turns a list off', async () => {
    await importText(getDevice(), 'Mine', 'a.test');
    await renderApp(getDevice());
    await openTab('Lists');

    await press('Use Mine', 'switch');

    expect(await screen.findByRole('switch', { name: 'Use Mine', checked: false })).toBeOnTheScreen();
  });

  test('a list can be renamed', async () => {
    await openEditor('a.test');

    await press('Edit list');
    await typeInto('List name', 'Work');
    await press('Save name');

    expect(await screen.findByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  });

  test('deleting a list asks first', async () => {
    await openEditor('a.test');
    await press('Edit list');
    await press('Delete list');
    expect(await listLists()).toHaveLength(1);

    await press('Delete');

    await screen.findByText('Deleted “Mine”');
    expect(await listLists()).toEqual([]);
  });

  test('the route of a deleted list says so', async () => {
    await renderApp(getDevice());

    await navigateTo('/lists/missing');

    expect(await screen.findByText('This list was deleted')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  async function typeNewValue(value) {
    const list = await openEditor('a.test');
    await press('Add entry');
    await typeInto('Value', value);
    return list;
  }

  test('infers the type while typing', async () => {
    await typeNewValue('203.0.113.0/24');

    expect(await screen.findByRole('radio', { name: 'IP', checked: true })).toBeOnTheScreen();
  });

  test('saves the type that the user chose', async () => {
    await typeNewValue('b.test');

    await press('URL', 'radio');
    await press('Save entry');

    expect(await screen.findByText('https://b.test/')).toBeOnTheScreen();
  });

  test.each([
    ['a duplicate', 'A.test', /already in the list/],
    ['an invalid regex', '/login(/', /regex/],
    ['an ICANN suffix', 'co.uk', /co\.uk/],
  ])('reports %s while typing', async (_description, value, messagePattern) => {
    await typeNewValue(value);

    expect(await screen.findByRole('alert')).toHaveTextContent(messagePattern);
  });

  test.each(['google.com', 'bit.ly'])('asks before adding %s', async (value) => {
    const list = await typeNewValue(value);
    await press('Save entry');
    await screen.findByText('Flag ordinary links too?');
    expect(await listEntryValues(getDevice(), list.id)).toEqual(['a.test']);

    await press('Save anyway');

    expect(await screen.findByText('File · 2 entries')).toBeOnTheScreen();
  });

  test('keeps typed text when closing is not confirmed', async () => {
    await typeNewValue('b.test');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('b.test');
  });

  test('edits the note of an entry, which is no duplicate of itself', async () => {
    await openEditor('a.test');

    await press(/a\.test/);
    await typeInto('Note (optional)', 'From a text');
    await press('Save entry');

    expect(await screen.findByText('Domain · From a text')).toBeOnTheScreen();
  });

  test('asks before a changed type makes an entry flag ordinary links', async () => {
    await openEditor('le.com');
    await press(/le\.com/);

    await press('Regex', 'radio');
    await press('Save entry');

    expect(await screen.findByText('Flag ordinary links too?')).toBeOnTheScreen();
  });

  test('asks before closing over a changed type', async () => {
    await openEditor('a.test');
    await press(/a\.test/);

    await press('Regex', 'radio');
    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('undoes a deletion', async () => {
    await openEditor('a.test');
    await press(/a\.test/);
    await press('Delete entry');
    await screen.findByText('No entries yet');

    await press('Undo');

    expect(await screen.findByText('a.test')).toBeOnTheScreen();
  });

  test('searches for a defanged value', async () => {
    await openEditor('a.test\nb.test');
    await screen.findByText('a.test');

    await typeInto('Search entries', 'b[.]test');

    await waitFor(() => expect(screen.queryByText('a.test')).toBeNull());
    expect(screen.getByText('b.test')).toBeOnTheScreen();
  });

  test('says why a feed’s entries are read-only', async () => {
    await openFeedSources('old.test');

    await press(/1 entry · Plain/);

    expect(await screen.findByText(/read-only, because each refresh/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();
  });
});

describe('importing', () => {
  test('confirming opens the new list under the typed name', async () => {
    await pickFile('campaign.txt', CHECK_7_FILE);

    await typeInto('List name', 'Campaign');
    await press('Import 6 entries');

    expect(await screen.findByRole('heading', { name: 'Campaign' })).toBeOnTheScreen();
  });

  test('leaving with a typed name asks first', async () => {
    await pickFile('campaign.txt', CHECK_7_FILE);
    await typeInto('List name', 'Campaign');

    await press('Back');
    await press('Leave');

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
  });

  test('the preview warns of popular sites', async () => {
    await pickFile('broad.txt', 'google.com\nbad.test');

    expect(await screen.findByText('1 entry would flag ordinary links')).toBeOnTheScreen();
  });

  test('entries that would flag ordinary links can be left out', async () => {
    await pickFile('mixed.txt', 'google.com\na.test');

    await press('Leave it out');
    await press('Import 1 entry');

    await screen.findByText('File · 1 entry');
    expect(await listEntryValues(getDevice(), (await listLists())[0].id)).toEqual(['a.test']);
  });

  test('a file that is not UTF-8 gets the cause', async () => {
    await pickFile('list.txt', Buffer.from('caf\xe9.test', 'latin1'));

    expect(await screen.findByText(/UTF-8/)).toBeOnTheScreen();
  });
});

describe('feeds', () => {
  test('adding a feed fetches it', async () => {
    await renderApp(getDevice());
    await openAddMenu('Add feed');

    await typeInto('Feed address', 'feed.test/feeds/plain.txt');
    await press('Add and fetch');

    expect(await screen.findByText('3 entries · Plain (detected)')).toBeOnTheScreen();
  });

  test('offline, Refresh now is disabled under a banner', async () => {
    await openFeedSources('old.test');

    await act(async () => getDevice().standIns.networkMonitor.setNetwork('offline'));

    expect(await screen.findByRole('button', { name: /^Refresh now/, disabled: true })).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a stalled refresh can be stopped', async () => {
    await openFeedSources('old.test');
    getDevice().server.setRoute('/list', () => undefined);
    await press(/^Refresh now/);

    await pressCancelButton('Stop refreshing Phishing');

    expect(await screen.findByText('Refreshed · Just now')).toBeOnTheScreen();
  });

  test('the format can be changed', async () => {
    await openFeedSources('old.test');

    await press('Edit Phishing');
    await press('CSV', 'radio');
    await press('Save feed');

    expect(await screen.findByText('1 entry · CSV')).toBeOnTheScreen();
  });

  test('removing a feed deletes its list', async () => {
    await openFeedSources('old.test');

    await press('Edit Phishing');
    await press('Remove feed');
    await press('Remove');

    await screen.findByText('No feeds yet');
    expect(await listLists()).toEqual([]);
  });
});

describe('Add to IOC list', () => {
  async function openSheetFor(url) {
    await renderApp(getDevice());
    await scanFromHome(url);
    await press('Add to IOC list');
  }

  test('creates a first list with the link’s domain', async () => {
    await openSheetFor('https://login.bad.test/x');

    await typeInto('New list’s name', 'Mine');
    await press('Add to list');

    await screen.findByText(/^Added to “Mine”/);
    expect(await listEntryValues(getDevice(), (await listLists())[0].id)).toEqual(['bad.test']);
  });

  test('adds only the URL to an existing list', async () => {
    const list = await getDevice().services.iocLists.createList('Mine');
    await openSheetFor('https://bad.test/x');

    await press(/Only this URL/, 'radio');
    await press('Add to list');

    await screen.findByText(/^Added to “Mine”/);
    expect(await listEntryValues(getDevice(), list.id)).toEqual(['https://bad.test/x']);
  });

  test('preselects the URL of a short link, and asks before flagging the shortener', async () => {
    await openSheetFor('https://bit.ly/abc');
    await screen.findByRole('radio', { name: /Only this URL/, checked: true });

    await press(/Whole domain/, 'radio');
    await press('Add to list');

    expect(await screen.findByText('Flag ordinary links too?')).toBeOnTheScreen();
  });
});
