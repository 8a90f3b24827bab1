import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FormFillScreen } from '../screens/form/FormFillScreen';
import { SubmitCheckScreen } from '../screens/form/SubmitCheckScreen';
import { SubmitConfirmationScreen } from '../screens/form/SubmitConfirmationScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { SubmittedAnswersScreen } from '../screens/jobs/SubmittedAnswersScreen';
import { OfferDetailScreen } from '../screens/offers/OfferDetailScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditExpertiseScreen } from '../screens/profile/EditExpertiseScreen';
import { EditIbanScreen } from '../screens/profile/EditIbanScreen';
import { EditPersonalDetailsScreen } from '../screens/profile/EditPersonalDetailsScreen';
import { EditWorkAreaScreen } from '../screens/profile/EditWorkAreaScreen';
import { PrivacyNoticeScreen } from '../screens/profile/PrivacyNoticeScreen';
import type { InspectorRoutes } from '../types/navigation';
import { InspectorTabs } from './InspectorTabs';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<InspectorRoutes>();

export function InspectorNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="InspectorTabs" component={InspectorTabs} />
      <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen name="FormFill" component={FormFillScreen} />
      <Stack.Screen name="SubmitCheck" component={SubmitCheckScreen} />
      <Stack.Screen name="SubmitConfirmation" component={SubmitConfirmationScreen} />
      <Stack.Screen name="SubmittedAnswers" component={SubmittedAnswersScreen} />
      <Stack.Screen name="EditPersonalDetails" component={EditPersonalDetailsScreen} />
      <Stack.Screen name="EditExpertise" component={EditExpertiseScreen} />
      <Stack.Screen name="EditWorkArea" component={EditWorkAreaScreen} />
      <Stack.Screen name="EditIban" component={EditIbanScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
