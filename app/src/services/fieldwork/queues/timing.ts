import { MINUTE_MS, SECOND_MS } from '@orada/domain';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;
const BASE_TIMEOUT_MS = 25 * SECOND_MS;
/** 32 kbit/s, a poor 2G uplink. */
const MIN_UPLINK_BYTES_PER_MS = 4;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/** A retry starts from the first byte, so the timeout must let a slow link finish. */
export function calculateTransferTimeoutMs(byteCount: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / MIN_UPLINK_BYTES_PER_MS);
}
