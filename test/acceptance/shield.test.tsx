import { act, screen, waitFor } from '@testing-library/react-native';
import { openTab, press, renderApp, resumeApp, setUpDevice } from '../support/renderApp';
import { enableShield, IP_LINK, postMessage } from '../support/shieldActions';

const getDevice = setUpDevice();

async function renderWithShieldOn() {
  await enableShield(getDevice());
  await renderApp(getDevice());
}

/** Resolves when the message's follow-up has finished too. */
function receiveMessage(text) {
  return act(async () => {
    await postMessage(getDevice(), text);
    await getDevice().services.startup.runBackgroundTask();
  });
}

test('check 9: an IP-host link raises an alert, and History shows it with its linked dynamic scan', async () => {
  await renderWithShieldOn();

  await receiveMessage(`Your parcel is held. Pay at ${IP_LINK}`);
  await openTab('History');

  expect(getDevice().standIns.alertPresenter.displayedAlerts).toMatchObject([
    { title: 'Suspicious link in Messages' },
  ]);
  expect(await screen.findByRole('button', { name: /Shield alert/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Follow-up scan/ })).toBeOnTheScreen();
});

test('check 10: the same link twice within 10 minutes raises one alert', async () => {
  await renderWithShieldOn();

  await receiveMessage(`Pay at ${IP_LINK}`);
  getDevice().standIns.clock.advanceBy(9 * 60_000);
  await receiveMessage(`Last reminder: ${IP_LINK}`);
  await openTab('History');

  expect(getDevice().standIns.alertPresenter.displayedAlerts).toHaveLength(1);
  expect(await screen.findAllByRole('button', { name: /Shield alert/ })).toHaveLength(1);
});

test('check 11: after access is revoked and the app reopened, the toggle is off and a banner says why', async () => {
  await enableShield(getDevice());

  getDevice().standIns.notificationSource.hasAccess = false;
  getDevice().restartProcess();
  await renderApp(getDevice());
  await openTab('Shield');

  expect(await screen.findByText('Notification access was removed')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Shield' })).not.toBeChecked();
});

test('check 11: revoked access is also noticed when the app resumes', async () => {
  await renderWithShieldOn();
  await press('Shield on');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Shield' })).toBeChecked());

  getDevice().standIns.notificationSource.hasAccess = false;
  await resumeApp();

  expect(await screen.findByText('Notification access was removed')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Shield' })).not.toBeChecked();
});
