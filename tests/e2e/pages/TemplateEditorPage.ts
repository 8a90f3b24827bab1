import type { Locator } from '@playwright/test';

import type { AnswerType } from '../../../app/src/services/templates/questionFields';
import { expect, type Phone } from '../support';

type QuestionAction = 'moveUp' | 'moveDown' | 'moveToSection' | 'duplicate' | 'delete';

/** The form editor. Methods without a label act on the selected question. */
export class TemplateEditorPage {
  constructor(private readonly phone: Phone) {}

  get nameField() {
    return this.getTextField(this.phone.t('templates.editor.name'));
  }

  get labelField() {
    return this.getTextField(this.phone.t('templates.question.label'));
  }

  get pasteField() {
    return this.getTextField(this.phone.t('templates.paste.label'));
  }

  get selectedQuestion() {
    return this.phone.page.getByTestId('question-editor');
  }

  get summaries() {
    return this.phone.page.getByTestId('question-summary');
  }

  get sheet() {
    return this.phone.page.getByRole('dialog').last();
  }

  get publishButton() {
    return this.phone.getButton(this.phone.t('templates.publish.action'));
  }

  get confirmButton() {
    return this.phone.getButton(this.phone.t('templates.publish.confirm'));
  }

  getTitleField(number: number): Locator {
    return this.getTextField(this.phone.t('templates.section.title', { number }));
  }

  getOptionField(number: number): Locator {
    return this.getTextField(this.phone.t('templates.options.label', { number }));
  }

  getSummary(label: string): Locator {
    return this.summaries.filter({ hasText: label });
  }

  openPicker(label: string): Promise<void> {
    return this.phone
      .getButton(new RegExp(`^${label}: `))
      .last()
      .click();
  }

  async selectType(type: AnswerType): Promise<void> {
    const { t } = this.phone;
    await this.openPicker(t('templates.question.type'));
    await this.sheet
      .getByRole('radio', { name: t(`templates.types.${type}`), exact: true })
      .click();
  }

  async setCondition(questionLabel: string, answer: string): Promise<void> {
    await this.openPicker(this.phone.t('templates.condition.label'));
    await this.sheet.getByRole('radio', { name: questionLabel }).click();
    await this.selectedQuestion.getByRole('radio', { name: answer, exact: true }).click();
  }

  /** Adds to the last section that is rendered. */
  async addQuestion(label: string, type: AnswerType): Promise<void> {
    await this.phone.getButton(this.phone.t('templates.question.add')).last().click();
    await expect(this.labelField).toHaveValue('');
    await this.labelField.fill(label);
    await this.selectType(type);
  }

  pressQuestionAction(action: QuestionAction): Promise<void> {
    return this.phone.getButton(this.phone.t(`templates.question.${action}`)).click();
  }

  async selectMenuAction(label: string): Promise<void> {
    await this.phone.getButton(this.phone.t('common.moreActions')).click();
    await this.sheet.getByRole('button', { name: label }).click();
  }

  /** Ends on the list of forms. */
  async publishForm(): Promise<void> {
    await this.publishButton.click();
    await this.confirmButton.click();
    await expect(this.confirmButton).toBeHidden();
  }

  goBack(): Promise<void> {
    return this.phone.getButton(this.phone.t('common.goBack')).click();
  }

  private getTextField(name: string): Locator {
    return this.phone.page.getByRole('textbox', { name, exact: true });
  }
}
