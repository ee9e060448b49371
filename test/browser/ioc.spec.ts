import { respondWith, respondWithText } from '../server/responses';
import { createDomainLines } from '../support/iocLists';
import { chooseAddAction, chooseFile, pressButton } from './support/iocActions';
import { expect, test } from './support/previewTest';

test('an imported file can be scrolled past its first page and searched', async ({ page, openApp }) => {
  await openApp();
  await chooseFile(page, () => chooseAddAction(page, 'Import file'), 'hosts.txt', createDomainLines(5000));
  await pressButton(page, 'Import 5,000 entries');
  await page.getByRole('button', { name: /^host-0\.test/ }).hover();

  // In alphabetical order, host-1100.test is the 115th entry, which is on the second page.
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByText('host-1100.test')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await page.getByRole('searchbox').fill('4321');
  await expect(page.getByRole('button', { name: /^host-/ })).toHaveText([/host-4321\.test/]);
});

test('a feed keeps its entries after a failed refresh', async ({ page, openApp, server }) => {
  server.setRoute('/list', respondWithText('a.test\nb.test'));
  await openApp();
  await chooseAddAction(page, 'Add feed');
  await page.getByLabel('Feed address').fill('https://feed.test/list');
  await pressButton(page, 'Add and fetch');
  await expect(page.getByText('2 entries · Plain (detected)')).toBeVisible();

  server.setRoute('/list', respondWith(500, {}));
  await page.getByRole('button', { name: /^Refresh now/ }).click();

  await expect(page.getByText(/HTTP 500.*kept the 2 entries/)).toBeVisible();
});
