import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { usePayoutBatches, useSharePayoutExport } from '../../hooks/usePayouts';
import { BatchProgress } from '../adminJobs/BatchProgress';
import { ServerActionSheet } from '../shared/ServerActionSheet';
import { type BatchSheetProps, showBatchResult } from './batchSheets';
import { ChangedIbanWarning } from './ChangedIbanWarning';
import { SelectionSummary } from './SelectionSummary';

interface ExportSheetProps extends BatchSheetProps {
  /** Called in place of `onDone` when the export has at least one earning. */
  onExported: (exportId: string) => void;
}

export function ExportSheet({ earnings, onExported, onDone, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const [exportId] = useState(() => crypto.createId());
  const share = useSharePayoutExport();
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
    share.mutate(exportId, {
      onSuccess: () => {
        showResult();
        onExported(exportId);
      },
    });
  }

  return (
    <ServerActionSheet
      title={t('payouts.export.title')}
      message={t('payouts.export.message')}
      confirmLabel={t('payouts.export.confirm')}
      mutation={mutation.isSuccess ? share : mutation}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: shareFile })}
      onClose={mutation.isIdle ? onClose : onDone}
    >
      <SelectionSummary earnings={earnings} />
      <ChangedIbanWarning earnings={earnings} />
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
