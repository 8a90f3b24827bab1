import { calculateDestination, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@orada/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { MODA } from '../../../../dev/seed/builders';
import {
  buildOfferAt,
  deliverSnapshot,
  listShownAddresses,
  renderOffers,
} from '../../../../tests/support/offers/renderOffers';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { ANIMATION_DURATION_MS } from '../../constants/theme';
import { OFFER_QUERY_KEYS } from '../../hooks/useOffers';

async function deliverOffers(app, offers) {
  await deliverSnapshot(app, OFFER_QUERY_KEYS.sent, offers);
  await app.advanceTime(ANIMATION_DURATION_MS);
}

async function reportPosition(app, distanceNorthKm) {
  app.adapters.location.emitFix(calculateDestination(MODA, distanceNorthKm * 1000, 0));
  await app.advanceTime(0);
  await app.advanceTime(ANIMATION_DURATION_MS);
}

function markAsLost(offer, lostAt = Date.now()) {
  return { ...offer, status: 'withdrawn', closedAt: lostAt, lostAt };
}

describe('the list', () => {
  test('a card shows the terms, the countdown and only the shared tags', async () => {
    const offersExpireAt = Date.now() + 55.5 * MINUTE_MS;
    await renderOffers([buildOfferAt(3, { tags: ['retail', 'lifts'], offersExpireAt })]);
    expect(screen.getByTestId('offer-card')).toHaveTextContent(
      /^SupermarketMystery shopping₺6503 km · Street 3.+ – .+55 min leftRetail$/,
    );
  });

  test('without a position it is sorted from home, and says so', async () => {
    await renderOffers([buildOfferAt(9), buildOfferAt(2)]);
    expect(listShownAddresses()).toEqual(['Street 2', 'Street 9']);
    expect(screen.getByText('Nearest first, from your home')).toBeOnTheScreen();
  });

  test('with a position it is sorted from there, and says so', async () => {
    await reportPosition(await renderOffers([buildOfferAt(2), buildOfferAt(9)]), 10);
    expect(listShownAddresses()).toEqual(['Street 9', 'Street 2']);
    expect(screen.getByText('Nearest first, from where you are')).toBeOnTheScreen();
  });

  test('a new offer is inserted by distance', async () => {
    const offers = [buildOfferAt(2), buildOfferAt(9)];
    await deliverOffers(await renderOffers(offers), [...offers, buildOfferAt(5)]);
    expect(listShownAddresses()).toEqual(['Street 2', 'Street 5', 'Street 9']);
  });

  test.each([
    ['touch', ['touchStart'], 'touchEnd'],
    ['drag', ['touchStart', 'touchCancel', 'scrollBeginDrag'], 'scrollEndDrag'],
  ])('rows change only after a %s has ended', async (_name, startEvents, endEvent) => {
    const app = await renderOffers([buildOfferAt(9)]);
    for (const event of startEvents) fireEvent(screen.getByTestId('offer-list'), event, {});
    await deliverOffers(app, [buildOfferAt(2)]);
    expect(listShownAddresses()).toEqual(['Street 9']);

    fireEvent(screen.getByTestId('offer-list'), endEvent, {});
    await app.advanceTime(ANIMATION_DURATION_MS);
    expect(listShownAddresses()).toEqual(['Street 2']);
  });

  test('it is shown from the cache after an offline restart', async () => {
    const app = await renderOffers([buildOfferAt(2)]);
    await app.advanceTime(2 * SECOND_MS);
    await app.restart(({ adapters }) => adapters.network.setOnline(false));
    expect(listShownAddresses()).toEqual(['Street 2']);
    expect(screen.getByText(/^Offline\. Updated/)).toBeOnTheScreen();
  });

  test('a failed refresh does not empty it', async () => {
    const app = await renderOffers([buildOfferAt(2)]);
    await app.advanceTime(MINUTE_MS);
    expect(screen.getByText(/^Could not refresh/)).toBeOnTheScreen();
    expect(listShownAddresses()).toEqual(['Street 2']);
  });
});

describe('filters', () => {
  test.each([
    ['All', ['Street 2', 'Street 14', 'Street 16']],
    ['Near me', ['Street 2', 'Street 14']],
    ['My expertise', ['Street 16']],
  ])('%s lists the offers that it counts', async (name, expectedAddresses) => {
    await renderOffers([buildOfferAt(2), buildOfferAt(14), buildOfferAt(16, { tags: ['retail'] })]);
    const chip = screen.getByRole('radio', { name });
    fireEvent.press(chip);
    expect(chip).toHaveTextContent(`${name}${expectedAddresses.length}`);
    expect(listShownAddresses()).toEqual(expectedAddresses);
  });

  test('a filter without offers leads back to all of them', async () => {
    await renderOffers([buildOfferAt(16)]);
    fireEvent.press(screen.getByRole('radio', { name: 'Near me' }));
    fireEvent.press(screen.getByRole('button', { name: 'Show all offers' }));
    expect(listShownAddresses()).toEqual(['Street 16']);
  });
});

describe('expiry', () => {
  test('the countdown follows the time', async () => {
    const app = await renderOffers([
      buildOfferAt(2, { offersExpireAt: Date.now() + 70 * SECOND_MS }),
    ]);
    await app.advanceTime(15 * SECOND_MS);
    expect(screen.getByText('55 s left')).toBeOnTheScreen();
  });

  test('an offer leaves at its expiry without a snapshot', async () => {
    const offersExpireAt = Date.now() + 5 * SECOND_MS;
    const app = await renderOffers([buildOfferAt(2, { offersExpireAt }), buildOfferAt(9)]);
    await app.advanceTime(5 * SECOND_MS);
    await app.advanceTime(ANIMATION_DURATION_MS);
    expect(listShownAddresses()).toEqual(['Street 9']);
  });

  test.each([
    ['ahead', DAY_MS],
    ['behind', -DAY_MS],
  ])("the server's time decides when the device clock is a day %s", async (_name, errorMs) => {
    const serverTime = Date.now();
    const adapters = createFakeAdapters();
    adapters.clock.setTime(serverTime + errorMs);
    adapters.backend.handleCalls('getServerTime', () => ({ serverTime }));
    const expiredOffer = buildOfferAt(2, { offersExpireAt: serverTime - HOUR_MS });
    const app = await renderOffers([expiredOffer, buildOfferAt(9)], { adapters });
    await screen.findByText(/^[56] h left$/);
    await app.advanceTime(ANIMATION_DURATION_MS);
    expect(listShownAddresses()).toEqual(['Street 9']);
  });
});

describe('a lost offer', () => {
  test('is marked as no longer available', async () => {
    await renderOffers([], { lostOffers: [markAsLost(buildOfferAt(2))] });
    expect(screen.getByTestId('lost-offer')).toHaveTextContent(
      /Street 2This job is no longer available/,
    );
  });

  test('is rendered only near the visible part of a long list', async () => {
    const lostOffers = Array.from({ length: 300 }, () => markAsLost(buildOfferAt(2)));
    await renderOffers([], { lostOffers });
    expect(screen.getAllByTestId('lost-offer').length).toBeLessThan(30);
  });

  test('is gone after a day', async () => {
    await renderOffers([], { lostOffers: [markAsLost(buildOfferAt(2), Date.now() - DAY_MS)] });
    expect(screen.queryByTestId('lost-offer')).toBeNull();
  });

  test('is hidden while its job is offered again', async () => {
    const offer = buildOfferAt(2);
    await renderOffers([{ ...offer, id: 'offer-2' }], { lostOffers: [markAsLost(offer)] });
    expect(screen.queryByTestId('lost-offer')).toBeNull();
  });
});

describe('the map', () => {
  async function showSecondOfThreeOffers() {
    const offers = [buildOfferAt(2), buildOfferAt(5), buildOfferAt(9)];
    const app = await renderOffers(offers);
    fireEvent.press(screen.getByRole('button', { name: 'Map' }));
    const carousel = screen.getByTestId('offer-carousel');
    const { offset, length } = carousel.props.getItemLayout(null, 1);
    fireEvent.scroll(carousel, {
      nativeEvent: {
        contentOffset: { x: offset, y: 0 },
        contentSize: { width: 3 * length, height: 200 },
        layoutMeasurement: { width: length, height: 200 },
      },
    });
    return { app, offers };
  }

  test('a swipe moves the pin to the next offer', async () => {
    const { offers } = await showSecondOfThreeOffers();
    expect(screen.getByTestId('map').props.center.lat).toBe(offers[1].job.lat);
  });

  test('the selection stays when a nearer offer arrives', async () => {
    const { app, offers } = await showSecondOfThreeOffers();
    await deliverOffers(app, [...offers, buildOfferAt(1)]);
    expect(screen.getByTestId('map').props.center.lat).toBe(offers[1].job.lat);
  });
});

describe('the suggestion to update the location', () => {
  test('appears far outside the radius', async () => {
    await reportPosition(await renderOffers([buildOfferAt(2)]), 120);
    expect(screen.getByText('You are 120 km from home')).toBeOnTheScreen();
  });

  test('does not appear just outside the radius', async () => {
    await reportPosition(await renderOffers([buildOfferAt(2)]), 35);
    expect(screen.queryByText(/km from home/)).toBeNull();
  });

  test('can be dismissed', async () => {
    await reportPosition(await renderOffers([buildOfferAt(2)]), 120);
    fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
    expect(screen.queryByText(/km from home/)).toBeNull();
  });
});

describe('the suggestion to allow notifications', () => {
  async function renderWithPermission(permission) {
    const adapters = createFakeAdapters();
    adapters.notificationCenter.permission = permission;
    const app = await renderOffers([buildOfferAt(2)], { adapters });
    await app.advanceTime(SECOND_MS);
    return app;
  }

  test('asks for the permission on a phone that was never asked', async () => {
    const app = await renderWithPermission('undetermined');
    fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
    await app.advanceTime(SECOND_MS);
    expect(app.adapters.notificationCenter.permission).toBe('granted');
  });

  test('does not appear after a refusal', async () => {
    await renderWithPermission('denied');
    expect(screen.queryByText('Allow notifications')).toBeNull();
  });
});
