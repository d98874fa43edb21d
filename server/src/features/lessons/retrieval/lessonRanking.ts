import { sortBy } from 'es-toolkit';

import { stemWord } from '../../../text/words';
import { type Concept, type ConceptIndex, createConceptIndex } from './conceptIndex';
import { createLessonIndex, type LessonIndex } from './lessonIndex';
import type { LessonMatch, Passage, RetrievableLesson } from './lessonRetriever';
import {
  isSubjectWord,
  listBodyTexts,
  listKeywords,
  listQuestionTexts,
  listSubjectStems,
} from './lessonVocabulary';
import { createPassageIndex, type PassageIndex } from './passageIndex';

export type RetrievalIndexes = LessonIndex & PassageIndex & ConceptIndex;

export type LessonRanking = {
  /** Best first. */
  matches: (LessonMatch & { score: number })[];
  /** The score that the subjects which no lesson teaches would have as a lesson. */
  uncoveredScore: number;
};

const UNCOVERED_ID = 'uncovered-subjects';
const RERANKED_LESSON_COUNT = 8;
const SOLE_CONCEPT_BONUS = 2;
const SIMILARITY_WEIGHT = 0.9;

/** Only a near-duplicate of a listed question should outweigh the vocabulary. */
const SIMILARITY_EXPONENT = 3;

export function createRetrievalIndexes(
  lessons: readonly RetrievableLesson[],
  uncoveredSubjects: string[],
): RetrievalIndexes {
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

/** Finds lessons by their vocabulary, then favours those that list a similar question. */
export function rankLessons(
  words: string[],
  bonusBySlug: ReadonlyMap<string, number>,
  indexes: RetrievalIndexes,
): LessonRanking {
  const documents = indexes.scoreDocuments(words.filter(isSubjectWord).map(stemWord));
  const concept = indexes.findSoleConcept(words);
  const candidates = documents
    .filter(({ id }) => id !== UNCOVERED_ID)
    .map(({ id: slug, score }) => ({
      slug,
      score:
        score + (bonusBySlug.get(slug) ?? 0) + (slug === concept?.slug ? SOLE_CONCEPT_BONUS : 0),
    }));
  const matches = sortByScore(candidates)
    .slice(0, RERANKED_LESSON_COUNT)
    .map(({ slug, score }) => {
      const { passage, similarity } = indexes.findBestPassage(slug, words);
      return {
        slug,
        passage: slug === concept?.slug ? selectDefinition(concept, passage) : passage,
        score: score + SIMILARITY_WEIGHT * similarity ** SIMILARITY_EXPONENT,
      };
    });
  const uncoveredScore = documents.find(({ id }) => id === UNCOVERED_ID)?.score ?? 0;
  return { matches: sortByScore(matches), uncoveredScore };
}

/** The answer to a listed "What is X?" or "How does X work?" is fuller than a definition. */
function selectDefinition({ stems, definition }: Concept, bestPassage: Passage): Passage {
  const headingStems = listSubjectStems(bestPassage.heading ?? '').filter(
    (stem) => stem !== 'work',
  );
  const isListed =
    bestPassage.kind === 'question' &&
    headingStems.join() === stems.join() &&
    /^(?:What|How)/.test(bestPassage.heading ?? '');
  return isListed ? bestPassage : (definition ?? bestPassage);
}

function sortByScore<Item extends { score: number }>(items: Item[]): Item[] {
  return sortBy(items, [({ score }) => -score]);
}
