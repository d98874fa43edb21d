import { formatExactPct, formatPct } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { type Allocation, ALLOCATION_CLASSES } from '@keelson/core/planning/allocation';
import { selectFund, selectSingleFund } from '@keelson/core/planning/fundSelection';
import type { Investor } from '@keelson/core/planning/investor';
import { FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { planMoney } from '@keelson/core/planning/moneyPlan';
import { listTargetFunds } from '@keelson/core/planning/purchases';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { FOLLOW_UPS } from '../followUps';
import { findDiscussedAssetClass } from '../mentions/assetClassMentions';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import type { PlanningContext } from '../planningContext';
import { composeSuggestion } from '../wording/composeSuggestion';
import { describePrerequisite } from '../wording/situationSentences';
import { describeExampleRisk } from './allocationComparison';
import { buildAllocationResult } from './allocationResult';

const SINGLE_FUND_PATTERN = /\b(?:one|1|single) (?:\w+ )?(?:fund|etf|ticker)\b/i;

const ALTERNATIVE_PATTERN =
  /\b(?:fidelity|schwab|ishares|equivalents?|alternatives?|only options|doesn.?t offer)\b/i;

/** Answers "which ETF should I buy?", for the whole target, one asset class or a single fund. */
export function suggestFunds(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const { investor } = context;
  const target = calculateTargetAllocation(investor);
  const [headline, reason] = describeChoice(question, investor, target);
  const text = composeSuggestion(
    {
      headline,
      reasons: [reason],
      details: [
        [
          ALTERNATIVE_PATTERN,
          describeAlternatives(target, investor),
          'They hold nearly the same things, and any US broker sells them all.',
        ],
      ],
      risk: describeExampleRisk(target),
      notes: [describePrerequisite(context)],
    },
    question,
    context,
  );
  const followUps = [FOLLOW_UPS.nextStep, FOLLOW_UPS.accountType];
  return buildAllocationResult({ text, showsFunds: true, followUps }, context);
}

function describeAlternatives(target: Allocation, { portfolio }: Investor): string {
  const pairs = ALLOCATION_CLASSES.filter((assetClass) => target[assetClass] > 0)
    .map((assetClass) => selectFund(assetClass, portfolio.holdings))
    .map(({ fund, alternative }) => `${alternative.symbol} for ${fund.symbol}`);
  return `You can swap in ${joinList(pairs)}.`;
}

function describeChoice(
  question: RoutedQuestion,
  investor: Investor,
  target: Allocation,
): [headline: string, reason: string] {
  const { text } = question;
  const { portfolio, profile } = investor;
  const role = /\bdividend/i.test(text) ? 'dividend_stocks' : findDiscussedAssetClass(question);
  if (role) {
    const { fund, alternative } = selectFund(role, portfolio.holdings);
    return [
      `For ${FUND_ROLE_PHRASES[role]}, I would use ${fund.symbol}.`,
      `It charges about ${formatExactPct(fund.expenseRatioPct)} a year, and ${alternative.symbol} does the same job.`,
    ];
  }
  const asksForSingleFund = SINGLE_FUND_PATTERN.test(text);
  const singleFund = asksForSingleFund && selectSingleFund(target);
  if (singleFund) {
    return [
      `${singleFund.symbol} is the one fund closest to your target.`,
      `It charges about ${formatExactPct(singleFund.expenseRatioPct)} a year and leaves you nothing to rebalance.`,
    ];
  }
  const request = parseMoneyRequest(question, investor);
  const purchases = request.origin === 'question' ? planMoney(investor, request).purchases : [];
  if (purchases.length > 0 && !asksForSingleFund) {
    return [
      `For this money, I would use ${joinList(purchases.map(({ fund, role }) => `${fund.symbol} for ${FUND_ROLE_PHRASES[role]}`))}.`,
      'Your whole target mix is below.',
    ];
  }
  const funds = listTargetFunds(target, portfolio.holdings, profile.goals.includes('income'));
  return [
    `I would use ${joinList(funds.map(({ symbol, weight_pct }) => `${formatPct(weight_pct, 0)} ${symbol}`))}.`,
    asksForSingleFund
      ? 'No single fund that I know is close enough to your target.'
      : 'Broad funds like these spread your money widely for a tiny fee.',
  ];
}
