import Banknote from 'lucide-react-native/icons/banknote';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { PayoutFilter } from '../../services/queries/payouts';
import { StateMessage } from '../ui';

const FILTER_ICONS = { unexported: Wallet, exported: FileSpreadsheet, paid: Banknote };

interface PayoutEmptyStateProps {
  filter: PayoutFilter;
  /** The inspector to whom the list is limited. */
  inspectorId?: string;
}

export function PayoutEmptyState({ filter, inspectorId }: PayoutEmptyStateProps) {
  const { t } = useTranslation();
  const group = inspectorId ? 'emptyForInspector' : 'empty';
  return (
    <StateMessage
      icon={FILTER_ICONS[filter]}
      title={t(`payouts.${group}.${filter}.title`)}
      message={t(`payouts.${group}.${filter}.message`)}
    />
  );
}
