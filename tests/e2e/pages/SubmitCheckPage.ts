import type { Locator } from '@playwright/test';

import type { SubmitCheckStatus } from '../../../app/src/services/location/evaluateSubmitCheck';
import { expect, type Phone } from '../support';

/** Submit check and the confirmation that follows it. */
export class SubmitCheckPage {
  constructor(private readonly phone: Phone) {}

  get submitButton() {
    return this.phone.getButton(this.phone.t('submitCheck.submit'));
  }

  get retryButton() {
    return this.phone.getButton(this.phone.t('common.retry'));
  }

  get myJobsButton() {
    return this.phone.getButton(this.phone.t('submitCheck.backToJobs'));
  }

  /** `distance` applies to `too_far`, and defaults to that of the position preset. */
  getHeadline(status: SubmitCheckStatus, distance = '450 m'): Locator {
    return this.phone.getText(this.phone.t(`submitCheck.states.${status}.title`, { distance }));
  }

  /** Ends on the confirmation, whether or not the form has been sent. */
  async submitForm(): Promise<void> {
    await this.submitButton.click();
    await expect(this.phone.getButton(this.phone.t('common.close'))).toBeVisible();
  }

  async waitUntilSent(): Promise<void> {
    const title = this.phone.t('submitCheck.confirmation.sentTitle');
    await expect(this.phone.getText(title)).toBeVisible();
  }

  async returnToMyJobs(): Promise<void> {
    await this.myJobsButton.click();
  }
}
