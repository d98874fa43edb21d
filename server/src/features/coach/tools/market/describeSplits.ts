import { formatCalendarDate } from '@keelson/core/formatting/dates';

import type { ToolResult } from '../tool';
import { listSecurityQuestions } from './followUps';
import { type MarketRequest, reportUnavailable, type Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { formatLead } from './marketWording';
import { loadSessionCard } from './securityParts';

export const SPLIT_PATTERN = /\bsplit/i;

export async function describeSplits(
  request: MarketRequest,
  subject: Subject,
): Promise<ToolResult> {
  const { symbol, fullName, quote } = subject;
  const splits = (await request.market.getSplits([symbol])).get(symbol);
  if (!splits) return reportUnavailable(`the splits of ${fullName}`);
  const split = splits.at(-1);
  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      formatLead(
        split
          ? `${fullName} last split ${split.split_to}-for-${split.split_from}, on ${formatCalendarDate(split.execution_date, 'monthDayYear')}`
          : `I have no recent split on record for ${fullName}`,
      ),
      'A split changes the number of shares and the price of each, not the value of what you own.',
      'I can’t see splits that are still to come.',
    ],
    cards: [await loadSessionCard(request, subject)],
    followUps: listSecurityQuestions(symbol, 'headlines', 'performance'),
  });
}
