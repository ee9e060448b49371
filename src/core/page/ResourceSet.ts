import { MAX_HOSTNAME_LENGTH } from '../data/hostnames';
import type { ParsedUrl } from '../url/ParsedUrl';
import { parseUrl } from '../url/parseUrl';
import type { ResourceKind } from './PageObservations';

const MAX_RESOURCES_PER_KIND = 500;
/** Keeps a page from filling a kind's allowance with one host's URLs to hide the others. */
const MAX_RESOURCES_PER_HOST = 100;
const MAX_URL_LENGTH = 1000;
const AUTHORITY_PATTERN = /^\s*(?:https?:)?[/\\]{2,}([^/\\?#]*)/i;

export interface Resource {
  kind: ResourceKind;
  url: ParsedUrl;
}

/** The distinct resources of a page, bounded by kind and by host. */
export class ResourceSet {
  /** True if a kind's allowance was used up, so that a whole host may be missing. */
  hasOverflowed = false;
  private readonly resourcesByKey = new Map<string, Resource>();
  private readonly seenReferences = new Set<string>();
  private readonly counts = new Map<string, number>();

  /** The limits apply before `reference` is parsed, because parsing is most of the cost. */
  addResource(kind: ResourceKind, reference: string, baseUrl?: string): void {
    const hostKey = `${kind} ${AUTHORITY_PATTERN.exec(reference)?.[1] ?? ''}`;
    const hostCount = this.counts.get(hostKey) ?? 0;
    const kindCount = this.counts.get(kind) ?? 0;
    if (hostCount >= MAX_RESOURCES_PER_HOST || this.seenReferences.has(`${kind} ${reference}`)) return;
    if (kindCount >= MAX_RESOURCES_PER_KIND) {
      this.hasOverflowed = true;
      return;
    }
    this.seenReferences.add(`${kind} ${reference}`);
    this.counts.set(hostKey, hostCount + 1).set(kind, kindCount + 1);
    const url = parseUrl(reference.trim().slice(0, MAX_URL_LENGTH), baseUrl?.slice(0, MAX_URL_LENGTH));
    if (!url || url.hostname.length > MAX_HOSTNAME_LENGTH) return;
    // The sandbox may know only the origin of a resource that the parser has already seen in full.
    if (hostCount === 0 || !isOriginOnly(url)) this.resourcesByKey.set(`${kind} ${url.href}`, { kind, url });
  }

  listResources(): Resource[] {
    return [...this.resourcesByKey.values()];
  }
}

export function isOriginOnly(url: ParsedUrl): boolean {
  return url.pathname === '/' && url.search === '';
}
