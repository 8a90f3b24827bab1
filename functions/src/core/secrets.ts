import { defineSecret } from 'firebase-functions/params';

export const SECRETS = {
  /** `smtps://user:password@host:465`. */
  SMTP_URL: defineSecret('SMTP_URL'),
  /** HMAC key for sign-in codes and rate limit ids. */
  SIGN_IN_CODE_KEY: defineSecret('SIGN_IN_CODE_KEY'),
  /** HMAC key for photo URLs. */
  MEDIA_URL_KEY: defineSecret('MEDIA_URL_KEY'),
  /** Comma-separated `<version>:<32 bytes in base64>`. The highest version encrypts. */
  IBAN_KEYS: defineSecret('IBAN_KEYS'),
};

export type SecretName = keyof typeof SECRETS;
export type GetSecret = (name: SecretName) => string;

/**
 * A deployed function receives only the secrets that it declares, while the emulator passes all of
 * them. This reader applies the deployed behaviour everywhere, so tests find a missing declaration.
 */
export function createSecretReader(declaredNames: readonly SecretName[]): GetSecret {
  return (name) => {
    if (!declaredNames.includes(name)) {
      throw new Error(`secret ${name} is not in this function's secrets option`);
    }
    const value = SECRETS[name].value();
    if (value === '') throw new Error(`secret ${name} has no value`);
    return value;
  };
}
