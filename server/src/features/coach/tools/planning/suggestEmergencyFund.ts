import { applyAllocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import {
  estimateMonthlyExpenses,
  getEmergencyFundMonthCount,
} from '@keelson/core/planning/fundingNeeds';
import { formatApproximateUsd, formatExactUsd } from '@keelson/core/planning/labels';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { FUNDING_ORDER_SOURCE } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../understanding/question';
import { createLessonCard } from '../lessons/lessonReferences';
import type { ToolResult } from '../tool';
import {
  citeProfile,
  describeStressLoss,
  joinParagraphs,
  type PlanningContext,
} from './answerParts';
import { FOLLOW_UPS } from './followUps';

const PLACEMENT_PATTERN =
  /\b(?:put|keep|invest|park|hold|move|do with) (?:my|our|the|an) (?:\S+ )?(?:emergency|rainy day) (?:fund|savings|money)/i;

/** Whether the money in question is the emergency fund itself, which is never invested. */
export function asksAboutEmergencyFund({ text }: RoutedQuestion): boolean {
  return PLACEMENT_PATTERN.test(text);
}

export function suggestEmergencyFund(
  _question: RoutedQuestion,
  { investor, lessons }: PlanningContext,
): ToolResult {
  const { situation } = investor;
  const monthlyExpenses = estimateMonthlyExpenses(situation);
  const monthCount = getEmergencyFundMonthCount(situation);
  const targetAmount = monthlyExpenses.times(monthCount);
  const text = joinParagraphs(
    [
      '**Keep it in an insured, high-yield savings account, not in investments.**',
      `Aim for ${monthCount} months of spending, about ${formatApproximateUsd(targetAmount)}.`,
      `Only what is above that should go into the plan for ${citeProfile(investor)}.`,
    ],
    [
      describeStressLoss('that much in stocks', applyAllocation(ALL_STOCKS, targetAmount)),
      situation.monthly_expenses === null &&
        `I assumed you spend about ${formatExactUsd(monthlyExpenses)} a month.`,
    ],
  );
  return {
    text,
    figures: [],
    cards: [createLessonCard(lessons.getLesson('emergency-fund'))],
    sources: [FUNDING_ORDER_SOURCE, STRESS_YEAR_SOURCE],
    followUps: [FOLLOW_UPS.nextStep, FOLLOW_UPS.onTrack],
  };
}
