import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  timeout: 300_000,
  outputDir: '../../test-results',
  fullyParallel: true,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'export', testDir: '../browser', testMatch: 'exportPreview.setup.ts' },
    { name: 'screens', testDir: '.', dependencies: ['export'] },
  ],
});
