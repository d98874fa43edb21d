import type { GoalProjection } from '@keelson/core/api/planning';
import {
  formatApproximateUsd,
  formatDecimal,
  formatExactPct,
  formatExactUsd,
} from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import type { Investor } from '@keelson/core/planning/investor';
import { getWithdrawalRule } from '@keelson/core/planning/retirement';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import { PATH_COUNT } from '@keelson/core/planning/returnModel';
import { TARGET_PROBABILITY_PCT } from '@keelson/core/planning/successProbability';

import type { RoutedQuestion } from '../../../understanding/question';
import { type Detail, findAskedDetail } from '../wording/askedDetails';
import { getFinalValue } from './projectionSentences';

/** Answers "why so low?" and "does that include Social Security?" about a projection. */
export function explainProjection(
  { text }: RoutedQuestion,
  projection: GoalProjection,
  investor: Investor,
): string {
  const [, headline = describeGap(projection), reason = describeMethod(projection)] =
    findAskedDetail(text, listAssumptionDetails(projection, investor)) ?? [];
  return joinSentences(`**${headline}**`, reason);
}

function listAssumptionDetails(projection: GoalProjection, { situation }: Investor): Detail[] {
  const { scenario, assigned_assets, target_year } = projection;
  const { classes, inflationPct } = RETURN_ASSUMPTIONS;
  const rule = getWithdrawalRule(situation.birth_year && target_year - situation.birth_year);
  const poorOutcome = formatApproximateUsd(getFinalValue(scenario.percentile10));
  return [
    [
      /\b(?:i need|target come|what (?:target|number|spending))\b/i,
      projection.target_amount &&
        `I am aiming for ${formatExactUsd(projection.target_amount)}, in today’s dollars.`,
      'You can set the amount in [your situation](/situation), or name another here.',
    ],
    [
      /\b(?:social security|pensions?)\b/i,
      'Social Security and pensions are left out.',
      'They would come on top. Tell me the monthly amount and I will add it.',
    ],
    [
      /\b(?:tax\w*|fees?)\b/i,
      'Taxes and fees are left out.',
      'Broad funds charge very little, but withdrawals may be taxed, so leave a margin in your target.',
    ],
    [
      /\b(?:health\w*|medic\w+|nursing|care)\b/i,
      'Health and care costs count only as part of your target.',
      'They tend to rise late in life, so aim higher if your spending leaves them out.',
    ],
    [
      /\b(?:house|home|equity|property)\b/i,
      'Your home is left out.',
      'If you plan to downsize, ask me what adding that amount would do.',
    ],
    [
      /\b(?:crash\w*|recession|drops?|falls?|bad|wors[et]|throw it off)\b/i,
      'Bad years are already in that projection.',
      `Nine in ten simulated markets end above ${poorOutcome}. After a late crash, waiting a year or spending less at first helps most.`,
    ],
    [
      /\b(?:inflation|dollars|(?:today.?s|real|future) money|nominal|prices|raises|go up|it.?ll buy)\b/i,
      `Every figure is in today’s dollars, after ${formatExactPct(inflationPct)} inflation.`,
      'Your monthly amount rises with prices; I assume no raises beyond that.',
    ],
    [
      /\b(?:401|ira|accounts?|work plan|emergency)/i,
      'I count your holdings here and the other investments in your situation, but not emergency savings.',
      `That gives this goal ${formatApproximateUsd(assigned_assets)} today. If an account is missing, add it to [your situation](/situation).`,
    ],
    [
      /\b(?:employer\w*|match|deposits|contributions?)\b/i,
      `I count ${formatExactUsd(scenario.monthly_contribution)} a month in all.`,
      'If your employer adds more, include that in your monthly amount in [your situation](/situation).',
    ],
    [
      /\b(?:withdrawal|live|lifespan|what age|fails?|failure|3\.5)\b|\bwhy 4\b/i,
      `I plan for ${rule.yearCount} years of retirement, drawing ${formatExactPct(rule.ratePct)} in the first.`,
      'Running out assumes you never cut back; spending a little less after bad years makes it much less likely.',
    ],
    [
      /\b(?:actual|individual|rebalance|my mix|what mix|invested)\b/i,
      'I project your target mix, not the exact things you hold.',
      'It gets safer as the date nears. Single stocks would make the range wider.',
    ],
    [
      /\b(?:sure|certain|guarantee\w*|promise|trust|reliable|accurate|realistic|confident|exact)\b/i,
      'It is a guide, not a promise.',
      `Nine in ten simulated markets end above ${poorOutcome}, so plan around that and check again each year.`,
    ],
    [
      /\b(?:run|try|use|redo)\b.*\d/i,
      'I can’t rerun this projection at another rate.',
      'For a fixed rate, ask something like “what is $50,000 after 20 years at 8%?”',
    ],
    [
      /\b(?:returns?|rates?|growth|earn|average|assum\w+|inputs)\b|\b\d ?(?:%|percent)|\b10 ?%/i,
      `I assume stocks earn about ${formatExactPct(classes.us_stocks.compoundReturnPct)} a year and bonds ${formatExactPct(classes.bonds.compoundReturnPct)}, before ${formatExactPct(inflationPct)} inflation.`,
      `That is below what stocks earned in the past. With much weaker returns you would end near ${poorOutcome}.`,
    ],
    [
      /\b(?:range|spread|typical|poor|which number)\b/i,
      'Half of the simulated markets end above the typical result, and nine in ten above the poor one.',
      'Hope for the first, and make sure you could live with the second.',
    ],
  ];
}

function describeMethod({ target_amount }: GoalProjection): string {
  const method = `I run your plan through ${formatDecimal(PATH_COUNT)} simulated markets`;
  return target_amount === null
    ? `${method} and show the middle one.`
    : `${method} and aim for ${TARGET_PROBABILITY_PCT}% of them to get there, which takes a margin for weak ones.`;
}

function describeGap({ scenario, target_amount }: GoalProjection): string {
  if (target_amount === null)
    return 'It comes from what you have, what you add and how long it grows.';
  const surplus = getFinalValue(scenario.median) - Number(target_amount);
  const distance = formatApproximateUsd(Math.abs(surplus));
  return surplus < 0
    ? `Even a typical run of markets ends about ${distance} short of ${formatExactUsd(target_amount)}.`
    : `A typical run of markets passes ${formatExactUsd(target_amount)} by about ${distance}, but a weak one can fall short.`;
}
