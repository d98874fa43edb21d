import { formatExactPct, formatPct } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import type { Allocation } from '@keelson/core/planning/allocation';
import { selectFund, selectSingleFund } from '@keelson/core/planning/fundSelection';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation, FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { listTargetFunds } from '@keelson/core/planning/purchases';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { citeProfile, joinParagraphs, type PlanningContext } from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import { findNamedAssetClass } from '../mentions/assetClassMentions';
import {
  buildAllocationResult,
  compareAllocations,
  describeAllocationRisk,
  describePrerequisite,
} from './suggestAllocation';

const SINGLE_FUND_PATTERN = /\b(?:one|1|single) (?:\w+ )?(?:fund|etf|ticker)\b/i;

/** Answers "which ETF should I buy?", for the whole target, one asset class or a single fund. */
export function suggestFunds(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const { investor } = context;
  const comparison = compareAllocations(investor);
  const { target } = comparison;
  const [headline, reason] = describeChoice(question, investor, target);
  const text = joinParagraphs(
    [
      `**${headline}**`,
      reason,
      `For ${citeProfile(investor)}, I aim for ${describeAllocation(target)}.`,
    ],
    [describeAllocationRisk('that mix', target, comparison), describePrerequisite(investor)],
  );
  const followUps = [FOLLOW_UPS.nextStep, FOLLOW_UPS.accountType];
  return buildAllocationResult({ text, showsFunds: true, followUps }, context);
}

function describeChoice(
  { text }: RoutedQuestion,
  { portfolio, profile }: Investor,
  target: Allocation,
): [headline: string, reason: string] {
  const role = /\bdividend/i.test(text) ? 'dividend_stocks' : findNamedAssetClass(text);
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
  const funds = listTargetFunds(target, portfolio.holdings, profile.goals.includes('income'));
  return [
    `I would use ${joinList(funds.map(({ symbol, weight_pct }) => `${formatPct(weight_pct, 0)} ${symbol}`))}.`,
    asksForSingleFund
      ? 'No single fund that I know is close enough to your target.'
      : 'Broad funds like these spread your money widely for a tiny fee.',
  ];
}
