import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../../components/common/ConnectionBanner';
import { DocumentFallbackScreen } from '../../../components/common/DocumentFallbackScreen';
import {
  type ConfirmedDecision,
  DecisionActions,
} from '../../../components/inspectors/DecisionActions';
import {
  ReinstateSheet,
  RejectApplicationSheet,
  SuspendSheet,
} from '../../../components/inspectors/DecisionSheets';
import { InspectorDetails } from '../../../components/inspectors/InspectorDetails';
import { useApproveApplications } from '../../../components/inspectors/useApproveApplications';
import { ListSkeleton, Screen, ScreenHeader, showToast } from '../../../components/ui';
import { useUserById } from '../../../hooks/useInspectors';
import type { ScreenProps } from '../../../types/navigation';

const DECISION_SHEETS = {
  reject: RejectApplicationSheet,
  suspend: SuspendSheet,
  reinstate: ReinstateSheet,
};

export function InspectorDetailScreen({ navigation, route }: ScreenProps<'InspectorDetail'>) {
  const { t } = useTranslation();
  const userQuery = useUserById(route.params.inspectorId);
  const [decision, setDecision] = useState<ConfirmedDecision | null>(null);
  const goBack = () => navigation.goBack();
  const { approveApplications, isApproving } = useApproveApplications(goBack);
  const user = userQuery.data;

  if (user?.role !== 'inspector' || user.deletionStartedAt !== null) {
    return (
      <DocumentFallbackScreen
        title={t('inspectors.detail.inspectorTitle')}
        query={userQuery}
        skeleton={<ListSkeleton lineCount={2} />}
        missingState={{
          icon: UserRoundX,
          title: t('common.deletedAccount'),
          message: t('inspectors.detail.deletedMessage'),
        }}
      />
    );
  }

  function completeDecision(completedDecision: ConfirmedDecision) {
    setDecision(null);
    showToast({ message: t(`inspectors.${completedDecision}.done`) });
    // A suspension stays here, where the jobs to unassign are listed.
    if (completedDecision === 'reject') goBack();
  }

  const isApplication = user.status === 'pending' || user.status === 'rejected';
  const DecisionSheet = decision && DECISION_SHEETS[decision];
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(
            isApplication
              ? 'inspectors.detail.applicationTitle'
              : 'inspectors.detail.inspectorTitle',
          )}
          onBack={goBack}
        />
      }
      footer={
        user.status !== 'rejected' && (
          <DecisionActions
            status={user.status}
            isApproving={isApproving}
            onApprove={() => approveApplications([user.id])}
            onOpenSheet={setDecision}
          />
        )
      }
    >
      <ConnectionBanner query={userQuery} />
      <InspectorDetails inspector={user} />
      {DecisionSheet && (
        <DecisionSheet
          inspector={user}
          onDecided={() => completeDecision(decision)}
          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
}
