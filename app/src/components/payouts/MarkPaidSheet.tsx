import { toTurkiyeDate } from '@orada/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useChangedIbanOwners, usePayoutBatches } from '../../hooks/usePayouts';
import { ApiError } from '../../services/api/ApiError';
import { BatchProgress } from '../common/BatchProgress';
import { DateTimeField } from '../common/DateTimeField';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { type BatchSheetProps, showBatchResult } from './batchSheets';
import { ChangedIbanBanner } from './ChangedIbanBanner';
import { SelectionSummary } from './SelectionSummary';

export function MarkPaidSheet({ earnings, onDeselect, onDone, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const today = toTurkiyeDate(useServices().clock.now());
  const [date, setDate] = useState(today);
  // The IBANs of exported earnings were checked at the export.
  const ibanQuery = useChangedIbanOwners(earnings.filter(({ exportId }) => exportId === null));
  const { mutation, doneCount } = usePayoutBatches(earnings, (api, batch, paidAt: string) =>
    api.call('markEarningsPaid', { ...batch, paidAt }),
  );

  // The server ignores a new date for a batch that it has applied, even if the response was lost.
  const isOutcomeUnknown = mutation.error instanceof ApiError && mutation.error.isRetryable;

  function handleSuccess(changedCount: number) {
    showBatchResult(t('payouts.markPaid.done'), earnings.length - changedCount);
    onDone();
  }

  return (
    <ServerActionSheet
      title={t('payouts.markPaid.title')}
      message={t('payouts.markPaid.message')}
      confirmLabel={t('payouts.markPaid.confirm')}
      mutation={mutation}
      disabledReason={ibanQuery.data ? null : t('payouts.ibanCheck.pending')}
      onConfirm={() => mutation.mutate(date, { onSuccess: handleSuccess })}
      onClose={mutation.isIdle ? onClose : onDone}
    >
      <SelectionSummary earnings={earnings} />
      <ChangedIbanBanner
        query={ibanQuery}
        earnings={earnings}
        onDeselect={mutation.isIdle ? onDeselect : undefined}
      />
      <DateTimeField
        mode="date"
        label={t('payouts.markPaid.dateLabel')}
        value={date}
        maxDate={today}
        isDisabled={doneCount > 0 || mutation.isPending || isOutcomeUnknown}
        onChange={setDate}
      />
      {!mutation.isIdle && (
        <BatchProgress
          label={t('payouts.markPaid.progress')}
          doneCount={doneCount}
          totalCount={earnings.length}
        />
      )}
    </ServerActionSheet>
  );
}
