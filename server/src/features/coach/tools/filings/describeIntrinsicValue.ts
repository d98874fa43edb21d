import type { FilingCard } from '@keelson/core/api/coach-cards/filingCards';
import type { Valuation, ValuationInputs } from '@keelson/core/api/valuation';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import {
  formatAbbreviated,
  formatAbbreviatedUsd,
  formatDecimal,
  formatUsd,
} from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { Decimal } from '@keelson/core/math/decimal';
import {
  type Assumptions,
  findImpliedGrowthRate,
  projectCashFlows,
  WHAT_IF_RANGES,
} from '@keelson/core/valuation/discountedCashFlow';
import {
  describeGrowthBasis,
  describeYearlyChange,
  formatFractionAsPct,
  VALUATION_LABEL_PHRASES,
} from '@keelson/core/valuation/labels';
import {
  compareWithPrice,
  FAIR_MARGIN,
  type PriceComparison,
} from '@keelson/core/valuation/marginOfSafety';
import { clamp } from 'es-toolkit';

import type { RateMention, RoutedQuestion } from '../../understanding/question';
import { type Fact, orderFacts } from '../askedFacts';
import { buildFinancialsCard, type CompanyAnswer } from './companyAnswer';

export const METHOD_PATTERN =
  /^\W*why\W*$|why (do you|is that|so|the gap)|based on|walk me|steps|inputs|what assumptions|are you sure|how (come|did|do|is|was)|explain|calculat|work(ed)? (it |that )?out/i;
const DISCOUNT_RATE_PATTERN = /discount|return|wacc/;
const BARE_RATE_PATTERN =
  /^(|and |(?:what|how) about |try |use |\D*(?:growth|discount)[a-z ]*)(\d{1,2}(?:\.\d+)?)\??$/;
const ASSUMPTION_PATTERN = /grow|discount|wacc/i;

type ValuationCard = Extract<FilingCard, { type: 'valuation' }> & PriceComparison;
type Estimate = Pick<Valuation, 'symbol' | 'name' | 'sector'> & {
  inputs: ValuationInputs;
  price: string;
};

export function describeIntrinsicValue(
  valuation: Valuation,
  question: RoutedQuestion,
): CompanyAnswer {
  const { name, price, inputs } = valuation;
  if (!inputs || price === null) {
    return {
      headline: `I can’t say whether ${escapeMarkdown(name)} is cheap or expensive.`,
      detail: `${valuation.reason} That is a limit of our model, not a verdict on the company.`,
      card: buildFinancialsCard(valuation),
    };
  }
  const estimate = { ...valuation, inputs, price };
  const assumptions = readAssumptions(question);
  if (assumptions) return describeWhatIf(estimate, assumptions);
  return METHOD_PATTERN.test(question.text)
    ? describeMethod(estimate)
    : describeVerdict(estimate, question);
}

function buildCard({ symbol, name, inputs, price }: Estimate): ValuationCard {
  const intrinsic_value = projectCashFlows(inputs).valuePerShare;
  return {
    type: 'valuation',
    is_what_if: false,
    symbol,
    name,
    price,
    intrinsic_value,
    ...compareWithPrice(intrinsic_value, price),
  };
}

function describeVerdict(estimate: Estimate, question: RoutedQuestion): CompanyAnswer {
  const { name, inputs, sector } = estimate;
  const card = buildCard(estimate);
  const facts: Fact[] = [
    {
      cue: /how (?:certain|confident|sure|reliable|accurate)/,
      isCueRequired: true,
      text: 'I can’t be certain: a small change in the assumed growth moves the estimate a lot.',
    },
    {
      cue: /what price|entry|price (?:makes|would)/,
      isCueRequired: true,
      text: `It would look undervalued on our estimate at ${formatUsd(new Decimal(projectCashFlows(inputs).valuePerShare).times(1 - FAIR_MARGIN))} or less.`,
    },
    {
      text: `It looks ${VALUATION_LABEL_PHRASES[card.label]}: we estimate that a share is worth ${formatUsd(card.intrinsic_value)}.`,
    },
    { cue: /by how much|margin of safety/, text: describePriceGap(card) },
    { cue: /priced in|baked|assuming|have to be true/, text: describeImpliedGrowth(estimate) },
  ];
  const [headline, ...details] = orderFacts(question, facts, escapeMarkdown(name));
  const caveat =
    sector === 'financials'
      ? 'Treat our estimate as a rough guide, above all for a lender or an insurer.'
      : 'Our estimate leaves out debt and cash, so treat it as a rough guide.';
  return {
    headline,
    detail: `${joinSentences(...details)}\n\n${describeGrowthBasis(inputs)} ${caveat}`,
    card,
  };
}

