import { joinList } from '@keelson/core/formatting/text';
import { compact, uniq } from 'es-toolkit';

import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import type { ToolContext, ToolResult } from '../tool';
import {
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
  type Solver,
} from './calculations/calculation';
import { solveFeeDrag, solveInflation } from './calculations/solveCosts';
import { solveDebt } from './calculations/solveDebt';
import { solveDividendIncome } from './calculations/solveDividendIncome';
import { solveEmergencyFund } from './calculations/solveEmergencyFund';
import { solveDoublingTime, solveGrowth } from './calculations/solveGrowth';
import { solveBreakEven, solvePercentageGain } from './calculations/solveReturns';
import { solveSavingsTarget } from './calculations/solveSavingsTarget';
import { solveWithdrawal } from './calculations/solveWithdrawal';
import { listContinuedQuestions } from './calculations/typedFigures';
import { type InvestorDataKind, loadInvestorSource } from './investorSource';
import { createLessonCard } from './lessonReferences';
import { createLessonQuestion } from './teaching/lessonResult';

type Assumption = { description: string; dataKind?: InvestorDataKind };

const SOLVERS: Record<Topic<'calculation'>, Solver> = {
  compound_growth: solveGrowth,
  savings_target: solveSavingsTarget,
  debt_payoff: solveDebt,
  loan_payment: solveDebt,
  fee_drag: solveFeeDrag,
  inflation: solveInflation,
  emergency_fund: solveEmergencyFund,
  safe_withdrawal: solveWithdrawal,
  dividend_income: solveDividendIncome,
  percentage_gain: solvePercentageGain,
  break_even: solveBreakEven,
  doubling_time: solveDoublingTime,
};

const CALCULATION_SOURCE = {
  title: 'Calculated from the figures in this answer',
  as_of: null,
  url: null,
};

const EXAMPLE_QUESTIONS: SuggestedQuestion[] = [
  { text: 'What does $200 a month at 7% become in 30 years?', intent: 'calculation' },
  { text: 'What is my gain if I bought at $42 and sold at $57?', intent: 'calculation' },
];

export async function answerCalculation(
  question: RoutedQuestion<'calculation'>,
  context: ToolContext,
): Promise<ToolResult> {
  const questions = listContinuedQuestions(question);
  const assumptions: Assumption[] = [];
  const request: CalculationRequest = {
    questions,
    text: questions.map(({ text }) => text.toLowerCase()).join(' '),
    investor: context.investor,
    currentYear: context.now.getUTCFullYear(),
    assumeValue(value, description, dataKind) {
      assumptions.push({ description, dataKind });
      return value;
    },
  };
  try {
    return await createCalculationResult(SOLVERS[question.topic](request), assumptions, context);
  } catch (error) {
    if (!(error instanceof InvalidInputError)) throw error;
    const text = `**I can't work that out with those figures.** ${error.message}.`;
    return { text, figures: [], cards: [], sources: [], followUps: EXAMPLE_QUESTIONS };
  }
}

async function createCalculationResult(
  { answer, reason, card, lessonSlug, variations }: Calculation,
  assumptions: readonly Assumption[],
  context: ToolContext,
): Promise<ToolResult> {
  const lesson = context.lessons.getLesson(lessonSlug);
  const descriptions = uniq(assumptions.map(({ description }) => description));
  const assumptionNote =
    descriptions.length > 0
      ? `\n\nI assumed ${joinList(descriptions)}. Tell me if yours is different.`
      : '';
  const dataKinds = uniq(compact(assumptions.map(({ dataKind }) => dataKind)));
  const investorSources = await Promise.all(
    dataKinds.map((dataKind) => loadInvestorSource(dataKind, context)),
  );
  return {
    text: `**${answer}** ${reason}${assumptionNote}`,
    figures: [],
    cards: [card, createLessonCard(lesson)],
    sources: [CALCULATION_SOURCE, ...investorSources],
    followUps: [
      ...variations.map((text): SuggestedQuestion => ({ text, intent: 'calculation' })),
      ...lesson.questions.slice(0, 1).map(({ question }) => createLessonQuestion(question)),
    ],
  };
}
