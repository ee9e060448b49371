import type { SeenLink } from '../../core/model/shield';
import { evaluateStaticRules } from '../../core/rules/evaluateStaticRules';
import { assessFindings } from '../../core/scoring/assessFindings';
import { isFlaggedVerdict } from '../../core/scoring/displayedVerdict';
import { createExpandedLinkFinding, findShortLink } from '../../core/shield/shortLinks';
import { findTrustObstacle } from '../../core/shield/trust';
import { getDayKey } from '../../core/shield/weekActivity';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import type { Session } from '../../database/Database';
import { addDailyCounts } from '../../database/shieldActivityRepository';
import { insertJob } from '../../database/shieldJobRepository';
import { listTrustedHosts } from '../../database/shieldRepository';
import { insertQueuedScan, insertScanEvent, insertStaticScan, type UrlAssessment } from '../scan/scanRecords';
import type { ScanService } from '../scan/ScanService';
import type { ServiceContext } from '../ServiceContext';
import type { AlertDispatcher } from './AlertDispatcher';
import { getAppLabel } from './getAppLabel';
import type { LinkDeduplicator } from './LinkDeduplicator';
import type { ShieldStore } from './ShieldStore';

/** Decides what happens to one link: it is skipped as a duplicate, only counted, or stored and alerted. */
export class LinkChecker {
  constructor(
    private readonly context: ServiceContext,
    private readonly scans: ScanService,
    private readonly store: ShieldStore,
    private readonly deduplicator: LinkDeduplicator,
    private readonly alerts: AlertDispatcher,
  ) {}

  /** Resolves to true if it may have added a job. */
  async checkLink(url: ParsedUrl, sourceApp: string): Promise<boolean> {
    const assessment = await this.assessLink(url);
    const shouldWarn = await this.shouldWarn(assessment);
    const claim = this.deduplicator.claimLink(url, shouldWarn ? assessment.verdict : 'safe');
    if (!claim) return false;
    if (shouldWarn) {
      await this.raiseWarning(assessment, sourceApp, claim, 1);
      return true;
    }

    const shortLink = this.store.config.expandShortLinks ? findShortLink(url, assessment.findings) : null;
    await this.tryWrite(async (session) => {
      await this.saveCheck(session, claim, sourceApp, 1, 0);
      if (!shortLink) return;
      await insertJob(session, { kind: 'shortLink', url: shortLink.href, sourceApp, dueAt: claim.seenAt });
    });
    return shortLink !== null;
  }

  /** The short link was counted when it arrived, so a safe destination leaves no record. */
  async checkDestination(destination: ParsedUrl, shortLink: ParsedUrl, sourceApp: string): Promise<void> {
    const assessment = await this.assessLink(destination);
    if (!(await this.shouldWarn(assessment))) return;
    const claim = this.deduplicator.claimLink(destination, assessment.verdict);
    if (!claim) return;
    const findings = [...assessment.findings, createExpandedLinkFinding(shortLink)];
    await this.raiseWarning({ ...assessment, findings }, sourceApp, claim, 0);
  }

  /** If the IOC lists cannot be read, the static rules alone still decide. */
  private async assessLink(url: ParsedUrl): Promise<UrlAssessment> {
    try {
      return await this.scans.assessUrl(url);
    } catch {
      const { findings } = evaluateStaticRules(url);
      await this.store.recordIncident('failedCount');
      return { url, findings, ...assessFindings(findings) };
    }
  }

  private async shouldWarn({ url, findings, verdict }: UrlAssessment): Promise<boolean> {
    if (!isFlaggedVerdict(verdict)) return false;
    const trustedHosts = await this.context.database.read(listTrustedHosts).catch(() => []);
    const isHostTrusted = trustedHosts.some(({ host }) => host === url.hostname);
    return !isHostTrusted || findTrustObstacle(url, findings) !== null;
  }

  private async raiseWarning(
    assessment: UrlAssessment,
    sourceApp: string,
    claim: SeenLink,
    checkedCount: number,
  ): Promise<void> {
    const [appLabel, scanId] = await Promise.all([
      getAppLabel(this.context.appDirectory, sourceApp),
      this.tryWrite(async (session) => {
        await this.saveCheck(session, claim, sourceApp, checkedCount, 1);
        return insertWarning(session, assessment, sourceApp, claim.seenAt);
      }),
    ]);
    try {
      const { verdict, findings } = assessment;
      await this.alerts.presentWarning({ appLabel, verdict, findings }, scanId);
    } catch {
      await this.store.recordIncident('failedCount');
      await this.deduplicator.releaseClaim(claim);
    }
  }

  private async saveCheck(
    session: Session,
    claim: SeenLink,
    sourceApp: string,
    checkedCount: number,
    warningCount: number,
  ): Promise<void> {
    await this.deduplicator.saveClaim(session, claim);
    const day = getDayKey(claim.seenAt);
    await addDailyCounts(session, {
      day,
      sourceApp,
      checkedCount,
      warningCount,
      lastCheckedAt: claim.seenAt,
    });
  }

  /** Resolves to null if the write fails, so that a full disk does not stop the alert. */
  private async tryWrite<Result>(operation: (session: Session) => Promise<Result>): Promise<Result | null> {
    try {
      return await this.context.database.write(operation);
    } catch {
      await this.store.recordIncident('unsavedCount');
      return null;
    }
  }
}

/** Stores the static scan, its history event and its queued follow-up. Returns the static scan's id. */
async function insertWarning(
  session: Session,
  assessment: UrlAssessment,
  sourceApp: string,
  now: number,
): Promise<string> {
  const origin = { trigger: 'shield', sourceApp } as const;
  const scan = await insertStaticScan(session, assessment, origin, now);
  await insertScanEvent(session, 'shield_alert', scan, now);
  const followUp = await insertQueuedScan(session, assessment, { ...origin, parentScanId: scan.id }, now);
  await insertJob(session, { kind: 'followUp', scanId: followUp.id, sourceApp, dueAt: now });
  return scan.id;
}
