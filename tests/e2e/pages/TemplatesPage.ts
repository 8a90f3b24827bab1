import type { Locator } from '@playwright/test';

import type { Phone } from '../support';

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

  /** Starts where the starters are shown: on the empty list, or in the sheet of `newFormButton`. */
  createForm(starterName = this.phone.t('templates.blank')): Promise<void> {
    return this.phone.page
      .getByTestId('starters')
      .getByRole('button', { name: starterName })
      .click();
  }
}
