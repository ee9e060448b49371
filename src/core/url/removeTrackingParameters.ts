import type { ParsedUrl } from './ParsedUrl';
import { decodeQueryComponent } from './query';

/** Campaign tags of Google Analytics, Matomo and HubSpot. */
const TRACKING_PREFIX_PATTERN = /^(?:utm_|mtm_|hsa_|pk_(?:campaign|kwd|keyword|source|medium|content|cid)$)/;

/** Click and recipient identifiers that mean the same on every site. */
const TRACKING_NAMES = new Set(
  `__hsfp __hssc __hstc _ga _gl _hsenc _hsmi _kx _openstat dclid epik fbclid gad_campaignid gad_source gbraid gclid
  gclsrc hsctatracking igsh igshid irclickid li_fat_id mc_cid mc_eid mibextid mkt_tok msclkid oly_anon_id oly_enc_id
  rb_clickid s_kwcid sccid srsltid ttclid twclid vero_conv vero_id wbraid wickedid yclid ysclid`.split(/\s+/),
);

/** Short names that track on these sites, and that other sites may need. */
const TRACKING_NAMES_BY_SITE = new Map([
  ['linkedin.com', ['trk', 'trackingid', 'rcm']],
  ['reddit.com', ['share_id']],
  ['spotify.com', ['si']],
  ['twitter.com', ['s', 't', 'ref_src']],
  ['x.com', ['s', 't', 'ref_src']],
  ['youtu.be', ['si', 'feature']],
  ['youtube.com', ['si', 'feature']],
]);

function isTrackingParameter(pair: string, url: ParsedUrl): boolean {
  const name = decodeQueryComponent(pair.split('=', 1)[0] ?? '').toLowerCase();
  if (TRACKING_NAMES.has(name) || TRACKING_PREFIX_PATTERN.test(name)) return true;
  return TRACKING_NAMES_BY_SITE.get(url.registrableDomain ?? '')?.includes(name) ?? false;
}

/** Returns `url.href` without its tracking parameters. Everything else stays byte for byte. */
export function removeTrackingParameters(url: ParsedUrl): string {
  const pairs = url.search.slice(1).split('&');
  const keptPairs = pairs.filter((pair) => !isTrackingParameter(pair, url));
  if (keptPairs.length === pairs.length) return url.href;
  const queryIndex = url.href.indexOf('?');
  const query = keptPairs.join('&');
  const fragment = url.href.slice(queryIndex + url.search.length);
  return url.href.slice(0, queryIndex) + (query && `?${query}`) + fragment;
}
