import type { AnalysisInput } from '@keelson/core/analysis/analysisInput';
import { FINDING_LABELS } from '@keelson/core/analysis/findings';
import type { Assessment } from '@keelson/core/analysis/rules/assessment';
import type { FindingId } from '@keelson/core/api/analysis';
import type { AnalysisCard } from '@keelson/core/api/coach-cards/analysisCards';
import { joinSentences } from '@keelson/core/formatting/text';

import type { RoutedQuestion } from '../../understanding/question';
import type { Source, ToolContext } from '../tool';

export type AnalysisRequest = {
  question: RoutedQuestion<'portfolio_analysis'>;
  input: AnalysisInput;
  context: ToolContext;
};

export type AnalysisAnswer = { text: string; card: Omit<AnalysisCard, 'type'>; sources?: Source[] };

export function presentAssessment(id: FindingId, assessment: Assessment): AnalysisAnswer {
  const { headline, explanation, action, metrics, chart } = assessment;
  return {
    text: `${joinSentences(`**${headline}**`, explanation)}\n\n${action.text}`,
    card: { title: FINDING_LABELS[id].title, metrics, chart },
  };
}

/** Whether `question` asks if a figure is good, rather than what it is. */
export function asksForJudgment({ text }: RoutedQuestion): boolean {
  return /\btoo \w+|\bis (?:that|this|it) (?:a )?(?:good|bad|ok|okay|normal|lot|problem|risky)\b/i.test(
    text,
  );
}
