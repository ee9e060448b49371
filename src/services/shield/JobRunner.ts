import type { ScanDetails, ScanErrorCode } from '../../core/model/scan';
import type { ShieldJob } from '../../core/model/shield';
import { getDisplayedVerdict, isWorseVerdict } from '../../core/scoring/displayedVerdict';
import { parseUrl } from '../../core/url/parseUrl';
import { updateHistoryVerdict } from '../../database/historyRepository';
import { getScanDetails } from '../../database/scanRepository';
import { getWarningVerdict } from '../../database/shieldActivityRepository';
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

  /** Resolves to the error code of a failed attempt, or null. `signal` aborts when the job is cancelled. */
  async attemptJob(job: ShieldJob, signal: AbortSignal): Promise<ScanErrorCode | null> {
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
    const expansion = await this.scans.expandShortLink(shortLink);
    if (signal.aborted) return null;
    if (expansion.status === 'failed') return expansion.errorCode;
    if (expansion.status === 'expanded') {
      await this.checker.checkDestination(expansion.destination, shortLink, sourceApp);
    }
    return null;
  }

  private async attemptFollowUp(
    scanId: string,
    sourceApp: string,
    signal: AbortSignal,
  ): Promise<ScanErrorCode | null> {
    signal.addEventListener('abort', () => this.scans.cancelScan(scanId));
    const followUp = await this.scans.runFollowUp(scanId);
    if (!followUp) return null;
    await this.applyFollowUp(followUp, sourceApp);
    return followUp.scan.errorCode;
  }

  /** A follow-up can worsen a warning but never withdraws it: scam sites show scanners a harmless page. */
  private async applyFollowUp(followUp: ScanDetails, sourceApp: string): Promise<void> {
    const { database, appDirectory } = this.context;
    const { parentScanId } = followUp.scan;
    if (!parentScanId) return;
    const { parent, announcedVerdict } = await database.read(async (session) => ({
      parent: await getScanDetails(session, parentScanId),
      announcedVerdict: await getWarningVerdict(session, parentScanId),
    }));
    if (!parent || !announcedVerdict) return;

    const hasWorsened = isWorseVerdict(getDisplayedVerdict(followUp.scan), announcedVerdict);
    const wasVisited = followUp.scan.status === 'done' && followUp.hops.length > 0;
    const confirmsParent = wasVisited && announcedVerdict === parent.scan.verdict;
    if (!hasWorsened && !confirmsParent) return;

    const { scan, findings } = hasWorsened ? followUp : parent;
    const verdict = getDisplayedVerdict(scan);
    if (hasWorsened) await database.write((session) => updateHistoryVerdict(session, parentScanId, verdict));
    const appLabel = await getAppLabel(appDirectory, sourceApp);
    await this.alerts.updateWarning({ appLabel, verdict, findings }, parentScanId, hasWorsened);
  }
}
