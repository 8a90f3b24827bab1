import { type Coordinates, MAX_FIX_AGE_MS, SECOND_MS } from '@orada/domain';

import type { Adapters, Unsubscribe } from '../../types/adapters';
import { withTimeout } from '../withTimeout';
import { findAccessFailure } from './findAccessFailure';

export const POSITION_TIMEOUT_MS = 20 * SECOND_MS;

type PositionFailure = 'services_off' | 'permission_denied' | 'no_fix';
type PositionAdapters = Pick<Adapters, 'location' | 'clock'>;

export class PositionError extends Error {
  constructor(
    readonly reason: PositionFailure,
    options?: ErrorOptions,
  ) {
    super(`position read failed with reason ${reason}`, options);
  }
}

async function waitForLiveFix({ location, clock }: PositionAdapters): Promise<Coordinates> {
  let stopWatch: Unsubscribe | undefined;
  let firstFixTime: number | undefined;
  const liveFix = new Promise<Coordinates>((resolve, reject) => {
    stopWatch = location.watchPosition(({ lat, lng, fixTime }) => {
      // Only the first fix can be a cached one. A later fix is live, whatever the clock says.
      firstFixTime ??= fixTime;
      if (fixTime > firstFixTime || clock.now() - fixTime <= MAX_FIX_AGE_MS) resolve({ lat, lng });
    }, reject);
  });
  try {
    return await withTimeout(liveFix, POSITION_TIMEOUT_MS);
  } catch (error) {
    throw new PositionError('no_fix', { cause: error });
  } finally {
    stopWatch?.();
  }
}

/** Reads one position of any accuracy, which is not fit for a proof. Never prompts. */
export async function readPosition(adapters: PositionAdapters): Promise<Coordinates> {
  const failure = await findAccessFailure(adapters.location);
  if (failure && failure !== 'approximate_permission') throw new PositionError(failure);
  return waitForLiveFix(adapters);
}

/** Asks for the permission if the user has not decided yet, then reads one position. */
export async function requestPosition(adapters: PositionAdapters): Promise<Coordinates> {
  await adapters.location.requestPermission();
  return readPosition(adapters);
}
