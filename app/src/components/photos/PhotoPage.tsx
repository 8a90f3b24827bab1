import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';

import { SPACING } from '../../constants/theme';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { DisplayPhoto, PhotoUriLoader } from '../../types/photos';
import { Column, Icon, Spinner, Text } from '../ui';

interface PhotoPageProps {
  photo: DisplayPhoto;
  loadUri: PhotoUriLoader;
  pageSize: Size<number>;
}

/** One page of the viewer. The image has its fitted size, which bounds panning while zoomed. */
export function PhotoPage({ photo, loadUri, pageSize }: PhotoPageProps) {
  const { t } = useTranslation();
  const { uri, isLoading, reportImageError } = usePhotoUri(photo, loadUri);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  if (uri !== null) {
    const { width, height } = aspectRatio ? fitContainer(aspectRatio, pageSize) : pageSize;
    return (
      <Column align="center" justify="center" style={{ width, height }}>
        {aspectRatio === null && <Spinner color="onBrand" size="large" />}
        <Image
          source={{ uri }}
          contentFit="contain"
          accessibilityLabel=""
          cachePolicy="memory"
          // Zooming needs every pixel, but a picked file can have 50 megapixels.
          allowDownscaling={Boolean(photo.previewUri)}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={reportImageError}
          style={StyleSheet.absoluteFill}
        />
      </Column>
    );
  }
  if (isLoading) return <Spinner color="onBrand" size="large" />;
  return (
    <Column gap="md" align="center" style={styles.message}>
      <Icon icon={photo.isAwaitingUpload ? Clock : ImageOff} color="onBrandMuted" size={40} />
      <Text color="onBrandMuted" align="center">
        {t(photo.isAwaitingUpload ? 'photos.viewer.awaitingUpload' : 'photos.viewer.unavailable')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.xxl },
});
