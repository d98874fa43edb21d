import { groupBy, mapValues, partition, sortBy } from 'es-toolkit';

import { type Category, type LabelledExample, LESSON_LABEL } from './examples';
import type { FeatureExtractor } from './features';
import { type LessonLikelihood, trainLessonLikelihood } from './lessonLikelihood';
import { type LinearClassifier, trainLinearClassifier } from './linearClassifier';

export type IntentModels = {
  /** Scores every intent and every kind of distress. */
  scoreIntents: LinearClassifier;
  scoreTopicsByIntent: Record<Category, LinearClassifier>;
  getLessonLikelihood: LessonLikelihood;
};

export type TokenizedExample = Pick<LabelledExample, 'label' | 'distress'> & { words: string[] };

export type TrainingCorpus = {
  examples: TokenizedExample[];
  lessonQuestions: string[][];
  lessonKeywords: string[][];
};

const INTENT_EPOCH_COUNT = 3;
const TOPIC_EPOCH_COUNT = 4;
const HARD_QUESTION_RATIO = 0.35;

export function trainIntentModels(
  corpus: TrainingCorpus,
  extractFeatures: FeatureExtractor,
): IntentModels {
  const { examples, lessonQuestions, lessonKeywords } = corpus;
  const [lessonExamples, otherExamples] = partition(
    examples,
    ({ label }) => label.intent === 'lesson',
  );
  const getLessonLikelihood = trainLessonLikelihood(
    [...lessonQuestions, ...lessonKeywords, ...lessonExamples.map(({ words }) => words)],
    otherExamples.map(({ words }) => words),
  );
  const cases = examples.map((example) => ({
    ...example,
    features: extractFeatures(example.words),
  }));
  const intentCases = [
    ...cases.map(({ features, label, distress }) => ({
      features,
      labels: distress ? [label.intent, distress] : [label.intent],
    })),
    ...selectHardQuestions(lessonQuestions, getLessonLikelihood).map((words) => ({
      features: extractFeatures(words),
      labels: [LESSON_LABEL.intent],
    })),
  ];

  return {
    getLessonLikelihood,
    scoreIntents: trainLinearClassifier(intentCases, INTENT_EPOCH_COUNT),
    scoreTopicsByIntent: mapValues(
      groupBy(cases, ({ label }) => label.intent),
      (group) =>
        trainLinearClassifier(
          group.map(({ features, label }) => ({ features, labels: [label.topic] })),
          TOPIC_EPOCH_COUNT,
        ),
    ),
  };
}

/** The lesson questions that most resemble another intent teach the boundary; the rest cost time. */
function selectHardQuestions(questions: string[][], getLikelihood: LessonLikelihood): string[][] {
  const scoredQuestions = questions.map((words) => ({ words, likelihood: getLikelihood(words) }));
  return sortBy(scoredQuestions, ['likelihood'])
    .slice(0, Math.round(HARD_QUESTION_RATIO * questions.length))
    .map(({ words }) => words);
}
