export function OfferDetailScreen() {
  return null;
}
