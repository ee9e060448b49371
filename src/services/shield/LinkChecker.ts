import { Mutex } from 'async-mutex';
import type { DailyAppCounts, LinkCounts } from '../../core/model/shield';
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
import { isHostTrusted } from '../../database/shieldRepository';
import { insertQueuedScan, insertScanEvent, insertStaticScan, type UrlAssessment } from '../scan/scanRecords';
import type { ScanService } from '../scan/ScanService';
import type { ServiceContext } from '../ServiceContext';
import type { AlertDispatcher } from './AlertDispatcher';
import { getAppLabel } from './getAppLabel';
import type { LinkDeduplicator } from './LinkDeduplicator';
import type { ShieldStore } from './ShieldStore';

/** Decides what happens to one link: it is skipped as a duplicate, only counted, or stored and alerted. */
export class LinkChecker {
  /** Makes `saveChecks` wait for the check in progress. */
  private readonly mutex = new Mutex();
  private readonly unsavedCounts: DailyAppCounts[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly scans: ScanService,
    private readonly store: ShieldStore,
    private readonly deduplicator: LinkDeduplicator,
    private readonly alerts: AlertDispatcher,
  ) {}

  checkLink(url: ParsedUrl, sourceApp: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const assessment = await this.assessLink(url);
      const shouldWarn = await this.shouldWarn(assessment);
      if (!this.deduplicator.claimLink(url, shouldWarn ? assessment.verdict : 'safe')) return;
      this.addCounts(sourceApp, { checkedCount: 1, warningCount: shouldWarn ? 1 : 0 });
      if (shouldWarn) await this.raiseWarning(assessment, sourceApp);
      else await this.queueShortLink(assessment, sourceApp);
    });
  }

  /** The short link was counted when it arrived, so a safe destination leaves no record. */
  checkDestination(destination: ParsedUrl, shortLink: ParsedUrl, sourceApp: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.store.config.enabled) return;
      const assessment = await this.assessLink(destination);
      if (!(await this.shouldWarn(assessment))) return;
      if (!this.deduplicator.claimLink(destination, assessment.verdict)) return;
      this.addCounts(sourceApp, { checkedCount: 0, warningCount: 1 });
      const findings = [...assessment.findings, createExpandedLinkFinding(shortLink)];
      await this.raiseWarning({ ...assessment, findings }, sourceApp);
    });
  }

  /**
   * Stores the counts and dedupe claims of the checks so far. That comes after their alerts, so process death
   * cannot leave a claim that suppresses a link which never alerted. Never rejects: dedupe continues in memory.
   */
  saveChecks(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const counts = this.unsavedCounts.splice(0);
      const expiredCount = this.deduplicator.deleteExpiredClaims();
      if (counts.length === 0 && expiredCount === 0) return;
      await this.context.database
        .write(async (session) => {
          await this.deduplicator.saveClaims(session);
          await addDailyCounts(session, counts);
        })
        .catch(() => undefined);
    });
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
    const isTrusted = await this.context.database
      .read((session) => isHostTrusted(session, url.hostname))
      .catch(() => false);
    return !isTrusted || findTrustObstacle(url, findings) !== null;
  }

  private addCounts(sourceApp: string, counts: LinkCounts): void {
    const now = this.context.clock.now();
    this.unsavedCounts.push({ ...counts, day: getDayKey(now), sourceApp, lastCheckedAt: now });
  }

  private async queueShortLink({ url, findings }: UrlAssessment, sourceApp: string): Promise<void> {
    const { database, clock } = this.context;
    const shortLink = this.store.config.expandShortLinks ? findShortLink(url, findings) : null;
    if (!shortLink) return;
    await database.write((session) =>
      insertJob(session, { kind: 'shortLink', url: shortLink.href, sourceApp, dueAt: clock.now() }),
    );
  }

  private async raiseWarning(assessment: UrlAssessment, sourceApp: string): Promise<void> {
    const { url, verdict, findings } = assessment;
    const [appLabel, scanId] = await Promise.all([
      getAppLabel(this.context.appDirectory, sourceApp),
      this.saveWarning(assessment, sourceApp),
    ]);
    try {
      await this.alerts.presentWarning({ appLabel, verdict, findings }, scanId);
    } catch {
      this.deduplicator.releaseClaim(url);
      await this.store.recordIncident('failedCount');
    }
  }

  /** Resolves to the static scan's id, or to null if the write fails: a full disk must not stop the alert. */
  private async saveWarning(assessment: UrlAssessment, sourceApp: string): Promise<string | null> {
    const { database, clock } = this.context;
    try {
      return await database.write((session) => insertWarning(session, assessment, sourceApp, clock.now()));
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
