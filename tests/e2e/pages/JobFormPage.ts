import type { CompanyCategory, Coordinates, ExpertiseTag, JobType } from '@orada/domain';

import type { Phone } from '../support';

interface JobDetails {
  companyName: string;
  templateName: string;
  type?: JobType;
}

export interface NewJob extends JobDetails {
  title: string;
  address?: string;
  coordinates: Coordinates;
  fee?: string;
  /** `YYYY-MM-DD`. The form's default is the day after tomorrow. */
  firstDay?: string;
}

type TextFieldName = 'title' | 'brief' | 'address' | 'coordinates' | 'fee';

/** The fields of Job create, Job edit and Job import, and the company sheet. */
export class JobFormPage {
  constructor(private readonly phone: Phone) {}

  get nextButton() {
    return this.phone.getButton(new RegExp(`^${this.phone.t('common.next')}`));
  }

  get sendOffersButton() {
    return this.phone.getButton(this.phone.t('adminJobs.actions.send'));
  }

  get saveChangesButton() {
    return this.phone.getButton(this.phone.t('jobForm.edit.save'));
  }

  get companyNameField() {
    return this.phone.page.getByRole('textbox', { name: this.phone.t('companies.name') });
  }

  getTextField(name: TextFieldName) {
    return this.phone.page.getByRole('textbox', {
      name: this.phone.t(`jobForm.${name}.label`),
      exact: true,
    });
  }

  getSelectField(label: string) {
    return this.phone.getButton(new RegExp(`^${label}: `));
  }

  /** Matches the start of the option's text. */
  getOption(label: string) {
    return this.phone.page.getByRole('radio', { name: new RegExp(`^${label}`) }).last();
  }

  /** Starts on the open company sheet. */
  async addCompany(name: string, category: CompanyCategory): Promise<void> {
    await this.companyNameField.fill(name);
    await this.getOption(this.phone.t(`catalogue.category.${category}`)).click();
    await this.phone.getButton(this.phone.t('companies.add')).click();
  }

  async fillDetails({ companyName, templateName, type = 'mystery' }: JobDetails): Promise<void> {
    const { t } = this.phone;
    await this.getSelectField(t('jobForm.company.label')).click();
    await this.getOption(companyName).click();
    await this.getOption(t(`catalogue.jobType.${type}`)).click();
    await this.getSelectField(t('jobForm.template.label')).click();
    await this.getOption(templateName).click();
    await this.getTextField('brief').fill('Shop as a regular customer, then check the shelves.');
  }

  async fillSite({
    address = 'Moda Cd. 42, Kadıköy',
    coordinates,
  }: Pick<NewJob, 'address' | 'coordinates'>): Promise<void> {
    await this.getTextField('address').fill(address);
    await this.getTextField('coordinates').fill(`${coordinates.lat}, ${coordinates.lng}`);
  }

  async pickWindowValue(
    name: 'startDate' | 'endDate' | 'startTime' | 'endTime',
    value: string,
  ): Promise<void> {
    await this.getSelectField(this.phone.t(`jobForm.window.${name}`)).click();
    await this.phone.pickDateTime(value);
  }

  async selectExpertise(tag: ExpertiseTag): Promise<void> {
    const { page, t } = this.phone;
    await this.getSelectField(t('jobForm.expertise.label')).click();
    await page.getByRole('checkbox', { name: t(`catalogue.expertise.${tag}`) }).click();
    await this.phone.getButton(t('common.done')).click();
  }

  /** Starts on the first step of Job create and ends on the last, ready to send. */
  async fillJob(job: NewJob): Promise<void> {
    await this.fillDetails(job);
    await this.getTextField('title').fill(job.title);
    await this.nextButton.click();
    await this.fillSite(job);
    await this.nextButton.click();
    await this.getTextField('fee').fill(job.fee ?? '650');
    if (job.firstDay) await this.pickWindowValue('startDate', job.firstDay);
  }
}
