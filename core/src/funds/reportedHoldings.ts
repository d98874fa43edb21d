/** Shares of one security in a 13F. The form reports whole dollars, which a number holds exactly. */
export type ReportedHolding = { issuer: string; cusip: string; value_usd: number; shares: number };

export type HoldingsFiling = {
  /** True for a NEW HOLDINGS amendment, which extends the earlier filings and does not replace them. */
  isAddition: boolean;
  holdings: ReportedHolding[];
};

/** Returns one holding per CUSIP, largest first, under the issuer name of its first row. */
export function sumByCusip(rows: readonly ReportedHolding[]): ReportedHolding[] {
  const holdings = new Map<string, ReportedHolding>();
  for (const row of rows) {
    const total = holdings.get(row.cusip) ?? { ...row, value_usd: 0, shares: 0 };
    total.value_usd += row.value_usd;
    total.shares += row.shares;
    holdings.set(row.cusip, total);
  }
  return [...holdings.values()].sort((first, second) => second.value_usd - first.value_usd);
}

/** Combines the `filings` of one period, given in order of acceptance. */
export function applyAmendments(filings: readonly HoldingsFiling[]): ReportedHolding[] {
  const rows = filings.reduce<ReportedHolding[]>(
    (earlierRows, { isAddition, holdings }) =>
      isAddition ? [...earlierRows, ...holdings] : holdings,
    [],
  );
  return sumByCusip(rows);
}

export function sumHoldingValues(holdings: readonly ReportedHolding[]): number {
  return holdings.reduce((total, holding) => total + holding.value_usd, 0);
}
