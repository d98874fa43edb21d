import { uniq } from 'es-toolkit';

import { type Features, trainSoftmaxClassifier } from '../../../text/softmaxClassifier';
import { listAdjacentPairs } from '../../../text/words';
import type { RetrievableLesson } from './lessonRetriever';
import { listKeywords, listQuestionTexts, listSubjectStems } from './lessonVocabulary';

export type LessonClassifier = {
  /** Returns the logit of each lesson by slug: 0 for no evidence, and about 6 for a sure match. */
  computeLogits: (stems: string[]) => Map<string, number>;
};

const TRAINING_SETTINGS = { epochCount: 2, learningRate: 3.5, rarityExponent: 0 };

/**
 * Trains a softmax regression on the lessons' keywords, questions and answers. Unlike BM25, it learns
 * which words tell similar lessons apart.
 */
export function trainLessonClassifier(lessons: readonly RetrievableLesson[]): LessonClassifier {
  const cases = lessons.flatMap((lesson) =>
    listTrainingFeatures(lesson).map((features) => ({ features, label: lesson.slug })),
  );
  const computeLogits = trainSoftmaxClassifier(cases, TRAINING_SETTINGS);
  return { computeLogits: (stems) => computeLogits(extractFeatures(stems)) };
}

function listTrainingFeatures(lesson: RetrievableLesson): Features[] {
  return [
    ...[...listKeywords(lesson), ...listQuestionTexts(lesson)]
      .map(listSubjectStems)
      .map(extractFeatures),
    ...lesson.questions.map(({ answer }) => ({
      primary: uniq(listSubjectStems(answer)),
      secondary: [],
    })),
  ];
}

function extractFeatures(stems: string[]): Features {
  return { primary: uniq(stems), secondary: uniq(listAdjacentPairs(stems)) };
}
