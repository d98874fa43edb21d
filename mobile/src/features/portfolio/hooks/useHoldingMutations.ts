import type { HoldingInput, HoldingUpdate, UndoableReply } from '@keelson/core/api/holdings';
import type { Holding } from '@keelson/core/api/portfolio';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteJson, postJson, putJson } from '@/api/apiClient';
import { hasErrorStatus } from '@/api/apiError';
import { queryClient } from '@/api/queryClient';
import { showToast } from '@/components/toast';

import { PORTFOLIO_QUERY_KEY } from './usePortfolio';

export type HoldingRequest =
  | { type: 'add'; input: HoldingInput }
  | { type: 'update'; holdingId: string; update: HoldingUpdate };

type DeletedHolding = Pick<Holding, 'id' | 'symbol' | 'version'>;

/** Resolves once the portfolio is current. The chart, plan and check-up follow in the background. */
export async function refreshPortfolio(): Promise<void> {
  void queryClient.invalidateQueries();
  await queryClient.refetchQueries(
    { queryKey: PORTFOLIO_QUERY_KEY, exact: true },
    { cancelRefetch: false },
  );
}

export function useSaveHolding(): UseMutationResult<Holding, Error, HoldingRequest> {
  return useMutation({
    mutationFn: (request: HoldingRequest) =>
      request.type === 'add'
        ? postJson<Holding>('/holdings', request.input)
        : putJson<Holding>(`/holdings/${request.holdingId}`, request.update),
    onSuccess: refreshPortfolio,
    onError: refreshAfterConflict,
  });
}

export function useDeleteHolding(): UseMutationResult<UndoableReply, Error, DeletedHolding> {
  const undoMutation = useUndoChange('Holding restored');
  return useMutation({
    mutationFn: ({ id, version }: DeletedHolding) =>
      deleteJson<UndoableReply>(`/holdings/${id}`, { params: { version } }),
    async onSuccess({ undo_id }, { symbol }) {
      await refreshPortfolio();
      showToast(`${symbol} deleted`, {
        icon: 'delete',
        tone: 'neutral',
        action: { label: 'Undo', onPress: () => undoMutation.mutate(undo_id) },
      });
    },
    onError: refreshAfterConflict,
  });
}

export function useUndoChange(
  successMessage: string,
  onUndone?: () => void,
): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (undoId: string) => postJson(`/holdings/undo/${undoId}`),
    async onSuccess() {
      onUndone?.();
      await refreshPortfolio();
      showToast(successMessage, { icon: 'undo' });
    },
  });
}

export function useDismissSplitNotice(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (holdingId: string) => deleteJson(`/holdings/${holdingId}/split-notice`),
    onSuccess: refreshPortfolio,
  });
}

/** Another device has changed or deleted the holding. */
async function refreshAfterConflict(error: Error): Promise<void> {
  if (hasErrorStatus(error, 404, 409)) await refreshPortfolio();
}
