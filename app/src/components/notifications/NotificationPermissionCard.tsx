import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/useNotifications';
import { Banner } from '../ui';

/** Asks for the permission, with the reason. Renders nothing once it is granted. */
export function NotificationPermissionCard() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      tone="primary"
      icon={Bell}
      title={t('notifications.permissionTitle')}
      message={t('notifications.permissionMessage')}
      actions={[{ label: t('notifications.allow'), onPress: requestPermission }]}
    />
  );
}
