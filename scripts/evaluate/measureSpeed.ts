import { spawnSync } from 'node:child_process';
import { formatNumber } from '../../src/core/text/formatCount';
import type { CorpusRow } from '../train/corpus';
import type { Measure } from './Measure';
import { compareScanRates, MIN_SPEED_RATIO } from './scanSpeed';

export function measureThroughput(rows: CorpusRow[]): Measure {
  const { scanRate, peerRate } = compareScanRates(rows.map((row) => row.url.input));
  const ratio = scanRate / peerRate;
  return {
    name: 'Static scans a second, in Node',
    result: `${formatNumber(Math.round(scanRate))}, ${ratio.toFixed(1)}× eth-phishing-detect (${formatNumber(Math.round(peerRate))})`,
    target: { text: `≥ ${MIN_SPEED_RATIO}×`, isMet: ratio >= MIN_SPEED_RATIO },
  };
}

/** Latency needs a fresh `node --jitless` process, which the benchmark runner provides. */
export function printLatency(): void {
  spawnSync('npm', ['run', '--silent', 'benchmark', '--', 'staticScan'], { stdio: 'inherit' });
}
