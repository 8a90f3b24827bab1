import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { Screen, StateMessage } from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';

export function StorageErrorScreen() {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Screen>
      <StateMessage
        icon={HardDrive}
        tone="danger"
        title={t('errors.storageTitle')}
        message={t('errors.storageMessage')}
        action={{ label: t('common.retry'), onPress: () => void services.restore() }}
      />
    </Screen>
  );
}
