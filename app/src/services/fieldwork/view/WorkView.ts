import { type Clock, HOUR_MS } from '@orada/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { CaptureFailure, CaptureTarget, FieldworkState, Work } from '../../../types/fieldwork';
import { isWorkObsolete } from '../records/isWorkObsolete';
import type { Records } from '../records/Records';
import { type Activity, INITIAL_ACTIVITY } from './Activity';
import { describeWork } from './describeWork';

/** Publishes the state that screens read, derived from the records and the current activity. */
export class WorkView {
  readonly store = createStore<FieldworkState>(() => ({
    workById: {},
    syncedAt: null,
    hasSyncError: false,
    interruptedCapture: null,
  }));
  private readonly activities = new Map<string, Activity>();
  private readonly expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(
    private readonly records: Records,
    private readonly clock: Clock,
  ) {}

  getWork(assignmentId: string): Work | undefined {
    return this.store.getState().workById[assignmentId];
  }

  getActivity(assignmentId: string): Activity {
    return this.activities.get(assignmentId) ?? INITIAL_ACTIVITY;
  }

  updateActivity(assignmentId: string, changes: Partial<Activity>): void {
    this.activities.set(assignmentId, { ...this.getActivity(assignmentId), ...changes });
    this.refreshWork(assignmentId);
  }

  setCaptureFailure(
    { assignmentId, questionId }: CaptureTarget,
    failure: CaptureFailure | null,
  ): void {
    const captureFailures = { ...this.getActivity(assignmentId).captureFailures };
    if (failure) captureFailures[questionId] = failure;
    else delete captureFailures[questionId];
    this.updateActivity(assignmentId, { captureFailures });
  }

  refreshWork(assignmentId: string): void {
    if (this.isStopped) return;
    const previousWork = this.getWork(assignmentId);
    // Unchanged parts keep their identity, so a keystroke renders only its own question.
    const work = replaceEqualDeep(previousWork, this.deriveWork(assignmentId));
    this.scheduleExpiry(assignmentId, work);
    if (work === previousWork) return;
    const workById = { ...this.store.getState().workById };
    if (work) workById[assignmentId] = work;
    else delete workById[assignmentId];
    this.store.setState({ workById });
  }

  refreshAllWork(): void {
    for (const assignmentId of this.records.assignments.listIds()) this.refreshWork(assignmentId);
  }

  stop(): void {
    this.isStopped = true;
    for (const timer of this.expiryTimers.values()) clearTimeout(timer);
  }

  private deriveWork(assignmentId: string): Work | undefined {
    const assignment = this.records.assignments.get(assignmentId);
    if (!assignment || isWorkObsolete(this.records, assignment)) return undefined;
    return describeWork(this.records, assignment, this.getActivity(assignmentId), this.clock.now());
  }

  private scheduleExpiry(assignmentId: string, work: Work | undefined): void {
    clearTimeout(this.expiryTimers.get(assignmentId));
    if (work?.delivery?.status !== 'queued') return;
    // The upper bound lets the timer follow a change of the device's clock.
    const delayMs = Math.min(work.delivery.expiresAt - this.clock.now() + 1, HOUR_MS);
    const timer = setTimeout(() => this.refreshWork(assignmentId), delayMs);
    this.expiryTimers.set(assignmentId, timer);
  }
}
