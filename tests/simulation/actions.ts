import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@orada/domain';
import fc from 'fast-check';

import type { Simulation } from './Simulation';
import { TEXT_QUESTION_IDS } from './template';

/** `selector` picks the target or the variant of the action. */
type RunAction = (simulation: Simulation, selector: number) => unknown;

function selectItem<Item>(items: readonly Item[], selector: number): Item {
  return items[selector % items.length]!;
}

/** What the inspector does on the open form. */
const USER_ACTIONS = {
  typeAnswer: (simulation, selector) =>
    simulation.typeAnswer(selectItem(TEXT_QUESTION_IDS, selector)),
  attachPhotos({ phone, assignmentId }, selector) {
    phone.photoPicker.selectionCount = selectItem([1, 2, 3], selector);
    const source = selectItem(['camera', 'library'] as const, selector);
    void phone.fieldwork.capturePhotos({ assignmentId, questionId: 'photos' }, source);
  },
  removePhoto: (simulation, selector) => simulation.removePhoto(selector),
  tapSubmit: (simulation) => simulation.tapSubmit(),
  discardProof: (simulation) => simulation.discardProof(),
  sendNow: ({ phone }) => void phone.fieldwork.sendNow(),
  openOtherForm: (simulation) => simulation.openOtherForm(),
  signInAgain: (simulation) => simulation.signIn(simulation.userIndex),
  switchAccount: (simulation) => simulation.signIn(1 - simulation.userIndex),
} satisfies Record<string, RunAction>;

/** What happens to the phone, the network and the server, also while the app starts. */
const ENVIRONMENT_ACTIONS = {
  killApp: (simulation) => simulation.launchApp(),
  toggleForeground: ({ phone }, selector) => phone.lifecycle.setForeground(selector % 2 === 0),
  toggleNetwork: ({ phone }) => phone.setOnline(!phone.connection.network.isOnline()),
  toggleListener({ phone: { connection } }) {
    connection.isListenerConnected = !connection.isListenerConnected;
  },
  loseResponse({ phone }, selector) {
    const name = selectItem(['submitForm', 'uploadPhoto'] as const, selector);
    phone.connection.responseFaults.failNextCall(name);
  },
  async duplicateDelivery({ server }, selector) {
    const call = selectItem(server.calls, selector);
    // Nobody waits for the response to a duplicate, so a refusal goes unseen.
    if (call) await Promise.allSettled([Promise.resolve().then(() => server.handleCall(call))]);
  },
  setStoreMode({ phone, server }, selector) {
    const mode = selectItem(['normal', 'slow', 'fail', 'refuse'], selector);
    const { requestFaults } = phone.connection;
    requestFaults.clearFaults();
    if (mode === 'slow') requestFaults.delayCalls('uploadPhoto', MINUTE_MS);
    if (mode === 'fail') requestFaults.failCalls('uploadPhoto');
    server.isStoreRefusing = mode === 'refuse';
  },
  setStorageCapacity({ phone }, selector) {
    phone.storage.capacityBytes = selectItem([Infinity, Infinity, 0], selector);
  },
  failNextPhotoImport: ({ phone }) => phone.documentFiles.faults.failNextCall('importFile'),
  failNextRead({ phone }, selector) {
    const keyPatterns = [/drafts/, /attempts/, /uploads/, /captures/, /assignments/, /templates/];
    phone.storage.faults.failNextCall('getItem', selectItem(keyPatterns, selector));
  },
  loseAuthSession: ({ phone }) => phone.account.setState({ authStatus: 'lost' }),
  setDeviceClock({ phone }, selector) {
    const offsetsMs = [0, MINUTE_MS, -10 * MINUTE_MS, 3 * HOUR_MS, -DAY_MS, 2 * DAY_MS];
    phone.clockOffsetMs = selectItem(offsetsMs, selector);
  },
  advanceTime(_, selector) {
    const durationsMs = [3 * SECOND_MS, 30 * SECOND_MS, 3 * MINUTE_MS, HOUR_MS, 25 * HOUR_MS];
    jest.advanceTimersByTime(selectItem(durationsMs, selector));
  },
  returnForm({ server, assignmentId }) {
    if (server.assignments.get(assignmentId)!.status !== 'submitted') return;
    jest.advanceTimersByTime(MINUTE_MS);
    server.returnAssignment(assignmentId);
  },
  cancelJob({ server, assignmentId }) {
    if (server.assignments.get(assignmentId)!.submissionCount > 0) return;
    server.cancelAssignment(assignmentId);
  },
} satisfies Record<string, RunAction>;

const ACTIONS = { ...USER_ACTIONS, ...ENVIRONMENT_ACTIONS };
type ActionName = keyof typeof ACTIONS;

/** Every other action has the weight 1. */
const WEIGHTS: Partial<Record<ActionName, number>> = {
  typeAnswer: 8,
  attachPhotos: 6,
  tapSubmit: 6,
  killApp: 6,
  returnForm: 4,
  advanceTime: 3,
  discardProof: 3,
  toggleNetwork: 3,
  loseResponse: 2,
  removePhoto: 2,
  signInAgain: 2,
};

export interface Action {
  name: ActionName;
  selector: number;
  /** Each picks one waiting storage, file or network step to run before the next action. */
  stepSelectors: number[];
}

export const actionArbitrary: fc.Arbitrary<Action> = fc.record({
  name: fc.oneof(
    ...(Object.keys(ACTIONS) as ActionName[]).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  selector: fc.nat(59),
  stepSelectors: fc.array(fc.nat(5), { maxLength: 40, size: 'max' }),
});

export async function runAction(simulation: Simulation, action: Action): Promise<void> {
  if (action.name in USER_ACTIONS) await simulation.waitUntilStarted();
  await ACTIONS[action.name](simulation, action.selector);
  for (const selector of action.stepSelectors) await simulation.scheduler.runStep(selector);
}
