import { MINUTE_MS, toTurkiyeDate } from '@orada/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useNow } from '../../hooks/useNow';
import type { JobFormValues, WindowValue } from '../../services/jobs/jobFormValues';
import { DateTimeField } from '../common/DateTimeField';
import { Column, Field, Row, SwitchRow } from '../ui';

/** With less room than this for each picker, the two are stacked. */
const MIN_PICKER_WIDTH = 150;

/** `isEndOnly` is for an accepted job, whose start is fixed. */
export function WindowField({ isEndOnly = false }: { isEndOnly?: boolean }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<JobFormValues, 'window'>({ name: 'window' });
  const today = toTurkiyeDate(useNow(MINUTE_MS));
  const { fontScale } = useWindowDimensions();

  function updateWindow(changes: Partial<WindowValue>) {
    const value = { ...field.value, ...changes };
    const endDate = value.endDate < value.startDate ? value.startDate : value.endDate;
    field.onChange({ ...value, endDate });
  }

  function renderPicker(key: Exclude<keyof WindowValue, 'hasTimes'>, mode: 'date' | 'time') {
    const { startDate } = field.value;
    const minDate = key === 'endDate' && startDate > today ? startDate : today;
    return (
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_PICKER_WIDTH * fontScale }}>
        <DateTimeField
          mode={mode}
          label={t(`jobForm.window.${key}`)}
          value={field.value[key]}
          minDate={mode === 'date' ? minDate : undefined}
          onChange={(value) => updateWindow({ [key]: value })}
        />
      </Column>
    );
  }

  return (
    <Field label={t('jobForm.window.label')} isLabelHidden error={fieldState.error?.message}>
      <Row wrap gap="md" align="flex-start">
        {!isEndOnly && renderPicker('startDate', 'date')}
        {renderPicker('endDate', 'date')}
      </Row>
      {!isEndOnly && (
        <SwitchRow
          label={t('jobForm.window.hasTimes')}
          hint={t(field.value.hasTimes ? 'jobForm.window.timesHint' : 'jobForm.window.allDayHint')}
          value={field.value.hasTimes}
          onChange={(hasTimes) => updateWindow({ hasTimes })}
        />
      )}
      {field.value.hasTimes && (
        <Row wrap gap="md" align="flex-start">
          {!isEndOnly && renderPicker('startTime', 'time')}
          {renderPicker('endTime', 'time')}
        </Row>
      )}
    </Field>
  );
}
