import type { Intent } from '@keelson/core/coach/intents';
import { describe, expect, it } from 'vitest';

import type { Figure } from '../tools/tool';
import { createClaimReader, getQuestionSubject } from './claims';
import { splitSentences } from './splitSentences';
import { findStatedFigures } from './statedFigures';
import { collectComputedFigures, verifyNumericClaims } from './verifyNumericClaims';

const TOOL_TEXT = '**AAPL is $231.46,** up 1.24% today. MSFT is $410.00.';
const TOOL_FIGURES: Figure[] = [
  { subject: 'MSFT', label: 'day change', unit: 'pct', value: -0.8 },
  { subject: 'AAPL', label: 'market cap', unit: 'usd', value: 3.462e12 },
  { subject: 'user', label: 'portfolio value', unit: 'usd', value: 84_310 },
  { subject: 'market', label: 'S&P 500 day change', unit: 'pct', value: 0.62 },
];

async function parseSymbols(text: string) {
  const symbols = text.replace('Apple', 'AAPL').match(/AAPL|MSFT|TSLA/g) ?? [];
  return { symbols, proxySymbols: text.includes('S&P') ? ['SPY'] : [], unknownSymbols: [] };
}

async function verifyAnswer(answer: string, intent: Intent = 'quote', userText = '') {
  const subject = getQuestionSubject({ intent, symbols: intent === 'quote' ? ['AAPL'] : [] });
  const result = { text: TOOL_TEXT, figures: TOOL_FIGURES };
  const evidence = {
    computed: await collectComputedFigures(result, subject, parseSymbols),
    typedByUser: findStatedFigures(userText),
  };
  const readClaims = createClaimReader(subject, parseSymbols);
  const claims = [];
  for (const sentence of splitSentences(answer)) claims.push(...(await readClaims(sentence)));
  return verifyNumericClaims(claims, evidence);
}

describe('an answer about a security', () => {
  it.each([
    'Apple trades at $231.46.',
    'It trades at $231.',
    'AAPL is about $230, up 1.2%.',
    'AAPL is worth $3.5 trillion.',
    'AAPL is $231.46 and MSFT is $410.',
    'MSFT fell 0.8%.',
    'Your portfolio is worth $84,310. Its price is $231.46.',
    'It is one of 500 large companies, and you can sell at age 73.',
    'The S&P 500 is up 0.62%.',
    'Your portfolio is worth about $84,000.',
    'That is as of 9:40 AM on January 8, 2027, and near its 52-week high.',
    'A 401(k) or a 529 can hold 3 funds for 40 years.',
  ])('accepts "%s"', async (answer) => {
    expect(await verifyAnswer(answer)).toBe(true);
  });

  it.each([
    ['an invented price', 'AAPL trades at $999.'],
    ['a price that is off by cents', 'AAPL trades at $231.99.'],
    ['coarse rounding stated as exact', 'AAPL trades at $230.'],
    ['rounding beyond 5%', 'AAPL trades at about $200.'],
    ["another security's price", 'AAPL trades at $410.'],
    ['two swapped prices', 'AAPL is $410 and MSFT is $231.46.'],
    ['a real price under an unknown subject', 'TSLA trades at $231.46.'],
    ['a pronoun that refers to another security', 'MSFT is large. It trades at $231.46.'],
    ['a fall stated as a rise', 'MSFT rose 0.8%.'],
    ['a rise stated as a fall', 'AAPL is down 1.24%.'],
    ['a percentage stated as dollars', 'AAPL is up $1.24.'],
    ["a security's move stated as the market's", 'The market is up 1.24%.'],
    ['an invented balance', 'Your portfolio is worth $90,000.'],
    ['a price without a symbol', 'AAPL trades at 25.'],
    ['a price in words', 'AAPL costs nine hundred dollars.'],
    ['a price split by emphasis', 'AAPL trades at $231**0**.'],
    ['a price in full-width digits', 'AAPL trades at ＄９９９.'],
    ['a price dressed as an example', 'For example, it trades at $999.'],
  ])('rejects %s', async (_name, answer) => {
    expect(await verifyAnswer(answer)).toBe(false);
  });

  it("accepts a figure from the user's own words", async () => {
    expect(await verifyAnswer('You could put $5,000 in AAPL.', 'quote', 'i have 5k')).toBe(true);
  });
});

describe('a lesson', () => {
  it.each([
    'Suppose it grows by $14,000. You owe no tax on that $14,000.',
    'A bond that pays 5% turns $1,000 into $1,050.',
    'The market moves daily. If your portfolio falls 50%, it needs 100% to recover.',
  ])('accepts the illustration "%s"', async (answer) => {
    expect(await verifyAnswer(answer, 'lesson')).toBe(true);
  });

  it.each([
    'At $999, TSLA is an example.',
    'TSLA is an example. It pays 4%.',
    'Acme trades at $12.',
    'Inflation is 9%.',
    'You have $9,000 to invest.',
  ])('rejects the unsourced fact "%s"', async (answer) => {
    expect(await verifyAnswer(answer, 'lesson')).toBe(false);
  });
});
