import { APP_FONT_NAMES, findExportProblems } from './findExportProblems';

const CLEAN_BUNDLE = {
  platform: 'android',
  sources: ['/index.ts', '/src/core/url/parseUrl.ts', '/node_modules/expo/src/test/util.js'],
  fontNames: APP_FONT_NAMES,
  bytecodeByteCount: 8_000_000,
};

test('a clean bundle at the size limit has no problems', () => {
  expect(findExportProblems(CLEAN_BUNDLE)).toEqual([]);
});

test.each([
  ['a stand-in', { sources: ['/index.ts', '/dev/standIns/FakeAppDirectory.ts'] }, 'FakeAppDirectory'],
  ['test support', { sources: ['/index.ts', '/test/support/TestDevice.ts'] }, 'TestDevice'],
  ['a script', { sources: ['/index.ts', '/scripts/checkExports.ts'] }, 'checkExports'],
  ['a test among the routes', { sources: ['/index.ts', '/app/home.test.tsx'] }, 'home.test'],
  ['another source path format', { sources: ['/home/pretap/index.ts'] }, 'does not list /index.ts'],
  ['an unused font', { fontNames: [...APP_FONT_NAMES, 'FontAwesome'] }, 'Unused font FontAwesome'],
  ['a missing font', { fontNames: APP_FONT_NAMES.slice(0, -1) }, 'Ionicons is missing'],
  ['bytecode over the limit', { bytecodeByteCount: 8_000_001 }, 'over the limit'],
])('reports %s', (_name, changes, expectedText) => {
  expect(findExportProblems({ ...CLEAN_BUNDLE, ...changes })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
