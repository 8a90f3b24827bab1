import type { Job } from '@orada/domain';

import { buildQuestion } from '../../../dev/seed/builders';
import type { Seeder } from '../../../dev/seed/Seeder';
import { FormPage } from '../../e2e/pages/FormPage';
import { MyJobsPage } from '../../e2e/pages/MyJobsPage';
import { expect, type Phone } from '../../e2e/support';

export const JOB_TITLE = 'Lale Market, Moda';
export const GREETING_LABEL = 'Were you greeted?';
export const NOTE_LABEL = 'What did you notice?';
export const SHELVES_LABEL = 'Photograph the dairy shelves';

const SECTIONS = [
  {
    title: 'Service',
    questions: [
      buildQuestion({ id: 'greeted', type: 'yes_no', label: GREETING_LABEL }),
      buildQuestion({ id: 'note', type: 'text', label: NOTE_LABEL }),
    ],
  },
  {
    title: 'Shelves',
    questions: [
      buildQuestion({ id: 'shelves', type: 'photo', label: SHELVES_LABEL, minPhotos: 2 }),
    ],
  },
];

/** Adds an inspector with one open job, whose form has two sections and needs two photos. */
export async function seedStoreVisit(seeder: Seeder, job?: Partial<Job>) {
  const inspector = await seeder.addInspector();
  const template = await seeder.addTemplate({ sections: SECTIONS });
  const assignment = await seeder.addAssignment(inspector.id, {
    job: { template, title: JOB_TITLE, ...job },
  });
  return { inspector, assignment };
}

export async function waitUntilReadyOffline(phone: Phone): Promise<void> {
  const card = new MyJobsPage(phone).getCard(JOB_TITLE);
  await expect(card).toContainText(phone.t('myJobs.readiness.ready'));
}

/** Opens the form from any tab and answers its first question. */
export async function startStoreVisit(phone: Phone): Promise<void> {
  const myJobs = new MyJobsPage(phone);
  await myJobs.open();
  await waitUntilReadyOffline(phone);
  await myJobs.openForm(JOB_TITLE);
  await new FormPage(phone).answerYesNo(GREETING_LABEL, true);
}

/** Answers the questions after the first, and ends in the last section. */
export async function fillRemainingAnswers(phone: Phone, photoCount = 2): Promise<void> {
  const form = new FormPage(phone);
  await form.typeAnswer(NOTE_LABEL, 'Raf boş');
  await form.goToNextSection();
  await form.pickPhotos(SHELVES_LABEL, photoCount);
  await form.waitUntilSaved();
}

/** Fills in the whole form from any tab, and ends on Submit check. */
export async function completeStoreVisit(phone: Phone): Promise<void> {
  await startStoreVisit(phone);
  await fillRemainingAnswers(phone);
  await new FormPage(phone).finishForm();
}
