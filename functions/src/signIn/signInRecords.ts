import { createHmac } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@orada/domain';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';

interface StoredCode {
  hash: string;
  expiresAt: number;
  failedAttemptCount: number;
  /** Hash of the `attemptId` that used the code. */
  usedByHash: string | null;
}

/** The sign-in state of one e-mail address. */
export interface EmailRecord {
  code: StoredCode | null;
  requestTimes: number[];
  failureTimes: number[];
  deleteAt: Timestamp;
}

interface IpRecord {
  requestTimes: number[];
  deleteAt: Timestamp;
}

export interface RateLimit {
  maxCount: number;
  periodMs: number;
}

export const FAILURE_LIMIT: RateLimit = { maxCount: 20, periodMs: DAY_MS };

/** A keyed hash, so that a copy of the database reveals no code, address or IP address. */
export function hashValues(context: ServerContext, ...values: string[]): string {
  const key = context.getSecret('SIGN_IN_CODE_KEY');
  return createHmac('sha256', key).update(values.join('\n')).digest('hex');
}

export function getEmailRecordReference(context: ServerContext, email: string) {
  const reference = context.firestore.collection('signInCodes').doc(hashValues(context, email));
  return reference as DocumentReference<EmailRecord, EmailRecord>;
}

export function getIpRecordReference(context: ServerContext, ipAddress: string) {
  const reference = context.firestore.collection('rateLimits').doc(hashValues(context, ipAddress));
  return reference as DocumentReference<IpRecord, IpRecord>;
}

/** A record is needed until the longest rate limit period has passed. */
export function getRecordDeleteTime(now: number): Timestamp {
  return Timestamp.fromMillis(now + FAILURE_LIMIT.periodMs);
}

/** Returns the `eventTimes` inside the limit's period, or refuses if they reach its count. */
export function enforceRateLimit(
  eventTimes: number[] | undefined,
  { maxCount, periodMs }: RateLimit,
  now: number,
): number[] {
  const recentTimes = (eventTimes ?? []).filter((time) => time > now - periodMs);
  if (recentTimes.length < maxCount) return recentTimes;
  const retryAfterMs = Math.min(...recentTimes) + periodMs - now;
  throw new RefusalError('rate_limited', `limit of ${maxCount} per ${periodMs} ms is reached`, {
    count: Math.ceil(retryAfterMs / MINUTE_MS),
  });
}
