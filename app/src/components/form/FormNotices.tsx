import { useTranslation } from 'react-i18next';

import { useFieldworkState } from '../../hooks/useFieldwork';
import { useDisplayedSaveState } from '../../hooks/useOpenDraft';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { RefusalNotice } from '../myJobs/RefusalNotice';
import { ReturnNotice, type ReturnNoticeProps } from './ReturnNotice';

/** The banners above the questions: the connection, a refused submission and a return. */
export function FormNotices(props: ReturnNoticeProps) {
  const { id, status } = props.assignment;
  const { t } = useTranslation();
  const hasSaveFailed = useDisplayedSaveState(id) === 'error';
  const isReadyOffline = useFieldworkState((state) => state.workById[id]?.isReadyOffline);
  const delivery = useFieldworkState((state) => state.workById[id]?.delivery);
  return (
    <>
      <ConnectionBanner
        offlineMessage={isReadyOffline && !hasSaveFailed ? t('form.save.offline') : undefined}
      />
      {delivery?.status === 'refused' && <RefusalNotice refusal={delivery.refusal} />}
      {status === 'returned' && <ReturnNotice {...props} />}
    </>
  );
}
