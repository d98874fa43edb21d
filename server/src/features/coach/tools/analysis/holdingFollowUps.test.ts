import { describe, expect, it } from 'vitest';

import { answerRoutedThreadAs } from '../../../../../../test/support/routedThread';
import { setUpTestServer } from '../../../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

async function askAfterLargestHolding(followUp) {
  const user = await server.createUser();
  await user.post('/holdings', { symbol: 'AAPL', quantity: 100, avg_cost: 80 });
  await user.post('/holdings', { symbol: 'VTI', quantity: 1, avg_cost: 200 });
  return answerRoutedThreadAs(server, user, [
    'portfolio_analysis concentration | whats my biggest position',
    `+ portfolio_analysis ${followUp}`,
  ]);
}

describe('a follow-up about the largest holding', () => {
  it('gives the maximum drawdown of that holding', async () => {
    const { text } = await askAfterLargestHolding('drawdown | has it ever fallen 40%');
    expect(text).toContain('AAPL’s worst fall');
  });

  it('gives its cost basis', async () => {
    const { text } = await askAfterLargestHolding('position | what did I pay for it');
    expect(text).toContain('You paid $8,000 for your AAPL');
  });
});
