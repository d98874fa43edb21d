import type { FilingCoverage, FundPosition } from '@keelson/core/api/funds';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatProportion } from '@keelson/core/funds/labels';
import { joinList } from '@keelson/core/formatting/text';
import type { Ranking } from '@keelson/core/funds/rankings';
import { uniq } from 'es-toolkit';

import type { SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { markFilingOrigin } from '../sources';
import type { Figure, Source } from '../tool';

export const MAX_CARD_ROW_COUNT = 5;
const MAX_NAME_COUNT = 3;

export const TOPIC_RANKINGS: Record<Topic<'fund_activity'>, Ranking> = {
  moves: 'most_held',
  purchases: 'most_bought',
  sales: 'most_sold',
  holdings: 'most_held',
  holders: 'most_held',
};

export const FILING_CAVEAT =
  'Filings arrive up to 45 days after the quarter and give no reasons, so use them for ideas, not as trades to copy.';

export const LESSON_FOLLOW_UP: SuggestedQuestion = {
  text: 'What is a 13F filing?',
  intent: 'lesson',
};

export const TREND_FOLLOW_UPS: SuggestedQuestion[] = [
  { text: 'What are superinvestors buying?', intent: 'fund_activity', topic: 'purchases' },
  { text: 'What are superinvestors selling?', intent: 'fund_activity', topic: 'sales' },
  LESSON_FOLLOW_UP,
];

/** The first three different names, as Markdown. "Inc." loses its full stop, since it may end a sentence. */
export function joinNames(entries: readonly { name: string }[]): string {
  return joinList(
    uniq(entries.map(({ name }) => escapeMarkdown(name.replace(/\.$/, '')))).slice(
      0,
      MAX_NAME_COUNT,
    ),
  );
}

/** Completes "The fund …"; null without a preceding quarter. */
export function describeChange({ change, share_change_pct }: FundPosition): string | null {
  const size = formatProportion(Math.abs(share_change_pct ?? 0));
  const phrases = {
    new: 'opened a new position',
    added: `added ${size} to its shares`,
    reduced: `sold ${size} of its shares`,
    sold: 'sold all its shares',
    same: 'made no change to its shares',
  };
  return change && escapeMarkdown(phrases[change]);
}

export function listPositionFigures(fundName: string, position: FundPosition): Figure[] {
  const subject = position.symbol ?? 'general';
  return [
    { subject, label: `${fundName} position value`, unit: 'usd', value: position.value_usd },
    { subject, label: `${fundName} weight`, unit: 'pct', value: position.weight_pct },
    { subject, label: `${fundName} value traded`, unit: 'usd', value: position.traded_value_usd },
  ];
}

export function createCoverageSource({ fund_count, period, is_sample }: FilingCoverage): Source {
  const title = markFilingOrigin(`13F filings of ${fund_count} tracked funds`, is_sample);
  return { title, as_of: period, url: null };
}
