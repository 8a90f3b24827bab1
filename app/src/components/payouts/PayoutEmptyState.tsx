import Banknote from 'lucide-react-native/icons/banknote';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../ui';

const FILTER_ICONS = { unexported: Wallet, exported: FileSpreadsheet, paid: Banknote };

export type PayoutFilter = keyof typeof FILTER_ICONS;

export function PayoutEmptyState({ filter }: { filter: PayoutFilter }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={FILTER_ICONS[filter]}
      title={t(`payouts.empty.${filter}.title`)}
      message={t(`payouts.empty.${filter}.message`)}
    />
  );
}
