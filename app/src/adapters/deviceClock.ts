import type { DeviceClock } from '../types/adapters';

export const deviceClock: DeviceClock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
