import { defineCallable } from '../core/defineFunction';

/** Lets a phone with a wrong clock count down to the instant at which the server expires an offer. */
export const getServerTime = defineCallable(
  'getServerTime',
  { callers: ['approved'] },
  async (context) => ({ serverTime: context.clock.now() }),
);
