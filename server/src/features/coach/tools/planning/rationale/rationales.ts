import { formatApproximateUsd, formatExactPct, formatPct } from '@keelson/core/formatting/numbers';
import type { Allocation } from '@keelson/core/planning/allocation';
import {
  estimateMonthlyExpenses,
  getEmergencyFundMonthCount,
} from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { DEBT_PHRASES, describeAllocation } from '@keelson/core/planning/labels';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import { HIGH_INTEREST_APR_PCT } from '@keelson/core/planning/thresholds';

import type { RoutedQuestion } from '../../../understanding/question';
import { compareWithInvesting, findDebtInQuestion } from '../money/suggestDebtOrInvest';
import { formatSizeLimit } from '../trades/verdictSentences';
import type { RationaleSubject } from './rationaleSubject';

export type Argument = [headline: string, reason: string];

/** `compromise` is the closest that the plan comes to what an objecting user wants. */
type Rationale = { explanation: Argument; compromise: Argument; lessonSlug?: string };

/** A subject without a `lessonSlug` is shown with the allocation card. */
export function listRationales(
  question: RoutedQuestion,
  investor: Investor,
  target: Allocation,
): Record<RationaleSubject, Rationale> {
  const { situation } = investor;
  const monthCount = getEmergencyFundMonthCount(situation);
  const fundSize = formatApproximateUsd(estimateMonthlyExpenses(situation).times(monthCount));
  const sizeLimit = formatSizeLimit(investor);
  return {
    debt: createDebtRationale(question, investor),
    employer_match: {
      explanation: [
        'A match is an instant return that no investment can promise.',
        'Your employer adds money only when you do, and a missed match is usually gone for good.',
      ],
      compromise: [
        'If money is tight, start with 1% of your pay.',
        'Raise it with each pay rise until you get the whole match.',
      ],
      lessonSlug: 'employer-match',
    },
    funding_order: {
      explanation: [
        'One month of cash comes first, then costly debt, then the rest of your savings.',
        'With no cash, the next surprise bill becomes new debt. Past one month, the debt costs far more than savings earn.',
      ],
      compromise: [
        'Either order beats doing nothing.',
        'Whichever you choose, I would keep one month of spending in cash.',
      ],
      lessonSlug: 'financial-priorities',
    },
    savings: {
      explanation: [
        'Cash keeps a bad month from becoming debt.',
        `Jobs are often lost when markets are down, the worst time to sell. So I aim for ${monthCount} months of spending, about ${fundSize}.`,
      ],
      compromise: [
        'One month is the least I would keep, and more is fine if it helps you sleep.',
        'A card or a forced sale is a costly backup, and a high-yield account pays you while you wait.',
      ],
      lessonSlug: 'emergency-fund',
    },
    spending: {
      explanation: [
        'A purchase fits when it needs no costly debt and leaves your emergency fund whole.',
        'So I count only your spare savings and what is left each month.',
      ],
      compromise: [
        'If it matters to you, plan for it.',
        'Save up first, or pick a cheaper version, and it costs you no interest.',
      ],
      lessonSlug: 'budgeting',
    },
    account: {
      explanation: [
        'The right account cuts your tax without changing your risk.',
        'A match comes first because it is extra pay, then an IRA for its wider, cheaper funds. Money you need before 59½ belongs outside them.',
      ],
      compromise: [
        'You can split it between accounts.',
        'A brokerage account keeps money within reach, at the price of some tax each year.',
      ],
      lessonSlug: 'iras',
    },
    shortfall: {
      explanation: [
        'New money goes to your biggest gap first.',
        `That moves you toward ${describeAllocation(target)} without selling anything. The other parts get their turn as the gaps even out.`,
      ],
      compromise: [
        'Any broad fund is a sound buy, so this is a preference, not a rule.',
        'Buying what you already have plenty of only leaves the gap open longer.',
      ],
    },
    allocation: {
      explanation: [
        'Your time and your comfort with risk set the mix.',
        `The longer you can wait out a fall, the more stocks make sense. For you that comes to ${describeAllocation(target)}.`,
      ],
      compromise: [
        'A few points either way is fine: the best mix is one you keep in a crash.',
        'If this one feels wrong, retake the risk questions in [Settings](/settings) and I will follow.',
      ],
    },
    bonds: {
      explanation: [
        'Bonds soften the falls, so you can stay invested.',
        `They usually earn less and can fall too, as in 2022, but they rose in 2008 when stocks crashed. Your target holds ${formatPct(target.bonds, 0)}.`,
      ],
      compromise: [
        'You can hold fewer bonds, if you are sure you would not sell in a crash.',
        'They have bad years too, but far milder ones than stocks.',
      ],
    },
    international_stocks: {
      explanation: [
        'No one country leads forever.',
        `US and foreign stocks have taken turns, often for a decade, and owning both means you needn’t guess. Your target holds ${formatPct(target.international_stocks, 0)} abroad.`,
      ],
      compromise: [
        'You can hold less abroad: it matters less than saving steadily.',
        'I would keep some, since the last decade’s winner often lags in the next.',
      ],
      lessonSlug: 'international-investing',
    },
    cash: {
      explanation: [
        'Cash is for money you need soon, and investing is for the rest.',
        `Stocks can stay down for years, while cash barely keeps up with prices. So your target holds ${formatPct(target.cash, 0)} in cash.`,
      ],
      compromise: [
        'The date decides, even for a bold investor.',
        'For money that can wait more than three years, some stocks make sense.',
      ],
    },
    us_stocks: {
      explanation: [
        'A broad fund owns the whole market for a tiny fee.',
        'You don’t have to pick the winners, and few who try do better. Another issuer’s version works just as well.',
      ],
      compromise: [
        'You can pick a few stocks too, if broad funds stay the core.',
        `Keep each under ${sizeLimit} of your money.`,
      ],
      lessonSlug: 'index-funds',
    },
    income: {
      explanation: [
        'Bonds pay steadily, and dividend stocks help the income keep up with prices.',
        'A much higher yield usually means a higher chance of a cut or a falling price.',
      ],
      compromise: [
        'You can lean further toward dividends, if you accept deeper falls.',
        'Selling a little each year also gives you cash, without reaching for yield.',
      ],
      lessonSlug: 'dividend-yield',
    },
    market_timing: {
      explanation: [
        'To gain from timing you must be right twice: when to get out, and when to get back in.',
        'Even professionals rarely manage it, and the best days often come right after the worst.',
      ],
      compromise: [
        'A fall may well come, and I can’t promise a quick recovery.',
        'But nobody knows when, so the protection that works is a mix you can hold and enough cash to wait.',
      ],
      lessonSlug: 'market-timing',
    },
    size_limit: {
      explanation: [
        'One company or industry can fall and never come back.',
        `A broad fund survives that. With each bet under ${sizeLimit} of your money, being wrong can’t sink your plan.`,
      ],
      compromise: [
        'You could be right, and a holding within your limit still gains if you are.',
        'The limit is no verdict on the company: even great ones have lost half their value.',
      ],
      lessonSlug: 'concentration-risk',
    },
    stress_loss: {
      explanation: [
        'That loss is a what-if, not a forecast: the money at stake times the fall.',
        'Unless you name a fall, I halve a single holding, since even great companies have lost that much, and replay the worse of 2008 and 2022 for a mix.',
      ],
      compromise: [
        'It may never happen, and a real fall could be milder or deeper.',
        'The test is whether you could sit through that loss. If not, hold less of what falls most.',
      ],
      lessonSlug: 'volatility-and-drawdown',
    },
    leverage: {
      explanation: [
        'Leverage and options can lose money even when you guess the direction right.',
        'They wear away with time, and one sharp fall can take nearly all of it.',
      ],
      compromise: [
        'If you want more growth, a plain stock fund is the most I would suggest.',
        'Saving more is the surer way to speed things up.',
      ],
      lessonSlug: 'margin-and-leverage',
    },
    stock_selection: {
      explanation: [
        'I looked for well-known companies in sectors where you hold little.',
        'Each has price swings within your risk level and at least two points in its favor.',
      ],
      compromise: [
        'Name any company you prefer and I will check its fit.',
        'These are only starting points for your own research.',
      ],
      lessonSlug: 'researching-a-stock',
    },
    sale_order: {
      explanation: [
        'I sell what you have too much of, so the sale also lowers your risk.',
        `Anything over your ${sizeLimit} limit goes first, then the holdings with the smallest taxable gain.`,
      ],
      compromise: [
        'You can sell less, or something else, and still be better off.',
        'New money can do the rest over time, with no tax.',
      ],
      lessonSlug: 'when-to-sell',
    },
    holding: {
      explanation: [
        'I sell for size or for a need, not because of the price.',
        'What you paid, or how it did lately, says little about what comes next.',
      ],
      compromise: [
        'If you wouldn’t buy it today, selling is reasonable.',
        'Move the money to a broad fund, so that it stays invested.',
      ],
      lessonSlug: 'when-to-sell',
    },
  };
}

