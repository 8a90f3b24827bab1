import type { OfferStatus } from '@orada/domain';

import type { JobFilter } from '../../../app/src/services/queries/jobs';
import { expect, type Phone } from '../support';
import { JobFormPage, type NewJob } from './JobFormPage';

/** The administrator's Jobs tab and Job detail. */
export class AdminJobsPage {
  readonly form: JobFormPage;

  constructor(private readonly phone: Phone) {
    this.form = new JobFormPage(phone);
  }

  /** An agency without jobs has it in the first-run guide instead of the header. */
  get newJobButton() {
    const { t } = this.phone;
    return this.phone
      .getButton(t('adminJobs.newJob'))
      .or(this.phone.getButton(t('adminJobs.firstRun.job.action')));
  }

  get searchField() {
    return this.phone.page.getByRole('textbox', { name: this.phone.t('adminJobs.search') });
  }

  get reasonField() {
    return this.phone.page.getByRole('textbox', { name: this.phone.t('adminJobs.reasonLabel') });
  }

  get cards() {
    return this.phone.page.getByTestId('job-card');
  }

  get campaignRow() {
    return this.phone.getButton(new RegExp(`${this.phone.t('adminJobs.campaign.hint')}$`));
  }

  getCard(title: string) {
    return this.cards.filter({ hasText: title });
  }

  getOfferRow(status: OfferStatus) {
    return this.phone.getButton(
      new RegExp(`^${this.phone.t(`adminJobs.offers.statuses.${status}`)}`),
    );
  }

  /** Until then, the first-run guide can replace the header in the middle of a click. */
  async waitUntilLoaded(): Promise<void> {
    const { t } = this.phone;
    const guide = this.phone.getText(t('adminJobs.firstRun.message'));
    const emptyState = this.phone.getText(t('adminJobs.empty.needs_action.title'));
    await expect(this.cards.first().or(guide).or(emptyState)).toBeVisible();
  }

  async openNewJob(): Promise<void> {
    await this.waitUntilLoaded();
    await this.newJobButton.click();
  }

  async selectFilter(filter: JobFilter): Promise<void> {
    await this.form.getOption(this.phone.t(`adminJobs.filters.${filter}`)).click();
  }

  async openJob(title: string): Promise<void> {
    await this.getCard(title).getByRole('button').first().click();
    await expect(this.phone.page.getByRole('heading', { name: title })).toBeVisible();
  }

  /** Starts on Job detail. */
  async selectMenuAction(label: string): Promise<void> {
    await this.phone.getButton(this.phone.t('common.moreActions')).click();
    await this.phone.page.getByRole('dialog').getByRole('button', { name: label }).click();
  }

  /** Starts on Job detail. */
  async selectCampaignAction(label: string): Promise<void> {
    await this.campaignRow.click();
    await this.phone.getButton(label).click();
  }

  /** Starts on the Job detail of an assigned job. */
  async endAssignment(action: 'unassign' | 'cancel', reason: string): Promise<void> {
    const label = this.phone.t(`adminJobs.actions.${action}`);
    await this.selectMenuAction(label);
    await this.reasonField.fill(reason);
    await this.phone.getButton(label).click();
    await expect(this.reasonField).toBeHidden();
  }

  /** Starts on the Jobs tab, with a company and a template stored, and ends on Job detail. */
  async createAndSendJob(job: NewJob): Promise<void> {
    await this.openNewJob();
    await this.form.fillJob(job);
    await this.form.sendOffersButton.click();
  }

  async expectSentOfferCount(count: number): Promise<void> {
    const { t } = this.phone;
    const message = count === 0 ? t('adminJobs.send.noMatch') : t('adminJobs.send.sent', { count });
    await expect(this.phone.getText(message)).toBeVisible();
  }

  async goBack(): Promise<void> {
    await this.phone.getButton(this.phone.t('common.goBack')).click();
  }
}
