import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { formatExactPct } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { compact, difference, partition, uniq } from 'es-toolkit';

import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import { createTextResult } from '../commonResults';
import { answerValuation } from '../filings/answerValuation';
import { answerQuote } from '../market/answerQuote';
import type { ToolContext, ToolResult } from '../tool';
import { type Calculation, InvalidInputError } from './calculations/calculation';
import { type CalculationStep, isSolvable, solveThread } from './calculations/calculationThread';
import { compareOutcomes } from './calculations/compareOutcomes';
import { asksAboutResult, describeBreakdown } from './calculations/describeBreakdown';
import type { TypedNumber } from './calculations/reading/typedNumbers';
import { loadInvestorSource } from './investorSource';
import { createLessonCard } from './lessonReferences';
import { createLessonQuestion } from './teaching/lessonResult';

const CALCULATION_SOURCE = {
  title: 'Calculated from the figures in this answer',
  as_of: null,
  url: null,
};

const EXAMPLE_QUESTIONS: SuggestedQuestion[] = [
  { text: 'What does $200 a month at 7% become in 30 years?', intent: 'calculation' },
  { text: 'What is my gain if I bought at $42 and sold at $57?', intent: 'calculation' },
];

const PAST_INVESTMENT_PATTERN =
  /\b(?:ago|since|had|bought|invested|last year)\b|\bput\b.*\bin 20\d\d\b/i;

export async function answerCalculation(
  question: RoutedQuestion<'calculation'>,
  context: ToolContext,
): Promise<ToolResult> {
  if (isAboutPastInvestment(question))
    return answerQuote({ ...question, intent: 'quote', topic: 'performance' }, context);
  // After a valuation, "how did you get that?" asks for the valuation's method.
  const lastQuestion = context.history.at(-1)?.question;
  if (question.topic === 'breakdown' && lastQuestion?.topic === 'intrinsic_value') {
    return answerValuation(
      {
        ...question,
        intent: 'valuation',
        topic: 'intrinsic_value',
        symbols: lastQuestion.symbols,
        previous: lastQuestion,
      },
      context,
    );
  }

  const step = await solveThread(question, context);
  if (!step) {
    return createTextResult(
      '**Give me the figures and I’ll show the math.** An amount, a rate and a time are usually enough.',
      EXAMPLE_QUESTIONS,
    );
  }
  const { result } = step;
  if (result instanceof InvalidInputError)
    return createTextResult(`**I can't work that one out.** ${result.message}.`, EXAMPLE_QUESTIONS);

  const isUnchanged =
    result.answer === getCalculation(step.previous?.result)?.answer && question.rates.length === 0;
  const text =
    isSolvable(question) && !(isUnchanged && asksAboutResult(question.text))
      ? describeResult(result, step, question.symbols)
      : describeBreakdown(question.text, {
          calculation: result,
          comparison: describeComparison(result, step),
          assumptions: listAssumptions(step),
        });
  return createCalculationResult(text, result, step, context);
}

/** "$1,000 in NVDA 5 years ago" needs the security's actual return, not an assumed one. */
function isAboutPastInvestment({
  symbols,
  proxySymbols,
  lookback,
  amounts,
  rates,
  text,
}: RoutedQuestion): boolean {
  const hasOneLumpSum =
    amounts.length === 1 && amounts[0]?.cadence === 'once' && rates.length === 0;
  const namesSecurity = symbols.length + proxySymbols.length > 0;
  return namesSecurity && hasOneLumpSum && lookback !== null && PAST_INVESTMENT_PATTERN.test(text);
}

function getCalculation(
  result: Calculation | InvalidInputError | undefined,
): Calculation | undefined {
  return result instanceof InvalidInputError ? undefined : result;
}

/** A follow-up leaves out the caveat and the assumptions that the answer before it stated. */
function describeResult(
  calculation: Calculation,
  step: CalculationStep,
  [symbol]: string[],
): string {
  const { answer, reason, caveat } = calculation;
  const alternative = getCalculation(step.alternative);
  const comparison = describeComparison(calculation, step);
  const isCaveatNew = caveat !== getCalculation(step.previous?.result)?.caveat;
  const details = alternative
    ? comparison
    : joinSentences(comparison, reason, isCaveatNew && caveat);
  const [backgroundNumbers, unexplainedNumbers] = partition(
    step.listUnusedNumbers(),
    ({ role }) => role !== undefined,
  );
  const newAssumptions = difference(listAssumptions(step), listAssumptions(step.previous));
  return compact([
    // An unexplained number usually means that the question was misread, so the result is not the lead.
    unexplainedNumbers.length > 0
      ? `**I'm not sure where to put your ${describeNumbers(unexplainedNumbers)}.** Here is the rest: ${answer} If that isn't what you meant, ask again with a word for each figure.`
      : joinSentences(
          `**${joinSentences(answer, alternative?.answer)}**`,
          details,
          backgroundNumbers.length > 0 && `I left out your ${describeNumbers(backgroundNumbers)}.`,
        ),
    newAssumptions.length > 0 &&
      joinSentences(
        `I assumed ${joinList(newAssumptions)}.`,
        symbol && !step.marketInputs && `That is not a forecast for ${symbol}.`,
        step.marketInputs?.warning ?? 'You can tell me other figures.',
      ),
  ]).join('\n\n');
}

/** `$5,000 of income and 3%` */
function describeNumbers(numbers: TypedNumber[]): string {
  return joinList(
    numbers.map(({ unit, value, role }) => {
      if (unit === 'pct') return formatExactPct(value);
      return role ? `${formatAmount(value)} of ${role}` : formatAmount(value);
    }),
  );
}

/** Compares the two cases of "A vs B" with each other, and a follow-up with the answer before. */
function describeComparison(
  { outcomes }: Calculation,
  { alternative, previous, state }: CalculationStep,
): string {
  if (alternative) {
    const change = compareOutcomes(getCalculation(alternative)?.outcomes, outcomes);
    return change && `The second means ${change}.`;
  }
  if (previous?.state.solver !== state.solver) return '';
  const change = compareOutcomes(outcomes, getCalculation(previous.result)?.outcomes);
  return change && `That is ${change} than before.`;
}

function listAssumptions(step: CalculationStep | null): string[] {
  return uniq(
    compact([step?.marketInputs, ...(step?.assumptions ?? [])]).map(
      ({ description }) => description,
    ),
  );
}

async function createCalculationResult(
  text: string,
  { card, lessonSlug, variations }: Calculation,
  { assumptions, marketInputs }: CalculationStep,
  context: ToolContext,
): Promise<ToolResult> {
  const lesson = context.lessons.getLesson(lessonSlug);
  const dataKinds = uniq(compact(assumptions.map(({ dataKind }) => dataKind)));
  const investorSources = await Promise.all(
    dataKinds.map((dataKind) => loadInvestorSource(dataKind, context)),
  );
  return {
    text,
    figures: [],
    cards: [card, createLessonCard(lesson)],
    sources: compact([CALCULATION_SOURCE, ...investorSources, marketInputs?.source]),
    followUps: [
      ...variations.map((variation): SuggestedQuestion => ({
        text: variation,
        intent: 'calculation',
      })),
      ...lesson.questions
        .slice(0, variations.length > 0 ? 1 : 2)
        .map(({ question }) => createLessonQuestion(question)),
    ],
  };
}
