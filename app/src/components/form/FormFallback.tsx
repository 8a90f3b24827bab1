import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useWork } from '../../hooks/useFieldwork';
import { useResetDamagedDraft } from '../../hooks/useOpenDraft';
import { QueryFallback } from '../common/QueryFallback';
import { ConfirmSheet, StateMessage } from '../ui';
import { FormSkeleton } from './FormSkeleton';

function DamagedDraftMessage({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const resetDraft = useResetDamagedDraft(assignmentId);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  return (
    <>
      <StateMessage
        icon={FileX}
        tone="danger"
        title={t('form.unavailable.damagedTitle')}
        message={t('form.unavailable.damagedMessage')}
        action={{ label: t('form.unavailable.reset'), onPress: () => setIsWarningOpen(true) }}
      />
      {isWarningOpen && (
        <ConfirmSheet
          title={t('form.unavailable.resetTitle')}
          message={t('form.unavailable.resetMessage')}
          error={resetDraft.isError ? t('errors.storageMessage') : null}
          confirm={{
            label: t('common.delete'),
            variant: 'danger',
            isLoading: resetDraft.isPending,
            onPress: resetDraft.mutate,
          }}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}

/** What the form screen shows while the template or the draft is not available. */
export function FormFallback({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const { fieldwork } = useUserServices();
  const work = useWork(assignmentId);
  const connectionStatus = useConnectionStatus();
  const retryLabel = t('common.retry');

  if (work?.formStatus === 'damaged') return <DamagedDraftMessage assignmentId={assignmentId} />;
  if (work?.formStatus === 'read_failed') {
    return (
      <StateMessage
        icon={HardDrive}
        tone="danger"
        title={t('form.unavailable.readFailedTitle')}
        message={t('errors.storageMessage')}
        action={{ label: retryLabel, onPress: () => void fieldwork.retryStorage() }}
      />
    );
  }
  const hasDownloadFailed = connectionStatus === 'online' && work?.hasDownloadFailed;
  if (connectionStatus === 'offline' || hasDownloadFailed) {
    return (
      <StateMessage
        icon={CloudDownload}
        tone={hasDownloadFailed ? 'danger' : 'neutral'}
        title={t(
          hasDownloadFailed
            ? 'form.unavailable.downloadFailedTitle'
            : 'form.unavailable.downloadTitle',
        )}
        message={t('form.unavailable.downloadMessage')}
        action={{ label: retryLabel, onPress: () => void fieldwork.refreshAssignments() }}
      />
    );
  }
  // It shows the skeleton, or asks a signed-out user to sign in.
  return (
    <QueryFallback
      query={{ isError: false, refetch: fieldwork.refreshAssignments }}
      skeleton={<FormSkeleton />}
    />
  );
}
