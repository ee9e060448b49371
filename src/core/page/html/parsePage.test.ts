import fc from 'fast-check';
import { Parser } from 'htmlparser2';
import { parseUrl } from '../../url/parseUrl';
import { decodeHtml, parsePage } from './parsePage';

function parseHtml(html) {
  return parsePage(html, parseUrl('https://a.test/dir/page'));
}

async function listResources(html) {
  const { resources } = await parseHtml(html);
  return resources.listResources().map(({ kind, url }) => `${kind} ${url.href}`);
}

test('scripts, frames and pixels resolve against the base URL', async () => {
  const html = `<base href="https://b.test/x/"><SCRIPT SRC=a.js?a=1&amp;b=2></SCRIPT><iframe src='/f'></iframe>
    <noscript><img src="//c.test/p.gif"></noscript><img src="own.png">`;

  expect(await listResources(html)).toEqual([
    'script https://b.test/x/a.js?a=1&b=2',
    'frame https://b.test/f',
    'image https://c.test/p.gif',
  ]);
});

test.each([
  ['a comment', '<!-- <iframe src=/f> -->'],
  ['an attribute', '<div title="> <iframe src=/f>">'],
  ['a script', '<script>var a = "<iframe src=/f>"</script>'],
  ['a textarea', '<textarea><iframe src=/f></textarea>'],
])('a tag inside %s is text', async (_name, html) => {
  expect(await listResources(html)).toEqual([]);
});

test.each([
  '<div title="<!--">',
  "<p a=b'c>",
  '<p ="a>',
  '<!-->',
  '<!-- a --!>',
  '<svg><title/></svg>',
  '1 < 2',
])('%s does not hide the next tag', async (prefix) => {
  expect(await listResources(`${prefix}<iframe src=/f>`)).toEqual(['frame https://a.test/f']);
});

test('the tag scanner finds the same images as htmlparser2 alone', async () => {
  const pieces = [
    '<p ',
    '<b>',
    '</p',
    '>',
    '"',
    "'",
    ' a=',
    '=',
    '/',
    ' ',
    'x',
    '<!--',
    '-->',
    '<style>',
    '</style>',
  ];
  const pieceList = fc.array(fc.constantFrom(...pieces, 'IMAGE'), { maxLength: 14 });
  const property = fc.asyncProperty(pieceList, async (parts) => {
    // htmlparser2 ends an end tag at the first ">", where browsers also honour quotes.
    const html = parts
      .map((part, index) => (part === 'IMAGE' ? `<img src=//i${index}.test/a >` : part))
      .join('')
      .replaceAll('</p', '</p>');
    const expectedResources = [];
    new Parser({
      onopentag: (name, { src }) => name === 'img' && expectedResources.push(`image https:${src}`),
    }).end(html);

    expect(await listResources(html)).toEqual(expectedResources);
  });
  await fc.assert(property, { seed: 5, numRuns: 3000 });
});

test.each([
  [
    "(function(w,d,s,l,i){var j=d.createElement(s);j.src='https://www.googletagmanager.com/gtm.js?id='+i})()",
    'https://www.googletagmanager.com/gtm.js?id=',
  ],
  [
    "!function(b,e,v){t=b.createElement(e);t.src=v}(document,'script','//connect.facebook.net/en_US/fbevents.js')",
    'https://connect.facebook.net/en_US/fbevents.js',
  ],
  ['t=l.createElement(r);t.src="https://www.clarity.ms/tag/"+i', 'https://www.clarity.ms/tag/'],
])('the snippet %s loads a script', async (code, expectedUrl) => {
  expect(await listResources(`<script>${code}</script>`)).toEqual([`script ${expectedUrl}`]);
});

test('a profile link in a script is no resource', async () => {
  const html = '<script>a=document.createElement("a");a.href="https://www.facebook.com/shop"</script>';

  expect(await listResources(html)).toEqual([]);
});

test('fields belong to their form, and other inputs to the page', async () => {
  const { forms } = await parseHtml(
    '<form action="save"><div></div></div><input type=PASSWORD><input type=hidden></form><input name=q>',
  );

  expect(forms).toMatchObject([
    { actionUrl: 'https://a.test/dir/page', fields: [{ name: 'q' }] },
    { actionUrl: 'https://a.test/dir/save', fields: [{ type: 'password' }] },
  ]);
});

test('the title, headings and logos are read as text', async () => {
  const page = await parseHtml(`<title>\n Tom &amp; Co </title><meta property="og:site_name" content="Tom">
    <img src=logo.png alt="Tom logo"><img src=a.png alt=Photo><h1>Sign<br><b>in</b></h1><svg><title>Icon</title></svg>`);

  expect(page).toMatchObject({ title: 'Tom & Co', identityTexts: ['Tom', 'Tom logo', 'Sign in'] });
});

test('an inline image of a megabyte keeps the attributes after it', async () => {
  const page = await parseHtml(`<img src="data:image/png;base64,${'A'.repeat(1_000_000)}" alt="Shop logo">`);

  expect(page.identityTexts).toEqual(['Shop logo']);
});

test.each([
  ['hex identifiers', 'var _0x1a2b=_0x3c4d(_0x5e6f);'.repeat(30), true],
  ['an encoded page', `document.write(unescape('${'%3C%70%3E'.repeat(100)}'))`, true],
  ['escaped letters', `var a="${'\\x65\\x76\\x61\\x6c'.repeat(100)}"`, true],
  ['punctuation only', '(![]+[])[+!+[]]+'.repeat(40), true],
  ['minified code', 'function a(e,t){return e&&t?e[t]:void 0}'.repeat(500), false],
  ['escaped JSON', `var a="${'\\u003cb\\u003e\\x22\\x3d'.repeat(400)}"`, false],
  ['a base64 asset', `var a=atob("${'QUJD'.repeat(1000)}")`, false],
])('obfuscation is judged correctly for %s', async (_name, code, expected) => {
  expect((await parseHtml(`<script>${code}</script>`)).hasObfuscatedScript).toBe(expected);
});

test('a character that spans two decoding chunks survives', async () => {
  const text = `a${'é'.repeat(40_000)}`;

  expect(await decodeHtml(new TextEncoder().encode(text))).toBe(text);
});
