import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ConfirmSheet, type ConfirmSheetProps } from '../ui';

export interface ServerActionSheetProps extends Omit<ConfirmSheetProps, 'confirm' | 'error'> {
  confirmLabel: string;
  isDestructive?: boolean;
  /** The mutation that `onConfirm` starts. */
  mutation: { isPending: boolean; error: unknown };
  onConfirm: () => void;
}

/** Confirms an action on the server, with its offline, in-progress and refused states. */
export function ServerActionSheet({
  confirmLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  disabledReason,
  ...sheetProps
}: ServerActionSheetProps) {
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  return (
    <ConfirmSheet
      confirm={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        isLoading: mutation.isPending,
        onPress: onConfirm,
      }}
      disabledReason={offlineReason ?? disabledReason}
      error={mutation.error ? getErrorMessage(mutation.error) : null}
      {...sheetProps}
    />
  );
}
