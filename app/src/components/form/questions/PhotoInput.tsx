import type { PhotoMetadata } from '@orada/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDraftState } from '../../../hooks/useOpenDraft';
import { getQuestionEntry, type OpenDraft } from '../../../store/openDraft';
import type { FormPhoto } from '../../../types/fieldwork';
import { showUndoToast } from '../../common/showUndoToast';
import { CaptureFailureBanner } from '../../photos/CaptureFailureBanner';
import { CaptureTile } from '../../photos/CaptureTile';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { RefusedPhotoBanner } from '../../photos/RefusedPhotoBanner';
import { useUploadStatus } from '../../photos/useUploadStatus';
import { Column, Row, Text } from '../../ui';
import type { QuestionInputProps } from './QuestionInputProps';

export function PhotoInput({ question, value, draft }: QuestionInputProps & { draft: OpenDraft }) {
  const { t } = useTranslation();
  const { getBadge, formatSummary } = useUploadStatus();
  const photos = useDraftState(draft, (state) =>
    state.photos.filter((photo) => photo.questionId === question.id),
  );
  const captureFailure = useDraftState(draft, (state) =>
    getQuestionEntry(state.captureFailures, question.id),
  );
  // `value` leaves out a photo whose file is missing, so that it can be replaced.
  const canAddPhoto = !Array.isArray(value) || value.length < question.maxPhotos;

  function capturePhotos(source: PhotoMetadata['source']) {
    Keyboard.dismiss();
    draft.capturePhotos(question.id, source);
  }

  function deletePhoto(photo: FormPhoto) {
    showUndoToast(t, t('photos.deleted'), draft.removePhoto(photo.id));
  }

  return (
    <Column gap="md">
      {/* Below a tile at the edge of the screen, the banner would be out of view. */}
      {captureFailure && (
        <CaptureFailureBanner
          failure={captureFailure}
          onOpenLibrary={() => capturePhotos('library')}
        />
      )}
      {photos.length === 0 ? (
        <Row align="stretch">
          <CaptureTile source="camera" onPress={capturePhotos} />
          <CaptureTile source="library" onPress={capturePhotos} />
        </Row>
      ) : (
        <>
          <PhotoGrid
            photos={photos}
            loadUri={draft.loadPhotoUri}
            getBadge={getBadge}
            onDelete={deletePhoto}
          >
            {canAddPhoto && <CaptureTile source="camera" onPress={capturePhotos} />}
            {canAddPhoto && <CaptureTile source="library" onPress={capturePhotos} />}
          </PhotoGrid>
          <Text variant="caption" color="textMuted">
            {formatSummary(photos)}
          </Text>
        </>
      )}
      {photos.map(
        (photo, index) =>
          photo.refusal && (
            <RefusedPhotoBanner
              key={photo.id}
              photoNumber={index + 1}
              refusal={photo.refusal}
              onRetry={() => draft.retryPhoto(photo.id)}
              onDelete={() => deletePhoto(photo)}
            />
          ),
      )}
    </Column>
  );
}
