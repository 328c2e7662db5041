import { useQuery } from '@tanstack/react-query';

import { useProfile } from '@/api/profile';
import { queryKeys } from '@/api/queryKeys';
import { useAdapters } from '@/shared/hooks/useAdapters';

/**
 * Reminders are on when the account has a time and this phone allows notifications. The permission
 * is a query so that all callers share it, and is read again on return from the phone's settings.
 */
export function useReminderStatus() {
  const { notifications } = useAdapters();
  const { reminderTime } = useProfile();
  const { data: hasPermission, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });

  return {
    reminderTime,
    hasPermission,
    isLoaded: hasPermission !== undefined,
    isOn: reminderTime !== null && hasPermission === true,
    refreshPermission: refetch,
  };
}
