import type { SuggestedQuestion } from '../../understanding/question';

export const MARKET_QUESTIONS = {
  summary: { text: 'How is the market doing?', intent: 'market_overview', topic: 'summary' },
  year: { text: 'How has the market done this year?', intent: 'market_overview', topic: 'summary' },
  sectors: { text: 'Which sectors are leading?', intent: 'market_overview', topic: 'sectors' },
  movers: { text: 'What are the top movers?', intent: 'market_overview', topic: 'movers' },
  rates: { text: 'What are interest rates now?', intent: 'market_overview', topic: 'rates' },
  inflation: {
    text: 'What is inflation right now?',
    intent: 'market_overview',
    topic: 'inflation',
  },
  high: {
    text: 'How far is the market from its high?',
    intent: 'market_overview',
    topic: 'distance_from_high',
  },
  exampleQuote: { text: 'How is AAPL doing?', intent: 'quote', topic: 'price' },
  exampleComparison: { text: 'Compare VTI and QQQ', intent: 'comparison', topic: 'overview' },
  yieldLesson: { text: 'What is a bond yield?', intent: 'lesson' },
  inflationLesson: { text: 'How does inflation work?', intent: 'lesson' },
  dividendLesson: { text: 'How do dividends work?', intent: 'lesson' },
  priceLesson: { text: 'Why do stock prices move?', intent: 'lesson' },
  bearMarketLesson: { text: 'What is a bear market?', intent: 'lesson' },
  ownSectors: {
    text: 'Which sectors am I invested in?',
    intent: 'portfolio_analysis',
    topic: 'sectors',
  },
  ownStressLoss: {
    text: 'How much could I lose in a crash?',
    intent: 'portfolio_analysis',
    topic: 'stress_loss',
  },
} as const satisfies Record<string, SuggestedQuestion>;

const SECURITY_QUESTIONS = {
  performance: {
    text: 'How has {symbol} done over 5 years?',
    intent: 'quote',
    topic: 'performance',
  },
  range: { text: 'What is the 52-week range of {symbol}?', intent: 'quote', topic: 'range' },
  risk: { text: 'How risky is {symbol}?', intent: 'quote', topic: 'risk' },
  dividend: { text: 'Does {symbol} pay a dividend?', intent: 'quote', topic: 'dividend' },
  headlines: { text: '{symbol} headlines', intent: 'news', topic: 'headlines' },
  move: { text: 'Why did {symbol} move today?', intent: 'news', topic: 'move_explanation' },
  comparison: { text: 'Compare {symbol} with the S&P 500', intent: 'comparison' },
  valuation: { text: 'Is {symbol} overvalued?', intent: 'valuation' },
  suitability: { text: 'Should I buy {symbol}?', intent: 'suggestion', topic: 'buy_security' },
} as const satisfies Record<string, SuggestedQuestion>;

type SecurityQuestionName = keyof typeof SECURITY_QUESTIONS;

export function listSecurityQuestions(
  symbol: string,
  ...names: SecurityQuestionName[]
): SuggestedQuestion[] {
  // The dollar sign keeps a one-letter ticker from being read as a word.
  const mention = symbol.length === 1 ? `$${symbol}` : symbol;
  return names.map((name) => ({
    ...SECURITY_QUESTIONS[name],
    text: SECURITY_QUESTIONS[name].text.replace('{symbol}', () => mention),
  }));
}
