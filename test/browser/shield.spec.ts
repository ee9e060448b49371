import { expect, test } from './support/previewTest';

async function completeSetup(page) {
  await page.getByRole('tab', { name: 'Shield' }).click();
  for (const name of ['Set up the shield', 'Turn on the shield', 'Grant access', 'Allow warnings', 'Done']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await expect(page.getByRole('switch', { name: 'Shield' })).toBeChecked();
}

test('after setup, a risky link raises a warning that opens its followed-up result', async ({
  page,
  openApp,
}) => {
  await openApp();
  await completeSetup(page);

  await page.evaluate(async () => {
    const { alertPresenter } = window.previewDevice.standIns;
    await window.previewDevice.postNotification('Pay the fee at http://203.0.113.7/landing');
    alertPresenter.tapAlert(alertPresenter.displayedAlerts[0]);
  });

  await expect(page.getByText('Found in Messages')).toBeVisible();
  await expect(page.getByText('Follow-up is done')).toBeVisible();
});

test('the shield is still on after a restart', async ({ page, openApp }) => {
  await openApp();
  await completeSetup(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Shield is on' })).toBeVisible();
});
