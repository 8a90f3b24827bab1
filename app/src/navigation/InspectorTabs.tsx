import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useActionableJobCount } from '../hooks/useAssignments';
import { useCaptureRecovery } from '../hooks/useCaptureRecovery';
import { useNotificationNavigation } from '../hooks/useNotificationNavigation';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { MyJobsScreen } from '../screens/jobs/MyJobsScreen';
import { OffersScreen } from '../screens/offers/OffersScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { InspectorTabRoutes } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<InspectorTabRoutes>();

export function InspectorTabs() {
  const { t } = useTranslation();
  const hasActionableJob = useActionableJobCount() > 0;
  useCaptureRecovery();
  useNotificationNavigation();
  const items = {
    Offers: { label: t('tabs.offers'), icon: Inbox },
    MyJobs: { label: t('tabs.myJobs'), icon: ClipboardList },
    Earnings: { label: t('tabs.earnings'), icon: Wallet },
    Profile: { label: t('tabs.profile'), icon: UserRound },
  };
  return (
    <Tabs.Navigator
      initialRouteName={hasActionableJob ? 'MyJobs' : 'Offers'}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar items={items} {...props} />}
    >
      <Tabs.Screen name="Offers" component={OffersScreen} />
      <Tabs.Screen name="MyJobs" component={MyJobsScreen} />
      <Tabs.Screen name="Earnings" component={EarningsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
