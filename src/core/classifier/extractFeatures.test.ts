import { analyzeUrl } from '../rules/analysis/analyzeUrl';
import { normalizeUrl } from '../url/normalizeUrl';
import { extractFeatures } from './extractFeatures';
import { WEIGHT_COUNT } from './FeatureVector';
import { computeLogit, getBundledModel } from './model';

function getFeatures(link) {
  return extractFeatures(analyzeUrl(normalizeUrl(link)));
}

test('the scheme and a leading www are not features', () => {
  expect(getFeatures('http://www.garden-shop.org/tools')).toEqual(
    getFeatures('https://garden-shop.org/tools'),
  );
});

test('the number of features is bounded', () => {
  const link = `https://${'ab-1.'.repeat(100)}org/${'cd-2/'.repeat(1000)}?${'e=3&'.repeat(1000)}`;

  expect(getFeatures(link).indexes.length).toBeLessThan(1000);
});

test.each(['https://a.org', 'https://1.org//', 'https://a.org/?=&', 'https://ipfs.io/%ff'])(
  'the logit of %s is finite',
  (link) => {
    expect(Number.isFinite(computeLogit(getBundledModel(), getFeatures(link)))).toBe(true);
  },
);

test('the bundled model has one byte for each weight', () => {
  expect(getBundledModel().weights).toHaveLength(WEIGHT_COUNT);
});
