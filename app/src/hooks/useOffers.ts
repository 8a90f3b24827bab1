import { DAY_MS, listOffersByDistance, type Offer } from '@orada/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { watchDocument } from '../services/firestore/listeners';
import { watchLostOffers, watchSentOffers } from '../services/queries/offers';
import { useInspector } from './useAccount';
import { useLiveQuery } from './useLiveQuery';
import { useCurrentPosition } from './usePosition';
import { CLOCK_OFFSET_QUERY_KEY, useServerTimeSelector } from './useServerClock';

export const OFFER_QUERY_KEYS = {
  sent: ['offers', 'sent'],
  lost: ['offers', 'lost'],
  getDetailKey: (offerId: string) => ['offers', 'detail', offerId],
};

const NO_OFFERS: Offer[] = [];

/** Returns the instant at which `offer` leaves the screen. */
function getRemovalTime(offer: Offer): number {
  return offer.lostAt === null ? offer.expiresAt : offer.lostAt + DAY_MS;
}

/** Re-renders only when an offer's removal time passes. */
function useCurrentOffers(offers = NO_OFFERS): Offer[] {
  const latestRemovalTime = useServerTimeSelector((now) =>
    Math.max(0, ...offers.map(getRemovalTime).filter((time) => time <= now)),
  );
  return useMemo(
    () => offers.filter((offer) => getRemovalTime(offer) > latestRemovalTime),
    [offers, latestRemovalTime],
  );
}

/** Distances are measured from the current position if it is known, and otherwise from home. */
export function useDistanceOrigin() {
  const { homeLat, homeLng } = useInspector();
  const { data: position, refetch: refreshOrigin } = useCurrentPosition();
  const home = useMemo(() => ({ lat: homeLat, lng: homeLng }), [homeLat, homeLng]);
  return { origin: position ?? home, home, isFromHome: !position, refreshOrigin };
}

/** The inspector's open offers, nearest first, and those lost to others in the last day. */
export function useOffers() {
  const { firebase, clock } = useServices();
  const queryClient = useQueryClient();
  const { id: inspectorId, expertise } = useInspector();
  const { origin, refreshOrigin } = useDistanceOrigin();
  const query = useLiveQuery({
    queryKey: OFFER_QUERY_KEYS.sent,
    subscribe: watchSentOffers(firebase.firestore, inspectorId),
    isPersisted: true,
  });
  const { data: allLostOffers, refetch: refreshLostOffers } = useLiveQuery({
    queryKey: OFFER_QUERY_KEYS.lost,
    subscribe: watchLostOffers(firebase.firestore, inspectorId, clock.now() - DAY_MS),
    isPersisted: true,
  });
  const unexpiredOffers = useCurrentOffers(query.data);
  const recentlyLostOffers = useCurrentOffers(allLostOffers);

  const openOffers = useMemo(
    () => listOffersByDistance(unexpiredOffers, origin, expertise),
    [unexpiredOffers, origin, expertise],
  );
  // A lost job can be released and offered again.
  const lostOffers = useMemo(() => {
    const openJobIds = new Set(unexpiredOffers.map((offer) => offer.jobId));
    return recentlyLostOffers.filter((offer) => !openJobIds.has(offer.jobId));
  }, [recentlyLostOffers, unexpiredOffers]);

  function refreshOffers() {
    void refreshOrigin();
    void queryClient.invalidateQueries({ queryKey: CLOCK_OFFSET_QUERY_KEY });
    return Promise.all([query.refetch(), refreshLostOffers()]);
  }

  return { query, openOffers, lostOffers, refreshOffers };
}

/**
 * One offer, starting from the list's copy. It has its own listener because an offer that leaves
 * the list may have been won: the response to an accept can be lost.
 */
export function useOffer(offerId: string) {
  const { firestore } = useServices().firebase;
  const queryClient = useQueryClient();
  const [listedOffer] = useState(() =>
    queryClient.getQueryData<Offer[]>(OFFER_QUERY_KEYS.sent)?.find(({ id }) => id === offerId),
  );
  const query = useLiveQuery({
    queryKey: OFFER_QUERY_KEYS.getDetailKey(offerId),
    subscribe: watchDocument(firestore, 'offers', offerId),
  });
  return { query, offer: query.data === undefined ? listedOffer : query.data };
}
