import type { Finding } from '../../api/analysis';
import { joinSentences } from '../../formatting/text';
import type { ReturnWindow } from '../returnWindow';
import { describeExclusion } from '../wording';

/** What a rule concludes. */
export type Assessment = Omit<Finding, 'id' | 'title' | 'lesson_slug'>;

export const MAX_BAR_COUNT = 6;

/** `measure` completes "There is too little price history to …". */
export function reportShortHistory(measure: string): Assessment {
  return {
    status: 'unknown',
    headline: `There is too little price history to ${measure}.`,
    explanation: 'It takes about three months of prices for most of what you hold.',
    action: {
      text: 'Until then, your mix of stocks and bonds is the best guide.',
      question: 'What mix is right for me?',
    },
    metrics: [],
    chart: null,
  };
}

export function describeWindowGaps({ excludedSymbols, includesDividends }: ReturnWindow): string {
  return joinSentences(
    describeExclusion(excludedSymbols, 'too little history'),
    !includesDividends && 'These are price changes, since dividends are unavailable right now.',
  );
}
