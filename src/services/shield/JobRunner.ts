import type { ScanErrorCode } from '../../core/model/scan';
import type { ShieldJob } from '../../core/model/shield';
import { getDisplayedVerdict, isWorseVerdict } from '../../core/scoring/displayedVerdict';
import { parseUrl } from '../../core/url/parseUrl';
import { updateHistoryVerdict } from '../../database/historyRepository';
import { getScanDetails } from '../../database/scanRepository';
import type { ScanService } from '../scan/ScanService';
import type { ServiceContext } from '../ServiceContext';
import type { AlertDispatcher } from './AlertDispatcher';
import { getAppLabel } from './getAppLabel';
import type { LinkChecker } from './LinkChecker';

/** Makes one attempt at a job. `JobQueue` decides when, and whether to retry. */
export class JobRunner {
  constructor(
    private readonly context: ServiceContext,
    private readonly scans: ScanService,
    private readonly checker: LinkChecker,
    private readonly alerts: AlertDispatcher,
  ) {}

  /** Resolves to null if the job is complete, otherwise to the attempt's error code. */
  async attemptJob(job: ShieldJob, signal: AbortSignal): Promise<ScanErrorCode | null> {
    if (signal.aborted) return 'cancelled';
    if (job.scanId) return this.attemptFollowUp(job.scanId, job.sourceApp, signal);
    return job.url ? this.attemptExpansion(job.url, job.sourceApp, signal) : null;
  }

  private async attemptExpansion(
    href: string,
    sourceApp: string,
    signal: AbortSignal,
  ): Promise<ScanErrorCode | null> {
    const shortLink = parseUrl(href);
    if (!shortLink) return null;
    const expansion = await this.scans.expandShortLink(shortLink, signal);
    if (signal.aborted) return 'cancelled';
    if (expansion.status === 'failed') return expansion.errorCode;
    if (expansion.status === 'expanded') {
      await this.checker.checkDestination(expansion.destination, shortLink, sourceApp);
      await this.checker.saveChecks();
    }
    return null;
  }

  /** A follow-up can worsen a warning but never withdraws it: scam sites show scanners a harmless page. */
  private async attemptFollowUp(
    scanId: string,
    sourceApp: string,
    signal: AbortSignal,
  ): Promise<ScanErrorCode | null> {
    const { database } = this.context;
    const followUp = await this.scans.runFollowUp(scanId, signal);
    const parentScanId = followUp?.scan.parentScanId;
    if (!parentScanId) return null;
    const parent = await database.read((session) => getScanDetails(session, parentScanId));
    if (!parent) return null;

    const verdict = getDisplayedVerdict(followUp.scan);
    const hasWorsened = isWorseVerdict(verdict, parent.scan.verdict);
    const wasVisited = followUp.scan.status === 'done' && followUp.hops.length > 0;
    if (!hasWorsened && !wasVisited) return followUp.scan.errorCode;

    const { scan, findings } = hasWorsened ? followUp : parent;
    const appLabel = await getAppLabel(this.context.appDirectory, sourceApp);
    const warning = { appLabel, verdict: getDisplayedVerdict(scan), findings };
    await this.alerts.updateWarning(warning, parentScanId, hasWorsened);
    if (hasWorsened) await database.write((session) => updateHistoryVerdict(session, parentScanId, verdict));
    // Even if the visit failed later, because a retry would replace the findings that worsened the verdict.
    return null;
  }
}
