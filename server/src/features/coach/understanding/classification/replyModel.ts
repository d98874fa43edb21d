import { partition, uniq } from 'es-toolkit';

import { readLabelledLines } from '../../../../text/contentFiles';
import { isStopWord } from '../../../../text/englishWords';
import { rankByProbability, trainSoftmaxClassifier } from '../../../../text/softmaxClassifier';
import { stemWord } from '../../../../text/words';
import { isPlanningRoute } from '../routeSubjects';
import { type Route, TOPICS } from '../topics';
import type { Label } from './examples';
import { type FeatureExtractor, loadWordClasses } from './features';
import type { TokenizedExample } from './intentModels';

/** Replies whose route depends on the last answer: "and 10k?", "why?", "what would you do?". */
const DEPENDENT_KINDS = [
  'same_request',
  'reason',
  'action',
  'tax',
  'downside',
  'duration',
  'too_much',
  'other_goal',
] as const;

export type ReplyKind =
  (typeof DEPENDENT_KINDS)[number] | 'new_subject' | `${Route['intent']} ${Route['topic']}`;

export type ReplyPrediction = { label: ReplyKind; probability: number };

/** Returns the kinds, most likely first. A listed reply, word for word, has its own kind alone. */
export type ReplyModel = (words: string[]) => ReplyPrediction[];

const TRAINING_SETTINGS = { epochCount: 4, learningRate: 2.5, rarityExponent: 0.5 };

/** A couple asks the same things as one person. */
const SINGULAR_BY_PRONOUN = new Map(Object.entries({ we: 'i', our: 'my', ours: 'mine' }));

export const ROUTE_BY_REPLY_KIND: ReadonlyMap<ReplyKind, Route> = new Map(
  Object.entries(TOPICS).flatMap(([intent, topics]) =>
    topics.map((topic) => [`${intent} ${topic}` as ReplyKind, { intent, topic } as Route]),
  ),
);

/**
 * One model over every topic about the user's own money, trained on replies as well as on
 * `examples`. The replies stay out of the intent models, where they would attract general questions.
 */
export function trainReplyModel(
  examples: TokenizedExample[],
  tokenizeText: (text: string) => string[],
  extractFeatures: FeatureExtractor,
): ReplyModel {
  const extractReplyFeatures = createReplyFeatureExtractor(extractFeatures);
  const replies = readLabelledLines<ReplyKind>('coach/planning-replies.txt', [
    ...DEPENDENT_KINDS,
    'new_subject',
    ...ROUTE_BY_REPLY_KIND.keys(),
  ]).map(({ text, label }) => ({ words: tokenizeText(text), label }));
  // Every second example of the other intents is enough to recognize a new subject.
  const questions = examples
    .map(({ words, label }) => ({ words, label: getReplyKind(label) }))
    .filter(({ label }, index) => label !== 'new_subject' || index % 2 === 0);
  const computeLogits = trainSoftmaxClassifier(
    [...replies, ...questions].map(({ words, label }) => ({
      features: extractReplyFeatures(words),
      label,
    })),
    TRAINING_SETTINGS,
  );
  const kindByText = new Map(replies.map(({ words, label }) => [words.join(' '), label]));

  return (words) => {
    const listedKind = kindByText.get(words.join(' '));
    return listedKind
      ? [{ label: listedKind, probability: 1 }]
      : rankByProbability(computeLogits(extractReplyFeatures(words)));
  };
}

/** True for a route whose answer is about the user's own plan, goals or holdings. */
export function isPersonalRoute(route: Pick<Route, 'intent'>): boolean {
  return isPlanningRoute(route) || route.intent === 'portfolio_analysis';
}

function getReplyKind(label: Label): ReplyKind {
  if (label.intent === 'continuation') return label.topic === 'reason' ? 'reason' : 'same_request';
  const hasOwnKind =
    isPersonalRoute(label) || ['debt_payoff', 'acknowledgement'].includes(label.topic);
  return hasOwnKind ? `${label.intent} ${label.topic}` : 'new_subject';
}

/** Adds word classes, weighs function words less, and drops whole-message features (`length:3`). */
function createReplyFeatureExtractor(extractFeatures: FeatureExtractor): FeatureExtractor {
  const classByStem = loadWordClasses('coach/planning-word-classes.yaml');
  const isWordFeature = (feature: string): boolean => !feature.includes(':');
  // Masking leaves digits only in a split such as "60/40".
  const normalizeWord = (word: string): string =>
    /^\d\d$/.test(word) ? '{split}' : (SINGULAR_BY_PRONOUN.get(word) ?? word);

  return (words) => {
    const { primary, secondary } = extractFeatures(words.map(normalizeWord));
    const [functionWords, contentWords] = partition(primary.filter(isWordFeature), isStopWord);
    const wordClasses = words.flatMap((word) => classByStem.get(stemWord(word)) ?? []);
    return {
      primary: uniq([...contentWords, ...wordClasses]),
      secondary: [...functionWords, ...secondary.filter(isWordFeature)],
    };
  };
}
