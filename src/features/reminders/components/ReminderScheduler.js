import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRegisterPushToken } from '@/api/pushToken';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useOnForeground } from '@/shared/hooks/useOnForeground';

import { useReminderStatus } from '../hooks/useReminderStatus';
import { useScheduledReminders } from '../hooks/useScheduledReminders';

function useReminderTaps() {
  const { notifications } = useAdapters();
  const navigation = useNavigation();

  // The tap that launched the app arrives while the navigator mounts, which would drop the action.
  const [lastTap, setLastTap] = useState(null);
  useEffect(() => notifications.subscribeToTaps(setLastTap), [notifications]);

  const openScreen = useEffectEvent(({ type, assignmentId }) => {
    if (type === 'checkIn') {
      navigation.navigate('CheckIn');
    } else if (type === 'task') {
      // `navigate` would replace an open task, and lose the comment typed there.
      navigation.push('TaskDetail', { assignmentId });
    }
  });
  useEffect(() => {
    if (lastTap) {
      openScreen(lastTap);
    }
  }, [lastTap]);
}

/** Local reminders work without the token, so a failure is not shown; the next foreground retries. */
function usePushTokenRegistration() {
  const { notifications } = useAdapters();
  const { isOn } = useReminderStatus();
  const { mutate: registerPushToken, isError } = useRegisterPushToken(notifications.getPushToken);

  useEffect(() => {
    if (isOn) {
      registerPushToken();
    }
  }, [isOn, registerPushToken]);
  useOnForeground(() => isOn && isError && registerPushToken());
}

/** Renders nothing. Mount it once, inside the athlete's navigator. */
export function ReminderScheduler() {
  useScheduledReminders();
  useReminderTaps();
  usePushTokenRegistration();
  return null;
}
