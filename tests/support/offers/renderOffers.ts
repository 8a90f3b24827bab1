import { calculateDestination, type Job, type Offer } from '@orada/domain';
import { act, screen, within } from '@testing-library/react-native';

import { OFFER_QUERY_KEYS } from '../../../app/src/hooks/useOffers';
import { buildInspector, buildJob, buildOffer, MODA } from '../../../dev/seed/builders';
import { createFakeAdapters } from '../phone/createFakeAdapters';
import type { TestApp } from '../phone/launchApp';
import { renderApp } from '../phone/renderApp';

export const INSPECTOR = buildInspector({
  homeLat: MODA.lat,
  homeLng: MODA.lng,
  radiusKm: 30,
  expertise: ['retail'],
});

/** Returns a job `distanceKm` north of home, whose address is `Street <distanceKm>`. */
export function buildJobAt(distanceKm: number, overrides: Partial<Job> = {}): Job {
  const site = calculateDestination(MODA, distanceKm * 1000, 0);
  return buildJob({ ...site, address: `Street ${distanceKm}`, tags: [], ...overrides });
}

export function buildOfferAt(distanceKm: number, overrides?: Partial<Job>): Offer {
  return buildOffer(buildJobAt(distanceKm, overrides), INSPECTOR.id);
}

/** Starts the app on the Offers tab with cached offers. */
export function renderOffers(
  offers: Offer[],
  { lostOffers = [], adapters = createFakeAdapters() } = {},
) {
  return renderApp({
    user: INSPECTOR,
    adapters,
    prepareApp: ({ userServices }) => {
      userServices.queryCache.queryClient.setQueryData(OFFER_QUERY_KEYS.sent, offers);
      userServices.queryCache.queryClient.setQueryData(OFFER_QUERY_KEYS.lost, lostOffers);
    },
  });
}

/** Does what a listener does with a snapshot. */
export async function deliverSnapshot(app: TestApp, queryKey: string[], data: unknown) {
  act(() => void app.userServices.queryCache.queryClient.setQueryData(queryKey, data));
  await app.advanceTime(0);
}

/** Returns the addresses of the cards from top to bottom. The list recycles its cells in any order. */
export function listShownAddresses(): string[] {
  return screen
    .queryAllByTestId('offer-card')
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((card) =>
      within(card)
        .getByText(/Street/)
        .children.at(-1)
        .replace(' · ', ''),
    );
}

function getRowIndex(element): number {
  return element.props.index ?? getRowIndex(element.parent);
}
