import { readContentLines } from '../../../../text/contentFiles';
import { isPlanningRoute } from '../routeSubjects';
import { type Route, TOPICS } from '../topics';
import type { Label } from './examples';
import type { FeatureExtractor } from './features';
import type { TokenizedExample } from './intentModels';
import { type LinearClassifier, trainLinearClassifier } from './linearClassifier';

/** What a message does after an answer about the user's money. The first three name no route. */
export type ReplyKind =
  'same_request' | 'reason' | 'new_subject' | `${Route['intent']} ${Route['topic']}`;

type ReplyExample = { text: string; kind: ReplyKind };

const EPOCH_COUNT = 4;

/** The model also trains on one in this many examples of each intent, as complete questions. */
const EXAMPLE_SAMPLING_INTERVAL = 5;

export const ROUTE_BY_REPLY_KIND: ReadonlyMap<string, Route> = new Map(
  Object.entries(TOPICS).flatMap(([intent, topics]) =>
    topics.map((topic) => [`${intent} ${topic}`, { intent, topic } as Route]),
  ),
);

const REPLY_KINDS = ['same_request', 'reason', 'new_subject', ...ROUTE_BY_REPLY_KIND.keys()];

/** Returns a classifier whose labels are `ReplyKind`s. */
export function trainReplyModel(
  examples: TokenizedExample[],
  convertToWords: (text: string) => string[],
  extractFeatures: FeatureExtractor,
): LinearClassifier {
  const replies = parseReplyLines(readContentLines('coach/planning-replies.txt')).map(
    ({ text, kind }) => ({ words: convertToWords(text), kind }),
  );
  const questions = examples
    .filter((_, index) => index % EXAMPLE_SAMPLING_INTERVAL === 0)
    .map(({ words, label }) => ({ words, kind: getReplyKind(label) }));
  return trainLinearClassifier(
    [...replies, ...questions].map(({ words, kind }) => ({
      features: extractFeatures(words),
      labels: [kind],
    })),
    EPOCH_COUNT,
  );
}

/** The kind of reply that a message is when `label`, its reading without a thread, is right. */
export function getReplyKind(label: Label): ReplyKind {
  if (label.intent === 'continuation') return label.topic === 'reason' ? 'reason' : 'same_request';
  return isPersonalRoute(label) || label.topic === 'debt_payoff'
    ? `${label.intent} ${label.topic}`
    : 'new_subject';
}

/** True for a route whose answer is about the user's own plan, goals or holdings. */
export function isPersonalRoute(route: Pick<Route, 'intent'>): boolean {
  return isPlanningRoute(route) || route.intent === 'portfolio_analysis';
}

/** A `[kind]` heading labels the lines below it. */
export function parseReplyLines(lines: string[]): ReplyExample[] {
  const replies: ReplyExample[] = [];
  let kind = '';
  for (const line of lines) {
    if (line.startsWith('[')) kind = line.slice(1, -1);
    else if (REPLY_KINDS.includes(kind)) replies.push({ text: line, kind: kind as ReplyKind });
    else throw new Error(`Reply example "${line}" has the invalid heading "[${kind}]"`);
  }
  return replies;
}
