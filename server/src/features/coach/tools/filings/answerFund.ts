import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { joinSentences } from '@keelson/core/formatting/text';
import { formatQuarter } from '@keelson/core/funds/labels';
import { pick } from 'es-toolkit';

import type { FundOverview } from '../../../funds/service';
import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { stateFacts } from '../askedFacts';
import { createTextResult } from '../commonResults';
import { markFilingOrigin } from '../sources';
import type { ToolContext, ToolResult } from '../tool';
import {
  describeCommonPositions,
  describeHoldings,
  describePositions,
  describeTrades,
  type FundQuarter,
  type FundWording,
  isTradeTopic,
  listFilingFacts,
} from './describeFundQuarter';
import {
  FILING_CAVEAT,
  LESSON_FOLLOW_UP,
  listPositionFigures,
  TREND_FOLLOW_UPS,
} from './fundWording';
import { isAboutOwnHoldings } from './questionScope';

type Question = RoutedQuestion<'fund_activity'>;

/** Answers about one fund, or about its positions in `question.symbols`. */
export async function answerFund(
  overview: FundOverview,
  question: Question,
  context: ToolContext,
): Promise<ToolResult> {
  const { name, manager, report, is_sample } = overview;
  const firm = escapeMarkdown(manager ? `${name} (${manager})` : name);
  if (!report) {
    const text = `**I have no filing from ${firm} yet.** We track it, and its holdings appear here once its first report has been read.`;
    return createTextResult(text, TREND_FOLLOW_UPS);
  }

  const fund = { ...overview, report, firm, quarter: formatQuarter(report.period) };
  const { facts, positions, measure } = await selectWording(fund, question, context);
  const sentences = stateFacts(
    question,
    [{ text: describeMissingPeriod(fund, question) }, ...listFilingFacts(fund), ...facts],
    firm,
  );
  const card = {
    fund: pick(fund, ['id', 'name', 'manager', 'cik']),
    period: report.period,
    measure,
    positions,
  };
  return {
    text: `${joinSentences(...sentences)}\n\n${FILING_CAVEAT}`,
    figures: positions.flatMap((position) => listPositionFigures(name, position)),
    cards: positions.length > 0 ? [{ type: 'fund_positions', ...card }] : [],
    sources: [
      {
        title: markFilingOrigin(`${name} 13F for ${fund.quarter}`, is_sample),
        as_of: report.filed_on,
        url: report.filing_url,
      },
    ],
    followUps: listFollowUps(name, question.topic),
  };
}

function describeMissingPeriod({ quarter }: FundQuarter, { text }: Question): string | null {
  const namedPeriods = text.toUpperCase().match(/\b(Q[1-4]|(19|20)\d\d)\b/g) ?? [];
  if (namedPeriods.every((name) => quarter.includes(name))) return null;
  return `I can only speak for the latest filing, ${quarter}; the fund’s page has up to two years of earlier ones.`;
}

async function selectWording(
  fund: FundQuarter,
  question: Question,
  { funds, investor }: ToolContext,
): Promise<FundWording> {
  const { symbols, topic } = question;
  const key = { fund_id: fund.id, period: fund.report.period };
  if (symbols.length > 0)
    return describePositions(fund, question, await funds.findPositions(key, symbols));
  if (isTradeTopic(topic)) return describeTrades(fund, topic);

  const ownSymbols = investor?.portfolio.holdings.map(({ symbol }) => symbol) ?? [];
  const commonPositions = (await funds.findPositions(key, ownSymbols)).filter(
    ({ shares }) => shares > 0,
  );
  return investor && isAboutOwnHoldings(question)
    ? describeCommonPositions(fund, commonPositions)
    : describeHoldings(fund, commonPositions);
}

function listFollowUps(name: string, topic: Topic<'fund_activity'>): SuggestedQuestion[] {
  const followUps: SuggestedQuestion[] = [
    { text: `What does ${name} hold?`, intent: 'fund_activity', topic: 'holdings' },
    { text: `What did ${name} buy?`, intent: 'fund_activity', topic: 'purchases' },
    { text: `What did ${name} sell?`, intent: 'fund_activity', topic: 'sales' },
  ];
  return [
    ...followUps.filter((followUp) => followUp.topic !== topic).slice(0, 2),
    LESSON_FOLLOW_UP,
  ];
}
