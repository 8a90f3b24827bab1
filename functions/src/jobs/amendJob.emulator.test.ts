import {
  type Admin,
  type Assignment,
  DAY_MS,
  type Inspector,
  type JobAmendment,
  jobAmendmentSchema,
} from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';

const NEW_SITE = { lat: 40.99, lng: 29.03, radiusM: 400 };
let admin: Admin;
let inspector: Inspector;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  inspector = await server.seeder.addInspector();
});

function amendJob(
  { jobId, job }: Pick<Assignment, 'jobId' | 'job'>,
  changes: Partial<JobAmendment>,
) {
  return server.call(admin, 'amendJob', {
    jobId,
    amendment: { ...jobAmendmentSchema.parse(job), ...changes },
  });
}

test('a corrected site reaches the job and the snapshot in its assignment', async () => {
  await amendJob(await server.seeder.addAssignment(inspector.id), NEW_SITE);
  expect(await server.readCollection('jobs')).toMatchObject([NEW_SITE]);
  expect(await server.readCollection('assignments')).toMatchObject([{ job: NEW_SITE }]);
});

test('the assignment keeps its earlier site', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id);
  await amendJob(assignment, NEW_SITE);
  const { sites } = await server.readDocument('assignments', assignment.id);
  expect(sites).toEqual([...assignment.sites, NEW_SITE]);
});

test('a later window adds no site version', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id);
  const windowEnd = assignment.job.windowEnd + DAY_MS;
  await amendJob(assignment, { windowEnd });
  expect(await server.readCollection('assignments')).toMatchObject([
    { job: { windowEnd }, sites: assignment.sites },
  ]);
});

test('a later window postpones the overdue time', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id);
  const windowEnd = assignment.job.windowEnd + DAY_MS;
  await amendJob(assignment, { windowEnd });
  expect(await server.readCollection('jobs')).toMatchObject([{ actionDueAt: windowEnd + DAY_MS }]);
});

test('a job in review gets no overdue time', async () => {
  await amendJob(
    await server.seeder.addAssignment(inspector.id, { status: 'submitted' }),
    NEW_SITE,
  );
  expect(await server.readCollection('jobs')).toMatchObject([{ actionDueAt: null }]);
});

test('the inspector is notified once, however often the call is repeated', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id);
  await amendJob(assignment, NEW_SITE);
  await amendJob(assignment, NEW_SITE);
  expect(server.pushGateway.sends).toMatchObject([
    { userId: inspector.id, target: { screen: 'job', assignmentId: assignment.id } },
  ]);
});

test('a narrower radius is refused', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id);
  await expectRefusal(amendJob(assignment, { radiusM: 199 }), 'radius_narrowed');
});

test('an earlier end is refused', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id);
  await expectRefusal(
    amendJob(assignment, { windowEnd: assignment.job.windowEnd - 1 }),
    'window_shortened',
  );
});

test('a completed job is refused', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id, { status: 'approved' });
  await expectRefusal(amendJob(assignment, NEW_SITE), 'job_not_assigned');
});
