import { NeuralNetwork } from '@nlpjs/neural';
import { sortBy, sumBy } from 'es-toolkit';

export type TrainingCase = { features: string[]; labels: string[] };

/** Returns a score per label: about 1 for a sure match, and 0 for none. */
export type LinearClassifier = (features: string[]) => Record<string, number>;

export const TRAINING_SETTINGS = { iterations: 8, learningRate: 0.3, momentum: 0, alpha: 0.1 };

// NLP.js moves a label's bias as far as a weight whose input is 1. Longer vectors keep it steady.
const VECTOR_LENGTH = 4;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Trains one linear model per label on TF-IDF vectors. Equal `cases` give equal models. */
export function trainLinearClassifier(cases: TrainingCase[]): LinearClassifier {
  const caseCountByFeature = new Map<string, number>();
  for (const { features } of cases) {
    for (const feature of features) {
      caseCountByFeature.set(feature, (caseCountByFeature.get(feature) ?? 0) + 1);
    }
  }

  function toVector(features: string[]): Record<string, number> {
    const weights = features.map((feature) =>
      Math.sqrt(Math.log(1 + cases.length / (caseCountByFeature.get(feature) ?? 1))),
    );
    const scale = VECTOR_LENGTH / Math.sqrt(sumBy(weights, (weight) => weight ** 2));
    const vector: Record<string, number> = Object.create(null);
    for (const [index, feature] of features.entries()) {
      vector[feature] = (weights[index] ?? 0) * scale;
    }
    return vector;
  }

  const network = new NeuralNetwork({ ...TRAINING_SETTINGS });
  network.train(
    interleaveCases(cases).map(({ features, labels }) => ({
      input: toVector(features),
      output: Object.fromEntries(labels.map((label) => [label, 1])),
    })),
  );
  return (features) => ({ ...network.run(toVector(features)) });
}

/** Gradient descent needs the labels mixed. A low-discrepancy order does that without a seed. */
function interleaveCases(cases: TrainingCase[]): TrainingCase[] {
  const keyedCases = cases.map((item, index) => ({ item, key: (index * GOLDEN_RATIO) % 1 }));
  return sortBy(keyedCases, ['key']).map(({ item }) => item);
}
