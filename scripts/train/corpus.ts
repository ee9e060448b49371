import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import type { ParsedUrl } from '../../src/core/url/ParsedUrl';

/** The domains of folds 0 to 3 are used for training and tuning. Fold 4 is used only for the evaluation. */
export const DEVELOPMENT_FOLDS = [0, 1, 2, 3];
const TEST_FOLD = 4;
const FOLD_COUNT = DEVELOPMENT_FOLDS.length + 1;

const SOURCE_FILE_PATTERN = /^(phishing|benign)-.+\.txt$/;

export interface CorpusRow {
  url: ParsedUrl;
  /** The file name without its extension, such as `phishing-jpcert`. */
  source: string;
  isPhishing: boolean;
  fold: number;
  /** True for a row that training generated. It is never scored. */
  isSynthetic?: boolean;
}

export interface Corpus {
  developmentRows: CorpusRow[];
  testRows: CorpusRow[];
}

/** Depends only on the registrable domain, so a domain is in the same fold in every source. */
export function getFold(url: ParsedUrl): number {
  const digest = createHash('sha256')
    .update(url.registrableDomain ?? url.hostname)
    .digest();
  return digest.readUInt32BE(0) % FOLD_COUNT;
}

function readSource(filePath: string): CorpusRow[] {
  const source = basename(filePath, '.txt');
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line) => {
      const url = normalizeUrl(line);
      if (!url || url.isIp) return [];
      return [{ url, source, isPhishing: source.startsWith('phishing-'), fold: getFold(url) }];
    });
}

/** Reads every `phishing-*.txt` and `benign-*.txt`, one URL a line, leaving out IP hosts and invalid lines. */
export function readCorpus(corpusDirectory: string): Corpus {
  const rows = readdirSync(corpusDirectory)
    .filter((fileName) => SOURCE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => readSource(join(corpusDirectory, fileName)));
  if (!rows.some((row) => row.isPhishing) || rows.every((row) => row.isPhishing)) {
    throw new Error(`${corpusDirectory} must contain URLs in both phishing-*.txt and benign-*.txt files.`);
  }
  return {
    developmentRows: rows.filter((row) => row.fold !== TEST_FOLD),
    testRows: rows.filter((row) => row.fold === TEST_FOLD),
  };
}
