/** The currencies that a cost can be entered in, the most used first. */
export const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  CHF: 'Swiss franc',
  JPY: 'Japanese yen',
  AED: 'UAE dirham',
  BRL: 'Brazilian real',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  INR: 'Indian rupee',
  ISK: 'Icelandic króna',
  KRW: 'South Korean won',
  MXN: 'Mexican peso',
  MYR: 'Malaysian ringgit',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SAR: 'Saudi riyal',
  SEK: 'Swedish krona',
  SGD: 'Singapore dollar',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  TWD: 'Taiwan dollar',
  ZAR: 'South African rand',
};

export const CURRENCY_CODES = Object.keys(CURRENCY_NAMES);

/** US dollars per unit, by currency code. A currency with no known rate is absent. */
export type UsdRates = ReadonlyMap<string, string>;

export function findUsdRate(currency: string, usdRates: UsdRates): string | undefined {
  return currency === 'USD' ? '1' : usdRates.get(currency);
}
