import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';

interface ConnectionBannerProps {
  /** The query whose cached data the screen shows. */
  query?: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'> & { refetch: () => Promise<unknown> };
  /** Follows "Offline." in place of the time of the last update. */
  offlineMessage?: string;
}

/** Says why the data on a screen may be out of date. Renders nothing while it is current. */
export function ConnectionBanner({ query, offlineMessage }: ConnectionBannerProps) {
  const { t } = useTranslation();
  const { session } = useServices();
  const { formatDateTime } = useFormatters();
  const status = useConnectionStatus();
  // Without data, QueryFallback explains the state.
  if (query?.dataUpdatedAt === 0) return null;

  const updateText = query
    ? t('connection.updated', { time: formatDateTime(query.dataUpdatedAt, 'inline') })
    : '';
  if (status === 'signed_out') {
    return (
      <Banner
        tone="warning"
        icon={LogIn}
        message={t('connection.sessionLost')}
        actions={[
          { label: t('connection.signIn'), onPress: () => session.setReauthenticating(true) },
        ]}
      />
    );
  }
  if (status === 'offline') {
    const message = `${t('connection.offline')} ${offlineMessage ?? updateText}`;
    return <Banner icon={WifiOff} message={message.trim()} />;
  }
  if (!query?.isError) return null;
  return (
    <Banner
      icon={CloudOff}
      message={`${t('connection.notRefreshed')} ${updateText}`}
      actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
    />
  );
}
