import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '..');

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Runs one of Expo's installed command-line tools, offline and without telemetry, and returns its stdout. */
export function runExpoCommand(command: 'expo' | 'expo-modules-autolinking', args: string[]): string {
  return execFileSync(join(PROJECT_ROOT, 'node_modules', '.bin', command), args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
