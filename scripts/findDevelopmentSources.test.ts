import { findDevelopmentSources } from './findDevelopmentSources';

it.each([
  '/dev/fakes/FakeClock.ts',
  '/tests/support/phone/FakeBackend.ts',
  '/node_modules/react-native-web/dist/index.js',
  '../../dev/fakes/FakeMediaStore.ts',
])('finds %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

it.each([
  '/app/src/adapters/deviceClock.ts',
  '/node_modules/react-native/src/dev/LogBox.js',
  '../../domain/src/time.ts',
])('permits %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([]);
});
