import { URLSearchParams } from 'whatwg-url-minimum';

/** Decodes one name or value of a query. An invalid escape stays as written, and invalid UTF-8 becomes U+FFFD. */
export function decodeQueryComponent(component: string): string {
  if (!/[%+]/.test(component)) return component;
  try {
    return decodeURIComponent(component.replace(/\+/g, ' '));
  } catch {
    // The standard's decoder never throws, but is too slow without a JIT to use for every value.
    return new URLSearchParams(`value=${component}`).get('value') ?? component;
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
