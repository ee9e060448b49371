import { Emitter } from '../../core/async/Emitter';
import type { Scan, ScanDetails } from '../../core/model/scan';
import { evaluateStaticRules } from '../../core/rules/evaluateStaticRules';
import { assessFindings } from '../../core/scoring/assessFindings';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { parseUrl } from '../../core/url/parseUrl';
import { getScan, listChildScans, updateScan } from '../../database/scanRepository';
import { getSettings } from '../../database/settingsRepository';
import { HttpClient } from '../http/HttpClient';
import type { IocMatcher, IocTarget } from '../ioc/IocMatcher';
import type { ServiceContext } from '../ServiceContext';
import { DynamicScanRunner } from './DynamicScanRunner';
import { expandShortLink, type ShortLinkExpansion } from './expandShortLink';
import {
  insertQueuedScan,
  insertScanEvent,
  insertStaticScan,
  type ScanOrigin,
  type UrlAssessment,
} from './scanRecords';
import type { ScanPhase, VisitDependencies } from './Visit';

export type { ScanPhase, ShortLinkExpansion };

export interface ScanWithChildren extends ScanDetails {
  /** The dynamic scans that were started from this scan, newest first. */
  children: ScanDetails[];
}

export class ScanService {
  private readonly phaseChanges = new Emitter();
  private readonly visitDependencies: VisitDependencies;
  private readonly runner: DynamicScanRunner;

  readonly subscribeToPhases = this.phaseChanges.subscribe;

  constructor(
    private readonly context: ServiceContext,
    private readonly iocMatcher: IocMatcher,
  ) {
    this.visitDependencies = { ...context, iocMatcher, httpClient: new HttpClient(context.fetch) };
    this.runner = new DynamicScanRunner(context, this.visitDependencies, () => this.phaseChanges.emit());
  }

  /** Runs the static rules and IOC lists. Stores nothing and contacts nothing. */
  async assessUrl(url: ParsedUrl): Promise<UrlAssessment> {
    const { findings: ruleFindings, embeddedUrls } = evaluateStaticRules(url);
    const targets: IocTarget[] = [
      { url, location: 'link' },
      ...embeddedUrls.map((embeddedUrl): IocTarget => ({ url: embeddedUrl, location: 'embedded' })),
    ];
    const findings = [...(await this.iocMatcher.findIocFindings(targets)), ...ruleFindings];
    return { url, findings, ...assessFindings(findings) };
  }

  async runStaticScan(url: ParsedUrl, origin: ScanOrigin): Promise<Scan> {
    const assessment = await this.assessUrl(url);
    const now = this.context.clock.now();
    return this.context.database.write(async (session) => {
      const scan = await insertStaticScan(session, assessment, origin, now);
      await insertScanEvent(session, 'scan', scan, now);
      return scan;
    });
  }

  /** Stores a running scan with its history event and returns it. The visit continues in the background. */
  async startFullScan(url: ParsedUrl, origin: ScanOrigin): Promise<Scan> {
    const assessment = await this.assessUrl(url);
    const now = this.context.clock.now();
    const { scan, settings } = await this.context.database.write(async (session) => {
      const queuedScan = await insertQueuedScan(session, assessment, origin, now);
      await insertScanEvent(session, 'scan', queuedScan, now);
      await updateScan(session, queuedScan.id, { status: 'running' });
      return { scan: queuedScan, settings: await getSettings(session) };
    });
    void this.runner.runScan(scan.id, assessment, 'userStarted', settings);
    return { ...scan, status: 'running' };
  }

  /**
   * Runs a stored dynamic scan as the shield's automatic follow-up: restricted requests and no scripts.
   * The results of an earlier attempt are replaced. Resolves when it is done or failed; null if it was deleted.
   */
  async runFollowUp(scanId: string, signal?: AbortSignal): Promise<ScanDetails | null> {
    const { database } = this.context;
    const scan = await database.read((session) => getScan(session, scanId));
    const url = scan && parseUrl(scan.normalizedUrl);
    if (!scan || !url) return null;
    // The IOC lists may have changed while the scan was queued.
    const assessment = await this.assessUrl({ ...url, input: scan.url });
    await this.runner.runScan(scanId, assessment, 'followUp', await database.read(getSettings), signal);
    return database.read((session) => this.runner.getScanDetails(session, scanId));
  }

  /** Follows redirects while they stay on known shorteners. The destination is not contacted. */
  async expandShortLink(url: ParsedUrl, signal?: AbortSignal): Promise<ShortLinkExpansion> {
    return expandShortLink(
      this.visitDependencies,
      url,
      await this.context.database.read(getSettings),
      signal,
    );
  }

  cancelScan(scanId: string): void {
    this.runner.cancelScan(scanId);
  }

  /** Null unless the scan is running in this process. */
  getPhase(scanId: string): ScanPhase | null {
    return this.runner.getPhase(scanId);
  }

  /** Marks scans that process death left running as failed, with the error code `interrupted`. */
  recoverInterruptedScans(): Promise<void> {
    return this.runner.recoverInterruptedScans();
  }

  getScanWithChildren(scanId: string): Promise<ScanWithChildren | null> {
    return this.context.database.read(async (session) => {
      const details = await this.runner.getScanDetails(session, scanId);
      if (!details) return null;
      const children: ScanDetails[] = [];
      for (const child of await listChildScans(session, scanId)) {
        const childDetails = await this.runner.getScanDetails(session, child.id);
        if (childDetails) children.push(childDetails);
      }
      return { ...details, children };
    });
  }

  /** Opens the link as it was scanned, not the end of its chain, and records that in history. */
  async openLink(scan: Scan): Promise<void> {
    const { database, clock, systemActions } = this.context;
    await database.write((session) => insertScanEvent(session, 'open_anyway', scan, clock.now()));
    await systemActions.openUrl(scan.normalizedUrl);
  }
}
