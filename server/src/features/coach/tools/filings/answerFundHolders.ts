import type { FundHolder } from '@keelson/core/api/funds';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatAbbreviatedUsd, formatPct } from '@keelson/core/formatting/numbers';
import { listHoldersByRanking, RANKINGS } from '@keelson/core/funds/rankings';
import { compact } from 'es-toolkit';

import type { Topic } from '../../understanding/topics';
import type { ToolContext, ToolResult } from '../tool';
import {
  createCoverageSource,
  FILING_CAVEAT,
  joinNames,
  listPositionFigures,
  MAX_CARD_ROW_COUNT,
  TOPIC_RANKINGS,
  TREND_FOLLOW_UPS,
} from './fundWording';

export async function answerFundHolders(
  symbol: string,
  topic: Topic<'fund_activity'>,
  { funds }: ToolContext,
): Promise<ToolResult> {
  const { holders, ...coverage } = await funds.getFundHolders(symbol);
  const name = holders[0]?.position.name ?? symbol;
  const { verb } = RANKINGS[TOPIC_RANKINGS[topic]];
  const matches = listHoldersByRanking(holders, TOPIC_RANKINGS[topic]);
  const count = `${matches.length || 'None'} of the ${coverage.fund_count} funds we track`;
  const examples =
    matches.length > 0 ? `, led by ${joinNames(matches.map(({ fund }) => fund))}` : '';
  const cardHolders = (matches.length > 0 ? matches : holders).slice(0, MAX_CARD_ROW_COUNT);
  return {
    text: `**${count} ${verb} ${escapeMarkdown(name)} in their latest quarter${examples}.** ${describeHolders(holders)}\n\n${FILING_CAVEAT}`,
    figures: cardHolders.flatMap(({ fund, position }) => listPositionFigures(fund.name, position)),
    cards: holders.length > 0 ? [{ type: 'fund_holders', symbol, name, holders: cardHolders }] : [],
    sources: [createCoverageSource(coverage)],
    followUps: [
      { text: `Should I buy ${symbol}?`, intent: 'suggestion', topic: 'buy_security' },
      ...TREND_FOLLOW_UPS.filter((followUp) => followUp.topic !== 'sales'),
    ],
  };
}

function describeHolders(holders: FundHolder[]): string {
  const [largest] = holders;
  if (!largest)
    return 'That is no mark against it: we follow a short list of well-known investors, and most own only a few dozen companies.';
  const buyerCount = listHoldersByRanking(holders, 'most_bought').length;
  const sellerCount = listHoldersByRanking(holders, 'most_sold').length;
  const { shares, value_usd, weight_pct } = largest.position;
  return compact([
    shares > 0 &&
      `It matters most to ${joinNames([largest.fund])}, whose ${formatAbbreviatedUsd(value_usd)} stake is ${formatPct(weight_pct)} of the stocks it reports.`,
    buyerCount + sellerCount > 0 &&
      `In all, ${buyerCount || 'none'} bought shares and ${sellerCount || 'none'} sold.`,
  ]).join(' ');
}
