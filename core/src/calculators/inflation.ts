import type { CalculatorInputs } from '../api/calculators';

type InflationInputs = Pick<CalculatorInputs, 'amount' | 'inflation_pct' | 'years'>;

type InflationEffect = {
  /** What `amount` will buy after `years`, in today's dollars. */
  purchasingPower: number;
  /** What goods that cost `amount` today will cost after `years`. */
  futureCost: number;
};

export function calculateInflation({
  amount,
  inflation_pct,
  years,
}: InflationInputs): InflationEffect {
  const priceFactor = (1 + inflation_pct / 100) ** years;
  return { purchasingPower: amount / priceFactor, futureCost: amount * priceFactor };
}
