import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '../types/adapters';

export const cryptoProvider: CryptoProvider = {
  createId: () => randomUUID(),

  async calculateSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
