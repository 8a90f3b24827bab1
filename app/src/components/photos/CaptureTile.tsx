import type { PhotoMetadata } from '@orada/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Icon, Pressable, Text } from '../ui';

const SOURCE_ICONS = { camera: Camera, library: Images };

interface CaptureTileProps {
  source: PhotoMetadata['source'];
  onPress: (source: PhotoMetadata['source']) => void;
}

/** Fills a cell of a `PhotoGrid`, or its share of a `Row`. */
export function CaptureTile({ source, onPress }: CaptureTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable onPress={() => onPress(source)} style={styles.tile}>
      <Icon icon={SOURCE_ICONS[source]} color="primary" size={24} />
      <Text variant="caption" weight="bold" color="primary" maxFontSizeMultiplier={1.3}>
        {t(`photos.source.${source}`)}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
