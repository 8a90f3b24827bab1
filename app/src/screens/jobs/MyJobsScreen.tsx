import { MINUTE_MS } from '@orada/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { PagedList } from '../../components/common/PagedList';
import { QueryFallback } from '../../components/common/QueryFallback';
import { JobCard } from '../../components/myJobs/JobCard';
import { ListSkeleton, PageHeader, Screen, SectionHeader, StateMessage } from '../../components/ui';
import { useMyJobs } from '../../hooks/useAssignments';
import { useNow } from '../../hooks/useNow';
import { useCurrentPosition } from '../../hooks/usePosition';
import { formatJobGroup } from '../../i18n/deliveryTexts';
import type { JobGroup } from '../../services/myJobs/jobGroups';
import type { TabScreenProps } from '../../types/navigation';

function GroupHeader({ group, count }: { group: JobGroup; count: number }) {
  const { t } = useTranslation();
  // The history is paginated, so its count would be only that of the loaded pages.
  const knownCount = group === 'approved' ? undefined : count;
  return <SectionHeader title={formatJobGroup(t, group)} count={knownCount} />;
}

export function MyJobsScreen({ navigation }: TabScreenProps<'MyJobs'>) {
  const { t } = useTranslation();
  const { rows, listQuery, approvedQuery } = useMyJobs();
  const { data: position = null, refetch: refetchPosition } = useCurrentPosition();
  const now = useNow(MINUTE_MS);
  const skeleton = <ListSkeleton lineCount={1} />;
  const emptyState =
    listQuery.dataUpdatedAt === 0 ? (
      <QueryFallback query={listQuery} skeleton={skeleton} />
    ) : (
      <StateMessage
        icon={ClipboardList}
        title={t('myJobs.empty.title')}
        message={t('myJobs.empty.message')}
        action={{ label: t('myJobs.empty.action'), onPress: () => navigation.navigate('Offers') }}
      />
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PageHeader title={t('tabs.myJobs')} />
          <ConnectionBanner query={listQuery} />
        </>
      }
    >
      <PagedList
        query={approvedQuery}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'header' ? (
            <GroupHeader group={row.group} count={row.count} />
          ) : (
            <JobCard {...row.entry} position={position} now={now} />
          )
        }
        skeleton={skeleton}
        emptyState={emptyState}
        onRefresh={() => {
          void refetchPosition();
          return listQuery.refetch();
        }}
      />
    </Screen>
  );
}
