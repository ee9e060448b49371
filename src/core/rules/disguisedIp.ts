import { parseUrl } from '../url/parseUrl';
import type { StaticRule } from './StaticRule';

const WRITTEN_HOST_PATTERN = /^(?:https?:[/\\]*|[/\\]{2})?(?:[^/\\?#]*@)?([^/\\?#:]+)/i;
const IPV4_MAPPED_PREFIX = '[::ffff:';

export const disguisedIpRule: StaticRule = {
  id: 'disguised-ip',
  category: 'structure',
  severity: 'medium',
  evaluateUrl({ url }) {
    if (!url.isIp) return undefined;
    const writtenHost = WRITTEN_HOST_PATTERN.exec(url.input)?.[1]?.replace(/\.$/, '') ?? '';
    // The input of a relative redirect has no host, so the text must parse to this same address.
    const isRewritten =
      writtenHost !== url.hostname && parseUrl(`http://${writtenHost}`)?.hostname === url.hostname;
    if (!isRewritten && !url.hostname.startsWith(IPV4_MAPPED_PREFIX)) return undefined;
    return {
      title: 'Disguised address',
      detail: `The IP address is written as “${isRewritten ? writtenHost : url.hostname}”, a form used to slip past filters.`,
      reason: 'This link disguises where it goes.',
    };
  },
};
