import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useOfflineReason } from '../../hooks/useConnection';
import { useUnsentWork } from '../../hooks/useUnsentWork';
import { UnsentWorkList } from '../common/UnsentWorkList';
import { ActionRow, Card, Column, Text } from '../ui';

/** What a suspended inspector's phone still holds. Renders nothing once all of it is sent. */
export function UnsentWorkCard() {
  const { t } = useTranslation();
  const { fieldwork } = useUserServices();
  const unsentWork = useUnsentWork();
  const offlineReason = useOfflineReason();
  const delivery = useMutation({ mutationFn: fieldwork.sendNow });
  if (!unsentWork) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" weight="bold">
          {t('registration.suspended.unsentTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('registration.suspended.unsentMessage')}
        </Text>
      </Column>
      <UnsentWorkList unsentWork={unsentWork} />
      {unsentWork.queuedFormCount + unsentWork.photoCount > 0 && (
        <ActionRow
          note={offlineReason}
          primary={{
            variant: 'secondary',
            label: t('myJobs.actions.sendNow'),
            isLoading: delivery.isPending,
            isDisabled: offlineReason !== null,
            onPress: delivery.mutate,
          }}
        />
      )}
    </Card>
  );
}
