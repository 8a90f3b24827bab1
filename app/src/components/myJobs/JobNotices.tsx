import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { formatRefusal } from '../../i18n/deliveryTexts';
import { findPhotoRefusal, getRefusal, isDeliveryPending } from '../../services/myJobs/deliveries';
import { hasMissedWindow, isFormDue, type JobEntry } from '../../services/myJobs/jobGroups';
import type { Work } from '../../types/fieldwork';
import { Banner } from '../ui';
import { CancellationNotice } from './CancellationNotice';
import { RefusalNotice } from './RefusalNotice';

function DeliveryNotices({ work }: { work: Work }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isSignedOut = useConnectionStatus() === 'signed_out';
  const { assignment, delivery, hasUnsentEdits } = work;
  const refusal = getRefusal(work);
  const photoRefusal = findPhotoRefusal(work);
  return (
    <>
      {refusal && <RefusalNotice refusal={refusal} />}
      {isDeliveryPending(delivery) && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          message={t(isSignedOut ? 'myJobs.delivery.signInDeadline' : 'myJobs.delivery.deadline', {
            time: formatDateTime(delivery.expiresAt, 'inline'),
          })}
        />
      )}
      {photoRefusal && (
        <Banner
          tone="danger"
          title={t('myJobs.delivery.photoRefused')}
          message={formatRefusal(t, photoRefusal)}
        />
      )}
      {assignment.status === 'submitted' && hasUnsentEdits && (
        <Banner message={t('refusals.form_already_received')} />
      )}
    </>
  );
}

function FormNotices({ work, now }: { work: Work; now: number }) {
  const { t } = useTranslation();
  const { assignment } = work;
  const { status, reviewNote } = assignment;
  return (
    <>
      {status === 'returned' && reviewNote ? (
        <Banner tone="warning" icon={Undo2} title={t('myJobs.returned')} message={reviewNote} />
      ) : null}
      {hasMissedWindow({ assignment, work }, now) && (
        <Banner tone="warning" icon={CalendarX} message={t('myJobs.windowEnded')} />
      )}
      {work.hasDownloadFailed && (
        <Banner icon={CloudDownload} message={t('myJobs.downloadFailed')} />
      )}
    </>
  );
}

/** Everything about a job that the inspector must know or act on. */
export function JobNotices({ entry, now }: { entry: JobEntry; now: number }) {
  const { assignment, work } = entry;
  if (assignment.status === 'cancelled') return <CancellationNotice assignment={assignment} />;
  if (!work) return null;
  return (
    <>
      <DeliveryNotices work={work} />
      {isFormDue(entry) && <FormNotices work={work} now={now} />}
    </>
  );
}
