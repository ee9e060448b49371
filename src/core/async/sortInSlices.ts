import { yieldToEventLoop } from './yieldToEventLoop';

const MAX_SORT_SLICE_LENGTH = 4000;
const MAX_MERGE_SLICE_LENGTH = 40_000;

/** A merge sort that yields to the event loop, for arrays that one `sort` call would block it on. */
export async function sortInSlices<Item>(
  items: Item[],
  compare: (first: Item, second: Item) => number,
): Promise<Item[]> {
  if (items.length <= MAX_SORT_SLICE_LENGTH) return [...items].sort(compare);
  const middleIndex = items.length >> 1;
  const left = await sortInSlices(items.slice(0, middleIndex), compare);
  await yieldToEventLoop();
  const right = await sortInSlices(items.slice(middleIndex), compare);

  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compare(left[leftIndex]!, right[rightIndex]!) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++]! : right[rightIndex++]!);
    if (merged.length % MAX_MERGE_SLICE_LENGTH === 0) await yieldToEventLoop();
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
