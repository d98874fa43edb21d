import { expect, test } from 'vitest';

import { roundViewerFigures } from './viewerFigures';

test('a viewer gets the weight to one decimal, the gain to a whole percent and nothing else', () => {
  const holding = { symbol: 'AAPL', weight_pct: 12.3456, gain_pct: 31.52, quantity: '40' };

  expect(roundViewerFigures(holding)).toEqual({ symbol: 'AAPL', weight_pct: 12.3, gain_pct: 32 });
});

test('an unknown gain stays unknown', () => {
  expect(roundViewerFigures({ symbol: 'AAPL', weight_pct: 5, gain_pct: null }).gain_pct).toBeNull();
});
