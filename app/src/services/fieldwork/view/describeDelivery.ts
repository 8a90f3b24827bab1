import { getProofExpiry } from '@orada/domain';

import type { Delivery } from '../../../types/fieldwork';
import type { Attempt, UploadOutcomes } from '../records/schemas';
import type { Activity } from './Activity';

/**
 * Expiry is derived from the device's clock and never stored. The queue still sends the form,
 * because the clock may be wrong or an earlier request may have arrived in time.
 */
export function describeDelivery(
  { form, status, refusal, answerCount }: Attempt,
  outcomes: UploadOutcomes,
  { isSending }: Activity,
  now: number,
): Delivery {
  if (refusal) return { status: 'refused', refusal };
  const { submittedAt, distanceM } = form.proof;
  const expiresAt = getProofExpiry(submittedAt);
  if (status === 'queued' && now > expiresAt) {
    return { status: 'refused', refusal: { reason: 'proof_expired', parameters: {} } };
  }
  const unsentStatus = isSending ? 'sending' : 'queued';
  return {
    status: status === 'sent' ? 'sent' : unsentStatus,
    submittedAt,
    expiresAt,
    distanceM,
    answerCount,
    photoCount: form.photos.length,
    uploadedPhotoCount: form.photos.filter(({ id }) => outcomes[id] === 'done').length,
  };
}
