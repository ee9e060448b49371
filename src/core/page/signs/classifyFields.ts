import type { FormField } from '../PageObservations';

/** `username` is the first step of a two-step sign-in, and also what a newsletter box asks for. */
export type RequestedData = 'recoveryPhrase' | 'card' | 'password' | 'oneTimeCode' | 'username';

/** The most sensitive first. Each pattern is matched against a field's attributes, one per line. */
const FIELD_PATTERNS: [RequestedData, RegExp][] = [
  ['recoveryPhrase', /(seed|recovery|secret)[ _-]?phrase|mnemonic/i],
  [
    'card',
    /cc-(number|csc)|(?<!(gift|loyalty|library)[ _-]?)card[ _-]?(num|no\b)|\bcc[_-]?num|(?<![a-z])(cvv|cvc)/i,
  ],
  [
    'card',
    /\b(kredit)?kartennummer|n[uú]m[eé]ro (de |do |della )?(tarjeta|carte|carta|cartão)$|^mm ?\/ ?(yy|aa|jj)$/im,
  ],
  ['password', /passw(or)?[dt]|passcode|\bpwd\b|^pass$|contraseña|mot de passe|\bsenha\b/im],
  ['oneTimeCode', /one-time-code|(?<![a-z])otp(?![a-z])|(sms|verification)[ _-]?code/i],
  ['username', /e-?mail|phone|^tel$|user(name|[ _-]?id)|login|identifier/im],
];
const SEARCH_FIELD_PATTERN = /^(search|[qs]$)/im;

function describeField({ type, name, id, autocomplete, placeholder }: FormField): string {
  return [type, name, id, autocomplete, placeholder].map((text) => text.slice(0, 100)).join('\n');
}

/** The most sensitive kind of data that `fields` ask for, or null. */
export function classifyFields(fields: FormField[]): RequestedData | null {
  const description = fields
    .filter((field) => field.type !== 'hidden')
    .map(describeField)
    // A kit could name its password field "s".
    .filter((text) => text.startsWith('password') || !SEARCH_FIELD_PATTERN.test(text))
    .join('\n');
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? null;
}
