import { formatApproximateUsd, formatExactPct, formatUsd } from '@keelson/core/formatting/numbers';
import type { Decimal } from '@keelson/core/math/decimal';
import { usesUsAccounts } from '@keelson/core/planning/accountTypes';
import { sumAmounts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { NO_NEW_MONEY, planMoney, planRebalancing } from '@keelson/core/planning/moneyPlan';
import { describeSaleGain } from '@keelson/core/planning/planSteps';
import { type Sale, sumEstimatedGains } from '@keelson/core/planning/sales';
import { getTaxLimits } from '@keelson/core/tax/taxLimits';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { describePortfolioRisk } from '../allocation/allocationComparison';
import { FOLLOW_UPS } from '../followUps';
import { buildLessonResult } from '../lessonResult';
import { buildPlanResult, type PlanWording } from '../money/planResult';
import type { PlanningContext } from '../planningContext';
import { composeSuggestion } from '../wording/composeSuggestion';
import { listDiscussedSales } from './discussedSales';
import { describeUnsoldRisk } from './positionRisk';
import { describeSales, SHELTERED_SALE_DETAIL } from './saleSentences';

/** The federal rate that most people pay on shares held over a year. */
const LONG_TERM_RATE_PCT = 15;
const ASSUMED_BRACKET_PCT = 22;

const SHORT_TERM_PATTERN =
  /\bshort[- ]term\b|\b(?:less than|under|till it.?s) a year\b|\bmonths\b|\bbracket\b|\bworst case\b/i;

/** Estimates the US federal tax on the sale that the question names or that was just suggested. */
export async function suggestSaleTax(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const sales = /\brebalanc/i.test(question.text)
    ? planRebalancing(investor, NO_NEW_MONEY).sales
    : listDiscussedSales(question, context);
  const gain = sumEstimatedGains(sales);
  if (sales.length === 0 || !gain) return explainSaleTax(question, context);

  const plan = planMoney(investor, { amount: sumAmounts(sales).neg(), cadence: 'once' }, sales);
  const wording = {
    ...describeSaleTax(sales, gain, question, investor),
    risk: await describeUnsoldRisk(sales, context),
  };
  const followUps = [FOLLOW_UPS.capitalGainsLesson, FOLLOW_UPS.rebalanceWithoutSales];
  return buildPlanResult({ plan, wording, title: 'If you sell', followUps }, question, context);
}

function describeSaleTax(
  sales: readonly Sale[],
  gain: Decimal,
  { text, rates }: RoutedQuestion,
  investor: Investor,
): PlanWording {
  const outcome = `Selling ${describeSales(sales)} at today’s price means ${describeSaleGain(gain)}.`;
  if (!usesUsAccounts(investor))
    return { headline: outcome, reasons: ['I only know US tax rates, so check yours.'] };

  if (gain.lte(0)) {
    return {
      headline: outcome,
      reasons: [
        'The loss can offset other gains and some of your income, unless you buy it back within 30 days.',
      ],
      details: [SHELTERED_SALE_DETAIL],
    };
  }
  const formatTax = (ratePct: number): string => formatApproximateUsd(gain.times(ratePct).div(100));
  const bracketPct = (/\bbracket\b/i.test(text) && rates[0]?.valuePct) || ASSUMED_BRACKET_PCT;
  return {
    headline: `Expect about ${formatTax(LONG_TERM_RATE_PCT)} of federal tax.`,
    reasons: [outcome],
    background: [
      `I used ${LONG_TERM_RATE_PCT}%, the usual rate after a year; inside an IRA or 401(k) there is none.`,
    ],
    details: [
      SHELTERED_SALE_DETAIL,
      [
        SHORT_TERM_PATTERN,
        `Held a year or less, the gain is taxed like pay: about ${formatTax(bracketPct)} in the ${formatExactPct(bracketPct)} bracket.`,
        `After a year the usual rate is ${LONG_TERM_RATE_PCT}%. I don’t have your purchase dates, but your broker does.`,
      ],
      [
        /\b(?:don.?t want|rather not|hate)\b/i,
        `Then keep it, and send new money and dividends elsewhere: that avoids about ${formatTax(LONG_TERM_RATE_PCT)} of tax.`,
        'It is slower. Selling in stages across tax years is the middle way.',
      ],
      [
        /\b(?:lower|reduce|shrink|avoid|around|less tax|offset|cancel|split|two (?:tax )?years|stages|without)\b/i,
        'To pay less, sell in stages across tax years, and pair it with any holding that is at a loss.',
        'Your broker can also sell the shares that cost you most first.',
      ],
      [
        /\b(?:state|federal)\b/i,
        'My estimate is federal only.',
        'Most states tax the gain too, like ordinary income.',
      ],
      [
        /\b(?:when (?:do|would|will|is)|due|1099|report)\b/i,
        'It goes on your tax return for the year of the sale.',
        'Nothing is withheld, so set it aside; a large gain can call for an estimated payment that quarter.',
      ],
      [
        /\b(?:rate|low income|no income|tax free|retired?)\b/i,
        `I used ${LONG_TERM_RATE_PCT}%, but the rate is 0% while your taxable income stays under about ${formatUsd(getTaxLimits(investor.currentYear).byFilingStatus.single.capitalGainsTops[0], 0)}.`,
        'That counts the gain, and is double for a couple. The highest incomes pay 20%.',
      ],
    ],
  };
}

function explainSaleTax(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const text = composeSuggestion(
    {
      headline: 'You pay tax only when you sell, and only on the gain.',
      reasons: [
        `In the US that is usually ${LONG_TERM_RATE_PCT}% after a year.`,
        'Name a holding from [your portfolio](/portfolio) that has a cost, and I can estimate it.',
      ],
      risk: describePortfolioRisk(context.investor),
    },
    question,
    context,
  );
  return buildLessonResult({ text, lessonSlug: 'capital-gains-tax' }, context);
}
