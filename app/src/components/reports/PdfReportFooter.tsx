import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useSharePdfReport } from '../../hooks/useReports';
import type { ReportedVisit } from '../../services/reports/types';
import { ActionRow, Banner } from '../ui';
import { ReportProgress } from './ReportProgress';

export function PdfReportFooter({ visit }: { visit: ReportedVisit }) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { mutation, doneCount, cancelTask } = useSharePdfReport();

  if (mutation.isPending) {
    return (
      <ReportProgress
        label={t('reports.pdf.progress')}
        doneCount={doneCount}
        totalCount={visit.submission.photos.length}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <>
      {mutation.isError && <Banner tone="danger" message={t('reports.pdf.failed')} />}
      <ActionRow
        note={offlineReason}
        primary={{
          label: t('reports.pdf.action'),
          icon: Share,
          isDisabled: offlineReason !== null,
          onPress: () => mutation.mutate(visit),
        }}
      />
    </>
  );
}
