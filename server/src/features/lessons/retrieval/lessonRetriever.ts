import { memoize, sortBy, uniqBy } from 'es-toolkit';

import { readContentLines } from '../../../text/contentFiles';
import { createSpellingCorrector } from '../../../text/spellingCorrector';
import { splitWords, stemWord } from '../../../text/words';
import { findComparedConcepts } from './comparedConcepts';
import { type Concept, type ConceptIndex, createConceptIndex } from './conceptIndex';
import { createLessonIndex, type LessonIndex } from './lessonIndex';
import {
  countLessonWords,
  isSubjectWord,
  listBodyTexts,
  listKeywords,
  listQuestionTexts,
  listSubjectStems,
} from './lessonVocabulary';
import { createPassageIndex, type PassageIndex } from './passageIndex';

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

type Indexes = LessonIndex & PassageIndex & ConceptIndex;
type RankedMatch = LessonMatch & { score: number };

/** The document of finance subjects that no lesson teaches. It competes with the lessons. */
const UNCOVERED_ID = 'uncovered-subjects';
const MATCH_COUNT = 5;
const RERANKED_LESSON_COUNT = 8;
const SIMILARITY_WEIGHT = 0.9;
/** Only a near-duplicate of a listed question should outweigh the vocabulary. */
const SIMILARITY_EXPONENT = 3;
const SOLE_CONCEPT_BONUS = 2;
const PREVIOUS_LESSON_BONUS = 0.15;
const MIN_COVERED_SCORE = 0.5;
const UNCOVERED_SCORE_WEIGHT = 1.3;
const MIN_SEARCH_SCORE_RATIO = 0.4;
const MAX_COMPLETION_COUNT = 3;
const PRONOUNS = new Set(['it', 'its', 'they', 'them', 'one', 'that', 'this', 'those', 'these']);

/** Every server in a process shares the indexes of one `lessons` array. */
export const createLessonRetriever = memoize(
  (lessons: readonly RetrievableLesson[]): LessonRetriever => {
    const uncoveredSubjects = readContentLines('coach/uncovered-subjects.txt');
    const indexes = createIndexes(lessons, uncoveredSubjects);
    const countByWord = countLessonWords(lessons);
    const correctSpelling = createSpellingCorrector([
      ...uncoveredSubjects.flatMap(splitWords).map((word): [string, number] => [word, 1]),
      ...countByWord,
    ]);

    return {
      retrieveLessons(question, previousSlug) {
        const words = splitWords(question).map(correctSpelling);
        const previousLesson = lessons.find(({ slug }) => slug === previousSlug);
        return retrieveLessons(words, previousLesson, indexes);
      },
      searchLessons(query) {
        const words = completeLastWord(splitWords(query), countByWord).map(correctSpelling);
        const { matches } = rankLessons(words, undefined, indexes);
        const minScore = MIN_SEARCH_SCORE_RATIO * Math.min(1, matches[0]?.score ?? 0);
        return matches.filter(({ score }) => score >= minScore).map(({ slug }) => slug);
      },
    };
  },
);

function createIndexes(
  lessons: readonly RetrievableLesson[],
  uncoveredSubjects: string[],
): Indexes {
  const documents = lessons.map((lesson) => ({
    id: lesson.slug,
    keywords: listKeywords(lesson),
    questions: listQuestionTexts(lesson),
    bodyTexts: listBodyTexts(lesson),
  }));
  const uncovered = { id: UNCOVERED_ID, keywords: uncoveredSubjects, questions: [], bodyTexts: [] };
  return {
    ...createLessonIndex([...documents, uncovered]),
    ...createPassageIndex(lessons),
    ...createConceptIndex(lessons),
  };
}

function retrieveLessons(
  ownWords: string[],
  previousLesson: RetrievableLesson | undefined,
  indexes: Indexes,
): LessonRetrieval {
  const listedMatches = indexes.findListedQuestions(ownWords);
  const listed =
    listedMatches.find(({ slug }) => slug === previousLesson?.slug) ?? listedMatches[0];
  const words = previousLesson && !listed ? addPreviousSubject(ownWords, previousLesson) : ownWords;
  const { matches, uncoveredScore } = rankLessons(words, previousLesson?.slug, indexes);
  if (listed) return createRetrieval([listed, ...matches], null);

  const concepts = findComparedConcepts(words, indexes);
  if (concepts) return compareConcepts(concepts, matches, indexes);
  const isCovered =
    (matches[0]?.score ?? 0) >=
    Math.max(MIN_COVERED_SCORE, UNCOVERED_SCORE_WEIGHT * uncoveredScore);
  return { ...createRetrieval(matches, null), isCovered };
}

