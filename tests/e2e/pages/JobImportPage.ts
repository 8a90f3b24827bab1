import type { Phone } from '../support';
import { AdminJobsPage } from './AdminJobsPage';
import { JobFormPage } from './JobFormPage';

export class JobImportPage {
  readonly form: JobFormPage;

  constructor(private readonly phone: Phone) {
    this.form = new JobFormPage(phone);
  }

  get pasteField() {
    return this.phone.page.getByRole('textbox', {
      name: this.phone.t('jobImport.source.pasteLabel'),
    });
  }

  get confirmButton() {
    return this.phone.getButton(this.phone.t('jobImport.confirm.action'));
  }

  get resumeButton() {
    return this.phone.getButton(this.phone.t('adminJobs.bulkSend.resume'));
  }

  getRow(rowNumber: number) {
    const hasText = new RegExp(`^${this.phone.t('jobImport.preview.row', { rowNumber })}(?!\\d)`);
    return this.phone.page.getByTestId('import-row').filter({ hasText });
  }

  getPhaseHeading(phase: 'creating' | 'created' | 'sending' | 'finished' | 'interrupted') {
    return this.phone.page.getByRole('heading', {
      name: this.phone.t(`jobImport.phases.${phase}.title`),
    });
  }

  /** Starts on the Jobs tab. */
  async open(): Promise<void> {
    await new AdminJobsPage(this.phone).waitUntilLoaded();
    await this.phone.getButton(this.phone.t('jobImport.title')).click();
  }

  async pasteRows(rows: string[]): Promise<void> {
    await this.pasteField.fill(rows.join('\n'));
    await this.phone.getButton(this.phone.t('jobImport.source.action')).click();
  }

  async pickFile(name: string, buffer: Buffer): Promise<void> {
    const trigger = this.phone.getButton(this.phone.t('jobImport.source.pickFile'));
    await this.phone.pickFiles(trigger, { name, buffer, mimeType: 'application/octet-stream' });
  }

  /** Starts on the preview and ends on the confirmation sheet. */
  async fillSettings(
    jobCount: number,
    names = { companyName: 'Lale Market', templateName: 'Store visit' },
  ): Promise<void> {
    await this.form.nextButton.click();
    await this.form.fillDetails(names);
    await this.form.nextButton.click();
    await this.form.getTextField('fee').fill('650');
    await this.phone.getButton(this.phone.t('jobImport.create', { count: jobCount })).click();
  }

  /** Starts on the preview of a repeated campaign and ends on the confirmation sheet. */
  async keepSettings(jobCount: number): Promise<void> {
    await this.form.nextButton.click();
    await this.form.getTextField('brief').waitFor();
    await this.form.nextButton.click();
    await this.phone.getButton(this.phone.t('jobImport.create', { count: jobCount })).click();
  }
}
