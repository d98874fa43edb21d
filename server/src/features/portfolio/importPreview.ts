import type { ImportPreview, SkipReason } from '@keelson/core/api/holdingImport';
import { quantityInputSchema } from '@keelson/core/api/holdings';
import type { InstrumentSummary } from '@keelson/core/api/market';
import type { UsdRates } from '@keelson/core/portfolio/currencies';
import { getImportStatus } from '@keelson/core/portfolio/importPlan';
import { mergeLots } from '@keelson/core/portfolio/lots';
import type { StoredHolding } from '@keelson/core/portfolio/storedHolding';

import type { PositionRow } from './csv/positionRow';
import { type PositionsFile } from './csv/positionsFile';

export type ImportedInstrument = Pick<InstrumentSummary, 'symbol' | 'name' | 'type' | 'logo_url'>;

export type ImportLookups = {
  /** By the symbol as the file spells it. */
  instruments: Map<string, ImportedInstrument>;
  holdings: Map<string, StoredHolding>;
  usdRates: UsdRates;
};

export function buildPreview(
  { positions, skippedRows }: PositionsFile,
  { instruments, holdings, usdRates }: ImportLookups,
): ImportPreview {
  const preview: ImportPreview = { rows: [], skipped_rows: [...skippedRows] };
  const skipPositions = (skipped: PositionRow[], reason: SkipReason): void => {
    for (const { lineNumber, symbol } of skipped) {
      preview.skipped_rows.push({ line_number: lineNumber, label: symbol, reason });
    }
  };

  for (const lots of groupBySymbol(positions, instruments)) {
    const instrument = instruments.get(lots[0].symbol);
    const merged = mergeLots(lots, usdRates);
    if (!instrument) skipPositions(lots, 'unknown_symbol');
    else if (!merged) skipPositions(lots, 'missing_exchange_rate');
    else if (!quantityInputSchema.safeParse(merged.quantity).success) {
      skipPositions(lots, 'invalid_quantity');
    } else {
      const held = holdings.get(instrument.symbol);
      preview.rows.push({
        symbol: instrument.symbol,
        name: instrument.name,
        logo_url: instrument.logo_url,
        ...merged,
        note: lots.find(({ note }) => note)?.note ?? '',
        status: getImportStatus(merged, held),
        held_quantity: held?.quantity ?? null,
      });
    }
  }
  preview.skipped_rows.sort((first, second) => first.line_number - second.line_number);
  return preview;
}

/** Joins the lines of one symbol, which come from different accounts or purchases. */
function groupBySymbol(
  positions: PositionRow[],
  instruments: ImportLookups['instruments'],
): [PositionRow, ...PositionRow[]][] {
  const groups = new Map<string, [PositionRow, ...PositionRow[]]>();
  for (const position of positions) {
    const symbol = instruments.get(position.symbol)?.symbol ?? position.symbol;
    const group = groups.get(symbol);
    if (group) group.push(position);
    else groups.set(symbol, [position]);
  }
  return [...groups.values()];
}
