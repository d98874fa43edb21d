import type { Source } from '@keelson/core/api/coach';
import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { ValueHistory, ValueRange } from '@keelson/core/api/portfolio';
import type { Intent } from '@keelson/core/coach/intents';
import type { Investor } from '@keelson/core/planning/investor';

import type { InvestorAnalyzer } from '../../analysis/service';
import type { FundReader } from '../../funds/service';
import type { LessonLibrary } from '../../lessons/service';
import type { MarketReader } from '../../market/service';
import type { ValuationService } from '../../valuation/service';
import type { RoutedQuestion, SuggestedQuestion } from '../understanding/question';

/** A figure that a language model may state. Those in a result's `text` need not be repeated. */
export type Figure = {
  /** A symbol, `market`, `user` or `general`. */
  subject: string;
  label: string;
  unit: 'usd' | 'pct' | 'number';
  value: number;
};

export type { Source };

export type ToolResult = {
  /** The built-in model's answer in Markdown: the bold direct answer, then the reason. */
  text: string;
  figures: Figure[];
  /** Usually one; a prompt for a missing fact or further lessons may follow it. */
  cards: CoachCard[];
  sources: Source[];
  followUps: SuggestedQuestion[];
};

/** An earlier question of this thread, with the cards that answered it. */
export type Turn = { question: RoutedQuestion; cards: CoachCard[] };

/** Holds no user ID and no function that takes one, so a tool cannot reach another user's data. */
export type ToolContext = {
  now: Date;
  /** The caller's data, with the facts typed in this thread; null when "Use my portfolio" is off. */
  investor: Investor | null;
  /** Oldest first. */
  history: Turn[];
  market: MarketReader;
  valuation: ValuationService;
  funds: FundReader;
  lessons: LessonLibrary;
  analysis: InvestorAnalyzer;
  /** The lessons that the caller has completed; none when "Use my portfolio" is off. */
  loadCompletedLessonSlugs: () => Promise<string[]>;
  /** The caller's value chart, as Home shows it; null when "Use my portfolio" is off. */
  loadValueHistory: ((range: ValueRange) => Promise<ValueHistory>) | null;
};

/** Read-only. It answers every topic of one intent. */
export type CoachTool<SelectedIntent extends Intent> = (
  question: RoutedQuestion<SelectedIntent>,
  context: ToolContext,
) => Promise<ToolResult>;
