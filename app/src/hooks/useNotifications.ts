import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, useUserServices } from '../contexts/ServicesContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

export function useNotificationPermission() {
  const { notificationCenter, systemSettings } = useServices();
  const queryClient = useQueryClient();
  // Always stale, so it is read again when the user returns from the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationCenter.getPermission(),
    staleTime: 0,
  });

  const { mutate: requestPermission } = useMutation({
    mutationFn: async () => {
      const nextPermission = await notificationCenter.requestPermission();
      queryClient.setQueryData(PERMISSION_QUERY_KEY, nextPermission);
      // After a refusal the system shows no prompt, and only its settings can grant permission.
      if (permission === 'denied' && nextPermission === 'denied') {
        await systemSettings.openAppSettings();
      }
    },
  });

  return { permission, requestPermission };
}

export function useUpdateNotifyEnabled() {
  const { account } = useUserServices();
  return useMutation({
    mutationFn: (notifyEnabled: boolean) => account.updatePreferences({ notifyEnabled }),
  });
}
