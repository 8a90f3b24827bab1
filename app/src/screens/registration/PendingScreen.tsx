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
import { useInspector } from '../../hooks/useAccount';
import type { ScreenProps } from '../../types/navigation';

/** The home screen of an inspector who is pending, rejected or suspended. */
export function PendingScreen({ navigation }: ScreenProps<'Pending'>) {
  const { t } = useTranslation();
  const inspector = useInspector();
  const { status, rejectionReason, suspensionReason, ibanLast4 } = inspector;
  const openApplication = () => navigation.navigate('EditApplication');
  return (
    <Screen
      footer={
        status === 'rejected' && (
          <Button label={t('registration.rejected.edit')} onPress={openApplication} />
        )
      }
    >
      <ConnectionBanner offlineMessage={t('registration.offlineStatus')} />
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
