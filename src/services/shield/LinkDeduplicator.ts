import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Verdict } from '../../core/model/scan';
import type { SeenLink } from '../../core/model/shield';
import { isWorseVerdict } from '../../core/scoring/displayedVerdict';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import type { Session } from '../../database/Database';
import {
  deleteSeenLink,
  deleteSeenLinksBefore,
  listSeenLinks,
  saveSeenLink,
} from '../../database/shieldActivityRepository';
import type { ServiceContext } from '../ServiceContext';
import type { ShieldStore } from './ShieldStore';

export const DEDUPE_WINDOW_MS = 10 * 60_000;

/**
 * Remembers recent links as salted SHA-256 hashes, so a sender cannot craft a link that collides with
 * another. Claims are decided in memory, which makes them atomic; the table carries them over a restart.
 */
export class LinkDeduplicator {
  /** In order of `seenAt`. */
  private seenLinksByHash = new Map<string, SeenLink>();

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ShieldStore,
  ) {}

  async load(): Promise<void> {
    const seenLinks = await this.context.database.read(listSeenLinks);
    this.seenLinksByHash = new Map(seenLinks.map((seenLink) => [seenLink.hash, seenLink]));
  }

  /** Null for a duplicate. A link whose verdict is worse than when it was last seen is no duplicate. */
  claimLink(url: ParsedUrl, verdict: Verdict): SeenLink | null {
    const now = this.context.clock.now();
    const hash = bytesToHex(sha256(this.store.status.dedupeSalt + url.href));
    const previous = this.seenLinksByHash.get(hash);
    // The absolute value keeps a clock that was set back from extending the window.
    const isRecent = previous && Math.abs(now - previous.seenAt) < DEDUPE_WINDOW_MS;
    if (isRecent && !isWorseVerdict(verdict, previous.verdict)) return null;

    const claim = { hash, verdict, seenAt: now };
    this.seenLinksByHash.delete(hash);
    this.seenLinksByHash.set(hash, claim);
    return claim;
  }

  async saveClaim(session: Session, claim: SeenLink): Promise<void> {
    await saveSeenLink(session, claim);
    await this.deleteExpiredClaims(session);
  }

  /** Lets the link alert again, after its alert could not be presented. */
  async releaseClaim({ hash }: SeenLink): Promise<void> {
    this.seenLinksByHash.delete(hash);
    await this.context.database.write((session) => deleteSeenLink(session, hash), { shouldNotify: false });
  }

  async deleteExpiredClaims(session: Session): Promise<void> {
    const cutoff = this.context.clock.now() - DEDUPE_WINDOW_MS;
    const previousSize = this.seenLinksByHash.size;
    for (const { hash, seenAt } of this.seenLinksByHash.values()) {
      if (seenAt >= cutoff) break;
      this.seenLinksByHash.delete(hash);
    }
    if (this.seenLinksByHash.size < previousSize) await deleteSeenLinksBefore(session, cutoff);
  }
}
