import type { LinkCounts } from '../../core/model/shield';
import {
  getFirstDayOfWeek,
  sumLinkCounts,
  summarizeWeek,
  type WeekActivity,
} from '../../core/shield/weekActivity';
import { getShieldConfig } from '../../database/shieldRepository';
import { getLastCheckTime, listDailyCounts } from '../../database/shieldActivityRepository';
import type { InstalledApp } from '../../platform/AppDirectory';
import type { ServiceContext } from '../ServiceContext';
import { getAppLabel } from './getAppLabel';

/** Listing the installed apps is slow, and the screens ask again after every database write. */
const INSTALLED_APPS_CACHE_MS = 60_000;

export interface ShieldActivity {
  week: WeekActivity;
  lastCheckedAt: number | null;
}

/** The counts are those of the last seven days. */
export interface WatchedApp extends InstalledApp, LinkCounts {
  isIgnored: boolean;
}

/** What the Shield screens show of the shield's work. */
export class ShieldActivityService {
  private installedAppsCache: { apps: InstalledApp[]; listedAt: number } | null = null;

  constructor(private readonly context: ServiceContext) {}

  getActivity(): Promise<ShieldActivity> {
    return this.context.database.read(async (session) => {
      const now = this.context.clock.now();
      return {
        week: summarizeWeek(await listDailyCounts(session, getFirstDayOfWeek(now)), now),
        lastCheckedAt: await getLastCheckTime(session, now),
      };
    });
  }

  /**
   * The installed apps, and every other app that sent a link this week or is ignored, since a system service has
   * no launcher icon. The apps with the most links come first, then the rest by name.
   */
  async listWatchedApps(): Promise<WatchedApp[]> {
    const { database, clock, appDirectory } = this.context;
    const { rows, config } = await database.read(async (session) => ({
      rows: await listDailyCounts(session, getFirstDayOfWeek(clock.now())),
      config: await getShieldConfig(session),
    }));
    const installedApps = await this.listInstalledApps();
    const labels = new Map(installedApps.map(({ packageName, label }) => [packageName, label]));
    for (const packageName of [...rows.map(({ sourceApp }) => sourceApp), ...config.ignoredApps]) {
      if (!labels.has(packageName)) labels.set(packageName, await getAppLabel(appDirectory, packageName));
    }
    const collator = new Intl.Collator();
    return [...labels]
      .map(([packageName, label]) => ({
        packageName,
        label,
        isIgnored: config.ignoredApps.includes(packageName),
        ...sumLinkCounts(rows.filter(({ sourceApp }) => sourceApp === packageName)),
      }))
      .sort(
        (first, second) =>
          second.checkedCount - first.checkedCount || collator.compare(first.label, second.label),
      );
  }

  private async listInstalledApps(): Promise<InstalledApp[]> {
    const now = this.context.clock.now();
    if (
      !this.installedAppsCache ||
      Math.abs(now - this.installedAppsCache.listedAt) > INSTALLED_APPS_CACHE_MS
    ) {
      const apps = await this.context.appDirectory.listApps();
      this.installedAppsCache = { apps, listedAt: now };
    }
    return this.installedAppsCache.apps;
  }
}
