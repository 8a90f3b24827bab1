import type { ParseResult } from '../parseResult';

/** An optional country code and trunk prefix, then a landline (2 to 4) or mobile (5) number. */
const PHONE_NUMBER_PATTERN = /^(?:\+90|0090|90)?0?([2-5]\d{9})$/;

/** Returns a Turkish phone number in E.164 format. */
export function parsePhoneNumber(text: string): ParseResult<string, 'empty' | 'invalid_format'> {
  if (text.trim() === '') return { ok: false, reason: 'empty' };
  const nationalNumber = PHONE_NUMBER_PATTERN.exec(text.replace(/[^\p{L}\d+]/gu, ''))?.[1];
  return nationalNumber
    ? { ok: true, value: `+90${nationalNumber}` }
    : { ok: false, reason: 'invalid_format' };
}

/** Formats `+905321234567` as `0532 123 45 67`. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');
}
