export const WEIGHT_COUNT = 2 ** 18;

/** The value of a categorical feature. Larger values are learned faster, so this sets their share against n-grams. */
const CATEGORY_VALUE = 0.5;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let offset = 0; offset < text.length; offset += 1)
    hash = Math.imul(hash ^ text.charCodeAt(offset), FNV_PRIME);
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

  addFeature(name: string, value: number): void {
    this.indexes.push(getWeightIndex(hashText(name)));
    this.values.push(value);
  }

  addCategories(names: string[]): void {
    for (const name of names) this.addFeature(name, CATEGORY_VALUE);
  }

  /** Adds `words`, scaled together to the Euclidean length `norm`. */
  addWords(field: string, words: string[], norm: number): void {
    for (const word of words) this.addFeature(`${field}:${word}`, norm / Math.sqrt(words.length));
  }

  /** Adds the character n-grams of `text`, scaled to the Euclidean length `norm` so that long texts do not dominate. */
  addNgrams(field: string, text: string, [minLength, maxLength]: [number, number], norm: number): void {
    const fieldHash = hashText(field);
    for (let start = 0; start + minLength <= text.length; start += 1) {
      const end = Math.min(start + maxLength, text.length);
      let hash = fieldHash;
      for (let offset = start; offset < end; offset += 1) {
        hash = Math.imul(hash ^ text.charCodeAt(offset), FNV_PRIME);
        if (offset - start + 1 >= minLength) this.indexes.push(getWeightIndex(hash));
      }
    }
    const value = norm / Math.sqrt(this.indexes.length - this.values.length);
    while (this.values.length < this.indexes.length) this.values.push(value);
  }
}
