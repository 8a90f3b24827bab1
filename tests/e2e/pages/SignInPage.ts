import { expect, type Phone, waitForSignInCode } from '../support';

/** The Welcome, e-mail and code screens. */
export class SignInPage {
  constructor(private readonly phone: Phone) {}

  get continueButton() {
    return this.phone.getButton(this.phone.t('signIn.continueWithEmail'));
  }

  get emailField() {
    return this.phone.page.getByRole('textbox', { name: this.phone.t('signIn.emailLabel') });
  }

  get sendCodeButton() {
    return this.phone.getButton(this.phone.t('signIn.sendCode'));
  }

  get codeField() {
    return this.phone.page.getByRole('textbox', { name: this.phone.t('signIn.codeLabel') });
  }

  get retryButton() {
    return this.phone.getButton(this.phone.t('common.retry'));
  }

  /** Starts on Welcome. */
  async submitEmail(email: string): Promise<void> {
    await this.continueButton.click();
    await this.emailField.fill(email);
    await this.sendCodeButton.click();
  }

  /** Starts on Welcome, ends on the code screen and resolves to the e-mailed code. */
  async requestCode(email: string): Promise<string> {
    await this.submitEmail(email);
    await expect(this.codeField).toBeVisible();
    return waitForSignInCode(email);
  }

  async enterWrongCode(correctCode: string): Promise<void> {
    await this.codeField.fill(correctCode === '000000' ? '111111' : '000000');
  }

  /** Starts on Welcome. */
  async signIn(email: string): Promise<void> {
    await this.codeField.fill(await this.requestCode(email));
    await expect(this.codeField).toBeHidden();
  }
}
