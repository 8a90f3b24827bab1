import type { TFunction } from 'i18next';

import { showToast } from '../ui';

export function showUndoToast(t: TFunction, message: string, onUndo: () => void): void {
  showToast({ tone: 'primary', message, action: { label: t('common.undo'), onPress: onUndo } });
}
