import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useUpdateTaskBatch } from '@/api/taskBatches';
import { ActionRow, AppText, Column, ErrorNotice, Notice, Sheet } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { capitalizeText } from '@/shared/utils/text';

import { useSheetFeedback } from '../hooks/useSheetFeedback';
import { listDeadlineChoices } from '../utils/deadlineChoices';
import { describeDeadline } from '../utils/taskTexts';

/** Saves a new deadline with one tap. `onSaved` follows a save, and `onClose` a dismissal. */
export function DeadlineSheet({ title, batch, now, onSaved, onClose }) {
  const translator = useTranslation();
  const { t, describeError, formatDayAndTime } = translator;
  const { DateTimePicker } = useAdapters();
  const { reportSuccess, reportFailure } = useSheetFeedback(onSaved);
  const updateMutation = useUpdateTaskBatch(batch.id);
  const [choices] = useState(() => listDeadlineChoices(batch.deadline, now));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pressedRowKey, setPressedRowKey] = useState(null);
  const [isPastTimeChosen, setIsPastTimeChosen] = useState(false);

  function confirmSave({ deadline }) {
    reportSuccess(
      deadline
        ? t('compliance.deadline.saved', { time: formatDayAndTime(deadline, now) })
        : t('compliance.deadline.removed'),
    );
  }

  /** `deadline` is a Date, or null to remove it. */
  function saveDeadline(deadline, rowKey) {
    const isInPast = deadline !== null && deadline <= new Date();
    setIsPastTimeChosen(isInPast);
    setPressedRowKey(rowKey);
    if (!isInPast) {
      updateMutation
        .mutateAsync({ deadline: deadline && deadline.toISOString() })
        .then(confirmSave, (error) => reportFailure(describeError(error)));
    }
  }

  function getRowState(rowKey) {
    const { isPending } = updateMutation;
    return { disabled: isPending, isLoading: isPending && rowKey === pressedRowKey };
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color={colors.foregroundSecondary}>
        {capitalizeText(describeDeadline(batch.deadline, now, translator))}
      </AppText>
      {isPastTimeChosen ? (
        <Notice role="alert" tone="red" icon={CircleAlert} title={t('errors.fields.IN_PAST')} />
      ) : (
        <ErrorNotice error={updateMutation.error} />
      )}
      <Column>
        {choices.map((choice, index) => (
          <ActionRow
            key={choice.getTime()}
            icon={Clock}
            title={capitalizeText(formatDayAndTime(choice, now))}
            onPress={() => saveDeadline(choice, index)}
            {...getRowState(index)}
          />
        ))}
        <ActionRow
          icon={Calendar}
          title={t('compliance.deadline.pick')}
          onPress={() => setIsPickerOpen(true)}
          {...getRowState('picker')}
        />
        {batch.deadline && (
          <ActionRow
            icon={CalendarOff}
            title={t('compliance.deadline.remove')}
            onPress={() => saveDeadline(null, 'removal')}
            {...getRowState('removal')}
          />
        )}
      </Column>
      {isPickerOpen && (
        <DateTimePicker
          title={t('compliance.deadline.pick')}
          mode="datetime"
          value={choices[0]}
          minimumDate={now}
          onConfirm={(date) => saveDeadline(date, 'picker')}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
