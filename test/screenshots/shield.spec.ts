import { expect, navigateTo, test } from './screenshotTest';

const LOOKALIKE_LINK = 'https://paypa1-login.example/landing';

function enableShield(page) {
  return page.evaluate(async () => {
    const { standIns, services } = window.previewDevice;
    standIns.notificationSource.hasAccess = true;
    standIns.alertPresenter.permission = 'granted';
    await services.shield.setEnabled(true);
  });
}

/** Posts a week of notifications, three of them with a flagged link. */
function postWeekOfMessages(page) {
  return page.evaluate(async (lookalikeLink) => {
    const device = window.previewDevice;
    const dayMs = 24 * 60 * 60_000;
    const flaggedLinksByDay = { 3: 'http://203.0.113.7/landing', 5: 'http://203.0.113.9/', 6: lookalikeLink };
    device.standIns.clock.advanceBy(-7 * dayMs);
    for (const [dayIndex, linkCount] of [5, 9, 0, 12, 7, 14, 8].entries()) {
      device.standIns.clock.advanceBy(dayMs);
      for (let index = 0; index < linkCount; index += 1) {
        const sourceApp = ['example.messages', 'example.mail', 'example.messages', 'example.workchat'][
          index % 4
        ];
        await device.postNotification(`https://recipes.example/${index}`, sourceApp);
      }
      if (flaggedLinksByDay[dayIndex]) await device.postNotification(flaggedLinksByDay[dayIndex]);
    }
    await device.services.shield.setAppIgnored('example.workchat', true);
    await device.services.shield.runBackgroundTask();
  }, LOOKALIKE_LINK);
}

/** Sets fields of the notification source and the alert presenter, then resumes the app. */
function changeSystem(page, { source = {}, presenter = {} }) {
  return page.evaluate(
    (changes) => {
      const device = window.previewDevice;
      Object.assign(device.standIns.notificationSource, changes.source);
      Object.assign(device.standIns.alertPresenter, changes.presenter);
      device.resumeApp();
    },
    { source, presenter },
  );
}

function openWarning(page, link) {
  return page.evaluate(async (text) => {
    const device = window.previewDevice;
    await device.postNotification(text);
    device.standIns.alertPresenter.tapAlert(device.standIns.alertPresenter.displayedAlerts[0]);
  }, link);
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('shield off and guided setup', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/shield');
  await capture('shield-off');
  await pressButton(page, 'Set up the shield');
  await capture('shield-setup-explanation');
  await pressButton(page, 'Turn on the shield');
  await capture('shield-setup-access');
  await pressButton(page, 'Android won’t let me');
  await capture('shield-setup-restricted');
  await pressButton(page, 'Close');
  await pressButton(page, 'Grant access');
  await capture('shield-setup-alerts');
  await changeSystem(page, { presenter: { permission: 'blocked' } });
  await capture('shield-setup-alerts-blocked');
  await pressButton(page, 'Open settings');
  await capture('shield-setup-done');
  await pressButton(page, 'Done');
  await capture('shield-on-empty');
});

test('shield on', async ({ page, openApp, capture }) => {
  await openApp();
  await enableShield(page);
  await postWeekOfMessages(page);
  await navigateTo(page, '/shield');
  await capture('shield-on');
  await scrollToTop(page.getByRole('heading', { name: 'Setup' }));
  await capture('shield-on-settings');
  await page.getByRole('button', { name: /All apps/ }).click();
  await capture('shield-apps');
  await page.getByRole('searchbox').fill('zzz');
  await capture('shield-apps-no-match');
});

test('shield problems', async ({ page, openApp, capture }) => {
  await openApp();
  await page.evaluate(() => window.previewDevice.services.shield.setEnabled(true));
  await navigateTo(page, '/shield');
  await capture('shield-needs-access');
  await enableShield(page);
  await postWeekOfMessages(page);
  await changeSystem(page, { source: { droppedCount: 12 } });
  await capture('shield-incidents');
  await pressButton(page, 'Got it');
  await scrollToTop(page.getByRole('switch', { name: 'Shield' }));
  await page.mouse.wheel(0, -1000);
  await changeSystem(page, { presenter: { permission: 'blocked' } });
  await capture('shield-alerts-blocked');
  await changeSystem(page, { source: { isConnected: false } });
  await capture('shield-disconnected');
  await changeSystem(page, { source: { hasAccess: false } });
  await capture('shield-revoked');
  await navigateTo(page, '/');
  await capture('shield-revoked-home');
  await navigateTo(page, '/shield');
  await changeSystem(page, { source: { isSupported: false } });
  await capture('shield-unavailable');
});

test('trusted sites', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/shield/trusted');
  await capture('shield-trusted-empty');
  await page.evaluate(async () => {
    const { services, normalizeUrl } = window.previewDevice;
    for (const host of [
      '203.0.113.7',
      'bücher.example',
      'intranet.staff-portal.head-office.acme-login.example',
    ]) {
      await services.shield.trustedHosts.trustHost(normalizeUrl(host), []);
    }
  });
  await capture('shield-trusted');
});

test('warning result', async ({ page, openApp, capture }) => {
  await openApp();
  await enableShield(page);
  await openWarning(page, LOOKALIKE_LINK);
  await expect(page.getByText('Follow-up is done')).toBeVisible();
  await capture('shield-result-done');
  await pressButton(page, 'Trust this site');
  await capture('shield-result-trust');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'I already opened it');
  await capture('shield-result-opened');
  await page.getByRole('button', { name: /typed a password/ }).click();
  await capture('shield-result-opened-steps');
});

test('follow-up states', async ({ page, openApp, capture }) => {
  await openApp();
  await enableShield(page);
  await openWarning(page, 'http://203.0.113.7/stalled');
  await expect(page.getByText('Follow-up is running')).toBeVisible();
  await capture('shield-result-running');

  await page.evaluate(() =>
    window.previewDevice.services.iocLists.createList('Mine', {
      type: 'domain',
      value: 'bad.test',
      note: '',
    }),
  );
  await openWarning(page, 'https://bad.test/x');
  await expect(page.getByText('Not visited', { exact: true })).toBeVisible();
  await capture('shield-result-not-visited');

  await page.evaluate(async () => {
    window.previewDevice.standIns.networkMonitor.setNetwork('cellular');
    await window.previewDevice.services.shield.setFollowUpWifiOnly(true);
  });
  await openWarning(page, 'http://203.0.113.8/landing');
  await capture('shield-result-waiting');
});

test('failing follow-up', async ({ page, openApp, capture, server }) => {
  server.setRoute('/gone', (request) => request.socket.destroy());
  await openApp();
  await enableShield(page);
  await openWarning(page, 'http://203.0.113.7/gone');
  await expect(page.getByText('Follow-up will try again')).toBeVisible();
  await capture('shield-result-retrying');

  await page.evaluate(async () => {
    for (let retryIndex = 0; retryIndex < 2; retryIndex += 1) {
      window.previewDevice.standIns.clock.advanceBy(15 * 60_000);
      await window.previewDevice.services.shield.runBackgroundTask();
    }
  });
  await expect(page.getByText('Follow-up didn’t finish')).toBeVisible();
  await capture('shield-result-failed');
});
