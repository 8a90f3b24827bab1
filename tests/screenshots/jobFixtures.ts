import { HOUR_MS, type Job, type Offer } from '@orada/domain';

import { buildAssignment } from '../../dev/seed/builders';
import { storeVisitForm } from '../../dev/seed/demo/forms/storeVisitForm';
import type { Seeder } from '../../dev/seed/Seeder';
import { createDayWindow } from '../support/jobs/createDayWindow';

export const LONG_TITLE = 'Kahramanmaraşlıoğulları Alışveriş ve Yaşam Merkezi, Ataşehir';
export const SEVEN_DIGIT_FEE_MINOR = 1_250_000_50;

/** The part of a title before its comma is the company's name. */
export function createJobOverrides(overrides: Partial<Job> = {}) {
  const companyName = overrides.title?.match(/^(.+),/)?.[1] ?? 'Lale Market';
  return { template: storeVisitForm.template, companyName, ...createDayWindow(2, 6), ...overrides };
}

/** Adds a job whose send expires at `expiresAt`, with one offer for each element of `offers`. */
export async function addSentJob(
  seeder: Seeder,
  title: string,
  expiresAt: number,
  offers: Partial<Offer>[],
): Promise<void> {
  const job = await seeder.addJob(
    createJobOverrides({ title, sendCount: 1, offersExpireAt: expiresAt, actionDueAt: expiresAt }),
  );
  await Promise.all(
    offers.map((offer, index) => seeder.addOffer(job, `inspector-${index}`, offer)),
  );
}

export async function addReleasedJob(
  seeder: Seeder,
  title: string,
  inspectorId: string,
): Promise<void> {
  const releasedAt = Date.now() - 2 * HOUR_MS;
  const job = await seeder.addJob(
    createJobOverrides({
      title,
      companyCategory: 'coffee_shop',
      sendCount: 1,
      cancelledAssignmentId: 'released',
      actionDueAt: releasedAt,
    }),
  );
  const assignment = buildAssignment(job, inspectorId, {
    id: 'released',
    status: 'cancelled',
    cancelReason: 'released',
    releaseReason: 'pin_is_wrong',
    updatedAt: releasedAt,
  });
  await seeder.collections.assignments.doc(assignment.id).set(assignment);
}
