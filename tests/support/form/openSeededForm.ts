import type { FormTemplate, User } from '@orada/domain';

import type { Seeder } from '../../../dev/seed/Seeder';
import { FormPage } from '../../e2e/pages/FormPage';
import { JobDetailPage } from '../../e2e/pages/JobDetailPage';
import { MyJobsPage } from '../../e2e/pages/MyJobsPage';
import { SubmitCheckPage } from '../../e2e/pages/SubmitCheckPage';
import { expect, type Phone } from '../../e2e/support';

interface FormFixtures {
  seeder: Seeder;
  openPhone: (user: User) => Promise<Phone>;
}

/** Assigns a job on `templateContent` to a new inspector, and opens its form on their phone. */
export async function openSeededForm(
  { seeder, openPhone }: FormFixtures,
  templateContent: Partial<FormTemplate>,
  options: Parameters<Seeder['addAssignment']>[1] = {},
) {
  const inspector = await seeder.addInspector();
  const template = await seeder.addTemplate(templateContent);
  const assignment = await seeder.addAssignment(inspector.id, {
    ...options,
    job: { ...options.job, template },
  });
  const phone = await openPhone(inspector);
  const formPage = new FormPage(phone);

  async function openForm() {
    const myJobsPage = new MyJobsPage(phone);
    await myJobsPage.open();
    await myJobsPage.openForm(assignment.job.title);
  }

  await openForm();
  await expect(formPage.sectionButton).toBeVisible();
  return { inspector, assignment, phone, formPage, openForm };
}

/** Starts on a complete form. Submits it offline and ends on the warning about editing it. */
export async function reopenQueuedForm(phone: Phone, jobTitle: string): Promise<void> {
  const submitCheckPage = new SubmitCheckPage(phone);
  await phone.setNetwork('offline');
  await new FormPage(phone).finishForm();
  await submitCheckPage.submitForm();
  await submitCheckPage.returnToMyJobs();
  await new MyJobsPage(phone).openDetail(jobTitle);
  await new JobDetailPage(phone).viewAnswersButton.click();
  await phone.getButton(phone.t('common.edit')).click();
}
