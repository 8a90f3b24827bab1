import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useApplicationCount } from '../hooks/useInspectors';
import { useLiveReviewCount } from '../hooks/useReviews';
import { InspectorsScreen } from '../screens/admin/inspectors/InspectorsScreen';
import { JobsScreen } from '../screens/admin/jobs/JobsScreen';
import { PayoutsScreen } from '../screens/admin/payouts/PayoutsScreen';
import { ReviewScreen } from '../screens/admin/review/ReviewScreen';
import { SettingsScreen } from '../screens/admin/settings/SettingsScreen';
import type { AdminTabRoutes } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<AdminTabRoutes>();

export function AdminTabs() {
  const { t } = useTranslation();
  const applicationCount = useApplicationCount();
  const reviewCount = useLiveReviewCount();
  const items = {
    Jobs: { label: t('tabs.jobs'), icon: Briefcase },
    Review: { label: t('tabs.review'), icon: ClipboardCheck, count: reviewCount },
    Inspectors: { label: t('tabs.inspectors'), icon: UsersRound, count: applicationCount },
    Payouts: { label: t('tabs.earnings'), icon: Wallet },
    Settings: { label: t('tabs.settings'), icon: Settings },
  };
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar items={items} {...props} />}
    >
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Inspectors" component={InspectorsScreen} />
      <Tabs.Screen name="Payouts" component={PayoutsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
