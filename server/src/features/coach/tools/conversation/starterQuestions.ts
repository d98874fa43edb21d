import type { Investor } from '@keelson/core/planning/investor';

import type { SuggestedQuestion } from '../../understanding/question';

const MARKET_QUESTION: SuggestedQuestion = {
  text: "How's the market today?",
  intent: 'market_overview',
  topic: 'summary',
};
const INDEX_FUND_QUESTION: SuggestedQuestion = { text: 'What is an index fund?', intent: 'lesson' };
const GROWTH_QUESTION: SuggestedQuestion = {
  text: 'What does $100 a month grow to in 20 years?',
  intent: 'calculation',
  topic: 'compound_growth',
};
const FUNDS_QUESTION: SuggestedQuestion = {
  text: 'What are top funds buying?',
  intent: 'fund_activity',
};

/** Returns questions of different kinds that suit `investor`, the most useful first. */
export function selectStarterQuestions(investor: Investor | null): SuggestedQuestion[] {
  if (!investor) return [MARKET_QUESTION, INDEX_FUND_QUESTION, FUNDS_QUESTION, GROWTH_QUESTION];
  const [largestHolding] = investor.portfolio.holdings;
  const planQuestion = selectPlanQuestion(investor);
  if (!largestHolding) return [planQuestion, INDEX_FUND_QUESTION, MARKET_QUESTION, GROWTH_QUESTION];

  const largestStock = investor.portfolio.holdings.find(({ asset_type }) => asset_type === 'stock');
  return [
    planQuestion,
    { text: 'How diversified am I?', intent: 'portfolio_analysis', topic: 'diversification' },
    MARKET_QUESTION,
    selectGoalQuestion(investor),
    largestStock
      ? { text: `Is ${largestStock.symbol} overvalued?`, intent: 'valuation' }
      : { text: 'What is an expense ratio?', intent: 'lesson' },
  ];
}

function selectPlanQuestion({ profile, situation, portfolio }: Investor): SuggestedQuestion {
  const intent = 'suggestion';
  if (situation.debts?.some((debt) => debt.type !== 'mortgage')) {
    return { text: 'Should I pay off debt or invest?', intent, topic: 'debt_or_invest' };
  }
  if (portfolio.holdings.length === 0) {
    return { text: 'What should I do with $500?', intent, topic: 'invest_amount' };
  }
  if (profile.goals.includes('income')) {
    return { text: 'What should I buy for income?', intent, topic: 'income' };
  }
  return { text: 'What should I do with $1,000?', intent, topic: 'invest_amount' };
}

function selectGoalQuestion({ profile }: Investor): SuggestedQuestion {
  return {
    text: profile.goals.includes('retirement') ? 'Am I on track to retire?' : 'Am I on track?',
    intent: 'goal_projection',
    topic: 'on_track',
  };
}
