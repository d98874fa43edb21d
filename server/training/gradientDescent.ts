import { range, sum } from 'es-toolkit';

import {
  addScaled,
  computeOdds,
  getRow,
  type Input,
  type Network,
  type OutputLayer,
} from '../src/text/classifier/network';

export type LearningRates = { embeddings: number; outputs: number };

/** The correct label of one output. */
type Target = { layer: OutputLayer; labelIndex: number };

type Step = { inputs: Input[]; activations: Float32Array; targets: Target[]; stepIndex: number };

/** A sampled label stands for `weight` labels in the softmax. */
type SampledLabel = { labelIndex: number; weight: number };

/** Nearly all labels have a negligible error, and skipping their update saves most of the time. */
const MIN_ERROR = 0.002;

const MAX_DISTANT_LABEL_COUNT = 220;
const NEIGHBOUR_RADIUS = 20;

/** Moves the weights of `network` against the gradient of one case's cross-entropy. */
export function descendGradient(
  { embeddings, hiddenSize }: Network<string>,
  { inputs, activations, targets, stepIndex }: Step,
  rates: LearningRates,
): void {
  const activationGradient = new Float32Array(hiddenSize);
  for (const target of targets) {
    const labels = sampleLabels(target, stepIndex);
    const odds = labels.map(
      ({ labelIndex, weight }) => weight * computeOdds(activations, target.layer, labelIndex),
    );
    const totalOdds = sum(odds);
    labels.forEach(({ labelIndex }, index) => {
      const error = (odds[index] ?? 0) / totalOdds - Number(labelIndex === target.labelIndex);
      if (Math.abs(error) < MIN_ERROR) return;
      const labelWeights = getRow(target.layer.weights, labelIndex, hiddenSize);
      addScaled(activationGradient, labelWeights, error);
      addScaled(labelWeights, activations, -rates.outputs * error);
    });
  }

  const sumGradient = activationGradient.map((slope, unit) => (activations[unit] ? slope : 0));
  for (const { featureIndex, value } of inputs) {
    addScaled(getRow(embeddings, featureIndex, hiddenSize), sumGradient, -rates.embeddings * value);
  }
}

/**
 * Sampled softmax. A small layer keeps every label. A large one keeps the neighbours of the correct
 * label, which are the passages of the same lesson, and an evenly spaced sample of the rest.
 */
function sampleLabels(target: Target, stepIndex: number): SampledLabel[] {
  const labelCount = target.layer.labels.length;
  const stride = Math.ceil(labelCount / MAX_DISTANT_LABEL_COUNT);
  const start = Math.max(0, target.labelIndex - NEIGHBOUR_RADIUS);
  const end = Math.min(labelCount, target.labelIndex + NEIGHBOUR_RADIUS + 1);
  const neighbours = range(start, end).map((labelIndex) => ({ labelIndex, weight: 1 }));
  const distantLabels = range(stepIndex % stride, labelCount, stride)
    .filter((labelIndex) => labelIndex < start || labelIndex >= end)
    .map((labelIndex) => ({ labelIndex, weight: stride }));
  return [...neighbours, ...distantLabels];
}
