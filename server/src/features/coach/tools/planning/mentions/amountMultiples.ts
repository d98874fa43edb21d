import { formatExactUsd } from '@keelson/core/formatting/numbers';

import { convertNumberWords } from '../../../understanding/parsing/numberWords';
import type { MentionContext } from '../../../understanding/question';

/** Captures the 2 of "2 kids". Shares are absent, since a price per share is an input by itself. */
export const ITEM_COUNT_PATTERN =
  /(?<![\d$.,])\b([2-9]) (?:(?:credit|student|savings|plane) )?(?:of us|kids|children|adults|people|cards|loans|funds|cds|accounts|tickets|trips|cars)\b/;

const PER_ITEM_PATTERN =
  /^(?:(?:dollars|bucks) )?(?:(?:a|per|every) (?:day|week|month|year) )?(?:(?:for |on |in )?each\b(?! (?:day|week|month|quarter|year|pay|time))|apiece\b|(?:a|per) (?:person|head|kid|child|ticket|card)\b)/;
const COUPLE_PATTERN = /\b(?:we|wife|husband|partner|spouse)\b/;
const PER_PARTNER_PATTERN =
  /\b(?:we|i|us|wife|husband|partner|spouse) (?:each|both) (?:make|earn|get|have|owe|save|invest|add|contribute|put|take|bring)(?: [a-z]+)?$/;

/** `interpretation` completes "I assumed …". */
export type TotalAmount = { value: number; interpretation: string };

/** The total of an amount that `message` gives per item or person, as in "2 kids at 1,500 each". */
export function findTotalAmount(
  amount: MentionContext & { value: number },
  message: string,
): TotalAmount | undefined {
  const itemCount = findItemCount(amount, convertNumberWords(message.toLowerCase()));
  if (itemCount === undefined) return undefined;
  const value = amount.value * itemCount;
  return {
    value,
    interpretation: `${formatExactUsd(value)} in all (${itemCount} × ${formatExactUsd(amount.value)})`,
  };
}

function findItemCount(
  { precedingText, followingText }: MentionContext,
  text: string,
): number | undefined {
  if (PER_PARTNER_PATTERN.test(precedingText)) return 2;
  if (!PER_ITEM_PATTERN.test(followingText)) return undefined;
  const digits = ITEM_COUNT_PATTERN.exec(text)?.[1];
  if (digits) return Number(digits);
  return COUPLE_PATTERN.test(precedingText) && !/\d/.test(precedingText) ? 2 : undefined;
}
