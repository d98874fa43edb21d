import type { GoalProjection } from '@keelson/core/api/planning';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { ALLOCATION_SOURCE } from '@keelson/core/planning/allocationTables';
import type { FundedGoal } from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import { GOAL_TITLES } from '@keelson/core/planning/labels';
import { RETURN_ASSUMPTIONS_SOURCE } from '@keelson/core/planning/returnAssumptions';
import { TARGET_PROBABILITY_PCT } from '@keelson/core/planning/successProbability';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';

import type { RoutedQuestion, SuggestedQuestion } from '../../../understanding/question';
import { createTextResult } from '../../commonResults';
import { createFigures } from '../../figures';
import type { Figure, ToolContext, ToolResult } from '../../tool';
import { answerPersonally } from '../answerPersonally';
import { FOLLOW_UPS } from '../followUps';
import { answerInGeneral } from '../generalAnswers';
import { classifyAmounts } from '../mentions/amountRoles';
import { createPromptCards, type PlanningContext } from '../planningContext';
import { joinParagraphs } from '../wording/composeSuggestion';
import { explainProjection } from './explainProjection';
import { describeRetirementIncome, explainRetirementIncome } from './explainRetirementIncome';
import { type ProjectionFinding, selectFinding } from './projectionFindings';
import { type ProjectionInputs, resolveProjectionInputs } from './projectionInputs';
import { LATER_LUMP_SUM_PATTERN, PAUSE_PATTERN } from './projectionOverrides';
import {
  describeDelay,
  describeFunding,
  describeOtherGoals,
  describeProjectionCaveats,
} from './projectionSentences';

export async function answerGoalProjection(
  question: RoutedQuestion<'goal_projection'>,
  context: ToolContext,
): Promise<ToolResult> {
  const { investor } = context;
  if (!investor) return answerInGeneral(question, context);
  return answerPersonally(question, { ...context, investor }, projectQuestion);
}

export function projectQuestion(
  routedQuestion: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor } = context;
  const statesPension = classifyAmounts(routedQuestion).some(({ role }) => role === 'pension');
  const lastProjection = findLastProjection(context);
  if (routedQuestion.topic === 'assumptions' && lastProjection && !statesPension) {
    // The explanation must cite the figures that the user is looking at.
    const text = explainProjection(routedQuestion, lastProjection, investor);
    const result = createTextResult(text, [FOLLOW_UPS.contributionChange, FOLLOW_UPS.nextStep]);
    return {
      ...result,
      figures: listProjectionFigures(lastProjection),
      sources: [RETURN_ASSUMPTIONS_SOURCE],
    };
  }
  const inputs = resolveProjectionInputs(routedQuestion, context);
  // "What if I take $3,000 a month?" changes a withdrawal, not a contribution.
  const isWithdrawal =
    routedQuestion.previous?.topic === 'retirement_income' &&
    routedQuestion.amounts.length > 0 &&
    inputs.spendingBasis !== null;
  const question: RoutedQuestion =
    isWithdrawal || (statesPension && inputs.goal.goal === 'retirement')
      ? { ...routedQuestion, topic: 'retirement_income' }
      : routedQuestion;
  const finding = selectFinding(question, inputs, investor);
  const { goal, projection, baseline, isHypothetical } = finding;
  const subject = inputs.isAboutAllMoney ? 'Your money' : GOAL_TITLES[goal.goal];
  return {
    text: describeFinding(finding, question, inputs, context),
    figures: listProjectionFigures(projection),
    cards: [
      {
        type: 'goal_projection',
        title: isHypothetical
          ? `If you add ${formatExactUsd(goal.monthlyContribution)} a month`
          : `${subject} in ${projection.target_year}`,
        projection,
        baseline_probability_pct: baseline?.scenario.success_probability_pct ?? null,
      },
      ...createPromptCards(inputs.missingFact, question),
    ],
    sources: [RETURN_ASSUMPTIONS_SOURCE, ALLOCATION_SOURCE],
    followUps: listFollowUps(question, goal, investor),
  };
}

function findLastProjection({ history }: PlanningContext): GoalProjection | undefined {
  return history.flatMap(({ cards }) => cards).findLast((card) => card.type === 'goal_projection')
    ?.projection;
}

function describeFinding(
  { headline, advice, projection, baseline, isHypothetical }: ProjectionFinding,
  question: RoutedQuestion,
  inputs: ProjectionInputs,
  context: PlanningContext,
): string {
  const { investor, history } = context;
  const topic = isHypothetical && question.topic !== 'assumptions' ? null : question.topic;
  if (topic === 'assumptions') return explainProjection(question, projection, investor);
  if (topic === 'retirement_income')
    return explainRetirementIncome(question, projection, inputs, investor);
  const isAboutAllGoals = topic === 'on_track' && Object.keys(inputs.overrides).length === 0;
  // The basis and the caveats are repeated only when they have changed.
  const lastProjection = findLastProjection(context);
  const isContinued =
    question.previous !== null &&
    !(inputs.isDateAssumed && question.ages.length > 0) &&
    lastProjection?.goal === projection.goal &&
    lastProjection.assigned_assets === projection.assigned_assets;
  return joinParagraphs(
    [
      `**${joinSentences(headline, isAboutAllGoals && describeOtherGoals(projection, investor))}**`,
      !isContinued && !isHypothetical && !(baseline && advice) && describeFunding(inputs, investor),
      advice,
    ],
    [
      (topic === 'retirement_age' || inputs.spendingBasis !== null) &&
        !history.some((turn) => turn.question.topic.startsWith('retirement')) &&
        describeRetirementIncome(projection, inputs, investor),
      PAUSE_PATTERN.test(question.text) &&
        'This shows stopping for good, so a pause would cost less.',
      LATER_LUMP_SUM_PATTERN.test(question.text) &&
        'This counts that money from today, so getting it later would help less.',
      ...(isContinued
        ? []
        : [describeDelay(projection), ...describeProjectionCaveats(inputs, investor)]),
    ],
  );
}

function listProjectionFigures({
  scenario,
  required_contribution,
  assigned_assets,
}: GoalProjection): Figure[] {
  return createFigures('user', [
    ['success probability', 'pct', scenario.success_probability_pct],
    [`monthly contribution for ${TARGET_PROBABILITY_PCT}% success`, 'usd', required_contribution],
    ['assets assigned to the goal', 'usd', assigned_assets],
  ]);
}

function listFollowUps(
  { topic }: RoutedQuestion,
  goal: FundedGoal,
  investor: Investor,
): SuggestedQuestion[] {
  const otherGoal = investor.profile.goals.find((candidate) => candidate !== goal.goal);
  const projectionFollowUps = goal.targetAmount
    ? [FOLLOW_UPS.contributionChange, FOLLOW_UPS.timeToGoal]
    : [FOLLOW_UPS.contributionChange];
  const followUps: SuggestedQuestion[] = projectionFollowUps.filter(
    (followUp) => followUp.topic !== topic,
  );
  if (otherGoal) {
    const text = `Am I on track for ${GOAL_PHRASES[otherGoal]}?`;
    followUps.push({ text, intent: 'goal_projection', topic: 'on_track' });
  }
  return [...followUps, FOLLOW_UPS.nextStep, FOLLOW_UPS.targetAllocation].slice(0, 3);
}
