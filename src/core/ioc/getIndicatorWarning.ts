import { getDomain } from 'tldts';
import type { Indicator } from '../model/ioc';

export function getIndicatorWarning({ type, value }: Indicator): string | null {
  return type === 'domain' && getDomain(value, { allowPrivateDomains: true }) === null
    ? `This would flag every site hosted under ${value}.`
    : null;
}
