import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { listClarificationChoices } from './clarification';
import type { IntentClassifier } from './classification/intentClassifier';
import { findContinuedQuestion, needsEarlierQuestion } from './continuedQuestion';
import { inheritSubjects } from './inheritSubjects';
import type { EntityIndex } from './parsing/entityIndex';
import { type EntityMention, isServiceBrand } from './parsing/entityMentions';
import { maskText } from './parsing/maskText';
import { parseQuestion } from './parsing/parseQuestion';
import type { RoutedQuestion } from './question';
import { isSecurityRoute, isSmallTalk } from './routeSubjects';
import { EXPLANATION_ROUTE, type Route } from './topics';

export type RoutingContext = IntentClassifier & {
  entityIndex: EntityIndex;
  lessons: Pick<LessonLibrary, 'getLesson' | 'retrieveLessons'>;
  /** The lesson that the latest teaching answer quoted. */
  lessonSlug?: string;
  /** The date in New York. */
  today: string;
};

/** As a first message, this has no answer to ask about. */
const BARE_WHY_PATTERN = /^\W*(?:but )?(?:why|how come)\W*$/i;
const CAPABILITIES_ROUTE: Route = { intent: 'greeting', topic: 'capabilities' };

/** Routes `text` as a single question. `history` is oldest first. */
export function routeQuestion(
  text: string,
  history: RoutedQuestion[],
  { classifyIntent, entityIndex, lessons, lessonSlug, today }: RoutingContext,
): RoutedQuestion {
  const maskedText = maskText(text, entityIndex);
  const { routes, isDependent, distress } = classifyIntent(maskedText.template, {
    history,
    lessonSlug,
  });
  const route =
    history.length === 0 && BARE_WHY_PATTERN.test(text)
      ? CAPABILITIES_ROUTE
      : (routes[0] ?? EXPLANATION_ROUTE);

  const mentions = maskedText.mentions.filter((mention) => isSubjectOfRoute(mention, route));
  const question = parseQuestion(text, { ...maskedText, mentions }, today);
  const isFollowUp = isDependent || needsEarlierQuestion(route, question);
  const previous = isFollowUp ? findContinuedQuestion(route, history) : null;
  return {
    ...(previous ? inheritSubjects(question, route, previous) : question),
    intent: route.intent,
    topic: route.topic,
    previous,
    distress,
    clarificationChoices: distress ? [] : listClarificationChoices(question, routes, lessons),
  };
}

/** Only the route shows that "Amazon" is a shop in one question and a stock in another. */
function isSubjectOfRoute(mention: EntityMention, route: Route): boolean {
  if (isSmallTalk(route)) return route.topic === 'trade_request';
  if (route.intent === 'lesson')
    return !isServiceBrand(mention) && mention.entity.kind !== 'unknown_security';
  const isAboutOwnMoney =
    ['suggestion', 'goal_projection'].includes(route.intent) || route.topic === 'debt_payoff';
  return isSecurityRoute(route) || !isAboutOwnMoney || !isServiceBrand(mention);
}
