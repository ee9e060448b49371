// `npm run dev`: the browser preview, its proxy and the test server.
// PORT sets the preview's port. PRETAP_FIXTURES_ONLY=1 makes the proxy refuse real hosts.
import { spawn } from 'node:child_process';
import { startTestServer } from '../../test/server/startTestServer';
import { EXPO_CLI_ENVIRONMENT, EXPO_CLI_PATH } from './expoCli';
import { startProxy } from './startProxy';

const DEFAULT_PORT = '8081';

async function startPreview(): Promise<void> {
  const port = process.env.PORT ?? DEFAULT_PORT;
  const previewOrigin = `http://localhost:${port}`;
  const testServer = await startTestServer();
  const proxy = await startProxy({
    previewOrigin,
    testServerPort: testServer.port,
    allowsRealHosts: process.env.PRETAP_FIXTURES_ONLY !== '1',
  });

  console.log(`\nPretap preview: open ${previewOrigin} in Chromium. The first load takes about a minute.\n`);
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--web', '--localhost', '--port', port],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...EXPO_CLI_ENVIRONMENT, EXPO_PUBLIC_PROXY_ORIGIN: proxy.origin },
    },
  );
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

void startPreview();
