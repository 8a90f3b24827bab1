import type { Locator } from '@playwright/test';

import { formatJobGroup } from '../../../app/src/i18n/deliveryTexts';
import type { JobGroup } from '../../../app/src/services/myJobs/jobGroups';
import type { Phone } from '../support';

/** The My jobs tab. A job is named by its title. */
export class MyJobsPage {
  constructor(private readonly phone: Phone) {}

  async open(): Promise<void> {
    await this.phone.getTab('myJobs').click();
  }

  getCard(title: string): Locator {
    return this.phone.page.getByTestId('job-card').filter({ hasText: title });
  }

  getGroupHeading(group: JobGroup): Locator {
    const name = formatJobGroup(this.phone.t, group);
    return this.phone.page.getByRole('heading', { name, exact: true });
  }

  async openForm(title: string): Promise<void> {
    await this.getCard(title)
      .getByRole('button', { name: `, ${title}` })
      .click();
  }

  async openDetail(title: string): Promise<void> {
    await this.getCard(title).getByText(title, { exact: true }).click();
  }
}
