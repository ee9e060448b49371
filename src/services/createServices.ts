import { Database } from '../database/Database';
import type { Dependencies } from '../platform/Dependencies';
import { BackupService } from './backup/BackupService';
import { FeedService } from './feed/FeedService';
import { HistoryService } from './history/HistoryService';
import { IocImportService } from './ioc/IocImportService';
import { IocListService } from './ioc/IocListService';
import { IocMatcher } from './ioc/IocMatcher';
import { RetentionService } from './retention/RetentionService';
import { ScanService } from './scan/ScanService';
import type { ServiceContext } from './ServiceContext';
import { SettingsService } from './settings/SettingsService';
import { ShieldService } from './shield/ShieldService';
import { StartupService } from './startup/StartupService';

export interface Services {
  context: ServiceContext;
  startup: StartupService;
  scans: ScanService;
  shield: ShieldService;
  iocLists: IocListService;
  iocImports: IocImportService;
  feeds: FeedService;
  history: HistoryService;
  settings: SettingsService;
  retention: RetentionService;
  backup: BackupService;
}

/** Builds the services of one process. The UI and the shield's background task share them. Does no I/O. */
export function createServices(dependencies: Dependencies): Services {
  const context = { ...dependencies, database: new Database(dependencies) };
  const scans = new ScanService(context, new IocMatcher(context));
  const shield = new ShieldService(context, scans);
  const feeds = new FeedService(context);
  const retention = new RetentionService(context);
  return {
    context,
    startup: new StartupService(context, { scans, shield, feeds, retention }),
    scans,
    shield,
    iocLists: new IocListService(context),
    iocImports: new IocImportService(context),
    feeds,
    history: new HistoryService(context, scans),
    settings: new SettingsService(context),
    retention,
    backup: new BackupService(context, shield),
  };
}
