import { fireEvent, render, screen } from '@testing-library/react-native';

import { GoogleMapView } from './GoogleMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    React.useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return React.createElement('MapView', { testID: 'map', ...props });
  }
  return { __esModule: true, default: MapView, Circle: 'Circle' };
});

const MODA = { lat: 40.98412, lng: 29.02631 };
const DRAGGED_REGION = { latitude: 41.0000012, longitude: 29.0000034 };
const onCenterChange = jest.fn();

function createMap(center = MODA, radiusM = 200) {
  return <GoogleMapView center={center} radiusM={radiusM} onCenterChange={onCenterChange} />;
}

function emitMapEvent(name: string, ...values: unknown[]): void {
  fireEvent(screen.getByTestId('map'), name, ...values);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createMap());
});

it('reports the centre at the end of a gesture', () => {
  emitMapEvent('regionChangeComplete', DRAGGED_REGION, { isGesture: true });

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 41.0000012, lng: 29.0000034 });
});

it('does not report the end of an animation', () => {
  emitMapEvent('regionChangeComplete', DRAGGED_REGION, { isGesture: false });

  expect(onCenterChange).not.toHaveBeenCalled();
});

it('keeps the zoom level when the caller passes a reported centre back', () => {
  emitMapEvent('mapReady');
  emitMapEvent('regionChangeComplete', DRAGGED_REGION, { isGesture: true });

  screen.rerender(createMap({ lat: 41, lng: 29 }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('moves, once it is ready, to a centre that arrived earlier', () => {
  screen.rerender(createMap({ lat: 41, lng: 29 }));
  mockAnimateToRegion.mockClear();

  emitMapEvent('mapReady');

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 41, longitude: 29 });
});

it('zooms out to fit a larger radius', () => {
  emitMapEvent('mapReady');

  screen.rerender(createMap(MODA, 20_000));

  // 0.45 degrees of latitude are 50 km.
  expect(mockAnimateToRegion.mock.lastCall[0].latitudeDelta).toBeCloseTo(0.45);
});

it('fits the view radius instead of the circle when it has one', () => {
  render(<GoogleMapView center={MODA} radiusM={200} viewRadiusM={20_000} />);

  expect(screen.getByTestId('map').props.initialRegion.latitudeDelta).toBeCloseTo(0.45);
});
