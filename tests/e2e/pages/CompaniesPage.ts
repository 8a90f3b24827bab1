import type { Phone } from '../support';
import { JobFormPage } from './JobFormPage';

export class CompaniesPage {
  constructor(private readonly phone: Phone) {}

  getRow(name: string) {
    return this.phone.getButton(new RegExp(`^${name}`));
  }

  async open(): Promise<void> {
    await this.phone.getTab('settings').click();
    await this.getRow(this.phone.t('companies.title')).click();
  }

  async renameCompany(name: string, newName: string): Promise<void> {
    await this.getRow(name).click();
    await new JobFormPage(this.phone).companyNameField.fill(newName);
    await this.phone.getButton(this.phone.t('common.save')).click();
  }
}
