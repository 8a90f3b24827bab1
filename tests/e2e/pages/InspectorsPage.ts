import type { InspectorStatus } from '@orada/domain';

import { expect, type Phone } from '../support';

type Decision = 'reject' | 'suspend' | 'reinstate';

/** The administrator's Inspectors tab and an inspector's detail screen. */
export class InspectorsPage {
  constructor(private readonly phone: Phone) {}

  get searchField() {
    return this.phone.page.getByRole('textbox', { name: this.phone.t('inspectors.search') });
  }

  getRow(fullName: string) {
    return this.phone.page.getByRole('button', { name: fullName });
  }

  openTab(): Promise<void> {
    return this.phone.getTab('inspectors').click();
  }

  selectFilter(status: InspectorStatus): Promise<void> {
    const name = this.phone.t(`inspectors.filters.${status}`);
    return this.phone.page.getByRole('radio', { name }).click();
  }

  selectApplication(fullName: string): Promise<void> {
    const name = this.phone.t('inspectors.selection.select', { name: fullName });
    return this.phone.page.getByRole('checkbox', { name }).click();
  }

  /** Starts on the applications queue. */
  async approveApplications(...fullNames: string[]): Promise<void> {
    const { t } = this.phone;
    const count = fullNames.length;
    for (const fullName of fullNames) await this.selectApplication(fullName);
    await this.phone.getButton(t('inspectors.selection.approve', { count })).click();
    await expect(this.phone.getText(t('inspectors.approve.done', { count }))).toBeVisible();
  }

  async openInspector(fullName: string): Promise<void> {
    await this.getRow(fullName).click();
    await expect(this.phone.page.getByRole('heading', { name: fullName })).toBeVisible();
  }

  openDecisionSheet(decision: Decision): Promise<void> {
    return this.phone.getButton(this.phone.t(`inspectors.${decision}.label`)).click();
  }

  /** Starts on the detail screen. Reinstating takes no `reason`. */
  async confirmDecision(decision: Decision, reason?: string): Promise<void> {
    const { page, t } = this.phone;
    await this.openDecisionSheet(decision);
    if (reason) await page.getByRole('textbox', { name: t('registration.reason') }).fill(reason);
    await this.phone.getButton(t(`inspectors.${decision}.confirm`)).click();
    await expect(this.phone.getText(t(`inspectors.${decision}.done`))).toBeVisible();
  }
}
