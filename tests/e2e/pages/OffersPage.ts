import type { DeclineReason, OfferFilter } from '@orada/domain';

import { expect, type Phone } from '../support';

/** The Offers tab and Offer detail. An offer is named by its address, since it has no title. */
export class OffersPage {
  constructor(private readonly phone: Phone) {}

  get cards() {
    return this.phone.page.getByTestId('offer-card');
  }

  get lostOffers() {
    return this.phone.page.getByTestId('lost-offer');
  }

  get emptyMessage() {
    return this.phone.getText(this.phone.t('offers.emptyMessage'));
  }

  get unavailableMessage() {
    return this.phone.getText(this.phone.t('refusals.unavailable'));
  }

  get declinePrompt() {
    return this.phone.getText(this.phone.t('offers.declinedTitle'));
  }

  get acceptButton() {
    return this.phone.getButton(this.phone.t('offers.accept'));
  }

  get declineButton() {
    return this.phone.getButton(this.phone.t('offers.decline'));
  }

  get mapButton() {
    return this.phone.getButton(this.phone.t('offers.showMap'));
  }

  get nextOfferButton() {
    return this.phone.getButton(this.phone.t('offers.nextOffer'));
  }

  get updateLocationButton() {
    return this.phone.getButton(this.phone.t('profile.updateLocation')).first();
  }

  getCard(address: string) {
    return this.cards.filter({ hasText: address });
  }

  getFilter(filter: OfferFilter) {
    return this.phone.page.getByRole('radio', { name: this.phone.t(`offers.filters.${filter}`) });
  }

  getReasonButton(reason: DeclineReason) {
    return this.phone.getButton(this.phone.t(`catalogue.declineReason.${reason}`));
  }

  async open(): Promise<void> {
    await this.phone.getTab('offers').click();
  }

  async openOffer(address: string): Promise<void> {
    await this.getCard(address).click();
    await expect(this.acceptButton).toBeVisible();
  }

  /** Starts on the Offers tab and ends on My jobs. */
  async acceptOffer(address: string): Promise<void> {
    await this.openOffer(address);
    await this.acceptButton.click();
    await expect(this.acceptButton).toBeHidden();
  }

  /** Starts and ends on the Offers tab, where the prompt for a reason is then open. */
  async declineOffer(address: string): Promise<void> {
    await this.openOffer(address);
    await this.declineButton.click();
    await expect(this.declinePrompt).toBeVisible();
  }

  async goBack(): Promise<void> {
    await this.phone.getButton(this.phone.t('common.goBack')).click();
  }
}
