import { useExportCompliance } from '@/api/compliance';
import { TextButton, useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';

import { getExportFileName } from '../utils/exportFileName';

export function ExportButton({ team }) {
  const { t, describeError } = useTranslation();
  const { sharing } = useAdapters();
  const toast = useToast();
  const exportMutation = useExportCompliance(team.id, (content) =>
    sharing.shareFile({
      name: getExportFileName(team.name, new Date()),
      mimeType: 'text/csv',
      content,
    }),
  );

  return (
    <TextButton
      label={t('compliance.rates.export')}
      isLoading={exportMutation.isPending}
      onPress={() =>
        exportMutation.mutateAsync().catch((error) => toast.showError(describeError(error)))
      }
    />
  );
}
