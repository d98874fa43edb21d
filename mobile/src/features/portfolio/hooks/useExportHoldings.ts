import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getText } from '@/api/apiClient';
import { useServices } from '@/services/appServices';

export function useExportHoldings(): UseMutationResult<unknown, Error, void> {
  const { files } = useServices();
  return useMutation({
    async mutationFn() {
      const content = await getText('/holdings/export');
      await files.shareFile({ name: 'keelson-holdings.csv', mimeType: 'text/csv', content });
    },
  });
}
