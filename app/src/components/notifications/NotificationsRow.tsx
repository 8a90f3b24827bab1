import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useInspector } from '../../hooks/useAccount';
import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNotificationPermission, useUpdateNotifyEnabled } from '../../hooks/useNotifications';
import { showToast, SwitchRow } from '../ui';

/** Is on only when both the account's preference and the system permission are. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const { notifyEnabled } = useInspector();
  const { permission, requestPermission } = useNotificationPermission();
  const update = useUpdateNotifyEnabled();
  const offlineReason = useOfflineReason();
  const getErrorMessage = useErrorMessage();
  const isEnabled = update.isPending ? update.variables : notifyEnabled;
  const blockedHint = permission === 'denied' ? t('notifications.blockedHint') : undefined;

  function setEnabled(value: boolean) {
    if (value && permission !== 'granted') requestPermission();
    update.mutate(value, {
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    });
  }

  return (
    <SwitchRow
      icon={Bell}
      label={t('notifications.label')}
      hint={offlineReason ?? blockedHint}
      value={isEnabled && (permission === undefined || permission === 'granted')}
      isDisabled={offlineReason !== null}
      onChange={setEnabled}
    />
  );
}
