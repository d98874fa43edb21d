import { expect, test } from 'vitest';

import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createLessonLibrary } from './lessonLibrary';

const server = await setUpTestServer();
const reader = await server.createUser();

const listCorrectAnswers = (slug) =>
  server.services.lessons.getLesson(slug).quiz.map(({ answer_index }) => answer_index);
const listWrongAnswers = (slug) => listCorrectAnswers(slug).map((index) => (index + 1) % 3);
const completeLesson = (user, slug, quiz_answers = listCorrectAnswers(slug)) =>
  user.put(`/lessons/${slug}/progress`, { quiz_answers });
const getNextLesson = async (user) => (await user.get('/lessons/next')).body.lesson;

test('the tracks list each lesson without its text', async () => {
  const { body } = await reader.get('/tracks');

  expect(body[0].lessons[0]).toEqual({
    slug: 'budgeting',
    title: 'Making a budget',
    track: 'money-basics',
    reading_minutes: expect.any(Number),
  });
});

test('a glossary entry names the lesson that defines it', async () => {
  const { body } = await reader.get('/glossary');

  expect(body.find(({ term }) => term === 'Expense ratio').lesson_slug).toBe('investment-fees');
});

test.each(['unknown', '__proto__'])('the slug %s gets 404', async (slug) => {
  expect((await reader.get(`/lessons/${slug}`)).status).toBe(404);
});

test.each([
  ['2027-01-01T04:59:00Z', /2026.*\$24,500/],
  ['2027-01-01T05:00:00Z', /2027.*\$25,500/],
])('at %s a lesson quotes the limit of the year in New York', (timestamp, expectedText) => {
  const library = createLessonLibrary(createFakeClock(timestamp));

  expect(library.getLesson('contribution-limits').summary).toMatch(expectedText);
});

test('search finds a lesson by an alias', async () => {
  const { body } = await reader.get('/lessons/search?q=expense%20ratio');

  expect(body[0].slug).toBe('investment-fees');
});

test('a search past the length limit is refused with the limit', async () => {
  expect(await reader.get(`/lessons/search?q=${'a'.repeat(201)}`)).toMatchObject({
    status: 400,
    body: { message: 'A search can have up to 200 characters' },
  });
});

test('opening a lesson does not complete it', async () => {
  const user = await server.createUser();

  await user.put('/lessons/bonds/progress', {});

  expect((await user.get('/lessons/progress')).body).toMatchObject([
    { slug: 'bonds', completed_at: null },
  ]);
});

test('wrong answers complete a lesson with a score of 0', async () => {
  const { body } = await completeLesson(
    await server.createUser(),
    'bonds',
    listWrongAnswers('bonds'),
  );

  expect(body).toMatchObject([{ completed_at: expect.any(String), correct_answer_count: 0 }]);
});

test('a worse retake keeps the best score', async () => {
  const user = await server.createUser();
  await completeLesson(user, 'bonds');

  const { body } = await completeLesson(user, 'bonds', listWrongAnswers('bonds'));

  expect(body[0].correct_answer_count).toBe(2);
});

test('reopening a completed lesson keeps it completed', async () => {
  const user = await server.createUser();
  await completeLesson(user, 'bonds');

  const { body } = await user.put('/lessons/bonds/progress', {});

  expect(body[0].completed_at).not.toBeNull();
});

test.each([[[0]], [[0, 3]], [[0, -1]]])('the quiz answers %j get 400', async (answers) => {
  expect((await completeLesson(reader, 'bonds', answers)).status).toBe(400);
});

test('progress in an unknown lesson gets 404', async () => {
  expect((await reader.put('/lessons/unknown/progress', {})).status).toBe(404);
});

test("a user does not see another user's progress", async () => {
  await completeLesson(await server.createUser(), 'bonds');

  expect((await reader.get('/lessons/progress')).body).toEqual([]);
});

test('a lesson uses no daily message', async () => {
  const user = await server.createUser();

  await user.get('/lessons/bonds');
  await completeLesson(user, 'bonds');

  expect((await user.get('/coach/status')).body.remaining_message_count).toBe(50);
});

test('expensive debt comes first in the next lesson', async () => {
  const user = await server.createUser();

  await user.put('/profile/situation', {
    debts: [{ type: 'credit_card', balance: '3000', apr_pct: 24 }],
  });

  expect(await getNextLesson(user)).toMatchObject({
    slug: 'debt-payoff-methods',
    reason: 'Your card costs you 24% a year.',
  });
});

test('a concentrated portfolio leads to the concentration lesson', async () => {
  const user = await server.createUser();

  await user.post('/holdings', { symbol: 'NVDA', quantity: '10', avg_cost: '100' });

  expect((await getNextLesson(user)).slug).toBe('concentration-risk');
});

test.each([
  [{ goals: ['house'] }, 'down-payment'],
  [{ goals: ['retirement'], horizon_years: 25 }, 'retirement-savings-target'],
  [{ goals: ['retirement'], horizon_years: 4 }, 'safe-withdrawal-rate'],
])('an experienced user with the profile %j starts with %s', async (profile, expectedSlug) => {
  const user = await server.createUser(profile);

  await user.put('/profile/situation', { experience_level: 'advanced' });

  expect((await getNextLesson(user)).slug).toBe(expectedSlug);
});

test('a user outside the US is not sent to a US-only lesson', async () => {
  const user = await server.createUser({ goals: ['education'] });

  await user.put('/profile/situation', { experience_level: 'advanced', country: 'DE' });

  expect((await getNextLesson(user)).slug).toBe('time-horizon');
});

test('the next lesson skips a completed one', async () => {
  const user = await server.createUser();

  await completeLesson(user, 'how-to-start-investing');

  expect((await getNextLesson(user)).slug).toBe('compound-interest');
});
