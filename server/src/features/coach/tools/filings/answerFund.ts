import type { FundPosition, FundReport, PositionChange } from '@keelson/core/api/funds';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import {
  formatAbbreviated,
  formatAbbreviatedUsd,
  formatPct,
} from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, joinList, joinSentences } from '@keelson/core/formatting/text';
import { formatQuarter } from '@keelson/core/funds/labels';
import { compact, pick } from 'es-toolkit';

import type { FundOverview } from '../../../funds/service';
import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { createTextResult } from '../commonResults';
import { markFilingOrigin } from '../sources';
import type { ToolContext, ToolResult } from '../tool';
import {
  describeChange,
  FILING_CAVEAT,
  joinNames,
  LESSON_FOLLOW_UP,
  listPositionFigures,
  MAX_CARD_ROW_COUNT,
  TREND_FOLLOW_UPS,
} from './fundWording';
import { isAboutOwnHoldings } from './questionScope';

type Question = RoutedQuestion<'fund_activity'>;

/** `firm` and `quarter` are ready for Markdown. */
type FundQuarter = FundOverview & { report: FundReport; firm: string; quarter: string };

type Wording = {
  headline: string;
  details: (string | null)[];
  positions: FundPosition[];
  measure: 'weight_pct' | 'traded_value_usd';
};

