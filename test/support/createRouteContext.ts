import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

const ROUTES_DIRECTORY = resolve(__dirname, '../../app');

/** What Metro's `require.context` gives for app/. expo-router's own helper would also mock Reanimated away. */
export function createRouteContext() {
  const keys = readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => `./${filePath}`);
  return Object.assign((key) => require(join(ROUTES_DIRECTORY, key)), { keys: () => keys });
}
