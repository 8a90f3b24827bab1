import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
/** Fixed, because GCM otherwise accepts a truncated tag. */
const CIPHER_OPTIONS = { authTagLength: 16 };

/** The binary fields are in base64. */
export interface EncryptedIban {
  keyVersion: number;
  iv: string;
  ciphertext: string;
  authTag: string;
}

function parseKeys(ibanKeys: string): Map<number, Buffer> {
  const keysByVersion = new Map<number, Buffer>();
  for (const [index, entry] of ibanKeys.split(',').entries()) {
    const [, version, base64Key = ''] = /^(\d+):(.+)$/.exec(entry.trim()) ?? [];
    const key = Buffer.from(base64Key, 'base64');
    if (key.length !== KEY_BYTE_COUNT || keysByVersion.has(Number(version))) {
      throw new Error(
        `IBAN_KEYS entry at index ${index} must be <unique version>:<${KEY_BYTE_COUNT} bytes in base64>`,
      );
    }
    keysByVersion.set(Number(version), key);
  }
  return keysByVersion;
}

function requireKey(keysByVersion: Map<number, Buffer>, keyVersion: number): Buffer {
  const key = keysByVersion.get(keyVersion);
  if (!key) throw new Error(`IBAN_KEYS has no key with version ${keyVersion}`);
  return key;
}

/**
 * Encrypts with the highest version in `ibanKeys`, the value of the secret `IBAN_KEYS`.
 * `userId` is authenticated, so a ciphertext copied to another account does not decrypt.
 */
export function encryptIban(iban: string, userId: string, ibanKeys: string): EncryptedIban {
  const keysByVersion = parseKeys(ibanKeys);
  const keyVersion = Math.max(...keysByVersion.keys());
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(
    ALGORITHM,
    requireKey(keysByVersion, keyVersion),
    iv,
    CIPHER_OPTIONS,
  );
  cipher.setAAD(Buffer.from(userId));
  const ciphertext = Buffer.concat([cipher.update(iban, 'utf8'), cipher.final()]);
  return {
    keyVersion,
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
  };
}

export function decryptIban(
  { keyVersion, iv, ciphertext, authTag }: EncryptedIban,
  userId: string,
  ibanKeys: string,
): string {
  const key = requireKey(parseKeys(ibanKeys), keyVersion);
  const decipher = createDecipheriv(ALGORITHM, key, Buffer.from(iv, 'base64'), CIPHER_OPTIONS);
  decipher.setAAD(Buffer.from(userId));
  decipher.setAuthTag(Buffer.from(authTag, 'base64'));
  return decipher.update(ciphertext, 'base64', 'utf8') + decipher.final('utf8');
}
