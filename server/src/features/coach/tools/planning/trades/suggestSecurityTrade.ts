import type { OptionalSentence } from '@keelson/core/formatting/text';
import { formatProportion } from '@keelson/core/funds/labels';
import { Decimal } from '@keelson/core/math/decimal';
import type { Investor } from '@keelson/core/planning/investor';
import { FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { type MoneyPlan, planMoney } from '@keelson/core/planning/moneyPlan';
import { describeSaleGain } from '@keelson/core/planning/planSteps';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { lowerFirst } from 'es-toolkit';

import type { RoutedQuestion, SuggestedQuestion } from '../../../understanding/question';
import { createTextResult, reportUnknownSymbols } from '../../commonResults';
import type { ToolResult } from '../../tool';
import { createSuggestionFollowUp, FOLLOW_UPS } from '../followUps';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { buildPlanResult, formatRequestAmount } from '../money/planResult';
import { listCashPayments } from '../money/planSentences';
import { hasAnsweredTopic, type PlanningContext } from '../planningContext';
import { type Detail, findAskedDetail } from '../wording/askedDetails';
import { citeProfile, composeSuggestion, type SuggestionParts } from '../wording/composeSuggestion';
import { describeNeedSubject, describePrerequisite } from '../wording/situationSentences';
import { assessTrade, type TradeAssessment, type TradeSide } from './assessTrade';
import { findTradeRequest, findTypedSale } from './discussedSales';
import { describePositionRisk } from './positionRisk';
import { describeSales, describeTaxableGain, SHELTERED_SALE_DETAIL } from './saleSentences';
import { loadSecurityEvidence } from './securityEvidence';
import type { VerdictWording } from './verdictSentences';

const MAX_SYMBOL_COUNT = 3;
const DERIVATIVE_PATTERN =
  /\b(?:options (?:on|for)|(?:call|put) options?|calls|puts|on margin|(?:i|to) short)\b/i;
const SIZE_QUESTION_PATTERN =
  /\bhow (?:much|many|big|small)\b|\b(?:shares|amount|at most|the most|max\w*|ceiling|limit|siz(?:e|ing)|dollars?|number)\b/i;

/** Gives the first symbol a full verdict, and each further one a line and a card. */
export async function suggestSecurityTrade(
  { side, symbols }: { side: TradeSide; symbols: readonly string[] },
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
    assessTrade(side, item, typedRequest ?? { ...request, amount: new Decimal(0) }, context),
  );
  if (!first) return answerWithoutSecurity(question, context);

  const plan = planMoney(investor, request);
  const isUnsuitable = first.card.verdict === 'unsuitable';
  const typedSaleVerdict = side === 'sell' ? describeTypedSale(first, question, investor) : null;
  const [headline, ...reasons] = typedSaleVerdict ?? describeVerdict(first, question);
  const details = tradeRequest ? [] : listDetails(first, hasAnsweredTopic(question, context));
  const wording: SuggestionParts = {
    headline,
    reasons: [...reasons, ...others.map(describeFurtherVerdict)],
    background: [side === 'buy' && isUnsuitable && describeBetterUse(plan, first)],
    details,
    risk: describePositionRisk(first.evidence, investor, typedRequest?.amount),
    // An unsuitable verdict already names what comes first.
    notes: [
      side === 'buy' && !isUnsuitable && describePrerequisite(context),
      first.sale &&
        !typedSaleVerdict &&
        !findAskedDetail(question.text, details) &&
        describeTaxableGain([first.sale]),
    ],
  };
  const title = `Where ${formatRequestAmount(request)} fits best`;
  const planResult =
    typedRequest && (await buildPlanResult({ plan, wording, title }, question, context));
  return {
    text: composeSuggestion(wording, question, context),
    figures: planResult?.figures ?? [],
    cards: [first.card, ...others.map(({ card }) => card), ...(planResult?.cards ?? [])],
    sources: [...sources, STRESS_YEAR_SOURCE],
    followUps: listFollowUps(first),
  };
}

function describeVerdict(
  { headline, reason }: VerdictWording,
  { text }: RoutedQuestion,
): [string, ...string[]] {
  return DERIVATIVE_PATTERN.test(text)
    ? [
        'I never suggest options, shorting or borrowed money.',
        `As for plain shares: ${headline}`,
        reason,
      ]
    : [headline, reason];
}

