import * as Location from 'expo-location';

import type { LocationPermission, LocationProvider, PositionFix } from '../types/adapters';

const WATCH_OPTIONS: Location.LocationOptions = {
  // The default accuracy is about 100 m, which is the limit of a valid proof.
  accuracy: Location.Accuracy.Highest,
  // With the default minimum distance, Android reports nothing while the phone is stationary.
  distanceInterval: 0,
  timeInterval: 1_000,
  // Android would prompt for network location even with GPS on, and reject if the user declines.
  mayShowUserSettingsDialog: false,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

function toFix({ coords, timestamp, mocked }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractions of a millisecond.
    fixTime: Math.round(timestamp),
    isMocked: mocked === true,
  };
}

export const locationProvider: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  watchPosition(onFix, onError) {
    let isActive = true;
    function handleLocation(location: Location.LocationObject) {
      if (isActive) onFix(toFix(location));
    }
    function handleError(cause: unknown) {
      if (isActive) onError(new Error('position watch failed', { cause }));
    }
    // The subscription arrives asynchronously, possibly after the caller has unsubscribed.
    const pendingSubscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      handleLocation,
      handleError,
    ).catch(handleError);
    return () => {
      isActive = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
