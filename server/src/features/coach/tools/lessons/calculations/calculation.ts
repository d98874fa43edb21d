import {
  type CalculatorId,
  type CalculatorInputs,
  calculatorInputsSchema,
} from '@keelson/core/api/calculators';
import type { AmountBarsCard, CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import type { Investor } from '@keelson/core/planning/investor';

import type { Topic } from '../../../understanding/topics';
import type { InvestorDataKind } from '../investorSource';
import { getPortfolioValue } from '../personal-notes/portfolioNotes';
import type { Outcomes } from './compareOutcomes';
import type { InputCadences, InputName, Inputs, InputSlot } from './reading/inputs';
import type { TypedNumber } from './reading/typedNumbers';

export type CalculationTopic = Exclude<Topic<'calculation'>, 'breakdown'>;

export type CalculationRequest = {
  /** The inputs of the whole thread. A later message overrides an earlier one. */
  inputs: Inputs;
  /** The inputs of the latest message alone. */
  latestInputs: Inputs;
  cadences: InputCadences;
  /** The messages that this solver has answered in a row, oldest first, in lower case. */
  texts: string[];
  /** The last of `texts`. It selects the result to lead with. */
  latestText: string;
  investor: Investor | null;
  currentYear: number;
  /** Whether the money earns bank or Treasury interest, so that a stock return would mislead. */
  isAboutCash: boolean;
  /** Returns `value`, and adds `description` to the answer's "I assumed …" sentence. */
  assumeValue: (value: number, description: string, dataKind?: InvestorDataKind) => number;
};

export type Calculation = {
  answer: string;
  /** The parts of the result, such as deposits and growth. */
  reason: string;
  /** What the result leaves out. A follow-up does not repeat it. */
  caveat?: string;
  /** How the result was reached, with a bold first sentence. A calculator card has a default. */
  working?: string;
  card: CalculatorCard | AmountBarsCard;
  lessonSlug: string;
  /** Follow-up questions that change one input. */
  variations: string[];
  /** Every figure of the solution, whether typed, assumed or computed. */
  facts: Inputs;
  /** The results that are compared with those of the answer before. */
  outcomes?: Outcomes;
  /** The inputs that this solution computes or ignores, which later messages do not keep. */
  discardedInputs?: readonly InputName[];
};

export type Solver = {
  slots: readonly InputSlot[];
  /** A short follow-up leaves another solver for this one only when its text matches. */
  cue: RegExp;
  /** Follow-up topics that modify this calculation instead of starting another. */
  absorbedTopics?: readonly CalculationTopic[];
  /** Rewrites numbers whose meaning depends on one another or on the thread's `texts`, before they are assigned. */
  rewriteNumbers?: (numbers: TypedNumber[], texts: string[]) => TypedNumber[];
  /** Reads inputs that `text` states without a number. An undefined value clears an earlier one. */
  readWording?: (text: string, earlierInputs: Inputs) => Inputs;
  /** Selects this solver's inputs from the `facts` of a different solver. */
  carryFacts?: (facts: Inputs, text: string) => Inputs;
  solve: (request: CalculationRequest) => Calculation;
};

export const EXAMPLE_AMOUNT = 10_000;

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
