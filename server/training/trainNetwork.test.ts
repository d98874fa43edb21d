import { maxBy, range } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  computeActivations,
  computeOdds,
  createFeatures,
  encodeFeatures,
} from '../src/text/classifier/network';
import { trainNetwork } from './trainNetwork';

const SETTINGS = {
  hiddenSize: 32,
  epochCount: 200,
  learningRates: { embeddings: 0.5, outputs: 0.1 },
  featureDropoutRate: 0,
  hiddenDropoutRate: 0,
  minPairCount: 2,
};

/** No linear model separates these: each word means opposite things in the two contexts. */
const CONTEXT_CASES = [
  createCase('more gain', 'good'),
  createCase('less gain', 'bad'),
  createCase('more loss', 'bad'),
  createCase('less loss', 'good'),
];

function createCase(text, label) {
  return { features: createFeatures([[text.split(' '), 1]]), labels: { kind: label }, weight: 1 };
}

function predictLabel(network, { features }) {
  const activations = computeActivations(encodeFeatures(features, network), network);
  const layer = network.outputs.kind;
  const labelIndexes = range(layer.labels.length);
  return layer.labels[maxBy(labelIndexes, (index) => computeOdds(activations, layer, index))];
}

it('learns a label that depends on two features together', () => {
  const network = trainNetwork(CONTEXT_CASES, SETTINGS);
  const labels = CONTEXT_CASES.map((trainingCase) => predictLabel(network, trainingCase));
  expect(labels).toEqual(['good', 'bad', 'bad', 'good']);
});

it('learns more labels than one step samples', () => {
  const cases = range(300).map((index) => createCase(`word${index}`, `label${index}`));
  const network = trainNetwork(cases, { ...SETTINGS, epochCount: 80 });
  expect(cases.filter((entry) => predictLabel(network, entry) !== entry.labels.kind)).toEqual([]);
});

it('gives an equal network for equal arguments', () => {
  const settings = { ...SETTINGS, featureDropoutRate: 0.2, hiddenDropoutRate: 0.2 };
  expect(trainNetwork(CONTEXT_CASES, settings)).toEqual(trainNetwork(CONTEXT_CASES, settings));
});

it('drops a word pair that too few cases have', () => {
  const cases = [createCase('a a_b', 'x'), createCase('b a_b', 'x'), createCase('c b_c', 'y')];
  expect([...trainNetwork(cases, SETTINGS).indexByFeature.keys()]).toEqual(['a', 'a_b', 'b', 'c']);
});
