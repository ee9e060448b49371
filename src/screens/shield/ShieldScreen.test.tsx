import { act, screen, waitFor } from '@testing-library/react-native';
import {
  navigateTo,
  openTab,
  press,
  renderApp,
  resumeApp,
  setUpDevice,
  typeInto,
} from '../../../test/support/renderApp';
import { enableShield, executeSql, IP_LINK, postMessage } from '../../../test/support/shieldActions';
import { normalizeUrl } from '../../core/url/normalizeUrl';

const getDevice = setUpDevice();
const getSource = () => getDevice().standIns.notificationSource;
const getPresenter = () => getDevice().standIns.alertPresenter;

async function openShieldTab() {
  await renderApp(getDevice());
  await openTab('Shield');
}

describe('guided setup', () => {
  test('explains before it asks for anything', async () => {
    await openShieldTab();

    await press('Shield', 'switch');

    expect(await screen.findByText('What it contacts')).toBeOnTheScreen();
    expect(getSource().filter.enabled).toBe(false);
  });

  test('started from Home ends on the Shield tab, with the shield on', async () => {
    getSource().accessSettingsRequests.subscribe(() => (getSource().hasAccess = true));
    await renderApp(getDevice());
    await navigateTo('/shield/setup');

    await press('Turn on the shield');
    await press('Grant access');
    await resumeApp();
    await press('Allow warnings');
    await press('Done');

    expect(await screen.findByText('Watching for risky links')).toBeOnTheScreen();
  });
});

test.each([
  ['Needs access', 'Shield needs access', () => undefined],
  ['Warnings off', 'Shield can’t warn you', (source) => Object.assign(source, { hasAccess: true })],
  [
    'Shield stopped',
    'Shield has stopped',
    (source) => Object.assign(source, { hasAccess: true, isConnected: false }),
  ],
  ['No shield', 'Not available on iPhone', (source) => Object.assign(source, { isSupported: false })],
])('Home’s chip "%s" leads to "%s"', async (chipLabel, title, arrangeSource) => {
  arrangeSource(getSource());
  await getDevice().services.startup.startApp();
  await getDevice().services.shield.setEnabled(true);
  await renderApp(getDevice());

  await press(chipLabel);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('where the shield is unavailable, "Check a link" opens Home', async () => {
  getSource().isSupported = false;
  await openShieldTab();

  await press('Check a link');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

describe('with the shield on', () => {
  beforeEach(async () => {
    getDevice().standIns.networkMonitor.setNetwork('offline');
    await enableShield(getDevice());
  });

  test('the toggle stops the listener', async () => {
    await openShieldTab();

    await press('Shield', 'switch');

    expect(await screen.findByText('Shield is off')).toBeOnTheScreen();
    expect(getSource().filter.enabled).toBe(false);
  });

  test('a shield that was switched off offers to turn on again', async () => {
    await postMessage(getDevice(), 'https://recipes.example/soup');
    await getDevice().services.shield.setEnabled(false);
    await openShieldTab();

    await press('Turn on the shield');

    expect(await screen.findByText('Last link checked just now')).toBeOnTheScreen();
  });

  test('a latest warning opens its result', async () => {
    await postMessage(getDevice(), IP_LINK);
    await openShieldTab();
    await screen.findByText('Latest warnings');

    await press(/^203\.0\.113\.7, Suspicious/);

    expect(await screen.findByText('Found in Messages')).toBeOnTheScreen();
  });

  test('a trusted site shows its whole host, in ASCII', async () => {
    await getDevice().services.shield.trustedHosts.trustHost(normalizeUrl('staff.bücher.example'), []);
    await renderApp(getDevice());

    await navigateTo('/shield/trusted');

    expect(await screen.findByText('staff.xn--bcher-kva.example')).toBeOnTheScreen();
  });

  test('the chart counts links as they arrive', async () => {
    await openShieldTab();

    await act(() => postMessage(getDevice(), `${IP_LINK} https://recipes.example/soup`));

    expect(await screen.findByLabelText('Today: 2 links checked, 1 warning')).toBeOnTheScreen();
  });

  test('a result that cannot be saved is reported', async () => {
    await openShieldTab();
    await executeSql(getDevice(), 'PRAGMA query_only = ON');

    await act(() => postMessage(getDevice(), IP_LINK));

    expect(await screen.findByText(/1 result couldn’t be saved/)).toBeOnTheScreen();
  });

  test('a setting that cannot be saved keeps its value and says so', async () => {
    await openShieldTab();
    await executeSql(getDevice(), 'PRAGMA query_only = ON');

    await press('Check short links', 'switch');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Check short links' })).not.toBeChecked();
  });

  test('blocked alerts lead to the system settings', async () => {
    getPresenter().permission = 'blocked';
    await openShieldTab();

    await press('Allow warnings');

    await waitFor(() => expect(getDevice().standIns.systemActions.appSettingsOpenCount).toBe(1));
  });

  test('the banner about revoked access can be dismissed', async () => {
    getSource().hasAccess = false;
    await openShieldTab();

    await press('Leave it off');

    await waitFor(() => expect(screen.queryByText('Notification access was removed')).toBeNull());
  });

  test('an app can be found by search and ignored', async () => {
    await renderApp(getDevice());
    await navigateTo('/shield/apps');
    await typeInto('Search apps', ' WORK');

    await press('Work chat', 'switch');

    expect(await screen.findByText('Ignored')).toBeOnTheScreen();
    expect(screen.getAllByRole('switch')).toHaveLength(1);
    expect(getSource().filter.ignoredApps).toEqual(['example.workchat']);
  });

  test('removing a trusted site can be undone', async () => {
    await getDevice().services.shield.trustedHosts.trustHost(normalizeUrl(IP_LINK), []);
    await openShieldTab();
    await press(/Trusted sites/);
    await press('Stop trusting 203.0.113.7');
    await screen.findByText('No trusted sites');

    await press('Undo');

    expect(await screen.findByText('203.0.113.7')).toBeOnTheScreen();
  });
});
