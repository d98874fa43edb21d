import { readFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize } from 'node:v8';

import { mapValues, sum } from 'es-toolkit';

import { MODELS_DIRECTORY } from '../../paths';
import { createSpellingCorrector, type SpellingCorrector } from '../spellingCorrector';
import {
  computeActivations,
  computeOdds,
  encodeFeatures,
  type Features,
  type Network,
} from './network';

export const MODEL_NAMES = ['routes', 'lessons', 'amount-roles'] as const;

export type ModelName = (typeof MODEL_NAMES)[number];

/** What `npm run train` writes for one classifier. */
export type TrainedModel<OutputName extends string> = {
  network: Network<OutputName>;
  /** The words of the training texts, most frequent first. */
  vocabulary: string[];
};

/** `probabilities` are in the order of `labels`. */
export type Distribution = { labels: string[]; probabilities: number[] };

export type TextClassifier<OutputName extends string> = {
  classifyFeatures: (features: Features) => Record<OutputName, Distribution>;
  listLabels: (outputName: OutputName) => string[];
  correctSpelling: SpellingCorrector;
};

export function getModelPath(name: ModelName): string {
  return path.join(MODELS_DIRECTORY, `${name}.bin`);
}

/** The spelling corrector leaves `extraWords` as they are, although no training text has them. */
export function loadTextClassifier<OutputName extends string>(
  name: ModelName,
  extraWords: string[] = [],
): TextClassifier<OutputName> {
  const { network, vocabulary }: TrainedModel<OutputName> = deserialize(
    readFileSync(getModelPath(name)),
  );
  return {
    correctSpelling: createSpellingCorrector([...vocabulary, ...extraWords]),
    listLabels: (outputName) => network.outputs[outputName].labels,
    classifyFeatures(features) {
      const activations = computeActivations(encodeFeatures(features, network), network);
      return mapValues(network.outputs, (layer) => {
        const odds = layer.labels.map((_label, index) => computeOdds(activations, layer, index));
        const totalOdds = sum(odds);
        return { labels: layer.labels, probabilities: odds.map((value) => value / totalOdds) };
      });
    },
  };
}

/** Returns 0 for a label that the model was not trained on. */
export function getProbability({ labels, probabilities }: Distribution, label: string): number {
  return probabilities[labels.indexOf(label)] ?? 0;
}
