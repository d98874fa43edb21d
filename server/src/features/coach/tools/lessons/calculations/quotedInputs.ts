import type { CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { listYieldPoints } from '@keelson/core/market/marketSummary';
import { isUndefined, omitBy, round } from 'es-toolkit';

import { selectYieldPoint } from '../../market/describeRates';
import type { Turn } from '../../tool';
import type { Inputs } from './reading/inputs';

/** The figures of an answer that "at that rate" or "what if I pay more?" can refer to. */
export function readQuotedInputs({ question, cards }: Turn): Inputs {
  const calculatorCard = cards.find((card) => card.type === 'calculator');
  if (calculatorCard) return readCalculatorInputs(calculatorCard);
  const [card] = cards;
  if (card?.type === 'treasury_yields') {
    const point = selectYieldPoint(listYieldPoints(card.yields), question);
    return point ? { returnPct: round(point.yieldPct, 2) } : {};
  }
  if (card?.type === 'quote' && card.price_range)
    return { startValue: Number(card.price_range.high), endValue: Number(card.quote.price) };
  const reading = card?.type === 'inflation_rate' && card.readings.at(-1);
  return reading ? { inflationPct: round(reading.annual_pct, 1) } : {};
}

function readCalculatorInputs({ calculator, inputs }: CalculatorCard): Inputs {
  const isDebt = calculator === 'debt_payoff' || calculator === 'loan_payment';
  return omitBy(
    {
      [isDebt ? 'debtAmount' : 'amount']: inputs.amount,
      [isDebt ? 'payment' : 'monthlyAmount']: inputs.monthly_amount || undefined,
      targetAmount: inputs.target_amount || undefined,
      monthlyExpenses: inputs.monthly_expenses,
      aprPct: inputs.apr_pct,
      years: inputs.years,
      ...(calculator === 'fee_drag' && {
        feePct: inputs.fee_pct,
        comparisonFeePct: inputs.comparison_fee_pct,
      }),
    },
    isUndefined,
  );
}
