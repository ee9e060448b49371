// Usage: npm run evaluate -- CORPUS_DIRECTORY
// Prints the table of docs/detection.md, then the staticScan benchmark.
import { readCorpus } from '../train/corpus';
import { formatTable } from './Measure';
import { measureAccuracy } from './measureAccuracy';
import { measureThroughput, printLatency } from './measureSpeed';

const corpusDirectory = process.argv[2];
if (!corpusDirectory) {
  console.error('Usage: npm run evaluate -- CORPUS_DIRECTORY');
  process.exit(2);
}

const corpus = readCorpus(corpusDirectory);
// Measured first, before the training data fills the heap.
const throughput = measureThroughput(corpus.testRows);
console.log(`${formatTable([...measureAccuracy(corpus), throughput])}\n`);
printLatency();