const TRADE_COUNT_PER_DIRECTION = 3;
const LARGEST_POSITION_PATTERN =
  /\b(biggest|largest|top|main|favou?rite) (position|holding|stock|bet|stake)\b/i;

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
  const { headline, details, positions, measure } = await selectWording(fund, question, context);
  const limitation = describeLimitation(fund, question);
  const card = {
    fund: pick(fund, ['id', 'name', 'manager', 'cik']),
    period: report.period,
    measure,
    positions,
  };
  return {
    text: `**${limitation ?? headline}** ${joinSentences(limitation && headline, ...details)}\n\n${FILING_CAVEAT}`,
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

function describeLimitation({ quarter }: FundQuarter, { text }: Question): string | null {
  if (/\b(cash|short|shorting|options|puts|bonds)\b/i.test(text)) {
    return 'I see only the US-listed shares that a fund owns, not its cash, bonds, options or short sales.';
  }
  const namedPeriods = text.toUpperCase().match(/\b(Q[1-4]|(19|20)\d\d)\b/g) ?? [];
  if (namedPeriods.every((name) => quarter.includes(name))) return null;
  return `I can only speak for the latest filing, ${quarter}; the fund’s page has up to two years of earlier ones.`;
}

async function selectWording(
  fund: FundQuarter,
  question: Question,
  { funds, investor }: ToolContext,
): Promise<Wording> {
  const { symbols, topic } = question;
  const key = { fund_id: fund.id, period: fund.report.period };
  if (symbols.length > 0)
    return describePositions(fund, question, await funds.findPositions(key, symbols));
  if (isTradeTopic(topic)) return describeTrades(fund, topic);

  const ownSymbols = investor?.portfolio.holdings.map(({ symbol }) => symbol) ?? [];
  const commonPositions = (await funds.findPositions(key, ownSymbols)).filter(
    ({ shares }) => shares > 0,
  );
  if (investor && isAboutOwnHoldings(question))
    return describeCommonPositions(fund, commonPositions);
  const holdings = describeHoldings(fund, commonPositions);
  const [largest] = fund.top_positions;
  return largest && LARGEST_POSITION_PATTERN.test(question.text)
    ? { ...holdings, headline: `${joinNames([largest])} is the largest holding of ${fund.firm}.` }
    : holdings;
}

function describeHoldings(fund: FundQuarter, commonPositions: FundPosition[]): Wording {
  const { firm, quarter, report, top_positions } = fund;
  const [largest] = top_positions;
  return {
    headline: `${firm} ${describeTopPositions(fund)}.`,
    details: [
      `At the end of ${quarter} it had ${formatCountWithNoun(report.position_count, 'position')} worth ${formatAbbreviatedUsd(report.total_value_usd)}.`,
      largest
        ? `${joinNames([largest])} alone was ${formatPct(largest.weight_pct)} of that.`
        : null,
      commonPositions.length > 0 ? `Like you, it owns ${joinNames(commonPositions)}.` : null,
    ],
    positions: top_positions,
    measure: 'weight_pct',
  };
}

function describeCommonPositions(fund: FundQuarter, positions: FundPosition[]): Wording {
  const holdings = describeHoldings(fund, []);
  if (positions.length === 0) {
    const headline = `You and ${fund.firm} have no holdings in common.`;
    return {
      ...holdings,
      headline,
      details: [`It ${describeTopPositions(fund)}.`, ...holdings.details],
    };
  }
  return {
    ...holdings,
    headline: `You share ${formatCountWithNoun(positions.length, 'holding')} with ${fund.firm}, led by ${joinNames(positions)}.`,
    positions: positions.slice(0, MAX_CARD_ROW_COUNT),
  };
}

function describeTrades(fund: FundQuarter, topic: Topic<'fund_activity'>): Wording {
  const { firm, quarter, report } = fund;
  if (!report.change_counts) {
    const holdings = describeHoldings(fund, []);
    const headline = `I can’t tell what ${firm} traded in ${quarter}, since I have no filing for the quarter before.`;
    return {
      ...holdings,
      headline,
      details: [`It ${describeTopPositions(fund)}.`, ...holdings.details],
    };
  }

  const sides = compact([
    topic !== 'sales' && { verb: 'bought', noun: 'purchase', trades: fund.purchases },
    topic !== 'purchases' && { verb: 'sold', noun: 'sale', trades: fund.sales },
  ]);
  const actions = sides.map(({ verb, trades }) =>
    trades.length > 0 ? `${verb} shares of ${joinNames(trades)}` : `${verb} nothing`,
  );

  const rowCount = sides.length > 1 ? TRADE_COUNT_PER_DIRECTION : MAX_CARD_ROW_COUNT;
  return {
    headline: `In ${quarter}, ${firm} ${actions.join(', and ')}.`,
    details: [
      ...sides.map(({ noun, trades }) => describeLargestTrade(noun, trades)),
      describeChangeCounts(report.change_counts),
    ],
    positions: sides.flatMap(({ trades }) => trades.slice(0, rowCount)),
    measure: 'traded_value_usd',
  };
}

function describeChangeCounts(counts: Record<PositionChange, number>): string | null {
  const actions = Object.entries({
    opened: counts.new,
    'added to': counts.added,
    reduced: counts.reduced,
    closed: counts.sold,
  })
    .filter(([, count]) => count > 0)
    .map(
      ([verb, count], index) =>
        `${verb} ${index === 0 ? formatCountWithNoun(count, 'position') : count}`,
    );
  return actions.length > 0 ? `In all, it ${joinList(actions)}.` : null;
}

function describeLargestTrade(noun: string, [trade]: FundPosition[]): string | null {
  if (!trade) return null;
  const amount = formatAbbreviatedUsd(Math.abs(trade.traded_value_usd));
  return `Its largest ${noun} was about ${amount} of ${joinNames([trade])}, where it ${describeChange(trade)}.`;
}

function describePositions(
  fund: FundQuarter,
  question: Question,
  positions: FundPosition[],
): Wording {
  const { symbols } = question;
  const absentSymbols = symbols.filter(
    (symbol) => !positions.some((position) => position.symbol === symbol),
  );
  const clauses = positions.flatMap((position) =>
    describePosition(position, fund.quarter, question),
  );
  if (absentSymbols.length > 0) {
    clauses.push(`reported no shares of ${joinList(absentSymbols, 'or')} for ${fund.quarter}`);
  }
  if (positions.every(({ shares }) => shares === 0)) clauses.push(describeTopPositions(fund));
  const otherPositions = fund.top_positions.filter(({ symbol }) => !symbols.includes(symbol ?? ''));
  return {
    headline: `${fund.firm} ${clauses[0]}.`,
    details: clauses.slice(1).map((clause) => `It ${clause}.`),
    positions: [...positions, ...otherPositions].slice(0, MAX_CARD_ROW_COUNT),
    measure: 'weight_pct',
  };
}

/** Each clause completes "The fund …". */
function describePosition(
  position: FundPosition,
  quarter: string,
  { topic, text }: Question,
): string[] {
  const { value_usd, traded_value_usd, shares, weight_pct } = position;
  const company = joinNames([position]);
  if (position.change === 'sold') {
    return [
      `sold all of its ${company} shares in ${quarter}`,
      `held ${formatAbbreviatedUsd(-traded_value_usd)} of them the quarter before`,
    ];
  }
  const change = describeChange(position);
  const trade = change && `${change} in ${company} during ${quarter}`;
  const stake = [
    `held ${formatAbbreviatedUsd(value_usd)} of ${company} at the end of ${quarter}`,
    `had ${formatAbbreviated(shares)} shares, ${formatPct(weight_pct)} of all that it reports`,
  ];
  if (isTradeTopic(topic)) return compact([trade, ...stake]);
  return compact([...(/how many/i.test(text) ? stake.toReversed() : stake), trade]);
}

function describeTopPositions({ top_positions }: FundQuarter): string {
  return top_positions.length > 0
    ? `has the most money in ${joinNames(top_positions)}`
    : 'reported no shares';
}

function isTradeTopic(topic: Topic<'fund_activity'>): boolean {
  return topic !== 'holdings' && topic !== 'holders';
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
