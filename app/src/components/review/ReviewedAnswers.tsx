import {
  type FormTemplate,
  getCorrectedPhotoTime,
  type PhotoMetadata,
  type Question,
  type ReviewWarning,
  type Submission,
} from '@orada/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoUriLoader } from '../../hooks/usePhotoUri';
import { AnswerList } from '../form/AnswerList';
import type { PhotoBadge } from '../photos/ThumbnailOverlays';
import { QuestionFlag } from './QuestionFlag';
import { WARNING_ICONS } from './warningIcons';

interface ReviewedAnswersProps {
  template: FormTemplate;
  submission: Submission;
  warnings: ReviewWarning[];
  missingPhotoIds: string[];
  flaggedIds: string[];
  header: ReactNode;
  /** Without it, only the flagged questions show a flag. */
  onToggleFlag?: (questionId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** The answers of one attempt, with flags on its questions and warnings on its photos. */
export function ReviewedAnswers({
  submission,
  warnings,
  missingPhotoIds,
  flaggedIds,
  onToggleFlag,
  ...listProps
}: ReviewedAnswersProps) {
  const { t } = useTranslation();
  const loadUri = usePhotoUriLoader(submission.assignmentId);
  const photoWarnings = warnings.filter((warning) => 'photoIds' in warning);
  const photos = submission.photos.map((photo) => ({
    ...photo,
    takenAt: getCorrectedPhotoTime(photo, submission),
    isAwaitingUpload: missingPhotoIds.includes(photo.id),
  }));

  function getBadge({ id }: PhotoMetadata): PhotoBadge | null {
    const type = photoWarnings.find(({ photoIds }) => photoIds.includes(id))?.type;
    if (!type) return null;
    return { icon: WARNING_ICONS[type], color: 'warning', label: t(`review.photoBadges.${type}`) };
  }

  function renderFlag({ id, label }: Question) {
    const isFlagged = flaggedIds.includes(id);
    if (!isFlagged && !onToggleFlag) return null;
    return (
      <QuestionFlag
        questionLabel={label}
        isFlagged={isFlagged}
        onToggle={onToggleFlag && (() => onToggleFlag(id))}
      />
    );
  }

  return (
    <AnswerList
      answers={submission.answers}
      photos={photos}
      loadUri={loadUri}
      getBadge={getBadge}
      renderAccessory={renderFlag}
      {...listProps}
    />
  );
}
