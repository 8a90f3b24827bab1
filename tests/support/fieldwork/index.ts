import type { Inspector } from '@orada/domain';

import { buildInspector } from '../../../dev/seed/builders';
import { ModelServer } from './ModelServer';
import { TestPhone } from './TestPhone';
import { VISIT_TEMPLATE } from './visitTemplate';

// Before each test of the importing file, `phone` runs online with one downloaded assignment.
export let server: ModelServer;
export let inspector: Inspector;
export let phone: TestPhone;
export let assignmentId: string;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new ModelServer();
  inspector = buildInspector({ language: 'tr' });
  phone = await launchPhone();
  assignmentId = await addAssignment();
});

afterEach(() => jest.clearAllTimers());

/** Lets all work finish that waits for no timer. */
export function flushWork(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export async function launchPhone(): Promise<TestPhone> {
  const newPhone = new TestPhone(server);
  await newPhone.launch(inspector);
  await flushWork();
  return newPhone;
}

export async function addAssignment(template = VISIT_TEMPLATE): Promise<string> {
  const id = server.addAssignment(inspector.id, template);
  await flushWork();
  return id;
}

export async function reconnectPhone(): Promise<void> {
  phone.setOnline(true);
  await flushWork();
}

export function getWork() {
  return phone.getWork(assignmentId);
}

export function getStorageKey(collectionName: string): string {
  return `${inspector.id}/${collectionName}/${assignmentId}`;
}

export async function setAnswers(answers: object, id = assignmentId): Promise<void> {
  for (const [questionId, value] of Object.entries(answers)) {
    phone.fieldwork.setAnswer(id, questionId, value);
  }
  await flushWork();
}

/** Picks photos from the library and resolves to the ids of all photos of the form. */
export async function attachPhotos(count: number, questionId = 'shelves'): Promise<string[]> {
  phone.photoPicker.selectionCount = count;
  void phone.fieldwork.capturePhotos({ assignmentId, questionId }, 'library');
  await flushWork();
  return getWork().photos.map((photo) => photo.id);
}

/** Answers the required question, taps Submit on site and lets the queues run. */
export async function completeAndSubmit(id = assignmentId): Promise<void> {
  await setAnswers({ greeted: true }, id);
  await phone.submitForm(id);
  await flushWork();
}
