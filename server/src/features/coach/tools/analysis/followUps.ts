import type { SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import type { Turn } from '../tool';

type AnalysisTopic = Topic<'portfolio_analysis'>;

const FOLLOW_UP_COUNT = 3;

function suggestAnalysis(text: string, topic: AnalysisTopic): SuggestedQuestion {
  return { text, intent: 'portfolio_analysis', topic };
}

const DIVERSIFICATION_QUESTIONS: SuggestedQuestion[] = [
  { text: 'How do I rebalance?', intent: 'suggestion', topic: 'rebalance' },
  suggestAnalysis('How diversified am I?', 'diversification'),
  suggestAnalysis('Which sectors am I in?', 'sectors'),
  suggestAnalysis('Do my funds overlap?', 'overlap'),
];
const RISK_QUESTIONS: SuggestedQuestion[] = [
  { text: 'How can I lower my risk?', intent: 'suggestion', topic: 'reduce_risk' },
  suggestAnalysis('How much could I lose in a crash?', 'stress_loss'),
  suggestAnalysis('How risky is my portfolio?', 'volatility'),
  suggestAnalysis('Which of my holdings move together?', 'correlation'),
];
const RETURN_QUESTIONS: SuggestedQuestion[] = [
  suggestAnalysis('Am I beating the S&P 500?', 'benchmark'),
  suggestAnalysis('What is my best performer?', 'best_performer'),
  suggestAnalysis('What is my worst performer?', 'worst_performer'),
  { text: 'Am I on track for my goals?', intent: 'goal_projection', topic: 'on_track' },
];
const INCOME_QUESTIONS: SuggestedQuestion[] = [
  suggestAnalysis('How much do I get in dividends?', 'dividends'),
  suggestAnalysis('What am I paying in fund fees?', 'fees'),
];

const RELATED_QUESTIONS: Partial<Record<AnalysisTopic, SuggestedQuestion[]>> = {
  volatility: RISK_QUESTIONS,
  drawdown: RISK_QUESTIONS,
  correlation: RISK_QUESTIONS,
  stress_loss: RISK_QUESTIONS,
  risk_profile: RISK_QUESTIONS,
  benchmark: RETURN_QUESTIONS,
  best_performer: RETURN_QUESTIONS,
  worst_performer: RETURN_QUESTIONS,
  performance: RETURN_QUESTIONS,
  total_value: RETURN_QUESTIONS,
  dividends: INCOME_QUESTIONS,
  fees: INCOME_QUESTIONS,
};

/** For a user whose holdings the coach cannot analyze. */
export const STARTING_QUESTIONS: SuggestedQuestion[] = [
  { text: 'Build me a starter portfolio', intent: 'suggestion', topic: 'starter_portfolio' },
  { text: 'What is diversification?', intent: 'lesson' },
];

/** Questions near `topic` come first, and those already asked in the thread last. */
export function listFollowUps(topic: AnalysisTopic, history: readonly Turn[]): SuggestedQuestion[] {
  const askedTopics = new Set<Topic | undefined>(history.map(({ question }) => question.topic));
  const candidates = new Set([
    ...(RELATED_QUESTIONS[topic] ?? DIVERSIFICATION_QUESTIONS),
    ...RETURN_QUESTIONS,
    ...RISK_QUESTIONS,
    ...INCOME_QUESTIONS,
  ]);
  return [...candidates]
    .filter((candidate) => candidate.topic !== topic)
    .sort(
      (first, second) =>
        Number(askedTopics.has(first.topic)) - Number(askedTopics.has(second.topic)),
    )
    .slice(0, FOLLOW_UP_COUNT);
}
