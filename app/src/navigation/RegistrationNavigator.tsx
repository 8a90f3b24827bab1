import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PrivacyNoticeScreen } from '../screens/profile/PrivacyNoticeScreen';
import { RegistrationScreen } from '../screens/registration/RegistrationScreen';
import type { RegistrationRoutes } from '../types/navigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<RegistrationRoutes>();

export function RegistrationNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Registration" component={RegistrationScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
