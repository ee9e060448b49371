import type { ParsedUrl } from '../url/ParsedUrl';
import { createLazyValue } from './createLazyValue';
import { removeWwwLabel } from './hostnames';

const getShorteners = createLazyValue(
  () =>
    new Set<string>([
      ...require('../../../assets/data/shorteners.json'),
      ...require('../../../assets/data/generated/shorteners.json'),
    ]),
);

export function isShortener(url: ParsedUrl): boolean {
  return getShorteners().has(removeWwwLabel(url.hostname));
}
