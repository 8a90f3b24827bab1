import { DAY_MS, type Inspector, MINUTE_MS, toTurkiyeDate } from '@orada/domain';

import type { Collections } from '../../../functions/src/core/collections';
import type { ClientName } from './clients';
import { INSPECTORS } from './inspectors';
import { createWindow, planJob } from './jobPlan';
import type { SiteName } from './sites';
import type { VisitSeeder } from './VisitSeeder';

const { cagla, deniz, ilgaz, kerem, mert, selin, umut, zeynep } = INSPECTORS;

/** The agency pays every two weeks. A visit after the latest payout is still unpaid. */
const PAYOUT_AGES_DAYS = [48, 34, 20, 6];

const COMPLETED_VISITS: [ageDays: number, Inspector, ClientName, SiteName][] = [
  [55, deniz, 'supermarket', 'acibadem'],
  [52, zeynep, 'hotel', 'nisantasi'],
  [50, deniz, 'shoppingCentre', 'levent'],
  [44, deniz, 'restaurant', 'moda'],
  [41, selin, 'coffeeShop', 'levent'],
  [37, deniz, 'clothingStore', 'nisantasi'],
  [31, mert, 'restaurant', 'besiktas'],
  [28, deniz, 'hotel', 'karakoy'],
  [25, umut, 'supermarket', 'atasehir'],
  [23, deniz, 'coffeeShop', 'suadiye'],
  [17, kerem, 'shoppingCentre', 'kartal'],
  [14, cagla, 'supermarket', 'besiktas'],
  [11, deniz, 'supermarket', 'goztepe'],
  [8, deniz, 'fuelStation', 'maltepe'],
  [5, cagla, 'restaurant', 'levent'],
  [5, umut, 'coffeeShop', 'umraniye'],
  [4, cagla, 'clothingStore', 'bakirkoy'],
  [4, ilgaz, 'fuelStation', 'pendik'],
  [3, deniz, 'supermarket', 'bostanci'],
  [3, umut, 'supermarket', 'altunizade'],
  [2, cagla, 'coffeeShop', 'nisantasi'],
  [2, deniz, 'shoppingCentre', 'atasehir'],
];

/** Adds two months of approved work, oldest first, so that `lastPayoutAt` ends as the latest. */
export async function seedCompletedVisits(
  visits: VisitSeeder,
  { users }: Collections,
): Promise<void> {
  for (const [index, [ageDays, inspector, clientName, siteName]] of COMPLETED_VISITS.entries()) {
    const window = createWindow(-ageDays);
    const payoutAgeDays = PAYOUT_AGES_DAYS.find((payoutAge) => payoutAge < ageDays);
    const paidAt = payoutAgeDays ? Date.now() - payoutAgeDays * DAY_MS : null;
    await visits.addVisit(inspector, planJob(clientName, siteName, window), {
      status: 'approved',
      outcome: index % 3 === 0 ? 'poor' : 'good',
      submission: {
        submittedAt: window.windowStart + (45 + index * 19) * MINUTE_MS,
        distanceM: 18 + index * 4,
      },
      earning: paidAt ? { status: 'paid', paidAt: toTurkiyeDate(paidAt), updatedAt: paidAt } : {},
    });
    if (paidAt) await users.doc(inspector.id).update({ lastPayoutAt: paidAt });
  }
}
