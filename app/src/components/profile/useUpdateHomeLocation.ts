import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useRequestPosition } from '../../hooks/usePosition';
import { PositionError } from '../../services/location/readPosition';
import { showToast } from '../ui';

/** Saves the current position as the inspector's home, and shows the outcome in a toast. */
export function useUpdateHomeLocation() {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const openSettings = useOpenSettings();
  const { mutateAsync: requestPosition } = useRequestPosition();

  function showError(error: Error) {
    const reason = error instanceof PositionError ? error.reason : null;
    const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
    showToast({
      tone: 'danger',
      message: reason ? t(`submitCheck.positionFailures.${reason}`) : getErrorMessage(error),
      action: reason === 'permission_denied' ? settingsAction : undefined,
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async () => api.call('updateProfile', { home: await requestPosition() }),
    onSuccess: () => showToast({ message: t('profile.locationUpdated') }),
    onError: showError,
  });
  return { updateHomeLocation: () => mutate(), isUpdating: isPending };
}
