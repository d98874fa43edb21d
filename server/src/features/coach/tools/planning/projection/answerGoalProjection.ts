import type { GoalProjection } from '@keelson/core/api/planning';
import { MAX_HORIZON_YEARS } from '@keelson/core/api/profile';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import { getAge } from '@keelson/core/planning/accountTypes';
import { ALLOCATION_SOURCE } from '@keelson/core/planning/allocationTables';
import {
  findEarliestHorizons,
  type FundedGoal,
  projectGoal,
} from '@keelson/core/planning/goalProjection';
import type { Investor } from '@keelson/core/planning/investor';
import { GOAL_TITLES } from '@keelson/core/planning/labels';
import { estimateRetirementTarget, getWithdrawalRule } from '@keelson/core/planning/retirement';
import { RETURN_ASSUMPTIONS_SOURCE } from '@keelson/core/planning/returnAssumptions';
import { TARGET_PROBABILITY_PCT } from '@keelson/core/planning/successProbability';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';

import type { RoutedQuestion, SuggestedQuestion } from '../../../understanding/question';
import { createFigures } from '../../figures';
import type { Figure, ToolContext, ToolResult } from '../../tool';
import {
  createPromptCards,
  joinParagraphs,
  listQuestionChain,
  type PlanningContext,
} from '../answerParts';
import { answerPersonally } from '../answerPersonally';
import { FOLLOW_UPS } from '../followUps';
import { answerInGeneral } from '../generalAnswers';
import { classifyAmounts } from '../mentions/amountRoles';
import { refocusAnswer } from '../refocusAnswer';
import { explainProjection, explainRetirementIncome } from './projectionExplanations';
import { type ProjectionInputs, resolveProjectionInputs } from './projectionInputs';
import { PAUSE_PATTERN } from './projectionOverrides';
import {
  describeChange,
  describeDelay,
  describeExample,
  describeImprovement,
  describeOtherGoals,
  describeProjectionCaveats,
  describeRange,
  describeRequiredContribution,
  describeRetirementIncome,
  describeStatus,
} from './projectionSentences';

const MEDIAN_PROBABILITY_PCT = 50;
const EXAMPLE_CONTRIBUTION = 200;
const WHEN_PATTERN =
  /\b(?:when (?:can|could|will|would|do|should)|how (?:long|soon|early|many years)|what age|earliest)\b/i;
const FEASIBILITY_PATTERN = /(?<!how )\b(?:can|could|will) (?:i|we)\b/i;

type Finding = {
  headline: string;
  advice?: OptionalSentence;
  goal: FundedGoal;
  projection: GoalProjection;
  baseline?: GoalProjection;
  /** Whether the contribution is the coach's own choice rather than the user's. */
  isHypothetical?: boolean;
};

export async function answerGoalProjection(
  question: RoutedQuestion<'goal_projection'>,
  context: ToolContext,
): Promise<ToolResult> {
  const { investor } = context;
  if (!investor) return answerInGeneral(question, context);
  const result = await answerPersonally(question, { ...context, investor }, projectQuestion);
  return question.topic === 'assumptions'
    ? result
    : refocusAnswer(result, question, context.history);
}

