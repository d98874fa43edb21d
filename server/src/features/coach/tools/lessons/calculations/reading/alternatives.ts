import type { TypedNumber } from './typedNumbers';

/** Splits "15 vs 30 years on 300k" into the numbers of each case. Other numbers are one case. */
export function splitAlternatives(numbers: TypedNumber[]): [TypedNumber[], TypedNumber[]?] {
  const index = numbers.findIndex(({ isAlternative }) => isAlternative);
  const [first, second] = [numbers[index - 1], numbers[index]];
  const haveDifferentUnits =
    first?.isUnitStated && second?.isUnitStated && first.unit !== second.unit;
  if (!first || !second || haveDifferentUnits) return [numbers];

  // Either number may carry the unit and the cadence of both: "200 vs 300 a month".
  const { unit, isUnitStated } = second.isUnitStated ? second : first;
  const common = {
    ...first,
    unit,
    isUnitStated,
    phrase: `${first.phrase.split('#')[0]}#${second.phrase.split('#')[1]}`,
  };
  const createCase = (number: TypedNumber, other: TypedNumber): TypedNumber[] =>
    numbers.toSpliced(index - 1, 2, {
      ...common,
      value: number.value,
      cadence: number.cadence ?? other.cadence,
    });
  return [createCase(first, second), createCase(second, first)];
}
