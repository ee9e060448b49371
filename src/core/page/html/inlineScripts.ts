/** Loaders, redirect stubs and obfuscation all show within a script's start. */
export const MAX_SCRIPT_SAMPLE_LENGTH = 32_000;
const MAX_REDIRECT_STUB_LENGTH = 5000;

const URL_LITERAL_PATTERN = /(src\s*=\s*)?["'`]((?:https?:)?\/\/[^\s"'`\\]{4,2000})/g;
const SCRIPT_PATH_PATTERN = /\.js(?:[?#/]|$)|\/hotjar-/;
const CHAT_BOT_URL_PATTERN = /https:\/\/(?:api\.telegram\.org\/bot|discord(?:app)?\.com\/api\/webhooks)/;
const NAVIGATION_PATTERN =
  /\blocation(?:(?:\.href)?\s*=\s*|\.(?:replace|assign)\(\s*)(["'])([^"'\n]{1,4000})\1(?!\s*\+)/;
const CONTROL_FLOW_PATTERN = /[{?]|&&|\|\||=>|\b(?:if|setTimeout)\b|^[ \t]*\/[/*]/m;

/** Each describes something that minifiers never produce. */
const OBFUSCATION_CHECKS: ((code: string) => boolean)[] = [
  // The identifiers of javascript-obfuscator.
  (code) => code.includes('_0x') && (code.match(/_0x[\da-f]{4}/g)?.length ?? 0) >= 40,
  // A long encoded payload that is decoded and run or written as the page.
  (code) =>
    /(?:eval|write|writeln|Function)\(\s*(?:(?:window\.)?(?:unescape|escape|atob|decodeURIComponent)\(\s*){1,3}["'`][^"'`]{400}/.test(
      code,
    ),
  // Plain letters written as escapes.
  (code) => (code.match(/\\(?:x|u00)(?:[46][1-9a-f]|[57][\da])/gi)?.length ?? 0) >= 300,
  // JSFuck, which spells a program in six punctuation marks.
  (code) => code.includes('+[]') && /(?<![[\]()!+])[[\]()!+]{300}/.test(code),
];

/** False for data blocks, such as JSON-LD and templates. */
export function isExecutableScriptType(type: string = ''): boolean {
  return /^$|^module$|(?:java|ecma|j)script/i.test(type.trim());
}

/** The scripts that a tag-manager or analytics snippet would add, read without running it. */
export function findLoadedScriptUrls(code: string): string[] {
  if (!code.includes('createElement')) return [];
  return [...code.matchAll(URL_LITERAL_PATTERN)]
    .filter(([, srcAssignment, url = '']) => srcAssignment !== undefined || SCRIPT_PATH_PATTERN.test(url))
    .map(([, , url = '']) => url);
}

/** Scam kits without a server send what is typed to a chat bot. The result stops before the bot's token. */
export function findChatBotUrl(code: string): string | undefined {
  return CHAT_BOT_URL_PATTERN.exec(code)?.[0];
}

/** The target of a script that navigates unconditionally, as the pages of t.co and of many scam kits do. */
export function findRedirectStubLocation(code: string): string | null {
  const match = code.length <= MAX_REDIRECT_STUB_LENGTH ? NAVIGATION_PATTERN.exec(code) : null;
  if (!match?.[2] || CONTROL_FLOW_PATTERN.test(code.replace(match[0], ''))) return null;
  return match[2].replace(/\\u0026/g, '&').replace(/\\\//g, '/');
}

export function isObfuscatedScript(code: string): boolean {
  return code.length >= 300 && OBFUSCATION_CHECKS.some((isObfuscated) => isObfuscated(code));
}
