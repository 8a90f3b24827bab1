import { LIMITS, parseCoordinates } from '@orada/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PROVINCE_CENTERS } from '../../constants/provinceCenters';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequestPosition } from '../../hooks/usePosition';
import { formatCoordinates } from '../../i18n/numberFormatters';
import type { ApplicationValues } from '../../services/registration/applicationValues';
import { CoordinatesField } from '../common/CoordinatesField';
import { PositionErrorBanner } from '../location/PositionErrorBanner';
import { Button, Card, Slider } from '../ui';

const RADIUS_STEP_KM = 5;
/** The map takes every drag inside it, so it leaves most of the window for scrolling. */
const MAP_HEIGHT_FRACTION = 0.28;

export function WorkAreaFields() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { height: windowHeight } = useWindowDimensions();
  const positionRequest = useRequestPosition();
  const city = useWatch<ApplicationValues, 'city'>({ name: 'city' });
  const { field: radiusField } = useController<ApplicationValues, 'radiusKm'>({ name: 'radiusKm' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<ApplicationValues, 'coordinates'>({
    name: 'coordinates',
    rules: {
      validate: (text) => {
        const result = parseCoordinates(text);
        return result.ok || t(`jobForm.coordinates.errors.${result.reason}`);
      },
    },
  });

  function fillCurrentPosition() {
    positionRequest.mutate(undefined, {
      onSuccess: (position) => onChange(formatCoordinates(position)),
    });
  }

  return (
    <CoordinatesField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      radiusM={radiusField.value * 1000}
      initialCenter={city ? PROVINCE_CENTERS[city] : undefined}
      mapHeight={Math.round(windowHeight * MAP_HEIGHT_FRACTION)}
      onChangeText={onChange}
      onBlur={onBlur}
    >
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('registration.workArea.useCurrentPosition')}
        isLoading={positionRequest.isPending}
        onPress={fillCurrentPosition}
      />
      <PositionErrorBanner error={positionRequest.error} />
      <Card>
        <Slider
          label={t('registration.workArea.radiusLabel')}
          value={radiusField.value}
          minValue={LIMITS.minRadiusKm}
          maxValue={LIMITS.maxRadiusKm}
          step={RADIUS_STEP_KM}
          formatValue={(radiusKm) => formatDistance(radiusKm * 1000)}
          onChange={radiusField.onChange}
        />
      </Card>
    </CoordinatesField>
  );
}
