import { compact, mapValues, sortBy, uniq } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import {
  addScaled,
  computeActivations,
  computeProbabilities,
  encodeFeatures,
  type Features,
  getRow,
  type Input,
  type Network,
  type OutputLayer,
} from '../src/text/classifier/network';
import { countOccurrences, PAIR_SEPARATOR } from '../src/text/words';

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

type LearningRates = { embeddings: number; outputs: number };

type RandomSource = () => number;

const SEED = 1;
const INITIAL_WEIGHT_RANGES = { embeddings: 0.02, outputs: 0.5 };

/** Nearly all labels have a negligible error, and skipping their update saves most of the time. */
const MIN_ERROR = 0.002;

/** Stochastic gradient descent on cross-entropy. Equal arguments give an equal network. */
export function trainNetwork(cases: TrainingCase[], settings: TrainingSettings): Network<string> {
  const generator = xoroshiro128plus(SEED);
  const drawRandom: RandomSource = () => uniformFloat64(generator);
  const network = createNetwork(cases, settings, drawRandom);
  const stepCount = settings.epochCount * cases.length;
  let stepIndex = 0;

  for (let epoch = 0; epoch < settings.epochCount; epoch += 1) {
    for (const { features, labels, weight } of shuffleCases(cases, drawRandom)) {
      const inputs = encodeFeatures(features, network)
        .filter(() => drawRandom() >= settings.featureDropoutRate)
        .map((input) => ({ ...input, value: input.value / (1 - settings.featureDropoutRate) }));
      const activations = computeActivations(inputs, network).map((activation) =>
        activation > 0 && drawRandom() >= settings.hiddenDropoutRate
          ? activation / (1 - settings.hiddenDropoutRate)
          : 0,
      );
      const rateFactor = weight * (1 - stepIndex / stepCount);
      const rates = mapValues(settings.learningRates, (rate) => rate * rateFactor);
      descendGradient(network, { inputs, activations, labels }, rates);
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

function shuffleCases(cases: TrainingCase[], drawRandom: RandomSource): TrainingCase[] {
  const keyedCases = cases.map((trainingCase) => ({ trainingCase, key: drawRandom() }));
  return sortBy(keyedCases, ['key']).map(({ trainingCase }) => trainingCase);
}

function descendGradient(
  { outputs, embeddings, hiddenSize }: Network<string>,
  step: { inputs: Input[]; activations: Float32Array; labels: TrainingCase['labels'] },
  rates: LearningRates,
): void {
  const { inputs, activations, labels } = step;
  const activationGradient = new Float32Array(hiddenSize);
  for (const [outputName, layer] of Object.entries(outputs)) {
    const label = labels[outputName];
    if (!label) continue;
    const correctIndex = layer.labels.indexOf(label);
    computeProbabilities(activations, layer).forEach((probability, labelIndex) => {
      const error = probability - Number(labelIndex === correctIndex);
      if (Math.abs(error) < MIN_ERROR) return;
      const labelWeights = getRow(layer.weights, labelIndex, hiddenSize);
      addScaled(activationGradient, labelWeights, error);
      addScaled(labelWeights, activations, -rates.outputs * error);
    });
  }

  const sumGradient = activationGradient.map((slope, unit) => (activations[unit] ? slope : 0));
  for (const { featureIndex, value } of inputs) {
    const embedding = getRow(embeddings, featureIndex, hiddenSize);
    addScaled(embedding, sumGradient, -rates.embeddings * value);
  }
}
