import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { listClarificationChoices } from './clarification';
import type { Label } from './classification/examples';
import type { IntentClassifier } from './classification/intentClassifier';
import { EXPLANATION_ROUTE, getRoute, routeContinuation } from './continuations';
import { routeFollowUp } from './followUps';
import { inheritSubjects } from './inheritSubjects';
import type { EntityIndex } from './parsing/entityIndex';
import { type EntityMention, isServiceBrand } from './parsing/entityMentions';
import { maskText } from './parsing/maskText';
import { parseQuestion } from './parsing/parseQuestion';
import { routePlanningReply } from './planningReplies';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { isPersonalCorrection } from './references';
import { isPlanningRoute, isSecurityRoute, isSmallTalk } from './routeSubjects';
import type { Route } from './topics';

export type RoutingContext = IntentClassifier & {
  entityIndex: EntityIndex;
  lessons: Pick<LessonLibrary, 'getLesson' | 'retrieveLessons'>;
  /** The date in New York. */
  today: string;
};

/** Routes `text` as a single question. `history` is oldest first. */
export function routeQuestion(
  text: string,
  history: RoutedQuestion[],
  context: RoutingContext,
): RoutedQuestion {
  const { classifyIntent, entityIndex, lessons, today } = context;
  const maskedText = maskText(text, entityIndex);
  const { template } = maskedText;
  const question = parseQuestion(text, maskedText, today);
  const classification = classifyIntent(template);
  const { label, distress } = classification;

  const lastQuestion = findContinuedQuestion(template, history);
  const followUpRoute =
    lastQuestion &&
    routeFollowUp({ question, template, classification, previous: lastQuestion, classifyIntent });
  const generalRoute = followUpRoute ?? routeStandaloneQuestion(label, question);
  const planningReply = routePlanningReply(
    { generalRoute, isFollowUp: Boolean(followUpRoute), question, classification },
    history,
  );
  const route = getRoute(planningReply?.label ?? generalRoute);

  const mentions = maskedText.mentions.filter((mention) => isSubjectOfRoute(mention, route));
  const ownSubjects = parseQuestion(text, { ...maskedText, mentions }, today);
  const previous = planningReply?.previous ?? (followUpRoute ? lastQuestion : null);
  return {
    ...(previous ? inheritSubjects(ownSubjects, route, previous) : ownSubjects),
    ...route,
    previous,
    distress,
    clarificationChoices:
      (previous && !planningReply) || distress
        ? []
        : listClarificationChoices(question, planningReply ?? classification, lessons),
  };
}

/** Returns the last question with a subject, or the plan that one other question interrupted. */
function findContinuedQuestion(
  template: string,
  history: RoutedQuestion[],
): RoutedQuestion | undefined {
  const [last, beforeLast] = history.filter((turn) => !isSmallTalk(turn)).reverse();
  const isInterrupted =
    last &&
    beforeLast &&
    isPlanningRoute(beforeLast) &&
    !isPlanningRoute(last) &&
    last.intent !== 'calculation';
  return isInterrupted && isPersonalCorrection(template) ? beforeLast : last;
}

function routeStandaloneQuestion(label: Label, question: ParsedQuestion): Route {
  if (label.intent === 'continuation') return routeContinuation(label.topic, question, null);
  // With no suggestion to explain, "why bonds?" asks about bonds.
  return label.topic === 'rationale' ? EXPLANATION_ROUTE : getRoute(label);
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
