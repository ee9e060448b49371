/** Fits a label into a sentence: "Just now" gives "just now", and "5 Jan" stays as it is. */
export function lowercaseInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
