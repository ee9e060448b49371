import { getBundledModel, type Model } from '../../src/core/classifier/model';
import type { Verdict } from '../../src/core/model/scan';
import { createStaticRules } from '../../src/core/rules';
import { evaluateRules } from '../../src/core/rules/evaluateStaticRules';
import { assessFindings } from '../../src/core/scoring/assessFindings';
import { isFlaggedVerdict } from '../../src/core/scoring/displayedVerdict';
import { formatNumber } from '../../src/core/text/formatCount';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import heldOutMessageLinks from '../../test/fixtures/heldOutMessageLinks.json';
import type { Corpus, CorpusRow } from '../train/corpus';
import { prepareTrainingRows, trainModel } from '../train/trainModel';
import type { Measure } from './Measure';

const MIN_PERCENT_BY_SOURCE: Record<string, number> = { 'phishing-jpcert': 80, 'phishing-phishtank': 72 };
const MIN_LEFT_OUT_PERCENT = 55;
const MAX_POOLED_PERCENT = 1;
const MAX_SOURCE_PERCENT = 2;
const MAX_MALICIOUS_PERCENT = 0.1;

type Bound = { min: number } | { max: number } | undefined;

function listVerdicts(rows: Pick<CorpusRow, 'url'>[], model: Model): Verdict[] {
  const rules = createStaticRules(() => model);
  return rows.map(({ url }) => assessFindings(evaluateRules(url, rules).findings).verdict);
}

function describeShare(name: string, outcomes: boolean[], bound: Bound): Measure {
  const count = outcomes.filter(Boolean).length;
  const percent = (100 * count) / outcomes.length;
  const result = `${percent.toFixed(percent < 10 ? 2 : 1)}% (${formatNumber(count)} of ${formatNumber(outcomes.length)})`;
  if (!bound) return { name, result };
  return 'min' in bound
    ? { name, result, target: { text: `≥ ${bound.min}%`, isMet: percent >= bound.min } }
    : { name, result, target: { text: `≤ ${bound.max}%`, isMet: percent <= bound.max } };
}

function measureFlagged(name: string, rows: Pick<CorpusRow, 'url'>[], model: Model, bound: Bound): Measure {
  return describeShare(name, listVerdicts(rows, model).map(isFlaggedVerdict), bound);
}

function groupBySource(rows: CorpusRow[]): [source: string, rows: CorpusRow[]][] {
  const sources = [...new Set(rows.map((row) => row.source))];
  return sources.map((source) => [source, rows.filter((row) => row.source === source)]);
}

/** Trains and tunes a new model without each phishing source in turn, and tests it on that source. */
function measureLeftOutSources({ developmentRows, testRows }: Corpus): Measure[] {
  const phishingGroups = groupBySource(testRows.filter((row) => row.isPhishing));
  if (phishingGroups.length < 2) return [];
  const trainingRows = prepareTrainingRows(developmentRows);
  return phishingGroups.map(([source, rows]) => {
    const { model } = trainModel(trainingRows.filter((row) => row.source !== source));
    return measureFlagged(`${source} flagged when left out of training`, rows, model, {
      min: MIN_LEFT_OUT_PERCENT,
    });
  });
}

/** Every source is measured on the test fold, with the bundled weights except where a source is left out. */
export function measureAccuracy(corpus: Corpus): Measure[] {
  const model = getBundledModel();
  const phishingRows = corpus.testRows.filter((row) => row.isPhishing);
  const benignRows = corpus.testRows.filter((row) => !row.isPhishing);
  const messageRows = heldOutMessageLinks.flatMap((link) => normalizeUrl(link) ?? []).map((url) => ({ url }));
  const benignVerdicts = listVerdicts(benignRows, model);
  return [
    ...groupBySource(phishingRows).map(([source, rows]) => {
      const min = MIN_PERCENT_BY_SOURCE[source];
      return measureFlagged(`${source} flagged`, rows, model, min === undefined ? undefined : { min });
    }),
    ...measureLeftOutSources(corpus),
    describeShare('Benign flagged, pooled', benignVerdicts.map(isFlaggedVerdict), {
      max: MAX_POOLED_PERCENT,
    }),
    ...groupBySource(benignRows).map(([source, rows]) =>
      measureFlagged(`${source} flagged`, rows, model, { max: MAX_SOURCE_PERCENT }),
    ),
    describeShare(
      'Benign called Malicious',
      benignVerdicts.map((verdict) => verdict === 'malicious'),
      { max: MAX_MALICIOUS_PERCENT },
    ),
    measureFlagged('Held-out ordinary message links flagged', messageRows, model, undefined),
  ];
}
