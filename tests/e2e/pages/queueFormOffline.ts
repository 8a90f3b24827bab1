import type { Assignment } from '@orada/domain';

import type { Phone } from '../support';
import { FormPage } from './FormPage';
import { MyJobsPage } from './MyJobsPage';
import { SubmitCheckPage } from './SubmitCheckPage';

/** Submits the default one-question form with the network off, and ends on My jobs. */
export async function queueFormOffline(phone: Phone, assignment: Assignment): Promise<void> {
  const myJobsPage = new MyJobsPage(phone);
  const formPage = new FormPage(phone);
  const submitCheckPage = new SubmitCheckPage(phone);
  await myJobsPage.open();
  await myJobsPage.openForm(assignment.job.title);
  await formPage.answerYesNo('Were you greeted?', true);
  await phone.setNetwork('offline');
  await formPage.finishForm();
  await submitCheckPage.submitForm();
  await submitCheckPage.returnToMyJobs();
}
