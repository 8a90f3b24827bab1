import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { DisplayPhoto } from '../../types/photos';
import { Column, Text } from '../ui';

/** The caption grows less than other text, so that it leaves room for the photo. */
const MAX_FONT_SCALE = 1.3;

/** Where and when a photo was taken. */
export function PhotoCaption({ photo, note }: { photo: DisplayPhoto; note?: string }) {
  const { t } = useTranslation();
  const time = useFormatters().formatDateTime(photo.takenAt);
  return (
    <Column fill accessible>
      <Text weight="medium" color="onBrand" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(`photos.viewer.source.${photo.source}`)}
      </Text>
      <Text
        variant="caption"
        color="onBrandMuted"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {note ? `${time} · ${note}` : time}
      </Text>
    </Column>
  );
}
