import type { Instrument, Quote } from '@keelson/core/api/market';
import { calculateTrailingYieldPct } from '@keelson/core/market/dividends';
import { calculateTotalReturnCloses, type PriceHistory } from '@keelson/core/market/priceHistory';
import type { SecurityEvidence } from '@keelson/core/planning/securityPoints';
import {
  calculateDailyReturns,
  calculateMaxDrawdown,
  calculateVolatility,
  MIN_RETURN_COUNT,
} from '@keelson/core/risk/riskStatistics';

import { getNewYorkDate } from '../../../../../calendar/newYorkTime';
import { createCoverageSource } from '../../filings/fundWording';
import type { Source, ToolContext } from '../../tool';
import { listPriceSources } from '../planningSources';

type LoadedEvidence = { evidence: SecurityEvidence[]; sources: Source[] };

/** In the order of `instruments`. Data that an outage leaves missing is null. */
export async function loadSecurityEvidence(
  instruments: readonly Instrument[],
  context: ToolContext,
): Promise<LoadedEvidence> {
  const { market, funds, valuation } = context;
  const symbols = instruments.map((instrument) => instrument.symbol);
  const stockSymbols = instruments.flatMap(({ symbol, type }) => (type === 'stock' ? symbol : []));
  const [quotes, histories, valuations, activityBySymbol] = await Promise.all([
    market.getQuotes(symbols),
    market.getHistories(symbols),
    valuation.getValuations(stockSymbols),
    funds.getActivityBySymbol(),
  ]);
  const yieldsPct = await loadYieldsPct(quotes, context);
  const evidence = instruments.map((instrument) => ({
    instrument,
    price: quotes.get(instrument.symbol)?.price ?? null,
    valuation: valuations.get(instrument.symbol) ?? null,
    activity: activityBySymbol.get(instrument.symbol) ?? null,
    dividendYieldPct: yieldsPct.get(instrument.symbol) ?? null,
    ...measureRisk(histories.get(instrument.symbol)),
  }));
  const sources = [
    ...(await listPriceSources(context, quotes.values())),
    ...(await listFilingSources(evidence, context)),
  ];
  return { evidence, sources };
}

/** The trailing 12-month yield of each symbol in `quotes` whose dividends are known. */
export async function loadYieldsPct(
  quotes: ReadonlyMap<string, Quote>,
  { market, now }: ToolContext,
): Promise<Map<string, number>> {
  const dividendsBySymbol = await market.getDividends([...quotes.keys()]);
  const currentDate = getNewYorkDate(now);
  return new Map(
    [...quotes.values()].flatMap(({ symbol, price }) => {
      const dividends = dividendsBySymbol.get(symbol);
      return dividends ? [[symbol, calculateTrailingYieldPct(dividends, price, currentDate)]] : [];
    }),
  );
}

function measureRisk(
  history: PriceHistory | undefined,
): Pick<SecurityEvidence, 'volatilityPct' | 'maxDrawdownPct'> {
  const dailyReturns = calculateDailyReturns(history ? calculateTotalReturnCloses(history) : []);
  if (dailyReturns.length < MIN_RETURN_COUNT) return { volatilityPct: null, maxDrawdownPct: null };
  return {
    volatilityPct: 100 * calculateVolatility(dailyReturns),
    maxDrawdownPct: -100 * calculateMaxDrawdown(dailyReturns),
  };
}

async function listFilingSources(
  evidence: readonly SecurityEvidence[],
  { funds }: ToolContext,
): Promise<Source[]> {
  const sources: Source[] = [];
  const valuation = evidence.find((item) => item.valuation)?.valuation;
  if (valuation) {
    sources.push({
      title: valuation.is_sample ? 'Sample annual reports' : 'Annual reports filed with the SEC',
      as_of: valuation.computed_at,
      url: evidence.length === 1 ? valuation.filings_url : null,
    });
  }
  if (evidence.some((item) => item.activity)) {
    sources.push(createCoverageSource(await funds.getFundTrends()));
  }
  return sources;
}
