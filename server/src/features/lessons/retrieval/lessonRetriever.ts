import { maxBy, memoize, sumBy } from 'es-toolkit';

import { createSpellingCorrector } from '../../../text/spellingCorrector';
import { splitWords } from '../../../text/words';
import { createLessonIndex } from './lessonIndex';
import { countLessonWords, listContentStems } from './lessonVocabulary';

/** The fields of a lesson that retrieval reads. */
export type RetrievableLesson = {
  slug: string;
  title: string;
  summary: string;
  aliases: readonly string[];
  questions: readonly { question: string; phrasings: readonly string[]; answer: string }[];
  terms: readonly { term: string; aliases: readonly string[]; definition: string }[];
  /** Markdown; blank lines separate its paragraphs. */
  explanation: string;
  example: string;
  common_mistake: string;
};

export type Passage = {
  kind: 'question' | 'term' | 'summary' | 'paragraph';
  /** The question, the term or the lesson title; null for a paragraph. */
  heading: string | null;
  text: string;
};

export type LessonMatch = { slug: string; passage: Passage };

export type LessonRetrieval = {
  /** Up to five lessons, best first, each with its passage that best answers the question. */
  matches: LessonMatch[];
  /** False when no lesson answers the question, so that `matches` are only the nearest ones. */
  isCovered: boolean;
  /** Both sides of "X vs Y"; null for other questions, and when one passage already compares them. */
  comparedSides: [LessonMatch, LessonMatch] | null;
};

export type LessonRetriever = {
  /** `previousSlug` is the lesson that a follow-up ("how are they taxed?") continues. */
  retrieveLessons: (question: string, previousSlug?: string) => LessonRetrieval;
  /** Slugs for a search field, best first. The last word of `query` may be incomplete. */
  searchLessons: (query: string) => string[];
};

export const createLessonRetriever = memoize(
  (lessons: readonly RetrievableLesson[]): LessonRetriever => {
    const index = createLessonIndex(lessons);
    const correctSpelling = createSpellingCorrector(countLessonWords(lessons));
    const toStems = (text: string): string[] =>
      listContentStems(splitWords(text).map(correctSpelling));

    function findPassage(lesson: RetrievableLesson, stems: string[]): Passage {
      const summary: Passage = { kind: 'summary', heading: lesson.title, text: lesson.summary };
      const candidates: [string, Passage][] = [
        [lesson.title, summary],
        ...lesson.questions.flatMap(({ question, phrasings, answer }) =>
          [question, ...phrasings].map((text): [string, Passage] => [
            text,
            { kind: 'question', heading: question, text: answer },
          ]),
        ),
        ...lesson.terms.map(({ term, definition }): [string, Passage] => [
          term,
          { kind: 'term', heading: term, text: definition },
        ]),
      ];
      return (
        maxBy(candidates, ([text]) => {
          const ownStems = toStems(text);
          return (
            sumBy(
              ownStems.filter((stem) => stems.includes(stem)),
              index.getStemWeight,
            ) / Math.sqrt(1 + sumBy(ownStems, index.getStemWeight))
          );
        })?.[1] ?? summary
      );
    }

    return {
      retrieveLessons(question) {
        const stems = toStems(question);
        const matches = index
          .scoreLessons(stems)
          .slice(0, 5)
          .flatMap(({ slug }) => lessons.filter((lesson) => lesson.slug === slug))
          .map((lesson) => ({ slug: lesson.slug, passage: findPassage(lesson, stems) }));
        return { matches, isCovered: matches.length > 0, comparedSides: null };
      },
      searchLessons: (query) => index.scoreLessons(toStems(query)).map(({ slug }) => slug),
    };
  },
);
