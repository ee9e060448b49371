import type { FormField, PageForm } from '../PageObservations';

/** `username` is the first step of a two-step sign-in, and also what a newsletter box asks for. */
export type RequestedData = 'recoveryPhrase' | 'card' | 'password' | 'username';

/** The most sensitive first. */
const FIELD_PATTERNS: [RequestedData, RegExp][] = [
  ['recoveryPhrase', /(seed|recovery|secret)[\s_-]?phrase|mnemonic/i],
  ['card', /cc-(number|csc)|(?<!gift[\s_-]?)card[\s_-]?(num|no\b)|\bcc[_-]?num|(?<![a-z])(cvv|cvc)/i],
  ['password', /passw(or)?[dt]|passcode|\b(pwd|pass)\b|contraseña|mot de passe|\bsenha\b/i],
  ['username', /e-?mail|user(name|[\s_-]?id)|login|identifier/i],
];

function describeField({ type, name, id, autocomplete, placeholder }: FormField): string {
  return [type, name, id, autocomplete, placeholder].map((text) => text.slice(0, 100)).join(' ');
}

/** The most sensitive thing that `form` asks for, or null. */
export function classifyForm(form: PageForm): RequestedData | null {
  const description = form.fields
    .filter((field) => field.type !== 'hidden' && field.type !== 'search')
    .map(describeField)
    .join('\n');
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? null;
}
