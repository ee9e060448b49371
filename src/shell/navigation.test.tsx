import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  navigateTo,
  openTab,
  press,
  renderApp,
  scanFromHome,
  setUpDevice,
} from '../../test/support/renderApp';

const getDevice = setUpDevice();

test('a tab opens its screen', async () => {
  await renderApp(getDevice());

  await openTab('Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an unknown route shows a not-found state', async () => {
  await renderApp(getDevice());

  await navigateTo('/nowhere');

  expect(await screen.findByText('There’s nothing here')).toBeOnTheScreen();
});

test('a double tap opens a screen once', async () => {
  await renderApp(getDevice());
  await openTab('Lists');
  const button = await screen.findByRole('button', { name: 'Feed sources' });

  fireEvent.press(button);
  fireEvent.press(button);
  await press('Back');

  expect(await screen.findByRole('heading', { name: 'IOC lists' })).toBeOnTheScreen();
});

test('a dialog does not cover the result of a link that is shared meanwhile', async () => {
  await renderApp(getDevice());
  await scanFromHome('paypa1-login.example/verify');
  await press('Open anyway');

  act(() => getDevice().standIns.sharedTextSource.shareText('https://example.com'));
  await screen.findByRole('heading', { name: 'Safe' });

  expect(screen.queryByText('Open a malicious link?', { includeHiddenElements: true })).toBeNull();
});
