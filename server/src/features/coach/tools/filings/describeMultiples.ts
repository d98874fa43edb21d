import type { Multiples, Valuation } from '@keelson/core/api/valuation';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatAbbreviatedUsd, formatDecimal, formatUsd } from '@keelson/core/formatting/numbers';

import type { RoutedQuestion } from '../../understanding/question';
import { buildFinancialsCard, type CompanyAnswer } from './companyAnswer';

const MARKET_CAP_PATTERN = /market ?(cap|value)|mkt cap|how (big|large)/i;
const EARNINGS_PER_SHARE_PATTERN = /\beps\b|(earn\w*|profit|that) (per|a) share/i;
const UNAVAILABLE_RATIO_PATTERN = /\b(forward|peg|ebitda|ev|book|p\/?b|enterprise value)\b/i;
const OTHER_RATIO_PATTERN = /sales|revenue|\bp\/?s\b|cash ?flow|fcf/i;
const RATING_PATTERN =
  /\b(?:that|it) (?:so )?(?:high|low|good|bad|a lot|rich|cheap|normal)\b|\bwhat'?s normal/i;
const PRICE_TO_EARNINGS_PATTERN = /\bp\/?e\b|price.to.earnings/i;

/** As in the price-to-earnings lesson. */
const LONG_RUN_MARKET_PE = { low: 15, high: 20 };

const RATIOS = {
  price_to_earnings: { name: 'P/E ratio', basis: 'profit' },
  price_to_sales: { name: 'price-to-sales ratio', basis: 'sales' },
  price_to_free_cash_flow: { name: 'price-to-free-cash-flow ratio', basis: 'free cash flow' },
};

type Subject = { company: string; price: string; year: string; multiples: Multiples };
type Wording = Omit<CompanyAnswer, 'card'>;

export function mentionsMultiple(text: string): boolean {
  return [PRICE_TO_EARNINGS_PATTERN, EARNINGS_PER_SHARE_PATTERN, MARKET_CAP_PATTERN].some(
    (pattern) => pattern.test(text),
  );
}

export function describeMultiples(valuation: Valuation, question: RoutedQuestion): CompanyAnswer {
  const { symbol, name, multiples } = valuation;
  const company = escapeMarkdown(name);
  if (!multiples) {
    return {
      headline: `I can’t work out price ratios for ${company}.`,
      detail: valuation.reason ?? '',
      card: buildFinancialsCard(valuation),
    };
  }
  const year = `fiscal ${valuation.financials.at(-1)?.fiscal_year}`;
  const wording = selectWording(
    { company, price: formatUsd(valuation.price), year, multiples },
    findRatioText(question),
  );
  return { ...wording, card: { type: 'multiples', symbol, name, multiples } };
}

/** "And AMD?" or "is that high?" after a ratio to sales or cash flow is about that ratio. */
function findRatioText({ text, previous }: RoutedQuestion): string {
  const namesRatio =
    mentionsMultiple(text) ||
    UNAVAILABLE_RATIO_PATTERN.test(text) ||
    OTHER_RATIO_PATTERN.test(text);
  return !namesRatio && previous?.topic === 'multiples' && OTHER_RATIO_PATTERN.test(previous.text)
    ? previous.text
    : text;
}

function selectWording(subject: Subject, text: string): Wording {
  if (UNAVAILABLE_RATIO_PATTERN.test(text)) {
    const { headline, detail } = describeRatio(subject, 'price_to_earnings');
    return { headline: `I don’t have that ratio, but ${headline}`, detail };
  }
  if (RATING_PATTERN.test(text) && subject.multiples.price_to_earnings !== null)
    return rateMultiple(subject.multiples.price_to_earnings);
  if (MARKET_CAP_PATTERN.test(text)) return describeMarketCap(subject);
  if (EARNINGS_PER_SHARE_PATTERN.test(text)) return describeEarningsPerShare(subject);
  if (/sales|revenue|\bp\/?s\b/i.test(text)) return describeRatio(subject, 'price_to_sales');
  if (/cash ?flow|fcf/i.test(text)) return describeRatio(subject, 'price_to_free_cash_flow');
  return describeRatio(subject, 'price_to_earnings');
}

function describeRatio(
  { company, price, year, multiples }: Subject,
  field: keyof typeof RATIOS,
): Wording {
  const { name, basis } = RATIOS[field];
  const ratio = multiples[field];
  if (ratio === null) {
    return {
      headline: `${company} has no ${name}.`,
      detail: `Its report for ${year} shows no ${basis} to divide the price by. Buyers at ${price} a share, or ${formatAbbreviatedUsd(multiples.market_cap)} for the whole company, are paying for what they hope comes later.`,
    };
  }
  const comparison = field === 'price_to_earnings' ? `, ${compareWithMarket(ratio)}` : '';
  return {
    headline: `${company} has a ${name} of ${formatDecimal(ratio, 1)}${comparison}.`,
    detail: `At ${price} a share, you pay ${formatUsd(ratio)} for each $1 of ${basis} that it made in ${year}.\n\nThe higher the ratio, the more growth the price already counts on. Many sites use the last four quarters, so their figure can differ.`,
  };
}

function rateMultiple(priceToEarnings: number): Wording {
  return {
    headline: `A P/E of ${formatDecimal(priceToEarnings, 1)} is ${compareWithMarket(priceToEarnings)}.`,
    detail:
      'That alone makes it neither a bargain nor a bad deal. Investors pay more for profit that they expect to grow, and less when they expect it to fall.',
  };
}

function compareWithMarket(priceToEarnings: number): string {
  const { low, high } = LONG_RUN_MARKET_PE;
  const range = `the US market’s long-run range of about ${low} to ${high}`;
  if (priceToEarnings < low) return `below ${range}`;
  return `${priceToEarnings > high ? 'above' : 'within'} ${range}`;
}

function describeMarketCap({ company, price, multiples }: Subject): Wording {
  return {
    headline: `${company} has a market cap of ${formatAbbreviatedUsd(multiples.market_cap)}.`,
    detail: `That is the share price of ${price} times all the shares in its latest report: what the market says the whole company is worth. It tells you the company’s size, and not whether its shares are cheap.`,
  };
}

function describeEarningsPerShare(subject: Subject): Wording {
  const { company, price, year, multiples } = subject;
  if (multiples.earnings_per_share === null) return describeRatio(subject, 'price_to_earnings');
  const earnings = Number(multiples.earnings_per_share);
  return {
    headline: `${company} ${earnings < 0 ? 'lost' : 'earned'} about ${formatUsd(Math.abs(earnings))} a share in ${year}.`,
    detail: `That is the year’s net income spread over today’s shares, so it can differ a little from the figure that the company reported. One share costs ${price}.`,
  };
}
