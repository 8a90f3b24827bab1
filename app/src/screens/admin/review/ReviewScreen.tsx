import { MINUTE_MS } from '@orada/domain';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../../components/common/ConnectionBanner';
import { PagedList } from '../../../components/common/PagedList';
import { ReviewCard } from '../../../components/review/ReviewCard';
import {
  Button,
  FilterChips,
  ListSkeleton,
  PageHeader,
  Screen,
  StateMessage,
} from '../../../components/ui';
import { useInspectorNames } from '../../../hooks/useInspectorNames';
import { useNow } from '../../../hooks/useNow';
import { useReviewList } from '../../../hooks/useReviews';
import { REVIEW_FILTERS, type ReviewFilter } from '../../../services/queries/reviews';
import type { TabScreenProps } from '../../../types/navigation';

const EMPTY_STATE_ICONS = {
  submitted: ClipboardCheck,
  returned: Undo2,
  approved: FileText,
  rejected: Ban,
};

export function ReviewScreen({ navigation }: TabScreenProps<'Review'>) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const [filter, setFilter] = useState<ReviewFilter>('submitted');
  const { query, queueLength, refreshLists } = useReviewList(filter);
  const assignments = query.data ?? [];
  const getInspectorName = useInspectorNames(assignments.map(({ inspectorId }) => inspectorId));

  const header = (
    <>
      <PageHeader
        title={t('tabs.review')}
        trailing={
          <Button
            variant="link"
            icon={FileSpreadsheet}
            label={t('reports.open')}
            onPress={() => navigation.navigate('ClientReport')}
          />
        }
      />
      <FilterChips
        options={REVIEW_FILTERS.map((value) => ({
          value,
          label: t(`review.filters.${value}`),
          count: value === 'submitted' ? queueLength : 0,
        }))}
        value={filter}
        onChange={setFilter}
      />
      <ConnectionBanner query={query} />
    </>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        key={filter}
        query={query}
        data={assignments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReviewCard
            assignment={item}
            inspectorName={getInspectorName(item.inspectorId)}
            now={now}
            onPress={() => navigation.navigate('SubmissionReview', { assignmentId: item.id })}
          />
        )}
        onRefresh={refreshLists}
        skeleton={<ListSkeleton lineCount={1} />}
        emptyState={
          <StateMessage
            icon={EMPTY_STATE_ICONS[filter]}
            title={t(`review.empty.${filter}.title`)}
            message={t(`review.empty.${filter}.message`)}
          />
        }
      />
    </Screen>
  );
}
