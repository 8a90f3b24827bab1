import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import type { DisplayPhoto, PhotoUriLoader } from '../../types/photos';
import { IconButton, Row, Text } from '../ui';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPage } from './PhotoPage';
import type { PhotoBadge } from './ThumbnailOverlays';

export interface PhotoCollectionProps<Photo> {
  photos: Photo[];
  loadUri: PhotoUriLoader;
  getBadge?: (photo: Photo) => PhotoBadge | null;
  /** Offered for every photo that is not being compressed. */
  onDelete?: (photo: Photo) => void;
}

interface PhotoViewerProps<Photo> extends PhotoCollectionProps<Photo> {
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen gallery with swipe and pinch to zoom. It is dark in both colour schemes. */
export function PhotoViewer<Photo extends DisplayPhoto>({
  photos,
  loadUri,
  getBadge,
  onDelete,
  initialIndex,
  onClose,
}: PhotoViewerProps<Photo>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [galleryIndex, setGalleryIndex] = useState(initialIndex);
  const index = Math.min(galleryIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;

  function showPhoto(nextIndex: number) {
    galleryRef.current?.setIndex(nextIndex);
    setGalleryIndex(nextIndex);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.viewer.title')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <IconButton icon={X} color="onBrand" label={t('common.close')} onPress={onClose} />
          <Text role="heading" weight="bold" color="onBrand" align="center" fill>
            {t('common.fraction', { number: index + 1, total: photos.length })}
          </Text>
          <View style={styles.buttonSlot}>
            {onDelete && !photo.isProcessing && (
              <IconButton
                icon={Trash}
                color="onBrand"
                label={t('common.delete')}
                onPress={() => {
                  // The toast that offers Undo would appear under the modal.
                  onClose();
                  onDelete(photo);
                }}
              />
            )}
          </View>
        </Row>
        <View style={styles.pages} onLayout={(event) => setPageSize(event.nativeEvent.layout)}>
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={(item) => item.id}
            renderItem={(item) => <PhotoPage photo={item} loadUri={loadUri} pageSize={pageSize} />}
            initialIndex={initialIndex}
            windowSize={3}
            gap={SPACING.lg}
            tapOnEdgeToItem={false}
            onIndexChange={setGalleryIndex}
            onSwipe={(direction) => {
              if (direction === 'down') onClose();
            }}
          />
        </View>
        <Row style={[styles.bar, styles.captionBar]}>
          <View style={styles.buttonSlot}>
            {index > 0 && (
              <IconButton
                icon={ChevronLeft}
                color="onBrand"
                label={t('photos.viewer.previous')}
                onPress={() => showPhoto(index - 1)}
              />
            )}
          </View>
          <PhotoCaption photo={photo} note={getBadge?.(photo)?.label} />
          <View style={styles.buttonSlot}>
            {index < photos.length - 1 && (
              <IconButton
                icon={ChevronRight}
                color="onBrand"
                label={t('photos.viewer.next')}
                onPress={() => showPhoto(index + 1)}
              />
            )}
          </View>
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.dark.background },
  bar: { minHeight: SIZES.control, paddingHorizontal: SPACING.xs },
  captionBar: { paddingVertical: SPACING.lg },
  buttonSlot: { width: SIZES.touchTarget },
  pages: { flex: 1, overflow: 'hidden' },
});
