import type { AssignmentStatus } from '@orada/domain';
import type { TFunction } from 'i18next';

import type { ActiveDelivery, Refusal } from '../types/fieldwork';

export function formatRefusal(t: TFunction, { reason, parameters }: Refusal): string {
  return t(`refusals.${reason}`, { replace: parameters });
}

export function formatRefusalTitle(t: TFunction, { reason }: Refusal): string {
  return t(reason === 'proof_expired' ? 'myJobs.delivery.expired' : 'myJobs.delivery.refused');
}

/** `2 of 5 photos sent`. */
export function formatPhotoProgress(t: TFunction, delivery: ActiveDelivery): string {
  return t('myJobs.delivery.photos', {
    sent: delivery.uploadedPhotoCount,
    count: delivery.photoCount,
  });
}

export function formatJobGroup(
  t: TFunction,
  group: AssignmentStatus | 'queued' | 'refused',
): string {
  if (group === 'queued' || group === 'refused') return t(`myJobs.groups.${group}`);
  return t(`catalogue.assignmentStatus.${group}`);
}
