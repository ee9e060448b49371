import { act, screen } from '@testing-library/react-native';
import { respondWithRedirect } from '../../../../test/server/responses';
import { openTab, press, renderApp, setUpDevice } from '../../../../test/support/renderApp';
import { addIocDomain, enableShield, IP_LINK, postMessage } from '../../../../test/support/shieldActions';

const getDevice = setUpDevice();

beforeEach(() => enableShield(getDevice()));

async function openWarning(link) {
  const { alertPresenter } = getDevice().standIns;
  await postMessage(getDevice(), link);
  await getDevice().services.startup.runBackgroundTask();
  await renderApp(getDevice());
  await act(async () => alertPresenter.tapAlert(alertPresenter.displayedAlerts[0]));
}

test('tapping an alert shows the source app and time', async () => {
  await openWarning(IP_LINK);

  expect(await screen.findByText('Found in Messages')).toBeOnTheScreen();
  expect(screen.getByText(/^(Today|Yesterday), \d\d:\d\d$/)).toBeOnTheScreen();
});

test('a warning about a short link names both the short link and its destination', async () => {
  getDevice().extraHosts.add('bit.ly');
  getDevice().server.setRoute('bit.ly/abc', respondWithRedirect(IP_LINK));
  await getDevice().services.shield.setExpandShortLinks(true);

  await openWarning('https://bit.ly/abc');

  expect(await screen.findByText(/The message showed bit\.ly\/abc/)).toBeOnTheScreen();
  expect(screen.getAllByText('203.0.113.7')[0]).toBeOnTheScreen();
});

test('a follow-up opened from History shows the warning with its source and state', async () => {
  await postMessage(getDevice(), IP_LINK);
  await getDevice().services.startup.runBackgroundTask();
  await renderApp(getDevice());
  await openTab('History');

  await press(/Follow-up scan/);

  expect(await screen.findByText('Found in Messages')).toBeOnTheScreen();
  expect(await screen.findByText('Follow-up is done')).toBeOnTheScreen();
  expect(screen.getByText(/^Be careful\./)).toBeOnTheScreen();
});

test('a follow-up that waits for Wi-Fi finishes while the result is open', async () => {
  await getDevice().services.shield.setFollowUpWifiOnly(true);
  getDevice().standIns.networkMonitor.setNetwork('cellular');
  await openWarning(IP_LINK);
  await screen.findByText('Waiting for Wi-Fi');

  await act(async () => getDevice().standIns.networkMonitor.setNetwork('wifi'));

  expect(await screen.findByText('Follow-up is done')).toBeOnTheScreen();
});

test('"I already opened it" names the real site for a password change', async () => {
  await openWarning('https://paypa1-login.example/landing');

  await press('I already opened it');
  await press('I typed a password or code');

  expect(await screen.findByText(/Change that password now.*paypal\.com/)).toBeOnTheScreen();
});

test('"Trust this site" asks first, then trusts the host', async () => {
  await openWarning(IP_LINK);

  await press('Trust this site');
  await press('Trust it');

  expect(await screen.findByRole('button', { name: 'Stop trusting' })).toBeOnTheScreen();
  expect(await getDevice().services.shield.trustedHosts.listHosts()).toMatchObject([{ host: '203.0.113.7' }]);
});

test('an IOC-listed link cannot be trusted', async () => {
  await addIocDomain(getDevice(), 'bad.test');
  await openWarning('https://bad.test/x');

  await screen.findByText('Not visited');

  expect(screen.queryByRole('button', { name: 'Trust this site' })).toBeNull();
});
