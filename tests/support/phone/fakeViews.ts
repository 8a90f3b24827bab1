import { createElement } from 'react';

import type { DateTimePickerProps, MapViewProps } from '../../../app/src/types/adapters';

// Each is a host element that carries its props, so a test reads them and fires their events.

/** Move it with `fireEvent(screen.getByTestId('map'), 'centerChange', center)`. */
export function FakeMapView(props: MapViewProps) {
  return createElement('MapView', { testID: 'map', ...props });
}

/** Answer it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value)`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement('DateTimePicker', { testID: 'date-time-picker', ...props });
}
