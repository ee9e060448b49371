export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** `formatCount(12408, 'entry', 'entries')` is "12,408 entries". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}
