import { bootPhoneEntry, seedDatabase } from './phoneEntry';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { scanFromHome } from '../support/renderApp';
import { nativeListener } from './nativeModules/nativeListener';
import { nativeNotifications } from './nativeModules/nativeNotifications';
import { nativeSharing } from './nativeModules/nativeSharing';
import { nativeNetInfo } from './nativeModules/nativeNetInfo';

// Each test mounts the UI anew in one process, as Android does while the listener keeps the process alive.

// Only createURL is replaced, because it reads the scheme from the native manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `pretap://${path}`,
}));

const LOOKALIKE_LINK = 'paypa1-login.example';
const RISKY_VERDICT = /^(Suspicious|Malicious)$/;

const urlListeners = new Set();
let entry;

const openApp = () => render(<entry.Root />);
const receiveUrl = (url) => act(async () => urlListeners.forEach((listener) => listener({ url })));
const findHomeInput = () => screen.findByLabelText('Link or message');

beforeAll(async () => {
  Linking.addEventListener.mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  nativeNetInfo.setState({ type: 'none', isConnected: false });
  nativeNotifications.state.permission = { status: 'granted', canAskAgain: true };
  await seedDatabase({ isShieldEnabled: true });
  entry = bootPhoneEntry();
});

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

afterAll(() => entry.services.shield.stop());

test('the app scans a typed link', async () => {
  openApp();

  await scanFromHome(LOOKALIKE_LINK);

  expect(await screen.findByRole('heading', { name: RISKY_VERDICT })).toBeOnTheScreen();
});

test('a share that starts the app is scanned', async () => {
  nativeSharing.state.incomingPayloads = [
    { shareType: 'text', value: `Sign in at https://${LOOKALIKE_LINK}` },
  ];
  Linking.getInitialURL.mockResolvedValue('pretap://expo-sharing');

  openApp();

  expect(await screen.findByRole('heading', { name: RISKY_VERDICT })).toBeOnTheScreen();
});

test('a share to the running app is scanned', async () => {
  openApp();
  await findHomeInput();

  nativeSharing.state.incomingPayloads = [{ shareType: 'url', value: `https://${LOOKALIKE_LINK}` }];
  await receiveUrl('pretap://expo-sharing');

  expect(await screen.findByRole('heading', { name: RISKY_VERDICT })).toBeOnTheScreen();
});

test('tapping an alert of the headless task opens its result', async () => {
  nativeListener.postNotification('http://203.0.113.7/parcel');
  await entry.runShieldTask();
  nativeNotifications.tapNotification(nativeNotifications.listDisplayedRequests()[0]);

  openApp();

  expect(await screen.findByRole('heading', { name: RISKY_VERDICT })).toBeOnTheScreen();
});

describe('tapping an alert that has no scan opens Shield', () => {
  async function tapTestWarning() {
    await entry.services.shield.sendTestWarning();
    const requests = nativeNotifications.listDisplayedRequests();
    nativeNotifications.tapNotification(requests.find(({ identifier }) => identifier === 'shield-test'));
  }

  test('when it starts the app', async () => {
    await tapTestWarning();

    openApp();

    expect(await screen.findByRole('tab', { name: 'Shield', selected: true })).toBeOnTheScreen();
  });

  test('while another tab is in front', async () => {
    openApp();
    await findHomeInput();

    await act(tapTestWarning);

    expect(await screen.findByRole('tab', { name: 'Shield', selected: true })).toBeOnTheScreen();
  });
});

test('a deep link that starts the app opens Home', async () => {
  Linking.getInitialURL.mockResolvedValue('pretap://scan/1');

  openApp();

  expect(await findHomeInput()).toBeOnTheScreen();
});

test('a deep link does not navigate the running app', async () => {
  openApp();
  await scanFromHome(LOOKALIKE_LINK);
  await screen.findByRole('heading', { name: RISKY_VERDICT });

  await receiveUrl('pretap://settings');

  expect(screen.getByRole('heading', { name: RISKY_VERDICT })).toBeOnTheScreen();
});
