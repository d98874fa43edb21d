import type {
  ImportOptions,
  ImportPreview,
  ImportResult,
  ImportRow,
} from '@keelson/core/api/holdingImport';
import { MAX_HOLDING_COUNT } from '@keelson/core/api/holdings';
import { getImportStatus, resolveImportConflict } from '@keelson/core/portfolio/importPlan';
import { uniq } from 'es-toolkit';

import type { HoldingChange } from '../../database/schema/portfolio';
import { HttpError, ValidationError } from '../../http/httpError';
import { readPositionsFile } from './csv/positionsFile';
import { HoldingLimitError, MissingExchangeRateError, UnknownSymbolError } from './errors';
import { changeHolding, createHolding } from './holdingChanges';
import { recordUndo } from './holdingService';
import { buildPreview, type ImportedInstrument, type ImportLookups } from './importPreview';
import {
  type EditContext,
  listCurrencies,
  listSymbols,
  type PortfolioDependencies,
  type PortfolioStore,
} from './portfolioStore';

export type ImportService = {
  /** Changes nothing and keeps nothing of the file. */
  previewImport: (
    userId: string,
    fileText: string,
    options: ImportOptions,
  ) => Promise<ImportPreview>;
  /** Applies all of `rows` or none of them. */
  applyImport: (userId: string, rows: ImportRow[]) => Promise<ImportResult>;
};

export function createImportService(
  { market }: PortfolioDependencies,
  store: PortfolioStore,
): ImportService {
  async function loadLookups(
    userId: string,
    rows: Pick<ImportRow, 'symbol' | 'currency'>[],
  ): Promise<ImportLookups> {
    const typedSymbols = uniq(listSymbols(rows));
    if (typedSymbols.length > MAX_HOLDING_COUNT) throw new HoldingLimitError();
    const portfolio = await store.readPortfolio(userId);
    const [listed, usdRates] = await Promise.all([
      market.resolveSymbols(typedSymbols),
      market.getUsdRates(listCurrencies(rows)),
    ]);
    const holdings = new Map(portfolio.holdings.map((holding) => [holding.symbol, holding]));
    const delistedHoldings = await market.getInstruments(
      typedSymbols.filter((symbol) => holdings.has(symbol) && !listed.has(symbol)),
    );
    const instruments = new Map<string, ImportedInstrument>([...listed, ...delistedHoldings]);
    return { instruments, holdings, usdRates };
  }

  return {
    async previewImport(userId, fileText, options) {
      const file = readPositionsFile(fileText, options);
      const lookups = await loadLookups(userId, file.positions);
      const preview = buildPreview(file, lookups);
      const newCount = preview.rows.filter(({ status }) => status === 'new').length;
      if (lookups.holdings.size + newCount > MAX_HOLDING_COUNT) throw new HoldingLimitError();
      return preview;
    },

    async applyImport(userId, rows) {
      const { instruments } = await loadLookups(userId, rows);
      const entries = rows.map((row) => {
        const instrument = instruments.get(row.symbol);
        if (!instrument) throw new UnknownSymbolError(row.symbol);
        return { row, instrument };
      });
      const additions = entries.map(({ row, instrument }) => ({ ...row, ...instrument }));
      if (uniq(listSymbols(additions)).length < rows.length) {
        throw new ValidationError({ rows: 'List each ticker once' });
      }

      return store.editHoldings(userId, additions, async (context) => {
        const changes = entries.flatMap(
          ({ row, instrument }) => importRow(context, row, instrument) ?? [],
        );
        const addedCount = changes.filter(({ previous }) => previous === null).length;
        return {
          ...(await recordUndo(context, changes)),
          added_count: addedCount,
          updated_count: changes.length - addedCount,
          unchanged_count: rows.length - changes.length,
        };
      });
    },
  };
}

function importRow(
  context: EditContext,
  { resolution, note, ...row }: ImportRow,
  instrument: ImportedInstrument,
): HoldingChange | null {
  const { symbol } = instrument;
  const held = context.holdings.get(symbol);
  if (!held) {
    const { id, version } = createHolding(context, instrument, { ...row, note: note ?? '' });
    return { symbol, previous: null, result: { id, version } };
  }
  if (getImportStatus(row, held) === 'unchanged') return null;
  if (!resolution) {
    const message = `You already hold ${symbol}. Choose whether to replace it or add to it.`;
    throw new HttpError(409, 'resolution_required', message);
  }

  const lot = resolveImportConflict(row, held, resolution, context.usdRates);
  if (!lot) throw new MissingExchangeRateError(symbol, held.currency);
  const { id, version } = changeHolding(context, held, {
    ...lot,
    note: held.note || (note ?? ''),
    imported_quantity: resolution === 'add' ? row.quantity : null,
  });
  return { symbol, previous: held, result: { id, version } };
}
