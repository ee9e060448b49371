import { TimeSlicer } from '../../core/async/TimeSlicer';
import type { PageObservations } from '../../core/page/PageObservations';
import { isOriginOnly } from '../../core/page/ResourceSet';
import { getScriptSources } from '../../core/page/sandbox/getScriptSources';
import { evaluateForms } from '../../core/page/signs/evaluateForms';
import { evaluateFrames } from '../../core/page/signs/evaluateFrames';
import { OBFUSCATED_SCRIPT_FINDING, PARTIAL_ANALYSIS_FINDING } from '../../core/page/signs/pageFindings';
import { summarizeTrackers } from '../../core/page/summarizeTrackers';
import { evaluateRedirectTarget } from '../../core/response/hopFindings';
import {
  createPrivateNetworkFinding,
  createUnfollowedScriptRedirectFinding,
  createUnsupportedTargetFinding,
} from '../../core/response/redirectFindings';
import { escapeInvisibleCharacters } from '../../core/url/displayUrl';
import { isPrivateHost, isSameSite } from '../../core/url/hosts';
import { parseUrl } from '../../core/url/parseUrl';
import { removeUserInfo } from '../../core/url/removeUrlParts';
import type { PageInspector } from '../../platform/PageInspector';
import { rejectOnAbort, type Deadline } from '../http/Deadline';
import type { RedirectTarget } from '../http/redirects';
import type { IocMatcher, IocTarget } from '../ioc/IocMatcher';
import { resolveClientRedirect, type FetchedPage } from './readPage';
import type { VisitLog } from './VisitLog';

/** Left to the scan after the sandbox, so that its partial observations arrive before the deadline. */
const SANDBOX_RESERVE_MS = 300;
const MAX_SCRIPT_REDIRECT_COUNT = 5;
const IOC_BATCH_SIZE = 100;

/** Judges one fetched page, first by its HTML and then, if asked, by what its scripts do. */
export class PageAnalyzer {
  private readonly checkedIocUrls = new Set<string>();

  constructor(
    private readonly page: FetchedPage,
    private readonly log: VisitLog,
    private readonly iocMatcher: IocMatcher,
  ) {}

  async analyzeHtml(): Promise<void> {
    const { page, log } = this;
    log.report.isBodyTruncated ||= page.bodyStatus === 'overLimit';
    if (page.hasObfuscatedScript) log.addFindings([OBFUSCATED_SCRIPT_FINDING]);
    await this.evaluateContent(page);
  }

  /** Returns the redirect that the scripts attempted, if its full URL is known and there is time to follow it. */
  async runScripts(pageInspector: PageInspector, deadline: Deadline): Promise<RedirectTarget | null> {
    const { page, log } = this;
    const { signal } = deadline;
    const timeoutMs = Math.floor(deadline.getRemainingMs()) - SANDBOX_RESERVE_MS;
    log.report.scriptExecution = 'failed';
    if (timeoutMs <= 0 || signal.aborted) return null;
    const request = { url: removeUserInfo(page.url.href), html: page.html, timeoutMs, signal };
    const inspection = await rejectOnAbort(pageInspector.inspectPage(request), signal).catch(() => null);
    if (!inspection || inspection.status === 'unavailable') return null;

    const { observations } = inspection;
    for (const { kind, url } of observations.resources) page.resources.addResource(kind, url);
    this.recordScriptHosts();
    await this.evaluateContent({ ...observations, title: observations.title || page.title });
    const redirectTarget = await this.evaluateScriptRedirects(observations.scriptRedirectUrls);
    if (inspection.status !== 'completed') return null;
    log.report.scriptExecution = 'executed';
    return redirectTarget;
  }

  private recordScriptHosts(): void {
    const { page, log } = this;
    const allowedPrefixes = getScriptSources(page.url, page.html);
    for (const { kind, url } of page.resources.listResources()) {
      const isLoaded = kind === 'script' && allowedPrefixes.some((prefix) => url.href.startsWith(prefix));
      if (isLoaded && isSameSite(url, page.url)) log.addContactedHost(url.hostname);
    }
  }

  private async evaluateContent(
    content: Pick<PageObservations, 'title' | 'identityTexts' | 'forms'>,
  ): Promise<void> {
    const { page, log } = this;
    const resources = page.resources.listResources();
    log.report.pageTitle = escapeInvisibleCharacters(content.title) || null;
    log.report.trackers = summarizeTrackers(resources, page.url);
    log.addFindings(
      evaluateForms({ ...content, assetUrls: page.assetUrls, resources: page.resources }, page.url),
    );
    // A page with headings or a logo of its own embeds a widget, such as a pay button.
    const hasOwnContent = page.identityTexts.length > 0 || content.identityTexts.length > 0;
    if (!hasOwnContent) log.addFindings(evaluateFrames(resources, page.url));
    if (page.hasSkippedTags || page.resources.hasOverflowed) log.addFindings([PARTIAL_ANALYSIS_FINDING]);

    const targets: IocTarget[] = [];
    for (const { actionUrl } of content.forms) {
      const url = parseUrl(actionUrl);
      if (url) targets.push({ url, location: 'form' });
    }
    for (const { kind, url } of resources) {
      if (kind === 'script' || kind === 'frame') targets.push({ url, location: kind });
    }
    await this.matchIocs(targets);
  }

  /** Judges every reported target, and returns the one to follow: the first web URL that is known in full. */
  private async evaluateScriptRedirects(reportedUrls: string[]): Promise<RedirectTarget | null> {
    const { page, log } = this;
    const completeTargets: RedirectTarget[] = [];
    for (const reportedUrl of reportedUrls.slice(0, MAX_SCRIPT_REDIRECT_COUNT)) {
      const target = resolveClientRedirect(reportedUrl, page.baseUrl, page.url);
      if (!target) continue;
      const { url, location } = target;
      if (!url) {
        log.addFindings([createUnsupportedTargetFinding(location)]);
        continue;
      }
      if (!isOriginOnly(url)) completeTargets.push(target);
      else if (!isSameSite(url, page.url)) log.addFindings([createUnfollowedScriptRedirectFinding(url)]);
      if (isPrivateHost(url) && !isPrivateHost(page.url)) log.addFindings([createPrivateNetworkFinding(url)]);
      log.addFindings(evaluateRedirectTarget(url, false));
      await this.matchIocs([{ url, location: 'redirect' }]);
    }
    return completeTargets[0] ?? null;
  }

  private async matchIocs(targets: IocTarget[]): Promise<void> {
    const newTargets = targets.filter(({ url }) => !this.checkedIocUrls.has(url.href));
    for (const { url } of newTargets) this.checkedIocUrls.add(url.href);
    const slicer = new TimeSlicer();
    for (let start = 0; start < newTargets.length; start += IOC_BATCH_SIZE) {
      this.log.addFindings(
        await this.iocMatcher.findIocFindings(newTargets.slice(start, start + IOC_BATCH_SIZE)),
      );
      if (slicer.isYieldDue()) await slicer.yieldNow();
    }
  }
}
