import { createDevMediaStore } from '../../../dev/backend/mediaStoreMode';
import { createWindow, planJob } from '../../../dev/seed/demo/jobPlan';
import { VisitSeeder } from '../../../dev/seed/demo/VisitSeeder';
import type { Seeder } from '../../../dev/seed/Seeder';

/** Stores a demo client's job with a submitted form, whose photos the preview can load. */
export async function seedVisit(
  seeder: Seeder,
  inspector,
  { plan = planJob('supermarket', 'moda', createWindow(-1, 1)), ...options } = {},
) {
  await seeder.addCompany(plan.job.company);
  await seeder.addTemplate(plan.form.template);
  const visits = new VisitSeeder(seeder, { mediaStore: createDevMediaStore() });
  return visits.addVisit(inspector, plan, { status: 'submitted', ...options });
}

export async function readPhoto({ collections }: Seeder, assignmentId: string, questionId: string) {
  const { docs } = await collections.photos.where('assignmentId', '==', assignmentId).get();
  return docs.map((document) => document.data()).find((photo) => photo.questionId === questionId);
}

/** Stores the record of an earlier upload of the same bytes for another job. */
export async function seedEarlierCopy({ collections }: Seeder, photo) {
  const copy = { ...photo, id: 'copy', assignmentId: 'other_1', jobId: 'other', uploadedAt: 0 };
  await collections.photos.doc(copy.id).set(copy);
}
