import type { FilingCoverage, SymbolActivity } from '@keelson/core/api/funds';
import { formatCountWithNoun, joinSentences } from '@keelson/core/formatting/text';
import { formatQuarter } from '@keelson/core/funds/labels';
import { rankActivity, type Ranking, RANKINGS } from '@keelson/core/funds/rankings';
import { compact } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import { requestPortfolioAccess } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import {
  createCoverageSource,
  FILING_CAVEAT,
  joinNames,
  MAX_CARD_ROW_COUNT,
  TOPIC_RANKINGS,
  TREND_FOLLOW_UPS,
} from './fundWording';
import { isAboutOwnHoldings, PORTFOLIO_ACCESS_OFFER } from './questionScope';

/** Ranks all symbols, or the user's own, by the number of tracked funds. */
export async function answerFundTrends(
  coverage: FilingCoverage & { period: string },
  question: RoutedQuestion<'fund_activity'>,
  { funds, investor }: ToolContext,
): Promise<ToolResult> {
  const followUps = TREND_FOLLOW_UPS.filter(({ topic }) => topic !== question.topic);
  const isPersonal = isAboutOwnHoldings(question);
  if (isPersonal && !investor)
    return requestPortfolioAccess(question, PORTFOLIO_ACCESS_OFFER, followUps);

  const activityBySymbol = await funds.getActivityBySymbol();
  const ownActivity = compact(
    investor?.portfolio.holdings.map(({ symbol }) => activityBySymbol.get(symbol)) ?? [],
  );
  const ranking = question.topic === 'moves' ? 'most_bought' : TOPIC_RANKINGS[question.topic];
  const ranked = rankActivity(isPersonal ? ownActivity : [...activityBySymbol.values()], ranking);
  const entries = ranked.slice(0, MAX_CARD_ROW_COUNT);
  const [leader] = entries;
  const details = joinSentences(
    `That counts the latest filings of ${coverage.fund_count} well-known investors, up to ${formatQuarter(coverage.period)}.`,
    leader &&
      `${joinNames([leader])} was ${RANKINGS[ranking].verb} by ${leader[RANKINGS[ranking].countField]} of them.`,
  );
  return {
    text: `**${describeRanking(ranked, ranking, isPersonal)}** ${details}\n\n${FILING_CAVEAT}`,
    figures: [],
    cards: leader ? [{ type: 'fund_trends', ranking, period: coverage.period, entries }] : [],
    sources: [createCoverageSource(coverage)],
    followUps,
  };
}

function describeRanking(ranked: SymbolActivity[], ranking: Ranking, isPersonal: boolean): string {
  const action = `The funds we track ${RANKINGS[ranking].verb}`;
  if (ranked.length === 0)
    return `${action} ${isPersonal ? 'none of your holdings' : 'no stock that I can name'}.`;
  return isPersonal
    ? `${action} ${formatCountWithNoun(ranked.length, 'stock')} that you own, led by ${joinNames(ranked)}.`
    : `${action} ${joinNames(ranked)} most often.`;
}
