import { parseUrl } from '../../url/parseUrl';
import { getScriptSources } from './getScriptSources';

function getSources(pageUrl, ...scriptUrls) {
  return getScriptSources(
    parseUrl(pageUrl),
    scriptUrls.map((url) => `<script src="${url}"></script>`).join(''),
  );
}

test('allows the page’s origin', () => {
  expect(getSources('http://news.example:8080/today')).toEqual(['http://news.example:8080']);
});

test('allows the same-site hosts that script tags name, over https only', () => {
  expect(
    getSources('http://www.news.example/', '//static.news.example/a.js', 'http://lan.news.example/b.js'),
  ).toEqual(['http://www.news.example', 'https://static.news.example']);
});

test('allows at most 8 sibling hosts', () => {
  const scriptUrls = Array.from({ length: 50 }, (_, index) => `https://host${index}.news.example/a.js`);
  expect(getSources('https://news.example/', ...scriptUrls)).toHaveLength(1 + 8);
});

test.each([
  ['a third party', 'https://news.example', 'https://tracker.example/a.js'],
  ['a host that only starts like the site', 'https://news.example', 'https://news.example.evil.test/a.js'],
  ['another customer of the hosting provider', 'https://mine.pages.dev', 'https://theirs.pages.dev/a.js'],
  [
    'another customer of a provider without a public suffix',
    'https://mine.weebly.com',
    'https://theirs.weebly.com/a.js',
  ],
  ['a shared host of the same site', 'https://www.google.com', 'https://drive.google.com/a.js'],
])('does not allow %s', (_, origin, scriptUrl) => {
  expect(getSources(origin, scriptUrl)).toEqual([origin]);
});

test('allows only the page’s directory on a shared host', () => {
  expect(getSources('https://storage.googleapis.com/bucket/index.html')).toEqual([
    'https://storage.googleapis.com/bucket/',
  ]);
});

test.each([
  'http://localhost:8081/',
  'http://127.0.0.1/',
  'http://192.168.1.1/',
  'http://printer.local/',
  'https://www.amazonaws.com/',
  'https://storage.googleapis.com/index.html',
  'https://storage.googleapis.com/a;connect-src/index.html',
  'https://*.news.example/',
  'https://a;frame-src.news.example/',
  'https://a",b.news.example/',
])('allows nothing for %s', (pageUrl) => {
  expect(getSources(pageUrl)).toEqual([]);
});
