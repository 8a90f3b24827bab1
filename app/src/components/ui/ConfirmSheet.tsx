import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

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
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirm,
  disabledReason,
  error,
  dismissLabel,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isBusy={confirm.isLoading}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} /> : null}
          <ActionRow
            note={disabledReason}
            secondary={{
              label: dismissLabel ?? t('common.cancel'),
              // A request that has been sent cannot be cancelled.
              isDisabled: confirm.isLoading,
              onPress: sheetProps.onClose,
            }}
            primary={{ isDisabled: Boolean(disabledReason), ...confirm }}
          />
        </>
      }
      {...sheetProps}
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
