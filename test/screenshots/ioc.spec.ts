import { chooseAddAction, chooseFile, pressButton } from '../browser/support/iocActions';
import { respondWith, respondWithText } from '../server/responses';
import { CHECK_7_FILE, createDomainLines } from '../support/iocLists';
import { expect, navigateTo, test } from './screenshotTest';

const LONG_NAME = 'Credential phishing reported to the service desk in January';
const LONG_URL = `https://secure-login.accounts.verification-centre.example/${'session/verify/'.repeat(6)}index.php?id=48213`;
const MANUAL_ENTRIES = [
  ['203.0.113.64/27', 'Bulletproof host'],
  ['/customs-fee-\\d+\\.test/', ''],
  [LONG_URL, 'Forwarded by the finance team after three people received the same invoice'],
  ['2001:db8:ab00::/40', ''],
  ['signin.account-recovery.customer-support.parcel-redelivery.test', ''],
  ['paypa1-login.example', 'From a text message'],
];

function createList(page, name, entries = []) {
  return page.evaluate(
    async ([listName, listEntries]) => {
      const { iocLists } = window.previewDevice.services;
      const { id } = await iocLists.createList(listName);
      for (const [value, note] of listEntries) await iocLists.addEntry(id, { type: null, value, note });
      return id;
    },
    [name, entries],
  );
}

function addFeed(page, name, url, refreshCount) {
  return page.evaluate(
    async (options) => {
      const { feeds } = window.previewDevice.services;
      const { feed, list } = await feeds.addFeed({ url: options.url, name: options.name, format: null });
      for (let index = 0; index < options.refreshCount; index += 1) await feeds.refreshFeed(feed.id);
      return list.id;
    },
    { name, url, refreshCount },
  );
}

async function addSampleFeeds(page, server) {
  const handlers = [respondWithText(createDomainLines(310, 'invoice')), respondWith(500, {})];
  server.setRoute('/v2/export.txt', (request, response) => handlers.shift()(request, response));
  await addFeed(
    page,
    LONG_NAME,
    'https://me:secret@intel.soc.example/v2/export.txt?confidence=high&days=30',
    2,
  );
  server.setRoute(
    '/phishing.txt',
    respondWithText(`${createDomainLines(12_406, 'parcel')}bit.ly\n${LONG_URL}\nnot a link`),
  );
  return addFeed(page, 'Phishing feed', 'https://feeds.example/phishing.txt', 1);
}

/** Keeps the mutex for good, so that an import stays in progress while it is photographed. */
function holdDatabase(page) {
  return page.evaluate(
    () => void window.previewDevice.services.context.database.read(() => new Promise(() => undefined)),
  );
}

function goOffline(page) {
  return page.evaluate(() => window.previewDevice.standIns.networkMonitor.setNetwork('offline'));
}

test('lists', async ({ page, openApp, capture, server }) => {
  await openApp();
  await navigateTo(page, '/lists');
  await capture('ioc-lists-empty');

  await chooseAddAction(page, 'New list');
  await pressButton(page, 'Create list');
  await capture('ioc-new-list');
  await pressButton(page, 'Close');

  await createList(page, 'Mine', MANUAL_ENTRIES);
  await addSampleFeeds(page, server);
  await page.getByRole('switch', { name: 'Use Mine' }).click();
  await expect(page.getByRole('switch', { name: 'Use Mine' })).not.toBeChecked();
  await capture('ioc-lists');

  await goOffline(page);
  await pressButton(page, 'Add a list');
  await capture('ioc-lists-menu');
});

test('editor', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, `/lists/${await createList(page, 'Mine')}`);
  await capture('ioc-editor-empty');

  await navigateTo(page, `/lists/${await createList(page, LONG_NAME, MANUAL_ENTRIES)}`);
  await capture('ioc-editor');

  await pressButton(page, 'Add entry');
  await page.getByLabel('Value').fill('/login(/');
  await capture('ioc-entry-invalid');

  await page.getByLabel('Value').fill('bit[.]ly');
  await pressButton(page, 'Save entry');
  await capture('ioc-entry-warning');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await capture('ioc-entry-discard');
  await pressButton(page, 'Discard');

  await page.getByRole('button', { name: /secure-login/ }).click();
  await capture('ioc-entry-edit');
  await pressButton(page, 'Close');

  await page.getByRole('searchbox').fill('nothing');
  await capture('ioc-editor-no-match');

  await pressButton(page, 'Edit list');
  await capture('ioc-list-settings');
  await pressButton(page, 'Delete list');
  await capture('ioc-list-delete');
});

