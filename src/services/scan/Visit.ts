import type { ScanErrorCode } from '../../core/model/scan';
import { createTrackerFindings } from '../../core/page/summarizeTrackers';
import { checkHeaders, createHeaderFindings } from '../../core/response/checkHeaders';
import { createDownloadFinding, isHtmlResponse } from '../../core/response/downloads';
import { evaluateRedirectTarget } from '../../core/response/hopFindings';
import {
  createCertificateFinding,
  createDowngradeFinding,
  createPrivateNetworkFinding,
  createRedirectLimitFinding,
  createRedirectLoopFinding,
  createUnsupportedTargetFinding,
} from '../../core/response/redirectFindings';
import { createCookieFindings, ScanCookieJar } from '../../core/response/ScanCookieJar';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { removeFragment } from '../../core/url/removeUrlParts';
import type { Deadline } from '../http/Deadline';
import type { HttpClient } from '../http/HttpClient';
import type { HttpResponse } from '../http/HttpResponse';
import { getRedirectTarget, type RedirectTarget } from '../http/redirects';
import { classifyRequestError, RequestError } from '../http/requestErrors';
import type { IocMatcher } from '../ioc/IocMatcher';
import type { ServiceContext } from '../ServiceContext';
import { PageAnalyzer } from './PageAnalyzer';
import { getRefreshTarget, PAGE_REQUEST_HEADERS, readPage } from './readPage';
import { RequestPolicy, type VisitMode } from './RequestPolicy';
import type { VisitLog } from './VisitLog';

export type ScanPhase = 'followingRedirects' | 'readingPage' | 'runningScripts';

export interface VisitDependencies extends Pick<
  ServiceContext,
  'resolveHost' | 'pageInspector' | 'networkMonitor'
> {
  httpClient: HttpClient;
  iocMatcher: IocMatcher;
}

export interface VisitOptions {
  url: ParsedUrl;
  mode: VisitMode;
  maxRedirects: number;
  deadline: Deadline;
  log: VisitLog;
  /** Called after `log` or the phase changed. Must not reject. */
  onProgress(phase: ScanPhase): Promise<void>;
}

/** Follows one link to its final page, and writes what it finds to a `VisitLog`. */
export class Visit {
  private readonly cookieJar = new ScanCookieJar();
  private readonly policy: RequestPolicy;
  /** A URL with the cookies sent to it. A site may ask for the same URL again after it has set a cookie. */
  private readonly sentRequestKeys = new Set<string>();
  private readonly log: VisitLog;
  /** The last URL that the chain pointed to, whether or not it was requested. */
  private target: ParsedUrl;
  private hasUsedHttps = false;

  constructor(
    private readonly dependencies: VisitDependencies,
    private readonly options: VisitOptions,
  ) {
    this.policy = new RequestPolicy(options.mode, dependencies.resolveHost, options.deadline.signal);
    this.log = options.log;
    this.target = options.url;
  }

  /** Returns why the visit failed, or null. The log keeps everything that was found either way. */
  async run(): Promise<ScanErrorCode | null> {
    if (await this.isOffline()) return 'offline';
    const errorCode = await this.followChain().then(
      () => (this.options.deadline.abortReason === 'cancelled' ? 'cancelled' : null),
      (error: unknown) => this.classifyFailure(error),
    );
    if (errorCode === 'certificate') this.log.addFindings([createCertificateFinding(this.target)]);
    this.addSummaryFindings();
    return errorCode;
  }

  private async followChain(): Promise<void> {
    let isIocListed = this.log.findings.some((finding) => finding.category === 'ioc');
    for (;;) {
      const url = await this.authorizeRequest(isIocListed);
      const redirect = url && (await this.visitUrl(url));
      if (!redirect) return;
      this.log.setLastLocation(redirect.location);
      if (!redirect.url) return this.recordUnsupportedTarget(redirect.location);
      isIocListed = await this.evaluateTarget(redirect.url);
      if (this.log.hops.length > this.options.maxRedirects) {
        return this.log.addFindings([createRedirectLimitFinding(this.options.maxRedirects)]);
      }
      await this.options.onProgress('followingRedirects');
    }
  }

  /** The URL to request for the current target, or null if the chain ends before it. */
  private async authorizeRequest(isIocListed: boolean): Promise<ParsedUrl | null> {
    const { log, target } = this;
    const { url, restriction } = await this.policy.decideRequest(target, isIocListed);
    if (restriction) log.report.restriction = restriction;
    if (restriction?.kind === 'privateNetwork' && log.hops.length > 0) {
      log.addFindings([createPrivateNetworkFinding(target)]);
    }
    if (!url || !this.sentRequestKeys.has(this.getRequestKey(url))) return url;
    // Coming back to a home page that stands in for a single-use link is no loop of the link's own.
    if (!log.report.restriction) log.addFindings([createRedirectLoopFinding(url)]);
    return null;
  }

