import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices, useUserServices } from '../../contexts/ServicesContext';
import { useConnectionStatus } from '../../hooks/useConnection';
import { canSendManually, getRefusal } from '../../services/myJobs/deliveries';
import type { Work } from '../../types/fieldwork';
import { type ButtonProps, showToast } from '../ui';

/** Returns the button that gets a waiting or refused form to the server, if one can help. */
export function useSendAction(work: Work | undefined): ButtonProps | undefined {
  const { t } = useTranslation();
  const { session } = useServices();
  const { fieldwork } = useUserServices();
  const connectionStatus = useConnectionStatus();
  const isRefused = getRefusal(work) !== null;

  function reportUnsentWork(assignmentId: string) {
    const delivery = fieldwork.store.getState().workById[assignmentId]?.delivery;
    if (connectionStatus === 'offline' || delivery?.status === 'queued') {
      showToast({ tone: 'primary', message: t('myJobs.delivery.stillWaiting') });
    }
  }
  const send = useMutation({
    mutationFn: (assignmentId: string) =>
      isRefused ? fieldwork.retrySubmission(assignmentId) : fieldwork.sendNow(),
    onSuccess: (_, assignmentId) => reportUnsentWork(assignmentId),
    onError: () => showToast({ tone: 'danger', message: t('errors.unexpected') }),
  });

  if (!work || !canSendManually(work)) return undefined;
  if (connectionStatus === 'signed_out') {
    return { label: t('connection.signIn'), onPress: () => session.setReauthenticating(true) };
  }
  return {
    label: t(isRefused ? 'myJobs.actions.sendAgain' : 'myJobs.actions.sendNow'),
    // A list can reuse this component for another job during the request.
    isLoading: send.isPending && send.variables === work.assignment.id,
    onPress: () => send.mutate(work.assignment.id),
  };
}
