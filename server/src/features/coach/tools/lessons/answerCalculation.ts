import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { compact, uniq } from 'es-toolkit';

import { countWords } from '../../../lessons/lessonFile';
import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import { createTextResult } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { splitAlternatives } from './calculations/alternatives';
import { type Calculation, InvalidInputError } from './calculations/calculation';
import { compareOutcomes } from './calculations/compareOutcomes';
import { loadSecurityYield } from './calculations/securityYield';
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

/** "With a 1% fee?" is too short to stand alone, although nothing in it refers back. */
const MAX_FRAGMENT_WORD_COUNT = 5;

export async function answerCalculation(
  routedQuestion: RoutedQuestion<'calculation'>,
  context: ToolContext,
): Promise<ToolResult> {
  const question = { ...routedQuestion, previous: findPrevious(routedQuestion, context) };
  const securityYield = await loadSecurityYield(question, context);
  const assumptions: Assumption[] = [];

  function solveQuestion(alternative: RoutedQuestion<'calculation'>): Calculation {
    const questions = listContinuedQuestions(alternative);
    const text = questions
      .map((continuedQuestion) => continuedQuestion.text.toLowerCase())
      .join(' ');
    return selectSolver(
      alternative.topic,
      text,
    )({
      questions,
      text,
      investor: context.investor,
      currentYear: context.now.getUTCFullYear(),
      securityYield,
      assumeValue(value, description, dataKind) {
        assumptions.push({ description, dataKind });
        return value;
      },
    });
  }

  try {
    const calculation = solveWithComparison(question, solveQuestion, context);
    const result = await createCalculationResult(calculation, assumptions, context);
    return { ...result, sources: compact([...result.sources, securityYield?.source]) };
  } catch (error) {
    if (!(error instanceof InvalidInputError)) throw error;
    return createTextResult(`**I can't work that one out.** ${error.message}.`, EXAMPLE_QUESTIONS);
  }
}

function findPrevious(question: RoutedQuestion, { history }: ToolContext): RoutedQuestion | null {
  const latestQuestion = history.at(-1)?.question;
  const isFragment =
    question.amounts.length === 0 && countWords(question.text) <= MAX_FRAGMENT_WORD_COUNT;
  return isFragment && latestQuestion?.intent === 'calculation'
    ? latestQuestion
    : question.previous;
}

/** Compares the two figures of "A vs B" with each other, and a follow-up with the answer before. */
function solveWithComparison(
  question: RoutedQuestion<'calculation'>,
  solveQuestion: (question: RoutedQuestion<'calculation'>) => Calculation,
  { history }: ToolContext,
): Calculation {
  const [firstQuestion, secondQuestion] = splitAlternatives(question);
  const first = solveQuestion(firstQuestion);
  if (secondQuestion) {
    const second = solveQuestion(secondQuestion);
    const difference = compareOutcomes(second.card, first.card);
    return {
      ...first,
      answer: `${first.answer} ${second.answer}`,
      reason: difference ? `The second means ${difference}.` : 'The card below shows the first.',
      variations: first.variations.slice(-1),
    };
  }
  const previousCard = history.at(-1)?.cards.find((card) => card.type === 'calculator');
  const difference =
    question.previous && !first.hasComparison && compareOutcomes(first.card, previousCard);
  return {
    ...first,
    reason: joinSentences(difference && `That is ${difference} than before.`, first.reason),
  };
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
