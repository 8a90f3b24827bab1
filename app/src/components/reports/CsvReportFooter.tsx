import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { type CsvReportRequest, useReportCounts, useShareCsvReport } from '../../hooks/useReports';
import { ActionRow, Banner } from '../ui';
import { ReportProgress } from './ReportProgress';

function RowCountBanner({ query }: { query: ReturnType<typeof useReportCounts> }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  if (query.isLoadingError) {
    return (
      <Banner
        tone="danger"
        message={t('reports.csv.countFailed')}
        actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
      />
    );
  }
  if (!query.data) return null;

  const { rowCount, unreviewedCount } = query.data;
  const rowText = t('reports.csv.matches', { count: rowCount, total: formatCount(rowCount) });
  if (unreviewedCount > 0) {
    const total = formatCount(unreviewedCount);
    const message = t('reports.csv.unreviewed', { count: unreviewedCount, total });
    return <Banner tone="warning" title={rowCount > 0 ? rowText : undefined} message={message} />;
  }
  if (rowCount === 0) return <Banner tone="warning" message={t('reports.csv.noMatches')} />;
  return <Banner tone="success" icon={Table} message={rowText} />;
}

/** `request` is null until a company and a form are chosen. */
export function CsvReportFooter({ request }: { request: CsvReportRequest | null }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const countQuery = useReportCounts(request?.filter);
  const { mutation, doneCount, cancelTask } = useShareCsvReport();
  const rowCount = countQuery.data?.rowCount ?? 0;

  if (mutation.isPending) {
    return (
      <ReportProgress
        label={t('reports.csv.progress')}
        doneCount={doneCount}
        totalCount={rowCount}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <>
      {mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error)} />}
      {!mutation.isError && !offlineReason && <RowCountBanner query={countQuery} />}
      <ActionRow
        note={request ? offlineReason : t('reports.csv.incomplete')}
        primary={{
          label: t('reports.csv.action'),
          icon: Share,
          isDisabled: offlineReason !== null || rowCount === 0,
          isLoading: offlineReason === null && countQuery.isLoading,
          onPress: () => request && mutation.mutate(request),
        }}
      />
    </>
  );
}
