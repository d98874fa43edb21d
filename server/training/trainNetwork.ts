import { compact, mapValues, uniq } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import {
  computeActivations,
  encodeFeatures,
  type Features,
  type Network,
  type OutputLayer,
} from '../src/text/classifier/network';
import { countOccurrences, PAIR_SEPARATOR } from '../src/text/words';
import { descendGradient, type LearningRates } from './gradientDescent';

export type TrainingCase = {
  features: Features;
  /** The correct label of each output; null where it is unknown. */
  labels: Record<string, string | null>;
  weight: number;
};

export type TrainingSettings = {
  hiddenSize: number;
  epochCount: number;
  /** At the first step. They fall linearly to 0. */
  learningRates: LearningRates;
  /** The share of features that each step ignores, so that no single one decides a label. */
  featureDropoutRate: number;
  hiddenDropoutRate: number;
  /** A word pair that fewer cases have is not a feature. */
  minPairCount: number;
};

type RandomSource = () => number;

const SEED = 1;
const INITIAL_WEIGHT_RANGES = { embeddings: 0.02, outputs: 0.7 };

/** Stochastic gradient descent on cross-entropy. Equal arguments give an equal network. */
export function trainNetwork(cases: TrainingCase[], settings: TrainingSettings): Network<string> {
  const generator = xoroshiro128plus(SEED);
  const drawRandom: RandomSource = () => uniformFloat64(generator);
  const network = createNetwork(cases, settings, drawRandom);
  const encodedCases = cases.map(({ features, labels, weight }) => ({
    allInputs: encodeFeatures(features, network),
    targets: Object.entries(network.outputs).flatMap(([outputName, layer]) => {
      const label = labels[outputName];
      return label ? { layer, labelIndex: layer.labels.indexOf(label) } : [];
    }),
    weight,
  }));
  const stepCount = settings.epochCount * cases.length;
  let stepIndex = 0;

  for (let epoch = 0; epoch < settings.epochCount; epoch += 1) {
    for (const { allInputs, targets, weight } of shuffleItems(encodedCases, drawRandom)) {
      const inputs = allInputs
        .filter(() => drawRandom() >= settings.featureDropoutRate)
        .map((input) => ({ ...input, value: input.value / (1 - settings.featureDropoutRate) }));
      const activations = computeActivations(inputs, network).map((activation) =>
        activation > 0 && drawRandom() >= settings.hiddenDropoutRate
          ? activation / (1 - settings.hiddenDropoutRate)
          : 0,
      );
      const rateFactor = weight * (1 - stepIndex / stepCount);
      const rates = mapValues(settings.learningRates, (rate) => rate * rateFactor);
      descendGradient(network, { inputs, activations, targets, stepIndex }, rates);
      stepIndex += 1;
    }
  }
  return network;
}

function createNetwork(
  cases: TrainingCase[],
  { hiddenSize, minPairCount }: TrainingSettings,
  drawRandom: RandomSource,
): Network<string> {
  const featureCounts = [
    ...countOccurrences(cases.flatMap(({ features }) => [...features.keys()])),
  ].filter(([feature, count]) => count >= minPairCount || !feature.includes(PAIR_SEPARATOR));
  const createWeights = (rowCount: number, range: number): Float32Array =>
    new Float32Array(rowCount * hiddenSize).map(() => range * (drawRandom() - 0.5));

  return {
    indexByFeature: new Map(featureCounts.map(([feature], index) => [feature, index])),
    featureScales: Float32Array.from(featureCounts, ([, count]) =>
      Math.sqrt(Math.log1p(cases.length / count)),
    ),
    hiddenSize,
    embeddings: createWeights(featureCounts.length, INITIAL_WEIGHT_RANGES.embeddings),
    embeddingUnit: 1,
    outputs: mapValues(cases[0]?.labels ?? {}, (_label, outputName): OutputLayer => {
      const labels = uniq(compact(cases.map((trainingCase) => trainingCase.labels[outputName])));
      return { labels, weights: createWeights(labels.length, INITIAL_WEIGHT_RANGES.outputs) };
    }),
  };
}

function shuffleItems<Item>(items: Item[], drawRandom: RandomSource): Item[] {
  return items
    .map((item) => ({ item, key: drawRandom() }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}
