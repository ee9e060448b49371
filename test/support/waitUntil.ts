import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs: number = 20_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Condition still false after timeoutMs=${timeoutMs}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
