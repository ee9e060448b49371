import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Dimensions } from 'react-native';
import { scanAtAge } from '../../../test/support/backups';
import { press, renderApp, restartApp, setUpDevice } from '../../../test/support/renderApp';

const getDevice = setUpDevice();

function renderFirstRun() {
  return renderApp(getDevice(), { isOnboarded: false });
}

async function openLastSlide() {
  await renderFirstRun();
  await press('Next');
  await press('Next');
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home', selected: true });
}

test('skipped slides stay away after a restart', async () => {
  await renderFirstRun();
  await press('Skip');
  await findHomeTab();

  await restartApp(getDevice());

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a swipe shows the next slide', async () => {
  await renderFirstRun();

  fireEvent.scroll(screen.getByTestId('slides'), {
    nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
  });

  expect(screen.getByRole('heading', { name: 'Get warned in time' })).toBeOnTheScreen();
});

test('Android’s back button shows the previous slide', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openLastSlide();

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.getByRole('heading', { name: 'Get warned in time' })).toBeOnTheScreen();
});

test('accepting the offer opens the shield’s setup on top of Home', async () => {
  await openLastSlide();

  await press('Turn on the shield');
  await screen.findByRole('button', { name: 'Back' });
  await act(async () => router.back());

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('declining the offer opens Home', async () => {
  await openLastSlide();

  await press('Not now');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a phone without the shield is told so and gets no offer', async () => {
  getDevice().standIns.notificationSource.isSupported = false;
  await renderFirstRun();

  await press('Next');
  expect(screen.getByRole('heading', { name: 'The shield is Android only' })).toBeOnTheScreen();
  await press('Next');

  expect(screen.queryByText('Turn on the shield')).toBeNull();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a link shared to a fresh install opens its result', async () => {
  getDevice().standIns.sharedTextSource.shareText('http://203.0.113.7/pay');

  await renderFirstRun();

  expect(await screen.findByRole('tab', { name: /^Redirects/ })).toBeOnTheScreen();
});

test('an alert that launches the app before first run opens its result', async () => {
  const scan = await scanAtAge(getDevice(), 'http://203.0.113.7/pay', 0);
  jest.spyOn(getDevice().standIns.alertPresenter, 'subscribeToTaps').mockImplementation((listener) => {
    listener(scan.id);
    return () => {};
  });

  await renderFirstRun();

  expect(await screen.findByRole('tab', { name: /^Redirects/ })).toBeOnTheScreen();
});
