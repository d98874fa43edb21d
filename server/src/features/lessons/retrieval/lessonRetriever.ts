import { isEmptyObject, memoize, uniqBy } from 'es-toolkit';

import { splitWords } from '../../../text/words';
import { findComparison } from './comparisons';
import type { Concept } from './conceptIndex';
import { listSynonymGroups } from './terms';
import { loadLessonModel, type SalienceBySlug } from './lessonModel';
import {
  createRetrievalIndexes,
  type RankedPassage,
  rankLessons,
  type RetrievalIndexes,
  sortByProbability,
} from './lessonRanking';
import { createLessonSearch } from './lessonSearch';
import { listSubjectStems } from './lessonVocabulary';

/** The fields of a lesson that retrieval reads. */
export type RetrievableLesson = {
  slug: string;
  title: string;
  summary: string;
  aliases: readonly string[];
  questions: readonly { question: string; answer: string }[];
  terms: readonly { term: string; aliases: readonly string[]; definition: string }[];
  explanation: string;
  common_mistake: string;
};

export type Passage = {
  kind: 'question' | 'term' | 'summary';
  /** The question, the term or the lesson title. */
  heading: string;
  text: string;
};

export type LessonMatch = { slug: string; passage: Passage };

export type LessonRetrieval = {
  /** Up to five lessons, best first, each with its passage that best answers the question. */
  matches: LessonMatch[];
  /** The likeliest passages of any lesson; none when the wording leaves no doubt about `matches`. */
  candidates: RankedPassage[];
  /** False when no lesson answers the question, so that `matches` are only the nearest ones. */
  isCovered: boolean;
  /** Both sides of "X vs Y"; null for other questions, and when one passage already compares them. */
  comparedSides: [LessonMatch, LessonMatch] | null;
};

export type LessonRetriever = {
  /** `salienceBySlug` holds the lessons that a follow-up ("how are they taxed?") may continue. */
  retrieveLessons: (question: string, salienceBySlug?: SalienceBySlug) => LessonRetrieval;
  /** The words of the first concept in `message` that a lesson teaches. */
  findSubject: (message: string) => string | null;
  /** Slugs for a search field, best first. The last word of `query` may be incomplete. */
  searchLessons: (query: string) => string[];
};

const MATCH_COUNT = 5;

const MAX_UNCOVERED_PROBABILITY = 0.5;

/** The model must choose a lesson, even for words that no lesson has. */
const MIN_KEYWORD_SCORE = 0.05;

/** Every server in a process shares the indexes of one `lessons` array. */
export const createLessonRetriever = memoize(
  (lessons: readonly RetrievableLesson[]): LessonRetriever => {
    const indexes = createRetrievalIndexes(lessons);
    const { correctSpelling } = loadLessonModel();
    return {
      retrieveLessons: (question, salienceBySlug = {}) =>
        retrieveLessons(splitWords(question).map(correctSpelling), salienceBySlug, indexes),
      findSubject: (message) => findSubject(splitWords(message), indexes),
      searchLessons: createLessonSearch(lessons, indexes),
    };
  },
);

function retrieveLessons(
  words: string[],
  salienceBySlug: SalienceBySlug,
  indexes: RetrievalIndexes,
): LessonRetrieval {
  const { lessons, uncoveredProbability, keywordScore, soleConcept } = rankLessons(
    words,
    salienceBySlug,
    indexes,
  );
  const matches: LessonMatch[] = lessons.flatMap(({ passages }) => passages.slice(0, 1));
  const listedMatch = indexes.findListedQuestion(words);
  if (listedMatch) return createRetrieval([listedMatch, ...matches]);

  const comparison = findComparison(words, lessons, indexes);
  if (comparison && 'sides' in comparison) {
    return { ...createRetrieval(matches), comparedSides: comparison.sides };
  }
  const exactMatch = comparison ?? findDefinition(soleConcept, matches[0]);
  if (exactMatch) return createRetrieval([exactMatch, ...matches]);

  const hasEvidence = keywordScore >= MIN_KEYWORD_SCORE || !isEmptyObject(salienceBySlug);
  return {
    ...createRetrieval(matches),
    candidates: sortByProbability(lessons.flatMap(({ passages }) => passages)),
    isCovered: hasEvidence && uncoveredProbability <= MAX_UNCOVERED_PROBABILITY,
  };
}

/** The answer to a listed "What is X?" or "How does X work?" is fuller than a definition. */
function findDefinition(concept?: Concept, bestMatch?: LessonMatch): LessonMatch | null {
  if (!concept?.definition || concept.slug !== bestMatch?.slug) return null;
  const { kind, heading } = bestMatch.passage;
  const headingStems = listSubjectStems(heading).filter((stem) => stem !== 'work');
  const isListed =
    kind === 'question' &&
    headingStems.join() === concept.stems.join() &&
    /^(?:What|How)/.test(heading);
  return isListed ? bestMatch : { slug: concept.slug, passage: concept.definition };
}

/** Skips a concept that is a property of something else, such as "fees" or "taxes". */
function findSubject(words: string[], indexes: RetrievalIndexes): string | null {
  const names = indexes
    .findConceptMentions(words)
    .map(({ startIndex, endIndex }) => words.slice(startIndex, endIndex));
  return names.find((name) => listSynonymGroups(name).length < name.length)?.join(' ') ?? null;
}

function createRetrieval(matches: LessonMatch[]): LessonRetrieval {
  const distinctMatches = uniqBy(matches, ({ slug }) => slug).slice(0, MATCH_COUNT);
  return {
    matches: distinctMatches.map(({ slug, passage }) => ({ slug, passage })),
    candidates: [],
    isCovered: true,
    comparedSides: null,
  };
}
