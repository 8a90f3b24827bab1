import type { ExpertiseTag, JobType, Province } from '@orada/domain';

import { expect, type Phone } from '../support';

const DEFAULT_APPLICATION = {
  fullName: 'Deniz Aydın',
  phone: '0532 123 45 67',
  city: 'İstanbul' as Province,
  types: ['mystery'] as JobType[],
  expertise: ['retail'] as ExpertiseTag[],
  coordinates: '40.99050, 29.03180',
  iban: 'tr330006100519786457841326',
};

type Application = Partial<typeof DEFAULT_APPLICATION>;

/** The four steps of an application. The profile's edit screens have the same fields. */
export class RegistrationPage {
  constructor(private readonly phone: Phone) {}

  get fullNameField() {
    return this.getTextField(this.phone.t('registration.fullName.label'));
  }

  get phoneField() {
    return this.getTextField(this.phone.t('registration.phone.label'));
  }

  get coordinatesField() {
    return this.getTextField(this.phone.t('jobForm.coordinates.label'));
  }

  get ibanField() {
    return this.getTextField(this.phone.t('registration.iban.label'));
  }

  get currentPositionButton() {
    return this.phone.getButton(this.phone.t('registration.workArea.useCurrentPosition'));
  }

  get submitButton() {
    return this.phone.getButton(this.phone.t('registration.submit'));
  }

  get pendingTitle() {
    return this.phone.getText(this.phone.t('registration.pending.title'));
  }

  async chooseCity(city: Province): Promise<void> {
    const { page, t } = this.phone;
    await this.phone.getButton(new RegExp(`^${t('registration.city.label')}: `)).click();
    await this.getTextField(t('common.search')).fill(city);
    await page.getByRole('radio', { name: city, exact: true }).click();
  }

  toggleType(type: JobType): Promise<void> {
    return this.toggleCheckbox(this.phone.t(`catalogue.inspectorType.${type}`));
  }

  toggleExpertise(tag: ExpertiseTag): Promise<void> {
    return this.toggleCheckbox(this.phone.t(`catalogue.expertise.${tag}`));
  }

  async acceptConsents(): Promise<void> {
    await this.toggleCheckbox(this.phone.t('registration.consents.location.label'));
    await this.toggleCheckbox(this.phone.t('registration.consents.payment.label'));
  }

  /** Presses Next on the step before `stepName`. */
  goToStep(stepName: 'expertise' | 'workArea' | 'payment'): Promise<void> {
    const { t } = this.phone;
    const step = t(`registration.steps.${stepName}.label`);
    return this.phone.getButton(t('common.nextStep', { step })).click();
  }

  async completeDetailsStep(application: Application = {}): Promise<void> {
    const { fullName, phone, city } = { ...DEFAULT_APPLICATION, ...application };
    await this.fullNameField.fill(fullName);
    await this.phoneField.fill(phone);
    await this.chooseCity(city);
    await this.goToStep('expertise');
  }

  async completeExpertiseStep(application: Application = {}): Promise<void> {
    const { types, expertise } = { ...DEFAULT_APPLICATION, ...application };
    for (const type of types) await this.toggleType(type);
    for (const tag of expertise) await this.toggleExpertise(tag);
    await this.goToStep('workArea');
  }

  /** Starts on the first step and ends on the payment step. The radius stays at 20 km. */
  async completeProfileSteps(application: Application = {}): Promise<void> {
    await this.completeDetailsStep(application);
    await this.completeExpertiseStep(application);
    await this.coordinatesField.fill(application.coordinates ?? DEFAULT_APPLICATION.coordinates);
    await this.goToStep('payment');
  }

  /** Ends on Pending. */
  async completePaymentStep({ iban = DEFAULT_APPLICATION.iban }: Application = {}): Promise<void> {
    await this.ibanField.fill(iban);
    await this.acceptConsents();
    await this.submitButton.click();
    await expect(this.pendingTitle).toBeVisible();
  }

  /** Starts on the first step and ends on Pending. */
  async submitApplication(application: Application = {}): Promise<void> {
    await this.completeProfileSteps(application);
    await this.completePaymentStep(application);
  }

  private getTextField(name: string) {
    return this.phone.page.getByRole('textbox', { name, exact: true });
  }

  /** An accessible name starts with the label, and continues with the description. */
  private toggleCheckbox(label: string): Promise<void> {
    return this.phone.page.getByRole('checkbox', { name: new RegExp(`^${label}`) }).click();
  }
}
