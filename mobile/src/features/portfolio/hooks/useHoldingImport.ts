import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  type ImportColumns,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
  type ImportRow,
} from '@keelson/core/api/holdingImport';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { postJson } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import { MEMORY_ONLY } from '@/api/queryClient';
import { playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/appServices';
import { addSessionEndListener } from '@/session/sessionStore';

import { refreshPortfolio, useUndoChange } from './useHoldingMutations';

/** The server decodes `bytes`, since spreadsheets also save in encodings other than UTF-8. */
export type CsvFile = { id: string; name: string; bytes: ArrayBuffer };

// The server looks up and prices every new symbol before it replies.
const IMPORT_TIMEOUT_MS = 60_000;

const useLastImportStore = create<{ undoId: string | null }>(() => ({ undoId: null }));
addSessionEndListener(forgetLastImport);

/** Resolves to null when the user cancels. */
export function usePickCsvFile(): UseMutationResult<CsvFile | null, Error, void> {
  const { files } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await files.pickCsvFile();
      if (file && file.byteCount > MAX_IMPORT_BYTES) {
        const message = `That file is too large. The limit is ${MAX_IMPORT_MEGABYTES} MB.`;
        throw new ApiError({ code: 'body_too_large', message });
      }
      return file && { id: randomUUID(), name: file.name, bytes: await file.readBytes() };
    },
  });
}

export function useImportPreview(
  file: CsvFile,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['import-preview', file.id, options],
    queryFn: () => postCsv<ImportPreview>('/holdings/import/preview', file, options),
    // Otherwise every refresh of the portfolio would upload the file again.
    staleTime: 'static',
  });
}

export function useImportColumns(file: CsvFile): UseQueryResult<ImportColumns> {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['import-columns', file.id],
    queryFn: () => postCsv<ImportColumns>('/holdings/import/columns', file),
    staleTime: 'static',
  });
}

export function useApplyImport(): UseMutationResult<ImportResult, Error, ImportRow[]> {
  const { undoImport } = useUndoLastImport();
  return useMutation({
    mutationFn: (rows: ImportRow[]) =>
      postJson<ImportResult>('/holdings/import', { rows }, { timeout: IMPORT_TIMEOUT_MS }),
    async onSuccess({ undo_id, added_count, updated_count }) {
      useLastImportStore.setState({ undoId: undo_id });
      await refreshPortfolio();
      playSuccessHaptic();
      showToast(`Imported ${formatCountWithNoun(added_count + updated_count, 'holding')}`, {
        action: { label: 'Undo', onPress: undoImport },
      });
    },
  });
}

export function useUndoLastImport(): { canUndo: boolean; undoImport: () => void } {
  const canUndo = useLastImportStore(({ undoId }) => undoId !== null);
  const undoMutation = useUndoChange('Import undone', forgetLastImport);
  return {
    canUndo,
    undoImport() {
      const undoId = getLastUndoId();
      if (undoId !== null) undoMutation.mutate(undoId);
    },
  };
}

function getLastUndoId(): string | null {
  return useLastImportStore.getState().undoId;
}

function forgetLastImport(): void {
  useLastImportStore.setState({ undoId: null });
}

function postCsv<Reply>(path: string, file: CsvFile, params?: ImportOptions): Promise<Reply> {
  const headers = { 'Content-Type': 'text/csv' };
  return postJson<Reply>(path, file.bytes, { params, headers, timeout: IMPORT_TIMEOUT_MS });
}
