import { fireEvent, screen } from '@testing-library/react-native';
import { navigateTo, openTab, press, renderApp, setUpDevice } from '../../test/support/renderApp';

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
