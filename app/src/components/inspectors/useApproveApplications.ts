import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useInspectorDecision } from '../../hooks/useInspectors';
import { showToast } from '../ui';

/** Approves applications without a confirmation, and shows the outcome in a toast. */
export function useApproveApplications(onApproved: () => void) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const approval = useInspectorDecision('approveApplication');

  function approveApplications(inspectorIds: string[]) {
    approval.mutate(
      { inspectorIds },
      {
        onSuccess: ({ approvedCount, skippedCount }) => {
          const sentences: string[] = [t('inspectors.approve.done', { count: approvedCount })];
          if (skippedCount > 0)
            sentences.push(t('inspectors.approve.skipped', { count: skippedCount }));
          showToast({ message: sentences.join(' ') });
          onApproved();
        },
        onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
      },
    );
  }

  return { approveApplications, isApproving: approval.isPending };
}
