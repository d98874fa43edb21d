import { writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';

import { sortBy } from 'es-toolkit';

import type { Network } from '../src/text/classifier/network';
import {
  getModelPath,
  type ModelName,
  type TrainedModel,
} from '../src/text/classifier/textClassifier';
import { countOccurrences } from '../src/text/words';

const MAX_INT8 = 127;

/** `words` are all the words of the training texts, with repeats. */
export function writeModel(name: ModelName, network: Network<string>, words: string[]): void {
  const model: TrainedModel<string> = {
    network: quantizeEmbeddings(network),
    vocabulary: sortBy([...countOccurrences(words)], [([, count]) => -count]).map(([word]) => word),
  };
  writeFileSync(getModelPath(name), serialize(model));
}

/** Stores each weight in one byte instead of four. */
function quantizeEmbeddings(network: Network<string>): Network<string> {
  const weights = new Float32Array(network.embeddings);
  const maxMagnitude = weights.reduce((maximum, weight) => Math.max(maximum, Math.abs(weight)), 0);
  if (!Number.isFinite(maxMagnitude)) throw new Error('training diverged; lower learningRates');
  const embeddingUnit = maxMagnitude / MAX_INT8;
  const embeddings = new Int8Array(weights.map((weight) => Math.round(weight / embeddingUnit)));
  return { ...network, embeddings, embeddingUnit };
}
