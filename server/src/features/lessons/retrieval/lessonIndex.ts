import { windowed } from 'es-toolkit';
import MiniSearch from 'minisearch';

import { splitWords } from '../../../text/words';
import type { RetrievableLesson } from './lessonRetriever';
import {
  listBodyTexts,
  listContentStems,
  listKeywords,
  listQuestionTexts,
} from './lessonVocabulary';

export type ScoredLesson = { slug: string; score: number };

export type LessonIndex = {
  /** BM25 over stems and pairs of adjacent stems, best first. */
  scoreLessons: (stems: string[]) => ScoredLesson[];
  /** Inverse document frequency: high for a stem that few lessons use. */
  getStemWeight: (stem: string) => number;
};

const FIELD_BOOSTS = { keywords: 1.2, questions: 1, body: 0.6 };

export function createLessonIndex(lessons: readonly RetrievableLesson[]): LessonIndex {
  const index = new MiniSearch({
    idField: 'slug',
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost: FIELD_BOOSTS, bm25: { k: 2, b: 0.5, d: 0 } },
  });
  const lessonCountByStem = new Map<string, number>();
  for (const lesson of lessons) {
    const keywords = listKeywords(lesson).map(toStems).flatMap(addStemPairs);
    const questions = listQuestionTexts(lesson).flatMap(toStems);
    const body = listBodyTexts(lesson).flatMap(toStems);
    index.add({
      slug: lesson.slug,
      keywords: keywords.join(' '),
      questions: questions.join(' '),
      body: body.join(' '),
    });
    for (const stem of new Set([...keywords, ...questions])) {
      lessonCountByStem.set(stem, (lessonCountByStem.get(stem) ?? 0) + 1);
    }
  }

  return {
    scoreLessons: (stems) =>
      index
        .search([...new Set(addStemPairs(stems))].join(' '))
        // MiniSearch multiplies by the number of matched terms, which favours incidental words.
        .map(({ id, score, queryTerms }) => ({ slug: id, score: score / queryTerms.length }))
        .sort((first, second) => second.score - first.score),
    getStemWeight: (stem) =>
      Math.log(1 + lessons.length / (1 + (lessonCountByStem.get(stem) ?? 0))),
  };
}

function toStems(text: string): string[] {
  return listContentStems(splitWords(text));
}

function addStemPairs(stems: string[]): string[] {
  return [...stems, ...windowed(stems, 2).map((pair) => pair.join('_'))];
}
