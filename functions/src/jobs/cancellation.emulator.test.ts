import type { Admin, Assignment, Inspector } from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';

const note = 'Lale Market closed this branch.';
let admin: Admin;
let inspector: Inspector;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  inspector = await server.seeder.addInspector({ language: 'tr' });
});

function unassignJob({ id }: Assignment) {
  return server.call(admin, 'unassignJob', { assignmentId: id, note });
}

function cancelJob({ jobId }: Pick<Assignment, 'jobId'>) {
  return server.call(admin, 'cancelJob', { jobId, note });
}

describe.each([
  {
    endAssignment: unassignJob,
    cancelReason: 'unassigned',
    jobStatus: 'open',
    title: 'Bir işteki atamanız kaldırıldı',
  },
  {
    endAssignment: cancelJob,
    cancelReason: 'job_cancelled',
    jobStatus: 'cancelled',
    title: 'İşlerinizden biri iptal edildi',
  },
])('$endAssignment.name', ({ endAssignment, cancelReason, jobStatus, title }) => {
  test('the assignment is cancelled with the reason and the note', async () => {
    await endAssignment(await server.seeder.addAssignment(inspector.id, { status: 'in_progress' }));
    expect(await server.readCollection('assignments')).toMatchObject([
      { status: 'cancelled', cancelReason, cancelNote: note },
    ]);
  });

  test(`the job becomes ${jobStatus}`, async () => {
    await endAssignment(await server.seeder.addAssignment(inspector.id));
    expect(await server.readCollection('jobs')).toMatchObject([
      { status: jobStatus, assignmentId: null },
    ]);
  });

  test('the inspector gets one notification and one e-mail, even after a replay', async () => {
    const assignment = await server.seeder.addAssignment(inspector.id);
    await endAssignment(assignment);
    await endAssignment(assignment);
    expect(server.pushGateway.sends).toMatchObject([{ userId: inspector.id, title }]);
    expect(server.mailer.messages).toMatchObject([{ to: inspector.email, subject: title }]);
  });

  test('no message names the client', async () => {
    await endAssignment(await server.seeder.addAssignment(inspector.id));
    expect(JSON.stringify([server.pushGateway.sends, server.mailer.messages])).not.toContain(
      'Lale',
    );
  });

  test.each(['submitted', 'returned', 'approved'])('%s work is refused', async (status) => {
    const assignment = await server.seeder.addAssignment(inspector.id, { status });
    await expectRefusal(endAssignment(assignment), 'work_submitted');
  });
});

test('a replayed unassignment leaves the next inspector assigned', async () => {
  const assignment = await server.seeder.addAssignment(inspector.id);
  const nextInspector = await server.seeder.addInspector();
  await unassignJob(assignment);
  await server.call(admin, 'sendOffers', { sendId: 'send-1', jobIds: [assignment.jobId] });
  const [offer] = await server.readCollection('offers');
  await server.call(nextInspector, 'acceptOffer', { offerId: offer.id });

  await unassignJob(assignment);

  expect(await server.readCollection('jobs')).toMatchObject([{ status: 'assigned' }]);
});

test('cancelling an open job withdraws its offers', async () => {
  const job = await server.seeder.addJob();
  await server.seeder.addOffer(job, inspector.id);
  await cancelJob({ jobId: job.id });
  expect(await server.readCollection('offers')).toMatchObject([{ status: 'withdrawn' }]);
});

test('cancelling only an open job is refused once an inspector has accepted it', async () => {
  const { jobId } = await server.seeder.addAssignment(inspector.id);
  await expectRefusal(server.call(admin, 'cancelJob', { jobId, isOpenOnly: true }), 'job_not_open');
});

test('a cancelled open job no longer needs action', async () => {
  await cancelJob({ jobId: (await server.seeder.addJob()).id });
  expect(await server.readCollection('jobs')).toMatchObject([
    { status: 'cancelled', actionDueAt: null },
  ]);
});

test('a cancellation is audited', async () => {
  const job = await server.seeder.addJob();
  await cancelJob({ jobId: job.id });
  expect(await server.readCollection('auditEntries')).toMatchObject([
    { action: 'job_cancelled', actorId: admin.id, subjectId: job.id },
  ]);
});
