import type { FundPosition, FundReport, PositionChange } from '@keelson/core/api/funds';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import {
  formatAbbreviated,
  formatAbbreviatedUsd,
  formatPct,
} from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, joinList } from '@keelson/core/formatting/text';
import { compact } from 'es-toolkit';

import type { FundOverview } from '../../../funds/service';
import type { RoutedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import type { Fact } from '../askedFacts';
import { describeChange, joinNames, MAX_CARD_ROW_COUNT } from './fundWording';

type Question = RoutedQuestion<'fund_activity'>;

/** `firm` and `quarter` are ready for Markdown. */
export type FundQuarter = FundOverview & { report: FundReport; firm: string; quarter: string };

/** In `facts`, "It" is the fund. `positions` and `measure` fill the card. */
export type FundWording = {
  facts: Fact[];
  positions: FundPosition[];
  measure: 'weight_pct' | 'traded_value_usd';
};

const TRADE_COUNT_PER_DIRECTION = 3;

/** What any answer about a filing can be asked. */
export function listFilingFacts({ quarter, report }: FundQuarter): Fact[] {
  return [
    {
      cue: /\b(?:cash|short|shorting|options|puts|bonds)\b/,
      text: 'I see only the US-listed shares that a fund owns, not its cash, bonds, options or short sales.',
    },
    {
      cue: /\bwhy\b|how come|signal|bullish|bearish/,
      text: 'A filing shows what a fund traded, never why.',
    },
    {
      cue: /what price|since when|when did .*(?:buy|sell|trim|add)/,
      text: 'A filing gives neither the dates nor the prices of trades.',
    },
    {
      cue: /\bfiled?\b|come out|as of|that recent|what quarter|how old/,
      text: `It filed this report on ${formatCalendarDate(report.filed_on, 'monthDayYear')}, for the end of ${quarter}.`,
    },
  ].map((fact) => ({ ...fact, isCueRequired: true }));
}

export function describeHoldings(
  fund: FundQuarter,
  commonPositions: FundPosition[] = [],
): FundWording {
  const { firm, quarter, report, top_positions } = fund;
  const [largest] = top_positions;
  return {
    facts: [
      { text: `It ${describeTopPositions(fund)}.` },
      {
        cue: /\b(?:biggest|largest|top|main|favou?rite) (?:position|holding|stock|bet|stake|one)\b|the most of|percent|concentrat/,
        text:
          largest &&
          `${joinNames([largest])} is the largest holding of ${firm}, at ${formatPct(largest.weight_pct)}.`,
        isCueRequired: true,
      },
      {
        cue: /how (?:big|many|much)|worth|total|number of/,
        text: `It had ${formatCountWithNoun(report.position_count, 'position')} worth ${formatAbbreviatedUsd(report.total_value_usd)} at the end of ${quarter}.`,
      },
      { text: commonPositions.length > 0 && `Like you, it owns ${joinNames(commonPositions)}.` },
    ],
    positions: top_positions,
    measure: 'weight_pct',
  };
}

export function describeCommonPositions(fund: FundQuarter, positions: FundPosition[]): FundWording {
  if (positions.length === 0)
    return leadHoldingsWith(`You and ${fund.firm} have no holdings in common.`, fund);
  return {
    ...leadHoldingsWith(
      `You share ${formatCountWithNoun(positions.length, 'holding')} with ${fund.firm}, led by ${joinNames(positions)}.`,
      fund,
    ),
    positions: positions.slice(0, MAX_CARD_ROW_COUNT),
  };
}

function leadHoldingsWith(lead: string, fund: FundQuarter): FundWording {
  const holdings = describeHoldings(fund);
  const details = holdings.facts.flatMap(({ text, isCueRequired }) =>
    isCueRequired ? [] : { text },
  );
  return { ...holdings, facts: [{ text: lead }, ...details] };
}

export function describeTrades(fund: FundQuarter, topic: Topic<'fund_activity'>): FundWording {
  const { firm, quarter, report, purchases, sales } = fund;
  const counts = report.change_counts;
  if (!counts) {
    return leadHoldingsWith(
      `I can’t tell what ${firm} traded in ${quarter}, since I have no filing for the quarter before.`,
      fund,
    );
  }

  const sides = compact([
    topic !== 'sales' && { verb: 'bought', noun: 'purchase', trades: purchases },
    topic !== 'purchases' && { verb: 'sold', noun: 'sale', trades: sales },
  ]);
  const hasBothSides = sides.length > 1;
  // Naming one stock on each side keeps the lead of a full summary short.
  const actions = sides.map(({ verb, trades }) => {
    if (trades.length === 0) return `${verb} nothing`;
    return hasBothSides && trades.length > 1
      ? `${verb} ${joinNames(trades.slice(0, 1))} the most`
      : `${verb} shares of ${joinNames(trades)}`;
  });
  return {
    facts: [
      {
        cue: /\b(?:anything|brand|any) new\b|new (?:position|name|buy|stock)|newest|first time|fresh/,
        isCueRequired: true,
        text:
          topic === 'purchases' &&
          describeWholePositions(
            'opened',
            counts.new,
            purchases.filter(({ change }) => change === 'new'),
            quarter,
          ),
      },
      {
        cue: /exit|complete|entire|in full|close[ds]? out|(?:get|got) out/,
        isCueRequired: true,
        text:
          topic === 'sales' &&
          describeWholePositions(
            'closed',
            counts.sold,
            sales.filter(({ change }) => change === 'sold'),
            quarter,
          ),
      },
      { text: `In ${quarter}, ${firm} ${actions.join(', and ')}.` },
      ...(hasBothSides ? [] : sides).map(({ noun, trades }) => ({
        cue: /biggest|largest|the most|how (?:much|big)|\bsize\b/,
        text: describeLargestTrade(noun, trades),
      })),
      { cue: /how many|turnover|busy|change much/, text: describeChangeCounts(counts) },
    ],
    positions: sides.flatMap(({ trades }) =>
      trades.slice(0, hasBothSides ? TRADE_COUNT_PER_DIRECTION : MAX_CARD_ROW_COUNT),
    ),
    measure: 'traded_value_usd',
  };
}

/** `largestTrades` may hold only some of the `count` positions. */
function describeWholePositions(
  verb: string,
  count: number,
  largestTrades: FundPosition[],
  quarter: string,
): string {
  if (count === 0) return `It ${verb} no position in ${quarter}.`;
  const names =
    largestTrades.length > 0
      ? `, ${count > 1 ? 'including' : 'in'} ${joinNames(largestTrades)}`
      : '';
  return `It ${verb} ${formatCountWithNoun(count, 'position')} in ${quarter}${names}.`;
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

export function describePositions(
  fund: FundQuarter,
  question: Question,
  positions: FundPosition[],
): FundWording {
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
    facts: clauses.map((clause) => ({ text: `It ${clause}.` })),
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

export function isTradeTopic(topic: Topic<'fund_activity'>): boolean {
  return topic !== 'holdings' && topic !== 'holders';
}
