import { isSubset, memoize, uniqBy } from 'es-toolkit';

import { createSpellingCorrector } from '../../../text/spellingCorrector';
import { countOccurrences, splitWords, stemWord } from '../../../text/words';
import { findComparedConcepts } from './comparedConcepts';
import type { Concept } from './conceptIndex';
import { rankFollowUp } from './followUpRanking';
import {
  type FollowUpMatch,
  type LessonThread,
  listSubjectMentions,
  retrieveFollowUp,
} from './followUpRetrieval';
import { createRetrievalIndexes, rankLessons, type RetrievalIndexes } from './lessonRanking';
import { createLessonSearch } from './lessonSearch';
import {
  countLessonWords,
  isSubjectWord,
  listSubjectStems,
  loadUncoveredSubjects,
} from './lessonVocabulary';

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
  related: readonly string[];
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
  /** The likeliest lesson questions in `thread`, best first; null when `message` is complete by itself. */
  retrieveFollowUp: (message: string, thread: LessonThread) => FollowUpMatch[] | null;
  /** The words of the first concept in `message` that a lesson teaches. */
  findSubject: (message: string) => string | null;
  /** Slugs for a search field, best first. The last word of `query` may be incomplete. */
  searchLessons: (query: string) => string[];
};

const MATCH_COUNT = 5;

/** For a question of one word. Chance matches add up in a longer one, so it must score more. */
const MIN_COVERED_SCORE = 0.26;

/** The list of uncovered subjects has no body text to match, so its score is scaled up. */
const UNCOVERED_SCORE_WEIGHT = 1.7;

/** Every server in a process shares the indexes of one `lessons` array. */
export const createLessonRetriever = memoize(
  (lessons: readonly RetrievableLesson[]): LessonRetriever => {
    const uncoveredSubjects = loadUncoveredSubjects();
    const indexes = createRetrievalIndexes(lessons, uncoveredSubjects);
    const correctSpelling = createSpellingCorrector([
      ...countOccurrences(uncoveredSubjects.flatMap(splitWords)),
      ...countLessonWords(lessons),
    ]);

    return {
      retrieveLessons(question, previousSlug) {
        const words = splitWords(question).map(correctSpelling);
        const previousLesson = lessons.find(({ slug }) => slug === previousSlug);
        return retrieveLessons(words, previousLesson, indexes);
      },
      findSubject(message) {
        const words = splitWords(message);
        const [mention] = listSubjectMentions(words, indexes);
        return mention ? words.slice(mention.startIndex, mention.endIndex).join(' ') : null;
      },
      retrieveFollowUp: (message, thread) =>
        retrieveFollowUp(splitWords(message).map(correctSpelling), thread, indexes),
      searchLessons: createLessonSearch(lessons, indexes, correctSpelling),
    };
  },
);

function retrieveLessons(
  words: string[],
  previousLesson: RetrievableLesson | undefined,
  indexes: RetrievalIndexes,
): LessonRetrieval {
  const { matches, uncoveredScore } = previousLesson
    ? rankFollowUp(words, previousLesson, indexes)
    : rankLessons(words, new Map(), indexes);
  const listedMatches = indexes.findListedQuestions(words);
  const listed =
    listedMatches.find(({ slug }) => slug === previousLesson?.slug) ?? listedMatches[0];
  if (listed) return createRetrieval([listed, ...matches], null);

  const concepts = findComparedConcepts(words, indexes);
  if (concepts) return compareConcepts(concepts, matches, indexes);
  const wordCount = Math.max(1, words.filter(isSubjectWord).length);
  const minScore = Math.max(
    MIN_COVERED_SCORE * Math.sqrt(wordCount),
    UNCOVERED_SCORE_WEIGHT * uncoveredScore,
  );
  return { ...createRetrieval(matches, null), isCovered: (matches[0]?.score ?? 0) >= minScore };
}

function compareConcepts(
  concepts: [Concept, Concept],
  matches: LessonMatch[],
  indexes: RetrievalIndexes,
): LessonRetrieval {
  const conceptStems = concepts.flatMap(({ stems }) => stems);
  // "Roth 401(k)" is one thing, so it does not compare a Roth with a 401(k).
  const namesBothSides = (text: string): boolean =>
    isSubset(listSubjectStems(text), conceptStems) &&
    !splitWords(text.replaceAll(',', ' and'))
      .map(stemWord)
      .join(' ')
      .includes(conceptStems.join(' '));
  const comparisons = [
    ...matches
      .slice(0, 1)
      .filter(({ passage }) => namesBothSides(`${passage.heading} ${passage.text}`)),
    ...matches
      .flatMap(({ slug }) => indexes.listPassages(slug).map((passage) => ({ slug, passage })))
      .filter(({ passage }) => namesBothSides(passage.heading ?? '')),
  ];
  const comparison =
    comparisons.find(({ passage }) => passage.kind === 'question') ??
    comparisons.find(({ passage }) => passage.kind === 'summary');
  if (comparison) return createRetrieval([comparison, ...matches], null);

  const defineConcept = ({ slug, stems, definition }: Concept): LessonMatch => ({
    slug,
    passage: definition ?? indexes.findBestPassage(slug, stems).passage,
  });
  const [left, right] = [defineConcept(concepts[0]), defineConcept(concepts[1])];
  // A third lesson that outranks both sides is about the choice itself: "mortgage or stocks".
  const isSideFirst = [left.slug, right.slug].includes(matches[0]?.slug ?? '');
  const areDistinct = left.passage.text !== right.passage.text;
  return createRetrieval(matches, isSideFirst && areDistinct ? [left, right] : null);
}

function createRetrieval(
  matches: LessonMatch[],
  comparedSides: LessonRetrieval['comparedSides'],
): LessonRetrieval {
  const distinctMatches = uniqBy(matches, ({ slug }) => slug).slice(0, MATCH_COUNT);
  return {
    matches: distinctMatches.map(({ slug, passage }) => ({ slug, passage })),
    isCovered: true,
    comparedSides,
  };
}
