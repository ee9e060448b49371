import { TimeSlicer } from './TimeSlicer';

/** How many items are sorted or merged between two looks at the clock. */
const SLICE_LENGTH = 1000;

/** A merge sort that yields to the event loop, for arrays that one `sort` call would block it on. */
export async function sortInSlices<Item>(
  items: Item[],
  compare: (first: Item, second: Item) => number,
  slicer: TimeSlicer = new TimeSlicer(),
): Promise<Item[]> {
  if (slicer.isYieldDue()) await slicer.yieldNow();
  if (items.length <= SLICE_LENGTH) return [...items].sort(compare);
  const middleIndex = items.length >> 1;
  const left = await sortInSlices(items.slice(0, middleIndex), compare, slicer);
  const right = await sortInSlices(items.slice(middleIndex), compare, slicer);

  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compare(left[leftIndex]!, right[rightIndex]!) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++]! : right[rightIndex++]!);
    if (merged.length % SLICE_LENGTH === 0 && slicer.isYieldDue()) await slicer.yieldNow();
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
