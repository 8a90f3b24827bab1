import { expect, type Phone } from '../support';

/** The Profile tab, its edit screens, and the account menu that Pending shares. */
export class ProfilePage {
  constructor(private readonly phone: Phone) {}

  get updateLocationButton() {
    return this.phone.getButton(this.phone.t('profile.updateLocation'));
  }

  get newIbanField() {
    return this.phone.page.getByRole('textbox', {
      name: this.phone.t('registration.iban.newLabel'),
    });
  }

  get saveButton() {
    return this.phone.getButton(this.phone.t('common.save'));
  }

  get signOutRow() {
    return this.phone.getButton(this.phone.t('profile.signOut.label'));
  }

  /** In the menu, and then in the footer of the screen that it opens. */
  get deleteAccountButton() {
    return this.phone.getButton(this.phone.t('profile.deletion.label'));
  }

  /** A row's accessible name starts with its label, and continues with its value. */
  getRow(label: string) {
    return this.phone.getButton(new RegExp(`^${label}`));
  }

  openTab(): Promise<void> {
    return this.phone.getTab('profile').click();
  }

  async saveChanges(): Promise<void> {
    await this.saveButton.click();
    await expect(this.saveButton).toBeHidden();
  }

  /** Starts on the Delete account screen. */
  async confirmDeletion(): Promise<void> {
    await this.deleteAccountButton.click();
    await this.phone.getButton(this.phone.t('profile.deletion.confirm')).click();
  }
}
