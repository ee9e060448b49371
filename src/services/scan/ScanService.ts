import { Emitter } from '../../core/async/Emitter';
import type { Scan, ScanDetails, ScanErrorCode } from '../../core/model/scan';
import { evaluateStaticRules } from '../../core/rules/evaluateStaticRules';
import { assessFindings } from '../../core/scoring/assessFindings';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { getScanDetails, listChildScans } from '../../database/scanRepository';
import type { IocMatcher, IocTarget } from '../ioc/IocMatcher';
import type { ServiceContext } from '../ServiceContext';
import { insertScanEvent, insertStaticScan, type ScanOrigin, type UrlAssessment } from './scanRecords';

export type ScanPhase = 'followingRedirects' | 'readingPage' | 'runningScripts';

export interface ScanWithChildren extends ScanDetails {
  /** The dynamic scans that were started from this scan, newest first. */
  children: ScanDetails[];
}

export type ShortLinkExpansion =
  | { status: 'expanded'; destination: ParsedUrl }
  | { status: 'noRedirect' }
  | { status: 'failed'; errorCode: ScanErrorCode };

export class ScanService {
  private readonly phaseChanges = new Emitter();

  readonly subscribeToPhases = this.phaseChanges.subscribe;

  constructor(
    private readonly context: ServiceContext,
    private readonly iocMatcher: IocMatcher,
  ) {}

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
    throw new Error('startFullScan is not implemented');
  }

  /**
   * Runs a stored dynamic scan as the shield's automatic follow-up: restricted requests and no scripts.
   * The results of an earlier attempt are replaced. Resolves when it is done or failed; null if it was deleted.
   */
  async runFollowUp(scanId: string): Promise<ScanDetails | null> {
    throw new Error('runFollowUp is not implemented');
  }

  /** Follows redirects while they stay on known shorteners. The destination is not contacted. */
  async expandShortLink(url: ParsedUrl): Promise<ShortLinkExpansion> {
    throw new Error('expandShortLink is not implemented');
  }

  cancelScan(scanId: string): void {}

  /** Null unless the scan is running in this process. */
  getPhase(scanId: string): ScanPhase | null {
    return null;
  }

  /** Marks scans that process death left running as failed, with the error code `interrupted`. */
  async recoverInterruptedScans(): Promise<void> {}

  getScanWithChildren(scanId: string): Promise<ScanWithChildren | null> {
    return this.context.database.read(async (session) => {
      const details = await getScanDetails(session, scanId);
      if (!details) return null;
      const children: ScanDetails[] = [];
      for (const child of await listChildScans(session, scanId)) {
        const childDetails = await getScanDetails(session, child.id);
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
