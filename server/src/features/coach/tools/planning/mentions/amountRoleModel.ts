import { once } from 'es-toolkit';

import { readLabelledLines } from '../../../../../text/contentFiles';
import { isStopWord } from '../../../../../text/englishWords';
import {
  type Features,
  rankByProbability,
  type SoftmaxClassifier,
  trainSoftmaxClassifier,
} from '../../../../../text/softmaxClassifier';
import { listAdjacentPairs, splitWords, stemWord } from '../../../../../text/words';
import { findFigures } from '../../../understanding/parsing/figures';
import type { AmountMention } from '../../../understanding/question';

const PREDICTED_ROLES = [
  'subject',
  'debt',
  'income',
  'expenses',
  'emergency_savings',
  'savings',
  'investments',
  'pension',
  'irrelevant',
] as const;

export type PredictedRole = (typeof PREDICTED_ROLES)[number];

type AmountClause = Omit<AmountMention, 'value'>;

const TRAINING_SETTINGS = { epochCount: 12, learningRate: 2, rarityExponent: 0.5 };
const MIN_PROBABILITY = 0.55;

const trainRoleModel = once((): SoftmaxClassifier<PredictedRole> => {
  const cases = readLabelledLines('coach/amount-roles.txt', PREDICTED_ROLES).flatMap(
    ({ text, label }) =>
      findFigures(text)
        .filter(({ kind }) => kind === 'amount')
        .map((amount) => ({ features: extractFeatures(amount), label })),
  );
  return trainSoftmaxClassifier(cases, TRAINING_SETTINGS);
});

/** The role that the words of its clause give `amount`; undefined when they are inconclusive. */
export function predictAmountRole(amount: AmountClause): PredictedRole | undefined {
  const [prediction] = rankByProbability(trainRoleModel()(extractFeatures(amount)));
  return prediction && prediction.probability >= MIN_PROBABILITY ? prediction.label : undefined;
}

function extractFeatures({ precedingText, followingText, cadence }: AmountClause): Features {
  const words = splitWords(`${precedingText} {${cadence}} ${followingText}`);
  return {
    primary: words.filter((word) => !isStopWord(word)).map(stemWord),
    secondary: [...words.filter(isStopWord), ...listAdjacentPairs(words.map(stemWord))],
  };
}
