import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { DisplayPhoto, PhotoUriLoader } from '../../types/photos';
import { Icon, Pressable } from '../ui';

interface PhotoThumbnailProps {
  photo: DisplayPhoto;
  loadUri: PhotoUriLoader;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, loadUri, label, onPress }: PhotoThumbnailProps) {
  const styles = useStyles();
  const { uri, isLoading, reportImageError } = usePhotoUri(photo, loadUri);
  return (
    <Pressable testID="thumbnail" aria-label={label} onPress={onPress} style={styles.thumbnail}>
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          onError={reportImageError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && !isLoading && (
        <Icon icon={photo.isAwaitingUpload ? Clock : ImageOff} color="textMuted" size={24} />
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
