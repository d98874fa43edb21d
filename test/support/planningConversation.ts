import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import { TOPICS } from '@keelson/server/features/coach/understanding/topics';

import { answerRoutedThreadAs } from './routedThread';
import type { TestServer } from './testServer';

const PERSONAL_INTENTS = ['suggestion', 'goal_projection', 'portfolio_analysis'] as const;

const FUNDED = { monthly_expenses: '2000', emergency_savings: '6000', debts: [] };
export const WITH_CARD = {
  situation: { debts: [{ type: 'credit_card', balance: '1100', apr_pct: 22 }] },
};
export const WITH_STOCK = { holdings: { AAPL: 50_000, VTI: 50_000 } };
export const NEAR_RETIREMENT = {
  profile: { goals: ['retirement', 'income'], horizon_years: 4 },
  situation: {
    monthly_income: '5000',
    monthly_contribution: '2000',
    external_investment_value: '600000',
    goal_targets: { retirement: { target_amount: '650000' } },
  },
};

type UserOptions = {
  profile?: Parameters<TestServer['createUser']>[0];
  situation?: object;
  /** Dollars by symbol. Shares are worth $100 and cost $80. */
  holdings?: Record<string, number>;
};

type Answer = {
  user: Awaited<ReturnType<TestServer['createUser']>>;
  text: string;
  headline: string;
  cards: CoachCard[];
};

function convertToRoutedTurn(question: string, index: number): string {
  const [topic] = question.split(' | ');
  const intent = PERSONAL_INTENTS.find((candidate) =>
    TOPICS[candidate].some((name) => name === topic),
  );
  return `${index > 0 ? '+ ' : ''}${intent} ${question}`;
}

/**
 * The returned function asks `questions` in one thread of a new user, and returns the last answer.
 * A question is `topic | text`, and follows up on the one before it.
 */
export function setUpPlanningConversation(
  server: TestServer,
): (questions: string[], options?: UserOptions) => Promise<Answer> {
  server.marketData.setUsdRate('EUR', 1.2);
  for (const symbol of ['AAPL', 'VTI'])
    server.marketData.setQuote(symbol, { price: 100, prev_close: 100 });

  return async (questions, { profile, situation, holdings = {} } = {}) => {
    const user = await server.createUser(profile);
    await user.put('/profile/situation', { ...FUNDED, ...situation });
    for (const [symbol, value] of Object.entries(holdings)) {
      await user.post('/holdings', { symbol, quantity: value / 100, avg_cost: 80 });
    }
    const { text, cards } = await answerRoutedThreadAs(
      server,
      user,
      questions.map(convertToRoutedTurn),
    );
    return { user, text, headline: text.split('**')[1] ?? '', cards };
  };
}
