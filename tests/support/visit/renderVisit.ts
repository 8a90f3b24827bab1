import {
  type Answers,
  type Assignment,
  calculateDestination,
  type FormTemplate,
  type Job,
} from '@orada/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PositionFix } from '../../../app/src/types/adapters';
import {
  buildAssignment,
  buildInspector,
  buildJob,
  buildTemplate,
} from '../../../dev/seed/builders';
import { storeWork } from '../fieldwork/storeWork';
import { createFakeAdapters, type FakeAdapters } from '../phone/createFakeAdapters';
import type { TestApp } from '../phone/launchApp';
import { renderApp } from '../phone/renderApp';

const SOUTH_WEST_DEGREES = 225;

interface VisitOptions {
  adapters?: FakeAdapters;
  template?: FormTemplate;
  job?: Partial<Job>;
  assignment?: Partial<Assignment>;
  /** The default completes the default template. Null leaves the form unopened. */
  answers?: Answers | null;
}

/** The rendered app of an inspector who has one job. */
export class TestVisit {
  constructor(
    readonly app: TestApp,
    readonly assignment: Assignment,
  ) {}

  async openScreen(name: 'JobDetail' | 'SubmitCheck' | 'SubmittedAnswers'): Promise<void> {
    act(() => this.app.navigationRef.navigate(name, { assignmentId: this.assignment.id }));
    await this.app.advanceTime(0);
  }

  async openMyJobs(): Promise<void> {
    act(() =>
      this.app.navigationRef.navigate('InspectorTabs', { screen: 'MyJobs' }, { pop: true }),
    );
    await this.app.advanceTime(0);
  }

  /** Delivers a fix south-west of the site. */
  async emitFix(distanceM: number, overrides?: Partial<PositionFix>): Promise<void> {
    const position = calculateDestination(this.assignment.job, distanceM, SOUTH_WEST_DEGREES);
    act(() => this.app.adapters.location.emitFix({ ...position, accuracyM: 30, ...overrides }));
    await this.app.advanceTime(0);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    fireEvent.press(screen.getByRole('button', { name }));
    await this.app.advanceTime(0);
  }

  /** Submits from 80 m and ends on the confirmation. */
  async submitForm(): Promise<void> {
    await this.openScreen('SubmitCheck');
    await this.emitFix(80);
    await this.pressButton('Submit');
  }

  acceptSubmissions(): void {
    this.app.adapters.backend.handleCalls('submitForm', ({ submissionId, proof }) => ({
      assignment: {
        ...this.assignment,
        status: 'submitted',
        submissionCount: 1,
        latestSubmissionId: submissionId,
        submittedAt: proof.submittedAt,
      },
    }));
  }

  /** Applies a change that an administrator made. */
  async updateAssignment(changes: Partial<Assignment>): Promise<void> {
    const assignment = { ...this.assignment, updatedAt: this.app.adapters.clock.now(), ...changes };
    act(() => this.app.userServices.fieldwork.storeAssignment(assignment));
    await this.app.advanceTime(0);
  }
}

/** Stores the job as an earlier run of the app would have, and launches the app. */
export async function renderVisit({
  adapters = createFakeAdapters(),
  template = buildTemplate(),
  answers = { greeted: true },
  ...overrides
}: VisitOptions = {}): Promise<TestVisit> {
  const user = buildInspector();
  const job = buildJob({ ...overrides.job, template });
  const assignment = buildAssignment(job, user.id, overrides.assignment);
  await storeWork(adapters, { assignment, template, answers: answers ?? undefined });
  return new TestVisit(await renderApp({ user, adapters }), assignment);
}
