import { DAY_MS, HOUR_MS, MINUTE_MS } from '@orada/domain';

import { INSPECTORS } from './inspectors';
import { createAllDayWindow, createWindow, createWindowUntilTomorrow, planJob } from './jobPlan';
import type { VisitSeeder } from './VisitSeeder';

const { ayse, cagla, deniz, emre, gizem, irem, kerem, mert, onur, umut, zeynep } = INSPECTORS;

export async function seedUnfinishedVisits(visits: VisitSeeder): Promise<void> {
  const openWindow = createWindowUntilTomorrow(-1);
  await Promise.all([
    visits.addVisit(deniz, planJob('supermarket', 'moda', openWindow)),
    visits.addVisit(deniz, planJob('shoppingCentre', 'levent', createAllDayWindow(2, 4))),
    visits.addVisit(deniz, planJob('fuelStation', 'atasehir', createWindow(-1, 3)), {
      status: 'returned',
      assignment: {
        reviewNote: 'This receipt is from another shop. Please photograph the fuel receipt.',
        flaggedQuestionIds: ['receiptPhoto'],
      },
    }),
    visits.addVisit(mert, planJob('coffeeShop', 'altunizade', openWindow)),
    visits.addVisit(kerem, planJob('hotel', 'pendik', openWindow), { status: 'in_progress' }),
    // Overdue.
    visits.addVisit(emre, planJob('fuelStation', 'gebze', createWindow(-5, -2))),
  ]);
}

export async function seedSubmittedVisits(visits: VisitSeeder): Promise<void> {
  const window = createWindow(-1, 1);
  const getTime = (minuteOffset: number) => window.windowStart + minuteOffset * MINUTE_MS;
  await Promise.all([
    visits.addVisit(cagla, planJob('supermarket', 'nisantasi', window), {
      status: 'submitted',
      submission: { submittedAt: getTime(125), distanceM: 34, accuracyM: 12 },
      photoOverrides: { storefrontPhoto: { source: 'library', takenAt: getTime(0) - 9 * DAY_MS } },
    }),
    visits.addVisit(deniz, planJob('coffeeShop', 'karakoy', window), {
      status: 'submitted',
      submission: { submittedAt: getTime(212) },
    }),
    // Submitted without a connection and received later.
    visits.addVisit(zeynep, planJob('shoppingCentre', 'bakirkoy', window), {
      status: 'submitted',
      outcome: 'poor',
      submission: {
        submittedAt: getTime(340),
        receivedAt: getTime(340) + 3 * HOUR_MS,
        distanceM: 142,
        accuracyM: 65,
      },
    }),
    visits.addVisit(umut, planJob('supermarket', 'umraniye', window), {
      status: 'submitted',
      outcome: 'poor',
      submission: { submittedAt: getTime(468), distanceM: 21, accuracyM: 9 },
    }),
    visits.addVisit(irem, planJob('clothingStore', 'atasehir', window), {
      status: 'submitted',
      submission: { submittedAt: getTime(527), distanceM: 58, clockOffsetMs: 14 * MINUTE_MS },
    }),
  ]);
}

export async function seedCancelledVisits(visits: VisitSeeder, adminId: string): Promise<void> {
  const released = await visits.addVisit(
    gizem,
    planJob('clothingStore', 'nisantasi', createWindow(-1, 4)),
  );
  await visits.cancelVisit(released, {
    actorId: gizem.id,
    cancelReason: 'released',
    releaseReason: 'pin_is_wrong',
  });

  const unassigned = await visits.addVisit(
    onur,
    planJob('fuelStation', 'beylikduzu', createAllDayWindow(1, 5)),
  );
  await visits.cancelVisit(unassigned, {
    actorId: adminId,
    cancelReason: 'unassigned',
    cancelNote: 'The staff know you from last month, so we need a new face.',
  });

  const rejected = await visits.addVisit(
    ayse,
    planJob('restaurant', 'bakirkoy', createWindow(-2, 5)),
    { status: 'submitted' },
  );
  await visits.cancelVisit(rejected, {
    actorId: adminId,
    cancelReason: 'rejected',
    cancelNote: 'The photos show the shop next door.',
  });

  const withdrawn = await visits.addVisit(
    deniz,
    planJob('coffeeShop', 'bostanci', createAllDayWindow(3, 4)),
  );
  await visits.cancelVisit(withdrawn, {
    actorId: adminId,
    cancelReason: 'job_cancelled',
    cancelNote: 'The branch is closed for renovation.',
  });
}
