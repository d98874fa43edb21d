import type { InstrumentType } from '@keelson/core/api/market';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import * as z from 'zod';

import type {
  InstrumentProfile,
  Listing,
  ProviderDividend,
  ProviderSplit,
} from './marketDataProvider';
import {
  getField,
  makeOptional,
  parseRows,
  textField,
  tickerField,
  webUrlField,
} from './replyFields';
import { findSector } from './sicSectors';
import { getPathAndQuery } from './upstreamClient';

const DEPOSITARY_TYPES = ['ADRC', 'GDR', 'NYRS'];
const STOCK_TYPES = ['CS', 'OS', 'PFD', ...DEPOSITARY_TYPES];
const ETF_TYPES = ['ETF', 'ETN', 'ETV', 'ETS'];
const SUPPORTED_TYPES = [...STOCK_TYPES, ...ETF_TYPES];

const listingSchema = z.object({
  ticker: tickerField,
  name: textField,
  market: z.string().nullish(),
  type: z.string().nullish(),
  active: makeOptional(z.boolean()),
  primary_exchange: makeOptional(textField),
  cik: makeOptional(z.coerce.string().regex(/^\d{1,10}$/)),
});

const profileSchema = listingSchema
  .extend({
    description: makeOptional(textField),
    sic_code: makeOptional(z.coerce.number().positive()),
    homepage_url: makeOptional(webUrlField),
    list_date: makeOptional(z.iso.date()),
    total_employees: makeOptional(z.number().positive()),
    share_class_shares_outstanding: makeOptional(z.number().positive()),
    weighted_shares_outstanding: makeOptional(z.number().positive()),
    branding: makeOptional(z.object({ icon_url: webUrlField })),
  })
  .refine(isSupportedListing);

const splitSchema = z.object({
  ticker: tickerField,
  execution_date: z.iso.date(),
  split_from: z.number().positive(),
  split_to: z.number().positive(),
});

const dividendSchema = z.object({
  ticker: tickerField,
  ex_dividend_date: z.iso.date(),
  pay_date: makeOptional(z.iso.date()),
  cash_amount: z.number().nonnegative(),
  split_adjusted_cash_amount: makeOptional(z.number().positive()),
  currency: makeOptional(z.string().toUpperCase().length(3)),
  distribution_type: makeOptional(z.string()),
});

export function parseListings(body: unknown): Listing[] {
  return parseRows(getField(body, 'results'), listingSchema)
    .filter((row) => row.active !== false && isSupportedListing(row))
    .map(buildListing);
}

/** A symbol is never guessed, so several matches count as none. */
export function parseCusipMatch(body: unknown): string | null {
  const [listing, ...otherListings] = parseListings(body);
  return listing && otherListings.length === 0 ? listing.symbol : null;
}

export function parseProfile(body: unknown): InstrumentProfile | null {
  const row = profileSchema.safeParse(getField(body, 'results')).data;
  if (!row) return null;
  return {
    ...buildListing(row),
    is_active: row.active ?? true,
    sector: findSector(row.ticker, row.sic_code),
    description: row.description,
    homepage_url: row.homepage_url,
    list_date: row.list_date,
    employee_count: row.total_employees,
    class_share_count: row.share_class_shares_outstanding,
    total_share_count: row.weighted_shares_outstanding,
    logo_path: row.branding && getPathAndQuery(row.branding.icon_url),
  };
}

export function parseSplits(body: unknown): ProviderSplit[] {
  return parseRows(getField(body, 'results'), splitSchema).map(({ ticker, ...split }) => ({
    symbol: ticker,
    ...split,
  }));
}

/** The amounts are in `currency`. */
type DividendRow = ProviderDividend & {
  amount: number;
  unadjusted_amount: number;
  currency: string;
};

export function parseDividends(body: unknown): DividendRow[] {
  const rows = parseRows(getField(body, 'results'), dividendSchema);
  const paidRows = rows.filter(({ cash_amount }) => cash_amount > 0);
  return paidRows.map((row) => ({
    symbol: row.ticker,
    ex_dividend_date: row.ex_dividend_date,
    pay_date: row.pay_date,
    amount: row.split_adjusted_cash_amount ?? row.cash_amount,
    unadjusted_amount: row.cash_amount,
    currency: row.currency ?? 'USD',
    is_special: row.distribution_type === 'special',
  }));
}

function buildListing(row: z.infer<typeof listingSchema>): Listing {
  const upstreamType = row.type ?? (findCatalogEtf(row.ticker) ? 'ETF' : 'CS');
  const type: InstrumentType = ETF_TYPES.includes(upstreamType) ? 'etf' : 'stock';
  return {
    symbol: row.ticker,
    name: row.name,
    type,
    exchange: row.primary_exchange,
    cik: row.cik?.padStart(10, '0') ?? null,
    is_depositary_receipt: DEPOSITARY_TYPES.includes(upstreamType),
    is_preferred: upstreamType === 'PFD',
  };
}

/** False for warrants, rights, units and over-the-counter listings. */
function isSupportedListing({ market, type }: z.output<typeof listingSchema>): boolean {
  return (!market || market === 'stocks') && (!type || SUPPORTED_TYPES.includes(type));
}
