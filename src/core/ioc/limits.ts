export const MAX_IMPORT_ENTRY_COUNT = 50_000;
export const MAX_FEED_ENTRY_COUNT = 250_000;
export const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_NOTE_LENGTH = 200;
export const MAX_REGEX_LENGTH = 200;
/** Across all lists, because every regex runs on every scanned URL. */
export const MAX_REGEX_COUNT = 100;
/** In re2js instructions. Length alone does not bound the cost: `.{999}` has 6 characters and 1,001 instructions. */
export const MAX_REGEX_PROGRAM_SIZE = 300;