function describeMethod(estimate: Estimate): CompanyAnswer {
  const { name, inputs } = estimate;
  const { projectedValue, terminalValue, valuePerShare } = projectCashFlows(inputs);
  const card = buildCard(estimate);
  const steps = [
    `1. It had ${formatAbbreviatedUsd(inputs.latest_fcf)} of free cash flow, which we grow ${formatFractionAsPct(inputs.growth_rate)} a year for ten years.`,
    `2. A dollar later is worth less than one now. At ${formatFractionAsPct(inputs.discount_rate)} a year, those ten years are worth ${formatAbbreviatedUsd(projectedValue)} today.`,
    `3. All the years after that add ${formatAbbreviatedUsd(terminalValue)}.`,
    `4. Spread over ${formatAbbreviated(inputs.shares_out)} shares, that is ${formatUsd(valuePerShare)} each.`,
  ];
  return {
    headline: `We add up the cash that ${escapeMarkdown(name)} could produce in the future.`,
    detail: ['It takes four steps.', steps.join('\n'), describePriceGap(card)].join('\n\n'),
    card,
  };
}

function describeWhatIf(estimate: Estimate, assumptions: Partial<Assumptions>): CompanyAnswer {
  const inputs = { ...estimate.inputs, ...assumptions };
  const card = { ...buildCard({ ...estimate, inputs }), is_what_if: true };
  const describeRates = ({ growth_rate, discount_rate }: Assumptions): string =>
    `${formatFractionAsPct(growth_rate)} yearly growth and a discount rate of ${formatFractionAsPct(discount_rate)}`;
  return {
    headline: `With ${describeRates(inputs)}, a share of ${escapeMarkdown(estimate.name)} would be worth ${formatUsd(card.intrinsic_value)}.`,
    detail: `${describePriceGap(card)}\n\nOur own estimate is ${formatUsd(buildCard(estimate).intrinsic_value)}, from ${describeRates(estimate.inputs)}. Small changes move the result a lot, which is why a margin of safety matters.`,
    card,
  };
}

/** The rates typed in `question`, over those of the what-if questions before it; null when it has none. */
function readAssumptions(question: RoutedQuestion): Partial<Assumptions> | null {
  const { text, previous } = question;
  const continuesEstimate = previous?.topic === 'intrinsic_value';
  const rates = continuesEstimate ? readRates(question) : question.rates;
  if (rates.length === 0 || !(continuesEstimate || ASSUMPTION_PATTERN.test(text))) return null;

  const assumptions = (continuesEstimate && readAssumptions(previous)) || {};
  for (const { valuePct, precedingText, followingText } of rates) {
    const nearestWords = [...precedingText.split(' ').slice(-3), followingText.split(' ')[0]];
    const field = DISCOUNT_RATE_PATTERN.test(nearestWords.join(' '))
      ? 'discount_rate'
      : 'growth_rate';
    const { minPct, maxPct } = WHAT_IF_RANGES[field];
    assumptions[field] = clamp(valuePct, minPct, maxPct) / 100;
  }
  return assumptions;
}

/** After an estimate, the number in "what about 5?" or "discount at 8" is a rate. */
function readRates({ text, rates }: RoutedQuestion): RateMention[] {
  const [, precedingText = '', digits] = BARE_RATE_PATTERN.exec(text.toLowerCase()) ?? [];
  return digits
    ? [{ valuePct: Number(digits), precedingText: precedingText.trim(), followingText: '' }]
    : rates;
}

function describePriceGap({ price, margin_of_safety }: ValuationCard): string {
  const gap =
    margin_of_safety <= -1
      ? `${formatDecimal(1 - margin_of_safety, 1)} times`
      : `${formatFractionAsPct(Math.abs(margin_of_safety))} ${margin_of_safety > 0 ? 'below' : 'above'}`;
  return `The price of ${formatUsd(price)} is ${gap} that estimate.`;
}

function describeImpliedGrowth({ inputs, price }: Estimate): string | null {
  const rate = findImpliedGrowthRate(inputs, price);
  return rate === null
    ? null
    : `Today’s price makes sense if its free cash flow, the cash left after running the business, ${describeYearlyChange(rate)} for ten years.`;
}
