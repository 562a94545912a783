import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/services/device/DeviceContext';

/** Reads the permissions again on foreground, since Settings can change them. */
export function useNotificationPermission() {
  const { permissions } = useDevice();
  const query = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: async () => ({
      status: await permissions.getNotificationStatus(),
      canScheduleExactAlarms: await permissions.canScheduleExactAlarms(),
    }),
  });
  const { refetch } = query;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch]);

  return query;
}
