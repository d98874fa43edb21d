import type { CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { calculatePercentageOf } from '@keelson/core/math/percent';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { minBy, without } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { getMentionPhrase } from '../../planning/mentions/amountRoles';
import { measureLogDistance, SALARY_CUE } from './typedFigures';

type Question = RoutedQuestion<'calculation'>;

/** A larger number is neither a rate nor a count of years. */
const MAX_AMBIGUOUS_NUMBER = 100;
const MONEY_PATTERN = /\$|\b(?:dollars?|bucks|pay|add|save|put|extra|down)\b/i;
const RATE_PATTERN = /\b(?:rate|apr|return|interest|fee)\b/i;
const SAVINGS_RATE_CUE =
  /\b(?:sav(?:e|ing)|invest(?:ing)?|contribut\w+|put(?:ting)?(?: in| away)?) #|# of (?:\S+ )?(?:salary|income|pay)/;

const EMPTY_CONTEXT = { precedingText: '', followingText: '' };

const RATE_INPUT_NAMES = {
  compound_growth: 'return_pct',
  savings_target: 'return_pct',
  debt_payoff: 'apr_pct',
  loan_payment: 'apr_pct',
  fee_drag: 'fee_pct',
  inflation: 'inflation_pct',
  safe_withdrawal: 'withdrawal_pct',
} as const;

/** Gives the number in "make it 30" the unit of the `previousCard` input nearest in magnitude. */
export function resolveUnitlessNumber(question: Question, previousCard: CalculatorCard): Question {
  const value = findUnitlessNumber(question);
  if (value === null) return question;

  const interpretAsDuration = (monthCount: number): Question => ({
    ...question,
    amounts: [],
    durations: [{ ...EMPTY_CONTEXT, monthCount }],
  });
  const { calculator, inputs } = previousCard;
  if (calculator === 'emergency_fund')
    return value <= 2 * MONTHS_PER_YEAR ? interpretAsDuration(value) : question;

  const rateQuestion = { ...question, amounts: [], rates: [{ ...EMPTY_CONTEXT, valuePct: value }] };
  if (RATE_PATTERN.test(question.text)) return rateQuestion;
  const interpretations: [number | undefined, Question][] = [
    [inputs.monthly_amount, question],
    [inputs.amount, question],
    [inputs.years, interpretAsDuration(value * MONTHS_PER_YEAR)],
    [inputs[RATE_INPUT_NAMES[calculator]], rateQuestion],
  ];
  const nearest = minBy(interpretations, ([inputValue]) =>
    inputValue ? measureLogDistance(inputValue, value) : Infinity,
  );
  return nearest?.[1] ?? question;
}

/** The parser reads a number without a unit as an amount, or omits it when it is small. */
function findUnitlessNumber({
  text,
  amounts,
  rates,
  durations,
  ages,
  shareCounts,
}: Question): number | null {
  const value = Number(/^\D*?(\d*\.?\d+)\D*$/.exec(text)?.[1]);
  const hasUnit =
    [...rates, ...durations, ...ages, ...shareCounts].length > 0 ||
    amounts.some((amount) => amount.cadence !== 'once' || amount.value !== value) ||
    MONEY_PATTERN.test(text);
  return value <= MAX_AMBIGUOUS_NUMBER && !hasUnit ? value : null;
}

/** Replaces the salary and the rate in "I make 80k and save 15%" with the yearly contribution. */
export function resolveSavingsRate(question: Question): Question {
  const { amounts, rates, text } = question;
  const salary = amounts.find((amount) => SALARY_CUE.test(getMentionPhrase(amount)));
  const savingsRate = rates.find((rate) => SAVINGS_RATE_CUE.test(getMentionPhrase(rate)));
  const isProjection =
    question.durations.length + question.ages.length > 0 || /how long/i.test(text);
  if (!salary || !savingsRate || !isProjection) return question;
  const contribution = {
    value: calculatePercentageOf(savingsRate.valuePct, salary.value),
    cadence: salary.cadence === 'once' ? 'yearly' : salary.cadence,
    precedingText: 'contribute',
    followingText: '',
  } as const;
  return {
    ...question,
    amounts: [...without(amounts, salary), contribution],
    rates: without(rates, savingsRate),
  };
}
