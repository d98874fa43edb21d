import type { TrackedFund } from '@keelson/core/api/funds';
import { count, eq, max, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database';
import { getSingleRow } from '../../database/rows';
import { fundReports, funds } from '../../database/schema/filings';
import { memoizeWeakly } from '../../memoizeWeakly';

type FundStatus = TrackedFund & {
  active: boolean;
  report_count: number;
  latest_period: string | null;
};

const fundColumns = { id: funds.id, name: funds.name, manager: funds.manager, cik: funds.cik };

export function listActiveFunds(executor: Executor): Promise<TrackedFund[]> {
  return executor.select(fundColumns).from(funds).where(eq(funds.active, true)).orderBy(funds.name);
}

export function listFundStatuses(executor: Executor): Promise<FundStatus[]> {
  return executor
    .select({
      ...fundColumns,
      active: funds.active,
      report_count: count(fundReports.period),
      latest_period: max(fundReports.period),
    })
    .from(funds)
    .leftJoin(fundReports, eq(fundReports.fund_id, funds.id))
    .groupBy(funds.id)
    .orderBy(funds.name);
}

const prepareChecksum = memoizeWeakly((executor: Executor) =>
  executor
    .select({
      checksum: sql<string>`coalesce(md5(string_agg(${funds}::text, '' order by ${funds.id})), '')`,
    })
    .from(funds)
    .prepare('get_funds_checksum'),
);

/** Changes whenever a fund or one of its reports does, including an edit in plain SQL. */
export async function getFundsChecksum(executor: Executor): Promise<string> {
  return getSingleRow(await prepareChecksum(executor).execute()).checksum;
}

/** Adds a fund, or updates and reactivates the one that has its CIK. */
export async function upsertFund(
  executor: Executor,
  fund: { cik: string; name: string; manager?: string },
): Promise<TrackedFund> {
  const rows = await executor
    .insert(funds)
    .values(fund)
    .onConflictDoUpdate({ target: funds.cik, set: { ...fund, active: true } })
    .returning(fundColumns);
  return getSingleRow(rows);
}

export async function deactivateFund(
  executor: Executor,
  cik: string,
): Promise<TrackedFund | undefined> {
  const [fund] = await executor
    .update(funds)
    .set({ active: false })
    .where(eq(funds.cik, cik))
    .returning(fundColumns);
  return fund;
}
