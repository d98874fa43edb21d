import { uniq } from 'es-toolkit';

import type { IntentClassifier, ScoredLabel } from './classification/intentClassifier';
import { getRoute, routeContinuation } from './continuations';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { hasConnective, hasReference, replaceReference } from './references';
import { countFigures, countFunds, countSecurities, isSecurityRoute } from './routeSubjects';
import type { Route } from './topics';

export type ClassifiedQuestion = { question: ParsedQuestion; template: string; label: ScoredLabel };

const MAX_COMPARED_SYMBOL_COUNT = 4;
const MAX_CHANGED_FIGURE_COUNT = 2;

/** Returns the route of a question that continues `previous`, or null when it stands alone. */
export function routeFollowUp(
  { question, template, label }: ClassifiedQuestion,
  previous: RoutedQuestion,
  { classifyIntent }: IntentClassifier,
): Route | null {
  if (label.intent === 'continuation') return routeContinuation(label.topic, question, previous);
  const route = getRoute(label);

  if (previous.fundIds.length > 0 && countFunds(question) === 0) {
    const resolvedTemplate = template.replace(/\b(?:he|she|they|his|her|their)\b/, '{manager}');
    const [resolved] = classifyIntent(resolvedTemplate).labels;
    if (resolvedTemplate !== template && resolved?.intent === 'fund_activity')
      return getRoute(resolved);
  }
  if (hasReference(template) && countSecurities(previous) > 0) {
    const [resolved] = classifyIntent(replaceReference(template, '{security}')).labels;
    if (label.score === Infinity) return route;
    if (resolved && resolved.intent !== 'continuation') {
      if (countSecurities(question) === 0 || resolved.intent === 'comparison')
        return getRoute(resolved);
    }
  }
  const lacksSecurity =
    isSecurityRoute(route) && countSecurities(question) === 0 && question.proxySymbols.length === 0;
  if (previous.intent === 'lesson' && countSecurities(previous) === 0 && lacksSecurity) {
    return { intent: 'lesson', topic: 'explanation' };
  }
  if (lacksSecurity) return route;

  const figureCount = countFigures(question);
  if (
    hasConnective(template) &&
    figureCount > 0 &&
    figureCount <= MAX_CHANGED_FIGURE_COUNT &&
    previous.intent === 'calculation'
  ) {
    return getRoute(previous);
  }
  if (route.intent === 'lesson' && route.topic !== 'explanation') return route;
  if (
    ['rationale', 'reduce_risk', 'increase_risk', 'situation_update', 'account_type'].includes(
      route.topic,
    )
  )
    return route;
  if (countSecurities(question) === 0 && hasReference(template)) return route;
  return hasConnective(template) && route.intent === previous.intent ? route : null;
}

/** Returns `question` with the securities, funds and period that it leaves to `previous`. */
export function inheritSubjects(
  question: ParsedQuestion,
  route: Route,
  previous: RoutedQuestion,
): ParsedQuestion {
  const inherited = { ...question };
  if (route.intent === 'comparison' && countSecurities(question) === 1) {
    inherited.symbols = uniq([...previous.symbols, ...question.symbols]).slice(
      -MAX_COMPARED_SYMBOL_COUNT,
    );
  } else if (countSecurities(question) === 0 && route.intent !== 'market_overview') {
    inherited.symbols = previous.symbols;
    inherited.unknownSymbols = previous.unknownSymbols;
  }
  if (route.intent === 'fund_activity' && countFunds(question) === 0)
    inherited.fundIds = previous.fundIds;
  if (countSecurities(inherited) + question.proxySymbols.length === 0)
    inherited.proxySymbols = previous.proxySymbols;
  inherited.lookback ??= /\b(?:today|now)\b/i.test(question.text) ? null : previous.lookback;
  return inherited;
}
