export const MAX_IMPORT_ENTRY_COUNT = 50_000;
export const MAX_FEED_ENTRY_COUNT = 250_000;
export const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;
/** Blank lines and comments add no entries, so the entry limits alone do not bound time and memory. */
export const MAX_LINE_COUNT = 2_000_000;
/** For plain and CSV files, whose readers pause only between lines. */
export const MAX_LINE_LENGTH = 100_000;
export const MAX_VALUE_LENGTH = 8_000;
export const MAX_DOMAIN_LENGTH = 253;
export const MAX_NOTE_LENGTH = 200;

// A regex search costs at most (URL length × program size) steps, and every regex can run on every scanned URL.
export const MAX_REGEX_LENGTH = 200;
/** Across all lists. */
export const MAX_REGEX_COUNT = 50;
/** In re2js instructions. Length alone does not bound the cost: `.{999}` has 6 characters and 1,001 instructions. */
export const MAX_REGEX_PROGRAM_SIZE = 150;
/** The most (URL length × program size) for one search, which cannot be interrupted once it has started. */
export const MAX_REGEX_STEP_COUNT = 100_000;
/** No search starts after those of one lookup have taken this long. */
export const REGEX_TIME_BUDGET_MS = 100;
