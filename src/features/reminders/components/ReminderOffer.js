import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';

import { Button, Notice, Row, TextButton } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';

import { useReminderControls } from '../hooks/useReminderControls';

/** Offers reminders until they are on or the athlete has declined them. */
export function ReminderOffer() {
  const { t, formatTime } = useTranslation();
  const { links } = useAdapters();
  const { isOfferVisible, isDenied, isSaving, reminderDate, turnOnReminders, declineOffer } =
    useReminderControls();
  if (!isOfferVisible) {
    return null;
  }

  const textKey = isDenied ? 'reminders.denied' : 'reminders.offer';
  return (
    <Notice
      icon={isDenied ? BellOff : AlarmClock}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { time: formatTime(reminderDate) })}
    >
      <Row wrap style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t(`${textKey}.action`)}
          isLoading={isSaving}
          onPress={() => (isDenied ? links.openAppSettings() : turnOnReminders())}
        />
        <TextButton
          label={t('reminders.offer.decline')}
          color={colors.foregroundSecondary}
          onPress={declineOffer}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm, columnGap: spacing.lg, rowGap: 0 },
});
