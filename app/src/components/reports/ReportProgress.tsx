import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchProgress } from '../common/BatchProgress';
import { Button, Column } from '../ui';

interface ReportProgressProps extends ComponentProps<typeof BatchProgress> {
  onCancel: () => void;
}

/** Replaces the footer's button while a report is created. */
export function ReportProgress({ onCancel, ...progress }: ReportProgressProps) {
  const { t } = useTranslation();
  // After the last step the system writes and shares the file, which cannot be cancelled.
  if (progress.doneCount >= progress.totalCount) {
    return <Button isLoading label={t('reports.creatingFile')} onPress={onCancel} />;
  }
  return (
    <Column gap="md">
      <BatchProgress {...progress} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Column>
  );
}
