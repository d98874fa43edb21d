import type { Intent } from '@keelson/core/coach/intents';

import type { Topic } from './topics';

/**
 * The lower-case words of the same clause around a figure, which tell a tool what it measures.
 * Names appear as placeholders, such as `{security}`.
 */
export type MentionContext = { precedingText: string; followingText: string };

export type AmountMention = MentionContext & {
  /** Dollars: "5k" is 5000. */
  value: number;
  cadence: 'once' | 'daily' | 'weekly' | 'biweekly' | 'monthly' | 'yearly';
};

export type RateMention = MentionContext & { valuePct: number };

export type DurationMention = MentionContext & { monthCount: number };

/** A span of market history, such as "this week", "since 2022" or "in 2025". */
export type LookbackPeriod = {
  /** A return is measured from the last close on or before this date. */
  baseDate: string;
  /** Null when the period runs to the latest price. */
  endDate: string | null;
  /** Completes "It is up 4% …": "this year", "over the past 5 years". */
  label: string;
};

export type ParsedQuestion = {
  text: string;
  /** In order of mention; a follow-up inherits them. Index and sector names give none. */
  symbols: string[];
  /** The ETFs that stand for a named index, sector or asset: "the nasdaq" gives QQQ. */
  proxySymbols: string[];
  /** Words written as tickers that match no instrument. */
  unknownSymbols: string[];
  /** Tracked funds, named by firm or manager; a follow-up inherits them. */
  fundIds: string[];
  /** Well-known investors whom the question names but whose filings are not tracked. */
  untrackedFundNames: string[];
  /** The figures of this message alone. A follow-up finds earlier ones through `previous`. */
  amounts: AmountMention[];
  rates: RateMention[];
  durations: DurationMention[];
  ages: (MentionContext & { age: number })[];
  calendarYears: number[];
  shareCounts: number[];
  /** Null for today, or when the question names none; a follow-up inherits it. */
  lookback: LookbackPeriod | null;
};

/** Most urgent first. */
export const DISTRESS_KINDS = ['self_harm', 'scam', 'debt_crisis'] as const;

export type DistressKind = (typeof DISTRESS_KINDS)[number];

/** A question that the coach offers as a chip, with the route that it must take when sent. */
export type SuggestedQuestion = { text: string; intent: Intent; topic?: Topic };

export type RoutedQuestion<SelectedIntent extends Intent = Intent> = ParsedQuestion & {
  intent: SelectedIntent;
  topic: Topic<SelectedIntent>;
  /** The question that this one continues ("what about 10k?"); null when it stands alone. */
  previous: RoutedQuestion | null;
  /** When set, the answer points to human help, whatever the intent. */
  distress: DistressKind | null;
  /** Non-empty when confidence is low: the coach asks which one was meant. */
  clarificationChoices: SuggestedQuestion[];
};
