import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { extractFeatures } from '../../src/core/classifier/extractFeatures';
import { computeLogit } from '../../src/core/classifier/model';
import { analyzeUrl } from '../../src/core/rules/analysis/analyzeUrl';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import { readCorpus } from './corpus';
import { synthesizeMessageLinks } from './synthesizeMessageLinks';
import { prepareTrainingRows, trainModel } from './trainModel';

const DOMAIN_COUNT = 200;

let corpus;
let trainingRows;

beforeAll(() => {
  const corpusDirectory = mkdtempSync(join(tmpdir(), 'corpus-'));
  const writeSource = (source, createLine) => {
    const lines = Array.from({ length: DOMAIN_COUNT }, (_, index) => createLine(index));
    writeFileSync(
      join(corpusDirectory, `${source}.txt`),
      [...lines, 'http://203.0.113.7/', 'not a link'].join('\r\n'),
    );
  };
  writeSource('benign-gardens', (index) => `https://www.garden${index}.org/roses`);
  writeSource('benign-blogs', (index) => `https://blog.garden${index}.org/tulips`);
  writeSource('phishing-kits', (index) => `https://zqx${index}.net/kit/panel.php`);
  corpus = readCorpus(corpusDirectory);
  rmSync(corpusDirectory, { recursive: true });
  trainingRows = prepareTrainingRows(corpus.developmentRows, 100);
});

test('IP hosts and invalid lines are left out', () => {
  expect(corpus.developmentRows.length + corpus.testRows.length).toBe(3 * DOMAIN_COUNT);
});

test('no test domain is used in training, not even by a synthetic link', () => {
  const trainingDomains = new Set(trainingRows.map((row) => row.url.registrableDomain));

  expect(corpus.testRows.length).toBeGreaterThan(0);
  expect(corpus.testRows.filter((row) => trainingDomains.has(row.url.registrableDomain))).toEqual([]);
});

test('synthetic links are the same on every run', () => {
  expect(synthesizeMessageLinks(corpus.developmentRows, 20)).toEqual(
    synthesizeMessageLinks(corpus.developmentRows, 20),
  );
});

test('training gives the same model on every run', () => {
  expect(trainModel(trainingRows).model).toEqual(trainModel(trainingRows).model);
});

test('the model ranks an unseen phishing link above an unseen benign one', () => {
  const { model } = trainModel(trainingRows);
  const getLogit = (link) => computeLogit(model, extractFeatures(analyzeUrl(normalizeUrl(link))));

  expect(getLogit('zqx999.net/kit/panel.php')).toBeGreaterThan(getLogit('garden999.org/roses'));
});

test('a synthetic link is in the fold of the domain whose name it repeats', () => {
  const getSiteName = (row) => /garden\d+(?=\.)/.exec(row.url.hostname)?.[0];
  const foldsBySiteName = new Map(corpus.developmentRows.map((row) => [getSiteName(row), row.fold]));
  const syntheticRows = trainingRows.filter((row) => row.isSynthetic && getSiteName(row));

  expect(syntheticRows.length).toBeGreaterThan(0);
  expect(syntheticRows.filter((row) => row.fold !== foldsBySiteName.get(getSiteName(row)))).toEqual([]);
});

test('leaving out a source also leaves out the synthetic links made from its paths', () => {
  const kitRows = trainingRows.filter((row) => row.url.pathname === '/kit/panel.php');

  expect(kitRows.some((row) => row.isSynthetic)).toBe(true);
  expect(new Set(kitRows.map((row) => row.source))).toEqual(new Set(['phishing-kits']));
});
