import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { OfferDecision } from '../../hooks/useOfferDecision';
import { ActionRow, Banner, type ButtonProps } from '../ui';

interface OfferActionsProps {
  pendingDecision: OfferDecision | null;
  error: Error | null;
  onDecide: (decision: OfferDecision) => void;
}

export function OfferActions({ pendingDecision, error, onDecide }: OfferActionsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();

  function createButton(decision: OfferDecision): ButtonProps {
    const isLoading = pendingDecision === decision;
    return {
      label: t(`offers.${decision}`),
      isLoading,
      isDisabled: !isLoading && (pendingDecision !== null || offlineReason !== null),
      onPress: () => onDecide(decision),
    };
  }

  return (
    <>
      {error && !offlineReason && <Banner tone="danger" message={getErrorMessage(error)} />}
      <ActionRow
        note={offlineReason}
        secondary={createButton('decline')}
        primary={createButton('accept')}
      />
    </>
  );
}
