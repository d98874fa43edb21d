import type { Headline } from '@keelson/core/api/market';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { getShortName } from '@keelson/core/market/instrumentNames';
import { getPreviousTradingDate, listTradingDates } from '@keelson/core/market/tradingCalendar';
import { addDays } from '@keelson/core/math/calendarDate';
import { getNewYorkDate, getNewYorkInstant } from '@keelson/server/calendar/newYorkTime';

import { hashText } from './noise';
import { getClose } from './priceModel';
import type { SampleInstrument } from './sampleInstruments';

const LOOKBACK_DAYS = 6;

// The companies are real, so no title reports an event. Each list has one title a weekday.
const STOCK_TITLES = [
  'What to know before the next earnings report from {name}',
  'How {name} makes its money, in five charts',
  '{name} and its rivals: how the numbers compare',
  'The case for and against {name} shares',
  'Three questions long-term investors ask about {name}',
];
const FUND_TITLES = [
  'What is inside {name}, and what it costs',
  'How {name} compares with similar funds',
  'Where {name} fits in a long-term portfolio',
  'Five years of {name}, in one chart',
  'Three things to check before buying {name}',
];
const MARKET_TITLES = [
  'What investors are watching this week',
  'What Treasury yields mean for savers',
  'Which sectors have led the market this year',
  'How to read the next inflation report',
  'A plain guide to earnings season',
];

export function listSampleHeadlines(instrument: SampleInstrument, now: Date): Headline[] {
  const { profile } = instrument;
  return profile.type === 'etf'
    ? listHeadlines(instrument, profile.symbol, FUND_TITLES, now)
    : listHeadlines(instrument, getShortName(profile), STOCK_TITLES, now);
}

export function listSampleMarketHeadlines(marketFund: SampleInstrument, now: Date): Headline[] {
  return listHeadlines(marketFund, 'Wall Street', MARKET_TITLES, now);
}

function listHeadlines(
  { priceModel }: SampleInstrument,
  name: string,
  titles: string[],
  now: Date,
): Headline[] {
  const currentDate = getNewYorkDate(now);
  return listTradingDates(addDays(currentDate, -LOOKBACK_DAYS), currentDate)
    .flatMap((date) => {
      const title = titles[(hashText(name) + new Date(date).getUTCDay()) % titles.length] ?? '';
      const isUp = getClose(priceModel, date) >= getClose(priceModel, getPreviousTradingDate(date));
      const recap = `${name} closes ${isUp ? 'higher' : 'lower'} on ${formatCalendarDate(date, 'weekday')}`;
      return [
        buildHeadline(
          title.replace('{name}', name),
          'Sample Journal',
          getNewYorkInstant(date, '07:45'),
        ),
        buildHeadline(recap, 'Sample Newswire', getNewYorkInstant(date, '16:20')),
      ];
    })
    .filter(({ published_at }) => published_at <= now.toISOString())
    .reverse();
}

function buildHeadline(title: string, publisher: string, publishedAt: Date): Headline {
  const published_at = publishedAt.toISOString();
  return { id: String(hashText(title + published_at)), title, publisher, published_at, url: null };
}
