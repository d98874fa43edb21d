import type { Allocation } from '@keelson/core/planning/allocation';
import { createAllocation } from '@keelson/core/planning/allocationTables';

const RATIO_PATTERN = /(?<![\d$/.,-])(\d{1,3}) ?[/-] ?(\d{1,3})(?:[/-](\d{1,2}))?(?![\dk/])/g;
const CLASS_PCT_PATTERN =
  /(?<![\d.])(\d{1,2}|100) ?(?:%|percent) (?:in |into )?(stock|equit|bond)/i;
const ALL_STOCKS_PATTERN = /(?<!sell )\b(?:all|only|entirely) (?:in )?(?:stocks|equities)\b/i;
const BONDS_FIRST_PATTERN = /\d (?:in )?bonds?(?: ?\/ ?| to | and )stock/i;

/** "I'm 100% stocks" states what the user holds, not what they ask for. */
const CURRENT_SPLIT_PATTERN =
  /(?<!if )\b(?:i['’]?m|i am|we['’]?re|we are|currently|(?:401k|ira|account|portfolio|fund) is)(?: at| in)? (?:[\d/]+|all)/gi;

/** A ratio beside these words divides something other than stocks and bonds. */
const OTHER_RATIO_PATTERN = /\b(?:international|foreign|roth|debts?|cards?|loans?|savings)\b/i;

/** The allocations that `message` proposes: "60/40", "70/20/10" (with cash), "80% stocks". */
export function listRequestedAllocations(message: string): Allocation[] {
  const text = message.replace(CURRENT_SPLIT_PATTERN, '');
  const ratios = OTHER_RATIO_PATTERN.test(text) ? [] : [...text.matchAll(RATIO_PATTERN)];
  const allocations = ratios.flatMap((match) => {
    const [firstPct = 0, secondPct = 0, cashPct = 0] = match.slice(1).filter(Boolean).map(Number);
    if (firstPct + secondPct + cashPct !== 100) return [];
    return createAllocation(BONDS_FIRST_PATTERN.test(text) ? secondPct : firstPct, cashPct);
  });
  if (allocations.length > 0) return allocations;

  const [, digits, assetClass] = CLASS_PCT_PATTERN.exec(text.toLowerCase()) ?? [];
  if (digits)
    return [createAllocation(assetClass === 'bond' ? 100 - Number(digits) : Number(digits))];
  return ALL_STOCKS_PATTERN.test(text) ? [createAllocation(100)] : [];
}
