import { NeuralNetwork } from '@nlpjs/neural';
import { sumBy } from 'es-toolkit';

import type { Features } from '../../../../text/softmaxClassifier';
import { interleaveItems } from '../../../../text/trainingOrder';
import { countOccurrences } from '../../../../text/words';

type TrainingCase = { features: Features; labels: string[] };

/** Returns a score per label: about 1 for a sure match, and 0 for none. */
export type LinearClassifier = (features: Features) => Record<string, number>;

const TRAINING_SETTINGS = { learningRate: 0.018, momentum: 0, alpha: 1 };
const SECONDARY_FEATURE_WEIGHT = 0.65;

// NLP.js moves a label's bias as far as a weight whose input is 1. Longer vectors keep it steady.
const VECTOR_LENGTH = 4;

/** Trains one linear model per label on TF-IDF vectors. Equal `cases` give equal models. */
export function trainLinearClassifier(cases: TrainingCase[], epochCount: number): LinearClassifier {
  const createVector = createVectorizer(computeFeatureWeights(cases));
  const network = new NeuralNetwork({ ...TRAINING_SETTINGS, iterations: epochCount });
  network.train(
    interleaveItems(cases).map(({ features, labels }) => ({
      input: createVector(features),
      output: Object.fromEntries(labels.map((label) => [label, 1])),
    })),
  );
  return (features) => ({ ...network.run(createVector(features)) });
}

function computeFeatureWeights(cases: TrainingCase[]): Map<string, number> {
  const getRarity = (caseCount: number): number =>
    Math.sqrt(Math.log(1 + cases.length / caseCount));
  const weightByFeature = new Map<string, number>();
  countOccurrences(cases.flatMap(({ features }) => features.primary)).forEach((count, feature) => {
    // NLP.js keeps features in a plain object, where "constructor" is already a key.
    if (!(feature in Object.prototype)) weightByFeature.set(feature, getRarity(count));
  });
  countOccurrences(cases.flatMap(({ features }) => features.secondary)).forEach(
    (count, feature) => {
      if (count > 1) weightByFeature.set(feature, SECONDARY_FEATURE_WEIGHT * getRarity(count));
    },
  );
  return weightByFeature;
}

function createVectorizer(
  weightByFeature: ReadonlyMap<string, number>,
): (features: Features) => Record<string, number> {
  const getWeight = (feature: string): number => weightByFeature.get(feature) ?? 0;
  return ({ primary, secondary }) => {
    const knownFeatures = [...primary, ...secondary].filter((feature) =>
      weightByFeature.has(feature),
    );
    const scale =
      VECTOR_LENGTH / Math.sqrt(sumBy(knownFeatures, (feature) => getWeight(feature) ** 2));
    const vector: Record<string, number> = Object.create(null);
    for (const feature of knownFeatures) vector[feature] = scale * getWeight(feature);
    return vector;
  };
}
