import { createLazyValue } from '../data/createLazyValue';
import type { FeatureVector } from './FeatureVector';

/** A logistic regression with weights quantized to one byte each. */
export interface Model {
  /** One character for each weight: `(charCode - WEIGHT_OFFSET) * scale`. A binary string loads without a loop. */
  weights: string;
  scale: number;
  /** A logit above this is a finding. */
  threshold: number;
}

export const WEIGHT_OFFSET = 128;

/** The file holds the weights in base64. */
export const getBundledModel = createLazyValue((): Model => {
  const model: Model = require('../../../assets/data/generated/classifier.json');
  return { ...model, weights: atob(model.weights) };
});

export function computeLogit({ weights, scale }: Model, { indexes, values }: FeatureVector): number {
  let sum = 0;
  for (let featureIndex = 0; featureIndex < indexes.length; featureIndex += 1) {
    sum += (weights.charCodeAt(indexes[featureIndex]!) - WEIGHT_OFFSET) * values[featureIndex]!;
  }
  return sum * scale;
}
