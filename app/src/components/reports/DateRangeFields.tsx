import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  type DateRange,
  getPeriodRange,
  REPORT_PERIODS,
} from '../../services/reports/reportPeriods';
import { DateTimeField } from '../common/DateTimeField';
import { Chip, Field, Row } from '../ui';

/** Fits a date with its year. With less room for each, the two fields stack. */
const MIN_FIELD_WIDTH = 190;

interface DateRangeFieldsProps {
  value: DateRange;
  /** The latest date that can be chosen. */
  today: string;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ value, today, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const { fromDate, toDate } = value;
  const selectedPeriod = REPORT_PERIODS.find((period) => {
    const range = getPeriodRange(period, today);
    return range.fromDate === fromDate && range.toDate === toDate;
  });
  return (
    <>
      <Field label={t('reports.csv.period')}>
        <Row wrap role="radiogroup">
          {REPORT_PERIODS.map((period) => (
            <Chip
              key={period}
              role="radio"
              label={t(`reports.csv.periods.${period}`)}
              isSelected={period === selectedPeriod}
              onPress={() => onChange(getPeriodRange(period, today))}
            />
          ))}
        </Row>
      </Field>
      <Row wrap gap="md" align="flex-start">
        <View style={fieldStyle}>
          <DateTimeField
            mode="date"
            label={t('reports.csv.fromDate')}
            value={fromDate}
            maxDate={today}
            onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
          />
        </View>
        <View style={fieldStyle}>
          <DateTimeField
            mode="date"
            label={t('reports.csv.toDate')}
            value={toDate}
            minDate={fromDate}
            maxDate={today}
            onChange={(date) => onChange({ fromDate, toDate: date })}
          />
        </View>
      </Row>
    </>
  );
}
