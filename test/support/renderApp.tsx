import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { PretapApp } from '../../src/shell/PretapApp';
import { hideToast } from '../../src/store/toastStore';
import { TestDevice } from './TestDevice';

const appStateListeners = new Set();

/** Gives each test of the calling file a fresh `TestDevice`, through the returned getter. */
export function setUpDevice() {
  let device;
  beforeEach(async () => {
    device = await TestDevice.create();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });
  afterEach(async () => {
    await cleanupAsync();
    hideToast();
    await device.dispose();
  });
  return () => device;
}

/** Renders the real app, with real timers, past the first-run slides unless `isOnboarded` is false. */
export async function renderApp(device, { isOnboarded = true } = {}) {
  if (isOnboarded) await device.services.settings.updateSettings({ hasCompletedOnboarding: true });
  render(<PretapApp services={device.services} />);
  await screen.findAllByRole('heading');
}

export async function restartApp(device) {
  await cleanupAsync();
  device.restartProcess();
  await renderApp(device, { isOnboarded: false });
}

/** The user comes back to the app, for example from the system settings. */
export function resumeApp() {
  return act(async () => appStateListeners.forEach((listener) => listener('active')));
}

export function navigateTo(path) {
  return act(async () => router.navigate(path));
}

/** Waits for an enabled control with this role and name, then presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(name) {
  return press(name, 'tab');
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Scans `text` from Home. `buttonName` is "Static scan" or "Full scan". */
export async function scanFromHome(text, buttonName = 'Static scan') {
  await typeInto('Link or message', text);
  await press(buttonName);
}
