import { memoize } from 'es-toolkit';
import * as z from 'zod';

import { loadExamples } from '../src/features/coach/understanding/classification/examples';
import { createExampleSplitter } from '../src/features/coach/understanding/classification/listedQuestions';
import {
  extractRouteFeatures,
  NO_DISTRESS_LABEL,
  type RouteOutputName,
  type ThreadRelation,
} from '../src/features/coach/understanding/classification/routeModel';
import { findOpenRequest } from '../src/features/coach/understanding/routeSubjects';
import { EXPLANATION_ROUTE, formatRoute } from '../src/features/coach/understanding/topics';
import { readLabelledLines } from '../src/text/contentFiles';
import {
  type LabelledTurn,
  loadConversationTurns,
  routeSchema,
  type TurnInContext,
} from './conversations';
import { type Dataset, sampleItem, type TextCase } from './dataset';
import { loadLessons, loadLessonWordings } from './lessonWordings';
import { addPleasantry } from './pleasantries';

/** Lesson wordings outnumber the examples of all other routes, and would otherwise attract them. */
const LESSON_WORDING_WEIGHT = 0.2;

/** Distress is rare in the training data, and the costliest label to miss. */
const DISTRESS_WEIGHT = 3;

/** One complete question in this many is placed in a thread, as a change of subject. */
const SUBJECT_CHANGE_INTERVAL = 3;

/** `[suggestion rebalance after concentration sectors]`: a route, then intents, topics or slugs. */
const replyHeadingSchema = z
  .string()
  .transform((heading) => heading.split(' after '))
  .pipe(z.tuple([routeSchema, z.string()]));

export function createRouteDataset(): Dataset {
  const conversationTurns = loadConversationTurns();
  const histories = conversationTurns.map(({ history }) => history);
  const splitExample = createExampleSplitter(loadLessons());

  function placeInThread(turn: LabelledTurn, index: number): TurnInContext {
    const isSubjectChange = index % SUBJECT_CHANGE_INTERVAL === 0;
    return { turn, history: (isSubjectChange && sampleItem(histories, index)) || [] };
  }

  function createCase({ turn, history }: TurnInContext, index: number): TextCase {
    const words = splitExample(addPleasantry(turn.text, index));
    const lessonSlug = history.findLast(({ slug }) => slug)?.slug ?? undefined;
    const labels: Record<RouteOutputName, string | null> = {
      route: formatRoute(turn),
      intent: turn.intent,
      relation: history.length > 0 ? getThreadRelation({ turn, history }) : null,
      distress: turn.distress ?? NO_DISTRESS_LABEL,
    };
    return {
      words,
      features: extractRouteFeatures(words, { history, lessonSlug }),
      labels,
      weight: turn.distress ? DISTRESS_WEIGHT : 1,
    };
  }

  const exampleTurns = loadExamples()
    .map((example) => ({ ...example, isDependent: false, slug: null }))
    .map(placeInThread);
  const lessonTurns = loadLessonWordings().map(({ text, slug, precedingSlug }, index) => {
    const turn = { ...EXPLANATION_ROUTE, text, slug, distress: null, isDependent: false };
    return precedingSlug
      ? { turn: { ...turn, isDependent: true }, history: [{ ...turn, slug: precedingSlug }] }
      : placeInThread(turn, index);
  });
  return {
    cases: [
      ...[...conversationTurns, ...exampleTurns, ...loadReplyTurns(histories)].map(createCase),
      ...lessonTurns.map(createCase).map((entry) => ({ ...entry, weight: LESSON_WORDING_WEIGHT })),
    ],
    settings: {
      hiddenSize: 128,
      epochCount: 7,
      learningRates: { embeddings: 0.6, outputs: 0.015 },
      featureDropoutRate: 0.25,
      hiddenDropoutRate: 0.1,
      minPairCount: 6,
    },
  };
}

/** Places each reply after one of the `histories` that end as its heading says. */
function loadReplyTurns(histories: LabelledTurn[][]): TurnInContext[] {
  const listHistoriesEndingIn = memoize((contextNames: string) => {
    const names = new Set<string | null>(contextNames.split(' '));
    return histories.filter((history) =>
      history
        .slice(-1)
        .some(({ intent, topic, slug }) => [intent, topic, slug].some((name) => names.has(name))),
    );
  });
  return readLabelledLines('coach/replies.txt', replyHeadingSchema).map(
    ({ text, label: [route, contextNames] }, index) => {
      const history = sampleItem(listHistoriesEndingIn(contextNames), index);
      if (!history) throw new Error(`no conversation has a turn on any of "${contextNames}"`);
      return { turn: { ...route, text, isDependent: true, distress: null, slug: null }, history };
    },
  );
}

function getThreadRelation({ turn, history }: TurnInContext): ThreadRelation {
  if (!turn.isDependent) return 'independent';
  const request = findOpenRequest(history);
  const isRepeated =
    turn.intent !== 'lesson' && request && formatRoute(request) === formatRoute(turn);
  return isRepeated ? 'same_request' : 'related_request';
}
