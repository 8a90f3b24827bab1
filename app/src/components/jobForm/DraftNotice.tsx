import { useTranslation } from 'react-i18next';

import type { StoredDraft } from '../../hooks/useStoredDraft';
import { Banner } from '../ui';

interface DraftNoticeProps {
  storedDrafts: Pick<StoredDraft<unknown>, 'initialDraft' | 'hasSaveError'>[];
  /** Only the step on which the form opens says that it was restored. */
  isInitialStep: boolean;
}

export function DraftNotice({ storedDrafts, isInitialStep }: DraftNoticeProps) {
  const { t } = useTranslation();
  if (storedDrafts.some(({ hasSaveError }) => hasSaveError)) {
    return <Banner tone="warning" message={t('jobForm.draft.notSaved')} />;
  }
  if (isInitialStep && storedDrafts.some(({ initialDraft }) => initialDraft !== null)) {
    return <Banner tone="primary" message={t('jobForm.draft.restored')} />;
  }
  return null;
}
