import { sortBy } from 'es-toolkit';

import { stemWord } from '../../../text/words';
import { type Concept, type ConceptIndex, createConceptIndex } from './conceptIndex';
import { createExpectedStemIndex, type ExpectedStemIndex } from './expectedStems';
import { createFollowUpIndex, type FollowUpIndex } from './followUpIndex';
import { type LessonClassifier, trainLessonClassifier } from './lessonClassifier';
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

export type RetrievalIndexes = LessonIndex &
  PassageIndex &
  ConceptIndex &
  ExpectedStemIndex &
  FollowUpIndex &
  LessonClassifier;

export type LessonRanking = {
  /** Best first. `score` is the evidence for a lesson, before the adjustments that order them. */
  matches: (LessonMatch & { score: number })[];
  /** The score that the subjects which no lesson teaches would have as a lesson. */
  uncoveredScore: number;
};

const UNCOVERED_ID = 'uncovered-subjects';
const RERANKED_LESSON_COUNT = 8;
const SOLE_CONCEPT_BONUS = 2;
const SIMILARITY_WEIGHT = 0.8;
const SIMILARITY_EXPONENT = 1.7;
const MISSING_STEM_WEIGHT = 0.29;
const LOGIT_WEIGHT = 0.12;

/** In "dividends in a brokerage account", the first concept is the subject and the second its setting. */
const FIRST_CONCEPT_BONUS = 0.2;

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
    ...createExpectedStemIndex(lessons),
    ...createFollowUpIndex(lessons),
    ...trainLessonClassifier(lessons),
  };
}

/** Finds lessons by their vocabulary, then favours those that list a similar question. */
export function rankLessons(
  words: string[],
  bonusBySlug: ReadonlyMap<string, number>,
  indexes: RetrievalIndexes,
): LessonRanking {
  const stems = words.filter(isSubjectWord).map(stemWord);
  const documents = indexes.scoreDocuments(stems);
  const soleConcept = indexes.findSoleConcept(words);
  const [firstConcept] = indexes.findConceptMentions(words);
  const candidates = documents
    .filter(({ id }) => id !== UNCOVERED_ID)
    .map(({ id: slug, score }) => ({
      slug,
      score:
        score +
        (bonusBySlug.get(slug) ?? 0) +
        (slug === soleConcept?.slug ? SOLE_CONCEPT_BONUS : 0),
    }));
  const matches = sortBy(candidates, [({ score }) => -score])
    .slice(0, RERANKED_LESSON_COUNT)
    .map(({ slug, score }) => {
      const { passage, similarity } = indexes.findBestPassage(slug, words);
      return {
        slug,
        passage: slug === soleConcept?.slug ? selectDefinition(soleConcept, passage) : passage,
        score: score + SIMILARITY_WEIGHT * similarity ** SIMILARITY_EXPONENT,
      };
    });
  const logitBySlug = indexes.computeLogits(stems);
  const getAdjustment = (slug: string): number =>
    LOGIT_WEIGHT * (logitBySlug.get(slug) ?? 0) +
    (slug === firstConcept?.slug ? FIRST_CONCEPT_BONUS : 0) -
    MISSING_STEM_WEIGHT * indexes.sumMissingFrequencies(slug, stems);

  return {
    matches: sortBy(matches, [({ slug, score }) => -(score + getAdjustment(slug))]),
    uncoveredScore: documents.find(({ id }) => id === UNCOVERED_ID)?.score ?? 0,
  };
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
