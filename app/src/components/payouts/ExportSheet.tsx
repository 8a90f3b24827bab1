import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  useChangedIbanOwners,
  usePayoutBatches,
  useSharePayoutExport,
} from '../../hooks/usePayouts';
import { BatchProgress } from '../common/BatchProgress';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { showToast } from '../ui';
import { type BatchSheetProps, showBatchResult } from './batchSheets';
import { ChangedIbanBanner } from './ChangedIbanBanner';
import { SelectionSummary } from './SelectionSummary';

interface ExportSheetProps extends BatchSheetProps {
  /** Called in place of `onDone` when the export has at least one earning. */
  onExported: (exportId: string) => void;
}

export function ExportSheet({
  earnings,
  onExported,
  onDeselect,
  onDone,
  onClose,
}: ExportSheetProps) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const [exportId] = useState(() => crypto.createId());
  const getErrorMessage = useErrorMessage();
  const { mutateAsync: shareExport } = useSharePayoutExport();
  const ibanQuery = useChangedIbanOwners(earnings);
  const { mutation, doneCount } = usePayoutBatches<void>(earnings, (api, batch) =>
    api.call('exportEarnings', { ...batch, exportId }),
  );

  function shareFile(changedCount: number) {
    const showResult = () =>
      showBatchResult(t('payouts.export.done'), earnings.length - changedCount);
    if (changedCount === 0) {
      showResult();
      return onDone();
    }
    // The sheet closes first, because iOS cannot dismiss a modal under the share sheet.
    onExported(exportId);
    shareExport(exportId).then(showResult, (error) =>
      showToast({ tone: 'danger', message: getErrorMessage(error) }),
    );
  }

  return (
    <ServerActionSheet
      title={t('payouts.export.title')}
      message={t('payouts.export.message')}
      confirmLabel={t('payouts.export.confirm')}
      mutation={mutation}
      disabledReason={ibanQuery.data ? null : t('payouts.ibanCheck.pending')}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: shareFile })}
      onClose={mutation.isIdle ? onClose : onDone}
    >
      <SelectionSummary earnings={earnings} />
      <ChangedIbanBanner
        query={ibanQuery}
        earnings={earnings}
        onDeselect={mutation.isIdle ? onDeselect : undefined}
      />
      {!mutation.isIdle && (
        <BatchProgress
          label={t('payouts.export.progress')}
          doneCount={doneCount}
          totalCount={earnings.length}
        />
      )}
    </ServerActionSheet>
  );
}
