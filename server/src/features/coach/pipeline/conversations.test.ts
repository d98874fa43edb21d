import { describe, expect, it } from 'vitest';

import { askInThread } from '../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();
const lessonQuestions = server.services.lessons.listLessons().flatMap(({ questions }) => questions);

const MORTGAGE_QUESTION = 'payment on a 400k mortgage at 6% for 30 years';

async function askLast(...messages: string[]) {
  const answers = await askInThread(await server.createUser(), messages);
  return answers[answers.length - 1];
}

function findQuotedQuestion({ text }) {
  return lessonQuestions.find(({ answer }) => text.replaceAll('**', '').startsWith(answer))
    ?.question;
}

describe('a follow-up that leaves its subject out', () => {
  it.each([
    ['how do credit scores work', 'what hurts it most', 'What hurts a credit score most?'],
    ['whats a hysa', 'is it insured', 'Is a savings account insured?'],
    ['are dividends taxed', 'even in an ira?', 'Are dividends taxed inside an IRA or 401(k)?'],
    [
      'when should i sell a stock',
      'what about taxes',
      'How much tax do I pay when I sell a stock?',
    ],
    ['roth vs traditional', 'whats the limit this year', 'How much can I put in an IRA this year?'],
    ['whats an hsa', 'whats the limit this year', 'How much can I put in an HSA?'],
    [
      'When should I claim Social Security?',
      'what about my wife',
      'What can a spouse get from Social Security?',
    ],
  ])('after "%s", "%s" gets its own passage', async (first, second, expectedQuestion) => {
    expect(findQuotedQuestion(await askLast(first, second))).toBe(expectedQuestion);
  });

  it('keeps the subject after an answer from another lesson', async () => {
    const answer = await askLast(
      'what is a roth ira',
      'what if i take it out early',
      'how do i open one',
    );
    expect(findQuotedQuestion(answer)).toBe('How do I open an IRA?');
  });

  it('keeps the subject after a message that got no answer', async () => {
    const answer = await askLast('what is an etf', 'is it zorblax', 'are they risky');
    expect(findQuotedQuestion(answer)).toBe('Are ETFs safe?');
  });

  it('takes the newer of two subjects', async () => {
    const answer = await askLast('Is gold a good investment?', 'what is crypto', 'how is it taxed');
    expect(findQuotedQuestion(answer)).toBe('How is crypto taxed?');
  });

  it("compares a named concept with the thread's", async () => {
    const { message } = await askLast('what is a reit', 'how is that different from an annuity');
    expect(message.cards.map(({ slug }) => slug)).toEqual([
      'real-estate-and-reits',
      'social-security-and-annuities',
    ]);
  });

  it("offers the lesson's questions when no passage answers it", async () => {
    const { text, message } = await askLast('what is an etf', 'are they halal');
    expect(text).toContain('have an exact answer');
    expect(message.follow_ups).toHaveLength(3);
    expect(message.follow_ups[0]).toContain('ETF');
  });
});

it.each([
  ['what is a bond', 'lesson'],
  ['whats my worst performer', 'portfolio_analysis'],
  ['is the market open', 'market_overview'],
  ['is it going to rain', 'out_of_scope'],
  ['thanks a lot', 'greeting'],
])('lets "%s" change the subject of a lesson thread', async (message, intent) => {
  const answer = await askLast('how do credit scores work', message);
  expect(answer.message.intent).toBe(intent);
  expect(answer.text).not.toContain('score');
});

describe('calculations', () => {
  it('explains a result with its own figures', async () => {
    expect((await askLast(MORTGAGE_QUESTION, 'why so much')).text).toContain(
      'In the first month, 6% a year on $400,000 is $2,000',
    );
  });

  it.each([
    '500 a month at 7% for 30 years',
    'how much a month to have 20k in 3 years',
    'how long to pay off 6000 at 24% paying 100 a month',
    'what does a 1% fee cost on 100k over 30 years',
    'what is 100k worth after 20 years of 3% inflation',
  ])('explains "%s" without repeating it', async (question) => {
    const [result, explanation] = await askInThread(await server.createUser(), [
      question,
      'how did you get that',
    ]);
    expect(explanation.text).toMatch(/\$\d/);
    expect(explanation.text).not.toContain(result.text.slice(0, 30));
  });

  it('resumes a calculation after a teaching question', async () => {
    const { text } = await askLast(MORTGAGE_QUESTION, 'why so much', 'what about 15 years');
    expect(text).toContain('$400,000 at 6% takes $3,375.43 a month');
  });

  it('uses the Treasury yield that the last answer quoted', async () => {
    const [quote, result] = await askInThread(await server.createUser(), [
      'whats the 2 year treasury yield',
      'what would 50k earn at that rate',
    ]);
    const [quotedPct, usedPct] = [quote, result].map(({ text }) =>
      Number(/([\d.]+)%/.exec(text)?.[1]),
    );
    expect(usedPct).toBeCloseTo(quotedPct);
  });

  it('assumes a cash rate in a thread about savings', async () => {
    const { text } = await askLast('what is a cd', 'what would 100k earn in 2 years');
    expect(text).toContain('I assumed an interest rate of 3.2%');
  });

  it("repays a recorded debt with the user's monthly saving", async () => {
    const user = await server.createUser();
    await user.put('/profile/situation', {
      monthly_contribution: '450',
      debts: [{ type: 'credit_card', balance: '3000', apr_pct: 24 }],
    });
    const [{ text }] = await askInThread(user, ['when will i be debt free']);
    expect(text).toContain('$450 a month clears $3,000 at 24% in 8 months');
  });
});

it('keeps a security in focus through a lesson on one of its figures', async () => {
  const { message } = await askLast('apple price', 'whats a pe ratio', 'should i buy it');
  expect(message.symbols).toEqual(['AAPL']);
});
