import type { InstrumentSummary } from '../api/market';
import { findCatalogEtf } from './etfCatalog';

const SHARE_CLASS_PATTERN =
  /[\s,(-]+(class [a-z]\b|common (stock|shares)|capital stock|ordinary shares?|(american )?deposit[ao]ry (shares?|receipts?)|new york registry|sponsored ad[rs]|ad[rs]\b).*$/i;

const LEGAL_FORM_PATTERN =
  /([\s,]+(&|and|inc|incorporated|corp|corporation|co|company|companies|ltd|limited|plc|llc|l\.?p|n\.?v|s\.?a|a\/s|ag|se|holdings?|group|\(the\))\.?)+$/i;

/** Companies whose everyday name is not their legal name less its suffixes. */
const SHORT_NAME_OVERRIDES = new Map(
  Object.entries({
    AMD: 'AMD',
    AMZN: 'Amazon',
    CMG: 'Chipotle',
    COIN: 'Coinbase',
    COST: 'Costco',
    CSCO: 'Cisco',
    DIS: 'Disney',
    F: 'Ford',
    HOOD: 'Robinhood',
    IBM: 'IBM',
    META: 'Meta',
    MU: 'Micron',
    NKE: 'Nike',
    NVDA: 'Nvidia',
    PLTR: 'Palantir',
    QCOM: 'Qualcomm',
    RIVN: 'Rivian',
    SO: 'Southern Company',
    SOFI: 'SoFi',
    SPOT: 'Spotify',
    TM: 'Toyota',
    TSM: 'TSMC',
    UBER: 'Uber',
    UPS: 'UPS',
    VZ: 'Verizon',
  }),
);

const EXCHANGE_NAMES: Record<string, string> = {
  XNAS: 'Nasdaq',
  XNYS: 'NYSE',
  ARCX: 'NYSE Arca',
  XASE: 'NYSE American',
  BATS: 'Cboe',
};

export const INSTRUMENT_TYPE_LABELS = { stock: 'Stock', etf: 'ETF' } as const;

/** "Apple" for "Apple Inc. Common Stock". */
export function getShortName({
  symbol,
  name,
  type,
}: Pick<InstrumentSummary, 'symbol' | 'name' | 'type'>): string {
  if (type === 'etf') return findCatalogEtf(symbol)?.shortName ?? name;
  const trimmedName = name
    .replace(SHARE_CLASS_PATTERN, '')
    .replace(LEGAL_FORM_PATTERN, '')
    .replace(/^the /i, '');
  return SHORT_NAME_OVERRIDES.get(symbol) ?? (trimmedName || name);
}

/** Takes a market identifier code, such as `XNAS`. */
export function getExchangeName(exchange: string | null): string | null {
  return EXCHANGE_NAMES[exchange ?? ''] ?? null;
}
