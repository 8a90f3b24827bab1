import { buildJob, buildOffer, MODA } from '../../../dev/seed/builders';
import { calculateDestination } from '../geometry';
import { filterOffers, isFarOutsideRadius, listOffersByDistance } from './offerList';

function buildOfferAt(id, distanceM, tags = []) {
  const job = buildJob({ ...calculateDestination(MODA, distanceM, 0), tags });
  return buildOffer(job, 'inspector-1', { id });
}

function listIds(offers, filter = 'all') {
  const listedOffers = listOffersByDistance(offers, MODA, ['retail', 'lifts']);
  return filterOffers(listedOffers, filter).map(({ offer }) => offer.id);
}

test('offers are sorted nearest first', () => {
  expect(listIds([buildOfferAt('far', 900), buildOfferAt('near', 800)])).toEqual(['near', 'far']);
});

test('offers at one site are sorted by id', () => {
  expect(listIds([buildOfferAt('b', 800), buildOfferAt('a', 800)])).toEqual(['a', 'b']);
});

test('the near filter keeps offers within 15 km', () => {
  const offers = [buildOfferAt('inside', 14_999), buildOfferAt('outside', 15_001)];
  expect(listIds(offers, 'near_me')).toEqual(['inside']);
});

test('the expertise filter keeps offers that share a tag', () => {
  const offers = [buildOfferAt('shared', 1, ['fuel', 'lifts']), buildOfferAt('other', 2, ['fuel'])];
  expect(listIds(offers, 'my_expertise')).toEqual(['shared']);
});

test('a position is far outside the radius from 15 km beyond it', () => {
  expect([35_000, 35_001].map((distanceM) => isFarOutsideRadius(distanceM, 20))).toEqual([
    false,
    true,
  ]);
});
