import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from '@playwright/test';
import { EXPO_CLI_ENVIRONMENT, EXPO_CLI_PATH } from '../../../dev/server/expoCli';
import { PREVIEW_DIRECTORY } from './servePreview';

test('the preview bundles', () => {
  test.setTimeout(600_000);

  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    { cwd: dirname(PREVIEW_DIRECTORY), env: EXPO_CLI_ENVIRONMENT },
  );

  expect(existsSync(join(PREVIEW_DIRECTORY, 'index.html'))).toBe(true);
});
