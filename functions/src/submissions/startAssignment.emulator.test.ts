import type { AssignmentStatus } from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';
import { addVisit, updateAssignment } from '../../../tests/support/server/fieldworkCalls';

test.each<[AssignmentStatus, AssignmentStatus]>([
  ['assigned', 'in_progress'],
  ['in_progress', 'in_progress'],
  ['submitted', 'submitted'],
  ['returned', 'returned'],
  ['cancelled', 'cancelled'],
])('starting an assignment that is %s leaves it %s', async (status, expectedStatus) => {
  const { inspector, assignment } = await addVisit();
  await updateAssignment(assignment, { status });
  const output = await server.call(inspector, 'startAssignment', { assignmentId: assignment.id });
  expect(output.assignment.status).toBe(expectedStatus);
  expect(await server.readDocument('assignments', assignment.id)).toEqual(output.assignment);
});

test('another inspector cannot start the assignment', async () => {
  const { assignment } = await addVisit();
  const other = await server.seeder.addInspector();
  const call = server.call(other, 'startAssignment', { assignmentId: assignment.id });
  await expectRefusal(call, 'not_found');
});
