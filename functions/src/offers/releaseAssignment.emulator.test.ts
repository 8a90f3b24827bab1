import { releaseAssignment } from '../../../tests/support/offers/serverActions';
import { expectRefusal, server } from '../../../tests/support/server';

async function addAssignment(status) {
  const inspector = await server.seeder.addInspector();
  return server.seeder.addAssignment(inspector.id, { status });
}

test.each(['assigned', 'in_progress'])('releases an assignment that is %s', async (status) => {
  const assignment = await addAssignment(status);
  await releaseAssignment(assignment);
  expect(await server.readDocument('assignments', assignment.id)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'released',
    releaseReason: 'site_closed',
  });
});

test('reopens the job once, however often the call is repeated', async () => {
  const assignment = await addAssignment('assigned');
  await releaseAssignment(assignment);
  await releaseAssignment(assignment);
  expect(await server.readDocument('jobs', assignment.jobId)).toMatchObject({
    status: 'open',
    offerRound: 2,
    actionDueAt: server.clock.now(),
  });
});

test.each(['submitted', 'returned', 'approved'])(
  'refuses an assignment that is %s',
  async (status) => {
    await expectRefusal(releaseAssignment(await addAssignment(status)), 'release_after_submission');
  },
);

test("another inspector's assignment is not found", async () => {
  const assignment = await addAssignment('assigned');
  const { id: inspectorId } = await server.seeder.addInspector();
  await expectRefusal(releaseAssignment({ id: assignment.id, inspectorId }), 'not_found');
});
