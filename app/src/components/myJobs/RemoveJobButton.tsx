import { UNSUBMITTED_STATUSES } from '@orada/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getActiveDelivery } from '../../services/myJobs/deliveries';
import type { Work } from '../../types/fieldwork';
import { Button, showToast } from '../ui';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { ReleaseSheet } from './ReleaseSheet';

interface RemoveJobButtonProps {
  work: Work;
  onRemoved: () => void;
}

function getRemovalType(work: Work) {
  const { status } = work.assignment;
  if (status === 'cancelled') return 'discard';
  return UNSUBMITTED_STATUSES.includes(status) && !getActiveDelivery(work) ? 'release' : null;
}

/** Releases an unsubmitted job, or discards the draft of a cancelled one. */
export function RemoveJobButton({ work, onRemoved }: RemoveJobButtonProps) {
  const { t } = useTranslation();
  const removalType = getRemovalType(work);
  const [openSheet, setOpenSheet] = useState<typeof removalType>(null);
  const closeSheet = () => setOpenSheet(null);

  function completeRemoval(message: string) {
    closeSheet();
    showToast({ message });
    onRemoved();
  }

  return (
    <>
      {removalType && (
        <Button
          variant="dangerLink"
          label={t(`myJobs.${removalType}.action`)}
          onPress={() => setOpenSheet(removalType)}
        />
      )}
      {openSheet === 'release' && (
        <ReleaseSheet
          work={work}
          onReleased={() => completeRemoval(t('myJobs.release.done'))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discard' && (
        <DiscardDraftSheet
          assignmentId={work.assignment.id}
          onDiscarded={() => completeRemoval(t('myJobs.discard.done'))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
