import type { InspectorStatus } from '@orada/domain';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { ActionRow, type ButtonProps } from '../ui';

/** The decisions that are confirmed in a sheet. */
export type ConfirmedDecision = 'reject' | 'suspend' | 'reinstate';

interface DecisionActionsProps {
  /** A rejected application has no action: it waits for the applicant. */
  status: Exclude<InspectorStatus, 'rejected'>;
  isApproving: boolean;
  onApprove: () => void;
  onOpenSheet: (decision: ConfirmedDecision) => void;
}

export function DecisionActions({
  status,
  isApproving,
  onApprove,
  onOpenSheet,
}: DecisionActionsProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const isOffline = offlineReason !== null;

  function createSheetAction(decision: ConfirmedDecision): ButtonProps {
    return {
      label: t(`inspectors.${decision}.label`),
      isDisabled: isOffline || isApproving,
      onPress: () => onOpenSheet(decision),
    };
  }

  // The new status arrives before the approval's response does.
  if (status === 'pending' || isApproving) {
    return (
      <ActionRow
        note={offlineReason}
        secondary={createSheetAction('reject')}
        primary={{
          label: t('inspectors.approve.label'),
          icon: Check,
          isLoading: isApproving,
          isDisabled: isOffline,
          onPress: onApprove,
        }}
      />
    );
  }
  return (
    <ActionRow
      note={offlineReason}
      primary={
        status === 'approved'
          ? { ...createSheetAction('suspend'), variant: 'secondary', icon: CirclePause }
          : createSheetAction('reinstate')
      }
    />
  );
}
