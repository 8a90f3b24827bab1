import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

/** The actions of the back arrow, the back gesture and Android's back button. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** While set, going back calls it instead of leaving the screen. */
  onStepBack?: () => void;
  /** Called before leaving, once the user has chosen to discard. */
  onDiscard?: () => void;
}

/**
 * Asks before the user goes back from a screen with unsaved input.
 * After saving, leave with `popTo` or `replace`, which it lets through.
 */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onStepBack,
  onDiscard,
}: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges || onStepBack !== undefined, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (onStepBack) onStepBack();
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      dismissLabel={t('common.discardChanges.dismiss')}
      confirm={{
        label: t('common.discardChanges.confirm'),
        variant: 'danger',
        onPress: () => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        },
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
