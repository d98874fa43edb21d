import { once } from 'es-toolkit';

import { createFeatures, type Features } from '../../../../../text/classifier/network';
import { getProbability, loadTextClassifier } from '../../../../../text/classifier/textClassifier';
import { isStopWord } from '../../../../../text/englishWords';
import { listAdjacentPairs, splitWords, stemWord } from '../../../../../text/words';
import type { AmountMention } from '../../../understanding/question';

export const PREDICTED_ROLES = [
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

const MIN_PROBABILITY = 0.55;

const loadRoleModel = once(() => loadTextClassifier<'role'>('amount-roles'));

/** The role that the words of its clause give `amount`; undefined when they are inconclusive. */
export function predictAmountRole(amount: AmountClause): PredictedRole | undefined {
  const { role } = loadRoleModel().classifyFeatures(extractAmountFeatures(amount));
  return PREDICTED_ROLES.find((label) => getProbability(role, label) >= MIN_PROBABILITY);
}

export function extractAmountFeatures({
  precedingText,
  followingText,
  cadence,
}: AmountClause): Features {
  const words = splitWords(`${precedingText} {${cadence}} ${followingText}`);
  return createFeatures([
    [[...words.filter(isStopWord), ...listAdjacentPairs(words.map(stemWord))], 0.5],
    [words.filter((word) => !isStopWord(word)).map(stemWord), 1],
  ]);
}
