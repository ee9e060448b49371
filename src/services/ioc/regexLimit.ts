import { MAX_REGEX_COUNT } from '../../core/ioc/limits';
import type { Indicator } from '../../core/model/ioc';
import { formatNumber } from '../../core/text/formatCount';
import type { Session } from '../../database/Database';
import { countRegexEntries } from '../../database/iocMatchRepository';
import { UserFacingError } from '../UserFacingError';

/** Call it at the end of a transaction that adds entries, which it then rolls back, or before one with `addedCount`. */
export async function assertRegexLimit(session: Session, addedCount: number = 0): Promise<void> {
  const regexCount = (await countRegexEntries(session)) + addedCount;
  if (regexCount <= MAX_REGEX_COUNT) return;
  throw new UserFacingError(
    `That would make ${formatNumber(regexCount)} regexes. The limit is ${MAX_REGEX_COUNT} across all your lists, so that scans stay fast.`,
  );
}

export function countRegexes(indicators: Indicator[]): number {
  return indicators.filter(({ type }) => type === 'regex').length;
}
