import { formatExactPct, formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import type { Investor } from '@keelson/core/planning/investor';
import { ASSUMED_APR_PCT } from '@keelson/core/planning/thresholds';
import { describeFacts } from '@keelson/core/planning/typedFacts';

import type { RoutedQuestion } from '../../understanding/question';
import { findLastRequest } from '../../understanding/routeSubjects';
import type { ToolResult } from '../tool';
import { classifyAmounts } from './mentions/amountRoles';
import { listDebtRatesPct } from './mentions/debtMentions';
import { convertThreadToUsd } from './mentions/foreignAmounts';
import { estimateTakeHomePay } from './mentions/takeHomePay';
import { applyFacts, extractFacts, isHypothetical } from './mentions/threadFacts';
import type { PlanningContext } from './planningContext';
import { loadInvestorSources } from './planningSources';

/** Runs `answer` in US dollars, then adds the personal sources and any offer to save facts. */
export async function answerPersonally<Question extends RoutedQuestion>(
  typedQuestion: Question,
  typedContext: PlanningContext,
  answer: (question: Question, context: PlanningContext) => ToolResult | Promise<ToolResult>,
): Promise<ToolResult> {
  const { question, context, currencyNote } = await convertThreadToUsd(typedQuestion, typedContext);
  const result = await answer(question, applyTakeHomePay(question, context));
  const interpretations = classifyAmounts(question).flatMap(
    ({ interpretation }) => interpretation ?? [],
  );
  const text = joinSentences(
    result.text,
    interpretations.length > 0 && `I assumed ${joinList(interpretations)}.`,
    currencyNote,
  );
  const sources = [...(await loadInvestorSources(context)), ...result.sources];
  return addFactOffer({ ...result, text, sources }, question, context.investor);
}

/** Budgets use take-home pay, whereas the choice of account depends on the pay before tax. */
function applyTakeHomePay(question: RoutedQuestion, context: PlanningContext): PlanningContext {
  const { investor, history } = context;
  const pay = estimateTakeHomePay([...history.map((turn) => turn.question), question], investor);
  return pay && findLastRequest(question).topic !== 'account_type'
    ? { ...context, investor: applyFacts(investor, { monthly_income: pay.toFixed() }) }
    : context;
}

/** Adds the offer to save the facts typed in `question`, and names the figures that were assumed. */
function addFactOffer(
  result: ToolResult,
  question: RoutedQuestion,
  investor: Investor,
): ToolResult {
  const takeHomePay = estimateTakeHomePay([question], investor);
  const facts = {
    ...extractFacts(question, investor),
    ...(takeHomePay && { monthly_income: takeHomePay.toFixed() }),
  };
  if (describeFacts(facts).length === 0) return result;
  const typedRatesPct = listDebtRatesPct(question);
  const debtWithAssumedRate = facts.debts?.find(
    ({ type, apr_pct }) => apr_pct === ASSUMED_APR_PCT[type] && !typedRatesPct.includes(apr_pct),
  );
  return {
    ...result,
    text: joinSentences(
      result.text,
      debtWithAssumedRate &&
        `I used ${formatExactPct(debtWithAssumedRate.apr_pct)} APR; tell me if your rate differs.`,
      takeHomePay && `I put that pay at about ${formatExactUsd(takeHomePay)} a month after tax.`,
    ),
    cards: isHypothetical(question)
      ? result.cards
      : [...result.cards, { type: 'typed_facts', facts }],
  };
}
