import { expect, test } from 'vitest';

import { getNewYorkDate, getNewYorkInstant } from './newYorkTime';
import {
  getLastClosedSession,
  getLatestSession,
  getNextSession,
  getSession,
} from './tradingSessions';

test('the New York date changes five hours after the UTC date in winter', () => {
  expect(getNewYorkDate(new Date('2027-01-08T04:59:59Z'))).toBe('2027-01-07');
  expect(getNewYorkDate(new Date('2027-01-08T05:00:00Z'))).toBe('2027-01-08');
});

test.each([
  ['2027-03-14', '2027-03-14T05:00:00.000Z'],
  ['2027-03-15', '2027-03-15T04:00:00.000Z'],
  ['2027-11-07', '2027-11-07T04:00:00.000Z'],
])('midnight on %s follows daylight saving time', (date, expectedInstant) => {
  expect(getNewYorkInstant(date, '00:00').toISOString()).toBe(expectedInstant);
});

test('the day after Thanksgiving closes at 1 PM', () => {
  expect(getSession('2026-11-27').closesAt.toISOString()).toBe('2026-11-27T18:00:00.000Z');
});

test.each([
  ['before the open', '2027-01-15T14:29:00Z', ['2027-01-14', '2027-01-14', '2027-01-15']],
  ['at the open', '2027-01-15T14:30:00Z', ['2027-01-14', '2027-01-15', '2027-01-19']],
  ['at the close', '2027-01-15T21:00:00Z', ['2027-01-15', '2027-01-15', '2027-01-19']],
  ['on a holiday', '2027-01-18T17:00:00Z', ['2027-01-15', '2027-01-15', '2027-01-19']],
])('the last closed, latest and next sessions %s', (_name, timestamp, expectedDates) => {
  const sessions = [getLastClosedSession, getLatestSession, getNextSession].map((findSession) =>
    findSession(new Date(timestamp)),
  );

  expect(sessions.map(({ date }) => date)).toEqual(expectedDates);
});
