import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { listClarificationChoices } from './clarification';
import type { Label } from './classification/examples';
import type { IntentClassifier } from './classification/intentClassifier';
import { EXPLANATION_ROUTE, getRoute, routeContinuation } from './continuations';
import { inheritSubjects } from './inheritSubjects';
import type { EntityIndex } from './parsing/entityIndex';
import { type EntityMention, isServiceBrand } from './parsing/entityMentions';
import { maskText } from './parsing/maskText';
import { parseQuestion } from './parsing/parseQuestion';
import { routePlanningReply } from './planningReplies';
import type { ParsedQuestion, RoutedQuestion, ThreadFocus } from './question';
import { hasReference, isPersonalCorrection } from './references';
import { resolveFollowUp } from './resolveFollowUp';
import {
  countFunds,
  countSecurities,
  isPlanningRoute,
  isSecurityRoute,
  isSmallTalk,
} from './routeSubjects';
import type { Route } from './topics';

export type RoutingContext = IntentClassifier & {
  entityIndex: EntityIndex;
  lessons: Pick<LessonLibrary, 'getLesson' | 'retrieveLessons' | 'retrieveFollowUp'>;
  focus: ThreadFocus | null;
  /** The date in New York. */
  today: string;
};

const MAX_REFERENT_DISTANCE = 4;

/** Routes `text` as a single question. `history` is oldest first. */
export function routeQuestion(
  text: string,
  history: RoutedQuestion[],
  context: RoutingContext,
): RoutedQuestion {
  const { classifyIntent, entityIndex, lessons, focus, today } = context;
  const maskedText = maskText(text, entityIndex);
  const { template } = maskedText;
  const question = parseQuestion(text, maskedText, today);
  const classification = classifyIntent(template);
  const { label, distress } = classification;

  const lastQuestion = findContinuedQuestion(template, history);
  const followUp =
    lastQuestion &&
    resolveFollowUp({
      question,
      template,
      classification,
      classifyIntent,
      previous: lastQuestion,
      focus,
      lessonMatches: focus && lessons.retrieveFollowUp(text, focus),
    });
  const generalRoute = followUp?.route ?? routeStandaloneQuestion(label, question);
  const planningReply = followUp?.isCertain
    ? null
    : routePlanningReply(
        { generalRoute, isFollowUp: Boolean(followUp), question, classification },
        history,
      );
  const route = getRoute(planningReply?.label ?? generalRoute);

  const mentions = maskedText.mentions.filter((mention) => isSubjectOfRoute(mention, route));
  const ownSubjects = parseQuestion(text, { ...maskedText, mentions }, today);
  const continuedQuestion = planningReply?.previous ?? followUp?.previous ?? null;
  const previous =
    continuedQuestion && isSecurityRoute(route) && hasReference(template)
      ? findReferent(continuedQuestion, history)
      : continuedQuestion;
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

/** Returns the question whose security "it" means, even if a later follow-up dropped that security. */
function findReferent(
  continuedQuestion: RoutedQuestion,
  history: RoutedQuestion[],
): RoutedQuestion {
  const hasSubject = (question: RoutedQuestion): boolean =>
    countSecurities(question) + question.proxySymbols.length + countFunds(question) > 0;
  const { intent, previous } = continuedQuestion;
  if (!previous || intent === 'lesson' || hasSubject(continuedQuestion)) return continuedQuestion;
  return history.slice(-MAX_REFERENT_DISTANCE).findLast(hasSubject) ?? continuedQuestion;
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
