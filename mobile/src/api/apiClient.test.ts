import { MutationObserver, onlineManager } from '@tanstack/react-query';

import { disconnectEndpoint, getRequests, stubEndpoint, stubEventStream } from '../../jest/fakeApi';
import { getJson, postJson } from './apiClient';
import { postEventStream } from './eventStream';
import { queryClient } from './queryClient';

test('a request carries the bearer token', async () => {
  stubEndpoint('GET /profile', {});
  await getJson('/profile');
  expect(getRequests('GET /profile')[0]?.headers.Authorization).toBe('Bearer test-token');
});

test('a refusal keeps its code, message and fields', async () => {
  const reply = { code: 'invalid_request', message: 'Check it', fields: { quantity: 'Too low' } };
  stubEndpoint('POST /holdings', reply, 400);
  await expect(postJson('/holdings')).rejects.toMatchObject({ ...reply, status: 400 });
});

test("a proxy's error page is not shown to the user", async () => {
  stubEndpoint('GET /profile', '<h1>Bad Gateway</h1>', 502);
  await expect(getJson('/profile')).rejects.toThrow('Something went wrong. Try again.');
});

test('an offline write fails instead of waiting in a queue', async () => {
  onlineManager.setOnline(false);
  disconnectEndpoint('POST /holdings');
  const mutation = new MutationObserver(queryClient, { mutationFn: () => postJson('/holdings') });
  await expect(mutation.mutate()).rejects.toMatchObject({ isOffline: true });
});

test('a stream decodes a character that is split between chunks', async () => {
  const chunks = Array.from(Buffer.from('event: delta\ndata: −€5\n\n'), (byte) =>
    Uint8Array.of(byte),
  ).values();
  stubEndpoint('POST /stream', { getReader: () => ({ read: async () => chunks.next() }) });
  const onEvent = jest.fn();
  await postEventStream('/stream', {}, { onEvent });
  expect(onEvent.mock.calls).toEqual([[{ event: 'delta', data: '−€5' }]]);
});

test('a dropped stream rejects as offline', async () => {
  async function* dropAfterOneEvent() {
    yield { event: 'delta', data: { text: 'Hello' } };
    throw new Error('connection reset');
  }
  stubEventStream('POST /stream', dropAfterOneEvent());
  await expect(postEventStream('/stream', {}, { onEvent: jest.fn() })).rejects.toMatchObject({
    code: 'offline',
  });
});
