import {
  type FundPosition,
  type PositionChange,
  POSITIONS_PAGE_SIZE,
  type SymbolActivity,
} from '@keelson/core/api/funds';
import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  min,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { fundPositions, fundReports, funds } from '../../database/schema/filings';
import { holdings, portfolios } from '../../database/schema/portfolio';
import { memoizeWeakly } from '../../memoizeWeakly';

export type StoredReport = typeof fundReports.$inferSelect;
export type ReportKey = Pick<StoredReport, 'fund_id' | 'period'>;
type PositionSelection = { change?: PositionChange; symbols?: string[]; page: number };

const { fund_id, period, rank, ...positionColumns } = getTableColumns(fundPositions);

const KEY_PLACEHOLDERS = { fund_id: sql.placeholder('fund_id'), period: sql.placeholder('period') };

function matchReport(key: Record<keyof ReportKey, string | Placeholder>): SQL | undefined {
  return and(eq(fund_id, key.fund_id), eq(period, key.period));
}

function matchAnyReport(keys: ReportKey[]): SQL {
  const fundIds = sql.param(keys.map((key) => key.fund_id));
  const periods = sql.param(keys.map((key) => key.period));
  return sql`(${fund_id}, ${period}) in (select * from unnest(${fundIds}::uuid[], ${periods}::date[]))`;
}

/** Newest first. */
export function listReports(executor: Executor, fundIds: string[]): Promise<StoredReport[]> {
  return executor
    .select()
    .from(fundReports)
    .where(inArray(fundReports.fund_id, fundIds))
    .orderBy(desc(fundReports.period));
}

export function listPositions(executor: Executor, key: ReportKey): Promise<FundPosition[]> {
  return executor.select(positionColumns).from(fundPositions).where(matchReport(key)).orderBy(rank);
}

const prepareRankRange = memoizeWeakly((executor: Executor) => {
  const isInRange = between(rank, sql.placeholder('firstRank'), sql.placeholder('lastRank'));
  return executor
    .select(positionColumns)
    .from(fundPositions)
    .where(and(matchReport(KEY_PLACEHOLDERS), isInRange))
    .orderBy(rank)
    .prepare('list_positions_by_rank');
});

/** Returns one row more than a page when another page follows. */
export function listPositionsPage(
  executor: Executor,
  key: ReportKey,
  { change, symbols, page }: PositionSelection,
): Promise<FundPosition[]> {
  const skippedCount = (page - 1) * POSITIONS_PAGE_SIZE;
  const filter = and(
    change && eq(fundPositions.change, change),
    symbols && inArray(fundPositions.symbol, symbols),
  );
  if (!filter) {
    // Ranks are consecutive, so an unfiltered page reads only its own rows.
    const firstRank = skippedCount + 1;
    const lastRank = firstRank + POSITIONS_PAGE_SIZE;
    return prepareRankRange(executor).execute({ ...key, firstRank, lastRank });
  }
  return executor
    .select(positionColumns)
    .from(fundPositions)
    .where(and(matchReport(key), filter))
    .orderBy(rank)
    .offset(skippedCount)
    .limit(POSITIONS_PAGE_SIZE + 1);
}

export function listLargestTrades(
  executor: Executor,
  key: ReportKey,
  direction: 'purchases' | 'sales',
  tradeCount: number,
): Promise<FundPosition[]> {
  const amount = sql`${fundPositions.traded_value_usd} * ${direction === 'purchases' ? 1 : -1}`;
  return executor
    .select(positionColumns)
    .from(fundPositions)
    .where(and(matchReport(key), gt(amount, 0)))
    .orderBy(desc(amount))
    .limit(tradeCount);
}

export function listTopPositions(
  executor: Executor,
  keys: ReportKey[],
  positionCount: number,
): Promise<{ fund_id: string; position: FundPosition }[]> {
  return executor
    .select({ fund_id, position: positionColumns })
    .from(fundPositions)
    .where(and(matchAnyReport(keys), sql`${rank} <= ${positionCount}`, gt(fundPositions.shares, 0)))
    .orderBy(rank);
}

