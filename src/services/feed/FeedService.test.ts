import {
  respondWith,
  respondWithPage,
  respondWithRedirect,
  respondWithText,
} from '../../../test/server/responses';
import {
  countStoredEntries,
  createDomainLines,
  listEntryValues,
  listHistoryLines,
} from '../../../test/support/iocLists';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';
import { MAX_FILE_BYTE_COUNT, MAX_REGEX_COUNT } from '../../core/ioc/limits';
import { normalizeUrl } from '../../core/url/normalizeUrl';
import { updateSettings } from '../../database/settingsRepository';

const FEED_INPUT = { url: 'https://feed.test/list?key=SECRET', name: 'Phishing', format: null };

let device;
let feedId;
let listId;
beforeEach(async () => {
  device = await TestDevice.create();
  const { feed, list } = await device.services.feeds.addFeed(FEED_INPUT);
  feedId = feed.id;
  listId = list.id;
});
afterEach(() => device.dispose());

function refreshFrom(handler) {
  device.server.setRoute('feed.test/list', handler);
  return device.services.feeds.refreshFeed(feedId);
}

async function getFeed() {
  return (await device.services.feeds.listFeeds())[0].feed;
}

function getLastRequestHeaders() {
  return device.server.requests.at(-1).headers;
}

/** Refreshes from a large feed, and calls `interrupt` once its first batch is stored. */
function interruptWhileSaving(interrupt) {
  const { feeds } = device.services;
  const unsubscribe = feeds.subscribeToProgress(async () => {
    if (feeds.getProgress(feedId)?.phase !== 'saving') return;
    unsubscribe();
    while ((await countStoredEntries(device)) < 1000) await new Promise(setImmediate);
    await interrupt();
  });
  return refreshFrom(respondWithText(createDomainLines(5000)));
}

describe('adding', () => {
  test('contacts no server', async () => {
    expect((await getFeed()).lastStatus).toBe('never');
    expect(device.requestedUrls).toEqual([]);
  });

  test('names an unnamed feed after its host only', async () => {
    const { list } = await device.services.feeds.addFeed({
      ...FEED_INPUT,
      url: 'https://me:SECRET@b.test/SECRET',
      name: '',
    });

    expect(list.name).toBe('b.test');
  });

  test.each(['ftp://feed.test/list', 'file:///data/pretap.db', 'http://filesystem.local/data', 'feed'])(
    'refuses %s',
    async (url) => {
      await expect(device.services.feeds.addFeed({ ...FEED_INPUT, url })).rejects.toThrow(
        'Enter a web address',
      );
    },
  );

  test('refuses a feed that is already there', async () => {
    await expect(device.services.feeds.addFeed(FEED_INPUT)).rejects.toThrow('already have this feed');
  });
});

describe('a successful refresh', () => {
  beforeEach(() => refreshFrom(respondWithText('old.test\nkept.test')));

  test('replaces the entries and purges the old ones', async () => {
    await refreshFrom(respondWithText('kept.test\nnew.test'));

    expect(await listEntryValues(device, listId)).toEqual(['kept.test', 'new.test']);
    await waitUntil(async () => (await countStoredEntries(device)) === 2);
  });

  test('is a history event', async () => {
    expect(await listHistoryLines(device)).toContain('feed_fetch: Refreshed “Phishing” / 2 entries');
  });

  test('stores the detected format and what was skipped', async () => {
    await refreshFrom(respondWithText('[{"value":"a.test"},{"value":"not an indicator"}]'));

    expect(await getFeed()).toMatchObject({ lastStatus: 'ok', format: 'json', report: { skippedCount: 1 } });
  });

  test('shows scans only the old entries until it is complete', async () => {
    const verdicts = [];
    await interruptWhileSaving(async () => {
      const assessments = ['old.test', 'host-999.test'].map((url) =>
        device.services.scans.assessUrl(normalizeUrl(url)),
      );
      verdicts.push(...(await Promise.all(assessments)).map(({ verdict }) => verdict));
    });

    expect(verdicts).toEqual(['malicious', 'safe']);
  });
});

