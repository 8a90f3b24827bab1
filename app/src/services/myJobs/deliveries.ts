import type { RefusalReason } from '@orada/domain';

import type { ActiveDelivery, Delivery, Refusal, Work } from '../../types/fieldwork';

/** Refusals that the agency or a phone setting can resolve, so that the same proof then passes. */
const RESOLVABLE_REFUSAL_REASONS: RefusalReason[] = [
  'inspector_suspended',
  'invalid_input',
  'not_permitted',
  'stale_fix',
  'window_ended',
  'window_not_started',
];

export function getActiveDelivery(work: Work | undefined): ActiveDelivery | null {
  return work?.delivery && work.delivery.status !== 'refused' ? work.delivery : null;
}

/** Whether the form waits on this phone or is being sent. */
export function isDeliveryPending(
  delivery: Delivery | null,
): delivery is ActiveDelivery & { status: 'queued' | 'sending' } {
  return delivery?.status === 'queued' || delivery?.status === 'sending';
}

export function getRefusal(work: Work | undefined): Refusal | null {
  return work?.delivery?.status === 'refused' ? work.delivery.refusal : null;
}

export function isDeliveryComplete(delivery: ActiveDelivery): boolean {
  return delivery.status === 'sent' && delivery.uploadedPhotoCount === delivery.photoCount;
}

export function canSendManually({ assignment, delivery }: Work): boolean {
  if (!delivery || assignment.status === 'cancelled') return false;
  if (delivery.status !== 'refused') return !isDeliveryComplete(delivery);
  return RESOLVABLE_REFUSAL_REASONS.includes(delivery.refusal.reason);
}

export function findPhotoRefusal(work: Work): Refusal | null {
  return work.photos.find((photo) => photo.refusal)?.refusal ?? null;
}

/** Returns the draft on this phone, or null if the server holds a submission that may differ. */
export function getLocalForm(work: Work) {
  const { assignment, template, answers, photos, formStatus, delivery, hasUnsentEdits } = work;
  if (!template || formStatus !== 'ready') return null;
  const isDraftSubmitted = delivery?.status === 'sent' && !hasUnsentEdits;
  if (assignment.status === 'submitted' && !isDraftSubmitted) return null;
  return { template, answers, photos };
}
