import type { RE2JS } from 're2js';
import { TimeSlicer } from '../../async/TimeSlicer';
import { compileIndicatorRegex } from '../compileIndicatorRegex';
import { MAX_REGEX_STEP_COUNT, REGEX_TIME_BUDGET_MS } from '../limits';
import { listRequiredLiterals } from './listRequiredLiterals';

/** Both map a pattern to an index into `hrefs`. A pattern is in at most one of them. */
export interface RegexMatches {
  /** The first URL that the pattern matches. */
  matchedIndexes: Map<string, number>;
  /** The first URL that the pattern could match but was not run on, because of a limit. */
  skippedIndexes: Map<string, number>;
}

interface CachedPattern {
  pattern: string;
  literals: string[];
  /** Compiled for the first URL that has all of `literals`. */
  regex?: RE2JS;
}

/** Runs regex entries on URLs in bounded time, and reports what it had to leave out. */
export class RegexMatcher {
  private cache = new Map<string, CachedPattern>();

  /** Earlier `hrefs` get the time budget first. Only `patterns` stay compiled afterwards. */
  async matchPatterns(patterns: string[], hrefs: string[]): Promise<RegexMatches> {
    this.cache = new Map(patterns.map((pattern) => [pattern, this.getCachedPattern(pattern)]));
    const cachedPatterns = [...this.cache.values()];
    const matchedIndexes = new Map<string, number>();
    const skippedIndexes = new Map<string, number>();
    const slicer = new TimeSlicer();
    let remainingMs = REGEX_TIME_BUDGET_MS;

    for (const [index, href] of hrefs.entries()) {
      const lowercaseHref = href.toLowerCase();
      for (const cachedPattern of cachedPatterns) {
        const { pattern, literals } = cachedPattern;
        if (matchedIndexes.has(pattern)) continue;
        if (!literals.every((literal) => lowercaseHref.includes(literal))) continue;
        if (slicer.isYieldDue()) await slicer.yieldNow();
        const regex = remainingMs > 0 ? (cachedPattern.regex ??= compileIndicatorRegex(pattern)) : null;
        if (!regex || regex.programSize() * href.length > MAX_REGEX_STEP_COUNT) {
          if (!skippedIndexes.has(pattern)) skippedIndexes.set(pattern, index);
          continue;
        }
        const startTime = performance.now();
        if (regex.test(href)) {
          matchedIndexes.set(pattern, index);
          skippedIndexes.delete(pattern);
        }
        remainingMs -= performance.now() - startTime;
      }
    }
    return { matchedIndexes, skippedIndexes };
  }

  private getCachedPattern(pattern: string): CachedPattern {
    return this.cache.get(pattern) ?? { pattern, literals: listRequiredLiterals(pattern) };
  }
}
