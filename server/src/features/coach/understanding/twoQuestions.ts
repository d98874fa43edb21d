import type { Intent } from '@keelson/core/coach/intents';
import { isEqual, uniq } from 'es-toolkit';

import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { listSubjectStems } from '../../lessons/retrieval/lessonVocabulary';
import { maskText } from './parsing/maskText';
import type { RoutedQuestion } from './question';
import { hasReference } from './references';
import { routeQuestion, type RoutingContext } from './routeQuestion';
import { isSecurityRoute, isSmallTalk } from './routeSubjects';
import type { Topic } from './topics';

const REQUEST_OPENER =
  "(?:(?:what|how|why)(?:'?s)?|(?:when|where)(?:'?s|(?= (?:is|are|do|does|did|can|will|should)))|who|which|is|are|am|should|can|could|do|does|did|will|would|any|show|tell|give|explain|compare)\\b";
const LINKING_WORDS = '(?:(?:oh |ok )?(?:and|also|plus|then|btw),? )';

const BOUNDARY_PATTERN = new RegExp(
  `(?:(?<=[?;!]|[a-z]{3}\\.)\\s+${LINKING_WORDS}*|,? ${LINKING_WORDS}+)(?=${REQUEST_OPENER} \\S)`,
  'gi',
);
const REQUEST_PATTERN = new RegExp(`(?:^|[,.!] )${REQUEST_OPENER}|\\?$`, 'i');

const MAX_SPLIT_COUNT = 3;

/** Longer teaching questions in one message are parts of one situation. */
const MAX_CONCEPT_WORD_COUNT = 3;

/** One answer of these intents uses every fact in the message, so its sentences stay together. */
const PLANNING_INTENTS: Intent[] = ['suggestion', 'goal_projection', 'calculation'];
const DEPENDENT_TOPICS: Topic[] = ['situation_update', 'rationale', 'simpler', 'example', 'deeper'];

/** Returns null unless `message` holds two questions that each need an answer of their own. */
export function routeAsTwoQuestions(
  message: string,
  history: RoutedQuestion[],
  context: RoutingContext,
): [RoutedQuestion, RoutedQuestion] | null {
  const splits = listMessageSplits(message);
  if (splits.length === 0) return null;
  // A question that the app offers stays whole: "What is PMI and how do I get rid of it?"
  const { template } = maskText(message, context.entityIndex);
  if (context.classifyIntent(template, { history }).isListed) return null;

  for (const [firstText, secondText] of splits) {
    const first = routeQuestion(firstText, history, context);
    const second = routeQuestion(secondText, [...history, first], {
      ...context,
      lessonSlug: undefined,
    });
    if (areSeparateQuestions(first, second, context.lessons)) return [first, second];
  }
  return null;
}

/** Returns the ways to cut `message` before a second request, earliest first. */
function listMessageSplits(message: string): [string, string][] {
  return [...message.matchAll(BOUNDARY_PATTERN)]
    .slice(0, MAX_SPLIT_COUNT)
    .map((match) => [message.slice(0, match.index), message.slice(match.index + match[0].length)]);
}

function areSeparateQuestions(
  first: RoutedQuestion,
  second: RoutedQuestion,
  lessons: Pick<LessonLibrary, 'retrieveLessons'>,
): boolean {
  const halves = [first, second];
  const startsWithRequest =
    REQUEST_PATTERN.test(first.text) || (first.topic === 'price' && /\bprice\b/i.test(first.text));
  if (!startsWithRequest || !halves.every(isAnswerable)) return false;
  if (first.intent === second.intent && PLANNING_INTENTS.includes(first.intent)) return false;
  if (first.intent === 'lesson' && hasReference(second.text.toLowerCase())) return false;
  if (first.intent === 'lesson' && second.intent === 'lesson') {
    return areSeparateConcepts([first.text, second.text], lessons);
  }
  return !isEqual(describeRequest(first), describeRequest(second));
}

function areSeparateConcepts(
  texts: string[],
  lessons: Pick<LessonLibrary, 'retrieveLessons'>,
): boolean {
  const stemLists = texts.map(listSubjectStems);
  const allStems = stemLists.flat();
  if (
    stemLists.some((stems) => stems.length > MAX_CONCEPT_WORD_COUNT) ||
    uniq(allStems).length < allStems.length
  ) {
    return false;
  }
  const retrievals = texts.map((text) => lessons.retrieveLessons(text));
  const slugs = uniq(retrievals.map(({ matches }) => matches[0]?.slug));
  return slugs.length === texts.length && retrievals.every(({ isCovered }) => isCovered);
}

function isAnswerable(question: RoutedQuestion): boolean {
  const { topic, symbols, proxySymbols, clarificationChoices } = question;
  const lacksSubject = isSecurityRoute(question) && symbols.length + proxySymbols.length === 0;
  return (
    !isSmallTalk(question) &&
    !lacksSubject &&
    !DEPENDENT_TOPICS.includes(topic) &&
    clarificationChoices.length === 0
  );
}

function describeRequest({ intent, topic, symbols, fundIds }: RoutedQuestion): string[] {
  return [intent, topic, ...symbols, ...fundIds];
}
