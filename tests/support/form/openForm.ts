import type { Answers, Assignment, Question } from '@orada/domain';
import { act } from '@testing-library/react-native';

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
import { storeSignedInUser } from '../phone/storeSignedInUser';

export const ASSIGNMENT_ID = 'assignment';

interface FormOptions {
  answers?: Answers;
  assignment?: Partial<Assignment>;
  isTemplateStored?: boolean;
  /** Runs after the work is stored and before the app starts. */
  prepareAdapters?: (adapters: FakeAdapters) => unknown;
}

export async function navigateToForm(app: TestApp, questionId?: string): Promise<void> {
  act(() => app.navigationRef.navigate('FormFill', { assignmentId: ASSIGNMENT_ID, questionId }));
  await app.advanceTime(100);
}

/** Starts the app on a form. Its sections have the titles `Part 1`, `Part 2` and so on. */
export async function openForm(
  questionsBySection: Question[][],
  { answers, assignment: overrides, isTemplateStored = true, prepareAdapters }: FormOptions = {},
): Promise<TestApp> {
  const user = buildInspector();
  const adapters = createFakeAdapters();
  const template = buildTemplate({
    sections: questionsBySection.map((questions, index) => ({
      title: `Part ${index + 1}`,
      questions,
    })),
  });
  const assignment = buildAssignment(buildJob({ template }), user.id, {
    id: ASSIGNMENT_ID,
    ...overrides,
  });
  await storeWork(adapters, { assignment, answers, ...(isTemplateStored && { template }) });
  // Signing in needs the network, which `prepareAdapters` can turn off.
  await storeSignedInUser(adapters, user);
  await prepareAdapters?.(adapters);
  const app = await renderApp({ user: null, adapters });
  await navigateToForm(app);
  return app;
}

/** Kills the app, starts it and opens the form again. */
export async function restartOnForm(app: TestApp): Promise<TestApp> {
  const restartedApp = await app.restart();
  await navigateToForm(restartedApp);
  return restartedApp;
}

export function getFormWork(app: TestApp) {
  return app.userServices.fieldwork.store.getState().workById[ASSIGNMENT_ID];
}
