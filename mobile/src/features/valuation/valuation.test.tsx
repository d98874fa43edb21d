import { fireEvent, screen } from '@testing-library/react-native';

import { failEndpoint, stubEndpoint } from '../../../jest/fakeApi';
import { router } from '../../../jest/fakeRouter';
import { moveSlider } from '../../../jest/moveSlider';
import { renderScreen } from '../../../jest/renderScreen';
import { FundamentalsSection } from './components/FundamentalsSection';
import { ValuationScreen } from './screens/ValuationScreen';

const INPUTS = {
  first_fiscal_year: 2021,
  first_fcf: '100',
  latest_fiscal_year: 2025,
  latest_period_end: '2025-12-31',
  latest_fcf: '100',
  historical_growth_rate: 0,
  growth_rate: 0,
  growth_basis: 'historical',
  discount_rate: 0.09,
  terminal_growth_rate: 0.025,
  shares_out: '10',
  shares_as_of: '2026-02-01',
};

const VALUATION = {
  symbol: 'ACME',
  name: 'Acme',
  sector: 'industrials',
  price: '100',
  intrinsic_value: '130.7875',
  margin_of_safety: 0.2354,
  label: 'undervalued',
  reason: null,
  inputs: INPUTS,
  multiples: null,
  financials: [
    {
      period_end: '2025-12-31',
      fiscal_year: 2025,
      revenue: '2500000000',
      net_income: '-80000000',
      free_cash_flow: null,
    },
  ],
  currency: 'USD',
  filings_url: null,
  is_sample: false,
};

const stubValuation = (overrides = {}) =>
  stubEndpoint('GET /tickers/ACME/valuation', { ...VALUATION, ...overrides });

function renderSection(overrides) {
  stubValuation(overrides);
  renderScreen(<FundamentalsSection symbol="ACME" />);
}

async function renderValuationScreen(overrides) {
  stubValuation(overrides);
  renderScreen(<ValuationScreen />, { params: { symbol: 'ACME' } });
  await screen.findByText('Our estimate');
}

test("the label follows the ticker's price", async () => {
  stubEndpoint('GET /tickers/ACME', { quote: { price: '200' } });
  renderSection();

  expect(await screen.findByLabelText(/^Overvalued: the price is \$200\.00/)).toBeOnTheScreen();
});

test('the card says why growth is zero after a negative first year', async () => {
  renderSection({ inputs: { ...INPUTS, growth_basis: 'first_fcf_not_positive' } });

  expect(await screen.findByText(/wasn’t positive in 2021/)).toBeOnTheScreen();
});

test('a stock that is not computable shows its reason and no figure', async () => {
  renderSection({
    label: 'not_computable',
    reason: 'No cash flow.',
    intrinsic_value: null,
    inputs: null,
  });

  expect(await screen.findByText('No cash flow.')).toBeOnTheScreen();
  expect(screen.queryByText('Intrinsic value')).toBeNull();
});

test('the table shows a loss with its sign and a missing figure as a dash', async () => {
  renderSection();

  expect(
    await screen.findByLabelText('Fiscal 2025: Revenue $2.5B, Net income −$80M, Free cash flow —'),
  ).toBeOnTheScreen();
});

test('the card links to the model', async () => {
  renderSection();

  fireEvent.press(await screen.findByText('How we got this'));

  expect(router.push).toHaveBeenCalledWith('/valuation/ACME');
});

test('Retry loads the valuation after an outage', async () => {
  failEndpoint('GET /tickers/ACME/valuation');
  renderScreen(<FundamentalsSection symbol="ACME" />);
  const retryButton = await screen.findByText('Retry');

  stubValuation();
  fireEvent.press(retryButton);

  expect(await screen.findByText('$130.79')).toBeOnTheScreen();
});

test('the growth slider recomputes the value', async () => {
  await renderValuationScreen();

  moveSlider('Yearly growth', 15);

  expect(screen.getByLabelText(/estimated value is \$405\.35/)).toBeOnTheScreen();
});

test("Reset restores the model's assumptions", async () => {
  await renderValuationScreen();
  moveSlider('Discount rate', 12);

  fireEvent.press(screen.getByText('Reset'));

  expect(screen.getByLabelText(/estimated value is \$130\.79/)).toBeOnTheScreen();
});

test('a financial company gets a warning about lenders', async () => {
  await renderValuationScreen({ sector: 'financials' });

  expect(screen.getByText('How lenders work')).toBeOnTheScreen();
});
