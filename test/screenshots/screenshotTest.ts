import { mkdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as previewTest, expect } from '../browser/support/previewTest';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const SAFE_AREA_INSETS = { top: 32, bottom: 16 };
const SETTLE_DURATION_MS = 300;

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { name: 'light-320', colorScheme: 'light', width: 320, height: 640, textScale: 1 },
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 640, textScale: 1 },
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844, textScale: 2 },
];

/** Runs in the page. react-native-web ignores the system's text size, so this applies it as a phone would. */
function scaleText(scale) {
  function findMaxMultiplier(element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  for (const element of document.querySelectorAll('[data-is-scaled]')) {
    Object.assign(element.style, { fontSize: '', lineHeight: '' });
  }
  if (scale === 1) return;
  const texts = [...document.querySelectorAll('[dir=auto], span, input, textarea')]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => /Jakarta|JetBrains/.test(fontFamily));
  for (const { element, fontSize, lineHeight } of texts) {
    const multiplier = Math.min(scale, findMaxMultiplier(element));
    element.dataset.isScaled = '';
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
}

async function applyVariant(page, { colorScheme, width, height, textScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(scaleText, textScale);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function listAccessibilityViolations(page) {
  const rules = [
    'color-contrast',
    'button-name',
    'aria-command-name',
    'aria-toggle-field-name',
    'aria-progressbar-name',
    'label',
    'nested-interactive',
  ];
  const { violations } = await new AxeBuilder({ page })
    .withRules(rules)
    .setLegacyMode()
    .options({ runOnly: rules, iframes: false })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(-160)} ${node.failureSummary}`),
  );
}

/** Puts a state's variants side by side in screenshots/NAME.png. */
async function writeContactSheet(browser, name) {
  const images = VARIANTS.map((variant) => {
    const data = readFileSync(`${OUTPUT_DIRECTORY}/${variant.name}/${name}.png`, 'base64');
    return `<img width="${variant.width}" src="data:image/png;base64,${data}" style="border-radius:24px">`;
  });
  const sheet = await browser.newPage({ viewport: { width: 1882, height: 868 }, deviceScaleFactor: 1 });
  await sheet.setContent(
    `<body style="margin:12px;display:flex;gap:12px;align-items:start;background:#94a3b8">${images.join('')}`,
  );
  await sheet.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  await sheet.close();
}

/** Adds `capture(name)`, which photographs the current state in every variant and checks labels and contrast. */
export const test = previewTest.extend({
  capture: async ({ page, browser }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await provide(async (name) => {
      for (const variant of VARIANTS) {
        await applyVariant(page, variant);
        mkdirSync(`${OUTPUT_DIRECTORY}/${variant.name}`, { recursive: true });
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png` });
        if (variant.name.endsWith('390'))
          expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
      }
      await applyVariant(page, VARIANTS[0]);
      await writeContactSheet(browser, name);
    });
  },
});

export { expect };
export { navigateTo, scanFromHome } from '../browser/support/previewTest';
