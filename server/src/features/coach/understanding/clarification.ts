import { formatDecimal } from '@keelson/core/formatting/numbers';
import { createLessonRequest } from '@keelson/core/lessons/lessonRequest';
import { once, uniqBy } from 'es-toolkit';

import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { loadExamples } from './classification/examples';
import type { ScoredRoute } from './classification/intentClassifier';
import type { ParsedQuestion, SuggestedQuestion } from './question';
import { isSmallTalk } from './routeSubjects';
import { formatRoute, type Route, type Topic } from './topics';

type LessonSource = Pick<LessonLibrary, 'getLesson' | 'retrieveLessons'>;

/** Below this, the likeliest route is right for only about one message in four. */
const MIN_CONFIDENT_PROBABILITY = 0.4;
const MIN_OFFERED_PROBABILITY = 0.04;
const MAX_CHOICE_COUNT = 3;
const UNOFFERED_TOPICS: Topic[] = [
  'other_user',
  'rationale',
  'assumptions',
  'situation_update',
  'breakdown',
];

/** The first example of a topic is worded to be shown as a choice. */
const loadChoiceExamples = once(() => uniqBy(loadExamples(), formatRoute));

/** Returns the likeliest readings of `question`, or none when the first of `routes` is likely enough. */
export function listClarificationChoices(
  question: ParsedQuestion,
  routes: ScoredRoute[],
  lessons: LessonSource,
): SuggestedQuestion[] {
  if (routes.some(({ probability }) => probability >= MIN_CONFIDENT_PROBABILITY)) return [];
  const choices = routes
    .filter(({ probability }) => probability >= MIN_OFFERED_PROBABILITY)
    .flatMap((route) => createChoice(route, question, lessons) ?? [])
    .slice(0, MAX_CHOICE_COUNT);
  return choices.length > 1 ? choices : [];
}

function createChoice(
  route: Route,
  question: ParsedQuestion,
  lessons: LessonSource,
): SuggestedQuestion | null {
  const { intent, topic } = route;
  if (isSmallTalk(route) || UNOFFERED_TOPICS.includes(topic)) return null;
  if (topic === 'explanation') return createLessonChoice(question, lessons);
  const example = loadChoiceExamples().find((entry) => formatRoute(entry) === formatRoute(route));
  const text = fillPlaceholders(example?.text ?? '', question);
  return text === '' || text.includes('{') ? null : { text, intent, topic };
}

function createLessonChoice(
  { text }: ParsedQuestion,
  lessons: LessonSource,
): SuggestedQuestion | null {
  const [match] = lessons.retrieveLessons(text).matches;
  return match
    ? { text: createLessonRequest(lessons.getLesson(match.slug).title), intent: 'lesson' }
    : null;
}

/** A placeholder for which `question` has no value stays in the text. */
function fillPlaceholders(template: string, { symbols, amounts }: ParsedQuestion): string {
  const textWithSymbols = symbols.reduce(
    (text, symbol) => text.replace('{security}', symbol),
    template,
  );
  const [amount] = amounts;
  return amount
    ? textWithSymbols.replace('{amount}', () => `$${formatDecimal(amount.value)}`)
    : textWithSymbols;
}
