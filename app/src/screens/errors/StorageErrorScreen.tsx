import { StorageErrorMessage } from '../../components/common/StorageErrorMessage';
import { Screen } from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';

export function StorageErrorScreen() {
  const services = useServices();
  return (
    <Screen>
      <StorageErrorMessage onRetry={() => void services.restore()} />
    </Screen>
  );
}
