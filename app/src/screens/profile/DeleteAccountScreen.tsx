import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/common/QueryFallback';
import { DeleteAccountSheet } from '../../components/profile/DeleteAccountSheet';
import { DeletionConsequences } from '../../components/profile/DeletionConsequences';
import { ActionRow, Screen, ScreenHeader, StateMessage } from '../../components/ui';
import { useDeletionSummary } from '../../hooks/useAccountDeletion';
import { useOfflineReason } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../types/navigation';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const offlineReason = useOfflineReason();
  const summaryQuery = useDeletionSummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = summaryQuery.data;
  const header = (
    <ScreenHeader title={t('profile.deletion.label')} onBack={() => navigation.goBack()} />
  );

  if (!summary) {
    return (
      <Screen header={header}>
        <QueryFallback query={summaryQuery} />
      </Screen>
    );
  }
  if (summary.unpaidMinor > 0) {
    return (
      <Screen header={header}>
        <StateMessage
          icon={Wallet}
          tone="warning"
          title={t('profile.deletion.blockedTitle', { amount: formatMoney(summary.unpaidMinor) })}
          message={t('profile.deletion.blockedMessage')}
          action={{
            label: t('profile.deletion.checkIban'),
            onPress: () => navigation.navigate('EditIban'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ActionRow
          note={offlineReason}
          primary={{
            label: t('profile.deletion.label'),
            variant: 'danger',
            isDisabled: offlineReason !== null,
            onPress: () => setIsSheetOpen(true),
          }}
        />
      }
    >
      <DeletionConsequences summary={summary} />
      {isSheetOpen && <DeleteAccountSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
