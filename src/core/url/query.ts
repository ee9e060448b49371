/** The escapes of one character: a byte below 0x80, or a UTF-8 lead byte and its continuation bytes. */
const ESCAPED_CHARACTER_PATTERN = /%[c-f][\da-f](?:%[89ab][\da-f]){1,3}|%[\da-f]{2}/gi;

function decodeEscapedCharacter(escapes: string): string {
  try {
    return decodeURIComponent(escapes);
  } catch {
    return '\uFFFD';
  }
}

/** Decodes one name or value of a query. An invalid escape stays as written, and invalid UTF-8 becomes U+FFFD. */
export function decodeQueryComponent(component: string): string {
  if (!/[%+]/.test(component)) return component;
  const text = component.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(text);
  } catch {
    return text.replace(ESCAPED_CHARACTER_PATTERN, decodeEscapedCharacter);
  }
}

/** `?a=1&b` gives `[['a', '1'], ['b', '']]`. The leading "?" is optional. */
export function parseQueryParameters(search: string): [name: string, value: string][] {
  const parameters: [string, string][] = [];
  for (const pair of search.replace(/^\?/, '').split('&')) {
    if (pair === '') continue;
    const separatorIndex = pair.indexOf('=');
    const name = separatorIndex === -1 ? pair : pair.slice(0, separatorIndex);
    parameters.push([decodeQueryComponent(name), decodeQueryComponent(pair.slice(name.length + 1))]);
  }
  return parameters;
}