export function listSymbolPositions(
  executor: Executor,
  keys: ReportKey[],
  symbol: string,
): Promise<(ReportKey & { position: FundPosition })[]> {
  return executor
    .select({ fund_id, period, position: positionColumns })
    .from(fundPositions)
    .where(and(matchAnyReport(keys), eq(fundPositions.symbol, symbol)))
    .orderBy(desc(fundPositions.weight_pct), fundPositions.traded_value_usd);
}

/** Ordered by the sum of the funds' weights, which breaks ties between equal counts. */
export function listSymbolActivity(
  executor: Executor,
  keys: ReportKey[],
): Promise<SymbolActivity[]> {
  const { symbol, name, shares, change, weight_pct } = fundPositions;
  const countFunds = (condition: SQL): SQL<number> =>
    sql`count(distinct ${fund_id}) filter (where ${condition})`.mapWith(Number);
  return executor
    .select({
      symbol: sql<string>`${symbol}`,
      name: sql<string>`min(${name})`,
      logo_url: min(fundPositions.logo_url),
      holder_count: countFunds(gt(shares, 0)),
      buyer_count: countFunds(inArray(change, ['new', 'added'])),
      seller_count: countFunds(inArray(change, ['reduced', 'sold'])),
    })
    .from(fundPositions)
    .where(and(matchAnyReport(keys), isNotNull(symbol)))
    .groupBy(symbol)
    .orderBy(desc(sql`sum(${weight_pct})`), symbol);
}

/**
 * Makes one lookup in the symbol index for each holding, where a join would read the whole report.
 * With `=` on `fund_id`, the planner would use the primary key until a new import is analyzed.
 */
const prepareCommonSymbols = memoizeWeakly((executor: Executor) => {
  const position = executor
    .select({ rank })
    .from(fundPositions)
    .where(
      and(
        sql`${fund_id} is not distinct from ${KEY_PLACEHOLDERS.fund_id}`,
        eq(period, KEY_PLACEHOLDERS.period),
        eq(fundPositions.symbol, holdings.symbol),
        gt(fundPositions.shares, 0),
      ),
    )
    .limit(1);
  return executor
    .select({ symbol: holdings.symbol })
    .from(holdings)
    .innerJoin(portfolios, eq(portfolios.id, holdings.portfolio_id))
    .where(and(eq(portfolios.owner_id, sql.placeholder('userId')), isNotNull(position)))
    .orderBy(holdings.symbol)
    .prepare('list_common_symbols');
});

export async function listCommonSymbols(
  executor: Executor,
  userId: string,
  key: ReportKey,
): Promise<string[]> {
  const rows = await prepareCommonSymbols(executor).execute({ ...key, userId });
  return rows.map((row) => row.symbol);
}

/** Needs a transaction: updating the fund first serializes concurrent imports of it. */
export async function replaceReport(
  executor: Executor,
  report: StoredReport,
  positions: FundPosition[],
): Promise<void> {
  const key = { fund_id: report.fund_id, period: report.period };
  await executor
    .update(funds)
    .set({ revision: sql`${funds.revision} + 1` })
    .where(eq(funds.id, key.fund_id));
  await executor
    .delete(fundReports)
    .where(and(eq(fundReports.fund_id, key.fund_id), eq(fundReports.period, key.period)));
  await executor.insert(fundReports).values(report);

  // One JSON parameter, since 5,000 rows of values would exceed the limit on bind parameters.
  const rows = positions.map((position, index) => ({ ...key, ...position, rank: index + 1 }));
  await executor.execute(sql`
    insert into ${fundPositions}
    select * from json_populate_recordset(null::${fundPositions}, ${JSON.stringify(rows)})`);
}
