import { createEndPattern, createStartPattern } from './phrasePatterns';
import type { Span } from './tokens';

/**
 * What the surrounding words must show before a word counts as a name.
 * - `name_position`: it stands where a name can, as in "is target a buy" but not "my target mix".
 * - `security_term`: a term that only follows a security comes next, as in "is NOW overvalued".
 * - `proper_noun`: it is capitalized, and has a security term too.
 */
export type Evidence = 'none' | 'name_position' | 'security_term' | 'proper_noun';

const NAME_OPENER = createEndPattern(`^, [,.?!:;], is, was, has, did, does, will, would, can, about,
  buy, buying, bought, sell, selling, sold, hold, holds, own, owns, add, trim, dump, more, much,
  safer, riskier, cheaper, better, meant, compare, vs, versus, or, and, than, against, beat, quote, ticker, symbol, check, up, into,
  (?:what|how|why|where|who)'?s, (?:invest|investing|money|position|stake|it|\\d+k?) in,
  (?:price|shares?|value|valuation|yield|pe|p/e|ratio|cap|revenue|chart|think) (?:of|for|on),
  (?:to sales|to book|earnings|eps|beta|range|forecast|outlook) (?:of|for|on),
  (?:move|drop|jump|spike|rally|selloff) in,
  (?:news|latest|headlines?|thoughts|take|quote|dcf|dividend|safety|updates?) (?:on|for),
  (?:happened|compared?|it|that) to, (?:on|up|new|happening|wrong|compared?|it) with, between`);

const SECURITY_TERMS = `stock(?! (?:market|account|broker|option|exchange|portfolio|fund|index|pick)),
  shares, share price, ticker, (?:over|under) ?valued, overpriced,
  trading at, doing, (?:up|down) today, a (?:good )?buy, ytd, 13f`;

const SECURITY_TERM = createStartPattern(SECURITY_TERMS);

const NAME_CLOSER = createStartPattern(`${SECURITY_TERMS}, $, [,?!:;], \\.(?!\\w), vs, versus, or,
  and, is, up, down, at, so, a, an, too, still, now, right now, today, yesterday, this, last, lately,
  since, over the, in the, for, to my, instead, etf, price$, price (?:today|now|in|on|last), quote, news, earnings,
  dividends?, pe, p/e, revenue, valuation, financials, market cap, margins, sales, profits?, debt, eps, fair value, intrinsic, free cash, worth,
  cheap, cheaper, expensive, profitable, risky, better, safer, fairly, trading, going, been, done,
  do, pay, make, report, perform\\w*, drop\\w*, fall\\w*, fell, jump\\w*, tank\\w*, crash\\w*, mov\\w+,
  go, close, own\\w*, hold\\w*, buy\\w*, bought, sell\\w*, sold, portfolio`);

const LIST_SEPARATOR = /^\s*(?:,|\/|,? ?(?:and|or)|vs\.?|versus|to|with|than|against)\s*$/i;

const PRODUCT_TERM = createStartPattern(`(?:credit |debit |gift |rewards |store )?cards?, accounts?,
  app, pay(?= (?:safe|work|to|or|and|for|on|at)\\b), prime, subscriptions?, memberships?, packages?,
  order, delivery, driver, gig, host, rental, income(?! statement), bill, balance(?! sheet), checking, savings, loan,
  mortgage, ira, roth, 401k, brokerage, finance, sheets, docs, maps, excel, watch, music, store, pie,
  juice, phone, laptop, trip, vacation, habit, coffee, latte, lease, truck, model [3sxy], status,
  holder, application, hours, near (?:me|you|my|here), open(?! (?:at|higher|lower|up|down))`);

const CUSTOMER_PHRASE =
  createEndPattern(`(?:work|works|working|worked|job|shop|shopping) (?:at|for),
  (?:drive|driving|deliver|delivering) for, (?:account|ira|roth|401k|bank|card) (?:at|with|from),
  (?:spend|spent|spending)(?: \\S+){0,4} (?:at|on), (?:saw|read|guy|someone|everyone|people|post|mentioned|trending)(?: \\S+)? on,
  cancel, cancell?ing, skip, skipping, quit, using, use, via, through, daily, h-?1b, f-?1, student, visitor, tourist, work,
  (?:buy|buying|bought|afford|lease|leasing|finance|for|on|get|want) an?(?: new| used)?`);

export function hasEvidence(evidence: Evidence, text: string, span: Span): boolean {
  if (evidence === 'none') return true;
  const precedingText = text.slice(0, span.start);
  const followingText = text.slice(span.end);
  const hasOpener = NAME_OPENER.test(precedingText);
  const hasSecurityTerm =
    SECURITY_TERM.test(followingText) && (hasOpener || /\bmy $/i.test(precedingText));
  if (evidence === 'security_term') return hasSecurityTerm;
  if (evidence === 'proper_noun') return hasSecurityTerm && /[A-Z]/.test(text.charAt(span.start));
  return hasSecurityTerm || (hasOpener && NAME_CLOSER.test(followingText));
}

/** True when `span` and `other` are neighbours in a list, as in "walmart vs target". */
export function isListedWith(text: string, span: Span, other: Span): boolean {
  return span.start < other.start
    ? LIST_SEPARATOR.test(text.slice(span.end, other.start)) &&
        NAME_OPENER.test(text.slice(0, span.start))
    : isNextInList(text.slice(other.end, span.start), text.slice(span.end));
}

/** The middle name of "walmart target or costco" has only a space before it. */
function isNextInList(separator: string, followingText: string): boolean {
  return separator === ' '
    ? /^ (?:or|and|vs)\b/i.test(followingText)
    : LIST_SEPARATOR.test(separator) && NAME_CLOSER.test(followingText);
}

/** True when a company is named as a product, shop or employer, as in "my visa card". */
export function isBrandUsage(text: string, span: Span): boolean {
  const followingText = text.slice(span.end);
  if (SECURITY_TERM.test(followingText)) return false;
  const precedingText = text.slice(0, span.start);
  const asksOpeningHours =
    /\b(?:what time|when) does $/i.test(precedingText) && /^ (?:open|close)\b/i.test(followingText);
  return (
    asksOpeningHours || PRODUCT_TERM.test(followingText) || CUSTOMER_PHRASE.test(precedingText)
  );
}
