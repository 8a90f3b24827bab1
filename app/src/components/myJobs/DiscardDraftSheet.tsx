import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { ConfirmSheet } from '../ui';

interface DiscardDraftSheetProps {
  assignmentId: string;
  onDiscarded: () => void;
  onClose: () => void;
}

export function DiscardDraftSheet({ assignmentId, onDiscarded, onClose }: DiscardDraftSheetProps) {
  const { t } = useTranslation();
  const { fieldwork } = useUserServices();
  const discard = useMutation({
    mutationFn: () => fieldwork.discardWork(assignmentId),
    onSuccess: onDiscarded,
  });
  return (
    <ConfirmSheet
      title={t('myJobs.discard.title')}
      message={t('myJobs.discard.message')}
      error={discard.isError ? t('errors.unexpected') : null}
      confirm={{
        label: t('common.delete'),
        variant: 'danger',
        isLoading: discard.isPending,
        onPress: () => discard.mutate(),
      }}
      onClose={onClose}
    />
  );
}
