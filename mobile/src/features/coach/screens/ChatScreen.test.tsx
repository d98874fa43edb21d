import { DISCLAIMER } from '@keelson/core/coach/disclaimer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Image } from 'react-native';

import {
  disconnectEndpoint,
  getRequests,
  stubEndpoint,
  stubEventStream,
} from '../../../../jest/fakeApi';
import { router } from '../../../../jest/fakeRouter';
import { renderScreen, setOnline } from '../../../../jest/renderScreen';
import { TurnRow } from '../components/TurnRow';
import { createProvisionalMessage } from '../state/turns';
import { ChatScreen } from './ChatScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));
jest.mock('../components/TurnRow', () => ({
  TurnRow: jest.fn(jest.requireActual('../components/TurnRow').TurnRow),
}));

const SEND = 'POST /coach/threads/t1/messages';
const LIST = 'GET /coach/threads/t1/messages';
const thread = { id: 't1', title: 'Bonds' };

function createAnswer(text, overrides = {}) {
  const content = `${text}\n\n${DISCLAIMER}`;
  const message = createProvisionalMessage({
    position: 1,
    role: 'assistant',
    content,
    status: 'done',
  });
  return { ...message, id: 'a1', author: 'built_in', ...overrides };
}

function stubStoredAnswer(answer) {
  const question = createProvisionalMessage({
    position: 0,
    role: 'user',
    content: 'Bonds?',
    status: 'done',
  });
  stubEndpoint(LIST, { thread, messages: [question, answer], next_before: null });
}

function stubStatus(overrides = {}) {
  stubEndpoint('GET /coach/status', {
    remaining_message_count: 47,
    language_model: null,
    ...overrides,
  });
}

async function openChat(params = { threadId: 'new' }) {
  const result = renderScreen(<ChatScreen />, { params });
  await screen.findByText(/left today/);
  return result;
}

