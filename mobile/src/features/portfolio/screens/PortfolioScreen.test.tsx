import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { failEndpoint, getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { router } from '../../../../jest/fakeRouter';
import { createPricedHolding, stubPortfolio } from '../../../../jest/portfolioFixtures';
import { renderScreen, setOnline } from '../../../../jest/renderScreen';
import { PortfolioScreen } from './PortfolioScreen';

const HOLDINGS = [
  createPricedHolding({ symbol: 'MSFT', weight_pct: 50, gain_pct: null, day_change_pct: 1 }),
  createPricedHolding({ symbol: 'AAPL', weight_pct: 30, gain_pct: -5, day_change_pct: -2 }),
  createPricedHolding({ symbol: 'BND', weight_pct: 20, gain_pct: 8, group: 'bonds' }),
];

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

const listShownSymbols = () =>
  screen
    .getAllByTestId('holding-row')
    .map((row) => within(row).getByText(/^\w+ ·/).props.children[0]);

async function renderPortfolio(holdings = HOLDINGS, fields = {}) {
  const portfolio = stubPortfolio(holdings, fields);
  stubEndpoint('PUT /portfolios/:id', ({ body }) => ({ ...portfolio, ...body }));
  const result = renderScreen(<PortfolioScreen />);
  const [firstRow] = await screen.findAllByTestId('holding-row');
  return { ...result, firstRow };
}

test('a failed load offers Retry', async () => {
  failEndpoint('GET /portfolios');
  renderScreen(<PortfolioScreen />);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a row opens its ticker', async () => {
  fireEvent.press((await renderPortfolio()).firstRow);
  expect(router.push).toHaveBeenCalledWith('/tickers/MSFT');
});

test('a donut slice filters the list', async () => {
  await renderPortfolio();
  await pressButton(/Bonds/);
  fireEvent.press(screen.getByRole('radio', { name: /^Bonds/ }));
  expect(listShownSymbols()).toEqual(['BND']);
});

test('offline, prices get the "as of" badge', async () => {
  await renderPortfolio();
  setOnline(false);
  expect(await screen.findByText(/^As of /)).toBeOnTheScreen();
});

test('a delisted holding has its own "as of" badge', async () => {
  await renderPortfolio([createPricedHolding({ is_stale: true, as_of: '2026-11-20T12:00:00Z' })]);
  expect(screen.getByText(/^As of Nov 2\d, 2026$/)).toBeOnTheScreen();
});

test('a holding without a price is named', async () => {
  await renderPortfolio([createPricedHolding({ price: null, value: null, weight_pct: null })]);
  expect(screen.getByText('No price yet for AAPL, so your total is partial.')).toBeOnTheScreen();
});

test('a split is announced', async () => {
  const split_notice = { execution_date: '2027-01-07', split_from: 1, split_to: 4 };
  await renderPortfolio([createPricedHolding({ split_notice })]);
  expect(screen.getByText('AAPL split 4-for-1')).toBeOnTheScreen();
});

test('a long press deletes without a swipe', async () => {
  stubEndpoint('DELETE /holdings/:id', { undo_id: 'undo-1' });
  fireEvent((await renderPortfolio()).firstRow, 'longPress');
  await pressButton('Delete');
  expect(await screen.findByText('MSFT deleted')).toBeOnTheScreen();
});

test('a screen reader can edit without a swipe', async () => {
  const event = { nativeEvent: { actionName: 'edit' } };
  fireEvent((await renderPortfolio()).firstRow, 'accessibilityAction', event);
  expect(router.push).toHaveBeenCalledWith('/holding-editor?holding_id=id-MSFT&mode=edit');
});

test('going public waits for confirmation', async () => {
  await renderPortfolio();
  fireEvent.press(screen.getByRole('tab', { name: 'Public' }));
  await screen.findByRole('button', { name: 'Make it public' });
  expect(getRequests('PUT /portfolios/:id')).toEqual([]);
});

test('the visibility sheet shows the rounded figures that viewers get', async () => {
  await renderPortfolio([createPricedHolding({ gain_pct: 31.52 })]);
  fireEvent.press(screen.getByRole('tab', { name: 'Shared' }));
  expect(await screen.findByText('+32%')).toBeOnTheScreen();
});

test('going private takes effect at once', async () => {
  await renderPortfolio(HOLDINGS, { visibility: 'public' });
  fireEvent.press(screen.getByRole('tab', { name: 'Private' }));
  expect(await screen.findByText('Your portfolio is private')).toBeOnTheScreen();
});

test('an export goes to the share sheet', async () => {
  stubEndpoint('GET /holdings/export', 'Symbol,Quantity');
  const { services } = await renderPortfolio();
  await pressButton('Import or export');
  await pressButton(/^Export as CSV/);
  const expectedFile = expect.objectContaining({ content: 'Symbol,Quantity' });
  await waitFor(() => expect(services.files.shareFile).toHaveBeenCalledWith(expectedFile));
});
