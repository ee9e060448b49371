import { extractFeatures, isClassifiable } from '../../src/core/classifier/extractFeatures';
import type { FeatureVector } from '../../src/core/classifier/FeatureVector';
import { computeLogit, WEIGHT_OFFSET, type Model } from '../../src/core/classifier/model';
import { createStaticRules } from '../../src/core/rules';
import { analyzeUrl } from '../../src/core/rules/analysis/analyzeUrl';
import { evaluateRules } from '../../src/core/rules/evaluateStaticRules';
import { assessFindings } from '../../src/core/scoring/assessFindings';
import { DEVELOPMENT_FOLDS, type CorpusRow } from './corpus';
import { fitLogisticRegression } from './fitLogisticRegression';
import { synthesizeHackedSiteLinks } from './synthesizeHackedSiteLinks';
import { synthesizeMessageLinks } from './synthesizeMessageLinks';

/** For the rules and the classifier together. The product's bound is 1%; the rest is margin for unseen links. */
const TARGET_FALSE_POSITIVE_RATE = 0.0072;
const SYNTHETIC_LINK_COUNT = 14_000;
const MAX_QUANTIZED_WEIGHT = 127;

/** Small sources count for more, so that the large ones do not outweigh them. Every other source counts as 1. */
const IMPORTANCE_BY_SOURCE: Record<string, number> = {
  'phishing-phishtank': 4,
  'benign-accountpages': 2,
  'benign-hannousse': 2,
};
const SYNTHETIC_PHISHING_IMPORTANCE = 1.5;
const SYNTHETIC_BENIGN_IMPORTANCE = 0.5;

export interface TrainingRow extends CorpusRow {
  /** Undefined for a URL that the classifier does not judge. */
  features: FeatureVector | undefined;
  isFlaggedByRules: boolean;
}

export interface TrainingResult {
  model: Model;
  /** The share of each source that is flagged while its domains are the tuning fold. */
  flaggedRatesBySource: Map<string, number>;
}

/** Adds the synthetic links, and computes everything that does not depend on the weights. */
export function prepareTrainingRows(
  developmentRows: CorpusRow[],
  syntheticLinkCount: number = SYNTHETIC_LINK_COUNT,
): TrainingRow[] {
  const rules = createStaticRules(null);
  const rows = [
    ...developmentRows,
    ...synthesizeMessageLinks(developmentRows, syntheticLinkCount),
    ...synthesizeHackedSiteLinks(developmentRows),
  ];
  return rows.map((row) => {
    const link = analyzeUrl(row.url);
    return {
      ...row,
      features: isClassifiable(link) ? extractFeatures(link) : undefined,
      isFlaggedByRules: assessFindings(evaluateRules(row.url, rules).findings).verdict !== 'safe',
    };
  });
}

function getImportance({ source, isPhishing, isSynthetic }: TrainingRow): number {
  if (isSynthetic) return isPhishing ? SYNTHETIC_PHISHING_IMPORTANCE : SYNTHETIC_BENIGN_IMPORTANCE;
  return IMPORTANCE_BY_SOURCE[source] ?? 1;
}

function fitQuantizedModel(rows: TrainingRow[], threshold: number): Model {
  const weights = fitLogisticRegression(
    rows.flatMap((row) =>
      row.features
        ? { features: row.features, isPhishing: row.isPhishing, importance: getImportance(row) }
        : [],
    ),
  );
  const scale =
    weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0) / MAX_QUANTIZED_WEIGHT;
  const bytes = Uint8Array.from(weights, (weight) => Math.round(weight / scale) + WEIGHT_OFFSET);
  return { weights: Buffer.from(bytes).toString('latin1'), scale, threshold };
}

function scoreRow(model: Model, { features, isFlaggedByRules }: TrainingRow): number {
  if (isFlaggedByRules) return Infinity;
  return features ? computeLogit(model, features) : -Infinity;
}

/** Scores each fold with a model trained on the other folds, so that no row is scored by weights that saw its domain. */
function crossValidate(rows: TrainingRow[]): { row: TrainingRow; logit: number }[] {
  return DEVELOPMENT_FOLDS.flatMap((tuningFold) => {
    const model = fitQuantizedModel(
      rows.filter((row) => row.fold !== tuningFold),
      0,
    );
    return rows
      .filter((row) => row.fold === tuningFold && !row.isSynthetic)
      .map((row) => ({ row, logit: scoreRow(model, row) }));
  });
}

export function trainModel(rows: TrainingRow[]): TrainingResult {
  const scoredRows = crossValidate(rows);
  const benignLogits = Float64Array.from(
    scoredRows.filter(({ row }) => !row.isPhishing),
    ({ logit }) => logit,
  )
    .sort()
    .reverse();
  const threshold = benignLogits[Math.floor(benignLogits.length * TARGET_FALSE_POSITIVE_RATE)] ?? NaN;
  if (!Number.isFinite(threshold)) {
    throw new Error(
      `No threshold gives a false-positive rate of ${TARGET_FALSE_POSITIVE_RATE} on ${benignLogits.length} benign rows.`,
    );
  }

  const flaggedRatesBySource = new Map<string, number>();
  for (const source of [...new Set(scoredRows.map(({ row }) => row.source))].sort()) {
    const sourceRows = scoredRows.filter(({ row }) => row.source === source);
    flaggedRatesBySource.set(
      source,
      sourceRows.filter(({ logit }) => logit > threshold).length / sourceRows.length,
    );
  }
  return { model: fitQuantizedModel(rows, threshold), flaggedRatesBySource };
}
