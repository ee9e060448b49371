import type { RE2JS } from 're2js';
import { TimeSlicer } from '../../core/async/TimeSlicer';
import { compileIndicatorRegex } from '../../core/ioc/compileIndicatorRegex';
import { createIocFinding } from '../../core/ioc/matching/createIocFinding';
import { listLookupKeys } from '../../core/ioc/matching/matchKeys';
import type { Finding, IocMatchLocation } from '../../core/model/finding';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { findMatchCandidates, hasEnabledEntries } from '../../database/iocMatchRepository';
import type { ServiceContext } from '../ServiceContext';

export interface IocTarget {
  url: ParsedUrl;
  location: IocMatchLocation;
}

export class IocMatcher {
  private regexesByPattern = new Map<string, RE2JS>();

  constructor(private readonly context: ServiceContext) {}

  /** One high finding, forcing Malicious, for each enabled entry, about the first target that it matches. */
  async findIocFindings(targets: IocTarget[]): Promise<Finding[]> {
    const targetsByKey = new Map<string, IocTarget>();
    const candidates = await this.context.database.read(async (session) => {
      if (targets.length === 0 || !(await hasEnabledEntries(session))) return [];
      for (const target of targets) {
        for (const key of listLookupKeys(target.url))
          if (!targetsByKey.has(key)) targetsByKey.set(key, target);
      }
      return findMatchCandidates(session, [...targetsByKey.keys()]);
    });
    const patterns = candidates
      .filter(({ entryType }) => entryType === 'regex')
      .map(({ entryValue }) => entryValue);
    const targetsByPattern = await this.matchPatterns(new Set(patterns), targets);

    const matches = candidates.flatMap(({ matchKey, ...entry }) => {
      const target =
        entry.entryType === 'regex' ? targetsByPattern.get(entry.entryValue) : targetsByKey.get(matchKey);
      return target ? [{ entry, target }] : [];
    });
    return matches
      .sort((first, second) => targets.indexOf(first.target) - targets.indexOf(second.target))
      .map(({ entry, target }) => createIocFinding({ ...entry, location: target.location }, target.url.href));
  }

  /** Maps each pattern to the first target that it matches. Only `patterns` stay compiled afterwards. */
  private async matchPatterns(patterns: Set<string>, targets: IocTarget[]): Promise<Map<string, IocTarget>> {
    const targetsByPattern = new Map<string, IocTarget>();
    const regexesByPattern = new Map<string, RE2JS>();
    const slicer = new TimeSlicer();
    for (const pattern of patterns) {
      const regex = this.regexesByPattern.get(pattern) ?? compileIndicatorRegex(pattern);
      regexesByPattern.set(pattern, regex);
      for (const target of targets) {
        if (slicer.isYieldDue()) await slicer.yieldNow();
        if (!regex.test(target.url.href)) continue;
        targetsByPattern.set(pattern, target);
        break;
      }
    }
    this.regexesByPattern = regexesByPattern;
    return targetsByPattern;
  }
}
