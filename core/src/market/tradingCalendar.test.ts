import { expect, test } from 'vitest';

import {
  findHoliday,
  getNextTradingDate,
  getPreviousTradingDate,
  isTradingDate,
  listScheduledHolidays,
  listTradingDates,
} from './tradingCalendar';

test('2026 has the ten closures of the exchange calendar', () => {
  const closures = listScheduledHolidays(2026).filter(({ is_early_close }) => !is_early_close);

  expect(closures.map(({ date }) => date.slice(5)).join(' ')).toBe(
    '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25',
  );
});

test.each([
  [2022, 251],
  [2023, 250],
  [2024, 252],
  [2025, 250],
])('%i has %i trading dates', (year, expectedCount) => {
  expect(listTradingDates(`${year}-01-01`, `${year}-12-31`)).toHaveLength(expectedCount);
});

test.each(['2019-04-19', '2024-03-29', '2025-04-18', '2027-03-26', '2038-04-23'])(
  '%s is Good Friday',
  (date) => {
    expect(findHoliday(date)?.name).toBe('Good Friday');
  },
);

test("a New Year's Day on a Saturday closes no weekday", () => {
  expect(listTradingDates('2027-12-31', '2028-01-03')).toEqual(['2027-12-31', '2028-01-03']);
});

test('an early close is still a trading date', () => {
  expect(findHoliday('2026-11-27')?.is_early_close).toBe(true);
  expect(isTradingDate('2026-11-27')).toBe(true);
});

test('stepping between trading dates skips a long weekend', () => {
  expect(getNextTradingDate('2027-01-15')).toBe('2027-01-19');
  expect(getPreviousTradingDate('2027-01-19')).toBe('2027-01-15');
});

test('an announced closure overrules the standing rules', () => {
  expect(
    isTradingDate('2027-03-10', [{ date: '2027-03-10', name: 'Storm', is_early_close: false }]),
  ).toBe(false);
});
