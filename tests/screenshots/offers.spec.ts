import { HOUR_MS, MINUTE_MS } from '@orada/domain';

import { createWindow, createWindowUntilTomorrow } from '../../dev/seed/demo/jobPlan';
import { SITES } from '../../dev/seed/demo/sites';
import { OffersPage } from '../e2e/pages/OffersPage';
import { type OfferPlan, seedOffer } from '../support/offers/seedOffer';
import { expect, test as screenshotTest } from './support';

const POSITION = { lat: 40.9905, lng: 29.0318 };
const { address } = SITES.moda;

function planOpenOffers(): OfferPlan[] {
  return [
    { job: { ...createWindowUntilTomorrow(1), offersExpireAt: Date.now() + 56 * MINUTE_MS } },
    { client: 'shoppingCentre', site: 'altunizade', job: createWindow(2, 4) },
    { client: 'coffeeShop', site: 'besiktas', job: createWindow(3) },
    { client: 'fuelStation', site: 'kartal' },
  ];
}

function planLostOffer(client, site): OfferPlan {
  const lostAt = Date.now() - HOUR_MS;
  return { client, site, offer: { status: 'withdrawn', closedAt: lostAt, lostAt } };
}

const test = screenshotTest.extend({
  openOffers: ({ seeder, openPhone }, provide) =>
    provide(async (plans: OfferPlan[], settings = {}) => {
      const inspector = await seeder.addInspector();
      for (const plan of plans) await seedOffer(seeder, inspector.id, plan);
      const phone = await openPhone(inspector, { position: POSITION, ...settings });
      const offersPage = new OffersPage(phone);
      await expect(offersPage.cards.or(offersPage.emptyMessage).first()).toBeVisible();
      return { phone, offersPage };
    }),
});

test('list, map and decline', async ({ openOffers, capture, t }) => {
  const { phone, offersPage } = await openOffers(planOpenOffers());
  await expect(phone.getText(t('offers.sortedFromPosition'))).toBeVisible();
  await capture('offers-list');

  await offersPage.mapButton.click();
  await offersPage.nextOfferButton.click();
  await expect(phone.getText(t('common.fraction', { number: 2, total: 4 }))).toBeVisible();
  await expect(offersPage.getCard(SITES.besiktas.address)).toBeInViewport();
  await capture('offers-map');

  await phone.getButton(t('offers.showList')).click();
  await offersPage.declineOffer(address);
  await expect(offersPage.getCard(address)).toBeHidden();
  await capture('offers-declined');

  await phone.page.route('**/setDeclineReason', (route) => route.fulfill({ status: 503 }));
  await offersPage.getReasonButton('too_far').click();
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await capture('offers-declined-error');
});

test('detail', async ({ openOffers, collections, capture, t }) => {
  const { phone, offersPage } = await openOffers(planOpenOffers().slice(0, 1));
  await offersPage.openOffer(address);
  await capture('offer-detail');

  const pendingRequest = new Promise((resolve) => void phone.page.route('**/acceptOffer', resolve));
  await phone.getText(t('formSummary.submitOnSite')).scrollIntoViewIfNeeded();
  await offersPage.acceptButton.click();
  await expect(offersPage.declineButton).toBeDisabled();
  await capture('offer-detail-accepting');

  await (await pendingRequest).fulfill({ status: 503 });
  await expect(phone.getText(t('errors.unreachable'))).toBeVisible();
  await capture('offer-detail-error');

  const [offer] = (await collections.offers.get()).docs;
  await offer.ref.update({ status: 'withdrawn' });
  await expect(offersPage.unavailableMessage).toBeVisible();
  await capture('offer-detail-unavailable');

  await offer.ref.update({ status: 'accepted' });
  await expect(phone.getButton(t('offers.openMyJobs'))).toBeVisible();
  await capture('offer-detail-accepted');
});

test('offline', async ({ openOffers, capture, t }) => {
  const { phone, offersPage } = await openOffers(planOpenOffers(), { position: 'denied' });
  await phone.setNetwork('offline');
  await expect(phone.getText(new RegExp(t('connection.offline')))).toBeVisible();
  await capture('offers-offline');

  await offersPage.openOffer(address);
  await expect(offersPage.acceptButton).toBeDisabled();
  await capture('offer-detail-offline');
});

test('empty', async ({ openOffers, capture }) => {
  const { phone, offersPage } = await openOffers([], { position: 'denied' });
  await capture('offers-empty');

  await offersPage.updateLocationButton.click();
  await expect(phone.page.getByRole('status')).toBeVisible();
  await capture('offers-empty-location-denied');
});

test('lost offers and an empty filter', async ({ openOffers, capture, t }) => {
  const { phone, offersPage } = await openOffers([
    { client: 'fuelStation', site: 'kartal' },
    planLostOffer('restaurant', 'karakoy'),
    planLostOffer('clothingStore', 'suadiye'),
  ]);
  await phone.getText(t('offers.lostTitle')).scrollIntoViewIfNeeded();
  await offersPage.lostOffers.last().scrollIntoViewIfNeeded();
  await capture('offers-lost');

  await offersPage.getFilter('near_me').click();
  await expect(phone.getText(t('offers.filteredOut.near_me.title'))).toBeVisible();
  await capture('offers-filtered-out');
});

test('far from home', async ({ openOffers, capture }) => {
  const { offersPage } = await openOffers(planOpenOffers(), { position: SITES.alsancak });
  await expect(offersPage.updateLocationButton).toBeVisible();
  await expect(offersPage.getCard(address)).toContainText('km');
  await capture('offers-far-from-home');
});

test('on a phone that was never asked about notifications', async ({ openOffers, capture, t }) => {
  const { phone } = await openOffers(planOpenOffers(), { notificationPermission: 'undetermined' });
  await expect(phone.getButton(t('notifications.allow'))).toBeVisible();
  await capture('offers-notification-permission');
});

test('a long address, a seven-digit fee and no map', async ({ openOffers, capture }) => {
  const job = {
    address:
      'Küçükbakkalköy Mahallesi, Şehit Şakir Elkovan Caddesi No: 128/B, Zemin Kat, Ataşehir, İstanbul',
    feeMinor: 125_000_050,
    tags: ['fire_safety', 'retail', 'hvac', 'occupational_safety'],
    ...createWindow(2, 9),
  };
  const { offersPage } = await openOffers([{ client: 'shoppingCentre', job }], {
    hasMapsKey: false,
  });
  await capture('offers-long-content');

  await offersPage.openOffer(job.address);
  await capture('offer-detail-long-content');
});

test('without a cache', async ({ seeder, openPhone, capture, t }) => {
  const inspector = await seeder.addInspector();
  // An offer that fails its schema makes the query fail, so nothing is cached.
  await seedOffer(seeder, inspector.id, { offer: { round: 0 } });
  const phone = await openPhone(inspector);
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('offers-error');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('offers-offline-without-cache');

  await phone.setNetwork('stalled');
  await phone.restart();
  await expect(new OffersPage(phone).getFilter('all')).toBeVisible();
  await capture('offers-loading');
});
