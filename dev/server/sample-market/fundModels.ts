import type { CatalogEtf } from '@keelson/core/market/etfCatalog';
import type { EtfCategory } from '@keelson/core/market/etfCategories';
import type { Sector } from '@keelson/core/market/sectors';

export const MARKET_VOLATILITY_PCT = 16;

/** `factors` holds each factor's annual volatility in percent. */
type FundModel = { growthPct: number; yieldPct: number; factors: Record<string, number> };

type SectorModel = { beta: number; volatilityPct: number; growthPct: number; yieldPct: number };

export const SECTOR_MODELS: Record<Sector, SectorModel> = {
  technology: { beta: 1.3, volatilityPct: 10, growthPct: 16, yieldPct: 0.6 },
  communication_services: { beta: 1.05, volatilityPct: 9, growthPct: 12, yieldPct: 1.1 },
  consumer_discretionary: { beta: 1.2, volatilityPct: 9, growthPct: 6, yieldPct: 0.8 },
  consumer_staples: { beta: 0.5, volatilityPct: 9, growthPct: 2, yieldPct: 2.7 },
  energy: { beta: 0.65, volatilityPct: 19, growthPct: 7, yieldPct: 3.2 },
  financials: { beta: 0.95, volatilityPct: 9, growthPct: 9, yieldPct: 1.4 },
  health_care: { beta: 0.6, volatilityPct: 10, growthPct: 4, yieldPct: 1.6 },
  industrials: { beta: 0.95, volatilityPct: 7, growthPct: 10, yieldPct: 1.3 },
  materials: { beta: 0.9, volatilityPct: 10, growthPct: 3, yieldPct: 1.9 },
  real_estate: { beta: 0.75, volatilityPct: 12, growthPct: -1, yieldPct: 3.6 },
  utilities: { beta: 0.45, volatilityPct: 13, growthPct: 5, yieldPct: 2.7 },
};

/** The factor `own` is shared only by the funds of one overlap group. */
const CATEGORY_MODELS: Record<EtfCategory, FundModel> = {
  us_total_market: {
    growthPct: 10,
    yieldPct: 1.15,
    factors: { market: 16.2, size: 1.2, technology: 1.2 },
  },
  us_large: { growthPct: 10.5, yieldPct: 1.15, factors: { market: 16, technology: 1.5, own: 0.6 } },
  us_growth: { growthPct: 14, yieldPct: 0.45, factors: { market: 19, technology: 6, own: 2 } },
  us_value: { growthPct: 7, yieldPct: 2, factors: { market: 13, technology: -4, financials: 3 } },
  us_mid: { growthPct: 6, yieldPct: 1.4, factors: { market: 16.5, size: 5, own: 2 } },
  us_small: { growthPct: 5, yieldPct: 1.3, factors: { market: 18, size: 10, own: 2 } },
  us_dividend: { growthPct: 5, yieldPct: 2.4, factors: { market: 12, technology: -4, own: 4 } },
  world: { growthPct: 8, yieldPct: 1.8, factors: { market: 14.8, international: 3.4 } },
  balanced: {
    growthPct: 4.5,
    yieldPct: 2.3,
    factors: { market: 10.5, international: 2.5, bonds: 1.5 },
  },
  international: {
    growthPct: 5,
    yieldPct: 3,
    factors: { market: 12.5, international: 9, emerging: 2.5 },
  },
  developed_markets: { growthPct: 5.5, yieldPct: 3, factors: { market: 13, international: 9 } },
  emerging_markets: {
    growthPct: 3,
    yieldPct: 2.7,
    factors: { market: 11, international: 9, emerging: 10 },
  },
  us_bonds: { growthPct: -0.5, yieldPct: 3.8, factors: { market: 1, bonds: 5.5 } },
  international_bonds: {
    growthPct: -0.5,
    yieldPct: 3.6,
    factors: { market: 0.7, bonds: 3.7, own: 2.5 },
  },
  short_term_bonds: { growthPct: 0, yieldPct: 3.8, factors: { bonds: 2, own: 0.6 } },
  treasury_bonds: { growthPct: -0.7, yieldPct: 3.7, factors: { bonds: 6, own: 1 } },
  long_term_bonds: { growthPct: -5, yieldPct: 4.3, factors: { bonds: 14, own: 4 } },
  inflation_protected_bonds: {
    growthPct: 0,
    yieldPct: 3.6,
    factors: { market: 0.7, bonds: 3, own: 1.8 },
  },
  corporate_bonds: { growthPct: -0.5, yieldPct: 4.5, factors: { market: 2.5, bonds: 6.5, own: 1 } },
  high_yield_bonds: { growthPct: 0, yieldPct: 5.7, factors: { market: 5.5, bonds: 3, own: 3 } },
  municipal_bonds: { growthPct: -0.5, yieldPct: 3.2, factors: { market: 0.6, bonds: 3, own: 2.5 } },
  treasury_bills: { growthPct: 0, yieldPct: 3.9, factors: { own: 0.1 } },
  sector: { growthPct: 8, yieldPct: 1.5, factors: { market: 16, own: 10 } },
  thematic: {
    growthPct: 0,
    yieldPct: 0,
    factors: { market: 30, technology: 8, size: 10, own: 22 },
  },
  covered_call: { growthPct: 0.5, yieldPct: 8.5, factors: { market: 10.5, own: 4 } },
  leveraged: {
    growthPct: 18,
    yieldPct: 0.7,
    factors: { market: 57, technology: 18, nasdaq_100: 6 },
  },
  single_country: {
    growthPct: 3,
    yieldPct: 1.8,
    factors: { market: 10, international: 9, own: 14 },
  },
  precious_metal: { growthPct: 16, yieldPct: 0, factors: { market: 1.5, gold: 15, own: 5 } },
  commodity: { growthPct: 3, yieldPct: 0, factors: { market: 5, energy: 24, own: 18 } },
  cryptocurrency: { growthPct: 20, yieldPct: 0, factors: { market: 20, own: 46 } },
};

