// A Bloom filter of common English words. It is smaller than the list, and needs no work to load.
import { createLazyValue } from '../data/createLazyValue';

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 9;
const INDEX_BIT_COUNT = 20;
/** One odd multiplier for each probe. With about 32,000 words, four probes give one false match in 6,000 lookups. */
const PROBE_MULTIPLIERS = [0x9e3779b1, 0x85ebca6b, 0xc2b2ae35, 0x27d4eb2f];
const HASH_MULTIPLIER = 131;

/** A binary string: eight bits in each character. */
const getFilter = createLazyValue(() => atob(require('../../../assets/data/generated/wordFilter.json')));

function extendWordHash(wordHash: number, charCode: number): number {
  return (Math.imul(wordHash, HASH_MULTIPLIER) + charCode) | 0;
}

function getBitIndex(wordHash: number, probeMultiplier: number): number {
  return Math.imul(wordHash, probeMultiplier) >>> (32 - INDEX_BIT_COUNT);
}

function hasWordHash(filter: string, wordHash: number): boolean {
  for (let probe = 0; probe < PROBE_MULTIPLIERS.length; probe += 1) {
    const bitIndex = getBitIndex(wordHash, PROBE_MULTIPLIERS[probe]!);
    if ((filter.charCodeAt(bitIndex >> 3) & (1 << (bitIndex & 7))) === 0) return false;
  }
  return true;
}

/** The lengths of the words that begin at offset `start` of `text`. */
export function listWordLengths(text: string, start: number): number[] {
  const filter = getFilter();
  const lengths: number[] = [];
  let wordHash = 0;
  for (let length = 1; length <= MAX_WORD_LENGTH && start + length <= text.length; length += 1) {
    wordHash = extendWordHash(wordHash, text.charCodeAt(start + length - 1));
    if (length >= MIN_WORD_LENGTH && hasWordHash(filter, wordHash)) lengths.push(length);
  }
  return lengths;
}

export function createWordFilter(words: string[]): Uint8Array {
  const bytes = new Uint8Array(2 ** INDEX_BIT_COUNT / 8);
  for (const word of words) {
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) continue;
    const wordHash = [...word].reduce((hash, letter) => extendWordHash(hash, letter.charCodeAt(0)), 0);
    for (const probeMultiplier of PROBE_MULTIPLIERS) {
      const bitIndex = getBitIndex(wordHash, probeMultiplier);
      bytes[bitIndex >> 3]! |= 1 << (bitIndex & 7);
    }
  }
  return bytes;
}
