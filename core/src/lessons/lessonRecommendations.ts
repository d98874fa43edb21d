import type { LessonPreview, RecommendedLesson } from '../api/lessons';
import type { Goal } from '../api/profile';
import { formatExactPct, formatPct } from '../formatting/numbers';
import { usesUsAccounts } from '../planning/accountTypes';
import { type FundingNeed, listFundingNeeds } from '../planning/fundingNeeds';
import { listDatedGoals } from '../planning/goals';
import type { Investor } from '../planning/investor';
import { DEBT_PHRASES } from '../planning/labels';
import { listOversizedHoldings } from '../planning/positionLimits';
import { GOAL_PHRASES } from '../profile/labels';
import { TRACK_LABELS } from './trackLabels';

type Priority = { slug: string; reason: string };

const NEAR_RETIREMENT_YEARS = 10;

const STARTER_SLUGS = ['how-to-start-investing', 'compound-interest', 'index-funds'];
const NEAR_RETIREMENT_SLUGS = [
  'safe-withdrawal-rate',
  'social-security-and-annuities',
  'retirement-withdrawal-rules',
];
const SLUGS_BY_GOAL: Record<Goal, string[]> = {
  retirement: ['retirement-savings-target', '401k-plans', 'iras', 'roth-vs-traditional'],
  house: ['down-payment', 'rent-or-buy', 'mortgages', 'credit-scores'],
  income: ['dividend-yield', 'bonds', 'bond-funds', 'dividend-and-interest-tax'],
  growth: ['risk-and-return', 'index-funds', 'asset-allocation', 'investment-fees'],
  education: ['education-savings', 'time-horizon', 'student-loans'],
  other: ['financial-priorities', 'time-horizon', 'savings-accounts'],
};

/**
 * Orders the lessons that are not in `completedSlugs`: first those that the investor's situation
 * and goals call for, then the rest in the order of `lessons`.
 */
export function recommendLessons(
  lessons: readonly (LessonPreview & { is_us_only: boolean })[],
  investor: Investor | null,
  completedSlugs: readonly string[],
): RecommendedLesson[] {
  const priorities = investor ? listPriorities(investor) : [];
  const isOutsideUs = investor !== null && !usesUsAccounts(investor);
  return lessons
    .filter(({ slug }) => !completedSlugs.includes(slug))
    .map(({ slug, title, track, reading_minutes, is_us_only }) => {
      const isApplicable = !(is_us_only && isOutsideUs);
      const priority = priorities.find((candidate) => isApplicable && candidate.slug === slug);
      const reason = priority?.reason ?? `It comes next in ${TRACK_LABELS[track].title}.`;
      const defaultRank = priorities.length + (isApplicable ? 0 : 1);
      return {
        lesson: { slug, title, track, reading_minutes, reason },
        rank: priority ? priorities.indexOf(priority) : defaultRank,
      };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ lesson }) => lesson);
}

function listPriorities(investor: Investor): Priority[] {
  return [
    ...listFundingNeeds(investor.situation).map(getFundingPriority),
    ...listPortfolioPriorities(investor),
    ...listRetirementPriorities(investor),
    ...investor.profile.goals.flatMap((goal) =>
      createPriorities(SLUGS_BY_GOAL[goal], `You are saving for ${GOAL_PHRASES[goal]}.`),
    ),
  ];
}

function getFundingPriority(need: FundingNeed): Priority {
  switch (need.kind) {
    case 'high_interest_debt':
      return {
        slug: 'debt-payoff-methods',
        reason: `Your ${DEBT_PHRASES[need.debt.type]} costs you ${formatExactPct(need.debt.apr_pct)} a year.`,
      };
    case 'employer_match':
      return { slug: 'employer-match', reason: 'You have an employer match still to claim.' };
    case 'starter_fund':
    case 'emergency_fund':
      return { slug: 'emergency-fund', reason: 'Your emergency savings are not complete yet.' };
  }
}

function listPortfolioPriorities(investor: Investor): Priority[] {
  const isBeginner = (investor.situation.experience_level ?? 'beginner') === 'beginner';
  if (isBeginner && investor.portfolio.holdings.length === 0) {
    return createPriorities(STARTER_SLUGS, 'Good to know before your first investment.');
  }
  const [holding] = listOversizedHoldings(investor);
  if (!holding) return [];
  return createPriorities(
    ['concentration-risk', 'diversification'],
    `${holding.symbol} is ${formatPct(holding.weight_pct, 0)} of your portfolio.`,
  );
}

function listRetirementPriorities(investor: Investor): Priority[] {
  const isRetirementNear = listDatedGoals(investor).some(
    ({ goal, horizonYears }) => goal === 'retirement' && horizonYears <= NEAR_RETIREMENT_YEARS,
  );
  return isRetirementNear
    ? createPriorities(NEAR_RETIREMENT_SLUGS, 'Your retirement is getting close.')
    : [];
}

function createPriorities(slugs: readonly string[], reason: string): Priority[] {
  return slugs.map((slug) => ({ slug, reason }));
}
