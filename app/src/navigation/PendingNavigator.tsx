import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditIbanScreen } from '../screens/profile/EditIbanScreen';
import { PrivacyNoticeScreen } from '../screens/profile/PrivacyNoticeScreen';
import { EditApplicationScreen } from '../screens/registration/EditApplicationScreen';
import { PendingScreen } from '../screens/registration/PendingScreen';
import type { PendingRoutes } from '../types/navigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<PendingRoutes>();

export function PendingNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Pending" component={PendingScreen} />
      <Stack.Screen name="EditApplication" component={EditApplicationScreen} />
      <Stack.Screen name="EditIban" component={EditIbanScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
