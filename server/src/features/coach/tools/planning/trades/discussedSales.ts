import { Decimal } from '@keelson/core/math/decimal';
import type { Investor, InvestorHolding } from '@keelson/core/planning/investor';
import type { MoneyRequest } from '@keelson/core/planning/moneyPlan';
import { createSale, type Sale } from '@keelson/core/planning/sales';
import { assessSale } from '@keelson/core/planning/suitability';
import { isEqual, sortBy } from 'es-toolkit';

import type { MentionContext, RoutedQuestion } from '../../../understanding/question';
import { findLastRequest } from '../../../understanding/routeSubjects';
import type { Topic } from '../../../understanding/topics';
import type { Turn } from '../../tool';
import { getMentionPhrase } from '../mentions/mentionPhrase';
import { findTypedRequest } from '../mentions/moneyRequest';
import type { PlanningContext } from '../planningContext';

const SALE_TOPICS: readonly Topic[] = [
  'sell_security',
  'sale_tax',
  'rebalance',
  'reduce_risk',
  'raise_cash',
];

const LIQUIDATION_PATTERN =
  /\b(?:everything(?! that)|whole (?:portfolio|account)|liquidate|cash(?:ed)? out)\b/i;

const KEPT_PATTERN = /\b(?:trim|cut|reduce|bring|sell)(?: \S+)?(?: down| back)? to #|\bkeep #$/;
const SOLD_RATE_PATTERN = /\b(?:sell|sold|selling|trim)(?: \S+ by)? #/;

const SALE_FRACTIONS: [RegExp, number][] = [
  [/\bhalf\b/i, 1 / 2],
  [/\ba third\b/i, 1 / 3],
  [/(?<!keep )\ba quarter\b/i, 1 / 4],
  [/\ba tenth\b/i, 1 / 10],
  [/\b(?:all(?! (?:in one|at once|that))|entire|whole|the lot)\b/i, 1],
];

/** The sales that `question` names, or else those of the latest turn that was about a sale. */
export function listDiscussedSales(question: RoutedQuestion, context: PlanningContext): Sale[] {
  const { investor, history } = context;
  if (question.symbols.length === 0 && LIQUIDATION_PATTERN.test(question.text))
    return investor.portfolio.holdings.filter(({ value }) => value).map(createFullSale);
  const holdings = listHoldings(question.symbols, investor);
  // A suggested sale outranks a holding that was only looked at since.
  const lastSales = sortBy(history, [({ question: { intent } }) => Number(intent === 'suggestion')])
    .map((turn) => listTurnSales(turn, investor))
    .findLast((turnSales) => turnSales.length > 0);
  const keepsSubject =
    holdings.length === 0 || isEqual(question.symbols, question.previous?.symbols);
  const coversHoldings = holdings.every((holding) =>
    lastSales?.some((sale) => sale.holding === holding),
  );
  const sales =
    lastSales && keepsSubject && coversHoldings ? lastSales : holdings.map(createFullSale);
  const [soleSale] = sales.length === 1 ? sales : [];
  return soleSale ? [findTypedSale(soleSale.holding, question) ?? soleSale] : sales;
}

/** The discussed sales, if `question` directly follows a question about selling. */
export function listSalesInProgress(question: RoutedQuestion, context: PlanningContext): Sale[] {
  const request = question.previous && findLastRequest(question.previous);
  const followsSale =
    request && SALE_TOPICS.includes(request.topic) && question.amounts.length === 0;
  return followsSale ? listDiscussedSales({ ...question, text: '' }, context) : [];
}

/** The sale of `holding` whose size `question` gives, as what to sell or as what to keep. */
export function findTypedSale(
  holding: InvestorHolding,
  question: RoutedQuestion,
): Sale | undefined {
  if (!holding.value) return undefined;
  const value = new Decimal(holding.value);
  const keptAmount = findKeptAmount(holding, question);
  const amount = keptAmount
    ? value.minus(keptAmount)
    : (findTradeRequest(question, holding.price)?.amount ??
      value.times(findSoldFraction(question)));
  return amount.gt(0) ? createSale(holding, amount) : undefined;
}

/** "Trim it to 10k" gives the value to keep, and "to 10%" its weight in the portfolio. */
function findKeptAmount(
  { value, weight_pct }: InvestorHolding,
  { amounts, rates }: RoutedQuestion,
): Decimal | undefined {
  const isKept = (mention: MentionContext): boolean => KEPT_PATTERN.test(getMentionPhrase(mention));
  const amount = amounts.find(isKept);
  if (amount) return new Decimal(amount.value);
  const rate = rates.find(isKept);
  return rate && weight_pct
    ? new Decimal(value ?? 0).times(rate.valuePct).div(weight_pct)
    : undefined;
}

/** 0 when `question` names no fraction or percentage of the holding. */
function findSoldFraction({ text, rates }: RoutedQuestion): number {
  const rate = rates.find((mention) => SOLD_RATE_PATTERN.test(getMentionPhrase(mention)));
  if (rate) return rate.valuePct / 100;
  return SALE_FRACTIONS.find(([pattern]) => pattern.test(text))?.[1] ?? 0;
}

/** The size of the trade, typed in dollars or in shares. */
export function findTradeRequest(
  question: RoutedQuestion,
  price?: string | null,
): MoneyRequest | undefined {
  const [shareCount] = question.shareCounts;
  return shareCount && price
    ? { amount: new Decimal(price).times(shareCount).toDecimalPlaces(2), cadence: 'once' }
    : findTypedRequest(question);
}

/** A holding that the plan gives no reason to sell is taken to be sold whole. */
function listTurnSales({ question, cards: [card] }: Turn, investor: Investor): Sale[] {
  if (card?.type === 'plan') {
    return card.steps
      .filter(({ action }) => action === 'sell')
      .flatMap(({ symbol = '', amount }) =>
        listHoldings([symbol], investor).map((holding) =>
          createSale(holding, new Decimal(amount ?? 0)),
        ),
      );
  }
  if (card?.type !== 'suitability' || question.topic !== 'sell_security')
    return question.intent === 'suggestion'
      ? []
      : listHoldings(question.symbols, investor).map(createFullSale);
  return listHoldings([card.symbol], investor).map((holding) => {
    const suitability = assessSale(investor, holding);
    return (
      findTypedSale(holding, question) ??
      (suitability.verdict === 'reduce' ? suitability.sale : createFullSale(holding))
    );
  });
}

function createFullSale(holding: InvestorHolding): Sale {
  return createSale(holding, new Decimal(holding.value ?? 0));
}

/** The priced holdings among `symbols`. */
function listHoldings(symbols: readonly string[], { portfolio }: Investor): InvestorHolding[] {
  return portfolio.holdings.filter(({ symbol, value }) => value && symbols.includes(symbol));
}
