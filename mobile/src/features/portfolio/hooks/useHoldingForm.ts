import type { Holding } from '@keelson/core/api/portfolio';
import type { UsdRates } from '@keelson/core/portfolio/currencies';
import { hasKnownCost, type Lot } from '@keelson/core/portfolio/lots';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { hasErrorCode } from '@/api/apiError';
import { playErrorHaptic, playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';

import {
  createDraft,
  evaluateDraft,
  validateDraft,
  type DraftResult,
  type EditorMode,
  type HoldingDraft,
} from '../holdingDraft';
import { useDeleteHolding, useSaveHolding, type HoldingRequest } from './useHoldingMutations';
import { useUsdRates } from './usePortfolio';

type HoldingFormOptions = {
  symbol: string;
  held: Holding | undefined;
  mode: EditorMode;
  prefill: Partial<Lot>;
};

type FormValues = {
  /** Only what the user has typed. The other fields follow the holding as it is refetched. */
  changes: Partial<HoldingDraft>;
  /** The holding's version when the typing began. */
  baseVersion: number | null;
};

type FieldProps = { value: string; error?: string; onChangeText: (text: string) => void };

export type HoldingForm = {
  draft: HoldingDraft;
  result: DraftResult;
  usdRates: UsdRates;
  hasChanges: boolean;
  /** Whether the last save was refused because another device had changed the holding. */
  hasConflict: boolean;
  getFieldProps: (name: keyof HoldingDraft) => FieldProps;
  /** These resolve to true on success. A failure shows its field errors or a toast. */
  saveHolding: () => Promise<boolean>;
  deleteHolding: () => Promise<boolean>;
};

const UNCHANGED_VALUES: FormValues = { changes: {}, baseVersion: null };

export function useHoldingForm({ symbol, held, mode, prefill }: HoldingFormOptions): HoldingForm {
  const [formId] = useState(randomUUID);
  const saveMutation = useSaveHolding();
  const deleteMutation = useDeleteHolding();
  const initialDraft = createDraft(held, prefill);
  const form = useForm({
    defaultValues: UNCHANGED_VALUES,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => validateDraft({ ...initialDraft, ...value.changes }, mode, held),
    },
  });
  const { changes, baseVersion } = useStore(form.store, (state) => state.values);
  const shownErrors = useStore(form.store, (state) => state.errorMap.onDynamic);

  const draft = { ...initialDraft, ...changes };
  const usdRates = useUsdRates([initialDraft.currency, draft.currency, draft.boughtCurrency]);
  const result = evaluateDraft(draft, mode, held, usdRates);
  const base = held && { ...held, version: baseVersion ?? held.version };

  function changeField(name: keyof HoldingDraft, text: string): void {
    form.setFieldValue('changes', (previous) => ({ ...previous, [name]: text }));
    form.setFieldValue('baseVersion', base?.version ?? null);
  }

  function reportOutcome(request: Promise<unknown>): Promise<boolean> {
    return request.then(
      () => {
        playSuccessHaptic();
        return true;
      },
      (error) => {
        // The newer holding is on screen now, so the next save is based on it.
        if (hasErrorCode(error, 'stale_holding')) form.setFieldValue('baseVersion', null);
        return false;
      },
    );
  }

  async function deleteHolding(): Promise<boolean> {
    return base !== undefined && reportOutcome(deleteMutation.mutateAsync(base));
  }

  async function saveHolding(): Promise<boolean> {
    await form.handleSubmit();
    const request = buildRequest(result, base, {
      symbol,
      note: draft.note,
      idempotency_key: `${formId} ${symbol}`,
    });
    if (!request) {
      playErrorHaptic();
      return false;
    }
    if (result.lot?.quantity === '0') return deleteHolding();
    const isSaved = await reportOutcome(saveMutation.mutateAsync(request));
    if (isSaved) showToast(`${symbol} ${held ? 'updated' : 'added'}`);
    return isSaved;
  }

  return {
    draft,
    result,
    usdRates,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    hasConflict: hasErrorCode(saveMutation.error, 'stale_holding'),
    getFieldProps: (name) => ({
      value: draft[name],
      error: shownErrors?.[name],
      onChangeText: (text) => changeField(name, text),
    }),
    saveHolding,
    deleteHolding,
  };
}

/** Null for an invalid draft. */
function buildRequest(
  { errors, lot, boughtLot }: DraftResult,
  held: Holding | undefined,
  fields: { symbol: string; note: string; idempotency_key: string },
): HoldingRequest | null {
  if (Object.keys(errors).length > 0) return null;
  // The server merges a purchase itself, unless the user has also supplied the unknown held cost.
  const suppliesHeldCost = held && lot && !hasKnownCost(held) && hasKnownCost(lot);
  if (boughtLot && !suppliesHeldCost) return { type: 'add', input: { ...boughtLot, ...fields } };
  if (!held || !lot) return null;
  const update = { ...lot, note: fields.note, version: held.version };
  return { type: 'update', holdingId: held.id, update };
}
