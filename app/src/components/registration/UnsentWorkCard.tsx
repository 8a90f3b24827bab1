import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useUnsentWork } from '../../hooks/useUnsentWork';
import { UnsentWorkList } from '../common/UnsentWorkList';
import { Button, Card, Column, Text } from '../ui';

/** What a suspended inspector's phone still holds. Renders nothing once all of it is sent. */
export function UnsentWorkCard() {
  const { t } = useTranslation();
  const { fieldwork } = useUserServices();
  const unsentWork = useUnsentWork();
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
        <Button
          variant="secondary"
          label={t('registration.suspended.sendNow')}
          isLoading={delivery.isPending}
          onPress={delivery.mutate}
        />
      )}
    </Card>
  );
}
