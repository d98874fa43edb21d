import type { FundHolder } from '@keelson/core/api/funds';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatAbbreviatedUsd, formatPct } from '@keelson/core/formatting/numbers';
import { joinSentences } from '@keelson/core/formatting/text';
import { listHoldersByRanking, type Ranking, RANKINGS } from '@keelson/core/funds/rankings';

import type { RoutedQuestion } from '../../understanding/question';
import { type Fact, stateFacts } from '../askedFacts';
import type { ToolContext, ToolResult } from '../tool';
import {
  createCoverageSource,
  describeChange,
  FILING_CAVEAT,
  joinNames,
  listPositionFigures,
  MAX_CARD_ROW_COUNT,
  TOPIC_RANKINGS,
  TREND_FOLLOW_UPS,
} from './fundWording';

const NO_HOLDERS_NOTE =
  'That is no mark against it: we follow a short list of well-known investors, and most own only a few dozen companies.';

export async function answerFundHolders(
  symbol: string,
  question: RoutedQuestion<'fund_activity'>,
  { funds }: ToolContext,
): Promise<ToolResult> {
  const { holders, ...coverage } = await funds.getFundHolders(symbol);
  const name = holders[0]?.position.name ?? symbol;
  const ranking = TOPIC_RANKINGS[question.topic];
  const matches = listHoldersByRanking(holders, ranking);
  const count = `${matches.length || 'None'} of the ${coverage.fund_count} funds we track`;
  const facts: Fact[] = [
    { text: `${count} ${RANKINGS[ranking].verb} ${escapeMarkdown(name)} in their latest quarter.` },
    {
      cue: /the most|biggest|largest|top holder|how much/,
      text: matches[0] && describeLeader(matches[0], ranking),
    },
    {
      text:
        matches.length > 1 &&
        `Next ${matches.length > 2 ? 'come' : 'comes'} ${joinNames(matches.slice(1).map(({ fund }) => fund))}.`,
    },
    { cue: /\bnet\b|overall|mixed|buying or/, text: describeTradeCounts(holders) },
    { text: holders.length === 0 && NO_HOLDERS_NOTE },
  ];
  const cardHolders = (matches.length > 0 ? matches : holders).slice(0, MAX_CARD_ROW_COUNT);
  return {
    text: `${joinSentences(...stateFacts(question, facts, escapeMarkdown(name)))}\n\n${FILING_CAVEAT}`,
    figures: cardHolders.flatMap(({ fund, position }) => listPositionFigures(fund.name, position)),
    cards: holders.length > 0 ? [{ type: 'fund_holders', symbol, name, holders: cardHolders }] : [],
    sources: [createCoverageSource(coverage)],
    followUps: [
      { text: `Should I buy ${symbol}?`, intent: 'suggestion', topic: 'buy_security' },
      ...TREND_FOLLOW_UPS.filter((followUp) => followUp.topic !== 'sales'),
    ],
  };
}

function describeLeader({ fund, position }: FundHolder, ranking: Ranking): string {
  if (ranking === 'most_held') {
    return `It matters most to ${joinNames([fund])}, whose ${formatAbbreviatedUsd(position.value_usd)} stake is ${formatPct(position.weight_pct)} of the stocks it reports.`;
  }
  const amount = formatAbbreviatedUsd(Math.abs(position.traded_value_usd));
  return `The largest trade, about ${amount}, came from ${joinNames([fund])}, which ${describeChange(position)}.`;
}

function describeTradeCounts(holders: FundHolder[]): string | null {
  const buyerCount = listHoldersByRanking(holders, 'most_bought').length;
  const sellerCount = listHoldersByRanking(holders, 'most_sold').length;
  if (buyerCount + sellerCount === 0) return null;
  return `In all, ${buyerCount || 'none'} bought shares and ${sellerCount || 'none'} sold.`;
}
