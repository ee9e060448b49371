export interface Random {
  /** An integer from 0 to `limit - 1`. */
  nextInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: Item[]): void;
}

/** A seeded linear congruential generator, so that training gives the same weights on every run. */
export function createRandom(seed: number): Random {
  let state = seed;
  const nextInteger = (limit: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  return {
    nextInteger,
    pickItem: (items) => items[nextInteger(items.length)]!,
    shuffleItems(items) {
      for (let index = items.length - 1; index > 0; index -= 1) {
        const otherIndex = nextInteger(index + 1);
        [items[index], items[otherIndex]] = [items[otherIndex]!, items[index]!];
      }
    },
  };
}
