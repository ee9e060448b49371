// Exports the Android and iOS bundles and checks what they would ship. Usage: npm run check:exports
import { join } from 'node:path';
import { findExportProblems } from './exports/findExportProblems';
import { readExport } from './exports/readExport';
import { PROJECT_ROOT, runExpoCommand } from './runExpoCommand';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'build', 'export');
/** The Hermes compiler has no Linux Arm binary. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

runExpoCommand('expo', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps', '--dump-assetmap'],
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
]);

for (const platform of PLATFORMS) {
  const bundle = readExport(OUTPUT_DIRECTORY, platform);
  const { bytecodeByteCount, sources, fontNames } = bundle;
  const size =
    bytecodeByteCount === null
      ? 'bytecode size not checked on this architecture'
      : `${(bytecodeByteCount / 1e6).toFixed(2)} MB of bytecode`;
  console.log(`${platform}: ${sources.length} modules, ${fontNames.length} fonts, ${size}`);

  for (const problem of findExportProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
