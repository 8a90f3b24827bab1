import { randomUUID } from 'node:crypto';

import { calculateDestination, type Inspector, type Job, type Offer } from '@orada/domain';

import { buildInspector, MODA } from '../../../dev/seed/builders';
import { server } from '../server';

/** Returns the fields of a home that is `distanceKm` from the default job site. */
export function createHome(distanceKm: number, bearingDegrees = 90) {
  const { lat, lng } = calculateDestination(MODA, distanceKm * 1000, bearingDegrees);
  return { homeLat: lat, homeLng: lng };
}

/** Writes user documents in one batch, without Auth accounts. */
export async function addInspectors(inspectorCount: number): Promise<Inspector[]> {
  const inspectors = Array.from({ length: inspectorCount }, () => buildInspector());
  const batch = server.firestore.batch();
  for (const inspector of inspectors) {
    batch.set(server.collections.users.doc(inspector.id), inspector);
  }
  await batch.commit();
  return inspectors;
}

export async function sendJobs(jobs: Pick<Job, 'id'>[], sendId: string = randomUUID()) {
  const admin = await server.seeder.addAdmin();
  const jobIds = jobs.map((job) => job.id);
  return (await server.call(admin, 'sendOffers', { sendId, jobIds })).results;
}

export async function sendJob(job: Pick<Job, 'id'>, sendId?: string) {
  return (await sendJobs([job], sendId))[0];
}

/** Adds a job and sends it to `inspectorCount` new inspectors. */
export async function addOfferedJob(inspectorCount = 1, overrides: Partial<Job> = {}) {
  await addInspectors(inspectorCount);
  const job = await server.seeder.addJob(overrides);
  await sendJob(job);
  return { job: await readJob(job), offers: await server.readCollection('offers') };
}

export function readJob(job: Pick<Job, 'id'>): Promise<Job> {
  return server.readDocument('jobs', job.id);
}

export function readOffer(offer: Offer): Promise<Offer> {
  return server.readDocument('offers', offer.id);
}

export async function readSentOffers(): Promise<Offer[]> {
  return (await server.readCollection('offers')).filter((offer) => offer.status === 'sent');
}

export function acceptOffer(offer: Offer) {
  return server.call({ id: offer.inspectorId }, 'acceptOffer', { offerId: offer.id });
}

export function declineOffer(offer: Offer) {
  return server.call({ id: offer.inspectorId }, 'declineOffer', { offerId: offer.id });
}

export function releaseAssignment({ id, inspectorId }: { id: string; inspectorId: string }) {
  return server.call({ id: inspectorId }, 'releaseAssignment', {
    assignmentId: id,
    reason: 'site_closed',
  });
}

/** Commits what an edit changes on the job, as if the withdrawal after it had been interrupted. */
export async function commitJobEdit(job: Job): Promise<void> {
  server.clock.advanceTime(1);
  const now = server.clock.now();
  await server.collections.jobs.doc(job.id).update({
    offerRound: (await readJob(job)).offerRound + 1,
    offersExpireAt: null,
    actionDueAt: now,
    editedAt: now,
  });
}

export function runScheduledUpdate() {
  return server.functions.updateOfferStatuses.run({ scheduleTime: new Date().toISOString() });
}
