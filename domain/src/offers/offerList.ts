import type { ExpertiseTag } from '../catalogues';
import { calculateDistanceM, type Coordinates } from '../geometry';
import type { Offer } from '../model';
import { listSharedTags } from './matching';

export const NEAR_DISTANCE_M = 15_000;

export const OFFER_FILTERS = ['all', 'near_me', 'my_expertise'] as const;
export type OfferFilter = (typeof OFFER_FILTERS)[number];

export interface ListedOffer {
  offer: Offer;
  distanceM: number;
  sharedTags: ExpertiseTag[];
}

/** Returns the offers nearest first. The id breaks ties, so that the order is stable. */
export function listOffersByDistance(
  offers: Offer[],
  origin: Coordinates,
  expertise: ExpertiseTag[],
): ListedOffer[] {
  return offers
    .map((offer) => ({
      offer,
      distanceM: calculateDistanceM(origin, offer.job),
      sharedTags: listSharedTags(offer.job, expertise),
    }))
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM || (first.offer.id < second.offer.id ? -1 : 1),
    );
}

export function filterOffers(offers: ListedOffer[], filter: OfferFilter): ListedOffer[] {
  switch (filter) {
    case 'all':
      return offers;
    case 'near_me':
      return offers.filter(({ distanceM }) => distanceM <= NEAR_DISTANCE_M);
    case 'my_expertise':
      return offers.filter(({ sharedTags }) => sharedTags.length > 0);
  }
}

/** Whether the inspector is so far from home that no job within `radiusKm` of it is near them. */
export function isFarOutsideRadius(distanceFromHomeM: number, radiusKm: number): boolean {
  return distanceFromHomeM > radiusKm * 1000 + NEAR_DISTANCE_M;
}
