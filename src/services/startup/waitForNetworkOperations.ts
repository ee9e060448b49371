import type { Database, Session } from '../../database/Database';
import { listRefreshingFeeds } from '../../database/feedRepository';
import { listRunningScans } from '../../database/scanRepository';

const POLL_INTERVAL_MS = 500;

/** Resolves when no scan or feed refresh is running. Their timeouts need the timers of the headless task. */
export async function waitForNetworkOperations(database: Database): Promise<void> {
  while (await database.read(hasNetworkOperation)) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

async function hasNetworkOperation(session: Session): Promise<boolean> {
  return (await listRunningScans(session)).length > 0 || (await listRefreshingFeeds(session)).length > 0;
}
