import { type Sector, SECTORS } from '@keelson/core/market/sectors';
import { sortBy } from 'es-toolkit';

/** The upstream gives the SEC's industry code (SIC) and no sector. */
const SIC_RANGES: Record<Sector, string> = {
  energy: '1200-1399 2900-2999 3533 4610-4619 4922 5170-5172 6792',
  materials: `0800-0899 1000-1099 1400-1499 2400-2499 2600-2699 2800-2899
    3000-3099 3200-3399 3410-3412`,
  industrials: `1500-1799 2520-2599 2750-2799 3400-3569 3580-3629 3640-3649
    3690-3699 3713-3715 3720-3749 3760-3769 3795 3812 3822 4000-4799 4950-4959 5000-5199
    7300-7399 7500-7699 8100-8199 8700-8999`,
  consumer_discretionary: `1520-1539 2200-2399 2450-2452 2500-2519 3010-3021 3100-3199
    3630-3639 3650-3652 3700-3799 3900-3999 5010-5019 5200-5999 7000-7299 7900-7999
    8200-8299 8351`,
  consumer_staples: `0100-0799 0900-0999 2000-2199 2840-2844 5140-5159 5180-5182 5331
    5399 5400-5499 5912`,
  health_care: '2830-2836 3826 3840-3851 5047 5122 6324 8000-8099 8300-8399 8731',
  financials: '6000-6499 6700-6799 7320-7329',
  technology: '3559 3570-3579 3660-3679 3800-3839 3860-3899 5045 5065 7370-7379',
  communication_services: '2700-2749 4800-4899 7310-7319 7800-7899',
  utilities: '4900-4999',
  real_estate: '6500-6599 6798',
};

/** S&P 500 companies whose industry code points to the wrong sector. */
const OVERRIDE_SYMBOLS: Partial<Record<Sector, string>> = {
  communication_services: 'APP DIS GOOG GOOGL LYV META RDDT TKO TTWO',
  consumer_discretionary: 'ABNB APTV BKNG CCL DASH DPZ EBAY EXPE GRMN NCLH RCL',
  consumer_staples: 'CASY KMB',
  energy: 'LNG OKE',
  financials: 'CPAY FDS FIS FISV GPN JKHY MA MSCI PYPL V XYZ',
  health_care: 'CVS DHR TMO VEEV',
  industrials: `ADP AME AOS CPRT CTAS DD EFX FAST FTV HUBB HWM LDOS MMM PCAR ROK
    VLTO VRSK VRT`,
  technology: 'ACN AKAM CDW FICO GLW IT TDY ZBRA',
  materials: 'AMCR ECL SHW',
  real_estate: 'CSGP',
};

const RANGES_NARROWEST_FIRST = sortBy(
  SECTORS.flatMap((sector) =>
    SIC_RANGES[sector].split(/\s+/).map((range) => {
      const [firstCode = 0, lastCode = firstCode] = range.split('-').map(Number);
      return { sector, firstCode, lastCode };
    }),
  ),
  [({ firstCode, lastCode }) => lastCode - firstCode],
);

const OVERRIDES = new Map(
  SECTORS.flatMap(
    (sector) =>
      OVERRIDE_SYMBOLS[sector]?.split(/\s+/).map((symbol) => [symbol, sector] as const) ?? [],
  ),
);

export function findSector(symbol: string, sicCode: number | null): Sector | null {
  const range = RANGES_NARROWEST_FIRST.find(
    ({ firstCode, lastCode }) => sicCode !== null && sicCode >= firstCode && sicCode <= lastCode,
  );
  return OVERRIDES.get(symbol) ?? range?.sector ?? null;
}
