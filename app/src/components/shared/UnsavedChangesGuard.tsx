import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

/** The actions of the back arrow, the back gesture and Android's back button. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the user goes back from a screen with unsaved input.
 * After saving, leave with `popTo` or `replace`, which it lets through.
 */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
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
          navigation.dispatch(blockedAction);
        },
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
