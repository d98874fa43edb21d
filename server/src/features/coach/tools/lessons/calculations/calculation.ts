import {
  type CalculatorId,
  type CalculatorInputs,
  calculatorInputsSchema,
} from '@keelson/core/api/calculators';
import type { AmountBarsCard, CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import type { Investor } from '@keelson/core/planning/investor';

import type { RoutedQuestion } from '../../../understanding/question';
import type { InvestorDataKind } from '../investorSource';
import { getPortfolioValue } from '../personal-notes/portfolioNotes';
import type { SecurityYield } from './securityYield';

export type CalculationRequest = {
  /** The question and those that it continues, oldest first. */
  questions: RoutedQuestion[];
  /** The text of `questions`, in lower case. */
  text: string;
  /** The text of the last question alone, in lower case. It selects the result to lead with. */
  latestText: string;
  investor: Investor | null;
  currentYear: number;
  securityYield: SecurityYield | null;
  /** Whether the money earns bank or Treasury interest, so that a stock return would mislead. */
  isAboutCash: boolean;
  /** Returns `value`, and adds `description` to the answer's "I assumed …" sentence. */
  assumeValue: (value: number, description: string, dataKind?: InvestorDataKind) => number;
};

export type Calculation = {
  answer: string;
  reason: string;
  card: CalculatorCard | AmountBarsCard;
  lessonSlug: string;
  /** Whether the text already compares two scenarios. */
  hasComparison?: boolean;
  /** Whether the solver read its figures from `text` rather than from the parsed mentions. */
  isParsedFromText?: boolean;
  /** Follow-up questions that change one input. */
  variations: string[];
};

export type Solver = (request: CalculationRequest) => Calculation;

export const EXAMPLE_AMOUNT = 10_000;
const ASSUMED_RETIREMENT_AGE = 65;

/** `message` is shown to the user. */
export class InvalidInputError extends Error {}

/** Adds the calculator's defaults. Throws `InvalidInputError` for an input out of range. */
export function validateInputs(
  calculator: CalculatorId,
  inputs: Partial<CalculatorInputs>,
): CalculatorInputs {
  const { data, error } = calculatorInputsSchema.safeParse(
    resolveCalculatorInputs(calculator, inputs),
  );
  if (error) throw new InvalidInputError(error.issues[0]?.message);
  return data;
}

export function assumeExampleAmount(request: CalculationRequest, amount = EXAMPLE_AMOUNT): number {
  return request.assumeValue(amount, `${formatAmount(amount)} as an example`);
}

/** The value of the user's portfolio, or an example when there is none. */
export function assumeInvestedAmount(request: CalculationRequest, exampleAmount?: number): number {
  const portfolioValue = request.investor ? getPortfolioValue(request.investor) : 0;
  return portfolioValue > 0
    ? request.assumeValue(portfolioValue, "your portfolio's value today", 'portfolio')
    : assumeExampleAmount(request, exampleAmount);
}

/** The latest time span, typed as a duration, ages or calendar years. */
export function findTypedYears(request: CalculationRequest): number | undefined {
  const years = request.questions
    .map((_question, index) => findSpanYears(request.questions.slice(0, index + 1), request))
    .findLast((spanYears) => spanYears !== undefined);
  if (years !== undefined) return years;
  const age = request.questions.flatMap(({ ages }) => ages)[0]?.age;
  if (age === undefined || age >= ASSUMED_RETIREMENT_AGE || !request.text.includes('retire')) {
    return undefined;
  }
  return request.assumeValue(
    ASSUMED_RETIREMENT_AGE - age,
    `retirement at ${ASSUMED_RETIREMENT_AGE}`,
  );
}

/** The span that the last of `questions` states. An earlier question may give the current age. */
function findSpanYears(
  questions: readonly RoutedQuestion[],
  { investor, currentYear }: CalculationRequest,
): number | undefined {
  const { durations = [], calendarYears = [], ages = [] } = questions.at(-1) ?? {};
  if (durations[0]) return durations[0].monthCount / MONTHS_PER_YEAR;

  const [firstYear, secondYear = currentYear] = calendarYears;
  if (firstYear !== undefined) return Math.max(Math.abs(firstYear - secondYear), 1);

  if (ages.length === 0) return undefined;
  const endAge = Math.max(...ages.map(({ age }) => age));
  const youngestAge = Math.min(
    ...questions.flatMap((question) => question.ages.map(({ age }) => age)),
  );
  if (youngestAge < endAge) return endAge - youngestAge;
  const birthYear = investor?.situation.birth_year;
  const isEndAge = ages.some(({ precedingText }) =>
    /\b(by|until|till|at|when|turn)\b(?: \S+){0,3}$/.test(precedingText),
  );
  const remainingYears = birthYear && isEndAge ? birthYear + endAge - currentYear : 0;
  return remainingYears > 0 ? remainingYears : undefined;
}
