import { fireEvent, screen } from '@testing-library/react-native';

import { stubEndpoint } from '../../../../jest/fakeApi';
import { createPricedHolding, stubPortfolio } from '../../../../jest/portfolioFixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { HomeScreen } from './HomeScreen';

const createPoint = (date, return_pct, benchmark_return_pct) => ({
  date,
  value: 1000,
  gain: 0,
  return_pct,
  benchmark_return_pct,
});

function renderHome(historyFields = {}) {
  stubPortfolio([createPricedHolding()]);
  stubEndpoint('GET /portfolios/:id/history', ({ params }) => ({
    range: params.range,
    estimated_points: [],
    points: [createPoint('2026-12-08', 0, 0), createPoint('2027-01-08', 12.5, 9.25)],
    includes_dividends: true,
    ...historyFields,
  }));
  renderScreen(<HomeScreen />);
}

test('an empty portfolio shows the first-holding card', async () => {
  stubPortfolio([]);
  renderScreen(<HomeScreen />);
  expect(await screen.findByText('Add your first holding')).toBeOnTheScreen();
});

test('on Sunday the day change is labelled Friday', async () => {
  stubEndpoint('GET /market/status', { current_date: '2027-01-10', trading_date: '2027-01-08' });
  renderHome();
  expect(await screen.findByText('+$14.00 (4.00%) on Friday')).toBeOnTheScreen();
});

test("the return is shown beside the S&P 500's", async () => {
  renderHome();
  expect(await screen.findByText('Return +12.50%')).toBeOnTheScreen();
  expect(screen.getByText('S&P 500 +9.25%')).toBeOnTheScreen();
});

test('a return without dividends is labelled as a price change', async () => {
  renderHome({ includes_dividends: false });
  expect(await screen.findByText('Price change +12.50%')).toBeOnTheScreen();
});

test('the estimated line is labelled', async () => {
  renderHome({ estimated_points: [{ date: '2026-12-07', value: 990 }] });
  expect(await screen.findByText('Today’s holdings at past prices')).toBeOnTheScreen();
});

test('a range pill loads that range', async () => {
  renderHome();
  fireEvent.press(await screen.findByRole('tab', { name: '1W' }));
  expect(await screen.findByText('Past week')).toBeOnTheScreen();
});
