import type { AnalysisInput } from '@keelson/core/analysis/analysisInput';
import { FINDING_LABELS } from '@keelson/core/analysis/findings';
import type { Assessment } from '@keelson/core/analysis/rules/assessment';
import type { FindingId } from '@keelson/core/api/analysis';
import type { AnalysisCard } from '@keelson/core/api/coach-cards/analysisCards';
import { joinList, joinSentences } from '@keelson/core/formatting/text';

import type { RoutedQuestion } from '../../understanding/question';
import type { Detail } from '../planning/wording/askedDetails';
import type { Source, ToolContext } from '../tool';

export type AnalysisRequest = {
  question: RoutedQuestion<'portfolio_analysis'>;
  input: AnalysisInput;
  context: ToolContext;
};

export type AnalysisAnswer = {
  text: string;
  /** The reply to "is that good?" about `text`. */
  verdict?: string;
  /** Replies to narrower questions about `text`. */
  details?: Detail[];
  card: Omit<AnalysisCard, 'type'>;
  sources?: Source[];
};

export const RUNNER_UP_PATTERN = /\b(?:second|runner|next|after that|number two)\b/i;
export const WHY_PATTERN = /^(?:but |and )?(?:why|how come)(?: is that| though)?\W*$/i;

const MAX_NAMED_SYMBOL_COUNT = 5;

const VERDICTS: Record<Assessment['status'], string> = {
  good: 'That is fine.',
  info: 'That is neither good nor bad by itself.',
  review: 'That is worth a closer look.',
  unknown: 'I can’t judge that yet.',
};

export function presentAssessment(id: FindingId, assessment: Assessment): AnalysisAnswer {
  const { status, headline, explanation, action, metrics, chart } = assessment;
  return {
    text: `${joinSentences(`**${headline}**`, explanation)}\n\n${action.text}`,
    verdict: joinSentences(`**${VERDICTS[status]}**`, headline, action.text),
    card: { title: FINDING_LABELS[id].title, metrics, chart },
  };
}

/** The sentence of the explanation that matches `pattern`. */
export function findSentence({ explanation }: Assessment, pattern: RegExp): string | undefined {
  return explanation.split(/(?<=\.) /).find((sentence) => pattern.test(sentence));
}

/** `A, B and C`, or `A, B, C, D, E and 7 others` */
export function describeSymbols(symbols: readonly string[]): string {
  const otherCount = symbols.length - MAX_NAMED_SYMBOL_COUNT;
  return joinList(
    otherCount > 1
      ? [...symbols.slice(0, MAX_NAMED_SYMBOL_COUNT), `${otherCount} others`]
      : symbols,
  );
}

/** Whether `question` asks if a figure is good, rather than what it is. */
export function asksForJudgment({ text }: RoutedQuestion): boolean {
  return /\btoo \w+|\bthan it should\b|\b(?:worry\w*|concerned)\b|\bis (?:that|this|it) (?:a )?(?:good|bad|ok|okay|normal|reasonable|fine|high|low|lot|problem|risky|serious|enough|deep)\b/i.test(
    text,
  );
}
