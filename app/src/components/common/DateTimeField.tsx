import { getDayStart } from '@orada/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { DateTimePickerProps } from '../../types/adapters';
import { type FieldProps, SelectField } from '../ui';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'value' | 'minDate' | 'maxDate'> {
  isDisabled?: boolean;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDay } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        value={mode === 'date' ? formatDay(getDayStart(value)) : value}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          title={fieldProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={(pickedValue) => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
