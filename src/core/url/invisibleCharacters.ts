/** Zero-width and bidirectional characters, soft hyphens and fillers, for a character class with the `u` flag. */
export const INVISIBLE_CHARACTER_RANGES =
  '\\u00AD\\u034F\\u061C\\u115F\\u1160\\u180B-\\u180F\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u206F' +
  '\\u3164\\uFE00-\\uFE0F\\uFEFF\\uFFA0\\u{E0000}-\\u{E01EF}';
