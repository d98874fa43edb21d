import { expect, test } from 'vitest';

import { getPreviousQuarterEnd } from './quarters';

test.each([
  ['2026-03-31', '2025-12-31'],
  ['2026-06-30', '2026-03-31'],
  ['2026-10-01', '2026-09-30'],
])('the quarter before %s ends on %s', (date, expected) => {
  expect(getPreviousQuarterEnd(date)).toBe(expected);
});
