import { type Assignment, JOB_STATUSES, MINUTE_MS } from '@orada/domain';
import { useFocusEffect } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FirstRunGuide } from '../../../components/adminJobs/FirstRunGuide';
import { JobCard } from '../../../components/adminJobs/JobCard';
import { JobListEmptyState } from '../../../components/adminJobs/JobListEmptyState';
import { SendAllBanner } from '../../../components/adminJobs/SendAllBanner';
import { SendAllSheet } from '../../../components/adminJobs/SendAllSheet';
import { UnassignSheet } from '../../../components/adminJobs/UnassignSheet';
import { ConnectionBanner } from '../../../components/common/ConnectionBanner';
import { PagedList } from '../../../components/common/PagedList';
import {
  Button,
  FilterChips,
  IconButton,
  ListSkeleton,
  PageHeader,
  Row,
  Screen,
  SearchField,
} from '../../../components/ui';
import { SIZES, SPACING } from '../../../constants/theme';
import { useRefreshJobs } from '../../../hooks/useJobMutations';
import { useHasDocuments, useJobCounts, useJobs } from '../../../hooks/useJobs';
import { useNow } from '../../../hooks/useNow';
import { useSearchText } from '../../../hooks/useSearchText';
import type { JobFilter } from '../../../services/queries/jobs';
import type { TabScreenProps } from '../../../types/navigation';

const LIST_FILTERS: JobFilter[] = ['needs_action', ...JOB_STATUSES];
const SEARCH_FILTERS: JobFilter[] = ['all', ...LIST_FILTERS];

export function JobsScreen({ navigation }: TabScreenProps<'Jobs'>) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const refreshJobs = useRefreshJobs();
  const { typedText, setTypedText, searchText } = useSearchText();
  const [listFilter, setListFilter] = useState<JobFilter>('needs_action');
  const [searchFilter, setSearchFilter] = useState<JobFilter>('all');
  const [assignmentToEnd, setAssignmentToEnd] = useState<Assignment | null>(null);
  const [isSendingAll, setIsSendingAll] = useState(false);

  // A search starts on all jobs, and clearing it returns to the earlier filter.
  const isSearching = searchText !== '';
  const filter = isSearching ? searchFilter : listFilter;
  const setFilter = isSearching ? setSearchFilter : setListFilter;

  const query = useJobs(filter, searchText);
  const hasJobsQuery = useHasDocuments('jobs');
  const { needsActionCount = 0, sendableCount = 0 } = useJobCounts().data ?? {};

  // Inspectors and reviews change jobs while the tab stays mounted.
  useFocusEffect(useCallback(() => void refreshJobs(), [refreshJobs]));

  function changeSearchText(text: string) {
    if (typedText === '') setSearchFilter('all');
    setTypedText(text);
  }

  if (hasJobsQuery.data === false) {
    return (
      <Screen header={<PageHeader title={t('adminJobs.firstRun.title')} />} onRefresh={refreshJobs}>
        <FirstRunGuide />
      </Screen>
    );
  }

  const header = (
    <>
      <PageHeader
        title={t('tabs.jobs')}
        trailing={
          <Row gap="xs">
            <IconButton
              icon={FileUp}
              color="primary"
              label={t('jobImport.title')}
              onPress={() => navigation.navigate('JobImport')}
            />
            <Button
              icon={Plus}
              label={t('adminJobs.newJob')}
              onPress={() => navigation.navigate('JobCreate')}
              style={styles.newJobButton}
            />
          </Row>
        }
      />
      <SearchField
        label={t('adminJobs.search')}
        value={typedText}
        onChangeText={changeSearchText}
      />
      <FilterChips
        // The two sets of filters each start at their first chip.
        key={String(isSearching)}
        options={(isSearching ? SEARCH_FILTERS : LIST_FILTERS).map((value) => ({
          value,
          label: t(`adminJobs.filters.${value}`),
          count: value === 'needs_action' && !isSearching ? needsActionCount : 0,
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
        data={query.data ?? []}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobCard job={item} now={now} onReassign={setAssignmentToEnd} />}
        onRefresh={refreshJobs}
        ListHeaderComponent={
          filter === 'needs_action' && !isSearching && sendableCount > 1 ? (
            <SendAllBanner sendableCount={sendableCount} onSendAll={() => setIsSendingAll(true)} />
          ) : null
        }
        skeleton={<ListSkeleton lineCount={1} />}
        emptyState={
          hasJobsQuery.isPending ? (
            <ListSkeleton lineCount={1} />
          ) : (
            <JobListEmptyState
              filter={filter}
              isSearching={isSearching}
              onFilterChange={setFilter}
            />
          )
        }
      />
      {assignmentToEnd && (
        <UnassignSheet assignment={assignmentToEnd} onClose={() => setAssignmentToEnd(null)} />
      )}
      {isSendingAll && (
        <SendAllSheet sendableCount={sendableCount} onClose={() => setIsSendingAll(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newJobButton: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
});
