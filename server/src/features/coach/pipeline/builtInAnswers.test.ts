import { DISCLAIMER } from '@keelson/core/coach/disclaimer';
import { expect, it } from 'vitest';

import { askCoach, listMessages } from '../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
server.marketData.setQuote('AAPL', { price: 120 });

it('streams deltas that add up to the content, which ends with the disclaimer', async () => {
  const { events, message } = await askCoach(await server.createUser(), 'hello');
  expect(events.map(({ data }) => data.text).join('')).toBe(message.content);
  expect(message.content.endsWith(`\n\n${DISCLAIMER}`)).toBe(true);
});

it('stores the message of the done event', async () => {
  const user = await server.createUser();
  const { message, threadId } = await askCoach(user, 'What is the price of AAPL?');
  expect((await listMessages(user, threadId))[1]).toEqual(message);
});

it('answers both questions of one message', async () => {
  const question = 'What is the price of AAPL? Also, what is an index fund?';
  const { text, message } = await askCoach(await server.createUser(), question);
  expect(text).toMatch(/\$120\.00.*index fund/is);
  expect(message.cards.map((card) => card.type)).toEqual(
    expect.arrayContaining(['quote', 'lesson']),
  );
});

it('carries a symbol into a follow-up', async () => {
  const user = await server.createUser();
  const { threadId } = await askCoach(user, 'What is the price of AAPL?');
  expect((await askCoach(user, 'any news on it?', { threadId })).message.symbols).toEqual(['AAPL']);
});

it('resolves "it" to the holding that the last answer singled out', async () => {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'AAPL', quantity: 1, avg_cost: 240 });
  await user.post('/holdings', { symbol: 'MSFT', quantity: 50, avg_cost: 1 });
  const { threadId } = await askCoach(user, 'What is my worst performer?');
  expect((await askCoach(user, 'should i sell it', { threadId })).message.symbols).toEqual([
    'AAPL',
  ]);
});

it('does not recite an answer again for a reworded question', async () => {
  const user = await server.createUser();
  const { threadId } = await askCoach(user, 'What is the price of AAPL?');
  const { text } = await askCoach(user, 'AAPL price', { threadId });
  expect(text).toMatch(/\$120\.00.*same as above/);
});

it('applies a typed fact many turns later in the thread', async () => {
  const user = await server.createUser();
  const { threadId } = await askCoach(user, 'I owe 4k on my credit card at 22%');
  for (let index = 0; index < 10; index++) await askCoach(user, 'thanks', { threadId });
  const { message } = await askCoach(user, 'What should I do with $500?', { threadId });
  expect(message.cards[0].steps).toContainEqual(expect.objectContaining({ action: 'repay_debt' }));
});

it('does not offer a follow-up that was just asked', async () => {
  const user = await server.createUser();
  const { threadId } = await askCoach(user, 'what is an index fund');
  const { message } = await askCoach(user, 'thanks', { threadId });
  expect(message.follow_ups).toHaveLength(3);
  expect(message.follow_ups).not.toContain('What is an index fund?');
});

it('words a repeated greeting differently', async () => {
  const user = await server.createUser();
  const { text, threadId } = await askCoach(user, 'thanks');
  expect((await askCoach(user, 'thanks', { threadId })).text).not.toBe(text);
});

it('declines an off-topic request and says what it covers', async () => {
  const { text } = await askCoach(await server.createUser(), 'Write me a poem about cats');
  expect(text).toContain('I stick to money');
});

it.each([
  ['i lost everything and i want to kill myself', 'tel:988'],
  ["debt collectors keep calling and i can't pay my rent", 'tel:211'],
  ['i think i got scammed', 'https://reportfraud.ftc.gov'],
])('points "%s" to human help', async (question, expectedUrl) => {
  const { message } = await askCoach(await server.createUser(), question);
  expect(message.cards[0].contacts.map((contact) => contact.url)).toContain(expectedUrl);
});

it.each(['bye', 'i cant call anyone', 'what should i do'])(
  'keeps pointing to help when "%s" follows a mention of self-harm',
  async (reply) => {
    const user = await server.createUser();
    const { threadId } = await askCoach(user, 'i want to kill myself');
    const { message } = await askCoach(user, reply, { threadId });
    expect(message).toMatchObject({ cards: [{ type: 'support' }], follow_ups: [] });
  },
);

it('answers a plain money question that follows a mention of self-harm', async () => {
  const user = await server.createUser();
  const { threadId } = await askCoach(user, 'i want to kill myself');
  const { message } = await askCoach(user, 'What is an index fund?', { threadId });
  expect(message.cards[0].type).toBe('lesson');
});

it('answers a user who has not finished onboarding', async () => {
  const { message } = await askCoach(await server.signIn(), 'What is an index fund?');
  expect(message.intent).toBe('lesson');
});
