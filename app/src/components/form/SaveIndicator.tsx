import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useDisplayedSaveState } from '../../hooks/useOpenDraft';
import type { SaveState } from '../../types/fieldwork';
import { Badge, type BadgeProps, Banner } from '../ui';

const SAVE_STATE_STYLES: Record<SaveState, Omit<BadgeProps, 'label'>> = {
  saved: { icon: Check, tone: 'success' },
  saving: { icon: Ellipsis, tone: 'neutral' },
  error: { icon: CircleAlert, tone: 'danger' },
};

export function SaveIndicator({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const saveState = useDisplayedSaveState(assignmentId);
  return <Badge label={t(`form.save.${saveState}`)} {...SAVE_STATE_STYLES[saveState]} />;
}

/** Renders nothing unless a save has failed. */
export function SaveErrorBanner({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const { fieldwork } = useUserServices();
  if (useDisplayedSaveState(assignmentId) !== 'error') return null;
  return (
    <Banner
      tone="danger"
      message={t('form.save.errorMessage')}
      actions={[{ label: t('common.retry'), onPress: () => void fieldwork.retryStorage() }]}
    />
  );
}
