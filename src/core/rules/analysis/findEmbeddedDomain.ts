import { findBrandByDomain } from '../../data/brands';
import type { BrandReference } from '../../model/finding';
import type { HostLabel } from './analyzeUrl';
import { getProtectedNames } from './protectedNames';

/** A name followed by an ending that people recognize, with dots or hyphens between the parts. */
const DOMAIN_PATTERN =
  /(?<![a-z0-9])([a-z0-9]+)[.-]((?:(?:com?|gov|ne|or)[.-](?:uk|jp|au|br|nz|za|in|mx)|com|net|org|gov|uk|de|fr|it|es|nl|pl|jp|ca|ch))(?![a-z0-9])/g;

export interface EmbeddedDomain {
  owner: BrandReference;
  /** As the host writes it: `paypal.com` or `paypal-com`. */
  text: string;
}

function findOwner(label: string, domain: string, isDotted: boolean): BrandReference | undefined {
  const name = getProtectedNames().get(label);
  const brand = findBrandByDomain(domain);
  // `post-it` and `live-com` are ordinary names, while `paypal-com` is not.
  if (brand && (isDotted || name?.isAmbiguous === false || domain === brand.domain)) {
    return { name: brand.name, domain: brand.domain };
  }
  return isDotted && name?.owner.domain === domain ? name.owner : undefined;
}

/** Finds a well-known address inside another host: `paypal.com.billing.example`, `usps.com-track.example`. */
export function findEmbeddedDomain(labels: HostLabel[]): EmbeddedDomain | undefined {
  const hostText = labels.map((label) => label.text).join('.');
  if (!/[.-]/.test(hostText)) return undefined;
  for (const [text, label = '', suffix = ''] of hostText.matchAll(DOMAIN_PATTERN)) {
    const domain = `${label}.${suffix.replace('-', '.')}`;
    const owner = findOwner(label, domain, text === domain);
    if (owner) return { owner, text };
  }
  return undefined;
}
