import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useConnectionStatus } from '../../hooks/useConnection';
import { ListSkeleton, StateMessage } from '../ui';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError'> & { refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
}

/** What a screen shows while its query has no data: loading, offline, signed out or failed. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  const { session } = useServices();
  const status = useConnectionStatus();
  const retryAction = { label: t('common.retry'), onPress: () => void query.refetch() };

  if (status === 'signed_out') {
    return (
      <StateMessage
        icon={LogIn}
        title={t('connection.signedOutTitle')}
        message={t('connection.sessionLost')}
        action={{ label: t('connection.signIn'), onPress: () => session.setReauthenticating(true) }}
      />
    );
  }
  if (status === 'offline') {
    return (
      <StateMessage
        icon={WifiOff}
        tone="neutral"
        title={t('connection.offlineTitle')}
        message={t('connection.offlineMessage')}
        action={retryAction}
      />
    );
  }
  if (!query.isError) return skeleton;
  return (
    <StateMessage
      icon={CloudOff}
      tone="danger"
      title={t('connection.loadFailedTitle')}
      message={t('errors.unreachable')}
      action={retryAction}
    />
  );
}
