import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import '../i18n';
import type { DateTimePickerProps } from '../types/adapters';
import { DateTimePickerDialog } from './DateTimePickerDialog';
import { DateTimePickerSheet } from './DateTimePickerSheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) =>
    jest.requireActual('react').createElement('Picker', { testID: 'picker', ...props }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DateTimePickerProps = {
  mode: 'date',
  value: '2026-03-10',
  title: 'First day',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const dialog = {
  name: 'the Android dialog',
  Picker: DateTimePickerDialog,
  getNativeProps: () => (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0],
  confirmDate: (date: Date): void => dialog.getNativeProps().onValueChange({}, date),
  pressCancel: (): void => dialog.getNativeProps().onDismiss(),
};

const sheet = {
  name: 'the iOS sheet',
  Picker: DateTimePickerSheet,
  getNativeProps: () => screen.getByTestId('picker').props,
  confirmDate(date: Date) {
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  pressCancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
};

beforeEach(() => jest.clearAllMocks());

describe.each([dialog, sheet])('$name', ({ Picker, getNativeProps, confirmDate, pressCancel }) => {
  it('shows the digits of the given time in the zone of the device', () => {
    render(<Picker {...props} mode="time" value="00:30" />);

    expect(getNativeProps().value.toTimeString()).toMatch(/^00:30/);
  });

  it('includes the whole first and last day in its range', () => {
    render(<Picker {...props} minDate="2026-03-01" maxDate="2026-03-10" />);

    expect(getNativeProps()).toMatchObject({
      minimumDate: new Date(2026, 2, 1),
      maximumDate: new Date(2026, 2, 10, 23, 59, 59),
    });
  });

  it.each([
    ['date', '2026-03-10', '2026-04-05'],
    ['time', '09:00', '23:05'],
  ] as const)('confirms the selected %s', (mode, value, expectedValue) => {
    render(<Picker {...props} mode={mode} value={value} />);

    confirmDate(new Date(2026, 3, 5, 23, 5));

    expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it('reports a cancellation', () => {
    render(<Picker {...props} />);

    pressCancel();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

it('does not reopen the Android dialog when its callbacks change', () => {
  render(<DateTimePickerDialog {...props} />);

  screen.rerender(<DateTimePickerDialog {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the Android dialog on unmount', () => {
  render(<DateTimePickerDialog {...props} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
