import type { ExportedBundle } from './readExport';

const MAX_ANDROID_BYTECODE_BYTE_COUNT = 8_000_000;
const ENTRY_SOURCE = '/index.ts';
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

export const APP_FONT_NAMES = [
  'PlusJakartaSans_400Regular',
  'PlusJakartaSans_500Medium',
  'PlusJakartaSans_600SemiBold',
  'PlusJakartaSans_700Bold',
  'JetBrainsMono_400Regular',
  'JetBrainsMono_700Bold',
  'Ionicons',
];

/** On Android, expo-router imports this for its native tabs, which Pretap does not use. See docs/building.md. */
const ROUTER_FONT_NAME = 'MaterialSymbols_400Regular';

export function findExportProblems(bundle: ExportedBundle): string[] {
  return [...findSourceProblems(bundle), ...findFontProblems(bundle), ...findSizeProblems(bundle)];
}

function findSourceProblems({ sources }: ExportedBundle): string[] {
  // With another path format, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) return [`The source map does not list ${ENTRY_SOURCE}`];
  return sources
    .filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source))
    .map((source) => `Development module ${source} is in the bundle`);
}

function findFontProblems({ platform, fontNames }: ExportedBundle): string[] {
  const allowedNames = platform === 'android' ? [...APP_FONT_NAMES, ROUTER_FONT_NAME] : APP_FONT_NAMES;
  const unusedNames = fontNames.filter((name) => !allowedNames.includes(name));
  const missingNames = APP_FONT_NAMES.filter((name) => !fontNames.includes(name));
  return [
    ...unusedNames.map((name) => `Unused font ${name} is in the export`),
    ...missingNames.map((name) => `Font ${name} is missing from the export`),
  ];
}

function findSizeProblems({ platform, bytecodeByteCount }: ExportedBundle): string[] {
  if (platform !== 'android' || (bytecodeByteCount ?? 0) <= MAX_ANDROID_BYTECODE_BYTE_COUNT) return [];
  return [
    `The bytecode has ${bytecodeByteCount} bytes, over the limit of ${MAX_ANDROID_BYTECODE_BYTE_COUNT}`,
  ];
}