  /** Requests `url` and analyses the response. Returns where it redirects to, or null for the final page. */
  private async visitUrl(url: ParsedUrl): Promise<RedirectTarget | null> {
    const { log } = this;
    const response = await this.sendRequest(url);
    try {
      const httpRedirect = getRedirectTarget(response, url);
      log.addHop(url.href, response.status, httpRedirect?.location ?? null);
      this.cookieJar.storeCookies(response.headers.get('set-cookie') ?? '', url);
      if (httpRedirect) return httpRedirect;

      log.setFinalUrl(url.href);
      log.report.headers = checkHeaders(response.headers, url);
      const redirect = isHtmlResponse(response.headers, url)
        ? await this.analyzePage(response, url)
        : this.analyzeFile(response, url);
      // A page that hands over to an app stays on screen. One that leads to another page was not the final one.
      if (redirect?.url) log.clearFinalPage();
      return redirect;
    } finally {
      response.close();
    }
  }

  private sendRequest(url: ParsedUrl): Promise<HttpResponse> {
    const cookie = this.cookieJar.getCookieHeader(url);
    this.sentRequestKeys.add(this.getRequestKey(url));
    this.hasUsedHttps ||= url.protocol === 'https:';
    this.log.addContactedHost(url.hostname);
    return this.dependencies.httpClient.sendRequest(url, {
      signal: this.options.deadline.signal,
      headers: { ...PAGE_REQUEST_HEADERS, ...(cookie && { Cookie: cookie }) },
    });
  }

  private analyzeFile(response: HttpResponse, url: ParsedUrl): RedirectTarget | null {
    const refreshTarget = getRefreshTarget(response, url);
    const hasFile = response.status < 300 && response.status !== 204 && !refreshTarget;
    if (hasFile) this.log.addFindings([createDownloadFinding(response.headers, url)]);
    return refreshTarget;
  }

  private async analyzePage(response: HttpResponse, url: ParsedUrl): Promise<RedirectTarget | null> {
    const { mode, deadline, onProgress } = this.options;
    // expo/fetch buffers an unread body without limit, so reading starts before progress is stored.
    const [page] = await Promise.all([readPage(response, url, deadline.signal), onProgress('readingPage')]);
    const analyzer = new PageAnalyzer(page, this.log, this.dependencies.iocMatcher);
    this.log.report.scriptExecution = mode === 'followUp' ? 'skipped' : 'failed';
    await analyzer.analyzeHtml();
    if (page.bodyStatus === 'cutOff') throw new RequestError('Connection reset before the end of the body');
    if (page.redirectTarget?.url || mode === 'followUp') return page.redirectTarget;

    await onProgress('runningScripts');
    const scriptRedirect = await analyzer.runScripts(this.dependencies.pageInspector, deadline);
    // The sandbox has no cookies or storage, so a script may send it back where a browser would stay.
    const isRevisit = this.log.hops.some((hop) => hop.url === scriptRedirect?.location);
    return (isRevisit ? null : scriptRedirect) ?? page.redirectTarget;
  }

  /** Judges a redirect's target before it is requested. Returns true if it is on an IOC list. */
  private async evaluateTarget(url: ParsedUrl): Promise<boolean> {
    this.target = url;
    const iocFindings = await this.dependencies.iocMatcher.findIocFindings([{ url, location: 'redirect' }]);
    this.log.addFindings([...iocFindings, ...evaluateRedirectTarget(url, false)]);
    if (this.isDowngraded()) this.log.addFindings([createDowngradeFinding(url, false)]);
    return iocFindings.some(({ category }) => category === 'ioc');
  }

  private recordUnsupportedTarget(location: string): void {
    this.log.addFindings([createUnsupportedTargetFinding(location)]);
    this.log.report.restriction ??= {
      kind: 'unsupportedScheme',
      explanation: 'The last redirect doesn’t lead to a web page, so Pretap didn’t follow it.',
    };
  }

  /** Adds what can be judged only once the chain has ended. */
  private addSummaryFindings(): void {
    const { log, target } = this;
    const { report } = log;
    // A chain that was cancelled or cut short may have stopped at a click tracker.
    if (
      target !== this.options.url &&
      report.finalUrl !== null &&
      report.restriction?.kind !== 'originOnly'
    ) {
      log.addFindings(evaluateRedirectTarget(target, true));
      if (this.isDowngraded()) log.addFindings([createDowngradeFinding(target, true)]);
    }
    report.cookies = this.cookieJar.listCookies();
    log.addFindings([
      ...createHeaderFindings(report.headers),
      ...createCookieFindings(report.cookies),
      ...createTrackerFindings(report.trackers),
    ]);
  }

  private isDowngraded(): boolean {
    return this.hasUsedHttps && this.target.protocol === 'http:';
  }

  private getRequestKey(url: ParsedUrl): string {
    return `${removeFragment(url.href)} ${this.cookieJar.getCookieHeader(url)}`;
  }

  private async classifyFailure(error: unknown): Promise<ScanErrorCode> {
    const errorCode = classifyRequestError(error, this.options.deadline);
    const isNetworkFailure = errorCode === 'dns' || errorCode === 'connection' || errorCode === 'timeout';
    return isNetworkFailure && (await this.isOffline()) ? 'offline' : errorCode;
  }

  private async isOffline(): Promise<boolean> {
    return !(await this.dependencies.networkMonitor.getState()).isOnline;
  }
}
