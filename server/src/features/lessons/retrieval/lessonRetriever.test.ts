import { getTaxLimits } from '@keelson/core/tax/taxLimits';
import { expect, it } from 'vitest';

import { loadCurriculum } from '../curriculum';
import { createLessonRetriever } from './lessonRetriever';

const { lessons } = loadCurriculum(getTaxLimits(2026));
const { retrieveLessons, searchLessons } = createLessonRetriever(lessons);

it.each([
  ['wat is diversifcation', 'diversification'],
  ['got 400k at one bank, is that a problem', 'deposit-and-brokerage-insurance'],
  ['can i sell at a loss and buy it right back', 'tax-loss-harvesting'],
  ['whats so bad about 3x etfs', 'margin-and-leverage'],
  ['i drive for doordash, how do taxes work', 'self-employment-tax'],
  ['is renting a waste of money', 'rent-or-buy'],
])('ranks first the lesson that covers "%s"', (question, slug) => {
  const { matches, isCovered } = retrieveLessons(question);
  expect({ slug: matches[0].slug, isCovered }).toEqual({ slug, isCovered: true });
});

it.each([
  [
    'switching jobs, what do i do with my old 401k',
    'What happens to my 401(k) when I leave my job?',
  ],
  ['are dividends taxed if i reinvest them', 'Are reinvested dividends taxed?'],
  ['can an index fund go to zero', 'Can I lose money in an index fund?'],
])('answers "%s" with the matching question of the lesson', (question, heading) => {
  expect(retrieveLessons(question).matches[0].passage).toMatchObject({ kind: 'question', heading });
});

it('answers a request to define a term with its definition', () => {
  expect(retrieveLessons('whats cagr').matches[0].passage).toMatchObject({
    kind: 'term',
    heading: 'CAGR',
  });
});

it("answers a request to define a lesson's subject with its summary", () => {
  expect(retrieveLessons('what is an etf').matches[0]).toMatchObject({
    slug: 'etfs',
    passage: { kind: 'summary' },
  });
});

it("answers each of a lesson's own questions with its own answer", () => {
  const misses = lessons.flatMap(({ questions }) =>
    questions.filter(
      ({ question, answer }) => retrieveLessons(question).matches[0].passage.text !== answer,
    ),
  );
  expect(misses).toEqual([]);
});

it('returns both sides of a comparison that no passage makes', () => {
  const { comparedSides } = retrieveLessons('difference between a reit and an etf');
  expect(comparedSides?.map(({ slug }) => slug)).toEqual(['real-estate-and-reits', 'etfs']);
});

it('prefers a passage that makes the comparison itself', () => {
  const { matches, comparedSides } = retrieveLessons('fsa vs hsa');
  expect([matches[0].passage.heading, comparedSides]).toEqual([
    'How do an HSA and an FSA differ?',
    null,
  ]);
});

it('reads a pronoun as the subject of the previous lesson', () => {
  expect(retrieveLessons('how are they taxed?', { dividends: 1 }).matches[0].slug).toBe(
    'dividend-and-interest-tax',
  );
});

it('leaves the previous lesson when a question has its own subject', () => {
  expect(retrieveLessons('how do credit scores work', { dividends: 1 }).matches[0].slug).toBe(
    'credit-scores',
  );
});

it.each(['how does vat work', 'what is an rrsp', 'what is a zorblax', ''])(
  'reports that no lesson covers "%s"',
  (question) => {
    expect(retrieveLessons(question).isCovered).toBe(false);
  },
);

it.each([
  ['divid', 'dividends'],
  ['emergency fu', 'emergency-fund'],
  ['morgage', 'mortgages'],
])('searches for the incomplete or misspelled "%s"', (query, slug) => {
  expect(searchLessons(query)[0]).toBe(slug);
});

it('lists the related lessons after the best one', () => {
  expect(searchLessons('divid')).toContain('dividend-yield');
});
