import { splitCookiesString } from 'set-cookie-parser';
import { Cookie, CookieJar } from 'tough-cookie';
import type { Finding } from '../model/finding';
import type { CookieSummary } from '../model/visitReport';
import { formatCount } from '../text/formatCount';
import { formatNameList } from '../text/formatNameList';
import { truncateText } from '../text/truncateText';
import type { ParsedUrl } from '../url/ParsedUrl';

export const MAX_COOKIE_COUNT = 100;
const MAX_COOKIE_LENGTH = 4096;
const MAX_NAME_LENGTH = 60;
const SAME_SITE_LABELS: Record<string, string> = { strict: 'Strict', lax: 'Lax', none: 'None' };

/** The cookies of one scan, in memory only. Without them a cookie-gated site would redirect forever. */
export class ScanCookieJar {
  private readonly jar = new CookieJar();
  private readonly summariesByKey = new Map<string, CookieSummary>();

  /** `setCookieHeader` holds a response's Set-Cookie values, joined by commas. */
  storeCookies(setCookieHeader: string, url: ParsedUrl): void {
    for (const cookieText of splitCookiesString(setCookieHeader).slice(0, MAX_COOKIE_COUNT)) {
      const cookie = cookieText.length <= MAX_COOKIE_LENGTH ? Cookie.parse(cookieText) : undefined;
      if (!cookie) continue;
      const key = `${url.hostname} ${cookie.key}`;
      if (this.summariesByKey.size >= MAX_COOKIE_COUNT && !this.summariesByKey.has(key)) continue;
      const isDeletion = cookie.TTL() <= 0;
      if (!isDeletion) this.summariesByKey.set(key, summarizeCookie(cookie, url));
      // OkHttp throws on a request header that is not ASCII.
      if (/^[ -~]*$/.test(cookie.cookieString()))
        this.jar.setCookieSync(cookie, url.href, { ignoreError: true });
    }
  }

  /** An empty string if no cookie applies to `url`. */
  getCookieHeader(url: ParsedUrl): string {
    return this.summariesByKey.size === 0 ? '' : this.jar.getCookieStringSync(url.href);
  }

  listCookies(): CookieSummary[] {
    return [...this.summariesByKey.values()];
  }
}

function summarizeCookie(cookie: Cookie, url: ParsedUrl): CookieSummary {
  return {
    name: truncateText(cookie.key, MAX_NAME_LENGTH),
    host: url.hostname,
    isSecure: cookie.secure,
    isHttpOnly: cookie.httpOnly,
    sameSite: SAME_SITE_LABELS[cookie.sameSite ?? ''] ?? null,
  };
}

export function createCookieFindings(cookies: CookieSummary[]): Finding[] {
  if (cookies.length === 0) return [];
  const findings: Finding[] = [
    {
      category: 'cookie',
      ruleId: 'cookie-count',
      severity: 'info',
      title: `Sets ${formatCount(cookies.length, 'cookie')}`,
      detail: 'Cookies let a site recognize you later. Pretap threw these away after the scan.',
      reason: 'This site sets cookies.',
    },
  ];
  const flagChecks = [
    {
      flag: 'Secure',
      offenders: cookies.filter((cookie) => !cookie.isSecure),
      risk: 'can be sent over an unencrypted connection',
    },
    {
      flag: 'HttpOnly',
      offenders: cookies.filter((cookie) => !cookie.isHttpOnly),
      risk: 'can be read by any script on the page',
    },
  ];
  for (const { flag, offenders, risk } of flagChecks) {
    if (offenders.length === 0) continue;
    findings.push({
      category: 'cookie',
      ruleId: `cookie-without-${flag.toLowerCase()}`,
      severity: 'low',
      title: `${formatCount(offenders.length, 'cookie')} without ${flag}`,
      detail: `${formatNameList(offenders.map(({ name }) => `“${name}”`))} ${risk}.`,
      reason: 'This site doesn’t protect all of its cookies.',
    });
  }
  return findings;
}
