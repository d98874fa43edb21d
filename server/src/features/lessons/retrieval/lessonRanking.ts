import { groupBy, sortBy, sumBy } from 'es-toolkit';

import { getProbability } from '../../../text/classifier/textClassifier';
import { stemWord } from '../../../text/words';
import { type Concept, type ConceptIndex, createConceptIndex } from './conceptIndex';
import { createLessonIndex, type LessonIndex } from './lessonIndex';
import {
  extractLessonFeatures,
  loadLessonModel,
  type SalienceBySlug,
  UNCOVERED_LABEL,
} from './lessonModel';
import type { LessonMatch, RetrievableLesson } from './lessonRetriever';
import { isSubjectWord } from './lessonVocabulary';
import { indexPassages } from './passages';

/** `labelIndex` is the passage's index in the `passage` output of the lesson model. */
type ModelPassage = LessonMatch & { labelIndex: number };

export type RetrievalIndexes = LessonIndex &
  ConceptIndex & { passagesBySlug: Record<string, ModelPassage[]> };

export type RankedPassage = LessonMatch & { probability: number };

export type RankedLesson = {
  slug: string;
  probability: number;
  /** Most likely first. Their probabilities add up to the lesson's. */
  passages: RankedPassage[];
};

export type LessonRanking = {
  /** Most likely first, given that some lesson answers the question. */
  lessons: RankedLesson[];
  /** The probability that no lesson does. */
  uncoveredProbability: number;
  /** The best BM25 score; 0 when no lesson has any of the question's subject words. */
  keywordScore: number;
  /** The concept of a question that names nothing else. */
  soleConcept: Concept | undefined;
};

const RANKED_LESSON_COUNT = 8;

/** What a lesson gains for each point of BM25 score or salience, and for defining the sole concept. */
const LOG_ODDS = { keywordScore: 3, salience: 1.5, soleConcept: 5 };

export function createRetrievalIndexes(lessons: readonly RetrievableLesson[]): RetrievalIndexes {
  const matchByLabel = indexPassages(lessons);
  const passages = loadLessonModel()
    .listLabels('passage')
    .flatMap((label, labelIndex) => {
      const match = matchByLabel.get(label);
      return match ? { ...match, labelIndex } : [];
    });
  return {
    ...createLessonIndex(lessons),
    ...createConceptIndex(lessons),
    passagesBySlug: groupBy(passages, ({ slug }) => slug),
  };
}

/** Combines the model's two outputs with BM25, which also knows the rare words of a lesson's body. */
export function rankLessons(
  words: string[],
  salienceBySlug: SalienceBySlug,
  indexes: RetrievalIndexes,
): LessonRanking {
  const outputs = loadLessonModel().classifyFeatures(extractLessonFeatures(words, salienceBySlug));
  const keywordScoreBySlug = indexes.scoreLessons(words.filter(isSubjectWord).map(stemWord));
  const soleConcept = indexes.findSoleConcept(words);
  const getPassageProbability = ({ labelIndex }: ModelPassage): number =>
    outputs.passage.probabilities[labelIndex] ?? 0;

  const candidates = Object.entries(indexes.passagesBySlug).map(([slug, passages]) => {
    const passageTotal = sumBy(passages, getPassageProbability);
    const logOdds =
      LOG_ODDS.keywordScore * (keywordScoreBySlug.get(slug) ?? 0) +
      LOG_ODDS.salience * (salienceBySlug[slug] ?? 0) +
      (soleConcept?.definition && slug === soleConcept.slug ? LOG_ODDS.soleConcept : 0);
    const odds = Math.sqrt(passageTotal * getProbability(outputs.lesson, slug)) * Math.exp(logOdds);
    return { slug, passages, passageTotal, odds };
  });
  const totalOdds = sumBy(candidates, ({ odds }) => odds);
  const lessons = sortBy(candidates, [({ odds }) => -odds])
    .slice(0, RANKED_LESSON_COUNT)
    .map(({ slug, passages, passageTotal, odds }) => {
      const probability = odds / totalOdds;
      const rankedPassages = passages.map((match) => ({
        slug,
        passage: match.passage,
        probability: (probability * getPassageProbability(match)) / passageTotal,
      }));
      return { slug, probability, passages: sortByProbability(rankedPassages) };
    });

  return {
    lessons,
    uncoveredProbability: getProbability(outputs.lesson, UNCOVERED_LABEL),
    keywordScore: Math.max(0, ...keywordScoreBySlug.values()),
    soleConcept,
  };
}

export function sortByProbability(passages: RankedPassage[]): RankedPassage[] {
  return passages.toSorted((first, second) => second.probability - first.probability);
}
