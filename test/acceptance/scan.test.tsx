import { screen } from '@testing-library/react-native';
import { openTab, renderApp, scanFromHome, setUpDevice } from '../support/renderApp';
import { listScans } from '../support/shieldActions';

const getDevice = setUpDevice();

test('check 2: offline, a static scan of a typosquat is flagged with a lookalike finding', async () => {
  const device = getDevice();
  device.standIns.networkMonitor.setNetwork('offline');
  await renderApp(device);

  await scanFromHome('paypa1-login.example');

  expect(await screen.findByRole('heading', { name: /^(Suspicious|Malicious)$/ })).toBeOnTheScreen();
  expect(screen.getByText('Looks like paypal.com')).toBeOnTheScreen();
  expect(device.requestedUrls).toEqual([]);
});

test('check 3: ftp://x shows an inline error and creates no scan', async () => {
  await renderApp(getDevice());

  await scanFromHome('ftp://x');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a web link/);
  expect(await listScans(getDevice())).toEqual([]);
});

test('check 4: the Redirects tab lists 3 hops with status codes, ending at the final URL', async () => {
  await renderApp(getDevice());

  await scanFromHome('https://start.example/chain', 'Full scan');
  await screen.findByRole('heading', { name: 'Safe' });
  await openTab('Redirects');

  expect(screen.getByRole('heading', { name: '3 redirects' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\d{3}, /).map((step) => step.props['aria-label'])).toEqual([
    '301, https://start.example/chain',
    '302, https://start.example/chain/2',
    '307, https://links.example/chain/3',
    '200, https://shop.example/landing, Final page: “Example page”',
  ]);
});

test('check 5: the Headers tab shows a low finding for missing HSTS', async () => {
  await renderApp(getDevice());

  await scanFromHome('https://shop.example/no-hsts', 'Full scan');
  await screen.findByRole('heading', { name: 'Safe' });
  await openTab('Headers');

  expect(screen.getByText('Missing Strict-Transport-Security')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Low|Present)$/).map((badge) => badge.props.children)).toEqual([
    'Low',
    'Present',
    'Present',
    'Present',
    'Present',
  ]);
});
