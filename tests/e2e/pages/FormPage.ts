import type { Locator } from '@playwright/test';

import { formatRating } from '../../../app/src/i18n/answerTexts';
import { expect, type Phone } from '../support';

/** The Form fill screen. A question is named by its label. */
export class FormPage {
  constructor(private readonly phone: Phone) {}

  get questionList() {
    return this.phone.page.getByTestId('questions');
  }

  /** Shows the title and the position of the open section. */
  get sectionButton() {
    const name = this.phone.t('form.section.choose', { title: '' });
    return this.phone.page.getByRole('button', { name });
  }

  get nextButton() {
    const name = this.phone.t('common.nextStep', { step: '' });
    return this.phone.page.getByRole('button', { name });
  }

  get finishButton() {
    return this.phone.getButton(this.phone.t('form.finish'));
  }

  /** The list is virtualized: call `scrollToQuestion` first for a question far off screen. */
  getQuestion(label: string): Locator {
    const heading = this.phone.page.getByRole('heading', { name: label, exact: true });
    return this.questionList.getByTestId(/^question-/).filter({ has: heading });
  }

  getQuestionButton(label: string, name: string): Locator {
    return this.getQuestion(label).getByRole('button', { name, exact: true });
  }

  getThumbnails(label: string): Locator {
    return this.getQuestion(label).getByTestId('thumbnail');
  }

  /** Pages through the list, and wraps around at its end, until the question is rendered. */
  async scrollToQuestion(label: string): Promise<Locator> {
    const question = this.getQuestion(label);
    await expect(async () => {
      if (await question.isVisible()) return;
      await this.questionList.evaluate((list) => {
        const bottom = list.scrollTop + list.clientHeight;
        list.scrollTop = bottom >= list.scrollHeight - 1 ? 0 : bottom;
      });
      await expect(question).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 20_000 });
    await question.scrollIntoViewIfNeeded();
    return question;
  }

  /** Selects an option of a single-choice question, or toggles one of a multi-choice question. */
  async chooseOption(label: string, option: string): Promise<void> {
    const question = await this.scrollToQuestion(label);
    const nameFilter = { name: option, exact: true };
    await question
      .getByRole('radio', nameFilter)
      .or(question.getByRole('checkbox', nameFilter))
      .click();
  }

  answerYesNo(label: string, answer: boolean): Promise<void> {
    return this.chooseOption(label, this.phone.t(answer ? 'form.answer.yes' : 'form.answer.no'));
  }

  chooseRating(label: string, rating: number): Promise<void> {
    return this.chooseOption(label, formatRating(this.phone.t, rating));
  }

  async typeAnswer(label: string, text: string): Promise<void> {
    await (await this.scrollToQuestion(label)).getByRole('textbox').fill(text);
  }

  async pressCamera(label: string): Promise<void> {
    await this.scrollToQuestion(label);
    await this.getQuestionButton(label, this.phone.t('photos.source.camera')).click();
  }

  /** Resolves when the thumbnail has appeared. */
  async takePhoto(label: string): Promise<void> {
    await this.addPhotos(label, 1, () => this.pressCamera(label));
  }

  /** Resolves when the thumbnails have appeared. */
  async pickPhotos(label: string, photoCount: number): Promise<void> {
    const button = this.getLibraryButton(label);
    await this.addPhotos(label, photoCount, () => this.phone.pickPhotos(button, photoCount));
  }

  getLibraryButton(label: string): Locator {
    return this.getQuestionButton(label, this.phone.t('photos.source.library'));
  }

  /** The open section must be complete. */
  async goToNextSection(): Promise<void> {
    const previousText = (await this.sectionButton.textContent()) ?? '';
    await this.nextButton.click();
    await expect(this.sectionButton).not.toHaveText(previousText);
  }

  async openSection(title: string): Promise<void> {
    const { page } = this.phone;
    await this.sectionButton.click();
    await page.getByRole('dialog').getByText(title, { exact: true }).click();
    await expect(this.sectionButton).toContainText(title);
  }

  /** Starts in the last section. Opens Submit check, or the list of what is missing. */
  async finishForm(): Promise<void> {
    await this.finishButton.click();
  }

  async waitUntilSaved(): Promise<void> {
    await expect(this.phone.getText(this.phone.t('form.save.saved'))).toBeVisible();
  }

  private async addPhotos(label: string, photoCount: number, capture: () => Promise<void>) {
    await this.scrollToQuestion(label);
    const previousCount = await this.getThumbnails(label).count();
    await capture();
    await expect(this.getThumbnails(label)).toHaveCount(previousCount + photoCount);
  }
}
