import { fireEvent, screen } from '@testing-library/react-native';

import { failEndpoint, getRequests, stubEndpoint } from '../../../../jest/fakeApi';
import { router } from '../../../../jest/fakeRouter';
import { renderScreen } from '../../../../jest/renderScreen';
import { CoachScreen } from './CoachScreen';

const thread = {
  id: 't1',
  title: 'Investing $5,000',
  preview: 'Clear your card first.',
  intent: 'suggestion',
  updated_at: '2027-01-08T14:40:00.000Z',
};

function stubThreads(threads) {
  stubEndpoint('GET /coach/threads', { threads, next_offset: null });
}

async function openOption(label) {
  renderScreen(<CoachScreen />);
  fireEvent.press(await screen.findByLabelText('Options for Investing $5,000'));
  fireEvent.press(screen.getByText(label));
}

beforeEach(() => {
  stubThreads([thread]);
  stubEndpoint('GET /coach/status', { remaining_message_count: 50, language_model: null });
  stubEndpoint('GET /coach/starter-questions', [{ text: 'What is an ETF?', intent: 'lesson' }]);
});

test('a row opens its chat', async () => {
  renderScreen(<CoachScreen />);
  fireEvent.press(await screen.findByText('Investing $5,000'));
  expect(router.push).toHaveBeenCalledWith('/chat/t1');
});

test('an empty list offers starter questions', async () => {
  stubThreads([]);
  renderScreen(<CoachScreen />);
  fireEvent.press(await screen.findByText('What is an ETF?'));
  expect(router.push).toHaveBeenCalledWith('/chat/new?question=What%20is%20an%20ETF%3F');
});

test('a chat is deleted only after confirmation', async () => {
  stubEndpoint('DELETE /coach/threads/t1', () => stubThreads([]));
  await openOption('Delete');
  expect(getRequests('DELETE /coach/threads/t1')).toEqual([]);
  fireEvent.press(screen.getByText('Delete chat'));
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await openOption('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test('a failed rename keeps the typed name', async () => {
  failEndpoint('PUT /coach/threads/t1');
  await openOption('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'House fund');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Something went wrong on our side');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('House fund');
});
