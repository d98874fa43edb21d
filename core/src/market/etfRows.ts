import type { AssetClass, EtfCategory } from './etfCategories';
import type { Sector } from './sectors';

/**
 * The month of the net expense ratios, which were compared with third-party copies of the issuers'
 * fund lists. The ratios of AVUV and USO are unconfirmed for that month.
 */
export const ETF_CATALOG_DATE = '2026-12-01';

export type AssetClassWeights = Partial<Record<AssetClass, number>>;

type EtfRow = [
  symbol: string,
  issuer: string,
  name: string,
  expenseRatioPct: number,
  details?: { group?: string; sector?: Sector; weights?: AssetClassWeights },
];

const VT_WEIGHTS = { us_stocks: 0.62, international_stocks: 0.38 };
const ACWI_WEIGHTS = { us_stocks: 0.65, international_stocks: 0.35 };

export const ETF_ROWS: Record<EtfCategory, EtfRow[]> = {
  us_total_market: [
    ['VTI', 'Vanguard', 'Total Stock Market ETF', 0.03, { group: 'us_total_market' }],
    ['ITOT', 'iShares', 'Core S&P Total US Stock Market ETF', 0.03, { group: 'us_total_market' }],
    ['SCHB', 'Schwab', 'US Broad Market ETF', 0.03, { group: 'us_total_market' }],
  ],
  us_large: [
    ['VOO', 'Vanguard', 'S&P 500 ETF', 0.03, { group: 'us_large' }],
    ['SPY', 'State Street', 'SPDR S&P 500 ETF', 0.09, { group: 'us_large' }],
    ['IVV', 'iShares', 'Core S&P 500 ETF', 0.03, { group: 'us_large' }],
    ['SPYM', 'State Street', 'SPDR Portfolio S&P 500 ETF', 0.02, { group: 'us_large' }],
    ['SCHX', 'Schwab', 'US Large-Cap ETF', 0.03, { group: 'us_large' }],
    ['MLRG', 'iShares', 'MSCI USA ETF', 0.03, { group: 'us_large' }],
    ['RSP', 'Invesco', 'S&P 500 Equal Weight ETF', 0.2],
    ['DIA', 'State Street', 'SPDR Dow Jones Industrial Average ETF', 0.16],
  ],
  us_growth: [
    ['QQQ', 'Invesco', 'QQQ Trust', 0.18, { group: 'nasdaq_100' }],
    ['QQQM', 'Invesco', 'Nasdaq 100 ETF', 0.15, { group: 'nasdaq_100' }],
    ['VUG', 'Vanguard', 'Growth ETF', 0.03, { group: 'us_growth' }],
    ['SCHG', 'Schwab', 'US Large-Cap Growth ETF', 0.04, { group: 'us_growth' }],
    ['IWF', 'iShares', 'Russell 1000 Growth ETF', 0.18, { group: 'us_growth' }],
  ],
  us_value: [
    ['VTV', 'Vanguard', 'Value ETF', 0.03, { group: 'us_value' }],
    ['IWD', 'iShares', 'Russell 1000 Value ETF', 0.18, { group: 'us_value' }],
  ],
  us_mid: [
    ['VO', 'Vanguard', 'Mid-Cap ETF', 0.03],
    ['IJH', 'iShares', 'Core S&P Mid-Cap ETF', 0.05],
  ],
  us_small: [
    ['VB', 'Vanguard', 'Small-Cap ETF', 0.03, { group: 'us_small' }],
    ['MSML', 'iShares', 'MSCI USA Small-Cap ETF', 0.04, { group: 'us_small' }],
    ['SCHA', 'Schwab', 'US Small-Cap ETF', 0.03, { group: 'us_small' }],
    ['IJR', 'iShares', 'Core S&P Small-Cap ETF', 0.06, { group: 'us_small' }],
    ['IWM', 'iShares', 'Russell 2000 ETF', 0.19, { group: 'us_small' }],
    ['AVUV', 'Avantis', 'US Small Cap Value ETF', 0.25],
  ],
  us_dividend: [
    ['SCHD', 'Schwab', 'US Dividend Equity ETF', 0.06, { group: 'high_dividend' }],
    ['VYM', 'Vanguard', 'High Dividend Yield ETF', 0.04, { group: 'high_dividend' }],
    ['HDV', 'iShares', 'Core High Dividend ETF', 0.08, { group: 'high_dividend' }],
    ['VIG', 'Vanguard', 'Dividend Appreciation ETF', 0.04, { group: 'dividend_growth' }],
    ['DGRO', 'iShares', 'Core Dividend Growth ETF', 0.08, { group: 'dividend_growth' }],
  ],
  world: [
    ['VT', 'Vanguard', 'Total World Stock ETF', 0.06, { group: 'world', weights: VT_WEIGHTS }],
    ['ACWI', 'iShares', 'MSCI ACWI ETF', 0.3, { group: 'world', weights: ACWI_WEIGHTS }],
  ],
  balanced: [
    [
      'AOA',
      'iShares',
      'Core 80/20 Aggressive Allocation ETF',
      0.15,
      { weights: { us_stocks: 0.48, international_stocks: 0.32, bonds: 0.2 } },
    ],
    [
      'AOR',
      'iShares',
      'Core 60/40 Balanced Allocation ETF',
      0.15,
      { weights: { us_stocks: 0.36, international_stocks: 0.24, bonds: 0.4 } },
    ],
  ],
  international: [
    ['VXUS', 'Vanguard', 'Total International Stock ETF', 0.05, { group: 'international' }],
    [
      'IXUS',
      'iShares',
      'Core MSCI Total International Stock ETF',
      0.07,
      { group: 'international' },
    ],
    ['VEU', 'Vanguard', 'FTSE All-World ex-US ETF', 0.04, { group: 'international' }],
  ],
  developed_markets: [
    ['VEA', 'Vanguard', 'FTSE Developed Markets ETF', 0.03, { group: 'developed' }],
    ['IEFA', 'iShares', 'Core MSCI EAFE ETF', 0.08, { group: 'developed' }],
    ['EFA', 'iShares', 'MSCI EAFE ETF', 0.31, { group: 'developed' }],
    ['SCHF', 'Schwab', 'International Equity ETF', 0.03, { group: 'developed' }],
  ],
  emerging_markets: [
    ['VWO', 'Vanguard', 'FTSE Emerging Markets ETF', 0.06, { group: 'emerging' }],
    ['IEMG', 'iShares', 'Core MSCI Emerging Markets ETF', 0.09, { group: 'emerging' }],
    ['EEM', 'iShares', 'MSCI Emerging Markets ETF', 0.72, { group: 'emerging' }],
  ],
  us_bonds: [
    ['BND', 'Vanguard', 'Total Bond Market ETF', 0.03, { group: 'us_bonds' }],
    ['AGG', 'iShares', 'Core US Aggregate Bond ETF', 0.03, { group: 'us_bonds' }],
    ['SCHZ', 'Schwab', 'US Aggregate Bond ETF', 0.03, { group: 'us_bonds' }],
  ],
  international_bonds: [
    ['BNDX', 'Vanguard', 'Total International Bond ETF', 0.07, { group: 'non_us_bonds' }],
    ['IAGG', 'iShares', 'Core International Aggregate Bond ETF', 0.07, { group: 'non_us_bonds' }],
  ],
  short_term_bonds: [
    ['BSV', 'Vanguard', 'Short-Term Bond ETF', 0.03],
    ['VGSH', 'Vanguard', 'Short-Term Treasury ETF', 0.03, { group: 'short_treasuries' }],
    ['SHY', 'iShares', '1-3 Year Treasury Bond ETF', 0.15, { group: 'short_treasuries' }],
  ],
  treasury_bonds: [
    ['VGIT', 'Vanguard', 'Intermediate-Term Treasury ETF', 0.03],
    ['IEF', 'iShares', '7-10 Year Treasury Bond ETF', 0.15],
  ],
  long_term_bonds: [
    ['TLT', 'iShares', '20+ Year Treasury Bond ETF', 0.15, { group: 'long_treasuries' }],
    ['VGLT', 'Vanguard', 'Long-Term Treasury ETF', 0.03, { group: 'long_treasuries' }],
  ],
  inflation_protected_bonds: [
    ['VTIP', 'Vanguard', 'Short-Term Inflation-Protected ETF', 0.03, { group: 'short_tips' }],
    ['STIP', 'iShares', '0-5 Year TIPS Bond ETF', 0.03, { group: 'short_tips' }],
    ['SCHP', 'Schwab', 'US TIPS ETF', 0.03, { group: 'tips' }],
    ['TIP', 'iShares', 'TIPS Bond ETF', 0.18, { group: 'tips' }],
  ],
  corporate_bonds: [
    ['VCIT', 'Vanguard', 'Intermediate-Term Corporate Bond ETF', 0.03],
    ['LQD', 'iShares', 'Investment Grade Corporate Bond ETF', 0.14],
  ],
  high_yield_bonds: [['HYG', 'iShares', 'High Yield Corporate Bond ETF', 0.49]],
  municipal_bonds: [
    ['VTEB', 'Vanguard', 'Tax-Exempt Bond ETF', 0.03, { group: 'municipal' }],
    ['MUB', 'iShares', 'National Muni Bond ETF', 0.05, { group: 'municipal' }],
  ],
  treasury_bills: [
    ['SGOV', 'iShares', '0-3 Month Treasury Bond ETF', 0.09, { group: 'treasury_bills' }],
    ['VBIL', 'Vanguard', '0-3 Month Treasury Bill ETF', 0.06, { group: 'treasury_bills' }],
    ['BIL', 'State Street', 'SPDR 1-3 Month T-Bill ETF', 0.14, { group: 'treasury_bills' }],
  ],
  sector: [
    [
      'XLK',
      'State Street',
      'Technology Select Sector ETF',
      0.08,
      { sector: 'technology', group: 'technology' },
    ],
    [
      'VGT',
      'Vanguard',
      'Information Technology ETF',
      0.09,
      { sector: 'technology', group: 'technology' },
    ],
    ['SMH', 'VanEck', 'Semiconductor ETF', 0.35, { sector: 'technology', group: 'chips' }],
    ['SOXX', 'iShares', 'Semiconductor ETF', 0.33, { sector: 'technology', group: 'chips' }],
    [
      'XLC',
      'State Street',
      'Communication Services Select Sector ETF',
      0.08,
      { sector: 'communication_services' },
    ],
    [
      'XLY',
      'State Street',
      'Consumer Discretionary Select Sector ETF',
      0.08,
      { sector: 'consumer_discretionary' },
    ],
    [
      'XLP',
      'State Street',
      'Consumer Staples Select Sector ETF',
      0.08,
      { sector: 'consumer_staples' },
    ],
    ['XLE', 'State Street', 'Energy Select Sector ETF', 0.08, { sector: 'energy' }],
    ['XLF', 'State Street', 'Financial Select Sector ETF', 0.08, { sector: 'financials' }],
    ['XLV', 'State Street', 'Health Care Select Sector ETF', 0.08, { sector: 'health_care' }],
    ['XLI', 'State Street', 'Industrial Select Sector ETF', 0.08, { sector: 'industrials' }],
    ['XLB', 'State Street', 'Materials Select Sector ETF', 0.08, { sector: 'materials' }],
    ['XLU', 'State Street', 'Utilities Select Sector ETF', 0.08, { sector: 'utilities' }],
    [
      'XLRE',
      'State Street',
      'Real Estate Select Sector ETF',
      0.08,
      { sector: 'real_estate', group: 'reits' },
    ],
    ['VNQ', 'Vanguard', 'Real Estate ETF', 0.13, { sector: 'real_estate', group: 'reits' }],
    ['SCHH', 'Schwab', 'US REIT ETF', 0.07, { sector: 'real_estate', group: 'reits' }],
  ],
  thematic: [['ARKK', 'ARK', 'Innovation ETF', 0.75]],
  covered_call: [
    ['JEPI', 'JPMorgan', 'Equity Premium Income ETF', 0.35],
    ['JEPQ', 'JPMorgan', 'Nasdaq Equity Premium Income ETF', 0.35],
  ],
  leveraged: [['TQQQ', 'ProShares', 'UltraPro QQQ', 0.78]],
  single_country: [
    ['EWJ', 'iShares', 'MSCI Japan ETF', 0.49],
    ['INDA', 'iShares', 'MSCI India ETF', 0.61],
    ['MCHI', 'iShares', 'MSCI China ETF', 0.59],
  ],
  precious_metal: [
    ['GLD', 'State Street', 'SPDR Gold Shares', 0.4, { group: 'gold' }],
    ['IAU', 'iShares', 'Gold Trust', 0.25, { group: 'gold' }],
    ['GLDM', 'State Street', 'SPDR Gold MiniShares', 0.1, { group: 'gold' }],
    ['SLV', 'iShares', 'Silver Trust', 0.5],
  ],
  commodity: [['USO', 'USCF', 'United States Oil Fund', 0.7]],
  cryptocurrency: [
    ['IBIT', 'iShares', 'Bitcoin Trust ETF', 0.25, { group: 'bitcoin' }],
    ['FBTC', 'Fidelity', 'Wise Origin Bitcoin Fund', 0.25, { group: 'bitcoin' }],
  ],
};
