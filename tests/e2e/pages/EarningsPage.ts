import type { EarningStatus } from '@orada/domain';
import type { Locator } from '@playwright/test';

import type { EarningFilter } from '../../../app/src/services/queries/earnings';
import type { Phone } from '../support';

/** The inspector's Earnings tab. */
export class EarningsPage {
  constructor(private readonly phone: Phone) {}

  async open(): Promise<void> {
    await this.phone.getTab('earnings').click();
  }

  getTotal(status: EarningStatus): Locator {
    return this.phone.page.getByTestId(`earning-total-${status}`);
  }

  getRow(jobTitle: string): Locator {
    return this.phone.page.getByRole('button', { name: jobTitle });
  }

  async selectFilter(filter: EarningFilter): Promise<void> {
    const name = this.phone.t(`earnings.filters.${filter}`);
    await this.phone.page.getByRole('radio', { name, exact: true }).click();
  }
}
