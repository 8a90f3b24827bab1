import fc from 'fast-check';

import { type Action, actionArbitrary, runAction } from './actions';
import { Simulation } from './Simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const MAX_ACTION_COUNT = 60;
const TIMEOUT_PER_RUN_MS = 1_000;

function listSubmissions({ server }: Simulation, assignmentId: string) {
  return server.submissions.filter((submission) => submission.assignmentId === assignmentId);
}

function expectSavedAnswersKept(simulation: Simulation, assignmentId: string) {
  const answers = simulation.phone.getWork(assignmentId)?.answers ?? {};
  for (const [questionId, savedAnswer] of simulation.getObservations(assignmentId).savedAnswers) {
    expect(Number(answers[questionId] ?? 0)).toBeGreaterThanOrEqual(savedAnswer);
  }
}

function expectSavedPhotosKept(simulation: Simulation, assignmentId: string) {
  const { phone } = simulation;
  for (const photoId of simulation.getObservations(assignmentId).savedPhotoIds) {
    expect(phone.getWork(assignmentId).answers.photos).toContain(photoId);
    expect(phone.listDocumentFiles()).toContainEqual(expect.stringContaining(photoId));
  }
}

function expectNoDuplicates(simulation: Simulation, assignmentId: string) {
  const tapNumbers = listSubmissions(simulation, assignmentId).map(({ accuracyM }) => accuracyM);
  expect(tapNumbers).toEqual([...new Set(tapNumbers)]);
  const earnings = simulation.server.earnings.filter(({ id }) => id === assignmentId);
  expect(earnings).toHaveLength(Math.min(tapNumbers.length, 1));
}

/** Only an earlier tap that arrived first, or a refusal that is shown, may keep a form out. */
function expectConfirmedTapAccountedFor(simulation: Simulation, assignmentId: string) {
  const { phone, server } = simulation;
  const { confirmedTapNumber } = simulation.getObservations(assignmentId);
  if (confirmedTapNumber === null) return;
  const sentTapNumbers = server.getInputs('submitForm').map(({ proof }) => proof.accuracyM);
  expect(sentTapNumbers).toContain(confirmedTapNumber);
  if (listSubmissions(simulation, assignmentId).length === 0) {
    expect(phone.getWork(assignmentId).delivery).toMatchObject({ status: 'refused' });
  }
}

/** A form that awaits review is known to the phone, and all its photos have arrived. */
function expectSubmissionComplete({ phone, server }: Simulation, assignmentId: string) {
  const { status, latestSubmissionId } = server.assignments.get(assignmentId)!;
  if (status !== 'submitted') return;
  const { photos } = server.findSubmission(latestSubmissionId)!;
  expect(photos.filter(({ id }) => !server.photos.has(id))).toEqual([]);
  expect(phone.getWork(assignmentId)).toMatchObject({ delivery: { status: 'sent' } });
}

function expectUsersIsolated({ exposedAssignmentIds, server }: Simulation) {
  expect([...exposedAssignmentIds]).toEqual([]);
  const foreignCalls = server.calls.filter(({ caller, input }) => {
    const { assignmentId } = input as { assignmentId: string };
    return server.assignments.get(assignmentId)!.inspectorId !== caller.id;
  });
  expect(foreignCalls).toEqual([]);
}

async function runScenario(actions: Action[]) {
  jest.clearAllTimers();
  const simulation = new Simulation();
  simulation.launchApp();
  await simulation.scheduler.runSteps();
  for (const action of actions) await runAction(simulation, action);

  for (const [userIndex, { assignmentIds }] of simulation.users.entries()) {
    await simulation.recoverUser(userIndex);
    for (const assignmentId of assignmentIds) {
      expectSavedAnswersKept(simulation, assignmentId);
      expectSavedPhotosKept(simulation, assignmentId);
      expectNoDuplicates(simulation, assignmentId);
      expectConfirmedTapAccountedFor(simulation, assignmentId);
      expectSubmissionComplete(simulation, assignmentId);
    }
  }
  expectUsersIsolated(simulation);
}

test(
  'no sequence of faults loses saved work, duplicates a submission or exposes a user',
  async () => {
    jest.useFakeTimers();
    // Without jitter, a seed always gives the same runs.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const scenarios = fc.array(actionArbitrary, { maxLength: MAX_ACTION_COUNT, size: 'max' });
    await fc.assert(fc.asyncProperty(scenarios, runScenario), { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
