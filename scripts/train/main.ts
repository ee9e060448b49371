// Usage: npm run train -- CORPUS_DIRECTORY
// Writes the classifier's weights and threshold. The test fold is not used.
import { writeGeneratedData } from '../generateData/writeGeneratedData';
import { readCorpus } from './corpus';
import { prepareTrainingRows, trainModel } from './trainModel';

const corpusDirectory = process.argv[2];
if (!corpusDirectory) {
  console.error('Usage: npm run train -- CORPUS_DIRECTORY');
  process.exit(2);
}

const { model, flaggedRatesBySource } = trainModel(
  prepareTrainingRows(readCorpus(corpusDirectory).developmentRows),
);
writeGeneratedData('classifier', { ...model, weights: btoa(model.weights) });

console.log('Flagged in cross-validation:');
for (const [source, rate] of flaggedRatesBySource)
  console.log(`  ${source.padEnd(28)}${(100 * rate).toFixed(2).padStart(6)}%`);