describe('a failed refresh keeps the old entries', () => {
  beforeEach(() => refreshFrom(respondWithText('old.test')));

  async function expectFailure(messagePattern) {
    expect(await getFeed()).toMatchObject({
      lastStatus: 'failed',
      lastError: expect.stringMatching(messagePattern),
    });
    expect(await listEntryValues(device, listId)).toEqual(['old.test']);
    expect((await listHistoryLines(device)).join()).not.toContain('SECRET');
    await waitUntil(async () => (await countStoredEntries(device)) === 1);
  }

  const regexLines = Array.from({ length: MAX_REGEX_COUNT + 1 }, (_, index) => `/kit-${index}-\\d+/`);

  test.each([
    ['status 500', respondWith(500, {}, 'new.test'), /HTTP 500/],
    ['status 401', respondWith(401, {}), /refused access/],
    ['a partial response', respondWith(206, {}, 'new.test'), /HTTP 206/],
    ['a 304 that no ETag asked for', respondWith(304, {}), /HTTP 304/],
    ['an empty body', respondWithText(''), /empty/],
    ['only comments', respondWithText('# Down for maintenance'), /no .*entries/],
    ['an error sentence', respondWithText('Invalid key for feed.test/list?key=SECRET today'), /no .*entries/],
    ['a table that echoes the key', respondWithText('error,SECRET\ninvalid key,denied\n'), /no .*entries/],
    ['an HTML page', respondWithPage('<!doctype html>\n<title>Sign in</title>\nportal.test\n'), /web page/],
    ['broken JSON', respondWithText('[{"value":"new.test"},{"val'), /JSON/],
    [
      'a cut-off body',
      (_request, response) => response.write('new.test\n', () => response.destroy()),
      /cut off/,
    ],
    ['a dropped connection', (request) => request.destroy(), /dropped/],
    [
      'a declared size over the limit',
      (_request, response) =>
        response.writeHead(200, { 'Content-Length': MAX_FILE_BYTE_COUNT + 1 }).write('a'),
      /50 MB/,
    ],
    [
      'a body over the limit',
      (_request, response) => response.write(Buffer.alloc(MAX_FILE_BYTE_COUNT + 1, 'a')),
      /50 MB/,
    ],
    ['too many regexes', respondWithText(regexLines.join('\n')), new RegExp(`${MAX_REGEX_COUNT}`)],
    ['a redirect loop', respondWithRedirect('/list'), /more than 10 times/],
    ['a redirect to http', respondWithRedirect('http://feed.test/feeds/plain.txt'), /unencrypted/],
    ['a redirect to a file', respondWithRedirect('file:///data/pretap.db'), /isn’t a web address/],
    ['a redirect to a local name', respondWithRedirect('https://printer.local/list'), /local network/],
  ])('after %s', async (_description, handler, messagePattern) => {
    expect(await refreshFrom(handler)).toBe('failed');

    await expectFailure(messagePattern);
  });

  test.each([
    ['before the headers', () => undefined],
    ['in mid-body', (_request, response) => response.write('new.test\n')],
  ])('after a timeout %s', async (_description, handler) => {
    await device.services.context.database.write((session) => updateSettings(session, { timeoutSec: 1 }));

    await refreshFrom(handler);

    await expectFailure(/too long/);
  });

  test('after process death', async () => {
    await interruptWhileSaving(() => device.restartProcess()).catch(() => undefined);

    await device.services.feeds.recoverInterruptedRefreshes();

    await expectFailure(/closed before/);
  });
});

test('an error text with a link does not replace the entries', async () => {
  await refreshFrom(respondWithText(createDomainLines(10)));

  await refreshFrom(respondWithText('Rate limit exceeded. See\nhttps://feed.test/pricing'));

  expect((await getFeed()).lastError).toMatch(/short message instead of the list/);
  expect(await listEntryValues(device, listId)).toHaveLength(10);
});

describe('the ETag', () => {
  const respondWithEtag = (request, response) =>
    request.headers['if-none-match'] === '"v1"'
      ? response.writeHead(304).end()
      : response.writeHead(200, { ETag: '"v1"' }).end('old.test');

  beforeEach(() => refreshFrom(respondWithEtag));

  test('gives a 304 that keeps the entries', async () => {
    expect(await refreshFrom(respondWithEtag)).toBe('unchanged');

    expect(await listEntryValues(device, listId)).toEqual(['old.test']);
  });

  test('of a refused body is not stored', async () => {
    await refreshFrom(respondWithText('# Nothing here', { ETag: '"v2"' }));

    expect((await getFeed()).etag).toBe('"v1"');
  });

  test.each([{ url: 'https://feed.test/list?key=other' }, { format: 'plain' }])(
    'is cleared by the edit %j',
    async (changes) => {
      await device.services.feeds.editFeed(feedId, { ...FEED_INPUT, ...changes });

      expect(await refreshFrom(respondWithEtag)).toBe('replaced');
    },
  );

  test('survives a rename', async () => {
    await device.services.feeds.editFeed(feedId, { ...FEED_INPUT, name: 'Renamed' });

    expect(await refreshFrom(respondWithEtag)).toBe('unchanged');
  });

  test('follows a redirect only to the resource that issued it', async () => {
    device.server.setRoute('cdn.test/list', respondWithEtag);

    expect(await refreshFrom(respondWithRedirect('https://cdn.test/list?signature=1'))).toBe('replaced');
    expect(await refreshFrom(respondWithRedirect('https://cdn.test/list?signature=2'))).toBe('unchanged');
  });
});

describe('a password in the URL', () => {
  beforeEach(() =>
    device.services.feeds.editFeed(feedId, { ...FEED_INPUT, url: 'https://me:p%40sś@feed.test/list' }),
  );

  test('is sent to the feed’s host as Basic credentials', async () => {
    await refreshFrom(respondWithRedirect('/feeds/plain.txt'));

    expect(getLastRequestHeaders().authorization).toBe(`Basic ${Buffer.from('me:p@sś').toString('base64')}`);
  });

  test('is not sent to another host', async () => {
    await refreshFrom(respondWithRedirect('https://cdn.test/feeds/plain.txt'));

    expect(getLastRequestHeaders()).toMatchObject({ host: 'cdn.test' });
    expect(getLastRequestHeaders().authorization).toBeUndefined();
  });
});

describe('a refresh stores nothing once', () => {
  test.each([
    ['it is cancelled', () => device.services.feeds.cancelRefresh(feedId)],
    ['its feed is removed', () => device.services.iocLists.deleteList(listId)],
    [
      'its URL is edited',
      () => device.services.feeds.editFeed(feedId, { ...FEED_INPUT, url: 'other.test/list' }),
    ],
  ])('%s', async (_description, interrupt) => {
    expect(await interruptWhileSaving(interrupt)).toBe('cancelled');

    await waitUntil(async () => (await countStoredEntries(device)) === 0);
  });

  test('a newer refresh has started', async () => {
    const olderOutcome = refreshFrom(() => undefined);
    await waitUntil(() => device.server.requests.length === 1);

    await refreshFrom(respondWithText('new.test'));

    expect(await olderOutcome).toBe('cancelled');
    expect((await getFeed()).lastStatus).toBe('ok');
  });
});
