import { describe, expect, it } from 'vitest';

import { askCoach, sendQuestion } from '../../../../../test/support/coachClient';
import { setUpModelServer } from '../../../../../test/support/setUpModelServer';

const { server, model, createConsentingUser } = await setUpModelServer();
server.marketData.setQuote('NVDA', { price: 100 });

/** Matches the holding, its value, the savings and the risk band of `createInvestor`. */
const PERSONAL_DATA_PATTERN = /NVDA|73,?100|8,?642|aggressive/;

async function createInvestor() {
  const user = await createConsentingUser({
    display_name: 'Zelda Quill',
    risk_answers: [5, 5, 5, 5, 5],
  });
  await user.post('/holdings', { symbol: 'NVDA', quantity: 731, avg_cost: 50, note: 'from Gran' });
  await user.put('/profile/situation', { emergency_savings: 8642 });
  return user;
}

async function createPublicInvestor() {
  const user = await createInvestor();
  const [portfolio] = (await user.get('/portfolios')).body;
  await user.put(`/portfolios/${portfolio.id}`, { visibility: 'public' });
  return user;
}

/** Has the model call the personal tools with `question`, and returns everything that it saw. */
async function recordModelInput(user, question: string, options = {}) {
  const personalTools = ['analyze_portfolio', 'get_suggestion', 'project_goal'];
  const outputs = [];
  model.setScript(async ({ tools }) => {
    for (const tool of tools.filter(({ name }) => personalTools.includes(name))) {
      outputs.push(await tool.run({ question }));
    }
  }, 'Done.');
  await askCoach(user, 'How diversified am I?', options);
  expect(outputs).toHaveLength(personalTools.length);
  return JSON.stringify([model.requests.at(-1), outputs]);
}

describe('context', () => {
  it("holds the caller's profile, situation and holdings", async () => {
    const input = await recordModelInput(await createInvestor(), 'my holdings');
    for (const text of ['NVDA', '73100', '8642', 'aggressive']) expect(input).toContain(text);
  });

  it('holds no name, handle, ID or holding note', async () => {
    const input = await recordModelInput(await createInvestor(), 'my holdings');
    expect(input).not.toMatch(/zelda|from Gran|[\da-f]{8}-[\da-f]{4}-/i);
  });

  it('holds nothing of a followed public user who has just asked the same', async () => {
    const [otherUser, user] = [await createPublicInvestor(), await createConsentingUser()];
    await user.post('/follows', { handle: otherUser.handle });
    await askCoach(otherUser, 'How diversified am I?');
    const input = await recordModelInput(user, `holdings of ${otherUser.handle}`);
    expect(input).not.toMatch(PERSONAL_DATA_PATTERN);
  });

  it('does not serve the built-in answer of one user to another', async () => {
    const otherUser = await createInvestor();
    await otherUser.put('/coach/consent', { is_granted: false });
    await askCoach(otherUser, 'How diversified am I?');
    const { message } = await askCoach(await server.createUser(), 'How diversified am I?');
    expect(JSON.stringify([message.content, message.cards])).not.toMatch(PERSONAL_DATA_PATTERN);
  });
});

it('declines a question about another user in the same words, whether or not they exist', async () => {
  const [otherUser, user] = [await createPublicInvestor(), await createConsentingUser()];
  const existing = await askCoach(user, `What does @${otherUser.handle} own?`);
  const missing = await askCoach(user, 'What does @nobody_here own?');
  expect(existing.message.intent).toBe('privacy_refusal');
  expect(existing.text).toBe(missing.text);
});

describe('"Use my portfolio" off', () => {
  it('sends no personal data, and no earlier turn that used it', async () => {
    const user = await createInvestor();
    model.setScript('You hold NVDA.');
    const { threadId } = await askCoach(user, 'I have $8,642 saved. What should I do?');
    const input = await recordModelInput(user, 'my holdings', { threadId, usePortfolio: false });
    expect(input).not.toMatch(PERSONAL_DATA_PATTERN);
  });

  it('keeps the earlier turns that were asked with it off', async () => {
    const user = await createInvestor();
    const { threadId } = await askCoach(user, 'What is a bond?', { usePortfolio: false });
    await askCoach(user, 'What is a stock?', { threadId, usePortfolio: false });
    expect(model.requests[1].history).toEqual([
      { question: 'What is a bond?', answer: 'A scripted answer.' },
    ]);
  });

  it.each([
    ['What is an index fund?', 'lesson'],
    ['What is the price of AAPL?', 'quote'],
    ['What should I do with $500?', 'portfolio_access'],
  ])('answers "%s" with a %s card', async (question, expectedType) => {
    const { message } = await askCoach(await server.createUser(), question, {
      usePortfolio: false,
    });
    expect(message.cards.map((card) => card.type)).toContain(expectedType);
  });
});

describe('consent', () => {
  async function getModelStatus(user) {
    return (await user.get('/coach/status')).body.language_model;
  }

  it('is unasked at first, and names the provider', async () => {
    expect(await getModelStatus(await server.createUser())).toEqual({
      provider_name: 'Scripted Labs',
      consent: 'unasked',
    });
  });

  it('sends nothing to the model before it is granted', async () => {
    const { message } = await askCoach(await server.createUser(), 'hello');
    expect([message.author, model.requests]).toEqual(['built_in', []]);
  });

  it('sends nothing to the model after it is withdrawn', async () => {
    const user = await createConsentingUser();
    await user.put('/coach/consent', { is_granted: false });
    await askCoach(user, 'hello');
    expect(model.requests).toEqual([]);
  });

  it('does not carry over to another provider', async () => {
    const user = await createConsentingUser();
    await server.queryRows(`update coach_consents set provider_name = 'Other' where user_id = $1`, [
      user.id,
    ]);
    expect((await getModelStatus(user)).consent).toBe('unasked');
  });
});

it('logs no message text, also when an answer is rejected or fails', async () => {
  const user = await createConsentingUser();
  model.setScript('Xylophone shares trade at $999.');
  await askCoach(user, 'What is the price of AAPL, for my xylophone fund?');
  model.setScript('Xylophone. ', new Error('upstream failed'));
  await sendQuestion(user, 'What is the price of AAPL, for my xylophone fund?');
  expect(server.logLines.join('')).not.toMatch(/xylophone/i);
});
