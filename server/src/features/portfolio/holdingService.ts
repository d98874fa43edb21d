import type { HoldingInput, HoldingUpdate, UndoableReply } from '@keelson/core/api/holdings';
import type { InstrumentSummary } from '@keelson/core/api/market';
import type { Holding } from '@keelson/core/api/portfolio';
import { mergeLots } from '@keelson/core/portfolio/lots';
import type { StoredHolding } from '@keelson/core/portfolio/storedHolding';

import type { HoldingChange } from '../../database/schema/portfolio';
import { HttpError, NotFoundError } from '../../http/httpError';
import {
  deleteUndoRecord,
  findUndoChanges,
  insertIdempotencyKey,
  insertUndoRecord,
} from './editRecordQueries';
import {
  HoldingNotFoundError,
  MissingExchangeRateError,
  StaleHoldingError,
  UnknownSymbolError,
} from './errors';
import { changeHolding, createHolding } from './holdingChanges';
import type { EditContext, PortfolioDependencies, PortfolioStore } from './portfolioStore';
import { clearSplitNotice } from './queries';

export type HoldingService = {
  /** Merges into the holding of the same symbol, if there is one. */
  addHolding: (userId: string, input: HoldingInput) => Promise<Holding>;
  updateHolding: (userId: string, holdingId: string, update: HoldingUpdate) => Promise<Holding>;
  deleteHolding: (userId: string, holdingId: string, version?: number) => Promise<UndoableReply>;
  /** Reverts a deletion or an import, unless one of its holdings has changed since. */
  undoChanges: (userId: string, undoId: string) => Promise<void>;
  dismissSplitNotice: (userId: string, holdingId: string) => Promise<void>;
};

export function createHoldingService(
  { database, market }: PortfolioDependencies,
  store: PortfolioStore,
): HoldingService {
  async function resolveSymbol(typedSymbol: string): Promise<InstrumentSummary> {
    const instrument = (await market.resolveSymbols([typedSymbol])).get(typedSymbol);
    if (!instrument) throw new UnknownSymbolError(typedSymbol);
    return instrument;
  }

  return {
    async addHolding(userId, { idempotency_key, note, ...input }) {
      const instrument = await resolveSymbol(input.symbol);
      const { symbol } = instrument;

      return store.editHoldings(userId, [{ ...input, symbol }], async (context) => {
        const held = context.holdings.get(symbol);
        if (await isRepeatedRequest(context, idempotency_key)) {
          if (!held) throw new HttpError(409, 'repeated_request', 'That has been saved already');
          return held;
        }
        if (!held) return createHolding(context, instrument, { ...input, note: note ?? '' });
        const merged = mergeLots([held, input], context.usdRates);
        if (!merged) throw new MissingExchangeRateError(symbol, held.currency);
        return changeHolding(context, held, { ...merged, note: note || held.note });
      });
    },

    updateHolding(userId, holdingId, { version, ...fields }) {
      return store.editHoldings(userId, [], (context) =>
        changeHolding(context, getCurrentHolding(context, holdingId, version), fields),
      );
    },

    deleteHolding(userId, holdingId, version) {
      return store.editHoldings(userId, [], (context) => {
        const previous = getCurrentHolding(context, holdingId, version);
        context.holdings.delete(previous.symbol);
        return recordUndo(context, [{ symbol: previous.symbol, previous, result: null }]);
      });
    },

    async undoChanges(userId, undoId) {
      const changes = await database.runAsUser(userId, (executor) =>
        findUndoChanges(executor, undoId),
      );
      if (!changes) throw new NotFoundError('That can’t be undone any more');
      const restored = changes.flatMap(({ previous }) => previous ?? []);
      await store.editHoldings(userId, restored, async (context) => {
        for (const change of changes) revertChange(context, change);
        await deleteUndoRecord(context.executor, undoId);
      });
    },

    async dismissSplitNotice(userId, holdingId) {
      const isFound = await database.runAsUser(userId, (executor) =>
        clearSplitNotice(executor, holdingId),
      );
      if (!isFound) throw new HoldingNotFoundError();
    },
  };
}

export async function recordUndo(
  { executor, portfolioId, now }: EditContext,
  changes: HoldingChange[],
): Promise<UndoableReply> {
  const record = { portfolio_id: portfolioId, changes, created_at: now };
  return { undo_id: await insertUndoRecord(executor, record) };
}

async function isRepeatedRequest(
  { executor, portfolioId, now }: EditContext,
  idempotencyKey: string | undefined,
): Promise<boolean> {
  if (idempotencyKey === undefined) return false;
  const row = { portfolio_id: portfolioId, idempotency_key: idempotencyKey, created_at: now };
  return !(await insertIdempotencyKey(executor, row));
}

function getCurrentHolding(
  { holdings }: EditContext,
  holdingId: string,
  expectedVersion: number | undefined,
): StoredHolding {
  const holding = [...holdings.values()].find(({ id }) => id === holdingId.toLowerCase());
  if (!holding) throw new HoldingNotFoundError();
  if (expectedVersion !== undefined && expectedVersion !== holding.version) {
    throw new StaleHoldingError(holding.symbol);
  }
  return holding;
}

function revertChange(
  { holdings }: EditContext,
  { symbol, previous, result }: HoldingChange,
): void {
  const current = holdings.get(symbol);
  if (current?.id !== result?.id || current?.version !== result?.version) {
    throw new HttpError(409, 'undo_conflict', `${symbol} has changed since, so nothing was undone`);
  }
  if (previous) holdings.set(symbol, { ...previous, version: (current ?? previous).version + 1 });
  else holdings.delete(symbol);
}
