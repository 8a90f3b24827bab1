import { DAY_MS, MINUTE_MS } from '@orada/domain';

import type { FieldworkState } from '../../app/src/types/fieldwork';
import { buildInspector } from '../../dev/seed/builders';
import { ModelServer } from '../support/fieldwork/ModelServer';
import { TestPhone } from '../support/fieldwork/TestPhone';
import { StepScheduler } from './StepScheduler';
import { SIMULATION_TEMPLATE, TEXT_QUESTION_IDS } from './template';

/** What the app has told the inspector about one form. */
interface Observations {
  /** Each typed answer is a higher number. By question id, the highest that was shown as saved. */
  savedAnswers: Map<string, number>;
  /** Photos that were shown as saved and not removed afterwards. */
  savedPhotoIds: Set<string>;
  /** The latest Submit tap that the app confirmed, unless its proof was discarded. */
  confirmedTapNumber: number | null;
}

/** Two inspectors with two assignments each, who share one phone. */
export class Simulation {
  readonly scheduler = new StepScheduler();
  readonly server = new ModelServer();
  readonly phone = new TestPhone(this.server, this.scheduler.scheduleStep);
  readonly users = [this.addUser(), this.addUser()];
  /** Assignments that were shown to a user who does not own them. */
  readonly exposedAssignmentIds = new Set<string>();
  userIndex = 0;
  private readonly observations = new Map<string, Observations>();
  private formIndex = 0;
  private answerCount = 0;
  private tapCount = 0;
  private launch = { isStarted: false };

  /** The assignment whose form is open. */
  get assignmentId(): string {
    return this.users[this.userIndex]!.assignmentIds[this.formIndex]!;
  }

  getObservations(assignmentId = this.assignmentId): Observations {
    const observations = this.observations.get(assignmentId) ?? {
      savedAnswers: new Map(),
      savedPhotoIds: new Set(),
      confirmedTapNumber: null,
    };
    this.observations.set(assignmentId, observations);
    return observations;
  }

  /** Kills the app at its current steps, and begins a new start. */
  launchApp(): void {
    const { inspector } = this.users[this.userIndex]!;
    const launch = (this.launch = { isStarted: false });
    void this.phone.launch(inspector).then(() => (launch.isStarted = true));
    this.phone.fieldwork.store.subscribe((state) => {
      // A killed process shows nothing.
      if (launch === this.launch) this.observeState(state, inspector.id);
    });
  }

  waitUntilStarted(): Promise<void> {
    return this.scheduler.runSteps(() => this.launch.isStarted);
  }

  async signIn(userIndex: number): Promise<void> {
    let isStopped = false;
    void this.phone.fieldwork.stop().then(() => (isStopped = true));
    await this.scheduler.runSteps(() => isStopped);
    this.userIndex = userIndex;
    this.launchApp();
  }

  openOtherForm(): void {
    this.formIndex = 1 - this.formIndex;
  }

  typeAnswer(questionId: string): void {
    this.answerCount += 1;
    this.phone.fieldwork.setAnswer(this.assignmentId, questionId, String(this.answerCount));
  }

  removePhoto(selector: number): void {
    const work = this.phone.getWork(this.assignmentId);
    const photo = work?.photos[selector % work.photos.length];
    if (!photo || !work.isEditable) return;
    this.phone.fieldwork.removePhoto(this.assignmentId, photo.id);
    this.getObservations().savedPhotoIds.delete(photo.id);
  }

  /** The accuracy of the fix carries the tap's number to the server. */
  tapSubmit(): void {
    if (!this.phone.getWork(this.assignmentId)?.isEditable) return;
    const observations = this.getObservations();
    const tapNumber = (this.tapCount += 1);
    const startedTapNumber = observations.confirmedTapNumber;
    this.phone.submitForm(this.assignmentId, { accuracyM: tapNumber }).then(
      () => {
        // A tap that overlaps a confirmed one is a double tap, which queues nothing.
        const isDoubleTap = observations.confirmedTapNumber !== startedTapNumber;
        if (!isDoubleTap) observations.confirmedTapNumber = tapNumber;
      },
      // A failed tap is shown as failed, and so promises nothing.
      () => {},
    );
  }

  discardProof(): void {
    const status = this.phone.getWork(this.assignmentId)?.delivery?.status;
    if (status !== 'queued' && status !== 'sending') return;
    this.getObservations().confirmedTapNumber = null;
    void Promise.allSettled([this.phone.fieldwork.discardProof(this.assignmentId)]);
  }

  /** Ends every fault, restarts the app for one user and lets the queues finish. */
  async recoverUser(userIndex: number): Promise<void> {
    const { phone, server, scheduler } = this;
    const { connection, storage } = phone;
    this.userIndex = userIndex;
    this.launchApp();
    for (const faults of [storage.faults, connection.requestFaults, connection.responseFaults]) {
      faults.clearFaults();
    }
    phone.documentFiles.faults.clearFaults();
    storage.capacityBytes = Infinity;
    server.isStoreRefusing = false;
    connection.isListenerConnected = true;
    phone.clockOffsetMs = 0;
    phone.setOnline(true);
    await scheduler.runSteps();
    // Only the inspector can resend a refused photo.
    void phone.fieldwork.sendNow();
    await scheduler.runSteps();
    jest.advanceTimersByTime(5 * MINUTE_MS);
    await scheduler.runSteps();
  }

  private addUser() {
    const inspector = buildInspector();
    const window = { windowStart: Date.now() - 2 * DAY_MS, windowEnd: Date.now() + 3 * DAY_MS };
    const addAssignment = () =>
      this.server.addAssignment(inspector.id, SIMULATION_TEMPLATE, window);
    return { inspector, assignmentIds: [addAssignment(), addAssignment()] };
  }

  private observeState({ workById }: FieldworkState, userId: string): void {
    for (const { assignment, answers, photos, saveState } of Object.values(workById)) {
      if (assignment.inspectorId !== userId) this.exposedAssignmentIds.add(assignment.id);
      if (saveState !== 'saved') continue;
      const { savedAnswers, savedPhotoIds } = this.getObservations(assignment.id);
      for (const photo of photos) savedPhotoIds.add(photo.id);
      for (const id of TEXT_QUESTION_IDS) {
        savedAnswers.set(id, Math.max(savedAnswers.get(id) ?? 0, Number(answers[id] ?? 0)));
      }
    }
  }
}
