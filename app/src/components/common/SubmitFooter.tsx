import type { ComponentProps } from 'react';

import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ActionRow, Banner } from '../ui';

interface SubmitFooterProps extends ComponentProps<typeof ActionRow> {
  /** The mutation that `primary` starts. */
  mutation: { isPending: boolean; error: unknown };
}

/** A footer whose primary action needs the server, with its offline, pending and failed states. */
export function SubmitFooter({ mutation, primary, secondary, note }: SubmitFooterProps) {
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  return (
    <>
      {mutation.error && !offlineReason ? (
        <Banner tone="danger" message={getErrorMessage(mutation.error)} />
      ) : null}
      <ActionRow
        note={offlineReason ?? note}
        secondary={secondary}
        primary={{
          ...primary,
          isLoading: mutation.isPending,
          isDisabled: offlineReason !== null || primary.isDisabled,
        }}
      />
    </>
  );
}
