export const SECTORS = [
  'technology',
  'communication_services',
  'consumer_discretionary',
  'consumer_staples',
  'energy',
  'financials',
  'health_care',
  'industrials',
  'materials',
  'real_estate',
  'utilities',
] as const;
export type Sector = (typeof SECTORS)[number];

export const SECTOR_LABELS: Record<Sector, string> = {
  technology: 'Technology',
  communication_services: 'Communications',
  consumer_discretionary: 'Consumer discretionary',
  consumer_staples: 'Consumer staples',
  energy: 'Energy',
  financials: 'Financials',
  health_care: 'Health care',
  industrials: 'Industrials',
  materials: 'Materials',
  real_estate: 'Real estate',
  utilities: 'Utilities',
};

/** For tiles and legends, where the full label does not fit. */
export const SHORT_SECTOR_LABELS: Record<Sector, string> = {
  ...SECTOR_LABELS,
  communication_services: 'Comm. svcs',
  consumer_discretionary: 'Discretionary',
  consumer_staples: 'Staples',
};

/** The fund whose price stands for each sector of the S&P 500. */
export const SECTOR_ETF_SYMBOLS: Record<Sector, string> = {
  technology: 'XLK',
  communication_services: 'XLC',
  consumer_discretionary: 'XLY',
  consumer_staples: 'XLP',
  energy: 'XLE',
  financials: 'XLF',
  health_care: 'XLV',
  industrials: 'XLI',
  materials: 'XLB',
  real_estate: 'XLRE',
  utilities: 'XLU',
};

export const SECTOR_SYMBOLS = Object.values(SECTOR_ETF_SYMBOLS);
