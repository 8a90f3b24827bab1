import { RELEASE_REASONS, type ReleaseReason } from '@orada/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReleaseJob } from '../../hooks/useAssignments';
import type { Work } from '../../types/fieldwork';
import { ServerActionSheet } from '../common/ServerActionSheet';
import { ChoiceRow, Column } from '../ui';

interface ReleaseSheetProps {
  work: Work;
  onReleased: () => void;
  onClose: () => void;
}

export function ReleaseSheet({ work, onReleased, onClose }: ReleaseSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReleaseReason | null>(null);
  const release = useReleaseJob(work.assignment.id, onReleased);
  return (
    <ServerActionSheet
      title={t('myJobs.release.title')}
      message={t(work.hasUnsentEdits ? 'myJobs.release.draftMessage' : 'myJobs.release.message')}
      confirmLabel={t('myJobs.release.confirm')}
      isDestructive
      disabledReason={reason ? null : t('myJobs.release.reasonRequired')}
      mutation={release}
      onConfirm={() => reason && release.mutate(reason)}
      onClose={onClose}
    >
      <Column gap="sm" role="radiogroup">
        {RELEASE_REASONS.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            label={t(`catalogue.releaseReason.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
    </ServerActionSheet>
  );
}
