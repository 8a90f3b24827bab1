import type { ListedOffer, Offer } from '@orada/domain';

export type OfferRow = { key: string } & (
  | { type: 'spacer' | 'empty_state' }
  | { type: 'offer'; listedOffer: ListedOffer }
  | { type: 'lost_header'; offerCount: number }
  | { type: 'lost_offer'; offer: Offer }
);

export function listOfferRows(offers: ListedOffer[], lostOffers: Offer[]): OfferRow[] {
  if (offers.length + lostOffers.length === 0) return [];
  // The list keeps its first visible row in place when rows above it change. At the top that row
  // is this spacer, so a new nearest offer appears on screen instead of above it.
  const rows: OfferRow[] = [{ type: 'spacer', key: 'spacer' }];
  if (offers.length === 0) rows.push({ type: 'empty_state', key: 'empty_state' });
  for (const listedOffer of offers) {
    rows.push({ type: 'offer', key: listedOffer.offer.id, listedOffer });
  }
  if (lostOffers.length > 0) {
    rows.push({ type: 'lost_header', key: 'lost_header', offerCount: lostOffers.length });
  }
  for (const offer of lostOffers) rows.push({ type: 'lost_offer', key: `lost-${offer.id}`, offer });
  return rows;
}
