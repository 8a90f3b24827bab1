import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileUp from 'lucide-react-native/icons/file-up';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBulkSend } from '../../hooks/useJobMutations';
import type { JobImport } from '../../services/jobs/JobImport';
import type { ScreenProps } from '../../types/navigation';
import { SendProgress } from '../adminJobs/SendProgress';
import { BatchProgress } from '../common/BatchProgress';
import { SubmitFooter } from '../common/SubmitFooter';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { Button, Card, ConfirmSheet, Screen, ScreenHeader, StateMessage, Text } from '../ui';

const PHASE_STYLES = {
  creating: { icon: FileUp, tone: 'primary' },
  created: { icon: CircleCheck, tone: 'success' },
  sending: { icon: Send, tone: 'primary' },
  finished: { icon: CircleCheck, tone: 'success' },
  interrupted: { icon: CirclePause, tone: 'warning' },
} as const;
type Phase = keyof typeof PHASE_STYLES;

const PHASES_BY_SEND_STATUS = {
  idle: 'created',
  pending: 'sending',
  success: 'finished',
  error: 'interrupted',
} as const;

interface ImportProgressProps {
  jobImport: JobImport;
  /** The mutation that runs `jobImport`. */
  creation: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error'>;
  onResume: () => void;
  onReturnToForm: () => void;
}

/** The screen after the confirmation: the jobs are created, and then their offers can be sent. */
export function ImportProgress({
  jobImport,
  creation,
  onResume,
  onReturnToForm,
}: ImportProgressProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'JobImport'>['navigation']>();
  const { importedCount, createdCount, unsentJobIds } = useStore(jobImport.store);
  const { offerSend, mutation: sending, startOrResume } = useBulkSend(() => unsentJobIds);
  const [phaseToStop, setPhaseToStop] = useState<Phase | null>(null);
  const leaveImport = () => navigation.popTo('AdminTabs', { screen: 'Jobs' });

  function getPhase(): Phase {
    if (!creation.isSuccess) return creation.error ? 'interrupted' : 'creating';
    return unsentJobIds.length === 0 ? 'finished' : PHASES_BY_SEND_STATUS[sending.status];
  }
  const phase = getPhase();
  const isRunning = phase === 'creating' || phase === 'sending';
  const title = t(`jobImport.phases.${phase}.title`);
  useAnnouncement(title);

  function goBack() {
    if (creation.error) onReturnToForm();
    else if (isRunning) setPhaseToStop(phase);
    else leaveImport();
  }

  function renderFooter() {
    if (phase === 'finished') return <Button label={t('common.done')} onPress={leaveImport} />;
    if (!creation.isSuccess) {
      const label = creation.error ? t('adminJobs.bulkSend.resume') : title;
      return <SubmitFooter mutation={creation} primary={{ label, onPress: onResume }} />;
    }
    const label = t(sending.isError ? 'adminJobs.bulkSend.resume' : 'adminJobs.actions.send');
    return (
      <SubmitFooter
        mutation={sending}
        secondary={
          sending.isPending ? undefined : { label: t('jobImport.later'), onPress: leaveImport }
        }
        primary={{ label, onPress: startOrResume }}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('jobImport.title')} onBack={goBack} />}
      footer={renderFooter()}
    >
      <StateMessage
        isInline
        title={title}
        message={t(`jobImport.phases.${phase}.message`)}
        {...PHASE_STYLES[phase]}
      />
      <Card>
        <BatchProgress
          label={t('jobImport.progressLabel')}
          doneCount={importedCount}
          totalCount={jobImport.branches.length}
        />
        {importedCount > createdCount && (
          <Text variant="caption" color="textMuted">
            {t('jobImport.existing', { count: importedCount - createdCount })}
          </Text>
        )}
      </Card>
      {offerSend && (
        <Card>
          <SendProgress offerSend={offerSend} />
        </Card>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={false} onStepBack={goBack} />
      {isRunning && phaseToStop === phase && (
        <ConfirmSheet
          title={t('jobImport.stop.title')}
          message={t(creation.isSuccess ? 'jobImport.stop.sending' : 'jobImport.stop.creating')}
          dismissLabel={t('jobImport.stop.dismiss')}
          confirm={{ label: t('jobImport.stop.confirm'), variant: 'danger', onPress: leaveImport }}
          onClose={() => setPhaseToStop(null)}
        />
      )}
    </Screen>
  );
}
