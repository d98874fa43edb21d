import { fireEvent, screen } from '@testing-library/react-native';

import { stubEndpoint } from '../../../../jest/fakeApi';
import { router } from '../../../../jest/fakeRouter';
import { renderScreen } from '../../../../jest/renderScreen';
import { AnalysisScreen } from './AnalysisScreen';

const REVIEW_FINDING = {
  id: 'concentration',
  status: 'review',
  title: 'Largest holdings',
  headline: 'NVDA is 24% of your money.',
  explanation: 'That is over your limit.',
  action: { text: 'Add to broad funds.', question: 'Should I sell some NVDA?' },
  lesson_slug: 'concentration-risk',
  metrics: [],
  chart: { kind: 'bars', format: 'pct', rows: [{ label: 'NVDA', value: 24 }] },
};
const PASSED_FINDING = {
  ...REVIEW_FINDING,
  id: 'fees',
  status: 'good',
  headline: 'You pay no fund fees.',
};

function renderAnalysis(findings, unpricedSymbols = []) {
  stubEndpoint('GET /portfolio-analysis', {
    risk_band: 'balanced',
    findings,
    unpriced_symbols: unpricedSymbols,
    freshness: null,
  });
  renderScreen(<AnalysisScreen />);
}

test('findings to review show first', async () => {
  renderAnalysis([PASSED_FINDING, REVIEW_FINDING]);

  expect(await screen.findByText('NVDA is 24% of your money')).toBeOnTheScreen();
  expect(screen.queryByText('You pay no fund fees')).toBeNull();
});

test('with nothing to review, the passed checks show', async () => {
  renderAnalysis([PASSED_FINDING]);

  expect(await screen.findByText('You pay no fund fees')).toBeOnTheScreen();
});

test('a finding opens its lesson', async () => {
  renderAnalysis([REVIEW_FINDING]);

  fireEvent.press(await screen.findByText('Lesson'));

  expect(router.push).toHaveBeenCalledWith('/lessons/concentration-risk');
});

test.each([
  [42.5, '$9.60'],
  [288, '$10'],
])('beside a bar of %d dollars, 9.6 dollars reads "%s"', async (maxValue, expectedText) => {
  const rows = [
    { label: 'BND', value: maxValue },
    { label: 'JPM', value: 9.6 },
  ];

  renderAnalysis([{ ...REVIEW_FINDING, chart: { kind: 'bars', format: 'usd', rows } }]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a holding without a price is named', async () => {
  renderAnalysis([REVIEW_FINDING], ['ABCD']);

  expect(await screen.findByText('This leaves out ABCD: no price yet.')).toBeOnTheScreen();
});

test('an empty portfolio offers the holding editor', async () => {
  renderAnalysis([]);

  fireEvent.press(await screen.findByText('Add holding'));

  expect(router.push).toHaveBeenCalledWith('/holding-editor');
});
