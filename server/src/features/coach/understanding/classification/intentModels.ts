import { groupBy, mapValues } from 'es-toolkit';

import { type Category, type LabelledExample, LESSON_LABEL } from './examples';
import type { FeatureExtractor } from './features';
import { type Features, type LinearClassifier, trainLinearClassifier } from './linearClassifier';

export type IntentModels = {
  /** Scores every intent and every kind of distress. */
  scoreIntents: LinearClassifier;
  scoreTopicsByIntent: Record<Category, LinearClassifier>;
};

type FeaturizedExample = Pick<LabelledExample, 'label' | 'distress'> & { features: Features };

const INTENT_EPOCH_COUNT = 4;
const TOPIC_EPOCH_COUNT = 5;

// The lessons' questions outnumber the examples and share one label, so a sample trains as well.
const INTENT_SAMPLE_INTERVAL = 2;
const TOPIC_SAMPLE_INTERVAL = 5;

export function trainIntentModels(
  examples: FeaturizedExample[],
  lessonQuestions: string[][],
  extractFeatures: FeatureExtractor,
): IntentModels {
  const lessonExamples = sampleEvenly(lessonQuestions, INTENT_SAMPLE_INTERVAL).map((words) => ({
    label: LESSON_LABEL,
    distress: null,
    features: extractFeatures(words),
  }));
  const intentCases = [...examples, ...lessonExamples].map(({ features, label, distress }) => ({
    features,
    labels: distress ? [label.intent, distress] : [label.intent],
  }));
  const topicExamples = [...examples, ...sampleEvenly(lessonExamples, TOPIC_SAMPLE_INTERVAL)];
  return {
    scoreIntents: trainLinearClassifier(intentCases, INTENT_EPOCH_COUNT),
    scoreTopicsByIntent: mapValues(
      groupBy(topicExamples, ({ label }) => label.intent),
      (group) =>
        trainLinearClassifier(
          group.map(({ features, label }) => ({ features, labels: [label.topic] })),
          TOPIC_EPOCH_COUNT,
        ),
    ),
  };
}

function sampleEvenly<Item>(items: Item[], interval: number): Item[] {
  return items.filter((_item, index) => index % interval === 0);
}
