import { Children, type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { DisplayPhoto } from '../../types/photos';
import { PhotoThumbnail } from './PhotoThumbnail';
import { type PhotoCollectionProps, PhotoViewer } from './PhotoViewer';
import { ThumbnailBadge, ThumbnailDeleteButton } from './ThumbnailOverlays';

/** Thumbnails in three columns, which open the viewer. Each child is one more cell. */
export function PhotoGrid<Photo extends DisplayPhoto>({
  children,
  ...collection
}: PropsWithChildren<PhotoCollectionProps<Photo>>) {
  const { photos, loadUri, getBadge, onDelete } = collection;
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openIndex = photos.findIndex((photo) => photo.id === openPhotoId);

  function renderThumbnail(photo: Photo, index: number) {
    const badge = getBadge?.(photo);
    const name = t('photos.name', { number: index + 1 });
    return (
      <View key={photo.id} style={styles.cell}>
        <View style={styles.square}>
          <PhotoThumbnail
            photo={photo}
            loadUri={loadUri}
            label={badge ? `${name}, ${badge.label}` : name}
            onPress={() => setOpenPhotoId(photo.id)}
          />
          {badge && <ThumbnailBadge {...badge} />}
          {onDelete && !photo.isProcessing && (
            <ThumbnailDeleteButton
              label={t('photos.delete', { number: index + 1 })}
              onPress={() => onDelete(photo)}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {photos.map(renderThumbnail)}
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={styles.cell}>
              <View style={styles.square}>{child}</View>
            </View>
          ),
      )}
      {openIndex >= 0 && (
        <PhotoViewer
          initialIndex={openIndex}
          onClose={() => setOpenPhotoId(null)}
          {...collection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  square: { aspectRatio: 1 },
});
