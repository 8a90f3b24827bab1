import type { ReleaseReason } from '@orada/domain';

import type { Phone } from '../support';

/** The inspector's Job detail screen. */
export class JobDetailPage {
  constructor(private readonly phone: Phone) {}

  get releaseButton() {
    return this.phone.getButton(this.phone.t('myJobs.release.action'));
  }

  get viewAnswersButton() {
    return this.phone.getButton(this.phone.t('myJobs.actions.viewAnswers'));
  }

  async chooseReleaseReason(reason: ReleaseReason): Promise<void> {
    const { page, t } = this.phone;
    await this.releaseButton.click();
    await page.getByRole('radio', { name: t(`catalogue.releaseReason.${reason}`) }).click();
  }

  async releaseJob(reason: ReleaseReason): Promise<void> {
    await this.chooseReleaseReason(reason);
    await this.phone.getButton(this.phone.t('myJobs.release.confirm')).click();
  }
}
