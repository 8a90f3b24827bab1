import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { useOpenSettings } from '../../hooks/useOpenSettings';
import { PositionError } from '../../services/location/readPosition';
import { Banner } from '../ui';

/** Explains the `error` of `useRequestPosition`. Renders nothing while that is null. */
export function PositionErrorBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  if (!error) return null;

  const reason = error instanceof PositionError ? error.reason : 'no_fix';
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
  return (
    <Banner
      tone="danger"
      icon={LocateOff}
      message={t(`submitCheck.positionFailures.${reason}`)}
      actions={reason === 'permission_denied' ? [settingsAction] : []}
    />
  );
}
