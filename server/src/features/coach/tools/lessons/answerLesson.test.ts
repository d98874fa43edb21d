import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { askCoach, askInThread } from '../../../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';
import { answerLesson } from './answerLesson';
import { findPersonalNote } from './personal-notes/findPersonalNote';

const server = await setUpTestServer();
const { lessons, planning } = server.services;

/** Holds $8,000 of NVDA and $2,000 of VTI. */
async function createInvestor() {
  server.marketData.setQuote('NVDA', { price: 100 });
  server.marketData.setQuote('VTI', { price: 100 });
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'NVDA', quantity: '80', avg_cost: '120' });
  await user.post('/holdings', { symbol: 'VTI', quantity: '20', avg_cost: '50' });
  await user.put('/profile/situation', {
    birth_year: 1970,
    monthly_income: '4000',
    monthly_expenses: '2500',
    emergency_savings: '5000',
    debts: [{ type: 'credit_card', balance: '3000', apr_pct: 24 }],
  });
  return user;
}

const listLessonSlugs = ({ message }) =>
  message.cards.filter(({ type }) => type === 'lesson').map(({ slug }) => slug);

test('a question gets the passage that answers it rather than the summary', async () => {
  const { question, answer } = lessons.getLesson('investment-fees').questions[1];

  const [{ text }] = await askInThread(await server.createUser(), [question]);

  expect(text.replaceAll('**', '')).toBe(answer);
});

test("the first card links to the lesson and carries the lesson's chart", async () => {
  const [{ message }] = await askInThread(await server.createUser(), ['what is diversification']);

  expect(message.cards[0]).toMatchObject({
    type: 'lesson',
    slug: 'diversification',
    chart: lessons.getLesson('diversification').chart,
  });
});

test('a comparison across two lessons links to both', async () => {
  const [answer] = await askInThread(await server.createUser(), ['reits vs treasury bills']);

  expect(listLessonSlugs(answer)).toEqual(['real-estate-and-reits', 'treasuries']);
});

test.each([
  ['simpler', 'simple_explanation'],
  ['give me an example', 'example'],
])('the follow-up "%s" quotes the %s of the same lesson', async (followUp, field) => {
  const [, { text }] = await askInThread(await server.createUser(), ['what is an etf', followUp]);

  expect(text.replaceAll('**', '')).toContain(lessons.getLesson('etfs')[field]);
});

test('repeated follow-ups never repeat a paragraph', async () => {
  const followUps = ['simpler', 'give me an example', 'go deeper'];

  const answers = await askInThread(await server.createUser(), [
    'what is an etf',
    ...followUps,
    ...followUps,
    ...followUps,
  ]);

  const paragraphs = answers.flatMap(({ text }) => text.replaceAll('**', '').split('\n\n'));
  expect(uniq(paragraphs)).toEqual(paragraphs);
});

test('each "quiz me" asks a new question', async () => {
  const [, ...quizAnswers] = await askInThread(await server.createUser(), [
    'what is an etf',
    'quiz me',
    'quiz me',
    'quiz me',
  ]);

  const questions = quizAnswers.map(
    ({ message }) => message.cards.find(({ type }) => type === 'quiz').question,
  );
  expect(uniq(questions)).toHaveLength(3);
});

test("a quiz request that names a subject leaves the thread's lesson", async () => {
  const [, answer] = await askInThread(await server.createUser(), [
    'what is an etf',
    'quiz me on bonds',
  ]);

  expect(listLessonSlugs(answer)).toEqual(['bonds']);
});

test('"what should I learn next?" skips completed lessons', async () => {
  const user = await server.createUser();
  await user.put('/lessons/how-to-start-investing/progress', { quiz_answers: [0, 0] });

  const answer = await askCoach(user, 'What should I learn next?');

  expect(listLessonSlugs(answer)[0]).toBe('compound-interest');
});

test.each([
  ['what is diversification', 'NVDA, at 80.0% of your portfolio'],
  ['what is an expense ratio', 'On your $10,000 portfolio'],
  ['what is an emergency fund', '3 months is $7,500'],
  ['how do credit cards work', 'about $60 a month'],
  ['is 0.75% a high expense ratio', 'On your $10,000 portfolio, 0.75% is $75 a year'],
])('"%s" is tied to the figures of the user', async (question, expectedText) => {
  const { text } = await askCoach(await createInvestor(), question);

  expect(text).toContain(expectedText);
});

test('with "Use my portfolio" off, a lesson names no holding', async () => {
  const { message } = await askCoach(await createInvestor(), 'what is diversification', {
    usePortfolio: false,
  });

  expect(JSON.stringify(message)).not.toContain('NVDA');
});

test.each([
  ['without data', () => server.createUser()],
  ['with data', createInvestor],
])('no personal note has a missing figure for a user %s', async (_description, createUser) => {
  const investor = await planning.loadInvestor((await createUser()).id);

  const noteTexts = lessons
    .listLessons()
    .map((lesson) => findPersonalNote(lesson, investor)?.text ?? '');

  expect(noteTexts.join(' ')).not.toMatch(/NaN|undefined|null|—|\$0\b/);
});

test.each([
  ['is 0.75% a high expense ratio', '**Yes, 0.75% is high for an index fund.**'],
  ['is a 14% dividend yield too good to be true', 'A yield of 14% is a warning sign'],
  ['is 9% high for a car loan', '9% is expensive debt'],
  ['what tax bracket am i in if i make 85k', 'in the 22% US bracket for 2027'],
  ['i make 165k can i still do a roth ira', 'only a reduced Roth IRA contribution'],
  ['is 400k in one bank covered by fdic', '$150,000 is not insured'],
])('"%s" gets a verdict on its figure', async (question, expectedText) => {
  const [{ text }] = await askInThread(await server.createUser(), [question]);

  expect(text).toContain(expectedText);
});

test('a follow-up with a new figure gets a new verdict', async () => {
  const [, { text }] = await askInThread(await server.createUser(), [
    'is 0.75% a high expense ratio',
    'what about 0.05%?',
  ]);

  expect(text).toContain('**0.05% is low');
});

test('a lesson with yearly limits cites the IRS', async () => {
  const [{ message }] = await askInThread(await server.createUser(), [
    'whats the 401k limit this year',
  ]);

  expect(message.sources.map(({ url }) => url)).toContain('https://www.irs.gov/irb');
});

test('a question that no lesson covers gets that answer and the three nearest lessons', async () => {
  const retrieveLessons = (text) => ({ ...lessons.retrieveLessons(text), isCovered: false });
  const context = { lessons: { ...lessons, retrieveLessons }, history: [], investor: null };

  const result = await answerLesson(
    { text: 'mortgage bond tax', topic: 'explanation', previous: null },
    context,
  );

  expect(result).toMatchObject({
    text: expect.stringContaining("I don't have a lesson that covers that"),
    cards: [{ type: 'lesson' }, { type: 'lesson' }, { type: 'lesson' }],
  });
});
