import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Verdict } from '../../core/model/scan';
import type { SeenLink } from '../../core/model/shield';
import { isWorseVerdict } from '../../core/scoring/displayedVerdict';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import type { Session } from '../../database/Database';
import { listSeenLinks, replaceSeenLinks } from '../../database/shieldActivityRepository';
import type { ServiceContext } from '../ServiceContext';
import type { ShieldStore } from './ShieldStore';

export const DEDUPE_WINDOW_MS = 10 * 60_000;

/** The absolute value keeps a clock that was set back from extending the window. */
function isExpired({ seenAt }: SeenLink, now: number): boolean {
  return Math.abs(now - seenAt) >= DEDUPE_WINDOW_MS;
}

/**
 * Remembers recent links as salted SHA-256 hashes, so a sender cannot craft a link that collides with
 * another. Claims are decided in memory, which makes them atomic; the table carries them over a restart.
 */
export class LinkDeduplicator {
  private claimsByHash = new Map<string, SeenLink>();

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ShieldStore,
  ) {}

  async loadClaims(): Promise<void> {
    const claims = await this.context.database.read(listSeenLinks);
    this.claimsByHash = new Map(claims.map((claim) => [claim.hash, claim]));
  }

  saveClaims(session: Session): Promise<void> {
    return replaceSeenLinks(session, [...this.claimsByHash.values()]);
  }

  /** False for a duplicate. A link whose verdict is worse than when it was last seen is no duplicate. */
  claimLink(url: ParsedUrl, verdict: Verdict): boolean {
    const now = this.context.clock.now();
    const hash = this.computeHash(url);
    const previous = this.claimsByHash.get(hash);
    if (previous && !isExpired(previous, now) && !isWorseVerdict(verdict, previous.verdict)) return false;
    this.claimsByHash.set(hash, { hash, verdict, seenAt: now });
    return true;
  }

  /** Lets the link alert again, after its alert could not be presented. */
  releaseClaim(url: ParsedUrl): void {
    this.claimsByHash.delete(this.computeHash(url));
  }

  /** Returns how many were deleted. The table keeps them until `saveClaims`. */
  deleteExpiredClaims(): number {
    const now = this.context.clock.now();
    const expiredClaims = [...this.claimsByHash.values()].filter((claim) => isExpired(claim, now));
    for (const { hash } of expiredClaims) this.claimsByHash.delete(hash);
    return expiredClaims.length;
  }

  private computeHash(url: ParsedUrl): string {
    return bytesToHex(sha256(utf8ToBytes(this.store.status.dedupeSalt + url.href)));
  }
}
