import { type Debt, MAX_AMOUNT, MAX_APR_PCT } from '@keelson/core/api/situation';
import {
  formatApproximateUsd,
  formatExactPct,
  formatExactUsd,
} from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
import { calculateYearlyInterest, listOpenDebts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { DEBT_PHRASES } from '@keelson/core/planning/labels';
import { type MoneyPlan, planMoney } from '@keelson/core/planning/moneyPlan';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import {
  ASSUMED_APR_PCT,
  HIGH_INTEREST_APR_PCT,
  LOW_INTEREST_APR_PCT,
} from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import { findDebtType, listDebtRatesPct } from '../mentions/debtMentions';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { listQuestionChain, type PlanningContext } from '../planningContext';
import { describeNeedSubject } from '../wording/situationSentences';
import { buildPlanResult, type PlanWording } from './planResult';
import { describeEmployerMatch, listCashPayments } from './planSentences';
import { suggestDebtPayoff } from './suggestDebtPayoff';

/** Stands in for a balance that the user has not given, so that no amount clears it. */
const UNKNOWN_BALANCE = String(MAX_AMOUNT);

const MAX_NAMED_DEBT_COUNT = 4;

export function suggestDebtOrInvest(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const debt = findDebtInQuestion(question, context.investor);
  const isBalanceUnknown = debt?.balance === UNKNOWN_BALANCE;
  const investor = isBalanceUnknown ? addDebt(context.investor, debt) : context.investor;
  const request = parseMoneyRequest(question, investor);
  const isCostly = debt && !isBalanceUnknown && debt.apr_pct >= HIGH_INTEREST_APR_PCT;
  const payoff = isCostly ? suggestDebtPayoff(question.text, debt, investor) : null;
  const plan = payoff?.plan ?? planMoney(investor, request);
  const isRateAssumed = isBalanceUnknown && listDebtRatesPct(question).length === 0;

  const wording: PlanWording = {
    headline: payoff?.headline ?? describeVerdict(debt, plan),
    reasons: [
      debt
        ? compareWithInvesting(debt)
        : `Only debt at ${HIGH_INTEREST_APR_PCT}% or more would come first.`,
    ],
    background: [describeEmployerMatch(plan)],
    details: [
      [
        /\b(?:match|401 ?k contributions)\b/i,
        'Keep enough going into your 401(k) to get any match.',
        'A match beats even card interest. Anything above it does more on costly debt.',
      ],
      [
        /\b(?:cutoff|what rate|tips it)\b/i,
        `My line is ${HIGH_INTEREST_APR_PCT}%: repay anything at or above it first.`,
        `Under ${LOW_INTEREST_APR_PCT}% investing usually wins, and in between either is reasonable.`,
      ],
      [
        /\b(?:which|order|avalanche)\b/i,
        describeRepaymentOrder(investor),
        'Pay the minimum on the others meanwhile.',
      ],
    ],
    notes: [
      isRateAssumed &&
        `I guessed that rate; any debt at ${HIGH_INTEREST_APR_PCT}% or more comes first.`,
    ],
  };
  const followUps = [FOLLOW_UPS.laterSteps, FOLLOW_UPS.onTrack];
  return buildPlanResult({ plan, wording, followUps }, question, context);
}

/** The known debt that the question means, or else one built from the type and rate it names. */
export function findDebtInQuestion(question: RoutedQuestion, { situation }: Investor): Debt | null {
  const namedType = listQuestionChain(question)
    .map(({ text }) => findDebtType(text))
    .find(Boolean);
  const typedRatePct = listDebtRatesPct(question).find((ratePct) => ratePct <= MAX_APR_PCT);
  const knownDebt = listOpenDebts(situation).find((debt) =>
    typedRatePct === undefined
      ? debt.type === (namedType ?? debt.type)
      : debt.apr_pct === typedRatePct,
  );
  if (knownDebt) return knownDebt;
  if (situation.debts !== null && !namedType && typedRatePct === undefined) return null;
  const type = namedType ?? 'other';
  return { type, balance: UNKNOWN_BALANCE, apr_pct: typedRatePct ?? ASSUMED_APR_PCT[type] };
}

function describeRepaymentOrder({ situation }: Investor): OptionalSentence {
  const debts = listOpenDebts(situation)
    .slice(0, MAX_NAMED_DEBT_COUNT)
    .map(({ type, apr_pct }) => `the ${formatExactPct(apr_pct)} ${DEBT_PHRASES[type]}`);
  return debts.length > 1 && `Highest rate first: ${debts.join(', then ')}.`;
}

function addDebt(investor: Investor, debt: Debt): Investor {
  const debts = [...(investor.situation.debts ?? []), debt];
  return { ...investor, situation: { ...investor.situation, debts } };
}

function describeVerdict(debt: Debt | null, plan: MoneyPlan): string {
  const firstNeed = listCashPayments(plan)[0]?.need;
  const firstSubject = firstNeed && describeNeedSubject(firstNeed);
  if (!debt) {
    return `You have no debt on record, so ${firstSubject ? `finish your ${firstSubject}, then invest` : 'invest'}.`;
  }
  const name = DEBT_PHRASES[debt.type];
  if (debt.apr_pct < HIGH_INTEREST_APR_PCT) {
    return firstSubject
      ? `Your ${firstSubject} comes first. Then invest, and pay the ${name} on schedule.`
      : `Invest, and pay your ${name} on schedule.`;
  }
  if (firstNeed?.kind === 'starter_fund') {
    return `Save one month of spending, then pay off your ${name} before you invest.`;
  }
  return firstSubject === name
    ? `Pay off your ${name} first.`
    : `Pay off your ${firstSubject}, then your ${name}, before you invest.`;
}

export function compareWithInvesting({ apr_pct, balance }: Debt): string {
  const rate = formatExactPct(apr_pct);
  const stockReturn = formatExactPct(RETURN_ASSUMPTIONS.classes.us_stocks.compoundReturnPct);
  if (apr_pct < LOW_INTEREST_APR_PCT) {
    return `Debt at ${rate} costs less than the ${stockReturn} or so a year that stocks may earn over time.`;
  }
  if (apr_pct < HIGH_INTEREST_APR_PCT) {
    return `At ${rate} it is a close call: stocks may earn about ${stockReturn}, but repaying is a sure thing, so doing some of each is fine.`;
  }
  const yearlyInterest = formatApproximateUsd(calculateYearlyInterest(balance, apr_pct));
  const cost =
    balance === UNKNOWN_BALANCE
      ? ''
      : `, about ${yearlyInterest} a year on ${formatExactUsd(balance)}`;
  return `Repaying it saves a sure ${rate}${cost}, while stocks may earn about ${stockReturn}.`;
}
