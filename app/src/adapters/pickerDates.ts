import { lightFormat } from 'date-fns/lightFormat';

import type { DateTimePickerProps } from '../types/adapters';

// The native picker shows a Date in the device's zone. Values are therefore parsed and formatted
// in that zone too, which leaves their digits unchanged wherever the device is.

type PickerMode = DateTimePickerProps['mode'];

/** A day without a daylight-saving transition, so that every time of day exists on it. */
const TIME_MODE_DATE = '2001-01-15';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_MODE_DATE}T${value}:00`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

export function getPickerLimits({ mode, minDate, maxDate }: DateTimePickerProps) {
  if (mode === 'time') return {};
  return {
    minimumDate: minDate ? new Date(`${minDate}T00:00:00`) : undefined,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:59`) : undefined,
  };
}
