import { readFileSync } from 'node:fs';

import { sectorSchema } from '@keelson/core/api/market';
import { type CatalogEtf, ETF_CATALOG } from '@keelson/core/market/etfCatalog';
import type { Split } from '@keelson/core/market/splits';
import type { InstrumentProfile } from '@keelson/server/providers/market-data/marketDataProvider';
import * as z from 'zod';

import { getFundModel, getFundPrice, MARKET_VOLATILITY_PCT, SECTOR_MODELS } from './fundModels';
import { createExposures, type PriceModel } from './priceModel';

export type SampleInstrument = {
  profile: InstrumentProfile;
  cusip: string | null;
  priceModel: PriceModel;
  dividendYieldPct: number;
  paysMonthly: boolean;
  splits: Split[];
};

export const BLANK_PROFILE = {
  type: 'stock',
  sector: null,
  exchange: 'ARCX',
  cik: null,
  is_active: true,
  is_depositary_receipt: false,
  is_preferred: false,
  description: null,
  homepage_url: null,
  list_date: null,
  employee_count: null,
  class_share_count: null,
  total_share_count: null,
  logo_path: null,
} satisfies Partial<InstrumentProfile>;

/** New shares per old share, by symbol and execution date. */
const SPLIT_RATIOS: Record<string, Record<string, number>> = {
  AAPL: { '2020-08-31': 4 },
  AMZN: { '2022-06-06': 20 },
  AVGO: { '2024-07-15': 10 },
  CMG: { '2024-06-26': 50 },
  GOOG: { '2022-07-18': 20 },
  GOOGL: { '2022-07-18': 20 },
  NFLX: { '2025-11-17': 10 },
  NVDA: { '2021-07-20': 4, '2024-06-10': 10 },
  SCHD: { '2024-10-11': 3 },
  TSLA: { '2020-08-31': 5, '2022-08-25': 3 },
  WMT: { '2024-02-26': 3 },
};

const stockRowSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  exchange: z.string(),
  cik: z.string(),
  cusip: z.string(),
  sector: sectorSchema,
  price: z.coerce.number(),
  share_count_millions: z.coerce.number(),
  beta: z.coerce.number(),
  own_volatility_pct: z.coerce.number(),
  past_growth_pct: z.coerce.number(),
  dividend_yield_pct: z.coerce.number(),
  description: z.string(),
});
type StockRow = z.infer<typeof stockRowSchema>;

/** Names and identifiers are real. Prices, share counts and yields are only plausible. */
export const SAMPLE_INSTRUMENTS: ReadonlyMap<string, SampleInstrument> = new Map(
  [...readStockRows().map(buildStock), ...ETF_CATALOG.map(buildFund)].map((instrument) => [
    instrument.profile.symbol,
    instrument,
  ]),
);

function readStockRows(): StockRow[] {
  const [columnNames = [], ...rows] = readFileSync(new URL('stocks.psv', import.meta.url), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split('|'));
  return rows.map((cells) =>
    stockRowSchema.parse(
      Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])),
    ),
  );
}

function buildStock(row: StockRow): SampleInstrument {
  const { symbol, name, exchange, sector, description } = row;
  const shareCount = row.share_count_millions * 1e6;
  return {
    profile: {
      ...BLANK_PROFILE,
      symbol,
      name,
      exchange,
      sector,
      description,
      cik: row.cik.padStart(10, '0'),
      is_depositary_receipt: /(Depositary|Registry) Shares$/.test(name),
      class_share_count: shareCount,
      total_share_count: shareCount,
    },
    cusip: row.cusip,
    priceModel: {
      anchorPrice: row.price,
      pastGrowthPct: row.past_growth_pct,
      exposures: createExposures({
        market: row.beta * MARKET_VOLATILITY_PCT,
        [sector]: SECTOR_MODELS[sector].volatilityPct,
        // Keyed by company, so that its share classes move together.
        [`company ${row.cik}`]: row.own_volatility_pct,
      }),
    },
    dividendYieldPct: row.dividend_yield_pct,
    paysMonthly: false,
    splits: listSplits(symbol),
  };
}

function buildFund(etf: CatalogEtf): SampleInstrument {
  const { growthPct, yieldPct, factors } = getFundModel(etf);
  return {
    profile: { ...BLANK_PROFILE, symbol: etf.symbol, name: etf.name, type: 'etf' },
    cusip: null,
    priceModel: {
      anchorPrice: getFundPrice(etf.symbol),
      pastGrowthPct: growthPct - etf.expenseRatioPct,
      exposures: createExposures(factors),
    },
    dividendYieldPct: yieldPct,
    paysMonthly: ['bonds', 'cash'].includes(etf.assetClass) || etf.category === 'covered_call',
    splits: listSplits(etf.symbol),
  };
}

function listSplits(symbol: string): Split[] {
  return Object.entries(SPLIT_RATIOS[symbol] ?? {}).map(([execution_date, split_to]) => ({
    execution_date,
    split_from: 1,
    split_to,
  }));
}
