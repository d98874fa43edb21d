import { describe, expect, test } from 'vitest';

import { askCoach } from '../../../../test/support/coachClient';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = await setUpTestServer();

// At a price of 100, a quantity is also the holding's percentage of a 100-share portfolio.
for (const symbol of ['AAPL', 'KO', 'VTI', 'VOO', 'VXUS', 'BND', 'XLE', 'ARKK', 'GLD', 'NEWCO']) {
  server.marketData.setQuote(symbol, { price: 100, prev_close: 100 });
}
server.marketData.setCloses('NEWCO', { '2027-01-06': 100, '2027-01-07': 100 });
server.marketData.setQuote('NOPR', null);
server.marketData.setCloses('NOPR', {});
server.marketData.setDividends('KO', { '2026-11-30': 2 });

/** A balanced investor whose target is 45% US stocks, 30% international stocks and 25% bonds. */
async function createInvestor(quantities, costs = {}) {
  const user = await server.createUser();
  for (const [symbol, quantity] of Object.entries(quantities)) {
    await user.post('/holdings', { symbol, quantity, avg_cost: costs[symbol] ?? 80 });
  }
  return user;
}

async function getAnalysis(quantities, costs) {
  const user = await createInvestor(quantities, costs);
  return (await user.get('/portfolio-analysis')).body;
}

async function getFinding(findingId, quantities, costs) {
  return (await getAnalysis(quantities, costs)).findings.find(({ id }) => id === findingId);
}

describe('the check-up', () => {
  test.each([
    ['concentration', { AAPL: 5, VTI: 95 }, 'good'],
    ['concentration', { AAPL: 6, VTI: 94 }, 'review'],
    ['allocation', { VTI: 49, VXUS: 30, BND: 21 }, 'good'],
    ['allocation', { VTI: 50, VXUS: 30, BND: 20 }, 'review'],
    ['allocation', { GLD: 100 }, 'unknown'],
    ['sectors', { VTI: 100 }, 'good'],
    ['sectors', { XLE: 13, BND: 87 }, 'good'],
    ['sectors', { XLE: 14, BND: 86 }, 'review'],
    ['overlap', { VTI: 50, VXUS: 50 }, 'good'],
    ['overlap', { VTI: 50, VOO: 50 }, 'review'],
    ['stress_loss', { VTI: 75, BND: 25 }, 'good'],
    ['stress_loss', { VTI: 100 }, 'review'],
    ['volatility', { BND: 100 }, 'good'],
    ['volatility', { ARKK: 100 }, 'review'],
    ['volatility', { NEWCO: 100 }, 'unknown'],
    ['correlation', { VTI: 50, BND: 50 }, 'good'],
    ['correlation', { VTI: 50, VOO: 50 }, 'review'],
    ['fees', { VTI: 100 }, 'good'],
    ['fees', { ARKK: 100 }, 'review'],
  ])('%s of %j is %s', async (findingId, quantities, expectedStatus) => {
    expect((await getFinding(findingId, quantities)).status).toBe(expectedStatus);
  });

  test('four equal holdings are four effective holdings', async () => {
    const { metrics } = await getFinding('concentration', { AAPL: 25, KO: 25, VTI: 25, BND: 25 });

    expect(metrics[0].value).toBeCloseTo(4);
  });

  test('$10,000 of stocks loses 36.6% in a year like 2008', async () => {
    expect((await getFinding('stress_loss', { VTI: 100 })).headline).toContain('$3,660');
  });

  test('the yearly fee is value times expense ratio', async () => {
    expect((await getFinding('fees', { VTI: 100 })).metrics[0].value).toBe(3);
  });

  test('dividend income is quantity times the trailing dividend', async () => {
    expect((await getFinding('dividends', { KO: 30 })).metrics[0].value).toBe(60);
  });

  test('a holding with a short history is named and left out', async () => {
    expect((await getFinding('volatility', { VTI: 95, NEWCO: 5 })).explanation).toContain(
      'leaves out NEWCO',
    );
  });

  test('a holding with an unknown cost is not ranked', async () => {
    const { chart } = await getFinding('performers', { AAPL: 50, KO: 50 }, { KO: 0 });

    expect(chart.rows.map(({ symbol }) => symbol)).toEqual(['AAPL']);
  });

  test('a holding without a price is listed as unpriced', async () => {
    expect((await getAnalysis({ VTI: 1, NOPR: 1 })).unpriced_symbols).toEqual(['NOPR']);
  });

  test('an empty portfolio has no findings', async () => {
    expect((await getAnalysis({})).findings).toEqual([]);
  });
});

describe.each([{ AAPL: 70, VTI: 20, VOO: 10 }, { VTI: 45, VXUS: 30, BND: 25 }, { NEWCO: 1 }])(
  'the findings of %j',
  async (quantities) => {
    const user = await createInvestor(quantities);
    const { findings } = (await user.get('/portfolio-analysis')).body;

    test('link to lessons that exist', async () => {
      for (const { lesson_slug } of findings) {
        expect((await user.get(`/lessons/${lesson_slug}`)).status, lesson_slug).toBe(200);
      }
    });

    test('offer questions that the coach answers with a card', async () => {
      for (const { action } of findings) {
        expect((await askCoach(user, action.question)).message.cards, action.question).not.toEqual(
          [],
        );
      }
    });
  },
);

describe('the coach', async () => {
  const user = await createInvestor({ AAPL: 70, BND: 30 }, { AAPL: 50, BND: 125 });

  test.each([
    ['Do I hold too much Apple?', /70%.*balanced/s],
    ['How diversified am I?', /AAPL.*BND.*balanced/s],
    ['What is my worst performer?', /^\*\*BND .*−20\.0%/],
    ['What is my portfolio worth?', /^\*\*Your portfolio is worth \$10,000\.00/],
    ['Do I have any bonds?', /^\*\*30% \(\$3,000\)/],
    ['How much would I lose if the market fell 30%?', /^\*\*If stocks fell 30%.*\$2,100/],
    ['How many shares of Tesla do I have?', /don.t hold TSLA/],
    ['How many shares of Apple do I have?', /^\*\*Your 70 AAPL shares/],
    ['Am I up or down on BND?', /^\*\*You are down \$750/],
    ['What do I own?', /^\*\*Your \$10,000 is in 1 stock \(70%\) and 1 fund \(30%\)/],
    ['How much have I put in?', /^\*\*You paid \$7,250/],
    ['How much tax would I owe if I sold everything?', /\$2,750 of taxable gain/],
    ['What is my net worth?', /^\*\*Your net worth on record is \$10,000/],
    ['What is my riskiest holding?', /^\*\*AAPL swings the most/],
    ['How much would I lose if tech crashed?', /^\*\*If AAPL fell 50%.*\$3,500/],
    ['Which sector am I missing?', /^\*\*You hold nothing directly in/],
    ['What is my beta?', /^\*\*Your portfolio.s beta is \d/],
  ])('answers "%s" directly', async (question, expectedText) => {
    expect((await askCoach(user, question)).text).toMatch(expectedText);
  });
});
