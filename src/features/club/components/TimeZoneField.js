import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useTranslation } from '@/shared/i18n';

import { listTimeZoneOptions } from '../utils/timeZones';
import { PickerField } from './PickerField';

export function TimeZoneField({ form }) {
  const { t } = useTranslation();
  const [options] = useState(() => listTimeZoneOptions(form.getValues('timezone')));
  return (
    <PickerField
      form={form}
      name="timezone"
      icon={Clock}
      label={t('club.fields.timeZone')}
      hint={t('club.fields.timeZoneHint')}
      searchLabel={t('club.fields.searchTimeZone')}
      options={options}
    />
  );
}