function createDebtRationale(question: RoutedQuestion, investor: Investor): Rationale {
  const lessonSlug = 'pay-debt-or-invest';
  // A rate in an objection is usually a hoped-for return, so it does not identify the debt.
  const debt = findDebtInQuestion({ ...question, rates: [], amounts: [] }, investor);
  if (!debt || debt.apr_pct < HIGH_INTEREST_APR_PCT) {
    return {
      explanation: [
        `Only debt at ${HIGH_INTEREST_APR_PCT}% or more has to come before investing.`,
        debt
          ? compareWithInvesting(debt)
          : 'Repaying that is a sure return, and more than stocks are likely to earn.',
      ],
      compromise: [
        'Paying cheap debt early is no mistake if it gives you peace of mind.',
        'You would probably end with a little less, so keep any employer match going.',
      ],
      lessonSlug,
    };
  }
  const rate = formatExactPct(debt.apr_pct);
  const stockReturn = formatExactPct(RETURN_ASSUMPTIONS.classes.us_stocks.compoundReturnPct);
  return {
    explanation: [
      'Repaying costly debt is a sure return.',
      `Each dollar off your ${DEBT_PHRASES[debt.type]} saves ${rate} a year, while stocks may earn about ${stockReturn}.`,
    ],
    compromise: [
      'I understand, and I would still repay first.',
      `Stocks beat ${rate} only in their best years, and the interest comes every year.`,
    ],
    lessonSlug,
  };
}
