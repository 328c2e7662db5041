import { SegmentedControl } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { DAY_COUNTS } from '../utils/periods';

export function PeriodPicker({ dayCount, onChange }) {
  const { t } = useTranslation();
  const options = DAY_COUNTS.map((value) => ({
    value,
    label: t('progress.period', { dayCount: value }),
  }));
  return <SegmentedControl options={options} value={dayCount} onChange={onChange} />;
}
