import type { Earning } from '@orada/domain';

import { i18n } from '../../i18n';
import { showToast } from '../ui';

export interface BatchSheetProps {
  earnings: Earning[];
  /** Only before the first request, because a retry must repeat the same batches. */
  onDeselect: (earnings: Earning[]) => void;
  onDone: () => void;
  onClose: () => void;
}

export function showBatchResult(successMessage: string, skippedCount: number): void {
  if (skippedCount === 0) showToast({ message: successMessage });
  else showToast({ tone: 'danger', message: i18n.t('payouts.skipped', { count: skippedCount }) });
}
