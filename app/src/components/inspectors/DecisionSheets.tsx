import type { Inspector } from '@orada/domain';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useInspectorDecision, useUnfinishedAssignments } from '../../hooks/useInspectors';
import { ReasonSheet } from '../common/ReasonSheet';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { Banner } from '../ui';

const CALLABLE_NAMES = { reject: 'rejectApplication', suspend: 'suspendInspector' } as const;

interface DecisionSheetProps {
  inspector: Inspector;
  onDecided: () => void;
  onClose: () => void;
}

function DecisionReasonSheet({
  decision,
  inspector,
  onDecided,
  ...sheetProps
}: PropsWithChildren<DecisionSheetProps & { decision: keyof typeof CALLABLE_NAMES }>) {
  const { t } = useTranslation();
  const mutation = useInspectorDecision(CALLABLE_NAMES[decision]);
  return (
    <ReasonSheet
      title={t(`inspectors.${decision}.title`)}
      message={t(`inspectors.${decision}.message`, { name: inspector.fullName })}
      fieldLabel={t('registration.reason')}
      fieldHint={t('inspectors.reasonHint')}
      confirmLabel={t(`inspectors.${decision}.confirm`)}
      isDestructive
      mutation={mutation}
      onConfirm={(reason) =>
        mutation.mutate({ inspectorId: inspector.id, reason }, { onSuccess: onDecided })
      }
      {...sheetProps}
    />
  );
}

export function RejectApplicationSheet(props: DecisionSheetProps) {
  return <DecisionReasonSheet decision="reject" {...props} />;
}

export function SuspendSheet(props: DecisionSheetProps) {
  const { t } = useTranslation();
  const unfinishedCount = useUnfinishedAssignments(props.inspector.id).data?.length ?? 0;
  return (
    <DecisionReasonSheet decision="suspend" {...props}>
      {unfinishedCount > 0 && (
        <Banner
          tone="warning"
          message={t('inspectors.suspend.unfinishedWarning', { count: unfinishedCount })}
        />
      )}
    </DecisionReasonSheet>
  );
}

export function ReinstateSheet({ inspector, onDecided, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const mutation = useInspectorDecision('reinstateInspector');
  return (
    <ServerActionSheet
      title={t('inspectors.reinstate.title')}
      message={t('inspectors.reinstate.message', { name: inspector.fullName })}
      confirmLabel={t('inspectors.reinstate.confirm')}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ inspectorId: inspector.id }, { onSuccess: onDecided })}
      onClose={onClose}
    />
  );
}
