/** The result is at most `maxLength` long, and ends in an ellipsis if text was cut. */
export function truncateText(text: string, maxLength: number): string {
  // The cut must not leave half of a surrogate pair, which SQLite cannot store.
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
