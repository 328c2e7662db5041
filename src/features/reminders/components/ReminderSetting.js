import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';

import { AppText, IconAvatar, ListGroup, ListRow, SwitchRow } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { useReminderControls } from '../hooks/useReminderControls';
import { toReminderTime } from '../utils/reminderTime';

export function ReminderSetting() {
  const { t, formatTime } = useTranslation();
  const { DateTimePicker, links } = useAdapters();
  const { isOn, isDenied, isSaving, reminderDate, turnOnReminders, turnOffReminders } =
    useReminderControls();
  const [isPickingTime, setIsPickingTime] = useState(false);

  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={<IconAvatar icon={Bell} />}
          title={t('reminders.title')}
          subtitle={t('reminders.summary')}
          isOn={isOn}
          disabled={isSaving}
          onChange={(shouldBeOn) => (shouldBeOn ? turnOnReminders() : turnOffReminders())}
        />
        {isOn && (
          <ListRow
            leading={<IconAvatar icon={AlarmClock} />}
            title={t('reminders.time')}
            trailing={
              <AppText variant="rowTitle" color={colors.accent}>
                {formatTime(reminderDate)}
              </AppText>
            }
            disabled={isSaving}
            onPress={() => setIsPickingTime(true)}
          />
        )}
        {isDenied && (
          <ListRow
            leading={<IconAvatar icon={BellOff} tone="amber" />}
            title={t('reminders.denied.title')}
            subtitle={t('reminders.denied.message')}
            onPress={() => links.openAppSettings()}
          >
            <AppText variant="action" color={colors.accent}>
              {t('reminders.denied.action')}
            </AppText>
          </ListRow>
        )}
      </ListGroup>
      {isPickingTime && (
        <DateTimePicker
          mode="time"
          title={t('reminders.time')}
          value={reminderDate}
          onConfirm={(date) => turnOnReminders(toReminderTime(date))}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
