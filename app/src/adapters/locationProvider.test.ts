import * as Location from 'expo-location';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watchPositionAsync = jest.mocked(Location.watchPositionAsync);
const subscription = { remove: jest.fn() };
const onFix = jest.fn();
const onError = jest.fn();

function emitLocation(overrides: Partial<Location.LocationObject> = {}): void {
  const coords = { latitude: 40.98, longitude: 29.02, accuracy: 12 };
  const [, onLocation] = watchPositionAsync.mock.lastCall!;
  onLocation({ coords, timestamp: 1_000, ...overrides } as Location.LocationObject);
}

beforeEach(() => {
  jest.clearAllMocks();
  watchPositionAsync.mockResolvedValue(subscription);
});

it.each([
  [{ status: 'undetermined', granted: false }, 'undetermined'],
  [{ status: 'denied', granted: false }, 'denied'],
  [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'full' } }, 'precise'],
])('reads the permission response %j as %s', async (response, expected) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await locationProvider.getPermission()).toBe(expected);
});

it('asks for precise fixes even while the phone is stationary', () => {
  locationProvider.watchPosition(onFix, onError);

  expect(watchPositionAsync.mock.lastCall![0]).toMatchObject({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
  });
});

it('converts a location to a fix with an integer time', () => {
  locationProvider.watchPosition(onFix, onError);

  emitLocation({ timestamp: 1_000.6 });

  const expectedFix = { lat: 40.98, lng: 29.02, accuracyM: 12, fixTime: 1_001, isMocked: false };
  expect(onFix).toHaveBeenCalledWith(expectedFix);
});

it('marks a fix that Android reports as mocked', () => {
  locationProvider.watchPosition(onFix, onError);

  emitLocation({ mocked: true });

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ isMocked: true }));
});

it('reports a watch that fails to start', async () => {
  watchPositionAsync.mockRejectedValue(new Error('not authorized'));

  locationProvider.watchPosition(onFix, onError);
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports an error of a running watch', () => {
  locationProvider.watchPosition(onFix, onError);
  const [, , emitError] = watchPositionAsync.mock.lastCall!;

  emitError!('kCLErrorDomain error 1');

  expect(onError.mock.lastCall[0].cause).toBe('kCLErrorDomain error 1');
});

it('removes a subscription that arrives after the caller has unsubscribed', async () => {
  const unsubscribe = locationProvider.watchPosition(onFix, onError);

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('delivers no fix after the caller has unsubscribed', () => {
  const unsubscribe = locationProvider.watchPosition(onFix, onError);

  unsubscribe();
  emitLocation();

  expect(onFix).not.toHaveBeenCalled();
});
