import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CALCULATOR_CATALOG } from '@keelson/core/calculators/calculatorCatalog';
import { formatChartValue } from '@keelson/core/lessons/chartValues';
import { findTerm } from '@keelson/core/lessons/glossary';
import { getTaxLimits } from '@keelson/core/tax/taxLimits';
import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { countWords } from '../../text/words';
import { PERSONAL_NOTE_BUILDERS } from '../coach/tools/lessons/personal-notes/findPersonalNote';
import { emphasizeFirstSentence } from '../coach/tools/lessons/teaching/passages';
import { loadCurriculum } from './curriculum';

const { lessons, lessonsBySlug, tracks, glossary } = loadCurriculum(getTaxLimits(2027));

const listSlugsWhere = (predicate) => lessons.filter(predicate).map(({ slug }) => slug);

/** The names in `<Term name>`, `term` props and fields, and `openTerm()` calls. */
function listOpenedTermNames() {
  const sourceTexts = ['core', 'mobile', 'server'].flatMap((workspace) => {
    const directory = path.join(import.meta.dirname, '../../../..', workspace, 'src');
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
      .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  });
  const matches = sourceTexts
    .join('\n')
    .matchAll(/(?:\bterm(?:=|: )|<Term\s+name=|openTerm\()(["'])(.+?)\1/g);
  return uniq([...matches].map((match) => match[2]));
}

test('the positions run from 1 to 120', () => {
  expect(lessons.map(({ position }) => position)).toEqual(range(1, 121));
});

test('the ten tracks have their expected lengths', () => {
  expect(tracks.map((track) => track.lessons.length)).toEqual([
    13, 12, 14, 14, 12, 11, 13, 12, 9, 10,
  ]);
});

test('the tracks list the lessons in curriculum order', () => {
  expect(tracks.flatMap((track) => track.lessons.map(({ slug }) => slug))).toEqual([
    ...lessonsBySlug.keys(),
  ]);
});

test('every explanation has 200 to 350 words', () => {
  expect(
    listSlugsWhere(
      ({ explanation }) => countWords(explanation) < 200 || countWords(explanation) > 350,
    ),
  ).toEqual([]);
});

test('every summary and answer has a first sentence to show in bold', () => {
  const texts = lessons.flatMap(({ summary, questions }) => [
    summary,
    ...questions.map(({ answer }) => answer),
  ]);

  expect(texts.filter((text) => !emphasizeFirstSentence(text).startsWith('**'))).toEqual([]);
});

test('every referenced slug names a lesson', () => {
  const slugs = [
    ...lessons.flatMap(({ related }) => related),
    ...Object.values(CALCULATOR_CATALOG).map(({ lessonSlug }) => lessonSlug),
    ...Object.keys(PERSONAL_NOTE_BUILDERS),
  ];

  expect(slugs.filter((slug) => !lessonsBySlug.has(slug))).toEqual([]);
});

test("every chart value is a figure of the lesson's example", () => {
  expect(
    listSlugsWhere(({ chart, example }) =>
      chart.bars.some(({ value }) => !example.includes(formatChartValue(value, chart.format))),
    ),
  ).toEqual([]);
});

test('no question appears twice', () => {
  const questions = lessons.flatMap((lesson) => lesson.questions.map(({ question }) => question));

  expect(uniq(questions)).toEqual(questions);
});

test('no term is defined twice', () => {
  const names = glossary.map(({ term }) => term.toLowerCase());

  expect(uniq(names)).toEqual(names);
});

test('every term resolves to its own entry', () => {
  expect(glossary.filter((entry) => findTerm(glossary, entry.term) !== entry)).toEqual([]);
});

test('every term that a screen opens is in the glossary', () => {
  const names = listOpenedTermNames();

  expect(names).toContain('Margin of safety');
  expect(names.filter((name) => !findTerm(glossary, name))).toEqual([]);
});

test('no placeholder is left unfilled', () => {
  expect(listSlugsWhere((lesson) => JSON.stringify(lesson).includes('{{'))).toEqual([]);
});

test('every US-only lesson says so in its text', () => {
  expect(
    listSlugsWhere(
      ({ is_us_only, summary, explanation }) =>
        is_us_only && !/\bUS\b|United States/.test(`${summary} ${explanation}`),
    ),
  ).toEqual([]);
});
