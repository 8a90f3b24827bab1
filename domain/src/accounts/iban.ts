import type { ParseResult } from '../parseResult';

const COUNTRY_CODE = 'TR';
const IBAN_DIGIT_COUNT = 24;

type IbanFailure =
  'empty' | 'invalid_country' | 'invalid_characters' | 'invalid_length' | 'invalid_checksum';

/** Also removes the invisible direction marks that text copied from a banking app can contain. */
function compactIban(text: string): string {
  return text.replace(/[\s\u200b-\u200f\u202a-\u202e-]/g, '').toUpperCase();
}

/** The ISO 7064 mod-97 check, in which the letters A to Z count as 10 to 35. */
function hasValidChecksum(iban: string): boolean {
  const characters = [...iban.slice(4), ...iban.slice(0, 4)];
  const digits = characters.map((character) => parseInt(character, 36)).join('');
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

/** Returns a Turkish IBAN in upper case, without separators. */
export function parseIban(text: string): ParseResult<string, IbanFailure> {
  const iban = compactIban(text);
  if (iban === '') return { ok: false, reason: 'empty' };
  if (!iban.startsWith(COUNTRY_CODE)) return { ok: false, reason: 'invalid_country' };
  const digits = iban.slice(COUNTRY_CODE.length);
  if (/\D/.test(digits)) return { ok: false, reason: 'invalid_characters' };
  if (digits.length !== IBAN_DIGIT_COUNT) return { ok: false, reason: 'invalid_length' };
  if (!hasValidChecksum(iban)) return { ok: false, reason: 'invalid_checksum' };
  return { ok: true, value: iban };
}

/** Groups a partly typed IBAN in fours. Adds a missing `TR`, so that a number pad is enough. */
export function formatIban(text: string): string {
  return compactIban(text)
    .replace(/^T?(?=\d)/, COUNTRY_CODE)
    .replace(/.{4}(?=.)/g, '$& ');
}

export function formatMaskedIban(ibanLast4: string): string {
  return `${COUNTRY_CODE}•• •••• ${ibanLast4}`;
}
