import type { Locator } from '@playwright/test';

import { expect, type Phone } from '../support';

/** The administrator's list of forms. */
export class TemplatesPage {
  constructor(private readonly phone: Phone) {}

  get newFormButton() {
    return this.phone.getButton(this.phone.t('templates.new'));
  }

  get emptyTitle() {
    return this.phone.getText(this.phone.t('templates.emptyTitle'));
  }

  getCard(name: string): Locator {
    return this.phone.page.getByTestId('template-card').filter({ hasText: name, visible: true });
  }

  /** Starts on any tab. */
  async open(): Promise<void> {
    await this.phone.getTab('settings').click();
    await this.phone.getButton(new RegExp(`^${this.phone.t('templates.title')}`)).click();
  }

  /** Ends in the editor. An empty list shows the starters itself, in place of a button. */
  async createForm(starterName = this.phone.t('templates.blank')): Promise<void> {
    await expect(this.newFormButton.or(this.emptyTitle)).toBeVisible();
    await expect(this.phone.page.getByRole('progressbar')).toBeHidden();
    if (await this.newFormButton.isVisible()) await this.newFormButton.click();
    await this.phone.page.getByRole('button', { name: starterName }).last().click();
  }
}
