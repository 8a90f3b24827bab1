import { createHmac, timingSafeEqual } from 'node:crypto';

import { z } from 'zod/v3';

/** Permission to download one file until `expiresAt`. */
interface MediaGrant {
  key: string;
  expiresAt: number;
}

const querySchema = z.object({
  key: z.string(),
  expiresAt: z.coerce.number(),
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});

function calculateSignature({ key, expiresAt }: MediaGrant, secret: string): Buffer {
  return createHmac('sha256', secret).update(`${expiresAt}:${key}`).digest();
}

export function createMediaUrl(endpointUrl: string, grant: MediaGrant, secret: string): string {
  const query = new URLSearchParams({
    key: grant.key,
    expiresAt: String(grant.expiresAt),
    signature: calculateSignature(grant, secret).toString('hex'),
  });
  return `${endpointUrl}?${query.toString()}`;
}

/** Returns the grant in the query of a media URL, or null if it is altered or expired. */
export function verifyMediaQuery(query: unknown, secret: string, now: number): MediaGrant | null {
  const result = querySchema.safeParse(query);
  if (!result.success) return null;
  const { signature, ...grant } = result.data;
  const expectedSignature = calculateSignature(grant, secret);
  const isAuthentic = timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature);
  return isAuthentic && now <= grant.expiresAt ? grant : null;
}
