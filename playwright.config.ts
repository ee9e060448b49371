import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/browser/chromiumLaunchOptions';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: { launchOptions: chromiumLaunchOptions, viewport: { width: 390, height: 844 } },
  projects: [
    { name: 'export', testMatch: 'exportPreview.setup.ts' },
    { name: 'sandbox', testMatch: 'page-sandbox*.spec.ts' },
    { name: 'app', testMatch: '*.spec.ts', testIgnore: 'page-sandbox*', dependencies: ['export'] },
  ],
});
