import { formatMaskedIban } from '@orada/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { AccountMenu } from '../../components/profile/AccountMenu';
import { ApplicationProgress } from '../../components/registration/ApplicationProgress';
import { DecisionNotice } from '../../components/registration/DecisionNotice';
import { UnsentWorkCard } from '../../components/registration/UnsentWorkCard';
import { Button, MenuRow, Screen } from '../../components/ui';
import { useAccountSyncTime, useInspector } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../types/navigation';

/** The home screen of an inspector who is pending, rejected or suspended. */
export function PendingScreen({ navigation }: ScreenProps<'Pending'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const syncedAt = useAccountSyncTime();
  const inspector = useInspector();
  const { status, rejectionReason, suspensionReason, ibanLast4 } = inspector;
  const openApplication = () => navigation.navigate('EditApplication');
  const updateText = syncedAt
    ? t('connection.updated', { time: formatDateTime(syncedAt, 'inline') })
    : undefined;
  return (
    <Screen
      footer={
        status === 'rejected' && (
          <Button label={t('registration.rejected.edit')} onPress={openApplication} />
        )
      }
    >
      <ConnectionBanner offlineMessage={updateText} />
      {status === 'pending' && <ApplicationProgress inspector={inspector} />}
      {status === 'rejected' && <DecisionNotice status={status} reason={rejectionReason} />}
      {status === 'suspended' && <DecisionNotice status={status} reason={suspensionReason} />}
      {status === 'suspended' && <UnsentWorkCard />}
      <AccountMenu>
        {status === 'pending' && (
          <MenuRow icon={FileText} label={t('registration.title')} onPress={openApplication} />
        )}
        {status === 'suspended' && (
          <MenuRow
            icon={Landmark}
            label={t('registration.iban.label')}
            value={formatMaskedIban(ibanLast4)}
            onPress={() => navigation.navigate('EditIban')}
          />
        )}
      </AccountMenu>
    </Screen>
  );
}
