import { useMutation } from '@tanstack/react-query';

import { useFetchAccountExport } from '@/api/account';
import { useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { toLocalDate } from '@/shared/utils/time';

/** Returns `{ shareExport, isExporting }`. The file goes to the phone's share sheet. */
export function useShareExport() {
  const { describeError } = useTranslation();
  const toast = useToast();
  const { sharing } = useAdapters();
  const fetchAccountExport = useFetchAccountExport();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const accountExport = await fetchAccountExport();
      await sharing.shareFile({
        name: `fettle-export-${toLocalDate(accountExport.exportedAt)}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(accountExport, null, 2),
      });
    },
    onError: (error) => toast.showError(describeError(error)),
  });
  return { shareExport: () => mutate(), isExporting: isPending };
}
