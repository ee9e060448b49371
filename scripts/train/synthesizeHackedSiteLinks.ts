// Most phishing rows have a suspicious host, so a model learns little from their paths and misses the same kit on
// a hacked site. These examples put the kits' paths on benign training hosts.
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import { DEVELOPMENT_FOLDS, type CorpusRow } from './corpus';
import { createRandom } from './createRandom';

const SEED = 3;
/** A page at least one directory deep. A shorter path, such as `/login`, is no evidence without its host. */
const KIT_PATH_PATTERN = /^\/[^/]+\/.*(?:\/|\.php|\.html?)$/;

/** Each link keeps the source and fold of its path, so that it is left out whenever that row is. */
export function synthesizeHackedSiteLinks(rows: CorpusRow[]): CorpusRow[] {
  const random = createRandom(SEED);
  return DEVELOPMENT_FOLDS.flatMap((fold) => {
    const siteRows = rows.filter((row) => row.fold === fold && !row.url.isPrivateSuffix);
    const benignRows = siteRows.filter((row) => !row.isPhishing);
    return siteRows
      .filter((row) => row.isPhishing && KIT_PATH_PATTERN.test(row.url.pathname))
      .flatMap((row) => {
        const { hostname } = random.pickItem(benignRows).url;
        const url = normalizeUrl(`https://${hostname}${row.url.pathname}${row.url.search}`);
        return url ? [{ ...row, url, isSynthetic: true }] : [];
      });
  });
}
