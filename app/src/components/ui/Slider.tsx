import NativeSlider from '@react-native-community/slider';

import { SIZES } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  minValue,
  maxValue,
  step,
  formatValue,
  onChange,
}: SliderProps) {
  const colors = useColors();
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text weight="medium">{label}</Text>
        <Text variant="cardTitle">{formatValue(value)}</Text>
      </Row>
      <NativeSlider
        aria-label={label}
        aria-valuemin={minValue}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        value={value}
        minimumValue={minValue}
        maximumValue={maxValue}
        step={step}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.primary}
        style={{ height: SIZES.touchTarget }}
      />
      <Row justify="space-between">
        {[minValue, maxValue].map((limit) => (
          <Text key={limit} variant="caption" color="textMuted">
            {formatValue(limit)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
