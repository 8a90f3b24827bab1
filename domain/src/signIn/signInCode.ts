import { MINUTE_MS } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = MINUTE_MS;

/** Returns the digits of a typed or pasted code, such as `407 219`. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
