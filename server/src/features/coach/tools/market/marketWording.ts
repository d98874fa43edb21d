import type { MarketStatus, PriceFreshness } from '@keelson/core/api/market';
import type { MoveSize } from '@keelson/core/api/marketOverview';
import { formatEasternInstant } from '@keelson/core/formatting/dates';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { capitalizeFirst } from '@keelson/core/formatting/text';
import { MOVE_SIZE_LABELS } from '@keelson/core/market/marketSummary';
import { Decimal, type DecimalValue } from '@keelson/core/math/decimal';

import { getNewYorkDate } from '../../../../calendar/newYorkTime';

const FALL_PATTERN =
  /\b(down|red|drop\w*|fall\w*|fell|tank\w*|crash\w*|s[aiu]nk\w*|plung\w*|dump\w*|dip\w*|slump\w*|sell[ -]?off|badly|los(?:ing|ers?|t)|worst|lag\w*|weak\w*|hardest|drag\w*|crushed|hammered|hurt\w*|declin\w*|slid\w*|bottom|flop\w*|brunt|sold off|destroyed|bloodbath)\b/i;
const RISE_PATTERN =
  /\b((?<!what'?s |woke |holding )up|green|ris(?:e|ing)|rose|jump\w*|rall\w*|soar\w*|surg\w*|spik\w*|pop\w*|moon\w*|gain\w*|winners?|best|lead\w*|strong\w*)\b/i;

/** The answer's opening sentence. */
export function formatLead(sentence: string): string {
  return `**${capitalizeFirst(sentence)}.**`;
}

/** "Yes, " or "No, " when `text` is a yes-or-no question about `subjectPattern`. */
export function getYesOrNoPrefix(text: string, subjectPattern: RegExp, isYes: boolean): string {
  if (!/^\W*(is|are|does|do|did|was)\b/i.test(text) || !subjectPattern.test(text)) return '';
  return isYes ? 'Yes, ' : 'No, ';
}

/** `9:40 AM ET`, with the date unless it is today. */
export function formatEasternTime(instant: string, currentDate: string): string {
  const style = getNewYorkDate(new Date(instant)) === currentDate ? 'time' : 'monthDayTime';
  return formatEasternInstant(instant, style);
}

/** Without its sign, and with cents only where they matter. */
export function formatUnsignedUsd(amount: DecimalValue): string {
  const size = new Decimal(amount).abs();
  return formatUsd(size, size.lt(10) && !size.toDecimalPlaces(2).isInteger() ? 2 : 0);
}

/** `is up 1.25%`, or `rose 1.25%` once the period is over. */
export function describeMove(changePct: number, isOver: boolean, fractionDigits = 2): string {
  const size = formatPct(Math.abs(changePct), fractionDigits);
  if (!/[1-9]/.test(size)) return isOver ? 'was flat' : 'is flat';
  if (changePct > 0) return `${isOver ? 'rose' : 'is up'} ${size}`;
  return `${isOver ? 'fell' : 'is down'} ${size}`;
}

/** `gained 12.5%` */
export function describeReturn(returnPct: number): string {
  return `${returnPct < 0 ? 'lost' : 'gained'} ${formatPct(Math.abs(returnPct))}`;
}

/** Completes "That is …". */
export function describeMoveSize({ level, median_move_pct }: MoveSize): string {
  const article = level === 'ordinary' ? 'an' : 'a';
  return `${article} ${MOVE_SIZE_LABELS[level]} move: a typical day is about ${formatPct(median_move_pct, median_move_pct < 0.1 ? 2 : 1)} up or down`;
}

/** The direction that a question's words speak of; null for both or neither. */
export function findMentionedDirection(text: string): 'up' | 'down' | null {
  const mentionsFall = FALL_PATTERN.test(text);
  if (mentionsFall === RISE_PATTERN.test(text)) return null;
  return mentionsFall ? 'down' : 'up';
}

/** Whether the question assumes a fall when the price rose, or the reverse. */
export function contradictsMove(text: string, changePct: number): boolean {
  return (
    Math.abs(changePct) >= 0.1 && findMentionedDirection(text) === (changePct > 0 ? 'down' : 'up')
  );
}

/** Null for a current, live price. */
export function describeFreshness(freshness: PriceFreshness, status: MarketStatus): string | null {
  if (freshness.is_stale) {
    return `I can’t get newer prices right now, so these figures are from ${formatEasternTime(freshness.as_of, status.current_date)}.`;
  }
  if (freshness.feed === 'end_of_day') return 'These are end-of-day prices.';
  return freshness.feed === 'delayed' && status.is_open
    ? 'Prices are delayed by 15 minutes.'
    : null;
}

/** `up from 4.10%` */
export function compareRates(ratePct: number, earlierPct: number, fractionDigits: number): string {
  const earlierText = formatPct(earlierPct, fractionDigits);
  if (formatPct(ratePct, fractionDigits) === earlierText) return 'the same as';
  return `${ratePct > earlierPct ? 'up' : 'down'} from ${earlierText}`;
}
