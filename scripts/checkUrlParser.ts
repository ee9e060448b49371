// Usage: npx tsx scripts/checkUrlParser.ts PATH/urltestdata.json
// Compares parseUrl with the URL Standard's test data, url/resources/urltestdata.json in web-platform-tests.
import { readFileSync } from 'node:fs';
import { parseUrl } from '../src/core/url/parseUrl';

interface StandardCase {
  input: string;
  base: string | null;
  /** Absent if parsing must fail. */
  href?: string;
}

/** Null for a URL that is invalid or not http or https. */
function getExpectedHref({ href }: StandardCase): string | null {
  return href && /^https?:/.test(href) ? href : null;
}

const [dataPath] = process.argv.slice(2);
if (!dataPath) {
  console.error('Usage: npx tsx scripts/checkUrlParser.ts PATH/urltestdata.json');
  process.exit(1);
}

// Strings in the file are comments.
const entries: (StandardCase | string)[] = JSON.parse(readFileSync(dataPath, 'utf8'));
const cases = entries.filter((entry) => typeof entry !== 'string');
let agreementCount = 0;
for (const standardCase of cases) {
  const expectedHref = getExpectedHref(standardCase);
  const actualHref = parseUrl(standardCase.input, standardCase.base ?? undefined)?.href ?? null;
  if (actualHref === expectedHref) agreementCount += 1;
  else
    console.log(
      JSON.stringify({ input: standardCase.input, base: standardCase.base, expectedHref, actualHref }),
    );
}
const webUrlCount = cases.filter(getExpectedHref).length;
console.log(
  `${agreementCount} of ${cases.length} cases agree (${webUrlCount} web URLs; the rest must be rejected).`,
);
if (agreementCount < cases.length) process.exitCode = 1;
