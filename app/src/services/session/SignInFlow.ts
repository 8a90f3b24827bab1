import { type Language, SIGN_IN_CODE_LIFETIME_MS } from '@orada/domain';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import type { ApiClient } from '../api/ApiClient';
import { toApiError } from '../api/ApiError';
import { getDeviceKey } from '../storage/storageKeys';
import { StoredValue } from '../storage/StoredValue';
import type { Session } from './Session';

const codeRequestSchema = z.object({
  email: z.string(),
  requestedAt: z.number(),
  attemptId: z.string(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/**
 * Requests and verifies an e-mailed code. The request is stored, because the system can kill the
 * app while the user reads the e-mail.
 */
export class SignInFlow {
  readonly store = createStore<{ codeRequest: CodeRequest | null }>(() => ({ codeRequest: null }));
  private readonly storedRequest: StoredValue<CodeRequest>;

  constructor(
    private readonly adapters: Pick<Adapters, 'storage' | 'clock' | 'crypto' | 'crashReporter'>,
    private readonly api: ApiClient,
    private readonly session: Pick<Session, 'signIn'>,
  ) {
    const key = getDeviceKey('codeRequest');
    this.storedRequest = new StoredValue(adapters.storage, key, codeRequestSchema);
  }

  async restore(): Promise<void> {
    const codeRequest = await this.storedRequest.read().catch(this.reportError);
    if (!codeRequest) return;
    const ageMs = this.adapters.clock.now() - codeRequest.requestedAt;
    if (ageMs <= SIGN_IN_CODE_LIFETIME_MS) this.store.setState({ codeRequest });
    else await this.discardRequest();
  }

  async requestCode(email: string, language: Language): Promise<void> {
    try {
      await this.api.call('requestSignInCode', { email, language });
    } catch (error) {
      // The code of a request made within the last minute is in the inbox and still valid.
      if (toApiError(error).reason !== 'code_already_sent') throw error;
    }
    const { clock, crypto } = this.adapters;
    const codeRequest = { email, requestedAt: clock.now(), attemptId: crypto.createId() };
    await this.storedRequest.write(codeRequest).catch(this.reportError);
    this.store.setState({ codeRequest });
  }

  async verifyCode({ email, attemptId }: CodeRequest, code: string): Promise<void> {
    const { customToken } = await this.api.call('verifySignInCode', { email, code, attemptId });
    await this.session.signIn(email, customToken);
    await this.discardRequest();
  }

  async discardRequest(): Promise<void> {
    this.store.setState({ codeRequest: null });
    await this.storedRequest.remove().catch(this.reportError);
  }

  /** A storage failure here costs at most a new code, so it does not stop the sign-in. */
  private readonly reportError = (error: unknown) => this.adapters.crashReporter.reportError(error);
}
