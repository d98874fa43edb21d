import type { Situation } from '@keelson/core/api/situation';
import { joinSentences } from '@keelson/core/formatting/text';
import { sumDecimals } from '@keelson/core/math/decimal';
import type { Investor, InvestorHolding, InvestorPortfolio } from '@keelson/core/planning/investor';
import { describeInvestor } from '@keelson/core/profile/labels';

import { createFigures, type FigureEntry } from '../tools/figures';
import type { Figure, ToolResult } from '../tools/tool';

const LISTED_HOLDING_COUNT = 10;

/** Describes the caller to a language model, in a size that does not grow with the portfolio. */
export function summarizeInvestor(investor: Investor): Pick<ToolResult, 'text' | 'figures'> {
  const { profile, situation, portfolio } = investor;
  const sentences = [
    `The user is ${describeInvestor(profile)}, with a horizon of ${profile.horizon_years} years.`,
    `Experience: ${situation.experience_level ?? 'unknown'}. Country: ${situation.country ?? 'unknown'}.`,
    portfolio.is_partial && 'The portfolio totals leave out holdings that have no price.',
    portfolio.holdings.some((holding) => holding.is_stale) && 'Some prices are out of date.',
    'A figure that is not listed is unknown, not zero.',
  ];
  return {
    text: joinSentences(...sentences),
    figures: [
      ...createFigures('user', listPortfolioEntries(portfolio)),
      ...portfolio.holdings.slice(0, LISTED_HOLDING_COUNT).flatMap(createHoldingFigures),
      ...createFigures('user', listSituationEntries(situation)),
    ],
  };
}

function listPortfolioEntries(portfolio: InvestorPortfolio): FigureEntry[] {
  const unlisted = portfolio.holdings.slice(LISTED_HOLDING_COUNT);
  const unlistedValue = sumDecimals(unlisted.map((holding) => holding.value ?? 0));
  return [
    ['holding count', 'number', portfolio.holdings.length],
    ['portfolio value', 'usd', portfolio.total_value],
    ['day change', 'usd', portfolio.day_change],
    ['day change', 'pct', portfolio.day_change_pct],
    ['total gain', 'usd', portfolio.total_gain],
    ['total gain', 'pct', portfolio.total_gain_pct],
    ['value of holdings not listed', 'usd', unlisted.length > 0 ? unlistedValue.toFixed() : null],
  ];
}

function createHoldingFigures(holding: InvestorHolding): Figure[] {
  return createFigures(holding.symbol, [
    ['value held', 'usd', holding.value],
    ['weight', 'pct', holding.weight_pct],
    ['gain', 'pct', holding.gain_pct],
  ]);
}

function listSituationEntries(situation: Situation): FigureEntry[] {
  return [
    ['birth year', 'number', situation.birth_year],
    ['monthly income', 'usd', situation.monthly_income],
    ['monthly expenses', 'usd', situation.monthly_expenses],
    ['emergency savings', 'usd', situation.emergency_savings],
    ['monthly contribution', 'usd', situation.monthly_contribution],
    ['investments held elsewhere', 'usd', situation.external_investment_value],
    ...(situation.debts ?? []).flatMap((debt): FigureEntry[] => [
      [`${debt.type} debt`, 'usd', debt.balance],
      [`${debt.type} APR`, 'pct', debt.apr_pct],
    ]),
    ...Object.entries(situation.goal_targets).flatMap(([goal, target]): FigureEntry[] => [
      [`${goal} target`, 'usd', target.target_amount],
      [`${goal} target year`, 'number', target.target_year],
    ]),
  ];
}
