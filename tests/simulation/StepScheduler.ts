import { setImmediate } from 'node:timers/promises';

/** Far above what the longest scenario needs. Reaching it means that the app never becomes idle. */
const MAX_STEP_COUNT = 20_000;

/** Holds every storage, file and network step until the scenario lets it run. */
export class StepScheduler {
  private readonly waitingSteps: (() => void)[] = [];

  readonly scheduleStep = () => new Promise<void>((resolve) => this.waitingSteps.push(resolve));

  /** Runs one waiting step, if there is one. Resolves to whether more are waiting. */
  async runStep(selector: number): Promise<boolean> {
    const [resumeStep] = this.waitingSteps.splice(selector % this.waitingSteps.length, 1);
    resumeStep?.();
    // Jest does not fake this timer, and all promise callbacks run before it fires.
    await setImmediate();
    return this.waitingSteps.length > 0;
  }

  /** Runs steps in their order until `isDone` returns true or none is waiting. */
  async runSteps(isDone = () => false): Promise<void> {
    for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
      if (isDone() || !(await this.runStep(0))) return;
    }
    throw new Error(`steps are still waiting after ${MAX_STEP_COUNT} have run`);
  }
}
