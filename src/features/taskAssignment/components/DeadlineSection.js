import { startOfMinute } from 'date-fns/startOfMinute';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip, FieldError, Row, SectionHeader } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { playSelectionHaptic } from '@/shared/utils/haptics';
import { capitalizeText } from '@/shared/utils/text';

import { getPickerDate, isPastDeadline, listDeadlinePresets } from '../utils/deadlines';

/** Edits the `deadline` of `form`. Its initial value stays valid after it has passed. */
export function DeadlineSection({ form }) {
  const { t, formatDayAndTime } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function findError(value) {
    const isChanged = value !== form.formState.defaultValues.deadline;
    return isChanged && isPastDeadline(value, new Date()) ? t('errors.fields.IN_PAST') : undefined;
  }

  const { field, fieldState } = useController({
    control: form.control,
    name: 'deadline',
    rules: { validate: findError },
  });
  const deadline = field.value;
  const presets = [null, ...listDeadlinePresets(now)];
  const isCustom = !presets.includes(deadline);

  function changeDeadline(value) {
    playSelectionHaptic();
    form.setValue('deadline', value, { shouldDirty: true, shouldValidate: true });
  }

  function formatDeadline(value) {
    return value ? capitalizeText(formatDayAndTime(value, now)) : t('taskAssignment.deadline.none');
  }

  return (
    <>
      <SectionHeader title={t('taskAssignment.deadline.title')} />
      <Row wrap role="radiogroup" aria-label={t('taskAssignment.deadline.title')}>
        {presets.map((preset) => (
          <Chip
            key={String(preset)}
            label={formatDeadline(preset)}
            isSelected={preset === deadline}
            onPress={() => changeDeadline(preset)}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isCustom ? formatDeadline(deadline) : t('taskAssignment.deadline.pick')}
          isSelected={isCustom}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen && (
        <DateTimePicker
          title={t('taskAssignment.deadline.title')}
          mode="datetime"
          value={getPickerDate(deadline, now)}
          minimumDate={now}
          onConfirm={(date) => changeDeadline(startOfMinute(date).toISOString())}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
