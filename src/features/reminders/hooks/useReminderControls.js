import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useUpdateProfile } from '@/api/profile';
import { usePreference } from '@/api/session/usePreference';
import { useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';

import { DEFAULT_REMINDER_TIME, parseReminderTime } from '../utils/reminderTime';
import { useReminderStatus } from './useReminderStatus';

/** The state and the actions that the setting and the offer share. A failure shows as a toast. */
export function useReminderControls() {
  const { t, describeError, formatTime } = useTranslation();
  const { notifications } = useAdapters();
  const toast = useToast();
  const updateProfile = useUpdateProfile();
  const { reminderTime, hasPermission, isLoaded, isOn, refreshPermission } = useReminderStatus();
  const [isOfferDeclined, saveIsOfferDeclined] = usePreference('isReminderOfferDeclined');
  const [wasPermissionDenied, setWasPermissionDenied] = useState(false);
  const errorOptions = { onError: (error) => toast.showError(describeError(error)) };

  const declineOffer = useMutation({
    ...errorOptions,
    mutationFn: () => saveIsOfferDeclined(true),
  });

  const turnOn = useMutation({
    ...errorOptions,
    async mutationFn(time) {
      const isGranted = await notifications.requestPermission(t('reminders.title'));
      await refreshPermission();
      // Saved after a denial too, so that allowing notifications in the settings is the last step.
      await updateProfile.mutateAsync({ reminderTime: time });
      setWasPermissionDenied(!isGranted);
      if (isGranted) {
        const date = parseReminderTime(time, new Date());
        toast.showSuccess(t('reminders.turnedOn', { time: formatTime(date) }));
      }
    },
  });

  const turnOff = useMutation({
    ...errorOptions,
    async mutationFn() {
      await updateProfile.mutateAsync({ reminderTime: null });
      await saveIsOfferDeclined(true);
      toast.showSuccess(t('reminders.turnedOff'));
    },
  });

  const chosenTime = reminderTime ?? DEFAULT_REMINDER_TIME;
  return {
    isOn,
    isOfferVisible: isLoaded && !isOn && !isOfferDeclined,
    isDenied: wasPermissionDenied && !hasPermission,
    isSaving: turnOn.isPending || turnOff.isPending,
    reminderDate: parseReminderTime(chosenTime, new Date()),
    turnOnReminders: (time = chosenTime) => turnOn.mutate(time),
    turnOffReminders: () => turnOff.mutate(),
    declineOffer: () => declineOffer.mutate(),
  };
}
