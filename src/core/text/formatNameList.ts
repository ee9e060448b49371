import { formatCount } from './formatCount';

const MAX_NAME_COUNT = 3;

/** "A and B", or "A, B, C and 2 others". */
export function formatNameList(names: string[]): string {
  const items = names.slice(0, MAX_NAME_COUNT);
  if (names.length > items.length) items.push(formatCount(names.length - items.length, 'other'));
  const lastItem = items.pop() ?? '';
  return items.length > 0 ? `${items.join(', ')} and ${lastItem}` : lastItem;
}
