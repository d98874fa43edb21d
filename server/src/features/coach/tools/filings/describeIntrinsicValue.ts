import type { Valuation, ValuationInputs, ValuationLabel } from '@keelson/core/api/valuation';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatAbbreviatedUsd, formatDecimal, formatUsd } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { findImpliedGrowthRate } from '@keelson/core/valuation/discountedCashFlow';
import { describeGrowthBasis, formatRate } from '@keelson/core/valuation/labels';

import { buildFinancialsCard, type CompanyAnswer } from './companyAnswer';

export const LABEL_PHRASES: Record<ValuationLabel, string> = {
  undervalued: 'undervalued',
  fair: 'fairly priced',
  overvalued: 'overvalued',
  not_computable: 'not computable',
};

export function describeIntrinsicValue(valuation: Valuation): CompanyAnswer {
  const { symbol, name, price, intrinsic_value, margin_of_safety, label, inputs } = valuation;
  const company = escapeMarkdown(name);
  if (!inputs || price === null || margin_of_safety === null) {
    return {
      headline: `I can’t say whether ${company} is cheap or expensive.`,
      detail: `${valuation.reason} That is a limit of our model, not a verdict on the company.`,
      card: buildFinancialsCard(valuation),
    };
  }

  const basis = `We start from ${formatAbbreviatedUsd(inputs.latest_fcf)} of free cash flow, the cash left after running the business. ${describeGrowthBasis(inputs)}`;
  const caveat = joinSentences(
    describeImpliedGrowth(inputs, price),
    valuation.sector === 'financials'
      ? 'Treat our estimate as a rough guide, above all for a lender or an insurer.'
      : 'Our estimate leaves out debt and cash, so treat it as a rough guide.',
  );
  return {
    headline: `${company} looks ${LABEL_PHRASES[label]}: we estimate that a share is worth ${formatUsd(intrinsic_value)}.`,
    detail: `The price of ${formatUsd(price)} is ${describePriceGap(margin_of_safety)} that.\n\n${basis}\n\n${caveat}`,
    card: { type: 'valuation', symbol, name, price, intrinsic_value, margin_of_safety, label },
  };
}

function describePriceGap(marginOfSafety: number): string {
  if (marginOfSafety <= -1) return `${formatDecimal(1 - marginOfSafety, 1)} times`;
  return `${formatRate(Math.abs(marginOfSafety))} ${marginOfSafety > 0 ? 'below' : 'above'}`;
}

function describeImpliedGrowth(inputs: ValuationInputs, price: string): string | null {
  const rate = findImpliedGrowthRate(inputs, price);
  if (rate === null) return null;
  const trend = `${rate < 0 ? 'shrinks' : 'grows'} ${formatRate(Math.abs(rate))}`;
  return `Today’s price makes sense if that cash ${trend} a year for ten years.`;
}
