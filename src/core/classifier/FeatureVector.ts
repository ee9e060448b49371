export const WEIGHT_COUNT = 2 ** 18;

/** The value of a categorical feature. Larger values are learned faster, so this sets their share against n-grams. */
const CATEGORY_VALUE = 0.5;
const SEPARATOR_CODE = 0x1f;

// 32-bit FNV-1a. It extends one character at a time, so all n-grams that start at one offset share the work.
const EMPTY_HASH = 0x811c9dc5 | 0;
const FNV_PRIME = 0x01000193;

function extendHash(hash: number, charCode: number): number {
  return Math.imul(hash ^ charCode, FNV_PRIME);
}

function hashText(text: string, initialHash: number = EMPTY_HASH): number {
  let hash = initialHash;
  for (let offset = 0; offset < text.length; offset += 1) hash = extendHash(hash, text.charCodeAt(offset));
  return hash;
}

/** The low bits of FNV mix poorly, so the high bits are folded into them. */
function getWeightIndex(hash: number): number {
  return (hash ^ (hash >>> 15)) & (WEIGHT_COUNT - 1);
}

/** A sparse vector of hashed features. The weights that it indexes therefore hold no text. */
export class FeatureVector {
  readonly indexes: number[] = [];
  readonly values: number[] = [];

  private addHash(hash: number, value: number): void {
    this.indexes.push(getWeightIndex(hash));
    this.values.push(value);
  }

  addNumber(field: string, value: number): void {
    this.addHash(hashText(field), value);
  }

  /** Adds one feature for this combination of `traits`. Numbers must be integers. */
  addCategory(field: string, ...traits: (string | number | boolean)[]): void {
    let hash = hashText(field);
    for (const trait of traits) {
      hash = extendHash(hash, SEPARATOR_CODE);
      hash = typeof trait === 'string' ? hashText(trait, hash) : extendHash(hash, Number(trait));
    }
    this.addHash(hash, CATEGORY_VALUE);
  }

  /** Adds `words`, scaled together to the Euclidean length `norm`. */
  addWords(field: string, words: string[], norm: number): void {
    const fieldHash = extendHash(hashText(field), SEPARATOR_CODE);
    for (const word of words) this.addHash(hashText(word, fieldHash), norm / Math.sqrt(words.length));
  }

  /** Adds the character n-grams of `text`, scaled to the Euclidean length `norm` so that long texts do not dominate. */
  addNgrams(field: string, text: string, [minLength, maxLength]: [number, number], norm: number): void {
    const fieldHash = hashText(field);
    for (let start = 0; start + minLength <= text.length; start += 1) {
      const end = Math.min(start + maxLength, text.length);
      let hash = fieldHash;
      for (let offset = start; offset < end; offset += 1) {
        hash = extendHash(hash, text.charCodeAt(offset));
        if (offset - start + 1 >= minLength) this.indexes.push(getWeightIndex(hash));
      }
    }
    const value = norm / Math.sqrt(this.indexes.length - this.values.length);
    while (this.values.length < this.indexes.length) this.values.push(value);
  }
}
