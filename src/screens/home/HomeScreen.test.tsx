import { act, screen } from '@testing-library/react-native';
import { press, renderApp, scanFromHome, setUpDevice, typeInto } from '../../../test/support/renderApp';
import { listScans } from '../../../test/support/shieldActions';
import { normalizeUrl } from '../../core/url/normalizeUrl';

const getDevice = setUpDevice();

const findResultScreen = () => screen.findByRole('button', { name: 'Share result' });

test('Paste fills the input from the clipboard', async () => {
  getDevice().standIns.systemActions.clipboardText = 'https://a.test/x';
  await renderApp(getDevice());

  await press('Paste');

  expect(await screen.findByDisplayValue('https://a.test/x')).toBeOnTheScreen();
});

test('Clear empties the input', async () => {
  await renderApp(getDevice());
  await typeInto('Link or message', 'a.test');

  await press('Clear');

  expect(screen.getByLabelText('Link or message')).toHaveDisplayValue('');
});

test('input over the limit is refused and kept', async () => {
  const text = `https://a.test/${'x'.repeat(20_000)}`;
  await renderApp(getDevice());

  await scanFromHome(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(/more than 20,000 characters/);
  expect(screen.getByLabelText('Link or message')).toHaveDisplayValue(text);
});

test('offline, Full scan is disabled under a banner', async () => {
  await renderApp(getDevice());

  act(() => getDevice().standIns.networkMonitor.setNetwork('offline'));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Full scan' })).toBeDisabled();
});

test('with several links, the one that the user picks is scanned', async () => {
  await renderApp(getDevice());
  await scanFromHome('See https://first.test/a or https://second.test/b');

  await press(/second\.test/);

  await findResultScreen();
  expect(await listScans(getDevice())).toMatchObject([{ normalizedUrl: 'https://second.test/b' }]);
});

test('a message with one scheme-less link is scanned, and the input is then ready for the next', async () => {
  await renderApp(getDevice());
  await scanFromHome('Your parcel is on hold.\nPay the fee at parcel-fee.top/track. Thanks');
  await findResultScreen();

  await press('Back');

  expect(await listScans(getDevice())).toMatchObject([{ normalizedUrl: 'https://parcel-fee.top/track' }]);
  expect(await screen.findByLabelText('Link or message')).toHaveDisplayValue('');
});

test('a message with several links stays in the input after one is scanned', async () => {
  const message = 'See https://first.test/a or https://second.test/b';
  await renderApp(getDevice());
  await scanFromHome(message);
  await press(/second\.test/);
  await findResultScreen();

  await press('Back');

  expect(await screen.findByLabelText('Link or message')).toHaveDisplayValue(message);
});

test('Recent shows the last three history items', async () => {
  for (const host of ['a.test', 'b.test', 'c.test', 'd.test']) {
    await getDevice().services.scans.runStaticScan(normalizeUrl(host), { trigger: 'manual' });
  }

  await renderApp(getDevice());

  const rows = await screen.findAllByRole('button', { name: /Static scan · Just now$/ });
  expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'd.test',
    'c.test',
    'b.test',
  ]);
});

test('shared text gets a static scan that contacts nothing', async () => {
  const device = getDevice();
  device.standIns.sharedTextSource.shareText('Look: https://shop.example/landing');

  await renderApp(device);

  await findResultScreen();
  expect(await listScans(device)).toMatchObject([{ kind: 'static', trigger: 'share' }]);
  expect(device.requestedUrls).toEqual([]);
});

test('shared text without a link says so', async () => {
  await renderApp(getDevice());

  act(() => getDevice().standIns.sharedTextSource.shareText('See you at eight'));

  expect(await screen.findByText(/No link found/)).toBeOnTheScreen();
});

test('a scan that cannot be saved on a full disk says so', async () => {
  await renderApp(getDevice());
  await getDevice().services.context.database.read(({ executor }) =>
    executor.executeScript('PRAGMA max_page_count = 1'),
  );

  await scanFromHome(`https://a.test/${'x'.repeat(19_000)}`);

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
