import { memoize, sumBy } from 'es-toolkit';

import { type Distribution, getProbability } from '../../../../text/classifier/textClassifier';
import { splitWords } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import { DISTRESS_KINDS, type DistressKind } from '../question';
import { findOpenRequest } from '../routeSubjects';
import { formatRoute, parseRoute, type Route } from '../topics';
import { findDistressByPhrase } from './distressPhrases';
import { createListedRouteFinder } from './listedQuestions';
import {
  extractRouteFeatures,
  loadRouteModel,
  type RouteOutputName,
  type ThreadContext,
  type ThreadRelation,
} from './routeModel';

export type ScoredRoute = Route & { probability: number };

export type Classification = {
  /** Most likely first. */
  routes: ScoredRoute[];
  /** True when the message is the text of a button, whose route is fixed. */
  isListed: boolean;
  /** True when the message needs the earlier turns to be understood. */
  isDependent: boolean;
  distress: DistressKind | null;
};

export type IntentClassifier = {
  /** `template` is a message whose names and figures `maskText` has replaced. */
  classifyIntent: (template: string, thread: ThreadContext) => Classification;
};

type RouteOutputs = Record<RouteOutputName, Distribution>;

/** How strongly the `intent` and `relation` outputs adjust the `route` output. */
const EXPONENTS = { intent: 0.3, sameRequest: 0.3 };
const SAME_REQUEST_PRIOR_ODDS = 1 / 3;
const ODDS_SMOOTHING = 0.02;

const MIN_DISTRESS_PROBABILITY = 0.5;

/** Every server in a process shares the classifier of one `lessons` array. */
export const createIntentClassifier = memoize(
  (lessons: readonly RetrievableLesson[]): IntentClassifier => {
    const { classifyFeatures, correctSpelling } = loadRouteModel();
    const findListedRoute = createListedRouteFinder(lessons);

    function classifyIntent(template: string, thread: ThreadContext): Classification {
      const typedWords = splitWords(template);
      const words = typedWords.map(correctSpelling);
      const outputs = classifyFeatures(extractRouteFeatures(words, thread));
      const listedRoute = findListedRoute(typedWords, thread.history.at(-1)?.intent === 'lesson');
      return {
        routes: listedRoute ? [{ ...listedRoute, probability: 1 }] : rankRoutes(outputs, thread),
        isListed: listedRoute !== undefined,
        isDependent: getRelationProbability(outputs, 'independent') < 0.5,
        distress: listedRoute ? null : findDistress(words, outputs),
      };
    }

    return { classifyIntent };
  },
);

function rankRoutes(outputs: RouteOutputs, { history }: ThreadContext): ScoredRoute[] {
  const request = findOpenRequest(history);
  const requestName = request && request.intent !== 'lesson' ? formatRoute(request) : null;
  const routes = outputs.route.labels.map((label) => {
    const probability = getProbability(outputs.route, label);
    const route = parseRoute(label);
    const intentFactor = getProbability(outputs.intent, route.intent) ** EXPONENTS.intent;
    const requestFactor = label === requestName ? computeSameRequestFactor(outputs) : 1;
    return { ...route, probability: probability * intentFactor * requestFactor };
  });
  const total = sumBy(routes, ({ probability }) => probability);
  return routes
    .map((route) => ({ ...route, probability: route.probability / total }))
    .sort((first, second) => second.probability - first.probability);
}

/** "What about 10k?" repeats any request, including one after which no example has those words. */
function computeSameRequestFactor(outputs: RouteOutputs): number {
  const probability = getRelationProbability(outputs, 'same_request');
  const odds = (probability + ODDS_SMOOTHING) / (1 - probability + ODDS_SMOOTHING);
  return (odds / SAME_REQUEST_PRIOR_ODDS) ** EXPONENTS.sameRequest;
}

function getRelationProbability({ relation }: RouteOutputs, label: ThreadRelation): number {
  return getProbability(relation, label);
}

function findDistress(words: string[], { distress }: RouteOutputs): DistressKind | null {
  const phraseKind = findDistressByPhrase(words);
  const isDetected = (kind: DistressKind): boolean =>
    kind === phraseKind || getProbability(distress, kind) >= MIN_DISTRESS_PROBABILITY;
  return DISTRESS_KINDS.find(isDetected) ?? null;
}
