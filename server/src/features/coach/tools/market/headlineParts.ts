import type { Headline, MarketStatus } from '@keelson/core/api/market';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { countDaysBetween } from '@keelson/core/math/calendarDate';

import { getNewYorkDate } from '../../../../calendar/newYorkTime';
import { createMarketSource } from '../sources';
import type { Source } from '../tool';
import { formatEasternTime } from './marketWording';

export const CARD_HEADLINE_COUNT = 3;

const RECENT_DAY_COUNT = 30;

export function quoteHeadline({ title }: Headline): string {
  return `“${escapeMarkdown(title)}”`;
}

/** `“Title” (Publisher, 9:40 AM ET)` */
export function citeHeadline(headline: Headline, { current_date }: MarketStatus): string {
  const { publisher, published_at } = headline;
  const date = getNewYorkDate(new Date(published_at));
  const isRecent = countDaysBetween(date, current_date) <= RECENT_DAY_COUNT;
  const time = isRecent
    ? formatEasternTime(published_at, current_date)
    : formatCalendarDate(date, 'monthDayYear');
  return `${quoteHeadline(headline)} (${escapeMarkdown(publisher)}, ${time})`;
}

export function listHeadlineSources(
  headlines: readonly Headline[],
  status: MarketStatus,
): Source[] {
  return headlines.map(({ title, publisher, published_at, url }) => ({
    ...createMarketSource(`${publisher}: ${title}`, published_at, status),
    url,
  }));
}
