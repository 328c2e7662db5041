import { SegmentedControl } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

const DAY_COUNTS = [7, 30, 90];

export const DEFAULT_DAY_COUNT = 30;

export function PeriodPicker({ dayCount, onChange }) {
  const { t } = useTranslation();
  const options = DAY_COUNTS.map((value) => ({
    value,
    label: t('common.period', { dayCount: value }),
  }));
  return <SegmentedControl options={options} value={dayCount} onChange={onChange} />;
}
