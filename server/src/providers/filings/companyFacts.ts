import { countDaysBetween } from '@keelson/core/math/calendarDate';
import { Decimal } from '@keelson/core/math/decimal';
import {
  addFreeCashFlow,
  FISCAL_YEAR_COUNT,
  type Fundamentals,
} from '@keelson/core/valuation/fundamentals';
import { groupBy, mapValues, sortBy, uniq, uniqWith } from 'es-toolkit';

import { selectShareCount } from './shareCount';
import { createFactReader, type Fact, isFromAnnualReport } from './xbrlFacts';

const MIN_YEAR_DAYS = 350;
const MAX_YEAR_DAYS = 380;

/** In order of preference. Total revenue precedes contract revenue, which can be only a part. */
const METRIC_TAGS = {
  revenue: [
    'us-gaap:Revenues',
    'us-gaap:RevenuesNetOfInterestExpense',
    'us-gaap:RevenueFromContractWithCustomerExcludingAssessedTax',
    'us-gaap:RevenueFromContractWithCustomerIncludingAssessedTax',
    'us-gaap:SalesRevenueNet',
    'ifrs-full:Revenue',
    'ifrs-full:RevenueFromContractsWithCustomers',
  ],
  net_income: [
    'us-gaap:NetIncomeLoss',
    'us-gaap:ProfitLoss',
    'ifrs-full:ProfitLossAttributableToOwnersOfParent',
    'ifrs-full:ProfitLoss',
  ],
  op_cash_flow: [
    'us-gaap:NetCashProvidedByUsedInOperatingActivities',
    'us-gaap:NetCashProvidedByUsedInOperatingActivitiesContinuingOperations',
    'ifrs-full:CashFlowsFromUsedInOperatingActivities',
    'ifrs-full:CashFlowsFromUsedInOperations',
  ],
  capex: [
    'us-gaap:PaymentsToAcquirePropertyPlantAndEquipment',
    'us-gaap:PaymentsToAcquireProductiveAssets',
    'ifrs-full:PurchaseOfPropertyPlantAndEquipmentClassifiedAsInvestingActivities',
    'ifrs-full:PurchaseOfPropertyPlantAndEquipmentIntangibleAssetsOtherThanGoodwillInvestmentPropertyAndOtherNoncurrentAssets',
  ],
};

type FiscalPeriod = { period_end: string; fiscal_year: number };

/** Extracts the latest fiscal years and the share count from a companyfacts reply. */
export function parseCompanyFacts(json: string): Omit<Fundamentals, 'filings_url'> {
  const readFacts = createFactReader(json);
  const annualFacts = mapValues(METRIC_TAGS, (tags) =>
    tags.flatMap((tag) => sortBy(readFacts(tag).filter(isAnnualFact), ['filed']).reverse()),
  );
  const currency =
    selectCurrency(annualFacts.op_cash_flow) ??
    selectCurrency(Object.values(annualFacts).flat()) ??
    'USD';
  const facts = mapValues(annualFacts, (list) => list.filter((fact) => fact.unit === currency));

  const periodEnds = selectPeriodEnds([facts.op_cash_flow, facts.revenue, facts.net_income]);
  const financials = labelFiscalYears(periodEnds, Object.values(facts).flat()).map((period) =>
    addFreeCashFlow({
      ...period,
      ...mapValues(facts, (list) => findPreferredValue(list, period.period_end)),
    }),
  );
  const latestPeriodEnd = periodEnds.at(-1);
  const share_count = latestPeriodEnd ? selectShareCount(readFacts, latestPeriodEnd) : null;
  return { currency, financials, share_count };
}

/** An annual report also holds quarters, and a 10-Q can hold twelve months. */
function isAnnualFact(fact: Fact): boolean {
  if (!isFromAnnualReport(fact) || !fact.start) return false;
  const dayCount = countDaysBetween(fact.start, fact.end);
  return dayCount >= MIN_YEAR_DAYS && dayCount <= MAX_YEAR_DAYS;
}

/** `facts` are ordered by tag preference, then by latest filing. */
function findPreferredValue(facts: Fact[], periodEnd: string): string | null {
  const fact = facts.find(({ end }) => end === periodEnd);
  return fact ? new Decimal(fact.val).toFixed() : null;
}

/** Newest first. */
function listPeriodEnds(facts: Fact[]): string[] {
  return uniq(facts.map((fact) => fact.end))
    .sort()
    .reverse();
}

/** A convenience translation to dollars covers fewer periods than the reporting currency. */
function selectCurrency(facts: Fact[]): string | undefined {
  const currencies = Object.entries(groupBy(facts, (fact) => fact.unit)).map(([unit, list]) => {
    const periodEnds = listPeriodEnds(list);
    return {
      unit,
      latestEnd: periodEnds[0],
      periodCount: periodEnds.length,
      factCount: list.length,
    };
  });
  return sortBy(currencies, ['latestEnd', 'periodCount', 'factCount']).at(-1)?.unit;
}

/** Oldest first. Of two overlapping periods, the one from the earlier of `factLists` is kept. */
function selectPeriodEnds(factLists: Fact[][]): string[] {
  const periodEnds = uniqWith(
    factLists.flatMap(listPeriodEnds),
    (first, second) => Math.abs(countDaysBetween(first, second)) < MIN_YEAR_DAYS,
  );
  return periodEnds.sort().slice(-FISCAL_YEAR_COUNT);
}

/** A period that appears only as a comparative is counted back from the following one. */
function labelFiscalYears(periodEnds: string[], facts: Fact[]): FiscalPeriod[] {
  const newestFactOfEachFiling = Object.values(groupBy(facts, (fact) => fact.accn)).flatMap(
    (list) => sortBy(list, ['end']).slice(-1),
  );
  const filings = sortBy(newestFactOfEachFiling, ['filed']);

  const periods: FiscalPeriod[] = [];
  for (const period_end of periodEnds.toReversed()) {
    const filedYear = filings.find((fact) => fact.end === period_end && fact.fy)?.fy;
    const inferredYear = periods[0] ? periods[0].fiscal_year - 1 : Number(period_end.slice(0, 4));
    periods.unshift({ period_end, fiscal_year: filedYear ?? inferredYear });
  }
  return periods;
}
