import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useBulkSend } from '../../hooks/useJobMutations';
import { fetchSendableJobIds } from '../../services/queries/jobs';
import { SubmitFooter } from '../common/SubmitFooter';
import { Button, Sheet, Text } from '../ui';
import { SendProgress } from './SendProgress';

interface SendAllSheetProps {
  sendableCount: number;
  onClose: () => void;
}

/** Sends every job that has no active offers, such as those whose offers have expired. */
export function SendAllSheet({ sendableCount, onClose }: SendAllSheetProps) {
  const { t } = useTranslation();
  const { firebase, clock } = useServices();
  // The send itself lowers `sendableCount`.
  const [initialCount] = useState(sendableCount);
  const { offerSend, mutation, startOrResume } = useBulkSend(() =>
    fetchSendableJobIds(firebase.firestore, clock.now()),
  );
  const sendButton = {
    label: t(mutation.isError ? 'adminJobs.bulkSend.resume' : 'adminJobs.actions.send'),
    onPress: startOrResume,
  };

  return (
    <Sheet
      title={t('adminJobs.bulkSend.title', { count: initialCount })}
      footer={
        mutation.isSuccess ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <SubmitFooter mutation={mutation} primary={sendButton} />
        )
      }
      isBusy={mutation.isPending}
      onClose={onClose}
    >
      <Text color="textMuted">{t('adminJobs.bulkSend.message')}</Text>
      {offerSend && <SendProgress offerSend={offerSend} />}
    </Sheet>
  );
}
