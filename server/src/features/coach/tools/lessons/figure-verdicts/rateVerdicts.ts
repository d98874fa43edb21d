import { calculatorInputsSchema } from '@keelson/core/api/calculators';
import {
  INDEX_FUND_FEE_PCT,
  resolveCalculatorInputs,
} from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount, formatYears } from '@keelson/core/calculators/calculatorFormatting';
import { calculateFeeDrag } from '@keelson/core/calculators/feeDrag';
import { formatApproximateUsd, formatExactPct } from '@keelson/core/formatting/numbers';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import {
  HIGH_INTEREST_APR_PCT,
  LOW_INTEREST_APR_PCT,
  SINGLE_STOCK_LIMIT_PCT,
  WITHDRAWAL_RATE_PCT,
} from '@keelson/core/planning/thresholds';

import { EXAMPLE_AMOUNT } from '../calculations/calculation';
import { createCalculatorCard } from '../lessonReferences';
import type { LessonNote } from '../personal-notes/lessonNote';
import { getPortfolioValue } from '../personal-notes/portfolioNotes';
import { findRating, type VerdictRequest } from './verdictRequest';

const MAX_MODERATE_FEE_PCT = 0.5;
const STOCK_RETURN = formatExactPct(RETURN_ASSUMPTIONS.classes.us_stocks.compoundReturnPct);

/** Completes "The fee is …". */
export function rateFundFee(feePct: number): string {
  return findRating(feePct, [
    [0.1, 'low, in line with the cheapest funds'],
    [MAX_MODERATE_FEE_PCT, 'moderate, though you can pay less'],
    [1, 'high for an index fund'],
    [Infinity, 'high for any fund'],
  ]);
}

export function assessFundFee(feePct: number, request: VerdictRequest): LessonNote | null {
  const rating = rateFundFee(feePct);
  const asksIfHigh = /\b(?:high|expensive|a lot|too much)\b/i.test(request.question.text);
  const confirmation = asksIfHigh && feePct > MAX_MODERATE_FEE_PCT ? 'Yes, ' : '';
  const verdict = `**${confirmation}${formatExactPct(feePct)} is ${rating}.** Broad index funds charge about ${formatExactPct(INDEX_FUND_FEE_PCT)}.`;
  return appendFeeCost(verdict, feePct, request);
}

export function assessAdvisorFee(feePct: number, request: VerdictRequest): LessonNote | null {
  const rating = findRating(feePct, [
    [0.5, 'low for advice'],
    [1.1, 'typical for full financial planning, but a lot for a portfolio alone'],
    [Infinity, 'high for an advisor'],
  ]);
  const verdict = `**${formatExactPct(feePct)} a year is ${rating}.** Full planning usually costs about 1%, and a robo-advisor about 0.25%.`;
  return appendFeeCost(verdict, feePct, request);
}

function appendFeeCost(
  verdict: string,
  feePct: number,
  { question, investor }: VerdictRequest,
): LessonNote | null {
  const typedAmount = question.amounts[0]?.value;
  const portfolioValue = investor && !typedAmount ? getPortfolioValue(investor) : 0;
  const amount = typedAmount || portfolioValue || EXAMPLE_AMOUNT;
  const inputs = resolveCalculatorInputs('fee_drag', { amount, fee_pct: feePct });
  if (!calculatorInputsSchema.safeParse(inputs).success) return null;

  const { firstYearFee, extraCost } = calculateFeeDrag(inputs);
  const balance = portfolioValue ? `your ${formatAmount(amount)} portfolio` : formatAmount(amount);
  const longRunCost =
    extraCost > 0
      ? ` Over ${formatYears(inputs.years)} at an assumed ${formatExactPct(inputs.return_pct)} return, you would end up about ${formatApproximateUsd(extraCost)} behind a ${formatExactPct(inputs.comparison_fee_pct)} fund.`
      : '';
  return {
    text: `${verdict}\n\nOn ${balance}, ${formatExactPct(feePct)} is ${formatAmount(firstYearFee)} a year.${longRunCost}`,
    dataKind: portfolioValue ? 'portfolio' : undefined,
    calculatorCard: createCalculatorCard('fee_drag', inputs),
  };
}

