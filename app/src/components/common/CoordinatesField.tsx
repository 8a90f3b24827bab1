import { type Coordinates, isInTurkiye, parseCoordinates } from '@orada/domain';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatCoordinates } from '../../i18n/numberFormatters';
import { Banner, Column, IconButton, showToast, TextField, type TextFieldProps } from '../ui';
import { SiteMap } from './SiteMap';

/** Taksim, İstanbul. */
const DEFAULT_CENTER: Coordinates = { lat: 41.037, lng: 28.985 };
const DEFAULT_MAP_HEIGHT = 190;

interface CoordinatesFieldProps extends Pick<TextFieldProps, 'error' | 'onBlur' | 'ref'> {
  /** The text as typed, for `parseCoordinates`. Dragging the map replaces it. */
  value: string;
  /** The radius of the circle around the pin. */
  radiusM: number;
  /** The centre of the map until `value` is first valid. */
  initialCenter?: Coordinates;
  mapHeight?: number;
  /** Shown between the map and the text field, or last in a build without a map. */
  children?: ReactNode;
  onChangeText: (text: string) => void;
}

/** A draggable map above a text field. Each follows the other. */
export function CoordinatesField({
  radiusM,
  initialCenter = DEFAULT_CENTER,
  mapHeight = DEFAULT_MAP_HEIGHT,
  children,
  ...fieldProps
}: CoordinatesFieldProps) {
  const { t } = useTranslation();
  const hasMap = useServices().MapView !== null;
  const { value, onChangeText } = fieldProps;
  const result = parseCoordinates(useDebouncedValue(value));

  // The map keeps its last valid position while the text is incomplete.
  const [center, setCenter] = useState<Coordinates | null>(null);
  if (result.ok && (result.value.lat !== center?.lat || result.value.lng !== center.lng)) {
    setCenter(result.value);
  }

  async function pasteCoordinates() {
    const text = (await getStringAsync().catch(() => '')).trim();
    if (text === '') showToast({ tone: 'primary', message: t('jobForm.clipboardEmpty') });
    else onChangeText(text);
  }

  return (
    <Column gap="md">
      {hasMap && (
        <SiteMap
          center={center ?? initialCenter}
          radiusM={radiusM}
          onCenterChange={(coordinates) => onChangeText(formatCoordinates(coordinates))}
          style={{ height: mapHeight }}
        />
      )}
      {hasMap && children}
      <TextField
        label={t('jobForm.coordinates.label')}
        hint={
          value === ''
            ? t(hasMap ? 'jobForm.coordinates.mapHint' : 'jobForm.coordinates.hint')
            : undefined
        }
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        trailing={
          <IconButton
            icon={ClipboardPaste}
            color="textMuted"
            label={t('jobForm.paste')}
            onPress={() => void pasteCoordinates()}
          />
        }
        {...fieldProps}
      />
      {result.ok && !isInTurkiye(result.value) && (
        <Banner tone="warning" message={t('jobForm.coordinates.outsideTurkiye')} />
      )}
      {!hasMap && children}
    </Column>
  );
}
