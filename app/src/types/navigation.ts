import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = {
  Welcome: undefined;
  Email: { email?: string } | undefined;
  Code: undefined;
};

export type RegistrationRoutes = {
  Registration: undefined;
  PrivacyNotice: undefined;
};

/** Open to every registered inspector, whatever their status. */
type AccountRoutes = {
  EditIban: undefined;
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
};

export type PendingRoutes = AccountRoutes & {
  Pending: undefined;
  EditApplication: undefined;
};

export type InspectorTabRoutes = {
  /** `declinedOfferId` asks for the optional reason. */
  Offers: { declinedOfferId?: string } | undefined;
  MyJobs: undefined;
  Earnings: undefined;
  Profile: undefined;
};

export type InspectorRoutes = AccountRoutes & {
  InspectorTabs: NavigatorScreenParams<InspectorTabRoutes> | undefined;
  OfferDetail: { offerId: string };
  JobDetail: { assignmentId: string };
  /** Opens at `questionId`, or else at the section that was open last. */
  FormFill: { assignmentId: string; questionId?: string };
  SubmitCheck: { assignmentId: string };
  SubmitConfirmation: { assignmentId: string };
  SubmittedAnswers: { assignmentId: string };
  EditPersonalDetails: undefined;
  EditExpertise: undefined;
  EditWorkArea: undefined;
};

export type AdminTabRoutes = {
  Jobs: undefined;
  Review: undefined;
  Inspectors: undefined;
  /** `inspectorId` limits every list to one inspector. */
  Payouts: { inspectorId?: string } | undefined;
  Settings: undefined;
};

export type AdminRoutes = {
  AdminTabs: NavigatorScreenParams<AdminTabRoutes> | undefined;
  JobCreate: { sourceJobId: string } | undefined;
  JobEdit: { jobId: string };
  AdminJobDetail: { jobId: string };
  JobImport: { sourceJobId: string } | undefined;
  SubmissionReview: { assignmentId: string };
  ClientReport: undefined;
  InspectorDetail: { inspectorId: string };
  Companies: undefined;
  Templates: undefined;
  TemplateEditor: { templateId: string };
  TemplatePreview: { templateId: string };
};

/** One flow is mounted at a time, and a route name means the same screen in each of them. */
export type StackRoutes = SignInRoutes &
  RegistrationRoutes &
  PendingRoutes &
  InspectorRoutes &
  AdminRoutes;

type TabRoutes = InspectorTabRoutes & AdminTabRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}
