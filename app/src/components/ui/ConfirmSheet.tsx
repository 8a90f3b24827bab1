import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ActionRow } from './ActionRow';
import { Banner } from './Banner';
import type { ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  /** Names the consequence. */
  message?: string;
  confirm: ButtonProps;
  /** Disables `confirm` and says why. */
  disabledReason?: string | null;
  error?: string | null;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  /** Makes every way of closing the sheet ask first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  disabledReason,
  error,
  dismissLabel,
  hasUnsavedInput = false,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const [isDiscardPromptShown, setIsDiscardPromptShown] = useState(false);

  function showDiscardPrompt() {
    Keyboard.dismiss();
    setIsDiscardPromptShown(true);
  }

  const requestClose = hasUnsavedInput ? showDiscardPrompt : onClose;
  const footer = isDiscardPromptShown ? (
    <DiscardPrompt onKeep={() => setIsDiscardPromptShown(false)} onDiscard={onClose} />
  ) : (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <ActionRow
        note={disabledReason}
        secondary={{
          label: dismissLabel ?? t('common.cancel'),
          // A request that has been sent cannot be cancelled.
          isDisabled: confirm.isLoading,
          onPress: requestClose,
        }}
        primary={{ isDisabled: Boolean(disabledReason), ...confirm }}
      />
    </>
  );

  return (
    <Sheet title={title} isBusy={confirm.isLoading} footer={footer} onClose={requestClose}>
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}

function DiscardPrompt({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  const { t } = useTranslation();
  const title = t('common.discardChanges.title');
  useAnnouncement(title);
  return (
    <>
      <Banner tone="warning" title={title} message={t('common.discardChanges.message')} />
      <ActionRow
        secondary={{ label: t('common.discardChanges.dismiss'), onPress: onKeep }}
        primary={{
          label: t('common.discardChanges.confirm'),
          variant: 'danger',
          onPress: onDiscard,
        }}
      />
    </>
  );
}