export function projectQuestion(
  routedQuestion: RoutedQuestion,
  context: PlanningContext,
): ToolResult {
  const { investor } = context;
  const inputs = resolveProjectionInputs(routedQuestion, investor);
  // "What if I take $3,000 a month?" changes a withdrawal, not a contribution.
  const isWithdrawal =
    routedQuestion.previous?.topic === 'retirement_income' &&
    routedQuestion.amounts.length > 0 &&
    inputs.spendingBasis !== null;
  const statesPension = classifyAmounts(routedQuestion).some(({ role }) => role === 'pension');
  const question: RoutedQuestion =
    isWithdrawal || (statesPension && inputs.goal.goal === 'retirement')
      ? { ...routedQuestion, topic: 'retirement_income' }
      : routedQuestion;
  const finding = selectFinding(question, inputs, investor);
  const { goal, projection, baseline, isHypothetical } = finding;
  const subject = inputs.isAboutAllMoney ? 'Your money' : GOAL_TITLES[goal.goal];
  return {
    text: describeFinding(finding, question, inputs, investor),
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

function describeFinding(
  { headline, advice, projection, isHypothetical }: Finding,
  question: RoutedQuestion,
  inputs: ProjectionInputs,
  investor: Investor,
): string {
  const topic = isHypothetical && question.topic !== 'assumptions' ? null : question.topic;
  if (topic === 'assumptions') return explainProjection(question, projection, investor);
  if (topic === 'retirement_income')
    return explainRetirementIncome(question, projection, inputs, investor);
  const isAboutAllGoals = topic === 'on_track' && Object.keys(inputs.overrides).length === 0;
  return joinParagraphs(
    [
      `**${joinSentences(headline, isAboutAllGoals && describeOtherGoals(projection, investor))}**`,
      describeRange(projection, investor),
      describeDelay(projection),
      advice,
    ],
    [
      (topic === 'retirement_age' || inputs.spendingBasis !== null) &&
        describeRetirementIncome(projection, inputs, investor),
      PAUSE_PATTERN.test(question.text) &&
        'This shows stopping for good, so a pause would cost less.',
      ...describeProjectionCaveats(inputs, investor),
    ],
  );
}

function selectFinding(
  question: RoutedQuestion,
  inputs: ProjectionInputs,
  investor: Investor,
): Finding {
  const { topic } = question;
  const { goal, overrides } = inputs;
  if (goal.assets.isZero() && goal.monthlyContribution.isZero())
    return findStartingPoint(goal, investor);
  const projection = projectGoal(goal, investor);
  const advice = describeImprovement(projection, investor);
  const asksForDate =
    topic === 'time_to_goal' || (topic !== 'retirement_income' && WHEN_PATTERN.test(question.text));
  if (goal.targetAmount && asksForDate) {
    const headline = `At this pace, ${formatExactUsd(goal.targetAmount)} is likely more than ${MAX_HORIZON_YEARS} years away.`;
    return (
      findEarliestDate(inputs, goal.targetAmount, investor) ?? {
        headline,
        advice,
        goal,
        projection,
      }
    );
  }
  if (goal.targetAmount && topic === 'required_contribution') {
    return { headline: describeRequiredContribution(projection), goal, projection };
  }
  const isFundingChanged =
    overrides.lumpSum !== undefined ||
    !goal.monthlyContribution.eq(inputs.baseline.monthlyContribution);
  if (
    isFundingChanged &&
    (topic === 'contribution_change' || (question.previous && question.amounts.length > 0))
  ) {
    const baseline = projectGoal(inputs.baseline, investor);
    return { headline: describeChange(projection, baseline), advice, goal, projection, baseline };
  }
  const isFeasibilityQuestion = listQuestionChain(question)
    .slice(0, 2)
    .some(({ text }) => FEASIBILITY_PATTERN.test(text));
  return { headline: describeStatus(projection, isFeasibilityQuestion), advice, goal, projection };
}

/** With nothing saved or added, the useful answer is what a contribution would do. */
function findStartingPoint(unfundedGoal: FundedGoal, investor: Investor): Finding {
  const contribution =
    projectGoal(unfundedGoal, investor).required_contribution ?? EXAMPLE_CONTRIBUTION;
  const goal = { ...unfundedGoal, monthlyContribution: new Decimal(contribution) };
  const projection = projectGoal(goal, investor);
  return {
    headline: goal.targetAmount
      ? describeRequiredContribution(projection)
      : describeExample(projection),
    advice: 'I see no money going to this goal yet, so tell me what you can add each month.',
    isHypothetical: true,
    goal,
    projection,
  };
}

/** Null when the target probability is out of reach within the longest horizon. */
function findEarliestDate(
  inputs: ProjectionInputs,
  targetAmount: Decimal,
  investor: Investor,
): Finding | null {
  const { spendingBasis } = inputs;
  const age = getAge(investor);
  // An earlier retirement lasts longer, so a target that is estimated from spending grows.
  const getTargetAmount = (horizonYears: number): Decimal =>
    spendingBasis && age !== null
      ? estimateRetirementTarget(spendingBasis, getWithdrawalRule(age + horizonYears))
      : targetAmount;
  const [medianYears, likelyYears] = findEarliestHorizons(
    inputs.goal,
    investor,
    [MEDIAN_PROBABILITY_PCT, TARGET_PROBABILITY_PCT],
    getTargetAmount,
  );
  if (!medianYears || !likelyYears) return null;

  const goal = {
    ...inputs.goal,
    horizonYears: likelyYears,
    targetAmount: getTargetAmount(likelyYears),
  };
  const target = formatExactUsd(goal.targetAmount);
  const describeDate = (horizonYears: number): string =>
    `${investor.currentYear + horizonYears}${age === null ? '' : `, at ${age + horizonYears}`}`;
  return {
    headline: goal.assets.gte(goal.targetAmount)
      ? `You already have ${target}.`
      : `Plan on ${describeDate(likelyYears)}: by then your chance of having ${target} passes ${TARGET_PROBABILITY_PCT}%.`,
    advice:
      medianYears < likelyYears &&
      `With typical markets you would get there in ${describeDate(medianYears)}.`,
    goal,
    projection: projectGoal(goal, investor),
  };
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