function typeDraft(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function sendDraft(text) {
  typeDraft(text);
  await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Send'));
}

beforeEach(() => {
  stubStatus();
  stubEndpoint('GET /coach/starter-questions', [{ text: 'What is an ETF?', intent: 'lesson' }]);
  stubEndpoint('POST /coach/threads', thread);
  stubEndpoint(LIST, { thread, messages: [], next_before: null });
  stubEventStream(SEND, [
    { event: 'delta', data: { text: 'A loan.' } },
    { event: 'done', data: { thread, message: createAnswer('A loan.') } },
  ]);
});

describe('sending', () => {
  test('a starter question gets an answer with one disclaimer', async () => {
    await openChat();
    fireEvent.press(await screen.findByText('What is an ETF?'));
    expect(await screen.findAllByText(new RegExp(DISCLAIMER))).toHaveLength(1);
    expect(screen.getByText('A loan.')).toBeOnTheScreen();
  });

  test('the question in the route is sent once', async () => {
    await openChat({ threadId: 'new', question: 'Bonds?' });
    await screen.findByText(DISCLAIMER);
    expect(getRequests(SEND)).toMatchObject([{ body: { content: 'Bonds?', use_portfolio: true } }]);
  });

  test('turning "Use my portfolio" off reaches the server', async () => {
    await openChat();
    fireEvent.press(screen.getByRole('switch'));
    await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
    await sendDraft('Bonds?');
    await screen.findByText(DISCLAIMER);
    expect(getRequests(SEND)[0].body.use_portfolio).toBe(false);
  });

  test('a delta re-renders no row', async () => {
    let sendSecondDelta;
    const secondDelta = new Promise((resolve) => (sendSecondDelta = resolve));
    stubStoredAnswer(createAnswer('A loan.'));
    stubEventStream(SEND, [
      { event: 'delta', data: { text: 'One.' } },
      secondDelta,
      new Promise(() => {}),
    ]);
    await openChat({ threadId: 't1' });
    await screen.findByText('A loan.');
    await sendDraft('More?');
    await screen.findByText('One.');

    TurnRow.mockClear();
    await act(async () => sendSecondDelta({ event: 'delta', data: { text: ' Two.' } }));
    await screen.findByText('One. Two.');
    expect(TurnRow).not.toHaveBeenCalled();
  });

  test('a failed answer offers Retry under the disclaimer', async () => {
    await openChat();
    stubEventStream(SEND, [{ event: 'error', data: { code: 'answer_failed', message: 'Failed' } }]);
    stubStoredAnswer(createAnswer('', { status: 'failed' }));
    await sendDraft('Bonds?');
    await screen.findByText(DISCLAIMER);
    fireEvent.press(screen.getByText('Retry'));
    await waitFor(() => expect(getRequests('POST /coach/messages/a1/retry')).toHaveLength(1));
  });
});

describe('draft', () => {
  test('it comes back when the send does not reach the server', async () => {
    disconnectEndpoint(SEND);
    await openChat();
    await sendDraft('Bonds?');
    await screen.findByText(/Can’t reach Keelson/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bonds?');
  });

  test('it survives leaving the chat', async () => {
    const { unmount } = await openChat();
    typeDraft('Half a thought');
    unmount();
    await openChat();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('it cannot be sent offline', async () => {
    await openChat();
    typeDraft('Bonds?');
    setOnline(false);
    expect(screen.getByText('Coach needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('it cannot be sent with over 2,000 characters', async () => {
    await openChat();
    typeDraft('a'.repeat(2001));
    expect(screen.getByText('A message can have up to 2,000 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('it receives the question in the route at the daily limit', async () => {
    stubStatus({ remaining_message_count: 0 });
    await openChat({ threadId: 'new', question: 'Bonds?' });
    await screen.findByDisplayValue('Bonds?');
    expect(getRequests(SEND)).toEqual([]);
  });
});

describe('consent', () => {
  beforeEach(() =>
    stubStatus({ language_model: { provider_name: 'Acme AI', consent: 'unasked' } }),
  );

  test('the question is sent once the choice is saved', async () => {
    stubEndpoint('PUT /coach/consent', { remaining_message_count: 47, language_model: null });
    await openChat();
    await sendDraft('Bonds?');
    expect(getRequests(SEND)).toEqual([]);
    fireEvent.press(screen.getByText('Use the built-in coach'));
    await screen.findByText(DISCLAIMER);
    expect(getRequests('PUT /coach/consent')[0].body).toEqual({ is_granted: false });
  });

  test('dismissing the sheet keeps the question as a draft', async () => {
    await openChat();
    await sendDraft('Bonds?');
    fireEvent.press(screen.getByLabelText('Dismiss'));
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bonds?');
  });
});

describe('a stored answer', () => {
  test('its links open only app routes and its sources', async () => {
    const sources = [{ title: 'Story', as_of: null, url: 'https://news.example/a' }];
    const links =
      '[Route](/glossary) [Source](https://news.example/a) [Foreign](https://other.example)';
    stubStoredAnswer(createAnswer(links, { sources }));
    await openChat({ threadId: 't1' });
    for (const label of ['Route', 'Source', 'Foreign'])
      fireEvent.press(await screen.findByText(label));
    expect(router.push.mock.calls).toEqual([['/glossary']]);
    expect(openBrowserAsync.mock.calls).toEqual([['https://news.example/a']]);
  });

  test('it loads no image', async () => {
    stubStoredAnswer(createAnswer('![chart](https://other.example/a.png)'));
    await openChat({ threadId: 't1' });
    await screen.findByText(DISCLAIMER);
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  test('it is copied as plain text, with the disclaimer', async () => {
    stubStoredAnswer(createAnswer('**A loan.**'));
    await openChat({ threadId: 't1' });
    fireEvent.press(await screen.findByLabelText('Copy answer'));
    await screen.findByText('Answer copied');
    expect(setStringAsync).toHaveBeenCalledWith(`A loan.\n\n${DISCLAIMER}`);
  });

  test('its sources row names the author', async () => {
    const sources = [{ title: 'Prices', as_of: '2027-01-08', url: null }];
    stubStoredAnswer(createAnswer('A loan.', { sources, author: 'language_model' }));
    await openChat({ threadId: 't1' });
    fireEvent.press(await screen.findByText('1 source · AI model'));
    expect(screen.getByText('Jan 8, 2027')).toBeOnTheScreen();
  });
});
