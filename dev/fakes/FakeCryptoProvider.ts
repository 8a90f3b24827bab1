import { createHash, randomUUID } from 'node:crypto';

import type { CryptoProvider } from '../../app/src/types/adapters';

/** Hashes on the main thread, because fake timers do not wait for Web Crypto's thread pool. */
export class FakeCryptoProvider implements CryptoProvider {
  createId(): string {
    return randomUUID();
  }

  async calculateSha256(bytes: Uint8Array): Promise<string> {
    return createHash('sha256').update(bytes).digest('hex');
  }
}
