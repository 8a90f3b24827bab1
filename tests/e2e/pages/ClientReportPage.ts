import type { Phone } from '../support';

/** The screen that exports a company's approved visits as CSV. */
export class ClientReportPage {
  constructor(private readonly phone: Phone) {}

  get exportButton() {
    return this.phone.getButton(this.phone.t('reports.csv.action'));
  }

  async open(): Promise<void> {
    await this.phone.getTab('review').click();
    await this.phone.getButton(this.phone.t('reports.open')).click();
  }

  async chooseOption(field: 'company' | 'template' | 'version', option: string): Promise<void> {
    const { page, t } = this.phone;
    await page.getByRole('button', { name: `${t(`reports.csv.${field}`)}: ` }).click();
    await page.getByRole('radio', { name: option }).click();
  }

  async choosePeriod(period: 'thisMonth' | 'lastMonth' | 'last90Days'): Promise<void> {
    const name = this.phone.t(`reports.csv.periods.${period}`);
    await this.phone.page.getByRole('radio', { name }).click();
  }
}
