import type { Headline, InflationReading, TreasuryYields } from '@keelson/core/api/market';
import type { MarketHoliday } from '@keelson/core/market/tradingCalendar';
import { addMonths } from '@keelson/core/math/calendarDate';
import { calculateChangePct } from '@keelson/core/math/percent';
import { orderBy, sortBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { getField, makeOptional, parseRows, textField, webUrlField } from './replyFields';

const MAX_TITLE_LENGTH = 300;
const optionalNumberField = makeOptional(z.number());

const holidaySchema = z.object({
  date: z.iso.date(),
  name: textField,
  exchange: z.enum(['NYSE', 'NASDAQ']),
  status: z.enum(['closed', 'early-close']),
});

const articleSchema = z.object({
  id: textField,
  title: textField.refine((title) => title.length <= MAX_TITLE_LENGTH),
  article_url: makeOptional(webUrlField),
  published_utc: z.iso.datetime({ offset: true }),
  publisher: makeOptional(z.object({ name: textField })),
});

const yieldsSchema = z.object({
  date: z.iso.date(),
  yield_3_month: optionalNumberField,
  yield_1_year: optionalNumberField,
  yield_2_year: optionalNumberField,
  yield_5_year: optionalNumberField,
  yield_10_year: optionalNumberField,
  yield_30_year: optionalNumberField,
});

const inflationSchema = z.object({
  date: z.iso.date(),
  cpi: makeOptional(z.number().positive()),
  cpi_year_over_year: optionalNumberField,
});

/** Extended hours count as closed. */
export function parseIsMarketOpen(body: unknown): boolean | null {
  const market = getField(body, 'market');
  return typeof market === 'string' ? market === 'open' : null;
}

/** The reply has one row for each exchange. */
export function parseHolidays(body: unknown): MarketHoliday[] {
  return uniqBy(parseRows(body, holidaySchema), ({ date }) => date).map(
    ({ date, name, status }) => ({
      date,
      name,
      is_early_close: status === 'early-close',
    }),
  );
}

export function parseHeadlines(body: unknown): Headline[] {
  const headlines = parseRows(getField(body, 'results'), articleSchema).map((article) => ({
    id: article.id,
    title: article.title,
    publisher: article.publisher?.name ?? 'Unknown source',
    published_at: new Date(article.published_utc).toISOString(),
    url: article.article_url,
  }));
  return uniqBy(orderBy(headlines, ['published_at'], ['desc']), ({ title }) => title);
}

export function parseTreasuryYields(body: unknown): TreasuryYields[] {
  return sortBy(parseRows(getField(body, 'results'), yieldsSchema), ['date'])
    .filter(({ date, ...yields }) => Object.values(yields).some((yieldPct) => yieldPct !== null))
    .map((row) => ({
      date: row.date,
      three_month_pct: row.yield_3_month,
      one_year_pct: row.yield_1_year,
      two_year_pct: row.yield_2_year,
      five_year_pct: row.yield_5_year,
      ten_year_pct: row.yield_10_year,
      thirty_year_pct: row.yield_30_year,
    }));
}

/** A month without a yearly rate gets one from the price index of 12 months before. */
export function parseInflation(body: unknown): InflationReading[] {
  const rows = sortBy(parseRows(getField(body, 'results'), inflationSchema), ['date']);
  return rows.flatMap(({ date, cpi, cpi_year_over_year }) => {
    const earlierCpi = rows.find((row) => row.date === addMonths(date, -12))?.cpi;
    const annual_pct =
      cpi_year_over_year ?? (cpi && earlierCpi ? calculateChangePct(earlierCpi, cpi) : null);
    return annual_pct === null ? [] : { date, annual_pct };
  });
}
