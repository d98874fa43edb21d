import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';

import { askCoach, createThread } from './coachClient';
import type { TestServer } from './testServer';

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

type Answer = { text: string; headline: string; cards: CoachCard[] };

/** The returned function asks `questions` in one thread of a new user, and returns the last answer. */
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
    const threadId = await createThread(user);
    for (const question of questions.slice(0, -1)) await askCoach(user, question, { threadId });
    const { text, message } = await askCoach(user, questions.at(-1) ?? '', { threadId });
    return { text, headline: text.split('**')[1] ?? '', cards: message.cards };
  };
}
