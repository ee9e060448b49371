import checkDomain from 'eth-phishing-detect';
import { evaluateStaticRules } from '../../src/core/rules/evaluateStaticRules';
import { assessFindings } from '../../src/core/scoring/assessFindings';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';

export const MIN_SPEED_RATIO = 2;
const ROUND_COUNT = 3;

/** A whole static scan, from text to verdict. */
export function scanText(text: string): void {
  const url = normalizeUrl(text);
  if (url) assessFindings(evaluateStaticRules(url).findings);
}

/** Uses processor time, which other programs on the machine disturb less than elapsed time. */
function measureRate(inputs: string[], operation: (input: string) => unknown): number {
  const startUsage = process.cpuUsage();
  for (const input of inputs) operation(input);
  const { user, system } = process.cpuUsage(startUsage);
  return inputs.length / ((user + system) / 1e6);
}

/** Scans a second, the best of several alternating rounds. The peer is given hostnames that are already parsed. */
export function compareScanRates(texts: string[]): { scanRate: number; peerRate: number } {
  const hostnames = texts.flatMap((text) => normalizeUrl(text)?.hostname ?? []);
  let scanRate = 0;
  let peerRate = 0;
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    scanRate = Math.max(scanRate, measureRate(texts, scanText));
    peerRate = Math.max(peerRate, measureRate(hostnames, checkDomain));
  }
  return { scanRate, peerRate };
}
