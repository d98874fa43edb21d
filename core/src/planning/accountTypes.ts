import type { AccountOrderCard } from '../api/coach-cards/planningCards';
import type { Goal } from '../api/profile';
import { formatUsd } from '../formatting/numbers';
import { GOAL_PHRASES } from '../profile/labels';
import { getTaxLimits } from '../tax/taxLimits';
import { getContributionLimits } from '../tax/taxRules';
import type { Investor } from './investor';

type AccountOption = AccountOrderCard['accounts'][number];

/** Each completes "Hold this in …". */
const US_ACCOUNT_PHRASES: Record<Goal, string> = {
  retirement: 'an IRA or 401(k) up to the yearly limit, then a brokerage account',
  education: 'a 529 plan, which offers similar funds',
  house: 'a regular brokerage account',
  income: 'an IRA, or a brokerage account to spend it before 59½',
  growth: 'a Roth IRA, or a brokerage account to spend it before 59½',
  other: 'a regular brokerage account',
};

const BROKERAGE_ACCOUNT: AccountOption = {
  title: 'Brokerage account',
  detail: 'No limit and no age rule, but gains and dividends are taxed',
  lesson_slug: 'brokerage-accounts',
};

const EDUCATION_ACCOUNT: AccountOption = {
  title: '529 plan',
  detail: 'Growth is tax-free when you spend it on education',
  lesson_slug: 'education-savings',
};

const EMPLOYER_MATCH_ACCOUNT: AccountOption = {
  title: '401(k), up to the match',
  detail: 'An employer match is extra pay that you only get by contributing',
  lesson_slug: 'employer-match',
};

/** An unknown country is assumed to be the US. */
export function usesUsAccounts({ situation }: Investor): boolean {
  return (situation.country ?? 'US') === 'US';
}

/** The age reached during the current year. */
export function getAge({ situation, currentYear }: Investor): number | null {
  return situation.birth_year === null ? null : currentYear - situation.birth_year;
}

export function describeAccountType(investor: Investor, goals: readonly Goal[]): string {
  if (!usesUsAccounts(investor)) {
    return 'These funds are US-listed. Check for local versions and a tax-sheltered account where you live.';
  }
  const opening = investor.situation.country === null ? 'In the US, hold' : 'Hold';
  const placements = goals.map(
    (goal) =>
      `${goals.length > 1 ? `money for ${GOAL_PHRASES[goal]}` : 'this'} in ${US_ACCOUNT_PHRASES[goal]}`,
  );
  return `${opening} ${placements.join('; ')}.`;
}

/** The US accounts that fit `goal`, in the order in which to fill them. */
export function listAccountOptions(investor: Investor, goal: Goal): AccountOption[] {
  if (goal === 'education') return [EDUCATION_ACCOUNT, BROKERAGE_ACCOUNT];
  if (goal === 'house' || goal === 'other') return [BROKERAGE_ACCOUNT];
  const isMatchSettled = investor.situation.has_unclaimed_employer_match === false;
  return [
    ...(isMatchSettled ? [] : [EMPLOYER_MATCH_ACCOUNT]),
    ...listRetirementAccounts(investor),
    BROKERAGE_ACCOUNT,
  ];
}

function listRetirementAccounts(investor: Investor): AccountOption[] {
  const limits = getTaxLimits(investor.currentYear);
  const { iraLimit, workplaceLimit } = getContributionLimits(limits, getAge(investor) ?? 0);
  const describeLimit = (limit: number): string =>
    `Up to about ${formatUsd(limit, 0)} in ${limits.taxYear}`;
  return [
    {
      title: 'Roth or traditional IRA',
      detail: `${describeLimit(iraLimit)}; income limits apply`,
      lesson_slug: 'roth-vs-traditional',
    },
    {
      title: 'The rest of your 401(k)',
      detail: `${describeLimit(workplaceLimit)}, from your pay`,
      lesson_slug: '401k-plans',
    },
  ];
}
