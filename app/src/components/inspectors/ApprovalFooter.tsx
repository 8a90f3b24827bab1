import { MAX_APPROVAL_COUNT } from '@orada/domain';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { ActionRow } from '../ui';

interface ApprovalFooterProps {
  selectedCount: number;
  isApproving: boolean;
  onApprove: () => void;
  onClear: () => void;
}

export function ApprovalFooter({
  selectedCount,
  isApproving,
  onApprove,
  onClear,
}: ApprovalFooterProps) {
  const { t } = useTranslation();
  const limitReason =
    selectedCount > MAX_APPROVAL_COUNT
      ? t('inspectors.selection.limit', { limit: MAX_APPROVAL_COUNT })
      : null;
  const disabledReason = useOfflineReason() ?? limitReason;
  return (
    <ActionRow
      note={disabledReason}
      secondary={{
        label: t('inspectors.selection.clear'),
        isDisabled: isApproving,
        onPress: onClear,
      }}
      primary={{
        label: t('inspectors.selection.approve', { count: selectedCount }),
        icon: Check,
        isLoading: isApproving,
        isDisabled: disabledReason !== null,
        onPress: onApprove,
      }}
    />
  );
}
