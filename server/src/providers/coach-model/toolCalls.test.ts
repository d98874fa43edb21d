import { expect, it, vi } from 'vitest';

import {
  createChunk,
  readAnswer,
  replyWithEvents,
  replyWithText,
  startCompletionServer,
} from '../../../../test/support/completionServer';

function createFragment(fields: object, toolArguments: string, name = 'get_quote') {
  return { ...fields, function: { name, arguments: toolArguments } };
}

function replyWithFragments(fragments: object[], finishReason = 'tool_calls') {
  const chunks = fragments.map((fragment) => createChunk({ tool_calls: [fragment] }));
  return replyWithEvents(...chunks, createChunk({}, finishReason));
}

async function answerWithTool(...replies: Parameters<typeof startCompletionServer>[0]) {
  const run = vi.fn(async () => ({ text: 'VTI is $300.', figures: [] }));
  const { model, getBody } = await startCompletionServer([...replies, replyWithText('Done.')]);
  const tools = [{ name: 'get_quote', description: 'A price', parameters: {}, run }];
  const answer = await readAnswer(model, { tools });
  return { answer, getBody, receivedArguments: run.mock.calls.flat() };
}

it("returns a tool's output to the model and streams the answer that follows", async () => {
  const { answer, getBody } = await answerWithTool(
    replyWithFragments([createFragment({ index: 0, id: 'a' }, '{}')]),
  );
  expect(getBody(1).messages.slice(-2)).toMatchObject([
    { role: 'assistant', tool_calls: [{ id: 'a', type: 'function' }] },
    { role: 'tool', tool_call_id: 'a', content: expect.stringContaining('VTI is $300.') },
  ]);
  expect(answer).toBe('Done.');
});

it.each([
  [
    'interleaved fragments',
    [
      createFragment({ index: 0, id: 'a' }, '{"n"'),
      createFragment({ index: 1, id: 'b' }, '{"n":2}'),
      createFragment({ index: 0 }, ':1}'),
    ],
  ],
  [
    'a repeated index',
    [
      createFragment({ index: 0, id: 'a' }, '{"n":1}'),
      createFragment({ index: 0, id: 'b' }, '{"n":2}'),
    ],
  ],
  [
    'no index',
    [
      createFragment({ id: 'a' }, '{"n":1}'),
      createFragment({ id: 'b' }, '{"n"'),
      createFragment({}, ':2}'),
    ],
  ],
  ['no id', [createFragment({ index: 0 }, '{"n":1}'), createFragment({ index: 1 }, '{"n":2}')]],
])('assembles two calls from %s', async (_name, fragments) => {
  const { receivedArguments } = await answerWithTool(replyWithFragments(fragments));
  expect(receivedArguments).toEqual([{ n: 1 }, { n: 2 }]);
});

it('runs a call with empty arguments that ends with "stop"', async () => {
  const reply = replyWithFragments([createFragment({ id: 'a' }, '')], 'stop');
  expect((await answerWithTool(reply)).receivedArguments).toEqual([{}]);
});

it('returns extra_content and reasoning_content unchanged', async () => {
  const fragment = createFragment({ id: 'a', extra_content: { signature: 'x' } }, '{}');
  const { getBody } = await answerWithTool(
    replyWithEvents(createChunk({ reasoning_content: 'hm', tool_calls: [fragment] }, 'stop')),
  );
  expect(getBody(1).messages.at(-2)).toMatchObject({
    reasoning_content: 'hm',
    tool_calls: [{ extra_content: { signature: 'x' } }],
  });
});

it.each([
  ['invalid JSON', createFragment({ id: 'a' }, '{'), 'not valid JSON'],
  ['an unknown tool', createFragment({ id: 'a' }, '{}', 'read_user'), 'no tool has that name'],
])('reports %s to the model', async (_name, fragment, expectedText) => {
  const { getBody } = await answerWithTool(replyWithFragments([fragment]));
  expect(getBody(1).messages.at(-1).content).toContain(expectedText);
});

it('offers no tools after four rounds', async () => {
  const reply = replyWithFragments([createFragment({ id: 'a' }, '{}')]);
  const { getBody } = await answerWithTool(reply, reply, reply, reply);
  expect([getBody(3).tools?.length, getBody(4).tools]).toEqual([1, undefined]);
});
