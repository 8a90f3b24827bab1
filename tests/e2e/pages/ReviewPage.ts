import type { ReviewDecision } from '@orada/domain';
import type { Locator } from '@playwright/test';

import type { ReviewFilter } from '../../../app/src/services/queries/reviews';
import { expect, type Phone } from '../support';

/** The Review tab and the submission that it opens. A submission is named by its job's title. */
export class ReviewPage {
  constructor(private readonly phone: Phone) {}

  get cards() {
    return this.phone.page.getByTestId('review-card').filter({ visible: true });
  }

  /** The job title of the open submission. */
  get title() {
    return this.phone.page.getByTestId('review-title');
  }

  get pdfButton() {
    return this.phone.getButton(this.phone.t('reports.pdf.action'));
  }

  async open(): Promise<void> {
    await this.phone.getTab('review').click();
  }

  async selectFilter(filter: ReviewFilter): Promise<void> {
    const name = this.phone.t(`review.filters.${filter}`);
    await this.phone.page.getByRole('radio', { name }).click();
  }

  async openSubmission(title: string): Promise<void> {
    await this.cards.filter({ hasText: title }).click();
    await expect(this.title).toHaveText(title);
  }

  async goBack(): Promise<void> {
    await this.phone.getButton(this.phone.t('common.goBack')).click();
  }

  async selectAttempt(number: number): Promise<void> {
    const name = this.phone.t('review.attempt', { number });
    await this.phone.page.getByRole('radio', { name }).click();
  }

  getFlag(question: string): Locator {
    const name = this.phone.t('review.flag', { question });
    return this.phone.page.getByRole('checkbox', { name, exact: true });
  }

  getDecisionButton(decision: ReviewDecision): Locator {
    return this.phone.getButton(this.phone.t(`review.${decision}.action`));
  }

  getConfirmButton(decision: 'return' | 'reject'): Locator {
    return this.phone.getButton(this.phone.t(`review.${decision}.confirm`));
  }

  /** Opens the sheet of `decision` and types its note or reason. */
  async draftDecision(decision: 'return' | 'reject', text: string): Promise<void> {
    await this.getDecisionButton(decision).click();
    await this.phone.page.getByRole('dialog').getByRole('textbox').fill(text);
  }

  /** Like the other decisions, it ends on the next submission, or on the list after the last. */
  async approveSubmission(): Promise<void> {
    await this.sendDecision('approve', this.getDecisionButton('approve'));
  }

  async returnSubmission(note: string, flaggedQuestions: string[] = []): Promise<void> {
    const { page, t } = this.phone;
    await this.draftDecision('return', note);
    for (const name of flaggedQuestions) {
      await this.phone.getButton(t('review.return.addQuestion')).click();
      await page.getByRole('radio', { name, exact: true }).click();
    }
    await this.sendDecision('return', this.getConfirmButton('return'));
  }

  async rejectSubmission(reason: string): Promise<void> {
    await this.draftDecision('reject', reason);
    await this.sendDecision('reject', this.getConfirmButton('reject'));
  }

  private async sendDecision(decision: ReviewDecision, button: Locator): Promise<void> {
    const title = await this.title.innerText();
    await button.click();
    const confirmation = this.phone.t(`review.${decision}.done`, { title });
    await expect(this.phone.getText(confirmation)).toBeVisible();
  }
}
