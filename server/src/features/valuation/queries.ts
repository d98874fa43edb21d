import { addFreeCashFlow, type Fundamentals } from '@keelson/core/valuation/fundamentals';
import type { ValueEstimate } from '@keelson/core/valuation/intrinsicValue';
import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Executor } from '../../database/database';
import { fundamentals, valuations } from '../../database/schema/filings';
import { getExcludedValues } from '../../database/upsert';

export type StoredValuation = Fundamentals &
  ValueEstimate & { symbol: string; is_sample: boolean; computed_at: Date };

export async function findValuation(
  executor: Executor,
  symbol: string,
): Promise<StoredValuation | undefined> {
  const rows = await executor
    .select({ valuation: valuations, year: fundamentals })
    .from(valuations)
    .leftJoin(fundamentals, eq(fundamentals.symbol, valuations.symbol))
    .where(eq(valuations.symbol, symbol))
    .orderBy(fundamentals.period_end);
  const financials = rows.flatMap(({ year }) =>
    year ? addFreeCashFlow(omit(year, ['symbol'])) : [],
  );
  return rows[0] && { ...rows[0].valuation, financials };
}

/** Needs a transaction: the upsert locks the symbol until its fiscal years are replaced. */
export async function saveValuation(
  executor: Executor,
  { financials, ...valuation }: StoredValuation,
): Promise<void> {
  const { symbol } = valuation;
  await executor
    .insert(valuations)
    .values(valuation)
    .onConflictDoUpdate({ target: valuations.symbol, set: getExcludedValues(valuations) });
  await executor.delete(fundamentals).where(eq(fundamentals.symbol, symbol));
  if (financials.length === 0) return;
  await executor.insert(fundamentals).values(financials.map((year) => ({ ...year, symbol })));
}
