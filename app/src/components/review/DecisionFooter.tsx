import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { SubmitFooter } from '../common/SubmitFooter';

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
  const offlineReason = useOfflineReason();
  const photoReason =
    arrivedCount < photoCount ? t('refusals.photos_pending', { arrivedCount, photoCount }) : null;
  const flagSummary = flaggedCount > 0 ? t('review.flagged', { count: flaggedCount }) : null;
  return (
    <SubmitFooter
      mutation={approval}
      note={photoReason ?? flagSummary}
      secondary={{
        label: t('review.return.action'),
        icon: Undo2,
        isDisabled: offlineReason !== null || approval.isPending,
        onPress: onReturn,
      }}
      primary={{
        label: t('review.approve.action'),
        icon: Check,
        isDisabled: photoReason !== null,
        onPress: onApprove,
      }}
    />
  );
}
