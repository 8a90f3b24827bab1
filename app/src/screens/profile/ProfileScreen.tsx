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
import { useUpdateHomeAction } from '../../components/profile/useUpdateHomeAction';
import { ListCard, MenuRow, PageHeader, Screen } from '../../components/ui';
import { useInspector } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import type { TabScreenProps } from '../../types/navigation';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const inspector = useInspector();
  const updateHomeAction = useUpdateHomeAction();
  return (
    <Screen header={<PageHeader title={t('tabs.profile')} />}>
      <ConnectionBanner offlineMessage={t('profile.offlineMessage')} />
      <InspectorHeading inspector={inspector} subtitle={inspector.email} />
      <WorkAreaCard inspector={inspector} action={updateHomeAction} />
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
          value={formatDistance(inspector.radiusKm * 1000)}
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
