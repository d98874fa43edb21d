import type { Lesson } from '@keelson/core/api/lessons';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import type { Investor } from '@keelson/core/planning/investor';

import type { RoutedQuestion } from '../../../understanding/question';
import { listContinuedQuestions } from '../../continuedQuestions';
import { convertToMonthlyAmount } from '../../planning/mentions/monthlyAmounts';
import type { LessonNote } from '../personal-notes/lessonNote';
import { assessDepositBalance, assessRothEligibility, assessTaxBracket } from './amountVerdicts';
import {
  assessAdvisorFee,
  assessDebtRate,
  assessDividendYield,
  assessExpectedReturn,
  assessFundFee,
  assessPositionWeight,
  assessSavingsRate,
  assessWithdrawalRate,
} from './rateVerdicts';
import type { VerdictRequest } from './verdictRequest';

type VerdictRule = {
  slugs: string[];
  /** Confirms that the figure measures what `assess` expects. */
  subjectPattern: RegExp;
  assess: (value: number, request: VerdictRequest) => LessonNote | null;
};

const ASSESSMENT_PATTERN =
  /\b(high|low|good|bad|ok|okay|fine|normal|fair|decent|reasonable|realistic|safe|risky|expensive|cheap|worth|a lot|too much|rip-?off|sustainable)\b/;
/** The scales are for yearly rates, and rate neither one-time charges nor down payments. */
const OTHER_RATE_PATTERN =
  /\b(day|daily|week|weekly|month|monthly|load|down|cash ?back|utilization)\b/;
const INCOME_PATTERN = /\b(make|making|earn|earning|salary|income|bracket)\b/;

const RATE_RULES: VerdictRule[] = [
  {
    slugs: ['financial-advisors', 'investment-fees'],
    subjectPattern: /advis[eo]r|planner|robo|\baum\b/,
    assess: assessAdvisorFee,
  },
  {
    slugs: [
      'investment-fees',
      'index-funds',
      'mutual-funds',
      'etfs',
      'active-vs-passive',
      '401k-plans',
    ],
    subjectPattern: /fee|expense|charg|cost|\b[mt]?er\b|for an? (index )?(fund|etf)/,
    assess: assessFundFee,
  },
  {
    slugs: ['savings-accounts', 'cds-and-money-market-funds', 'apr-and-apy'],
    subjectPattern: /saving|hysa|apy|\bcds?\b|money market/,
    assess: assessSavingsRate,
  },
  {
    slugs: [
      'apr-and-apy',
      'credit-cards',
      'debt-payoff-methods',
      'pay-debt-or-invest',
      'student-loans',
      'car-loans-and-leases',
      'mortgages',
    ],
    subjectPattern: /apr|interest|rate|loan|mortgage|debt/,
    assess: assessDebtRate,
  },
  {
    slugs: ['dividend-yield', 'dividends'],
    subjectPattern: /yield|div/,
    assess: assessDividendYield,
  },
  {
    slugs: ['risk-and-return', 'measuring-returns'],
    subjectPattern: /return|expect|assum|stock/,
    assess: assessExpectedReturn,
  },
  {
    slugs: ['safe-withdrawal-rate', 'financial-independence'],
    subjectPattern: /withdraw|rule|swr|tak(e|ing)/,
    assess: assessWithdrawalRate,
  },
  {
    slugs: ['concentration-risk', 'diversification', 'employee-stock'],
    subjectPattern: /(one|single|1|company|employer) (stock|company|position)/,
    assess: assessPositionWeight,
  },
];

const AMOUNT_RULES: VerdictRule[] = [
  {
    slugs: ['deposit-and-brokerage-insurance'],
    subjectPattern: /^(?!.*\b(joint|broker\w*|sipc|banks)\b).*\b(bank|savings|checking|fdic)\b/,
    assess: assessDepositBalance,
  },
  {
    slugs: ['tax-brackets'],
    subjectPattern: new RegExp(`^(?!.*\\b(raise|bonus|more|extra)\\b).*${INCOME_PATTERN.source}`),
    assess: assessTaxBracket,
  },
  {
    slugs: ['contribution-limits', 'iras'],
    subjectPattern: new RegExp(`^(?=.*\\broth\\b).*${INCOME_PATTERN.source}`),
    assess: assessRothEligibility,
  },
];

/** Answers a question about the one figure typed in it, such as "is 0.75% a high fee?". */
export function findFigureVerdict(
  lesson: Lesson,
  question: RoutedQuestion,
  investor: Investor | null,
): LessonNote | null {
  const text = listContinuedQuestions(question)
    .map((continuedQuestion) => continuedQuestion.text.toLowerCase())
    .join(' ');
  const applyRules = (rules: VerdictRule[], value: number): LessonNote | null =>
    rules
      .find(({ slugs, subjectPattern }) => slugs.includes(lesson.slug) && subjectPattern.test(text))
      ?.assess(value, { lesson, question, investor }) ?? null;

  const [rate, ...otherRates] = question.rates;
  if (rate) {
    const isAssessable =
      otherRates.length === 0 &&
      rate.valuePct >= 0 &&
      ASSESSMENT_PATTERN.test(text) &&
      !OTHER_RATE_PATTERN.test(text);
    return isAssessable ? applyRules(RATE_RULES, rate.valuePct) : null;
  }
  const [amount, ...otherAmounts] = question.amounts;
  if (!amount || otherAmounts.length > 0) return null;
  const yearlyAmount = convertToMonthlyAmount(amount).times(MONTHS_PER_YEAR).round().toNumber();
  return applyRules(AMOUNT_RULES, amount.cadence === 'once' ? amount.value : yearlyAmount);
}
