import { maxBy } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { RECEIVED_MONEY_PATTERN } from './amountRolePatterns';
import { getMentionPhrase } from './mentionPhrase';

const PENDING_BILLS_PATTERN =
  /\bbut\b(?!.*\b(?:no|paid|covered)\b).*\b(?:bills|rent)\b|\b(?:bills|rent)(?: are| is)? (?:due|coming|to pay)\b/i;

/** Whether the largest amount is money that the user holds, as in "I got 1,000 but have bills". */
export function isAboutReceivedMoney({ amounts }: RoutedQuestion): boolean {
  const largestAmount = maxBy(amounts, ({ value }) => value);
  return (
    largestAmount !== undefined && RECEIVED_MONEY_PATTERN.test(getMentionPhrase(largestAmount))
  );
}

/** Whether the message names bills beside its only amount, without saying how large they are. */
export function hasUnpricedBills({ amounts, text }: RoutedQuestion): boolean {
  return amounts.length === 1 && PENDING_BILLS_PATTERN.test(text);
}
