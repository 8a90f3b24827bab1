import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

const TAB_NAMES = { offers: 'Offers', earnings: 'Earnings' } as const;

/** Opens the screen of a pressed notification. The adapter holds a press until this is mounted. */
export function useNotificationNavigation(): void {
  const { notificationCenter } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notificationCenter.subscribeToPresses((target) => {
        if (target.screen === 'job') {
          navigation.navigate('JobDetail', { assignmentId: target.assignmentId });
        } else {
          navigation.navigate('InspectorTabs', { screen: TAB_NAMES[target.screen] }, { pop: true });
        }
      }),
    [navigation, notificationCenter],
  );
}
