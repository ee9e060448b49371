import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { listenOnLoopback } from '../server/listenOnLoopback';

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

async function findFreePort() {
  const server = await listenOnLoopback(createServer());
  await server.close();
  return server.port;
}

let devProcess;
let previewUrl;

test.use({ viewport: { width: 1100, height: 900 } });

test.beforeAll(async () => {
  const port = await findFreePort();
  previewUrl = `http://localhost:${port}`;
  const env = { ...process.env, PORT: String(port), PRETAP_FIXTURES_ONLY: '1' };
  devProcess = spawn('npm', ['run', 'dev'], { env, detached: true, stdio: 'ignore' });
});

test.afterAll(async () => {
  process.kill(-devProcess.pid);
  await once(devProcess, 'exit');
});

test.beforeEach(async ({ page }) => {
  test.setTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await expect(() => page.goto(previewUrl)).toPass();
  await page.frameLocator('.phone').getByRole('button', { name: 'Skip' }).click();
});

test('npm run dev serves an app that runs a full scan', async ({ page }) => {
  const app = page.frameLocator('.phone');
  await app.getByLabel('Link or message').fill('start.example/to-ip');

  await app.getByRole('button', { name: 'Full scan' }).click();

  await expect(app.getByRole('heading', { name: 'Suspicious' })).toBeVisible();
});

test('a notification from the dev panel raises an alert that opens its result', async ({ page }) => {
  await page.evaluate(() => document.querySelector('.phone').contentWindow.previewDevice.turnShieldOn());
  await page.getByRole('button', { name: 'Post an IP-host link' }).click();

  await page.getByRole('button', { name: /Suspicious link in Messages/ }).click();

  await expect(
    page.frameLocator('.phone').getByRole('heading', { name: 'Suspicious', exact: true }),
  ).toBeVisible();
});
