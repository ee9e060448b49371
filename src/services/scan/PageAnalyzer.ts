import { TimeSlicer } from '../../core/async/TimeSlicer';
import type { PageObservations } from '../../core/page/PageObservations';
import { isOriginOnly } from '../../core/page/ResourceSet';
import { evaluateForms } from '../../core/page/signs/evaluateForms';
import { OBFUSCATED_SCRIPT_FINDING, PARTIAL_ANALYSIS_FINDING } from '../../core/page/signs/pageFindings';
import { summarizeTrackers } from '../../core/page/summarizeTrackers';
import { evaluateRedirectTarget } from '../../core/response/hopFindings';
import { createUnfollowedScriptRedirectFinding } from '../../core/response/redirectFindings';
import { escapeInvisibleCharacters } from '../../core/url/displayUrl';
import { isSameSite } from '../../core/url/hosts';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { parseUrl } from '../../core/url/parseUrl';
import type { PageInspector } from '../../platform/PageInspector';
import { rejectOnAbort, type Deadline } from '../http/Deadline';
import type { RedirectTarget } from '../http/redirects';
import type { IocMatcher, IocTarget } from '../ioc/IocMatcher';
import { resolveClientRedirect, type FetchedPage } from './readPage';
import type { VisitLog } from './VisitLog';

/** A page that is still busy after this long will not settle. */
const MAX_SANDBOX_DURATION_MS = 8000;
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
    const timeoutMs = Math.min(
      MAX_SANDBOX_DURATION_MS,
      Math.floor(deadline.getRemainingMs()) - SANDBOX_RESERVE_MS,
    );
    log.report.scriptExecution = 'failed';
    if (timeoutMs <= 0 || signal.aborted) return null;
    const request = { url: page.url.href, html: page.html, timeoutMs, signal };
    const inspection = await rejectOnAbort(pageInspector.inspectPage(request), signal).catch(() => null);
    if (!inspection || inspection.status === 'unavailable') return null;

    const { observations } = inspection;
    for (const { kind, url } of observations.resources) page.resources.addResource(kind, url);
    for (const { kind, url } of page.resources.listResources()) {
      // The sandbox loads the scripts of the page's own site, and nothing else.
      if (kind === 'script' && isSameSite(url, page.url)) log.addContactedHost(url.hostname);
    }
    await this.evaluateContent({ ...observations, title: observations.title || page.title });
    const redirectTarget = await this.evaluateScriptRedirects(observations.scriptRedirectUrls);
    if (inspection.status !== 'completed') return null;
    log.report.scriptExecution = 'executed';
    return redirectTarget;
  }

  private async evaluateContent(
    content: Pick<PageObservations, 'title' | 'identityTexts' | 'forms'>,
  ): Promise<void> {
    const { page, log } = this;
    const resources = page.resources.listResources();
    log.report.pageTitle = escapeInvisibleCharacters(content.title) || null;
    log.report.trackers = summarizeTrackers(resources, page.url);
    log.addFindings(evaluateForms(content, page.url));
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

  private async evaluateScriptRedirects(reportedUrls: string[]): Promise<RedirectTarget | null> {
    const { page, log } = this;
    let followableTarget: RedirectTarget | null = null;
    for (const reportedUrl of reportedUrls.slice(0, MAX_SCRIPT_REDIRECT_COUNT)) {
      const url = parseUrl(reportedUrl);
      const location = url && isOriginOnly(url) ? this.findLiteralOnHost(url) : reportedUrl;
      followableTarget ??= resolveClientRedirect(location, page.baseUrl, page.url);
      if (!url || url.hostname === page.url.hostname) continue;
      const judgedUrl = parseUrl(location ?? '') ?? url;
      log.addFindings(evaluateRedirectTarget(judgedUrl, false));
      if (location === null) {
        log.addFindings([createUnfollowedScriptRedirectFinding(url)]);
      }
      await this.matchIocs([{ url: judgedUrl, location: 'redirect' }]);
    }
    return followableTarget;
  }

  /** The sandbox may learn only a blocked redirect's origin. The page's source often has the rest. */
  private findLiteralOnHost({ hostname }: ParsedUrl): string | null {
    const { navigationLiterals, baseUrl } = this.page;
    const urls = navigationLiterals.map((literal) => parseUrl(literal, baseUrl));
    const hrefs = new Set(urls.flatMap((url) => (url?.hostname === hostname ? [url.href] : [])));
    return hrefs.size === 1 ? ([...hrefs][0] ?? null) : null;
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