/** After the lesson on dividends, "how are they taxed" reads "how are dividends taxed". */
function addPreviousSubject(words: string[], { aliases, title }: RetrievableLesson): string[] {
  const subjectWords = splitWords(aliases[0] ?? title);
  const pronounIndex = words.findIndex((word) => PRONOUNS.has(word));
  if (pronounIndex !== -1) return words.toSpliced(pronounIndex, 1, ...subjectWords);
  return words.some(isSubjectWord) ? words : [...words, ...subjectWords];
}

/** Finds lessons by their vocabulary, then favours those that list a similar question. */
function rankLessons(
  words: string[],
  previousSlug: string | undefined,
  indexes: Indexes,
): { matches: RankedMatch[]; uncoveredScore: number } {
  const documents = indexes.scoreDocuments(words.filter(isSubjectWord).map(stemWord));
  const concept = indexes.findSoleConcept(words);
  const candidates = documents
    .filter(({ id }) => id !== UNCOVERED_ID)
    .map(({ id: slug, score }) => ({
      slug,
      score:
        score +
        (slug === concept?.slug ? SOLE_CONCEPT_BONUS : 0) +
        (slug === previousSlug ? PREVIOUS_LESSON_BONUS : 0),
    }));
  const matches = sortByScore(candidates)
    .slice(0, RERANKED_LESSON_COUNT)
    .map(({ slug, score }) => {
      const { passage, similarity } = indexes.findBestPassage(slug, words);
      const definition = slug === concept?.slug ? concept.definition : null;
      return {
        slug,
        passage: definition && !isAbout(passage, concept?.stems ?? []) ? definition : passage,
        score: score + SIMILARITY_WEIGHT * similarity ** SIMILARITY_EXPONENT,
      };
    });
  const uncoveredScore = documents.find(({ id }) => id === UNCOVERED_ID)?.score ?? 0;
  return { matches: sortByScore(matches), uncoveredScore };
}

/** True for a listed "What is X?" or "How does X work?", whose answer is fuller than a definition. */
function isAbout({ kind, heading }: Passage, stems: string[]): boolean {
  const headingStems = listSubjectStems(heading ?? '').filter((stem) => stem !== 'work');
  return kind === 'question' && headingStems.join() === stems.join();
}

function compareConcepts(
  concepts: [Concept, Concept],
  matches: LessonMatch[],
  indexes: Indexes,
): LessonRetrieval {
  const comparison = matches.find(({ passage }, index) => {
    // The best match may name a side in its answer alone; the others must ask about both.
    const stems = listSubjectStems(`${passage.heading} ${index === 0 ? passage.text : ''}`);
    return (
      passage.kind !== 'paragraph' &&
      concepts.every((concept) => concept.stems.every((stem) => stems.includes(stem)))
    );
  });
  if (comparison) return createRetrieval([comparison, ...matches], null);

  const defineConcept = ({ slug, stems, definition }: Concept): LessonMatch => ({
    slug,
    passage: definition ?? indexes.findBestPassage(slug, stems).passage,
  });
  const sides: [LessonMatch, LessonMatch] = [
    defineConcept(concepts[0]),
    defineConcept(concepts[1]),
  ];
  return createRetrieval(matches, sides[0].passage.text === sides[1].passage.text ? null : sides);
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

/** Replaces an incomplete last word with the most frequent words that start with it. */
function completeLastWord(words: string[], countByWord: ReadonlyMap<string, number>): string[] {
  const lastWord = words.at(-1);
  if (lastWord === undefined || countByWord.has(lastWord)) return words;
  const completions = [...countByWord]
    .filter(([word]) => word.startsWith(lastWord) && isSubjectWord(word))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_COMPLETION_COUNT)
    .map(([word]) => word);
  return completions.length > 0 ? [...words.slice(0, -1), ...completions] : words;
}

function sortByScore<Item extends { score: number }>(items: Item[]): Item[] {
  return sortBy(items, [({ score }) => -score]);
}
