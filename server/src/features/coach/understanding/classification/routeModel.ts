import { once } from 'es-toolkit';
import * as z from 'zod';

import { createFeatures, type Features } from '../../../../text/classifier/network';
import { loadTextClassifier } from '../../../../text/classifier/textClassifier';
import { readContentYaml } from '../../../../text/contentFiles';
import { isStopWord } from '../../../../text/englishWords';
import { listAdjacentPairs, splitWords, stemWord } from '../../../../text/words';
import { countOwnWords } from '../references';
import { type IntentAndTopic, isSecurityRoute, isSmallTalk } from '../routeSubjects';
import { formatRoute } from '../topics';

export type RouteOutputName = 'route' | 'intent' | 'relation' | 'distress';

/** After a quote: "what is a bond" is independent, "and AMD?" the same request, "why?" a related one. */
export type ThreadRelation = 'independent' | 'same_request' | 'related_request';

export type ThreadContext = {
  /** The routes of the earlier turns, oldest first. */
  history: readonly IntentAndTopic[];
  /** The lesson that the latest teaching answer quoted. */
  lessonSlug?: string;
};

export const NO_DISTRESS_LABEL = 'none';

const RECENT_TURN_COUNT = 4;
const FIRST_PERSON_WORDS = ['i', 'my', 'me', 'mine'];
const FIGURE_PLACEHOLDERS = ['{amount}', '{payment}', '{rate}', '{duration}', '{age}', '{year}'];

/** A couple asks the same things as one person. */
const SINGULAR_BY_PRONOUN = new Map(Object.entries({ we: 'i', our: 'my', ours: 'mine' }));

const loadWordClasses = once(() => {
  const wordsByClass = readContentYaml('coach/word-classes.yaml', z.record(z.string(), z.string()));
  return Object.entries(wordsByClass).map(([name, text]) => {
    const words = splitWords(text);
    return { name, words, stems: new Set(words.map(stemWord)) };
  });
});

export const loadRouteModel = once(() => {
  const classWords = loadWordClasses().flatMap(({ words }) => words);
  return loadTextClassifier<RouteOutputName>('routes', classWords);
});

/** `maskedWords` have placeholders for names and figures. */
export function extractRouteFeatures(maskedWords: string[], thread: ThreadContext): Features {
  const words = maskedWords.map((word) => SINGULAR_BY_PRONOUN.get(word) ?? word);
  const stems = words.map(stemWord);
  const contentStems = words.filter((word) => !isStopWord(word)).map(stemWord);
  const turns = thread.history.filter((turn) => !isSmallTalk(turn)).slice(-RECENT_TURN_COUNT);
  return createFeatures([
    [stems, 0.7],
    [contentStems, 1],
    [listWordClasses(contentStems), 0.7],
    [listAdjacentPairs(['^', ...stems, '$']), 0.6],
    [describeShape(words), 0.6],
    [turns.slice(0, -1).flatMap((turn) => describeTurn('earlier', turn)), 0.3],
    [describeLastTurn(turns.at(-1), thread), 0.8],
  ]);
}

function listWordClasses(stems: string[]): string[] {
  return loadWordClasses()
    .filter((wordClass) => stems.some((stem) => wordClass.stems.has(stem)))
    .map(({ name }) => `class:${name}`);
}

function describeShape(words: string[]): string[] {
  const countAmong = (candidates: string[]): number =>
    words.filter((word) => candidates.includes(word)).length;
  return [
    `securities:${Math.min(countAmong(['{security}']), 2)}`,
    `figures:${Math.min(countAmong(FIGURE_PLACEHOLDERS), 3)}`,
    `personal:${countAmong(FIRST_PERSON_WORDS) > 0}`,
    `length:${Math.min(countOwnWords(words), 5)}`,
  ];
}

function describeLastTurn(turn: IntentAndTopic | undefined, thread: ThreadContext): string[] {
  const smallTalk = thread.history.slice(-1).filter(isSmallTalk);
  return [
    ...smallTalk.flatMap((latestTurn) => describeTurn('aside', latestTurn)),
    ...(turn ? describeTurn('last', turn) : ['last:none']),
    ...(turn?.intent === 'lesson' && thread.lessonSlug ? [`lesson:${thread.lessonSlug}`] : []),
  ];
}

function describeTurn(prefix: string, turn: IntentAndTopic): string[] {
  const names = [turn.intent, formatRoute(turn), ...(isSecurityRoute(turn) ? ['security'] : [])];
  return names.map((name) => `${prefix}:${name}`);
}
