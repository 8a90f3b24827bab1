import { indexInspector, type Inspector, type ParsedCallableInput } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { offerOpenJobs } from '../offers/offerOpenJobs';
import { updatePayeeSortKeys } from '../payouts/updatePayeeSortKeys';
import { readInspector } from './readInspector';

export function applyProfileChanges(
  inspector: Inspector,
  changes: ParsedCallableInput<'updateProfile'>,
  now: number,
): Inspector {
  return {
    ...inspector,
    fullName: changes.fullName ?? inspector.fullName,
    phone: changes.phone ?? inspector.phone,
    city: changes.city ?? inspector.city,
    types: changes.types ?? inspector.types,
    expertise: changes.expertise ?? inspector.expertise,
    radiusKm: changes.radiusKm ?? inspector.radiusKm,
    homeLat: changes.home?.lat ?? inspector.homeLat,
    homeLng: changes.home?.lng ?? inspector.homeLng,
    locationUpdatedAt: changes.home ? now : inspector.locationUpdatedAt,
  };
}

export const updateProfile = defineCallable(
  'updateProfile',
  { callers: ['approved'] },
  async (context, changes, { id }) => {
    await context.runTransaction(async (transaction) => {
      const inspector = await readInspector(context, transaction, id, ['approved']);
      const updatedInspector = applyProfileChanges(inspector, changes, context.clock.now());
      if (updatedInspector.fullName !== inspector.fullName) {
        await updatePayeeSortKeys(context, transaction, updatedInspector);
      }
      transaction.set(context.collections.users.doc(id), indexInspector(updatedInspector));
    });
    // Also when the values are unchanged, so that a replay completes an interrupted match.
    const { home, radiusKm, types, expertise } = changes;
    if (home || radiusKm || types || expertise) await offerOpenJobs(context, id);
    return null;
  },
);