test('import', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/lists/import');
  await capture('ioc-import-no-file');

  await chooseFile(
    page,
    () => pressButton(page, 'Choose a file'),
    'report.xlsx',
    Buffer.from('PK\x03\x04\0\xffxl/workbook.xml', 'latin1'),
  );
  await capture('ioc-import-error');

  await chooseFile(
    page,
    () => pressButton(page, 'Choose another file'),
    'hashes.txt',
    `${'d41d8cd9'.repeat(8)}\nsee attached`,
  );
  await capture('ioc-import-nothing');

  await chooseFile(page, () => pressButton(page, 'Choose another file'), 'campaign.txt', CHECK_7_FILE);
  await capture('ioc-import-preview');
  await pressButton(page, 'Back');

  const largeFile = `google.com\nbit.ly\n${LONG_URL}\n${createDomainLines(48_000)}${'not a link\n'.repeat(1200)}`;
  await chooseFile(page, () => chooseAddAction(page, 'Import file'), `${LONG_NAME}.txt`, largeFile);
  await expect(page.getByText('First entries')).toBeVisible();
  await capture('ioc-import-large');

  await holdDatabase(page);
  await pressButton(page, 'Import 48,003 entries');
  await capture('ioc-import-progress');

  await pressButton(page, 'Back');
  await capture('ioc-import-leave');
});

test('reading a file', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/lists/import');
  await holdDatabase(page);
  await chooseFile(page, () => pressButton(page, 'Choose a file'), 'campaign.txt', CHECK_7_FILE);
  await capture('ioc-import-reading');
});

test('feeds', async ({ page, openApp, capture, server }) => {
  await openApp();
  await navigateTo(page, '/feeds');
  await capture('ioc-feeds-empty');

  await pressButton(page, 'Add feed');
  await capture('ioc-feed-add');
  await pressButton(page, 'Close');

  const listId = await addSampleFeeds(page, server);
  await capture('ioc-feeds');

  await pressButton(page, `Edit ${LONG_NAME}`);
  await capture('ioc-feed-edit');
  await pressButton(page, 'Close');

  server.setRoute('/phishing.txt', (_request, response) =>
    response.writeHead(200, { 'Content-Length': 400_000 }).write('#'.repeat(300_000)),
  );
  await pressButton(page, 'Refresh now, Phishing feed');
  await capture('ioc-feeds-refreshing');

  await pressButton(page, 'Stop refreshing Phishing feed');
  await addFeed(page, 'Team feed', 'https://soc.example/iocs.json', 0);
  await goOffline(page);
  await page.getByRole('button', { name: /^Team feed/ }).scrollIntoViewIfNeeded();
  await capture('ioc-feeds-offline');

  await page.evaluate((id) => window.previewDevice.services.iocLists.setListEnabled(id, false), listId);
  await navigateTo(page, `/lists/${listId}`);
  await capture('ioc-editor-feed');

  await page.getByRole('searchbox').fill('secure-login');
  await page.getByRole('button', { name: /secure-login/ }).click();
  await capture('ioc-feed-entry');
});

test('add to IOC list', async ({ page, openApp, capture }) => {
  await openApp();
  const scanId = await page.evaluate(async (url) => {
    const { services, normalizeUrl } = window.previewDevice;
    return (await services.scans.runStaticScan(normalizeUrl(url), { trigger: 'manual' })).id;
  }, LONG_URL);
  await navigateTo(page, `/scan/${scanId}`);
  await pressButton(page, 'Add to IOC list');
  await capture('ioc-add-to-first-list');

  await createList(page, LONG_NAME);
  await createList(page, 'Mine', MANUAL_ENTRIES);
  await capture('ioc-add-to-list');

  await pressButton(page, 'Change');
  await capture('ioc-add-to-other-list');
});