// prettier-ignore
const FUND_PRICES: Record<string, number> = {
  VTI: 334, ITOT: 148, SCHB: 26, VOO: 624, SPY: 679, IVV: 682, SPYM: 80, SCHX: 27, MLRG: 94,
  RSP: 191, DIA: 480, QQQ: 612, QQQM: 252, VUG: 486, SCHG: 33, IWF: 472, VTV: 191, IWD: 210,
  VO: 290, IJH: 66, VB: 258, MSML: 65, SCHA: 28, IJR: 120, IWM: 246, AVUV: 102, SCHD: 27.5,
  VYM: 143, HDV: 121, VIG: 220, DGRO: 69, VT: 141, ACWI: 141, AOA: 89, AOR: 65, VXUS: 75,
  IXUS: 85, VEU: 73, VEA: 62, IEFA: 89, EFA: 96, SCHF: 24, VWO: 54, IEMG: 67, EEM: 55, BND: 74,
  AGG: 100, SCHZ: 23.4, BNDX: 48.5, IAGG: 50, BSV: 79, VGSH: 58.7, SHY: 83, VGIT: 60, IEF: 96,
  TLT: 87, VGLT: 56, VTIP: 49.5, STIP: 102, SCHP: 26.5, TIP: 110, VCIT: 84, LQD: 110, HYG: 81,
  VTEB: 50, MUB: 107, SGOV: 100.4, VBIL: 75.5, BIL: 91.5, XLK: 144, VGT: 754, SMH: 360,
  SOXX: 301, XLC: 118, XLY: 119, XLP: 78, XLE: 45, XLF: 55, XLV: 155, XLI: 155, XLB: 45, XLU: 43,
  XLRE: 40, VNQ: 88, SCHH: 21, ARKK: 77, JEPI: 57, JEPQ: 58, TQQQ: 53, EWJ: 81, INDA: 54,
  MCHI: 60, GLD: 396, IAU: 81, GLDM: 85, SLV: 64, USO: 69, IBIT: 50, FBTC: 76,
};
const DEFAULT_FUND_PRICE = 50;

/** Funds that are far from typical of their category. */
const FUND_OVERRIDES: Record<string, Partial<FundModel>> = {
  SCHD: { yieldPct: 3.8 },
  HDV: { yieldPct: 3.2 },
  VIG: { yieldPct: 1.6 },
  DIA: { growthPct: 7.5, factors: { market: 14, financials: 2, industrials: 2, own: 3.5 } },
  RSP: { growthPct: 6, factors: { market: 15, size: 4, technology: -2 } },
};

export function getFundPrice(symbol: string): number {
  return FUND_PRICES[symbol] ?? DEFAULT_FUND_PRICE;
}

export function getFundModel(etf: CatalogEtf): FundModel {
  const baseModel = etf.sector ? getSectorFundModel(etf.sector) : CATEGORY_MODELS[etf.category];
  const model = { ...baseModel, ...FUND_OVERRIDES[etf.symbol] };
  const { own = 0, ...sharedFactors } = model.factors;
  return { ...model, factors: { [etf.overlapGroup ?? etf.symbol]: own, ...sharedFactors } };
}

function getSectorFundModel(sector: Sector): FundModel {
  const { beta, volatilityPct, growthPct, yieldPct } = SECTOR_MODELS[sector];
  const factors = { market: beta * MARKET_VOLATILITY_PCT, [sector]: volatilityPct, own: 3 };
  return { growthPct, yieldPct, factors };
}
