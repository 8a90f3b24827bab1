import { z } from 'zod/v3';

import type { CallableContracts } from '../contract';
import { deviceTokenSchema } from '../model';

export const NOTIFICATION_CONTRACTS = {
  registerDevice: {
    input: deviceTokenSchema.pick({ token: true, platform: true }),
    output: z.null(),
  },
} satisfies CallableContracts;
