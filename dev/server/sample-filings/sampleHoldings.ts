import type { ReportedHolding } from '@keelson/core/funds/reportedHoldings';
import { calculateSplitFactor } from '@keelson/core/market/splits';
import { sum } from 'es-toolkit';

import { getClose } from '../sample-market/priceModel';
import { SAMPLE_INSTRUMENTS } from '../sample-market/sampleInstruments';
import { type FundPortfolio, UNMAPPED_SYMBOL } from './fundPortfolios';
import { sampleVariation } from './sampleFundamentals';

/** Each position moves through these steps, one a quarter, so every quarter has each change. */
const SIZE_CYCLE = [0, 0, 1, 3, 3, 3, 2];
/** The other positions are sold for one quarter of each cycle. */
const PERMANENT_POSITION_COUNT = 4;

const UNMAPPED_INSTRUMENT = {
  profile: { name: 'Harbor Lane Hldgs Inc' },
  cusip: '99999A101',
  priceModel: { anchorPrice: 48, pastGrowthPct: 6, exposures: [] },
  splits: [],
};

export function buildSampleHoldings(
  cik: string,
  [valueInBillions, symbolsByWeight]: FundPortfolio,
  period: string,
): ReportedHolding[] {
  const quarterIndex = 4 * Number(period.slice(0, 4)) + Number(period.slice(5, 7)) / 3;
  const symbols = symbolsByWeight.split(' ');
  const getWeight = (index: number): number => 1 / (index + 2);
  const totalWeight = sum(symbols.map((_, index) => getWeight(index)));

  return symbols.flatMap((symbol, index) => {
    const cycleIndex = (quarterIndex + Number(cik) + 3 * index) % SIZE_CYCLE.length;
    if (cycleIndex === 0 && index >= PERMANENT_POSITION_COUNT) return [];
    const stepSize = 0.08 + 0.05 * sampleVariation(`${cik} ${symbol}`);
    const size = 0.9 + stepSize * (SIZE_CYCLE[cycleIndex] ?? 0);
    return buildHolding(
      symbol,
      (1e9 * valueInBillions * size * getWeight(index)) / totalWeight,
      period,
    );
  });
}

function buildHolding(symbol: string, anchorValue: number, period: string): ReportedHolding {
  const instrument =
    symbol === UNMAPPED_SYMBOL ? UNMAPPED_INSTRUMENT : SAMPLE_INSTRUMENTS.get(symbol);
  if (!instrument?.cusip) throw new Error(`sample symbol "${symbol}" has no CUSIP`);
  const { profile, cusip, priceModel, splits } = instrument;
  const adjustedShares = 100 * Math.round(anchorValue / priceModel.anchorPrice / 100);
  return {
    issuer: profile.name.toUpperCase().replace(/[.,]/g, ''),
    cusip,
    value_usd: Math.round(adjustedShares * getClose(priceModel, period)),
    shares: Math.round(adjustedShares / calculateSplitFactor(splits, period).toNumber()),
  };
}
