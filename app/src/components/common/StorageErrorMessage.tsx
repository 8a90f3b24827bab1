import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../ui';

/** The state of a screen whose data on this phone cannot be read. */
export function StorageErrorMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={HardDrive}
      tone="danger"
      title={t('errors.storageTitle')}
      message={t('errors.storageMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
