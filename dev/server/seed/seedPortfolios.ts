import { findCloseOnOrBefore } from '@keelson/core/market/priceHistory';
import { getPreviousTradingDate } from '@keelson/core/market/tradingCalendar';
import { addDays } from '@keelson/core/math/calendarDate';
import type { Histories } from '@keelson/core/portfolio/closingSnapshots';
import { advanceSnapshot, type Snapshot } from '@keelson/core/portfolio/snapshot';
import { getNewYorkDate } from '@keelson/server/calendar/newYorkTime';
import { listSymbols } from '@keelson/server/features/portfolio/portfolioStore';
import { upsertSnapshots } from '@keelson/server/features/portfolio/snapshotQueries';

import type { SeedContext, SeededUserIds } from './seedContext';

/** Sample prices move every day, so a holding is given by its value and gain today. */
type HoldingPlan = { symbol: string; value: number; gainPct: number; ageDays: number };
type SeededHolding = {
  symbol: string;
  quantity: string;
  avg_cost: string;
  split_adjusted_through: string;
  addedDate: string;
};

const HOLDING_PLANS: Record<keyof SeededUserIds, HoldingPlan[]> = {
  beginner: [
    { symbol: 'VOO', value: 1250, gainPct: 4.2, ageDays: 75 },
    { symbol: 'AAPL', value: 520, gainPct: 6.5, ageDays: 75 },
    { symbol: 'TSLA', value: 430, gainPct: -11.8, ageDays: 75 },
  ],
  'mid-career': [
    { symbol: 'VTI', value: 23_580, gainPct: 18.2, ageDays: 430 },
    { symbol: 'NVDA', value: 20_210, gainPct: 64.9, ageDays: 430 },
    { symbol: 'AAPL', value: 10_160, gainPct: 31, ageDays: 430 },
    { symbol: 'BND', value: 7580, gainPct: -1.6, ageDays: 430 },
    { symbol: 'MSFT', value: 6650, gainPct: 9.4, ageDays: 430 },
    { symbol: 'JPM', value: 6060, gainPct: 12.7, ageDays: 430 },
    { symbol: 'V', value: 4050, gainPct: 5.8, ageDays: 290 },
    { symbol: 'JNJ', value: 3400, gainPct: 7.1, ageDays: 180 },
    { symbol: 'UNH', value: 2500, gainPct: -8.3, ageDays: 70 },
  ],
  'near-retiree': [
    { symbol: 'BND', value: 186_000, gainPct: -2.4, ageDays: 760 },
    { symbol: 'SCHD', value: 104_000, gainPct: 38.5, ageDays: 760 },
    { symbol: 'VTIP', value: 78_000, gainPct: 3.1, ageDays: 760 },
    { symbol: 'VYM', value: 72_000, gainPct: 52.6, ageDays: 760 },
    { symbol: 'BNDX', value: 54_000, gainPct: -3.8, ageDays: 760 },
    { symbol: 'JNJ', value: 27_000, gainPct: 71.2, ageDays: 760 },
    { symbol: 'PG', value: 23_000, gainPct: 58.9, ageDays: 760 },
    { symbol: 'KO', value: 21_000, gainPct: 44.3, ageDays: 760 },
    { symbol: 'MSFT', value: 17_000, gainPct: 212, ageDays: 760 },
    { symbol: 'SGOV', value: 18_000, gainPct: 0.1, ageDays: 220 },
  ],
};

export async function seedPortfolios(context: SeedContext): Promise<void> {
  for (const [login, plans] of Object.entries(HOLDING_PLANS)) {
    await seedPortfolio(context, context.userIds[login as keyof SeededUserIds], plans);
  }
}

async function seedPortfolio(
  { database, clock, services: { market, portfolio } }: SeedContext,
  userId: string,
  plans: HoldingPlan[],
): Promise<void> {
  const currentDate = getNewYorkDate(clock.now());
  const quotes = await market.getQuotes(listSymbols(plans));
  const histories = await market.getHistories(listSymbols(plans));
  const holdings = plans.flatMap((plan) => {
    const quote = quotes.get(plan.symbol);
    return quote ? sizeHolding(plan, Number(quote.price), currentDate) : [];
  });
  if (holdings.length === 0) return;

  await portfolio.applyImport(
    userId,
    holdings.map((holding) => ({ ...holding, currency: 'USD' })),
  );
  const { id: portfolioId } = await portfolio.getPortfolio(userId);
  const past = replayAdditions(holdings, histories);
  const current = advanceSnapshot(past.at(-1), holdings, currentDate, {
    quotes,
    splits: new Map(),
  });
  await upsertSnapshots(database.system, portfolioId, [...past, current]);
  // Reading the history fills in the days between these snapshots.
  await portfolio.getValueHistory(userId, 'All');
}

function sizeHolding(plan: HoldingPlan, price: number, currentDate: string): SeededHolding {
  return {
    symbol: plan.symbol,
    quantity: String(Math.max(Math.round(plan.value / price), 1)),
    avg_cost: (price / (1 + plan.gainPct / 100)).toFixed(2),
    split_adjusted_through: currentDate,
    addedDate: getPreviousTradingDate(addDays(currentDate, -plan.ageDays)),
  };
}

/** The snapshots that the server would have written on the days when holdings were added. */
function replayAdditions(holdings: SeededHolding[], histories: Histories): Snapshot[] {
  const snapshots: Snapshot[] = [];
  for (const date of new Set(holdings.map(({ addedDate }) => addedDate).sort())) {
    const heldShares = holdings.filter(({ addedDate }) => addedDate <= date);
    const quotes = new Map<string, { price: string; is_stale: boolean }>();
    for (const [symbol, history] of histories) {
      const close = findCloseOnOrBefore(history, date);
      if (close !== undefined) quotes.set(symbol, { price: String(close), is_stale: false });
    }
    snapshots.push(
      advanceSnapshot(snapshots.at(-1), heldShares, date, { quotes, splits: new Map() }),
    );
  }
  return snapshots;
}
