import type { Indicator, IocType } from '../model/ioc';
import { normalizeUrl } from '../url/normalizeUrl';
import { compileIndicatorRegex } from './compileIndicatorRegex';

export type IndicatorResult = { indicator: Indicator } | { reason: string };

export function parseIndicator(text: string, type?: IocType): IndicatorResult {
  const value = text.trim();
  if (type === 'regex' || /^\/.+\/$/.test(value)) {
    const pattern = value.replace(/^\/(.+)\/$/, '$1');
    try {
      compileIndicatorRegex(pattern);
      return { indicator: { type: 'regex', value: pattern } };
    } catch {
      return { reason: 'This regex isn’t valid.' };
    }
  }
  const url = normalizeUrl(value);
  if (!url) return { reason: 'This isn’t a domain, URL, IP address or regex.' };
  if (type === 'url' || value.includes('/')) return { indicator: { type: 'url', value: url.href } };
  return { indicator: { type: url.isIp ? 'ip' : 'domain', value: url.hostname } };
}
