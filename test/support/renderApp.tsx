import { setTimeout as sleep } from 'node:timers/promises';
import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/CancelButton';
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

/** State updates during `waitFor` need no act(), so the app's own timers and promises run as on a phone. */
function waitForDuration(durationMs) {
  return waitFor(() => sleep(durationMs));
}

/** The tab navigator sets state from two chained timers: the mocked animation's 16 ms, then its own 32 ms. */
async function waitForTabTransition() {
  await waitForDuration(20);
  await waitForDuration(40);
}

/** Renders the real app, with real timers, past the first-run slides unless `isOnboarded` is false. */
export async function renderApp(device, { isOnboarded = true } = {}) {
  if (isOnboarded) await device.services.settings.updateSettings({ hasCompletedOnboarding: true });
  render(<PretapApp services={device.services} />);
  await screen.findAllByRole('heading');
  await waitForTabTransition();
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

export async function navigateTo(path) {
  act(() => router.navigate(path));
  await waitForTabTransition();
}

/** Waits for an enabled control with this role and name, then presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await waitForDuration(0);
}

/** Presses a `CancelButton`, once it no longer takes the press for part of a double tap. */
export async function pressCancelButton(name) {
  await screen.findByRole('button', { name });
  await waitForDuration(DOUBLE_TAP_INTERVAL_MS + 1);
  await press(name);
}

export async function openTab(name) {
  await press(name, 'tab');
  await waitForTabTransition();
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Scans `text` from Home. `buttonName` is "Static scan" or "Full scan". */
export async function scanFromHome(text, buttonName = 'Static scan') {
  await typeInto('Link or message', text);
  await press(buttonName);
}
