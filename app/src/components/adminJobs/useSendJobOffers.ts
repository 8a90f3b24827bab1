import type { SendResult } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSendOffers } from '../../hooks/useJobMutations';
import { showToast } from '../ui';

/** Returns a function that sends a job's offers and reports the result, on whichever screen. */
export function useSendJobOffers(): (jobId: string) => Promise<void> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync: sendOffers } = useSendOffers();

  function showResult({ outcome, offerCount, skippedCount }: SendResult) {
    if (offerCount > 0) {
      showToast({ message: t('adminJobs.send.sent', { count: offerCount }) });
    } else if (outcome === 'sent') {
      const key = skippedCount > 0 ? 'adminJobs.send.allSkipped' : 'adminJobs.send.noMatch';
      showToast({ tone: 'danger', message: t(key) });
    } else {
      showToast({ tone: 'danger', message: t(`adminJobs.send.${outcome}`) });
    }
  }

  return async (jobId) => {
    try {
      (await sendOffers(jobId)).forEach(showResult);
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  };
}
