import { INSPECTOR_STATUSES } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';

export const registerDevice = defineCallable(
  'registerDevice',
  { callers: INSPECTOR_STATUSES },
  async (context, { token, platform }, inspector) => {
    await context.pushGateway.register(token, platform, inspector.id);
    return null;
  },
);
