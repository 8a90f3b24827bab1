import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen, StateMessage } from '../../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon={TriangleAlert}
        tone="warning"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ variant: 'primary', label: t('errors.crashAction'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
