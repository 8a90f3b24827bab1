import { z } from 'zod/v3';

import type { ParseResult } from '../parseResult';

/** The maximum length of an address in RFC 5321. */
const MAX_EMAIL_LENGTH = 254;

/** A Turkish keyboard capitalizes a leading `i` to `İ`, which `toLowerCase` does not reverse. */
function normalizeEmail(text: string): string {
  return text.trim().replace(/İ/g, 'i').toLowerCase();
}

export const emailSchema = z
  .string()
  .transform(normalizeEmail)
  .pipe(z.string().max(MAX_EMAIL_LENGTH).email());

export function parseEmail(text: string): ParseResult<string, 'empty' | 'invalid_format'> {
  if (text.trim() === '') return { ok: false, reason: 'empty' };
  const result = emailSchema.safeParse(text);
  return result.success
    ? { ok: true, value: result.data }
    : { ok: false, reason: 'invalid_format' };
}
