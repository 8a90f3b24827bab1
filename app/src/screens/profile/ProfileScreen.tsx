import { formatMaskedIban } from '@orada/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { InspectorHeading } from '../../components/common/InspectorHeading';
import { WorkAreaCard } from '../../components/common/WorkAreaCard';
import { NotificationsRow } from '../../components/notifications/NotificationsRow';
import { AccountMenu } from '../../components/profile/AccountMenu';
import { useUpdateHomeLocation } from '../../components/profile/useUpdateHomeLocation';
import { ListCard, MenuRow, PageHeader, Screen } from '../../components/ui';
import { useInspector } from '../../hooks/useAccount';
import { useConnectionStatus } from '../../hooks/useConnection';
import type { TabScreenProps } from '../../types/navigation';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const inspector = useInspector();
  const isOnline = useConnectionStatus() === 'online';
  const { updateHomeLocation, isUpdating } = useUpdateHomeLocation();
  return (
    <Screen header={<PageHeader title={t('tabs.profile')} />}>
      <ConnectionBanner offlineMessage={t('profile.offlineMessage')} />
      <InspectorHeading inspector={inspector} subtitle={inspector.email} />
      <WorkAreaCard
        inspector={inspector}
        action={{
          label: t('profile.updateLocation'),
          isLoading: isUpdating,
          isDisabled: !isOnline,
          onPress: updateHomeLocation,
        }}
      />
      <ListCard>
        <MenuRow
          icon={UserRound}
          label={t('profile.personalDetails')}
          onPress={() => navigation.navigate('EditPersonalDetails')}
        />
        <MenuRow
          icon={BadgeCheck}
          label={t('profile.expertise')}
          value={inspector.expertise.map((tag) => t(`catalogue.expertise.${tag}`)).join(', ')}
          onPress={() => navigation.navigate('EditExpertise')}
        />
        <MenuRow
          icon={MapPin}
          label={t('profile.workArea')}
          value={`${inspector.radiusKm} km`}
          onPress={() => navigation.navigate('EditWorkArea')}
        />
        <MenuRow
          icon={Landmark}
          label={t('registration.iban.label')}
          value={formatMaskedIban(inspector.ibanLast4)}
          onPress={() => navigation.navigate('EditIban')}
        />
      </ListCard>
      <AccountMenu>
        <NotificationsRow />
      </AccountMenu>
    </Screen>
  );
}
