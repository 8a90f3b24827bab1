import { useTranslation } from 'react-i18next';

import { usePayoutBatches } from '../../hooks/usePayouts';
import { BatchProgress } from '../common/BatchProgress';
import { ReasonSheet } from '../common/ReasonSheet';
import { type BatchSheetProps, showBatchResult } from './batchSheets';
import { SelectionSummary } from './SelectionSummary';

export function UndoPaymentSheet({ earnings, onDone, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const { mutation, doneCount } = usePayoutBatches(earnings, (api, batch, reason: string) =>
    api.call('undoEarningPayments', { ...batch, reason }),
  );

  function handleSuccess(changedCount: number) {
    showBatchResult(t('payouts.undoPayment.done'), earnings.length - changedCount);
    onDone();
  }

  return (
    <ReasonSheet
      title={t('payouts.undoPayment.title')}
      message={t('payouts.undoPayment.message')}
      notice={<SelectionSummary earnings={earnings} />}
      fieldLabel={t('payouts.reasonLabel')}
      fieldHint={t('payouts.reasonHint')}
      confirmLabel={t('common.undo')}
      isDestructive
      mutation={mutation}
      onConfirm={(reason) => mutation.mutate(reason, { onSuccess: handleSuccess })}
      onClose={mutation.isIdle ? onClose : onDone}
    >
      {!mutation.isIdle && (
        <BatchProgress
          label={t('payouts.undoPayment.progress')}
          doneCount={doneCount}
          totalCount={earnings.length}
        />
      )}
    </ReasonSheet>
  );
}
