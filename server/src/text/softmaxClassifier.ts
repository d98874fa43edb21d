import { sum, uniq } from 'es-toolkit';

import { interleaveItems } from './trainingOrder';
import { countOccurrences } from './words';

export type Features = {
  /** Single words, which are the most likely to recur in a new text. */
  primary: string[];
  /** Combinations. They weigh less, and one that a single case has is dropped. */
  secondary: string[];
};

/** Returns the logit of each label: 0 for no evidence, and about 6 for a sure match. */
export type SoftmaxClassifier<Label> = (features: Features) => Map<Label, number>;

type TrainingSettings = {
  epochCount: number;
  learningRate: number;
  /** A feature's value is multiplied by its inverse document frequency to this power. */
  rarityExponent: number;
};

/** A feature's value, and the model's weight for it in each label. */
type FeatureInput = { value: number; weights: Float32Array };

const SECONDARY_FEATURE_VALUE = 0.5;

/** Trains a softmax regression. NLP.js takes several times as long once there are dozens of labels. */
export function trainSoftmaxClassifier<Label>(
  cases: { features: Features; label: Label }[],
  { epochCount, learningRate, rarityExponent }: TrainingSettings,
): SoftmaxClassifier<Label> {
  const labels = uniq(cases.map(({ label }) => label));
  const inputByFeature = createVocabulary(
    cases.map(({ features }) => features),
    labels.length,
    rarityExponent,
  );
  const orderedCases = interleaveItems(cases);
  const logits = new Float32Array(labels.length);
  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    for (const { features, label } of orderedCases) {
      const inputs = createInputs(features, inputByFeature);
      writeLogits(inputs, logits);
      descendGradient(inputs, logits, labels.indexOf(label), learningRate);
    }
  }

  return (features) => {
    writeLogits(createInputs(features, inputByFeature), logits);
    return new Map(labels.map((label, index) => [label, logits[index] ?? 0]));
  };
}

/** Returns each label with its probability, most likely first. */
export function rankByProbability<Label>(
  logitByLabel: ReadonlyMap<Label, number>,
): { label: Label; probability: number }[] {
  const totalOdds = sum([...logitByLabel.values()].map(Math.exp));
  return [...logitByLabel]
    .map(([label, logit]) => ({ label, probability: Math.exp(logit) / totalOdds }))
    .sort((first, second) => second.probability - first.probability);
}

function createVocabulary(
  texts: Features[],
  labelCount: number,
  rarityExponent: number,
): Map<string, FeatureInput> {
  const inputByFeature = new Map<string, FeatureInput>();
  const addFeature = (feature: string, count: number, baseValue: number): void => {
    const value = baseValue * Math.log(1 + texts.length / count) ** rarityExponent;
    inputByFeature.set(feature, { value, weights: new Float32Array(labelCount) });
  };
  for (const [feature, count] of countOccurrences(texts.flatMap(({ secondary }) => secondary))) {
    if (count > 1) addFeature(feature, count, SECONDARY_FEATURE_VALUE);
  }
  for (const [feature, count] of countOccurrences(texts.flatMap(({ primary }) => primary))) {
    addFeature(feature, count, 1);
  }
  return inputByFeature;
}

/** Drops unknown features and scales the rest to a vector of length 1. */
function createInputs(
  { primary, secondary }: Features,
  inputByFeature: ReadonlyMap<string, FeatureInput>,
): FeatureInput[] {
  const inputs = [...primary, ...secondary]
    .map((feature) => inputByFeature.get(feature))
    .filter((input) => input !== undefined);
  const length = Math.hypot(...inputs.map(({ value }) => value));
  return inputs.map(({ weights, value }) => ({ weights, value: value / length }));
}

function writeLogits(inputs: FeatureInput[], logits: Float32Array): void {
  logits.fill(0);
  for (const { weights, value } of inputs) addScaled(logits, weights, value);
}

/** Overwrites `logits`, which saves an allocation for each case. */
function descendGradient(
  inputs: FeatureInput[],
  logits: Float32Array,
  labelIndex: number,
  learningRate: number,
): void {
  let total = 0;
  for (let index = 0; index < logits.length; index += 1) {
    const odds = Math.exp(logits[index] ?? 0);
    logits[index] = odds;
    total += odds;
  }
  // Divided by `total`, this is now each label's probability less its target of 0 or 1.
  logits[labelIndex] = (logits[labelIndex] ?? 0) - total;
  for (const { weights, value } of inputs)
    addScaled(weights, logits, (-learningRate * value) / total);
}

function addScaled(target: Float32Array, source: Float32Array, scale: number): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
}
