/** Extensions that are no top-level domain. `zip`, `mov` and `sh` are, so only a declared type rules those out. */
const FILE_EXTENSIONS = new Set(
  `7z apk asp aspx bat bin cmd csv dat dll dmg doc docm docx elf exe gif gz hta htm html img ini iso jar jpeg jpg js
   json lnk log msi pdf php png ppt pptx ps1 rar rtf scr sys tar tmp txt vbs xls xlsm xlsx xml`.split(/\s+/),
);

export const FILE_NAME_REASON = 'This is a file name or path, which can’t match a link.';

/** Indicators that reports list beside links. */
const UNSUPPORTED_SHAPES: [RegExp, string][] = [
  [
    /^(?:[\da-f]{32}|[\da-f]{40}|[\da-f]{64}|[\da-f]{128})$/i,
    'This is a file hash, which can’t match a link.',
  ],
  [
    /^(?:mailto:)?[\w.+-]+(?:@|\[@\]|\[at\])[\w.[\]-]+$/i,
    'This is an email address, which can’t match a link.',
  ],
  [/^(?:[a-z]:|%\w+%|HK[A-Z_]+|\\\\[\w.-]+)\\/i, FILE_NAME_REASON],
  [/^(?!h(?:tt|xx)ps?:)[a-z][a-z\d-]*:\/\//i, 'Only http and https links are checked.'],
];

export function hasFileExtension(name: string): boolean {
  return FILE_EXTENSIONS.has(name.slice(name.lastIndexOf('.') + 1));
}

/** Why `text` cannot match a link, in the user's words. Null if it is none of the known kinds. */
export function describeUnsupportedValue(text: string): string | null {
  return UNSUPPORTED_SHAPES.find(([shape]) => shape.test(text))?.[1] ?? null;
}
