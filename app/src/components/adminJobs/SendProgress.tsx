import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '../../hooks/useFormatters';
import type { OfferSend } from '../../services/jobs/OfferSend';
import { BatchProgress } from '../common/BatchProgress';
import { StatRow, Text } from '../ui';

export function SendProgress({ offerSend }: { offerSend: OfferSend }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { results } = useStore(offerSend.store);
  const offerCount = results.reduce((sum, result) => sum + result.offerCount, 0);
  const unmatchedCount = results.filter((result) => result.offerCount === 0).length;
  return (
    <>
      <BatchProgress
        label={t('adminJobs.bulkSend.label')}
        doneCount={results.length}
        totalCount={offerSend.jobIds.length}
      />
      <StatRow
        stats={[
          { label: t('adminJobs.bulkSend.offerCount'), value: formatCount(offerCount) },
          {
            label: t('adminJobs.bulkSend.unmatchedCount'),
            value: formatCount(unmatchedCount),
            color: unmatchedCount > 0 ? 'warning' : 'text',
          },
        ]}
      />
      {unmatchedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('adminJobs.bulkSend.unmatchedHint')}
        </Text>
      )}
    </>
  );
}
