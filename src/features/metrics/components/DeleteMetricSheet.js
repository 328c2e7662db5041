import { useDeleteMetric } from '@/api/metrics';
import { ConfirmSheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useMetricFormat } from '../hooks/useMetricFormat';

export function DeleteMetricSheet({ metric, onClose }) {
  const { t } = useTranslation();
  const { formatValue } = useMetricFormat();
  const deleteMetric = useDeleteMetric();
  const { showSuccess } = useToast();

  async function confirmDeletion() {
    await deleteMetric.mutateAsync(metric);
    showSuccess(t('metrics.history.deleted'));
  }

  return (
    <ConfirmSheet
      title={t('metrics.history.deleteTitle', { value: formatValue(metric.type, metric.value) })}
      message={t('metrics.history.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
