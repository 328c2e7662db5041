import { subDays } from 'date-fns/subDays';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip, FieldError, Row } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { capitalizeText } from '@/shared/utils/text';
import { parseLocalDate, toLocalDate } from '@/shared/utils/time';

import { useMetricFormat } from '../hooks/useMetricFormat';

/** The field `localDate` of `form`: today, yesterday, or an earlier date from the picker. */
export function MetricDateField({ form }) {
  const { t } = useTranslation();
  const { formatDate } = useMetricFormat();
  const { DateTimePicker } = useAdapters();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = toLocalDate(now);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'localDate',
    rules: { validate: (localDate) => localDate <= today || t('errors.fields.IN_FUTURE') },
  });
  const presetDates = [today, toLocalDate(subDays(now, 1))];
  const isCustomDate = !presetDates.includes(field.value);
  const getLabel = (localDate) => capitalizeText(formatDate(localDate, now));

  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('metrics.form.date')}>
        {presetDates.map((localDate) => (
          <Chip
            key={localDate}
            label={getLabel(localDate)}
            isSelected={field.value === localDate}
            onPress={() => field.onChange(localDate)}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isCustomDate ? getLabel(field.value) : t('metrics.form.otherDate')}
          isSelected={isCustomDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen && (
        <DateTimePicker
          title={t('metrics.form.date')}
          mode="date"
          value={parseLocalDate(field.value)}
          maximumDate={now}
          onConfirm={(date) => field.onChange(toLocalDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
