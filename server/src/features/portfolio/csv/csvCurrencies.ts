/** As spreadsheets write them. A bare `$` is absent, since it could be one of several dollars. */
const CURRENCIES_BY_SIGN: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
  'CN¥': 'CNY',
  'JP¥': 'JPY',
  US$: 'USD',
  A$: 'AUD',
  AU$: 'AUD',
  C$: 'CAD',
  CA$: 'CAD',
  HK$: 'HKD',
  MX$: 'MXN',
  NT$: 'TWD',
  NZ$: 'NZD',
  R$: 'BRL',
  S$: 'SGD',
};

const SIGN_PATTERN = /[A-Z]*[$¥]|[€£₹]/;
const CODE_PATTERN = /^[A-Z]{3}(?=[\s\d])|(?<=[\s\d])[A-Z]{3}$/;

/** The currency in an amount such as `€160`, `CA$160` or `160 EUR`. */
export function findAmountCurrency(cell: string): string | undefined {
  const text = cell.normalize('NFKC');
  return findSignCurrency(text) ?? CODE_PATTERN.exec(text)?.[0];
}

export function findSignCurrency(text: string): string | undefined {
  const [sign = ''] = SIGN_PATTERN.exec(text) ?? [];
  return CURRENCIES_BY_SIGN[sign];
}

/** An unknown sign stays, so that its amount is unreadable instead of being taken as dollars. */
export function removeCurrency(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(SIGN_PATTERN, (sign) => (sign in CURRENCIES_BY_SIGN ? '' : sign))
    .replace(CODE_PATTERN, '');
}
