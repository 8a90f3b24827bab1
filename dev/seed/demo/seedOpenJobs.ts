import { calculateOfferExpiry, HOUR_MS, isMatch, type Offer } from '@orada/domain';

import type { Seeder } from '../Seeder';
import { INSPECTORS } from './inspectors';
import {
  createAllDayWindow,
  createWindow,
  createWindowUntilTomorrow,
  type JobPlan,
  planJob,
} from './jobPlan';

/** Adds jobs with active offers, and open jobs that wait for an administrator. */
export async function seedOpenJobs(seeder: Seeder): Promise<void> {
  async function addSentJob(plan: JobPlan, ageHours: number, offerOverrides?: Partial<Offer>) {
    const sentAt = Date.now() - ageHours * HOUR_MS;
    const expiresAt = calculateOfferExpiry(sentAt, plan.job);
    const recipients = Object.values(INSPECTORS).filter((inspector) =>
      isMatch({ ...plan.job, requiresExpertise: false }, inspector),
    );
    const offersCloseAt = offerOverrides?.closedAt ?? expiresAt;
    const job = await seeder.addJob({
      ...plan.job,
      sendCount: 1,
      offersExpireAt: expiresAt,
      ...(recipients.length > 0 && { actionDueAt: offersCloseAt }),
    });
    const offer: Partial<Offer> = {
      sentAt,
      ...(expiresAt < Date.now() && { status: 'expired', closedAt: expiresAt }),
      ...offerOverrides,
    };
    await Promise.all(recipients.map(({ id }) => seeder.addOffer(job, id, offer)));
  }

  await Promise.all([
    addSentJob(planJob('supermarket', 'acibadem', createWindowUntilTomorrow(2)), 6),
    addSentJob(planJob('shoppingCentre', 'altunizade', createAllDayWindow(2, 4)), 3),
    addSentJob(planJob('clothingStore', 'suadiye', createWindowUntilTomorrow(-4)), 2),
    addSentJob(planJob('coffeeShop', 'besiktas', createWindow(3)), 1),
    addSentJob(planJob('restaurant', 'karakoy', createAllDayWindow(4, 6)), 9),
    addSentJob(planJob('hotel', 'levent', createAllDayWindow(5, 9)), 5),
    addSentJob(planJob('fuelStation', 'kartal', createAllDayWindow(2, 6)), 12),

    // The offers have expired.
    addSentJob(planJob('supermarket', 'pendik', createAllDayWindow(2, 6)), 30),
    // Everyone has declined.
    addSentJob(planJob('coffeeShop', 'beylikduzu', createAllDayWindow(3, 5)), 8, {
      status: 'declined',
      declineReason: 'fee_too_low',
      closedAt: Date.now() - 2 * HOUR_MS,
    }),
    // No inspector covers the site.
    addSentJob(planJob('fuelStation', 'edirne', createAllDayWindow(6, 12)), 4),
    // The window ended with nobody assigned.
    addSentJob(planJob('restaurant', 'gebze', createWindow(-2, -1)), 96),
    // No offers have been sent.
    seeder.addJob(planJob('shoppingCentre', 'alsancak', createAllDayWindow(9, 11)).job),
    seeder.addJob(planJob('coffeeShop', 'moda', createWindowUntilTomorrow(0)).job),
  ]);
}
