import { WEIGHT_COUNT, type FeatureVector } from '../../src/core/classifier/FeatureVector';
import { createRandom } from './createRandom';

const SEED = 1;
const EPOCH_COUNT = 6;
/** The result is the mean of the weights after each of the last epochs, which evens out the order of examples. */
const AVERAGED_EPOCH_COUNT = 2;
const LEARNING_RATE = 0.15;
/** Keeps the first updates of a rare feature small, which acts as regularization. */
const INITIAL_SQUARED_GRADIENT = 0.02;
/** Most examples are soon fitted this well. Skipping their updates shortens training. */
const NEGLIGIBLE_ERROR = 0.001;

export interface Example {
  features: FeatureVector;
  isPhishing: boolean;
  /** How much the example counts in the loss. */
  importance: number;
}

function updateWeights(weights: Float64Array, squaredGradients: Float64Array, example: Example): void {
  const { indexes, values } = example.features;
  let logit = 0;
  for (let featureIndex = 0; featureIndex < indexes.length; featureIndex += 1) {
    logit += weights[indexes[featureIndex]!]! * values[featureIndex]!;
  }
  const error = example.importance * (1 / (1 + Math.exp(-logit)) - Number(example.isPhishing));
  if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
  for (let featureIndex = 0; featureIndex < indexes.length; featureIndex += 1) {
    const index = indexes[featureIndex]!;
    const gradient = error * values[featureIndex]!;
    squaredGradients[index]! += gradient * gradient;
    weights[index]! -= (LEARNING_RATE * gradient) / Math.sqrt(squaredGradients[index]!);
  }
}

/** Stochastic gradient descent with AdaGrad step sizes. */
export function fitLogisticRegression(examples: Example[]): Float64Array {
  const weights = new Float64Array(WEIGHT_COUNT);
  const averagedWeights = new Float64Array(WEIGHT_COUNT);
  const squaredGradients = new Float64Array(WEIGHT_COUNT).fill(INITIAL_SQUARED_GRADIENT);
  const random = createRandom(SEED);
  const shuffledExamples = [...examples];
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    random.shuffleItems(shuffledExamples);
    for (const example of shuffledExamples) updateWeights(weights, squaredGradients, example);
    if (epoch < EPOCH_COUNT - AVERAGED_EPOCH_COUNT) continue;
    weights.forEach((weight, index) => (averagedWeights[index]! += weight / AVERAGED_EPOCH_COUNT));
  }
  return averagedWeights;
}
