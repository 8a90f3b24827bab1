import { DAY_MS, MINUTE_MS } from '@orada/domain';
import { isEqual, mapValues, pickBy } from 'es-toolkit';
import fc from 'fast-check';

import { RefusalError } from '../../functions/src/core/RefusalError';
import { server } from '../support/server';
import { type AgencyState, readAgencyState } from './agencyState';
import {
  expectNoDoubleExport,
  expectOneAssignmentPerJob,
  expectOneEarningOfFeePerAssignment,
  expectTotalsEqualSums,
} from './invariants';
import { ADMIN, type Operation, OPERATIONS } from './operations';

const SEEDS = (process.env.LIFECYCLE_SEEDS ?? '1,2').split(',').map(Number);
/** A sequence continues until every operation has changed the state this many times. */
const MIN_SUCCESS_COUNT = 5;
const MAX_STEP_COUNT = 800;
const INSPECTOR_COUNT = 3;
const OPEN_JOB_COUNT = 3;
const TIMEOUT_MS = 10 * MINUTE_MS;

const stepArbitrary = fc.record({
  operationIndex: fc.nat(),
  targetIndex: fc.nat(),
  /** One step in five ignores the target's status, as a stale screen or a replay would. */
  isStale: fc.nat(4).map((value) => value === 0),
});

/** Replaces deleted inspectors and assigned jobs, so that a sequence never runs out of work. */
async function replenishAgency(state: AgencyState, stepId: string): Promise<AgencyState> {
  const needsInspector = state.inspectors.length < INSPECTOR_COUNT;
  const needsJob = state.jobs.filter(({ status }) => status === 'open').length < OPEN_JOB_COUNT;
  if (needsInspector) await server.seeder.addInspector({ id: `inspector-${stepId}` });
  if (needsJob) {
    await server.seeder.addJob({
      id: `job-${stepId}`,
      feeMinor: 50_000 + 1_050 * state.jobs.length,
      windowEnd: server.clock.now() + 2 * DAY_MS,
    });
  }
  return needsInspector || needsJob ? readAgencyState() : state;
}

function chooseCall(state: AgencyState, { operationIndex, targetIndex, isStale }) {
  const listTargets = ({ collection, isEligible }: Operation) =>
    state[collection].filter((target) => isStale || isEligible(target));
  const weightedNames = Object.entries(OPERATIONS)
    .filter(([, operation]) => listTargets(operation).length > 0)
    .flatMap(([name, { weight }]) => Array(weight).fill(name));
  const name = weightedNames[operationIndex % weightedNames.length];
  const targets = listTargets(OPERATIONS[name]);
  return { name, target: targets[targetIndex % targets.length] };
}

function ignoreRefusal(error: unknown) {
  if (!(error instanceof RefusalError)) throw error;
}

test.each(SEEDS)(
  'assignments and money stay consistent after each step of random sequence %i',
  async (seed) => {
    await server.seeder.addAdmin(ADMIN);
    const steps = fc.sample(stepArbitrary, { seed, numRuns: MAX_STEP_COUNT, unbiased: true });
    const history = [await readAgencyState()];
    const successCounts = mapValues(OPERATIONS, () => 0);
    const getInsufficientCounts = () => pickBy(successCounts, (count) => count < MIN_SUCCESS_COUNT);

    for (const [index, step] of steps.entries()) {
      if (isEqual(getInsufficientCounts(), {})) break;
      const stepId = `step-${index}`;
      const previousState = await replenishAgency(history.at(-1), stepId);
      const { name, target } = chooseCall(previousState, step);
      server.clock.advanceTime(MINUTE_MS);
      await OPERATIONS[name].run(target, stepId, previousState).catch(ignoreRefusal);

      const state = await readAgencyState();
      history.push(state);
      if (!isEqual(state, previousState)) successCounts[name] += 1;
      expectOneAssignmentPerJob(state);
      expectOneEarningOfFeePerAssignment(state);
      expectNoDoubleExport(history);
      await expectTotalsEqualSums(previousState, state);
    }
    expect(getInsufficientCounts()).toEqual({});
  },
  TIMEOUT_MS,
);
