import { findCatalogEtf } from '@keelson/core/market/etfCatalog';

import type { RoutedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { createLessonCard } from '../lessons/lessonReferences';
import type { ToolContext, ToolResult } from '../tool';
import { FOLLOW_UPS } from './followUps';
import { classifyAmounts } from './mentions/amountRoles';

type Principle = { text: string; lessonSlug: string };

const FUNDING_ORDER: Principle = {
  text: '**Most people do best in this order:** one month of spending in cash, any employer match, debt at 8% or more, three months of savings, and then broad, low-cost index funds. Money needed within three years stays in cash.',
  lessonSlug: 'financial-priorities',
};

const POSITION_SIZE: Principle = {
  text: '**Keep any one company small, and most of your money in broad funds.** A sensible cap is 3% to 10% of a portfolio, depending on your appetite for risk, and only once costly debt and emergency savings are taken care of.',
  lessonSlug: 'concentration-risk',
};

const ALLOCATION: Principle = {
  text: '**Let the date you need the money set your mix.** Under three years, hold cash. The further off the date, and the calmer you stay in a fall, the more can go in stocks, with bonds for the rest.',
  lessonSlug: 'asset-allocation',
};

const PROJECTION: Principle = {
  text: '**It depends on what you have, what you add and how long you have.** As a rough guide for retirement, save about 15% of your pay, and aim for about 25 times what you will spend from savings each year.',
  lessonSlug: 'retirement-savings-target',
};

const BROAD_FUND: Principle = {
  text: '**A broad, low-cost fund is a sound core for long-term money.** It spreads you over many investments, so it needs no size limit. How much to hold depends on when you need the money, and costly debt and emergency savings come first.',
  lessonSlug: 'index-funds',
};

const PRINCIPLES: Partial<Record<Topic, Principle>> = {
  debt_or_invest: {
    text: '**Pay off debt at 8% or more first.** That is a sure return, and more than you can expect from stocks. Under 4%, investing usually wins, and in between either is reasonable. Keep a month of spending in cash and take any employer match either way.',
    lessonSlug: 'pay-debt-or-invest',
  },
  buy_security: POSITION_SIZE,
  stock_ideas: POSITION_SIZE,
  sell_security: {
    text: '**Sell when your plan calls for it, not because the price moved.** Good reasons: one stock has grown past 5% to 10% of your money, you need the cash within three years, or your reason for buying no longer holds. Check the tax first.',
    lessonSlug: 'when-to-sell',
  },
  rebalance: {
    text: '**Rebalance when a part of your mix is five points from its target.** Send new money to what you are light on first, since selling can bring a tax bill. Checking once or twice a year is enough.',
    lessonSlug: 'rebalancing',
  },
  starter_portfolio: {
    text: '**Three broad funds are enough:** one for US stocks, one for international stocks and one for bonds. The further off your goal, the more goes in stocks. Clear costly debt and set aside emergency savings first.',
    lessonSlug: 'simple-portfolios',
  },
  income: {
    text: '**Pair a broad bond fund with a low-cost dividend fund.** Keep some growth as well, so that your income can keep up with prices. Be wary of very high yields, which often come before a cut.',
    lessonSlug: 'dividend-yield',
  },
  market_fall: {
    text: '**Stick to your plan instead of timing the market.** Nobody can call the next move, and selling after a fall locks in the loss. The exception is money you need within three years, which belongs in cash in any market.',
    lessonSlug: 'market-timing',
  },
  account_type: {
    text: '**In the US, take any 401(k) match first, then fill an IRA.** After that come the rest of the 401(k) and a regular brokerage account. A 529 plan suits education, and money for a house should stay out of retirement accounts.',
    lessonSlug: 'iras',
  },
  emergency_fund: {
    text: '**Keep three months of spending in an insured, high-yield savings account.** Make it six if your income varies. It is there for a lost job or a surprise bill, so it stays out of investments.',
    lessonSlug: 'emergency-fund',
  },
  raise_cash: {
    text: '**Use spare savings first, then sell what you hold too much of.** Holdings with a loss or a small gain cost the least tax. Leave retirement accounts for last, since early withdrawals can bring a penalty.',
    lessonSlug: 'when-to-sell',
  },
  rationale: {
    text: '**Sure gains come before uncertain ones.** Cash keeps a surprise bill from becoming debt, a match is extra pay, and repaying costly debt saves more than stocks are likely to earn. After that, spreading widely means no one company can sink your plan.',
    lessonSlug: 'financial-priorities',
  },
  purchase_timing: {
    text: '**Invest when you have the money.** All at once usually ends ahead, because markets rise more often than they fall. If a drop right after would shake you, use a few equal monthly steps.',
    lessonSlug: 'dollar-cost-averaging',
  },
  sale_tax: {
    text: '**You pay tax only on the gain.** In the US that is usually 15% on shares held over a year, and your income tax rate on the rest. Sales inside an IRA or 401(k) aren’t taxed.',
    lessonSlug: 'capital-gains-tax',
  },
  affordability: {
    text: '**A purchase fits when it needs no costly debt and leaves your emergency fund whole.** A new monthly payment should fit in what is left after your spending and saving.',
    lessonSlug: 'budgeting',
  },
  fund_choice: BROAD_FUND,
  target_allocation: ALLOCATION,
  reduce_risk: ALLOCATION,
  increase_risk: ALLOCATION,
};

/** The answer when "Use my portfolio" is off: the principle, and an offer to turn it on. */
export function answerInGeneral(question: RoutedQuestion, context: ToolContext): ToolResult {
  const { text, lessonSlug } = selectPrinciple(question);
  return {
    text: `${text}\n\nTurn on “Use my portfolio” and I can work this out with your own figures.`,
    figures: [],
    cards: [
      { type: 'portfolio_access', question: question.text },
      createLessonCard(context.lessons.getLesson(lessonSlug)),
    ],
    sources: [],
    followUps: [FOLLOW_UPS.indexFundLesson, FOLLOW_UPS.emergencyFundLesson],
  };
}

function selectPrinciple(question: RoutedQuestion): Principle {
  const { intent, topic, symbols } = question;
  if (intent === 'goal_projection') return PROJECTION;
  if (topic === 'buy_security' && findCatalogEtf(symbols[0] ?? '')?.isBroad) return BROAD_FUND;
  const statesDebt = classifyAmounts(question).some(({ role }) => role === 'debt');
  return PRINCIPLES[statesDebt ? 'debt_or_invest' : topic] ?? FUNDING_ORDER;
}
