import type { Assignment } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { ReasonSheet } from '../common/ReasonSheet';
import { useDecision } from './useDecision';

interface RejectSheetProps {
  assignment: Assignment;
  submissionId: string;
  onClose: () => void;
}

export function RejectSheet({ assignment, submissionId, onClose }: RejectSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const rejection = useDecision('reject', assignment, submissionId);
  return (
    <ReasonSheet
      isDestructive
      title={t('review.reject.title')}
      message={t('review.reject.message', { fee: formatMoney(assignment.job.feeMinor) })}
      fieldLabel={t('review.reject.reasonLabel')}
      fieldHint={t('review.reject.reasonHint')}
      confirmLabel={t('review.reject.confirm')}
      mutation={rejection.mutation}
      disabledReason={rejection.conflictMessage}
      onConfirm={(reason) => rejection.sendDecision({ ...rejection.target, reason })}
      onClose={onClose}
    />
  );
}
