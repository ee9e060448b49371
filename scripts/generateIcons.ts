// Renders the app's icons and splash image from assets/images/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { LIGHT_COLORS } from '../src/theme/colors';
import { chromiumLaunchOptions } from '../test/browser/chromiumLaunchOptions';

const IMAGES_DIRECTORY = 'assets/images';

// An adaptive icon's mask and the splash screen's circle keep only the central 61% and 66% of an image.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, markPercent: 62, background: LIGHT_COLORS.header },
  { fileName: 'adaptive-icon-foreground.png', size: 1024, markPercent: 44 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, markPercent: 44 },
  { fileName: 'splash-icon.png', size: 1024, markPercent: 70 },
  { fileName: 'notification-icon.png', size: 96, markPercent: 92 },
];

async function generateIcons(): Promise<void> {
  const mark = readFileSync(`${IMAGES_DIRECTORY}/mark.svg`, 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const { fileName, size, markPercent, background = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${markPercent}vw }
      </style>${mark}`);
    await page.screenshot({ path: `${IMAGES_DIRECTORY}/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
