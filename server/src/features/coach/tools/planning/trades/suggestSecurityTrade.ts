import type { SuitabilityCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatApproximateUsd, formatPct } from '@keelson/core/formatting/numbers';
import { joinSentences, type OptionalSentence } from '@keelson/core/formatting/text';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { Decimal } from '@keelson/core/math/decimal';
import { applyAllocation, calculateCurrentAllocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import type { Investor } from '@keelson/core/planning/investor';
import { FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { type MoneyPlan, type MoneyRequest, planMoney } from '@keelson/core/planning/moneyPlan';
import { describeSaleGain } from '@keelson/core/planning/planSteps';
import { createSale } from '@keelson/core/planning/sales';
import {
  listSecurityPoints,
  type SecurityEvidence,
  summarizeSecurity,
} from '@keelson/core/planning/securityPoints';
import { calculateWorstStressLoss, STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { assessPurchase, assessSale } from '@keelson/core/planning/suitability';
import { SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion, SuggestedQuestion } from '../../../understanding/question';
import { createTextResult, reportUnknownSymbols } from '../../commonResults';
import type { ToolResult } from '../../tool';
import { describePrerequisite } from '../allocation/suggestAllocation';
import {
  asksAboutTax,
  citeProfile,
  describeAssumptions,
  describeStressLoss,
  joinParagraphs,
  type PlanningContext,
} from '../answerParts';
import { createSuggestionFollowUp, FOLLOW_UPS } from '../followUps';
import { findTypedRequest, parseMoneyRequest } from '../mentions/moneyRequest';
import { buildPlanResult, formatRequestAmount } from '../money/planResult';
import { describeNeedSubject, listCashPayments } from '../money/planSentences';
import { loadSecurityEvidence } from './securityEvidence';
import {
  describePurchaseVerdict,
  describeSaleVerdict,
  formatSizeLimit,
  type VerdictWording,
} from './verdictSentences';

const MAX_SYMBOL_COUNT = 3;
const EXAMPLE_POSITION_VALUE = 1000;
const DERIVATIVE_PATTERN =
  /\b(?:options (?:on|for)|(?:call|put) options?|calls|puts|on margin|(?:i|to) short)\b/i;
const SHELTERED_ACCOUNT_PATTERN = /\b(?:in|inside) (?:my|an?|our) (?:roth|ira|40[13])/i;
const SALE_FRACTIONS: [RegExp, number][] = [
  [/\bhalf\b/i, 0.5],
  [/\b(?:all|entire|whole)\b/i, 1],
];

type Trade = { side: 'buy' | 'sell'; symbols: readonly string[] };

type Assessment = VerdictWording & { card: SuitabilityCard; evidence: SecurityEvidence };

/** Gives the first symbol a full verdict, and each further one a line and a card. */
export async function suggestSecurityTrade(
  { side, symbols }: Trade,
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  const instruments = await context.market.getInstruments(symbols.slice(0, MAX_SYMBOL_COUNT));
  const { evidence, sources } = await loadSecurityEvidence(
    symbols.flatMap((symbol) => instruments.get(symbol) ?? []),
    context,
  );
  const tradeRequest = findTradeRequest(question, evidence[0]?.price);
  const request = { ...parseMoneyRequest(question, investor), ...tradeRequest };
  const typedRequest = side === 'buy' && tradeRequest ? request : undefined;
  const [first, ...others] = evidence.map((item) =>
    assessTrade(side, item, investor, typedRequest ?? { ...request, amount: new Decimal(0) }),
  );
  if (!first) return answerWithoutSecurity(question, investor);

  const plan = planMoney(investor, request);
  // An unsuitable verdict already names what comes first.
  const situationNote =
    first.card.verdict === 'unsuitable'
      ? describeAssumptions(investor)
      : describePrerequisite(investor);
  const text = joinParagraphs(
    [
      describeVerdict(first, question),
      side === 'sell' && describeTypedSale(first.card.symbol, question, investor),
      describeValuation(first.evidence),
      first.card.verdict === 'unsuitable' && describeBetterUse(plan, first),
    ],
    others.map(({ card, headline }) =>
      headline.includes(card.symbol) ? `**${headline}**` : `**${card.symbol}:** ${headline}`,
    ),
    [describePositionRisk(first.evidence, investor, typedRequest), side === 'buy' && situationNote],
  );
  const title = `Where ${formatRequestAmount(request)} fits best`;
  const planResult =
    typedRequest && (await buildPlanResult({ plan, text, title }, question, context));
  return {
    text,
    figures: planResult?.figures ?? [],
    cards: [first.card, ...others.map(({ card }) => card), ...(planResult?.cards ?? [])],
    sources: [...sources, STRESS_YEAR_SOURCE],
    followUps: listFollowUps(first),
  };
}

/** Leads with the part of the verdict that the question is about. */
function describeVerdict(
  { headline, reason, tax }: VerdictWording,
  { text }: RoutedQuestion,
): string {
  if (DERIVATIVE_PATTERN.test(text)) {
    return joinSentences(
      '**I never suggest options, shorting or borrowed money.** As for plain shares:',
      headline,
      reason,
      tax,
    );
  }
  if (tax && SHELTERED_ACCOUNT_PATTERN.test(text)) {
    return `**${headline} Inside a retirement account, that sale isn’t taxed.** ${reason}`;
  }
  if (tax && asksAboutTax(text)) {
    return `**${tax}** In the US, gains on shares held over a year are taxed at 0%, 15% or 20%. ${headline} ${reason}`;
  }
  return joinSentences(`**${headline}**`, reason, tax);
}

function assessTrade(
  side: Trade['side'],
  evidence: SecurityEvidence,
  investor: Investor,
  request: MoneyRequest,
): Assessment {
  const { symbol } = evidence.instrument;
  const holding = investor.portfolio.holdings.find((candidate) => candidate.symbol === symbol);
  const weightPct = holding?.weight_pct ?? 0;
  const buildAssessment = (
    verdict: SuitabilityCard['verdict'],
    wording: VerdictWording,
  ): Assessment => ({
    ...wording,
    evidence,
    card: {
      type: 'suitability',
      ...summarizeSecurity(evidence, listSecurityPoints(investor, evidence)),
      verdict,
      weight_pct: weightPct,
      limit_pct: findCatalogEtf(symbol)?.isBroad
        ? null
        : SINGLE_STOCK_LIMIT_PCT[investor.profile.risk_band],
      conditions: wording.conditions,
    },
  });

  if (side === 'sell' && holding) {
    const suitability = assessSale(investor, holding);
    return buildAssessment(
      suitability.verdict,
      describeSaleVerdict(suitability, holding, investor),
    );
  }
  const suitability = assessPurchase(investor, symbol, request);
  const wording = describePurchaseVerdict(
    suitability,
    { symbol, weightPct, amount: request.amount },
    investor,
  );
  if (side === 'buy') return buildAssessment(suitability.verdict, wording);
  return buildAssessment(suitability.verdict, {
    ...wording,
    headline: `I don’t see ${symbol} in your portfolio.`,
    reason: `[Add it](/holding-editor?symbol=${symbol}) and I can weigh it. For ${citeProfile(investor)}, I would trim any one stock that passes ${formatSizeLimit(investor)} of the total.`,
  });
}

/** The size of the trade, typed in dollars or in shares. */
function findTradeRequest(
  question: RoutedQuestion,
  price?: string | null,
): MoneyRequest | undefined {
  const [shareCount] = question.shareCounts;
  return shareCount && price
    ? { amount: new Decimal(price).times(shareCount).toDecimalPlaces(2), cadence: 'once' }
    : findTypedRequest(question);
}

function describeTypedSale(
  symbol: string,
  question: RoutedQuestion,
  { portfolio }: Investor,
): OptionalSentence {
  const holding = portfolio.holdings.find((candidate) => candidate.symbol === symbol);
  if (!holding?.value) return null;
  const [, fraction] = SALE_FRACTIONS.find(([pattern]) => pattern.test(question.text)) ?? [];
  const typedAmount = fraction
    ? new Decimal(holding.value).times(fraction)
    : findTradeRequest(question, holding.price)?.amount;
  if (!typedAmount) return null;
  const { amount, estimatedGain } = createSale(holding, typedAmount);
  return (
    estimatedGain &&
    `The ${formatApproximateUsd(amount)} you have in mind would mean ${describeSaleGain(estimatedGain)}.`
  );
}

function describeValuation({ valuation }: SecurityEvidence): OptionalSentence {
  if (valuation?.label === 'overvalued')
    return 'Its price is also above our estimate of its value.';
  return (
    valuation?.label === 'undervalued' &&
    'In its favor, the price is below our estimate of its value.'
  );
}

function describeBetterUse(plan: MoneyPlan, { headline }: Assessment): OptionalSentence {
  const [payment] = listCashPayments(plan);
  const [purchase] = plan.purchases;
  if (payment) {
    const subject = describeNeedSubject(payment.need);
    return !headline.includes(subject) && `New money does more for you going to your ${subject}.`;
  }
  return (
    purchase &&
    `New money fits better in ${FUND_ROLE_PHRASES[purchase.role]}, such as ${purchase.fund.symbol}.`
  );
}

/** The larger of the security's own maximum drawdown and its asset class's stress-year loss. */
function describePositionRisk(
  { instrument, maxDrawdownPct }: SecurityEvidence,
  { portfolio }: Investor,
  request?: MoneyRequest,
): string {
  const { symbol, type } = instrument;
  const heldValue = portfolio.holdings.find((holding) => holding.symbol === symbol)?.value;
  const value = new Decimal(request?.amount ?? heldValue ?? EXAMPLE_POSITION_VALUE);
  const subject = `${!request && heldValue ? 'your ' : ''}${formatApproximateUsd(value)} of ${symbol}`;
  const position = calculateCurrentAllocation([
    { symbol, asset_type: type, value: value.toFixed() },
  ]);
  const classValues = position.allocation
    ? position.classValues
    : applyAllocation(ALL_STOCKS, value);
  const stressLossPct = position.allocation ? calculateWorstStressLoss(classValues).lossPct : 0;
  if (maxDrawdownPct === null || maxDrawdownPct <= Math.max(stressLossPct, 1)) {
    return describeStressLoss(subject, classValues);
  }
  const loss = formatApproximateUsd(value.times(maxDrawdownPct).div(100));
  return `It has fallen ${formatPct(maxDrawdownPct, 0)} before; in a bad year like that, ${subject} could lose about ${loss}.`;
}

function listFollowUps({ card, evidence }: Assessment): SuggestedQuestion[] {
  const nextAction = card.verdict === 'reduce' ? FOLLOW_UPS.rebalance : FOLLOW_UPS.nextStep;
  if (evidence.instrument.type === 'etf') return [nextAction, FOLLOW_UPS.targetAllocation];
  return [
    nextAction,
    { text: `Is ${card.symbol} undervalued?`, intent: 'valuation' },
    { text: `Which funds own ${card.symbol}?`, intent: 'fund_activity', topic: 'holders' },
  ];
}

function answerWithoutSecurity(question: RoutedQuestion, investor: Investor): ToolResult {
  const exampleSymbol = investor.portfolio.holdings[0]?.symbol ?? 'VTI';
  const followUps = [
    createSuggestionFollowUp(`Should I buy ${exampleSymbol}?`, 'buy_security'),
    FOLLOW_UPS.stockIdeas,
  ];
  if (question.unknownSymbols.length > 0) return reportUnknownSymbols(question, followUps);
  return createTextResult(
    `**Which stock or fund do you have in mind?** Give me its ticker or name and I will check how it fits ${citeProfile(investor)}.`,
    followUps,
  );
}
