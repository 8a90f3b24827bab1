import { LIMITS } from '../limits';
import type { ParseResult } from '../parseResult';

/** Requires a given name and a surname, because a bank transfer names its recipient in full. */
export function parseFullName(text: string): ParseResult<string, 'incomplete' | 'too_long'> {
  const words = text.trim().split(/\s+/);
  if (words.filter((word) => /\p{L}/u.test(word)).length < 2) {
    return { ok: false, reason: 'incomplete' };
  }
  const fullName = words.join(' ');
  if (fullName.length > LIMITS.nameLength) return { ok: false, reason: 'too_long' };
  return { ok: true, value: fullName };
}
