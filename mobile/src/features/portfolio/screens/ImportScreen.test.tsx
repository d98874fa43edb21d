import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { renderScreen } from '../../../../jest/renderScreen';
import { ImportScreen } from './ImportScreen';

const CONFLICT_ROW = {
  symbol: 'AAPL',
  name: 'Apple Inc.',
  logo_url: null,
  quantity: '30',
  avg_cost: '200',
  currency: 'USD',
  note: '',
  status: 'conflict',
  held_quantity: '10',
};

function pickFile(byteCount = 100) {
  const { services } = renderScreen(<ImportScreen />);
  const file = { name: 'positions.csv', byteCount, readBytes: async () => new ArrayBuffer(1) };
  services.files.pickCsvFile.mockResolvedValue(file);
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

beforeEach(() => {
  stubEndpoint('POST /holdings/import/preview', {
    rows: [CONFLICT_ROW],
    skipped_rows: [{ line_number: 2, label: 'SPAXX**', reason: 'cash' }],
  });
  stubEndpoint('POST /holdings/import', { undo_id: 'undo-1', added_count: 0, updated_count: 1 });
});

test('a skipped row shows its reason in plain words', async () => {
  pickFile();
  expect(await screen.findByText('Cash or a money market fund')).toBeOnTheScreen();
});

test('a held symbol has no default resolution', async () => {
  pickFile();
  expect(await screen.findByRole('button', { name: 'Choose for 1 holding' })).toBeDisabled();
});

test('the chosen resolution is sent', async () => {
  pickFile();
  fireEvent.press(await screen.findByRole('radio', { name: 'Add to make 40' }));
  fireEvent.press(screen.getByRole('button', { name: 'Import 1 holding' }));
  await screen.findByText('Imported 1 holding');
  expect(getRequests('POST /holdings/import')[0].body.rows).toMatchObject([{ resolution: 'add' }]);
});

test("a refused file shows the server's reason", async () => {
  const refusal = { code: 'transaction_history', message: 'This file is a transaction history.' };
  stubEndpoint('POST /holdings/import/preview', refusal, 422);
  pickFile();
  expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
});

test('an unknown layout asks for the columns', async () => {
  stubEndpoint('POST /holdings/import/preview', { code: 'unknown_layout', message: '' }, 422);
  pickFile();
  expect(await screen.findByText('Which column is which?')).toBeOnTheScreen();
});

test('a file over 2 MB is refused with the limit', async () => {
  pickFile(3_000_000);
  expect(await screen.findByText('That file is too large. The limit is 2 MB.')).toBeOnTheScreen();
});
