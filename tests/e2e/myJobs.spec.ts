import { JOB_TITLE, seedStoreVisit } from '../support/visit/storeVisit';
import { JobDetailPage } from './pages/JobDetailPage';
import { MyJobsPage } from './pages/MyJobsPage';
import { expect, test } from './support';

test('a released job leaves the list, and the agency gets the reason', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const { inspector, assignment } = await seedStoreVisit(seeder);
  const phone = await openPhone(inspector);
  const myJobs = new MyJobsPage(phone);
  await myJobs.open();
  await myJobs.openDetail(JOB_TITLE);

  await new JobDetailPage(phone).releaseJob('site_closed');

  await expect(phone.getText('No jobs yet')).toBeVisible();
  const released = await collections.assignments.doc(assignment.id).get();
  expect(released.data()).toMatchObject({ status: 'cancelled', releaseReason: 'site_closed' });
});

test('a job that is cancelled before it was started stays listed with the reason', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const { inspector, assignment } = await seedStoreVisit(seeder);
  const myJobs = new MyJobsPage(await openPhone(inspector));
  await myJobs.open();
  await expect(myJobs.getCard(JOB_TITLE)).toContainText('Ready offline');

  await collections.assignments
    .doc(assignment.id)
    .update({ status: 'cancelled', cancelReason: 'job_cancelled', updatedAt: Date.now() });

  await expect(myJobs.getCard(JOB_TITLE)).toContainText('The agency cancelled this job');
});

test('an approved job moves to the history without a restart', async ({
  seeder,
  collections,
  openPhone,
}) => {
  const inspector = await seeder.addInspector();
  const assignment = await seeder.addAssignment(inspector.id, { status: 'submitted' });
  const myJobs = new MyJobsPage(await openPhone(inspector));
  await myJobs.open();
  await expect(myJobs.getGroupHeading('submitted')).toBeVisible();

  await collections.assignments
    .doc(assignment.id)
    .update({ status: 'approved', updatedAt: Date.now() });

  await expect(myJobs.getGroupHeading('approved')).toBeVisible();
  await expect(myJobs.getGroupHeading('submitted')).toBeHidden();
});
