import { costInputSchema, noteInputSchema, quantityInputSchema } from '@keelson/core/api/holdings';
import type { Holding } from '@keelson/core/api/portfolio';
import { formatShareCount } from '@keelson/core/formatting/text';
import type { UsdRates } from '@keelson/core/portfolio/currencies';
import {
  hasKnownCost,
  mergeLots,
  subtractShares,
  UNKNOWN_COST,
  type Lot,
} from '@keelson/core/portfolio/lots';
import * as z from 'zod';

import { formatNumberText, parseNumberText } from '@/components/fields/numberText';

/** A symbol that is not held yet is entered in `buy` mode. */
export type EditorMode = 'edit' | 'buy' | 'sell';

/** The editor's fields, as typed. Each mode has its own, so that switching modes loses nothing. */
export type HoldingDraft = {
  quantity: string;
  cost: string;
  currency: string;
  boughtQuantity: string;
  boughtCost: string;
  boughtCurrency: string;
  /** Asked for when the cost of the shares already held is unknown. */
  heldCost: string;
  soldQuantity: string;
  note: string;
};

export type DraftErrors = Partial<Record<keyof HoldingDraft, string>>;

export type DraftResult = {
  errors: DraftErrors;
  /** The holding after saving; null while a figure is invalid or an exchange rate is missing. */
  lot: Lot | null;
  /** In `buy` mode, what is added. */
  boughtLot?: Lot;
};

const quantityTextSchema = z
  .string()
  .trim()
  .min(1, 'Enter a quantity')
  .transform((text): string | number => parseNumberText(text) ?? '')
  .pipe(quantityInputSchema);

const costTextSchema = z
  .string()
  .trim()
  .transform((text): string | number =>
    text === '' ? UNKNOWN_COST : (parseNumberText(text) ?? ''),
  )
  .pipe(costInputSchema);

const editSchema = z.object({ quantity: quantityTextSchema, cost: costTextSchema });
const saleSchema = z.object({ soldQuantity: quantityTextSchema });
const purchaseSchema = z.object({
  boughtQuantity: quantityTextSchema,
  boughtCost: costTextSchema,
  heldCost: costTextSchema,
});

export function createDraft(held: Holding | undefined, prefill: Partial<Lot>): HoldingDraft {
  return {
    quantity: formatNumberText(held?.quantity),
    cost: held && hasKnownCost(held) ? formatNumberText(held.avg_cost) : '',
    currency: held?.currency ?? 'USD',
    boughtQuantity: formatNumberText(quantityInputSchema.safeParse(prefill.quantity).data),
    boughtCost: formatNumberText(costInputSchema.safeParse(prefill.avg_cost).data),
    // A prefilled cost is a quote, which is in USD.
    boughtCurrency: held && !prefill.avg_cost ? held.currency : 'USD',
    heldCost: '',
    soldQuantity: '',
    note: held?.note ?? '',
  };
}

export function evaluateDraft(
  draft: HoldingDraft,
  mode: EditorMode,
  held: Lot | undefined,
  usdRates: UsdRates,
): DraftResult {
  const result = evaluateFigures(draft, mode, held, usdRates);
  const noteError = noteInputSchema.safeParse(draft.note).error?.issues[0]?.message;
  return noteError ? { ...result, errors: { ...result.errors, note: noteError } } : result;
}

/** Undefined for a valid draft. */
export function validateDraft(
  draft: HoldingDraft,
  mode: EditorMode,
  held: Lot | undefined,
): DraftErrors | undefined {
  const { errors } = evaluateDraft(draft, mode, held, new Map());
  return Object.keys(errors).length > 0 ? errors : undefined;
}

function evaluateFigures(
  draft: HoldingDraft,
  mode: EditorMode,
  held: Lot | undefined,
  usdRates: UsdRates,
): DraftResult {
  if (!held || mode === 'buy') return evaluatePurchase(draft, held, usdRates);
  return mode === 'sell' ? evaluateSale(draft, held) : evaluateEdit(draft);
}

function evaluateEdit(draft: HoldingDraft): DraftResult {
  const { data, error } = editSchema.safeParse(draft);
  if (error) return createInvalidResult(error);
  const lot = { quantity: data.quantity, avg_cost: data.cost, currency: draft.currency };
  return { errors: {}, lot };
}

function evaluateSale(draft: HoldingDraft, held: Lot): DraftResult {
  const { data, error } = saleSchema.safeParse(draft);
  if (error) return createInvalidResult(error);
  const lot = subtractShares(held, data.soldQuantity);
  if (Number(lot.quantity) >= 0) return { errors: {}, lot };
  return {
    errors: { soldQuantity: `You have ${formatShareCount(held.quantity)} to sell` },
    lot: null,
  };
}

function evaluatePurchase(
  draft: HoldingDraft,
  held: Lot | undefined,
  usdRates: UsdRates,
): DraftResult {
  const asksHeldCost = held !== undefined && !hasKnownCost(held);
  const { data, error } = purchaseSchema.safeParse(
    asksHeldCost ? draft : { ...draft, heldCost: '' },
  );
  if (error) return createInvalidResult(error);
  const currency = draft.boughtCurrency;
  const boughtLot = { quantity: data.boughtQuantity, avg_cost: data.boughtCost, currency };
  if (!held) return { errors: {}, lot: boughtLot, boughtLot };
  const heldLot = asksHeldCost ? { ...held, avg_cost: data.heldCost, currency } : held;
  return { errors: {}, lot: mergeLots([heldLot, boughtLot], usdRates), boughtLot };
}

function createInvalidResult({ issues }: z.ZodError): DraftResult {
  const errors: DraftErrors = {};
  for (const { path, message } of issues) errors[path[0] as keyof HoldingDraft] ??= message;
  return { errors, lot: null };
}
