import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import type { ReviewQuery } from '../../hooks/useReviews';
import { DocumentFallbackScreen } from '../common/DocumentFallbackScreen';
import { Skeleton, SkeletonBlock, SkeletonCard } from '../ui';

function ReviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="65%" height={26} />
      <SkeletonBlock width="80%" height={16} />
      <SkeletonCard lineCount={1} />
      <SkeletonBlock width="30%" height={16} />
      <SkeletonCard lineCount={4} />
    </Skeleton>
  );
}

/** The screen of a review that is loading, cannot be loaded or has no form. */
export function ReviewFallbackScreen({ query }: { query: ReviewQuery }) {
  const { t } = useTranslation();
  return (
    <DocumentFallbackScreen
      title={t('tabs.review')}
      query={query}
      skeleton={<ReviewSkeleton />}
      missingState={{
        icon: FileX,
        title: t('review.unavailable.title'),
        message: t('review.unavailable.message'),
      }}
    />
  );
}
