import { createIocFinding, createSkippedRegexFinding } from '../../core/ioc/matching/createIocFinding';
import { listLookupKeys } from '../../core/ioc/matching/matchKeys';
import { RegexMatcher } from '../../core/ioc/matching/RegexMatcher';
import type { Finding, IocMatch, IocMatchLocation } from '../../core/model/finding';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import {
  findMatchCandidates,
  hasEnabledEntries,
  type MatchCandidate,
} from '../../database/iocMatchRepository';
import type { ServiceContext } from '../ServiceContext';

export interface IocTarget {
  url: ParsedUrl;
  location: IocMatchLocation;
}

/** Up to this length, a skipped regex is due to a slow phone or slow regexes, and says nothing about the link. */
const MAX_UNPADDED_URL_LENGTH = 500;
/** Ordinary pages have hundreds of long resource URLs, so only these locations count as padded. */
const NAVIGATION_LOCATIONS: IocMatchLocation[] = ['link', 'embedded', 'redirect'];

export class IocMatcher {
  private readonly regexMatcher = new RegexMatcher();

  constructor(private readonly context: ServiceContext) {}

  /**
   * One finding of the category `ioc`, forcing Malicious, for each enabled entry, about the first target that
   * it matches. If a limit left regexes out, a last finding of another category says so.
   */
  async findIocFindings(targets: IocTarget[]): Promise<Finding[]> {
    const indexesByKey = new Map<string, number>();
    const candidates = await this.context.database.read(async (session) => {
      if (targets.length === 0 || !(await hasEnabledEntries(session))) return [];
      for (const [index, { url }] of targets.entries()) {
        for (const key of listLookupKeys(url)) if (!indexesByKey.has(key)) indexesByKey.set(key, index);
      }
      return findMatchCandidates(session, [...indexesByKey.keys()]);
    });
    const regexCandidates = candidates.filter(({ entryType }) => entryType === 'regex');
    const { matchedIndexes, skippedIndexes } = await this.regexMatcher.matchPatterns(
      regexCandidates.map(({ entryValue }) => entryValue),
      targets.map(({ url }) => url.href),
    );

    const findings = pairWithTargets(candidates, targets, ({ entryType, entryValue, matchKey }) =>
      entryType === 'regex' ? matchedIndexes.get(entryValue) : indexesByKey.get(matchKey),
    ).map(({ match, href }) => createIocFinding(match, href));
    const [skip] = pairWithTargets(regexCandidates, targets, ({ entryValue }) =>
      skippedIndexes.get(entryValue),
    );
    if (!skip) return findings;
    const canBePadded = targets.some(
      ({ url, location }) =>
        NAVIGATION_LOCATIONS.includes(location) && url.href.length > MAX_UNPADDED_URL_LENGTH,
    );
    return [...findings, createSkippedRegexFinding(skip.match, skippedIndexes.size, skip.href, canBePadded)];
  }
}

/** The candidates that have a target, in target order. */
function pairWithTargets(
  candidates: MatchCandidate[],
  targets: IocTarget[],
  getTargetIndex: (candidate: MatchCandidate) => number | undefined,
): { match: IocMatch; href: string }[] {
  return targets.flatMap(({ url, location }, index) =>
    candidates
      .filter((candidate) => getTargetIndex(candidate) === index)
      .map(({ matchKey: _matchKey, ...entry }) => ({ match: { ...entry, location }, href: url.href })),
  );
}