export function assessDebtRate(aprPct: number, { question }: VerdictRequest): LessonNote {
  const balance = question.amounts[0]?.value ?? EXAMPLE_AMOUNT;
  const cost = `On ${formatAmount(balance)} it costs about ${formatAmount(calculatePercentageOf(aprPct, balance))} a year.`;
  const rate = formatExactPct(aprPct);
  if (aprPct >= HIGH_INTEREST_APR_PCT) {
    return {
      text: `**${rate} is expensive debt.** ${cost} Paying it off is a sure ${rate} return, more than the roughly ${STOCK_RETURN} you can expect from stocks. Debt at ${HIGH_INTEREST_APR_PCT}% or more usually comes before investing, apart from an employer match.`,
    };
  }
  if (aprPct >= LOW_INTEREST_APR_PCT) {
    return {
      text: `**${rate} is a middling rate for debt.** ${cost} Paying extra is a sure ${rate} return, close to the uncertain ${STOCK_RETURN} you can expect from stocks, so either choice is reasonable. For a new loan, compare a few lenders, since going rates change.`,
    };
  }
  return {
    text: `**${rate} is cheap debt.** ${cost} That is well below the roughly ${STOCK_RETURN} you can expect from stocks over time, so paying it on schedule and investing the rest usually comes out ahead.`,
  };
}

export function assessSavingsRate(apyPct: number, { question }: VerdictRequest): LessonNote {
  const { inflationPct } = RETURN_ASSUMPTIONS;
  const rating = findRating(apyPct, [
    [1, 'very little for savings'],
    [inflationPct, 'modest, and unlikely to beat inflation'],
    [6, 'a solid rate for savings'],
    [Infinity, 'unusually high for savings, so look for the catch'],
  ]);
  const balance = question.amounts[0]?.value ?? EXAMPLE_AMOUNT;
  return {
    text:
      `**${formatExactPct(apyPct)} is ${rating}.** On ${formatAmount(balance)} it pays ${formatAmount(calculatePercentageOf(apyPct, balance))} a year, while prices tend to rise about ${formatExactPct(inflationPct)}. ` +
      'Going rates move with the Fed, so compare a few high-yield accounts, and check that yours is federally insured.',
  };
}

export function assessDividendYield(yieldPct: number): LessonNote {
  const rating = findRating(yieldPct, [
    [5, 'in the ordinary range'],
    [8, 'high, so check that it can last'],
    [Infinity, 'a warning sign more often than a bargain'],
  ]);
  return {
    text:
      `**A yield of ${formatExactPct(yieldPct)} is ${rating}.** It would pay ${formatAmount(calculatePercentageOf(yieldPct, EXAMPLE_AMOUNT))} a year on ${formatAmount(EXAMPLE_AMOUNT)}, if the dividend holds. ` +
      'Yields often climb because the price has fallen ahead of a cut. Look at the payout ratio: under about 60% of profit is comfortable, and over 100% cannot last.',
  };
}

export function assessExpectedReturn(returnPct: number): LessonNote {
  const rating = findRating(returnPct, [
    [4.9, 'a cautious figure for stocks'],
    [7.5, 'a reasonable long-run figure for stocks'],
    [10.5, 'in line with history, but optimistic to plan on'],
    [Infinity, 'more than you can expect to keep up'],
  ]);
  return {
    text: `**${formatExactPct(returnPct)} a year is ${rating}.** US stocks returned about 10% a year from 1928 to 2025, before inflation, and major forecasters expect roughly 5% to 7.5% over the next decade. I plan with ${STOCK_RETURN}. Any single year can land far from that.`,
  };
}

export function assessWithdrawalRate(withdrawalPct: number): LessonNote {
  const rating = findRating(withdrawalPct, [
    [WITHDRAWAL_RATE_PCT.longRetirement, 'cautious, and suits a long retirement'],
    [WITHDRAWAL_RATE_PCT.standardRetirement, 'a reasonable start for 30 years, with no guarantee'],
    [5, 'on the risky side, unless you can cut back in bad years'],
    [Infinity, 'risky for a retirement of 30 years'],
  ]);
  return {
    text: `**Withdrawing ${formatExactPct(withdrawalPct)} a year is ${rating}.** In US history since 1928, a 60% stock mix lasted 30 years in all 69 periods at 3.5%, in 65 of them at 4%, and in only 50 at 5%.`,
    calculatorCard: createCalculatorCard('safe_withdrawal', { withdrawal_pct: withdrawalPct }),
  };
}

export function assessPositionWeight(weightPct: number): LessonNote {
  const { conservative, balanced, aggressive } = SINGLE_STOCK_LIMIT_PCT;
  const rating = findRating(weightPct, [
    [balanced, 'a modest position'],
    [aggressive, 'on the large side'],
    [Infinity, 'a lot to have riding on one company'],
  ]);
  return {
    text: `**${formatExactPct(weightPct)} in one stock is ${rating}.** If that stock halved, your whole portfolio would fall ${formatExactPct(weightPct / 2)}. I suggest at most ${conservative}% per company for a conservative investor, ${balanced}% for a balanced one and ${aggressive}% for an aggressive one.`,
  };
}
