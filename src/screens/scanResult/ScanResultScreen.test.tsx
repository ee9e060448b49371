import { screen, waitFor } from '@testing-library/react-native';
import { respondWithPage } from '../../../test/server/responses';
import {
  navigateTo,
  openTab,
  press,
  pressCancelButton,
  renderApp,
  scanFromHome,
  setUpDevice,
} from '../../../test/support/renderApp';
import { IP_LINK, listHistoryEvents } from '../../../test/support/shieldActions';

const getDevice = setUpDevice();

async function openResult(link, buttonName, expectedVerdict) {
  await renderApp(getDevice());
  await scanFromHome(link, buttonName);
  await screen.findByRole('heading', { name: expectedVerdict });
  return getDevice().standIns.systemActions;
}

const openStaticResult = (link, expectedVerdict = 'Safe') => openResult(link, 'Static scan', expectedVerdict);
const openFullResult = (link, expectedVerdict = 'Safe') => openResult(link, 'Full scan', expectedVerdict);

describe('actions', () => {
  test('Copy link copies the normalized link', async () => {
    const systemActions = await openStaticResult('Example.com/a');

    await press('Copy link');

    await screen.findByText('Link copied');
    expect(systemActions.clipboardText).toBe('https://example.com/a');
  });

  test('Copy without tracking drops tracking parameters only', async () => {
    const systemActions = await openStaticResult('example.com/a?id=7&utm_source=mail');

    await press('Copy without tracking');

    await screen.findByText('Copied without tracking');
    expect(systemActions.clipboardText).toBe('https://example.com/a?id=7');
  });

  test('Share result shares the verdict with a defanged link', async () => {
    const systemActions = await openStaticResult('example.com/a');

    await press('Share result');

    await waitFor(() =>
      expect(systemActions.sharedTexts).toEqual([
        expect.stringMatching(/Safe[^]*hxxps:\/\/example\[\.\]com\/a/),
      ]),
    );
  });

  test('a safe link opens without a question, as scanned and not at the end of its chain', async () => {
    const systemActions = await openFullResult('start.example/chain');

    await press('Open anyway');

    await waitFor(() => expect(systemActions.openedUrls).toEqual(['https://start.example/chain']));
  });

  test('a flagged link stays closed when the user backs out', async () => {
    const systemActions = await openStaticResult(IP_LINK, 'Suspicious');
    await press('Open anyway');

    await press('Don’t open');

    expect(systemActions.openedUrls).toEqual([]);
  });

  test('opening a flagged link is recorded in history', async () => {
    const systemActions = await openStaticResult(IP_LINK, 'Suspicious');
    await press('Open anyway');

    await press('Open link');

    await waitFor(() => expect(systemActions.openedUrls).toEqual([IP_LINK]));
    expect(await listHistoryEvents(getDevice())).toMatchObject([{ kind: 'scan' }, { kind: 'open_anyway' }]);
  });

  test('Run full scan replaces a static result with a visit', async () => {
    await openStaticResult('start.example/to-ip');

    await press('Run full scan');

    expect(await screen.findByRole('heading', { name: 'Suspicious' })).toBeOnTheScreen();
  });

  test('a finished full scan offers no Run full scan', async () => {
    await openFullResult('shop.example/landing');

    expect(screen.queryByRole('button', { name: 'Run full scan' })).toBeNull();
  });
});

describe('an unfinished scan', () => {
  test('shows its progress', async () => {
    await openFullResult('slow.example/stalled', 'Checking…');

    expect(await screen.findByText('Following the link')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await openFullResult('slow.example/stalled', 'Checking…');

    await pressCancelButton('Cancel scan');

    expect(await screen.findByRole('heading', { name: 'Unknown' })).toBeOnTheScreen();
  });

  test('can be tried again after it failed', async () => {
    getDevice().server.setRoute('/flaky', (request) => request.socket.destroy());
    await openFullResult('shop.example/flaky', 'Unknown');
    getDevice().server.setRoute('/flaky', respondWithPage('<title>Back</title>'));

    await press('Try again');

    expect(await screen.findByRole('heading', { name: 'Safe' })).toBeOnTheScreen();
  });
});

describe('tabs', () => {
  test.each(['Redirects', 'Headers', 'Trackers'])(
    '%s of a static scan is not checked yet',
    async (tabName) => {
      await openStaticResult('example.com');

      await openTab(tabName);

      expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
    },
  );

  test('Headers lists the cookies with their flags', async () => {
    await openFullResult('shop.example/cookies');

    await openTab('Headers');

    expect(screen.getAllByText(/^(Not )?Secure$/).map((badge) => badge.props.children)).toEqual([
      'Secure',
      'Not Secure',
      'Secure',
    ]);
  });

  test('Trackers groups companies by purpose', async () => {
    await openFullResult('daily.example/news');

    await openTab('Trackers');

    expect(screen.getByRole('heading', { name: 'Advertising · 10 companies' })).toBeOnTheScreen();
  });

  test('Trackers says when scripts were not run', async () => {
    getDevice().standIns.pageInspector.inspection.status = 'crashed';
    await openFullResult('daily.example/news');

    await openTab('Trackers');

    expect(screen.getByText(/scripts were not run/)).toBeOnTheScreen();
  });

  test('a scam page opens on its page findings', async () => {
    await openFullResult('portal.example/brand-sign-in', 'Malicious');

    expect(await screen.findByRole('heading', { name: 'On the page' })).toBeOnTheScreen();
  });

  test('a scam page gets no reassurance about trackers', async () => {
    await openFullResult('portal.example/brand-sign-in', 'Malicious');

    await openTab('Trackers');

    expect(screen.queryByText('No trackers found')).toBeNull();
  });

  test('Redirects names the final page by its title', async () => {
    await openFullResult('start.example/chain');

    expect(await screen.findByText('Final page: “Example page”')).toBeOnTheScreen();
  });

  test('a scan that reached no site opens on what the address shows', async () => {
    await openFullResult('example.com', 'Unknown');

    expect(await screen.findByText('The address looks ordinary')).toBeOnTheScreen();
  });

  test('IOC hits shows the entry’s note', async () => {
    await getDevice().services.iocLists.createList('Mine', {
      type: null,
      value: 'bad.test',
      note: 'Fake parcel texts',
    });

    await openStaticResult('https://bad.test/x', 'Malicious');

    expect(screen.getByText('Fake parcel texts')).toBeOnTheScreen();
  });
});

test('a deleted scan shows a not-found state', async () => {
  await renderApp(getDevice());

  await navigateTo('/scan/deleted');

  expect(await screen.findByText('This scan is gone')).toBeOnTheScreen();
});
