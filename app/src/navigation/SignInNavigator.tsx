import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useCodeRequest } from '../hooks/useSignIn';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { SignInRoutes } from '../types/navigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<SignInRoutes>();

/** `knownEmail` is the address of a user who signs in again after losing the auth session. */
export function SignInNavigator({ knownEmail }: { knownEmail?: string }) {
  const codeRequest = useCodeRequest();
  const firstRouteName = knownEmail ? 'Email' : 'Welcome';
  return (
    <Stack.Navigator
      initialRouteName={codeRequest ? 'Code' : firstRouteName}
      screenOptions={STACK_SCREEN_OPTIONS}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} initialParams={{ email: knownEmail }} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
