import { isInTurkiye } from './turkiyeOutline';

test.each([
  ['Edirne', 41.68, 26.56],
  ['Sinop', 42.03, 35.15],
  ['Hopa', 41.39, 41.42],
  ['Iğdır', 39.92, 44.04],
  ['Şemdinli', 37.31, 44.57],
  ['Yayladağı', 35.9, 36.06],
  ['Datça', 36.73, 27.69],
  ['Gökçeada', 40.19, 25.9],
])('%s is inside', (_name, lat, lng) => {
  expect(isInTurkiye({ lat, lng })).toBe(true);
});

test.each([
  ['Athens', 37.98, 23.73],
  ['Burgas', 42.5, 27.47],
  ['Tbilisi', 41.72, 44.78],
  ['Mosul', 36.34, 43.13],
  ['Aleppo', 36.2, 37.16],
  ['the origin', 0, 0],
])('%s is outside', (_name, lat, lng) => {
  expect(isInTurkiye({ lat, lng })).toBe(false);
});
