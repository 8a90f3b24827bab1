import {
  calculateDistanceM,
  type Coordinates,
  EARTH_RADIUS_M,
  toDegrees,
  toRadians,
} from '@orada/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Circle, type Details, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { ANIMATION_DURATION_MS, COLORS } from '../constants/theme';
import type { MapViewProps } from '../types/adapters';

/** The width of the visible region, as a multiple of `viewRadiusM`. */
const REGION_TO_RADIUS_RATIO = 2.5;
/** The caller may round the centre that a gesture reported, which must not reset the zoom. */
const CENTER_TOLERANCE_M = 2;
const CIRCLE_FILL_ALPHA = '22';

/** The library has no dark mode for Google Maps on iOS, so both platforms use this style. */
const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: COLORS.dark.surface }] },
  { elementType: 'labels.text.fill', stylers: [{ color: COLORS.dark.textMuted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: COLORS.dark.background }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: COLORS.dark.brandDivider }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: COLORS.dark.background }] },
];

function calculateRegion({ lat, lng }: Coordinates, viewRadiusM: number): Region {
  const latitudeDelta = toDegrees((viewRadiusM * REGION_TO_RADIUS_RATIO) / EARTH_RADIUS_M);
  const longitudeDelta = latitudeDelta / Math.cos(toRadians(lat));
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

/** Android crashes if this mounts in a build without a Google Maps key. */
export function GoogleMapView({
  center,
  radiusM,
  viewRadiusM = radiusM,
  onCenterChange,
}: MapViewProps) {
  const { lat, lng } = center;
  const isDark = useColorScheme() === 'dark';
  const circleColor = COLORS[isDark ? 'dark' : 'light'].primary;
  const mapRef = useRef<MapView>(null);
  const displayedAreaRef = useRef({ center, viewRadiusM });
  // Android ignores camera commands until the map is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const displayedArea = displayedAreaRef.current;
    const hasMoved = calculateDistanceM(displayedArea.center, { lat, lng }) > CENTER_TOLERANCE_M;
    if (isReady && (hasMoved || viewRadiusM !== displayedArea.viewRadiusM)) {
      displayedAreaRef.current = { center: { lat, lng }, viewRadiusM };
      const region = calculateRegion({ lat, lng }, viewRadiusM);
      mapRef.current?.animateToRegion(region, ANIMATION_DURATION_MS);
    }
  }, [isReady, lat, lng, viewRadiusM]);

  function handleRegionChange({ latitude, longitude }: Region, { isGesture }: Details) {
    if (!isGesture) return;
    displayedAreaRef.current.center = { lat: latitude, lng: longitude };
    onCenterChange?.(displayedAreaRef.current.center);
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={onCenterChange ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={calculateRegion(center, viewRadiusM)}
        userInterfaceStyle="light"
        customMapStyle={isDark ? DARK_MAP_STYLE : []}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        scrollDuringRotateOrZoomEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
      >
        <Circle
          center={{ latitude: lat, longitude: lng }}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={circleColor}
          fillColor={circleColor + CIRCLE_FILL_ALPHA}
        />
      </MapView>
    </View>
  );
}