/** The verdict on a sale whose size the user chose; null when the question gives no size. */
function describeTypedSale(
  { card }: TradeAssessment,
  question: RoutedQuestion,
  { portfolio }: Investor,
): [string, ...OptionalSentence[]] | null {
  const holding = portfolio.holdings.find(({ symbol }) => symbol === card.symbol);
  const sale = holding && findTypedSale(holding, question);
  if (!sale) return null;
  const remainingPct =
    card.weight_pct - sale.amount.times(100).div(portfolio.total_value).toNumber();
  const subject = `Selling ${describeSales([sale])}`;
  const gain = sale.estimatedGain && `It means ${describeSaleGain(sale.estimatedGain)}.`;
  if (card.verdict !== 'reduce')
    return [`${subject} is fine, but your plan doesn’t call for it.`, gain];
  if (card.limit_pct === null) return [`${subject} moves you toward your target.`, gain];
  return remainingPct > card.limit_pct
    ? [
        `${subject} is a good start.`,
        `That leaves it at ${formatProportion(remainingPct)} of your money, still over your ${card.limit_pct}% limit.`,
        gain,
      ]
    : [
        `${subject} is more than enough: you could keep up to ${card.limit_pct}% of your money in it.`,
        gain,
      ];
}

function describeFurtherVerdict({ card, headline }: TradeAssessment): string {
  return headline.includes(card.symbol) ? `**${headline}**` : `**${card.symbol}:** ${headline}`;
}

function listDetails({ card, reason, size, sale }: TradeAssessment, isRepeat: boolean): Detail[] {
  const describePoints = (opening: string, points: string[]): OptionalSentence =>
    points.length > 0 && `${opening}: ${points.map(lowerFirst).join('; ')}.`;
  return [
    ...(sale ? [SHELTERED_SALE_DETAIL] : []),
    [SIZE_QUESTION_PATTERN, size, !isRepeat && reason],
    [/\b(?:pros|favor|upside)\b/i, describePoints('In its favor', card.points_for)],
    [/\b(?:cons|against|downsides?|catch)\b/i, describePoints('Against it', card.points_against)],
    [
      /\b(?:in one go|at once|stages|spread|schedule|gradually|bit at a time)\b/i,
      card.verdict === 'reduce' &&
        'Selling in stages is fine, and spreads the tax over more than one year.',
      'Fix the dates now, so that the price doesn’t decide for you.',
    ],
  ];
}

function describeBetterUse(plan: MoneyPlan, { headline }: TradeAssessment): OptionalSentence {
  const [payment] = listCashPayments(plan);
  const [purchase] = plan.purchases;
  if (payment) {
    const subject = describeNeedSubject(payment.need);
    return !headline.includes(subject) && `New money is better put toward your ${subject}.`;
  }
  return (
    purchase &&
    `New money fits better in ${FUND_ROLE_PHRASES[purchase.role]}, such as ${purchase.fund.symbol}.`
  );
}

function listFollowUps({ card, evidence }: TradeAssessment): SuggestedQuestion[] {
  const nextAction = card.verdict === 'reduce' ? FOLLOW_UPS.saleTax : FOLLOW_UPS.nextStep;
  if (evidence.instrument.type === 'etf') return [nextAction, FOLLOW_UPS.targetAllocation];
  return [
    nextAction,
    { text: `Is ${card.symbol} undervalued?`, intent: 'valuation' },
    { text: `Which funds own ${card.symbol}?`, intent: 'fund_activity', topic: 'holders' },
  ];
}

function answerWithoutSecurity(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const exampleSymbol = context.investor.portfolio.holdings[0]?.symbol ?? 'VTI';
  const followUps = [
    createSuggestionFollowUp(`Should I buy ${exampleSymbol}?`, 'buy_security'),
    FOLLOW_UPS.stockIdeas,
  ];
  if (question.unknownSymbols.length > 0) return reportUnknownSymbols(question, followUps);
  return createTextResult(
    `**Which stock or fund do you have in mind?** Give me its ticker or name and I will check how it fits ${citeProfile(context)}.`,
    followUps,
  );
}
