import { isEqual, omit } from 'es-toolkit';

import type { ToolContext } from '../../tool';
import type { InvestorDataKind } from '../investorSource';
import { type Calculation, InvalidInputError, type Solver } from './calculation';
import { splitAlternatives } from './reading/alternatives';
import { assignNumbers } from './reading/assignNumbers';
import { deriveWeeklyPay } from './reading/derivedAmounts';
import { type InputCadences, type Inputs, SALARY_SLOT } from './reading/inputs';
import { readScaledInput } from './reading/scaledInput';
import { resolveYears } from './reading/timeInputs';
import { readTypedNumbers, type TypedNumber } from './reading/typedNumbers';
import { feeDragSolver } from './solvers/feeDragSolver';

type Assumption = { description: string; dataKind?: InvestorDataKind };

/** What a calculation knows before or after one of its messages. */
export type CalculationState = {
  solver: Solver;
  /** The inputs that were typed, or carried over from another answer. */
  inputs: Inputs;
  /** `inputs` with the assumed and computed figures, any of which a bare number can replace. */
  facts: Inputs;
  cadences: InputCadences;
  texts: string[];
  isAboutCash: boolean;
};

type Solution = {
  state: CalculationState;
  result: Calculation | InvalidInputError;
  assumptions: Assumption[];
};

export type SolvedMessage = Solution & {
  /** The second case of "A vs B". */
  alternative?: Calculation | InvalidInputError;
  /** The amounts and rates of the message that do not affect `result`. */
  listUnusedNumbers: () => TypedNumber[];
};

type SolverContext = Pick<ToolContext, 'investor' | 'now'>;

/** Applies lower-case `text` to `state` and solves the calculation. */
export function solveMessage(
  text: string,
  state: CalculationState,
  context: SolverContext,
): SolvedMessage {
  const { solver } = state;
  const messageNumbers = readTypedNumbers(text, context.now);
  const needsMonthlyPay = solver.slots.includes(SALARY_SLOT);
  const typedNumbers = needsMonthlyPay ? deriveWeeklyPay(messageNumbers) : messageNumbers;
  // The fee calculation compares two rates by itself.
  const [numbers, alternativeNumbers] =
    solver === feeDragSolver
      ? [typedNumbers]
      : splitAlternatives(
          solver.rewriteNumbers?.(typedNumbers, [...state.texts, text]) ?? typedNumbers,
        );
  const solveWith = (variant: TypedNumber[]): Solution =>
    solveNumbers(variant, text, state, context);
  const solution = solveWith(numbers);

  function isUnused(number: TypedNumber, index: number): boolean {
    const isAmountOrRate = number.isUnitStated
      ? number.unit === 'usd' || number.unit === 'pct'
      : number.value >= 100;
    if (!isAmountOrRate || solver.slots.length === 0) return false;
    const changed = solveWith(numbers.with(index, { ...number, value: number.value * 1.5 + 1 }));
    // Beside another amount, a salary is often background.
    const isSalary =
      !number.role &&
      numbers.some((other) => other !== number && other.value >= 100) &&
      changed.state.inputs.monthlySalary !== solution.state.inputs.monthlySalary;
    return (
      !isSalary && isEqual({ ...changed.result, facts: null }, { ...solution.result, facts: null })
    );
  }

  return {
    ...solution,
    alternative: alternativeNumbers && solveWith(alternativeNumbers).result,
    listUnusedNumbers: () => numbers.filter(isUnused),
  };
}

function solveNumbers(
  numbers: TypedNumber[],
  text: string,
  earlier: CalculationState,
  { investor, now }: SolverContext,
): Solution {
  const { solver } = earlier;
  const currentYear = now.getUTCFullYear();
  const birthYear = investor?.situation.birth_year;
  const wordedInputs = {
    ...readScaledInput(text, earlier.inputs, earlier.facts),
    ...solver.readWording?.(text, earlier.inputs),
  };
  const typed = assignNumbers(numbers, solver.slots, {
    inputs: { ...earlier.facts, ...wordedInputs },
    cadences: earlier.cadences,
  });
  const years = resolveYears(
    { ...wordedInputs, ...typed.inputs },
    earlier.facts,
    birthYear ? currentYear - birthYear : undefined,
  );
  const latestInputs: Inputs = {
    ...wordedInputs,
    ...omit(typed.inputs, ['addedYears', 'removedYears']),
    ...(years !== undefined && { years }),
  };
  const state: CalculationState = {
    ...earlier,
    inputs: { ...earlier.inputs, ...latestInputs },
    cadences: { ...earlier.cadences, ...typed.cadences },
    texts: [...earlier.texts, text],
  };

  const assumptions: Assumption[] = typed.interpretations.map((description) => ({ description }));
  try {
    const result = solver.solve({
      ...state,
      latestInputs,
      latestText: text,
      investor,
      currentYear,
      assumeValue(value, description, dataKind) {
        assumptions.push({ description, dataKind });
        return value;
      },
    });
    const inputs = omit(state.inputs, result.discardedInputs ?? []);
    return { state: { ...state, inputs, facts: result.facts }, result, assumptions };
  } catch (error) {
    if (!(error instanceof InvalidInputError)) throw error;
    return { state, result: error, assumptions };
  }
}
