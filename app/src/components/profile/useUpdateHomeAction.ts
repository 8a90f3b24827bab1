import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '../../contexts/ServicesContext';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useRequestPosition } from '../../hooks/usePosition';
import { useDescribePositionError } from '../location/useDescribePositionError';
import { type ButtonProps, showToast } from '../ui';

/** Returns the button that saves the current position as the inspector's home. */
export function useUpdateHomeAction(): ButtonProps {
  const { t } = useTranslation();
  const { api } = useUserServices();
  const isOnline = useConnectionStatus() === 'online';
  const describeError = useDescribePositionError();
  const { mutateAsync: requestPosition } = useRequestPosition();
  const update = useMutation({
    mutationFn: async () => api.call('updateProfile', { home: await requestPosition() }),
    onSuccess: () => showToast({ message: t('profile.locationUpdated') }),
    onError: (error) => showToast({ tone: 'danger', ...describeError(error) }),
  });
  return {
    label: t('profile.updateLocation'),
    isLoading: update.isPending,
    isDisabled: !isOnline,
    onPress: update.mutate,
  };
}
