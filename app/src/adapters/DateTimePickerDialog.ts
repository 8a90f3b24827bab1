import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../types/adapters';
import { formatPickerValue, getPickerLimits, parsePickerValue } from './pickerDates';

/** Android's dialog. It opens once, because opening it again would reset the user's selection. */
export function DateTimePickerDialog(props: DateTimePickerProps) {
  const { mode, value, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      ...getPickerLimits(props),
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
