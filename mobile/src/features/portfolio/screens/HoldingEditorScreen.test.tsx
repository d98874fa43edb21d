import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import {
  disconnectEndpoint,
  failEndpoint,
  getRequests,
  stubEndpoint,
} from '../../../../jest/fakeApi';
import { router } from '../../../../jest/fakeRouter';
import { createPricedHolding, stubPortfolio } from '../../../../jest/portfolioFixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { HoldingEditorScreen } from './HoldingEditorScreen';

const HELD = createPricedHolding();

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function renderEditor(params, held = HELD) {
  stubPortfolio([held]);
  renderScreen(<HoldingEditorScreen />, { params });
  await screen.findByRole('button', { name: 'Save' });
}

async function saveAndGetRequest(endpoint) {
  pressButton('Save');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/portfolio'));
  return getRequests(endpoint).at(-1);
}

beforeEach(() => {
  getLocales.mockReturnValue([{ decimalSeparator: '.' }]);
  stubEndpoint('POST /holdings', HELD);
  stubEndpoint('PUT /holdings/:id', HELD);
  stubEndpoint('DELETE /holdings/:id', { undo_id: 'undo-1' });
});

test('a search outage shows Retry rather than "No match"', async () => {
  stubPortfolio([]);
  failEndpoint('GET /search');
  renderScreen(<HoldingEditorScreen />);
  fireEvent.changeText(await screen.findByLabelText('Ticker or company name'), 'apple');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('quantity 0 blocks the save', async () => {
  await renderEditor({ symbol: 'VTI' });
  enterText('Quantity', '0');
  pressButton('Save');
  expect(await screen.findByText('Quantity must be above 0')).toBeOnTheScreen();
  expect(getRequests('POST /holdings')).toEqual([]);
});

test('an error clears once its field is corrected', async () => {
  await renderEditor({ symbol: 'VTI' });
  pressButton('Save');
  await screen.findByText('Enter a quantity');
  enterText('Quantity', '3');
  await waitFor(() => expect(screen.queryByText('Enter a quantity')).toBeNull());
});

test('a pasted $2,450.75 is saved as 2450.75', async () => {
  await renderEditor({ symbol: 'VTI', quantity: '2' });
  enterText('Average cost per share', '$2,450.75');
  expect((await saveAndGetRequest('POST /holdings')).body.avg_cost).toBe('2450.75');
});

test('in a decimal-comma locale, 3,25 is saved as 3.25', async () => {
  getLocales.mockReturnValue([{ decimalSeparator: ',' }]);
  await renderEditor({ symbol: 'VTI' });
  enterText('Quantity', '3,25');
  expect((await saveAndGetRequest('POST /holdings')).body.quantity).toBe('3.25');
});

test('the total cost is previewed', async () => {
  await renderEditor({ symbol: 'VTI', quantity: '4', avg_cost: '250.5' });
  expect(screen.getByText('$1,002.00')).toBeOnTheScreen();
});

test('"Bought more" previews the weighted average', async () => {
  await renderEditor({ symbol: 'AAPL' });
  enterText('Quantity bought', '1');
  enterText('Price paid per share', '200');
  expect(screen.getByText('10 shares at $110.00')).toBeOnTheScreen();
});

test('"Bought more" asks for an unknown cost and averages it in', async () => {
  await renderEditor(
    { symbol: 'AAPL', quantity: '1', avg_cost: '200' },
    { ...HELD, avg_cost: '0' },
  );
  enterText('Average cost of your first 9 shares', '50');
  const { body } = await saveAndGetRequest('PUT /holdings/:id');
  expect(body).toMatchObject({ quantity: '10', avg_cost: '65' });
});

test('"Sold some" keeps the average cost', async () => {
  await renderEditor({ holding_id: HELD.id, mode: 'sell' });
  enterText('Quantity sold', '4');
  const { body } = await saveAndGetRequest('PUT /holdings/:id');
  expect(body).toMatchObject({ quantity: '5', avg_cost: '100', version: HELD.version });
});

test('selling more than is held is refused', async () => {
  await renderEditor({ holding_id: HELD.id, mode: 'sell' });
  enterText('Quantity sold', '10');
  pressButton('Save');
  expect(await screen.findByText('You have 9 shares to sell')).toBeOnTheScreen();
});

test('selling everything deletes the holding', async () => {
  await renderEditor({ holding_id: HELD.id, mode: 'sell' });
  pressButton('All 9 shares');
  const { endpoint } = await saveAndGetRequest('DELETE /holdings/:id');
  expect(endpoint).toBe(`DELETE /holdings/${HELD.id}`);
});

test('a retry after a lost reply repeats the idempotency key', async () => {
  disconnectEndpoint('POST /holdings');
  await renderEditor({ symbol: 'VTI', quantity: '2' });
  pressButton('Save');
  await screen.findByText(/Check your connection/);
  await screen.findByRole('button', { name: 'Save', disabled: false });
  stubEndpoint('POST /holdings', HELD);

  const retry = await saveAndGetRequest('POST /holdings');

  const keys = getRequests('POST /holdings').map(({ body }) => body.idempotency_key);
  expect(keys).toEqual([retry.body.idempotency_key, expect.any(String)]);
});

test('closing with typed text asks first', async () => {
  await renderEditor({ symbol: 'VTI' });
  enterText('Quantity', '5');
  pressButton(/Close|Back/);
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
