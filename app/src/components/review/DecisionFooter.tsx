import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ActionRow, Banner } from '../ui';

interface DecisionFooterProps {
  photoCount: number;
  arrivedCount: number;
  flaggedCount: number;
  /** The mutation that `onApprove` starts. */
  approval: { isPending: boolean; error: unknown };
  onApprove: () => void;
  onReturn: () => void;
}

export function DecisionFooter({
  photoCount,
  arrivedCount,
  flaggedCount,
  approval,
  onApprove,
  onReturn,
}: DecisionFooterProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const photoReason =
    arrivedCount < photoCount ? t('refusals.photos_pending', { arrivedCount, photoCount }) : null;
  const disabledReason = offlineReason ?? photoReason;
  const flagSummary = flaggedCount > 0 ? t('review.flagged', { count: flaggedCount }) : null;
  return (
    <>
      {approval.error ? <Banner tone="danger" message={getErrorMessage(approval.error)} /> : null}
      <ActionRow
        note={disabledReason ?? flagSummary}
        secondary={{
          label: t('review.return.action'),
          icon: Undo2,
          isDisabled: offlineReason !== null || approval.isPending,
          onPress: onReturn,
        }}
        primary={{
          label: t('review.approve.action'),
          icon: Check,
          isDisabled: disabledReason !== null,
          isLoading: approval.isPending,
          onPress: onApprove,
        }}
      />
    </>
  );
}
