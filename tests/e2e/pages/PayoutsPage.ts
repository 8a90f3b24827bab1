import { expect, type Locator } from '@playwright/test';

import type { PayoutFilter } from '../../../app/src/services/queries/payouts';
import type { Phone } from '../support';

/** The administrator's Earnings tab. */
export class PayoutsPage {
  constructor(private readonly phone: Phone) {}

  get rows(): Locator {
    return this.phone.page.getByRole('checkbox');
  }

  async open(): Promise<void> {
    await this.phone.getTab('earnings').click();
  }

  async selectFilter(filter: PayoutFilter): Promise<void> {
    const name = this.phone.t(`payouts.filters.${filter}`);
    await this.phone.page.getByRole('radio', { name }).click();
  }

  /** `name` is that of an inspector or the title of a job. */
  getRow(name: string): Locator {
    return this.phone.page.getByRole('checkbox', { name });
  }

  /** Limits every list to one inspector. */
  async findInspector(name: string): Promise<void> {
    const { page, t } = this.phone;
    await this.phone.getButton(t('payouts.findInspector')).click();
    await page.getByRole('dialog').getByRole('textbox').fill(name);
    await page.getByRole('radio', { name }).click();
  }

  async showJobs(name: string): Promise<void> {
    await this.phone.getButton(this.phone.t('payouts.showJobs', { name })).click();
  }

  async selectAll(): Promise<void> {
    await this.phone.getButton(this.phone.t('payouts.selectAll')).click();
  }

  async openSheet(name: 'export' | 'markPaid' | 'undoExport' | 'undoPayment'): Promise<void> {
    await this.phone.getButton(this.phone.t(`payouts.${name}.action`)).click();
  }

  /** Ends on the new export, and resolves to its file. */
  async exportSelection() {
    const { phone } = this;
    await this.openSheet('export');
    const file = await phone.receiveSharedFile(phone.getButton(phone.t('payouts.export.confirm')));
    await expect(phone.getButton(phone.t('payouts.export.download'))).toBeVisible();
    return file;
  }

  async confirmPayment(): Promise<void> {
    await this.phone.getButton(this.phone.t('payouts.markPaid.confirm')).click();
  }

  async markSelectionPaid(): Promise<void> {
    await this.openSheet('markPaid');
    await this.confirmPayment();
    await expect(this.phone.getText(this.phone.t('payouts.markPaid.done'))).toBeVisible();
  }

  async undoWithReason(name: 'undoExport' | 'undoPayment', reason: string): Promise<void> {
    const { page, t } = this.phone;
    await this.openSheet(name);
    await page.getByRole('textbox', { name: t('payouts.reasonLabel') }).fill(reason);
    await this.phone.getButton(t('common.undo')).click();
    await expect(this.phone.getText(t(`payouts.${name}.done`))).toBeVisible();
  }
}
