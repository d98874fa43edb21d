import type { FundPosition } from '@keelson/core/api/funds';
import { formatIssuerName } from '@keelson/core/funds/labels';
import { buildPositions, type IdentifiedHolding } from '@keelson/core/funds/positionChanges';
import { getPreviousQuarterEnd } from '@keelson/core/funds/quarters';
import type { ReportedHolding } from '@keelson/core/funds/reportedHoldings';
import { calculateSplitFactor, type Split } from '@keelson/core/market/splits';
import { compact, countBy, uniq } from 'es-toolkit';

import type { MarketReader } from '../market/marketReader';
import type { PeriodHoldings } from './periodImport';

type InstrumentDisplay = Pick<FundPosition, 'name' | 'logo_url'>;

/** What the market data says about a fund's CUSIPs. A failed lookup leaves its key out. */
type SecurityLookup = {
  symbolsByCusip: ReadonlyMap<string, string | null>;
  displaysBySymbol: ReadonlyMap<string, InstrumentDisplay>;
  splitsBySymbol: ReadonlyMap<string, readonly Split[]>;
};

/** `knownPositions` supply the symbols and names that `market` cannot. */
export async function lookUpSecurities(
  cusips: string[],
  knownPositions: FundPosition[],
  market: MarketReader | null,
): Promise<SecurityLookup> {
  const symbolsByCusip = new Map(await market?.findSymbolsByCusip(cusips));
  const displaysBySymbol = new Map<string, InstrumentDisplay>();
  for (const { cusip, symbol, name, logo_url } of knownPositions) {
    if (!symbolsByCusip.has(cusip)) symbolsByCusip.set(cusip, symbol);
    if (symbol !== null) displaysBySymbol.set(symbol, { name, logo_url });
  }
  const symbols = uniq(compact([...symbolsByCusip.values()]));
  for (const { symbol, short_name, logo_url } of (await market?.listActiveInstruments()) ?? []) {
    displaysBySymbol.set(symbol, { name: short_name, logo_url });
  }
  return {
    symbolsByCusip,
    displaysBySymbol,
    splitsBySymbol: new Map(await market?.getSplits(symbols)),
  };
}

/** Whether labels computed with `lookup` would be as well informed as those of `positions`. */
export function hasSplitData(positions: FundPosition[], lookup: SecurityLookup): boolean {
  return positions.every(({ symbol }) => symbol === null || lookup.splitsBySymbol.has(symbol));
}

/** Compares `current` with the quarter before it, if `allPeriods` has both in full. */
export function buildPeriodPositions(
  current: PeriodHoldings,
  allPeriods: PeriodHoldings[],
  lookup: SecurityLookup,
): FundPosition[] {
  const { period, is_complete } = current.source;
  const previousPeriod = getPreviousQuarterEnd(period);
  const previous = allPeriods.find(({ source }) => source.period === previousPeriod);
  const isComparable = is_complete && previous?.source.is_complete;
  const splitRatios = new Map(
    [...lookup.splitsBySymbol].map(([symbol, splits]) => [
      symbol,
      calculateSplitFactor(splits, previousPeriod, period).toNumber(),
    ]),
  );
  return buildPositions(
    identifyHoldings(current.holdings, lookup),
    isComparable ? identifyHoldings(previous.holdings, lookup) : null,
    splitRatios,
  );
}

/** A symbol that the lookup gives to several CUSIPs of one report identifies none of them. */
function identifyHoldings(
  holdings: ReportedHolding[],
  lookup: SecurityLookup,
): IdentifiedHolding[] {
  const matches = holdings.map(({ cusip }) => lookup.symbolsByCusip.get(cusip));
  const cusipCounts = countBy(compact(matches), (symbol) => symbol);
  return holdings.map(({ issuer, cusip, value_usd, shares }, index) => {
    const match = matches[index];
    const symbol = match && cusipCounts[match] === 1 ? match : null;
    const display = symbol === null ? undefined : lookup.displaysBySymbol.get(symbol);
    const { name = formatIssuerName(issuer), logo_url = null } = display ?? {};
    return { issuer, cusip, value_usd, shares, symbol, name, logo_url };
  });
}
