import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { compact, uniq } from 'es-toolkit';

import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import { createTextResult } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import {
  type Calculation,
  type CalculationRequest,
  InvalidInputError,
} from './calculations/calculation';
import { compareWithPreviousResult } from './calculations/previousResult';
import { selectSolver } from './calculations/selectSolver';
import { listContinuedQuestions } from './calculations/typedFigures';
import { type InvestorDataKind, loadInvestorSource } from './investorSource';
import { createLessonCard } from './lessonReferences';
import { createLessonQuestion } from './teaching/lessonResult';

type Assumption = { description: string; dataKind?: InvestorDataKind };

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
  const questions = listContinuedQuestions({
    ...question,
    previous: findPrevious(question, context),
  });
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
    const calculation = selectSolver(question.topic, request.text)(request);
    const isComparable = questions.length > 1 && !calculation.hasComparison;
    const comparison = isComparable && compareWithPreviousResult(calculation, context.history);
    const reason = joinSentences(comparison, calculation.reason);
    return await createCalculationResult({ ...calculation, reason }, assumptions, context);
  } catch (error) {
    if (!(error instanceof InvalidInputError)) throw error;
    const text = `**I can't work that out with those figures.** ${error.message}.`;
    return createTextResult(text, EXAMPLE_QUESTIONS);
  }
}

/** A question with no figures of its own, such as "how long to double?", continues a calculation. */
function findPrevious(question: RoutedQuestion, { history }: ToolContext): RoutedQuestion | null {
  const latestQuestion = history.at(-1)?.question;
  const hasFigures = question.amounts.length + question.rates.length > 0;
  return !hasFigures && latestQuestion?.intent === 'calculation'
    ? latestQuestion
    : question.previous;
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
      ? `\n\nI assumed ${joinList(descriptions)}. You can tell me other figures.`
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
