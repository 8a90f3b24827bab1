import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { InspectorDetailScreen } from '../screens/admin/inspectors/InspectorDetailScreen';
import { AdminJobDetailScreen } from '../screens/admin/jobs/AdminJobDetailScreen';
import { JobCreateScreen } from '../screens/admin/jobs/JobCreateScreen';
import { JobEditScreen } from '../screens/admin/jobs/JobEditScreen';
import { JobImportScreen } from '../screens/admin/jobs/JobImportScreen';
import { ClientReportScreen } from '../screens/admin/review/ClientReportScreen';
import { SubmissionReviewScreen } from '../screens/admin/review/SubmissionReviewScreen';
import { CompaniesScreen } from '../screens/admin/settings/CompaniesScreen';
import { TemplateEditorScreen } from '../screens/admin/templates/TemplateEditorScreen';
import { TemplatePreviewScreen } from '../screens/admin/templates/TemplatePreviewScreen';
import { TemplatesScreen } from '../screens/admin/templates/TemplatesScreen';
import type { AdminRoutes } from '../types/navigation';
import { AdminTabs } from './AdminTabs';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<AdminRoutes>();

export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="AdminTabs" component={AdminTabs} />
      <Stack.Screen name="JobCreate" component={JobCreateScreen} />
      <Stack.Screen name="JobEdit" component={JobEditScreen} />
      <Stack.Screen name="AdminJobDetail" component={AdminJobDetailScreen} />
      <Stack.Screen name="JobImport" component={JobImportScreen} />
      <Stack.Screen name="SubmissionReview" component={SubmissionReviewScreen} />
      <Stack.Screen name="ClientReport" component={ClientReportScreen} />
      <Stack.Screen name="InspectorDetail" component={InspectorDetailScreen} />
      <Stack.Screen name="Companies" component={CompaniesScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
    </Stack.Navigator>
  );
}
