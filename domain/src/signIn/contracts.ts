import { z } from 'zod/v3';

import { LANGUAGES } from '../catalogues';
import type { CallableContracts } from '../contract';
import { idSchema } from '../model';
import { emailSchema } from './email';
import { SIGN_IN_CODE_LENGTH } from './signInCode';

export const SIGN_IN_CONTRACTS = {
  requestSignInCode: {
    input: z.object({ email: emailSchema, language: z.enum(LANGUAGES) }),
    output: z.null(),
  },
  verifySignInCode: {
    input: z.object({
      email: emailSchema,
      code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
      /** Random. Lets the device that used the code repeat the call after a lost response. */
      attemptId: idSchema,
    }),
    output: z.object({ customToken: z.string() }),
  },
} satisfies CallableContracts;

export const SIGN_IN_REFUSAL_REASONS = [
  'code_already_sent',
  'code_expired',
  'code_incorrect',
  'email_undeliverable',
  'rate_limited',
] as const;
