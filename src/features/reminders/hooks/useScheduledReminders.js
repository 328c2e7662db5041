import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCachedCheckInDate } from '@/api/checkIns';
import { queryKeys } from '@/api/queryKeys';
import { useCachedOpenAssignments } from '@/api/taskAssignments';
import { useTodayQuery } from '@/api/today';
import { useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { useTranslation } from '@/shared/i18n';

import { listReminders } from '../utils/listReminders';
import { useReminderStatus } from './useReminderStatus';

function isActiveAthlete(profile) {
  return profile?.membership?.state === 'active' && profile.membership.role === 'athlete';
}

/** Keeps the phone's scheduled notifications equal to what the cache and the queue call for. */
export function useScheduledReminders() {
  const translator = useTranslation();
  const { notifications } = useAdapters();
  const toast = useToast();
  const queryClient = useQueryClient();
  const { reminderTime, isLoaded, isOn } = useReminderStatus();
  // Refreshes the two caches below on every tab, not only while Today is shown.
  useTodayQuery({ enabled: isOn, refetchInterval: false });
  const checkInDate = useCachedCheckInDate();
  const assignments = useCachedOpenAssignments();

  function showFailure() {
    toast.showError(translator.t('reminders.schedulingFailed'));
  }

  function scheduleReminders() {
    if (isLoaded) {
      const state = { reminderTime, checkInDate, assignments: assignments ?? [], now: new Date() };
      const reminders = isOn ? listReminders(state, translator) : [];
      notifications.replaceReminders(reminders, translator.t('reminders.title')).catch(showFailure);
    }
  }

  const onInputChange = useEffectEvent(scheduleReminders);
  useEffect(() => {
    onInputChange();
  }, [isLoaded, isOn, reminderTime, checkInDate, assignments, translator]);
  // Extends the series of days, and follows a change of time zone.
  useOnForeground(scheduleReminders);

  useEffect(
    () => () => {
      // Android also unmounts the app when the user backs out of it, and reminders must outlive that.
      if (!isActiveAthlete(queryClient.getQueryData(queryKeys.profile))) {
        notifications.clearReminders().catch(console.warn);
      }
    },
    [notifications, queryClient],
  );
}
