import type { Finding } from '../../core/model/finding';
import type { Scan, ScanDetails, ScanErrorCode } from '../../core/model/scan';
import type { Settings } from '../../core/model/settings';
import { assessFindings } from '../../core/scoring/assessFindings';
import { getDisplayedVerdict } from '../../core/scoring/displayedVerdict';
import type { Session } from '../../database/Database';
import { updateHistoryVerdict } from '../../database/historyRepository';
import {
  getScan,
  getScanDetails,
  listRunningScans,
  replaceScanResults,
  updateScan,
} from '../../database/scanRepository';
import { Deadline } from '../http/Deadline';
import { describeErrorCode } from '../http/requestErrors';
import type { ServiceContext } from '../ServiceContext';
import { describeError } from '../UserFacingError';
import type { VisitMode } from './RequestPolicy';
import type { UrlAssessment } from './scanRecords';
import { Visit, type ScanPhase, type VisitDependencies } from './Visit';
import { VisitLog } from './VisitLog';

type ScanOutcome = Pick<Scan, 'status' | 'verdict' | 'score' | 'finishedAt' | 'error' | 'errorCode'>;

interface ActiveScan {
  deadline: Deadline;
  phase: ScanPhase;
  completion?: Promise<void>;
}

interface UnsavedResult {
  outcome: ScanOutcome;
  log: VisitLog;
}

const RUNNING_STATE: Partial<Scan> = {
  status: 'running',
  verdict: 'unknown',
  finishedAt: null,
  error: null,
  errorCode: null,
  report: null,
};

/** Runs the dynamic scans of this process, and stores their progress and results. */
export class DynamicScanRunner {
  private readonly activeScans = new Map<string, ActiveScan>();
  /** Results that the database refused, such as on a full disk. Their rows would otherwise stay "running". */
  private readonly unsavedResults = new Map<string, UnsavedResult>();

  constructor(
    private readonly context: ServiceContext,
    private readonly visitDependencies: VisitDependencies,
    private readonly onPhaseChange: () => void,
  ) {}

  /** Never rejects. If the scan is already running, resolves when that run ends. */
  async runScan(
    scanId: string,
    assessment: UrlAssessment,
    mode: VisitMode,
    settings: Settings,
    signal?: AbortSignal,
  ): Promise<void> {
    const runningScan = this.activeScans.get(scanId);
    if (runningScan) return runningScan.completion;
    const activeScan: ActiveScan = {
      deadline: new Deadline(settings.timeoutSec * 1000, signal),
      phase: 'followingRedirects',
    };
    const { deadline } = activeScan;
    const log = new VisitLog(assessment.findings);
    const onProgress = async (phase: ScanPhase): Promise<void> => {
      activeScan.phase = phase;
      this.onPhaseChange();
      // A failed write is not fatal here: the final write stores everything again.
      const stillExists = await this.storeProgress(scanId, log).catch(() => true);
      if (!stillExists) deadline.cancel();
    };
    const options = {
      url: assessment.url,
      mode,
      maxRedirects: settings.maxRedirects,
      deadline,
      log,
      onProgress,
    };

    this.unsavedResults.delete(scanId);
    this.activeScans.set(scanId, activeScan);
    activeScan.completion = onProgress('followingRedirects')
      .then(() => new Visit(this.visitDependencies, options).run())
      .catch((): ScanErrorCode => 'unexpected')
      .then((errorCode) => this.finishScan(scanId, log, errorCode));
    await activeScan.completion;
  }

  cancelScan(scanId: string): void {
    this.activeScans.get(scanId)?.deadline.cancel();
  }

  getPhase(scanId: string): ScanPhase | null {
    return this.activeScans.get(scanId)?.phase ?? null;
  }

  async getScanDetails(session: Session, scanId: string): Promise<ScanDetails | null> {
    const details = await getScanDetails(session, scanId);
    const unsavedResult = this.unsavedResults.get(scanId);
    if (!details || !unsavedResult) return details;
    const { findings, hops, report } = unsavedResult.log;
    return { scan: { ...details.scan, ...unsavedResult.outcome, report }, findings, hops };
  }

  async recoverInterruptedScans(): Promise<void> {
    const { database } = this.context;
    const runningScans = await database.read(listRunningScans);
    for (const { id } of runningScans.filter((scan) => !this.activeScans.has(scan.id))) {
      await database.write(async (session) => {
        const findings = (await getScanDetails(session, id))?.findings ?? [];
        await storeOutcome(session, id, this.createOutcome(findings, 'interrupted'));
      });
    }
  }

  /** Returns false if the scan has been deleted. */
  private storeProgress(scanId: string, log: VisitLog): Promise<boolean> {
    return this.context.database.write(async (session) => {
      if (!(await getScan(session, scanId))) return false;
      await replaceScanResults(session, scanId, log);
      await updateScan(session, scanId, { ...RUNNING_STATE, score: assessFindings(log.findings).score });
      return true;
    });
  }

  private async finishScan(scanId: string, log: VisitLog, errorCode: ScanErrorCode | null): Promise<void> {
    this.activeScans.get(scanId)?.deadline.dispose();
    try {
      await this.context.database.write(async (session) => {
        if (!(await getScan(session, scanId))) return;
        await replaceScanResults(session, scanId, log);
        await storeOutcome(session, scanId, {
          ...this.createOutcome(log.findings, errorCode),
          report: log.report,
        });
      });
    } catch (error) {
      const outcome = { ...this.createOutcome(log.findings, 'unexpected'), error: describeError(error) };
      this.unsavedResults.set(scanId, { outcome, log });
    }
    this.activeScans.delete(scanId);
    this.onPhaseChange();
  }

  private createOutcome(findings: Finding[], errorCode: ScanErrorCode | null): ScanOutcome {
    const { verdict, score } = assessFindings(findings);
    const hasIocHit = findings.some((finding) => finding.category === 'ioc');
    return {
      status: errorCode ? 'failed' : 'done',
      verdict: errorCode && !hasIocHit ? 'unknown' : verdict,
      score,
      finishedAt: this.context.clock.now(),
      error: errorCode && describeErrorCode(errorCode),
      errorCode,
    };
  }
}

async function storeOutcome(
  session: Session,
  scanId: string,
  outcome: ScanOutcome & Partial<Scan>,
): Promise<void> {
  await updateScan(session, scanId, outcome);
  await updateHistoryVerdict(session, scanId, getDisplayedVerdict(outcome));
}
