import { createLazyValue } from './createLazyValue';

interface Keywords {
  /** Words that make a site's name look like an account page: `login`, `verify`. */
  credential: Set<string>;
  /** The credential words, and words that matter only beside a brand: `support`, `parcel`. */
  all: Set<string>;
  /** The credential words that are worth noting in a path. */
  path: Set<string>;
  /** Matches the stems of lure words in several languages, anywhere in a text. Only the classifier uses it. */
  stemPattern: RegExp;
}

export const getKeywords = createLazyValue((): Keywords => {
  const lists: Record<
    'credential' | 'context' | 'path' | 'stems',
    string[]
  > = require('../../../assets/data/keywords.json');
  return {
    credential: new Set(lists.credential),
    all: new Set([...lists.credential, ...lists.context]),
    path: new Set(lists.path),
    stemPattern: new RegExp(lists.stems.join('|'), 'g'),
  };
});
