import type { SeedContext } from './seedContext';

export async function seedSituations({ services, clock, userIds }: SeedContext): Promise<void> {
  const currentYear = clock.now().getUTCFullYear();
  const sharedFacts = {
    country: 'US',
    has_variable_income: false,
    has_unclaimed_employer_match: false,
  };

  await services.planning.saveSituation(userIds.beginner, {
    ...sharedFacts,
    birth_year: currentYear - 26,
    experience_level: 'beginner',
    monthly_income: '3100',
    monthly_expenses: '2400',
    emergency_savings: '2400',
    debts: [{ type: 'credit_card', balance: '3000', apr_pct: 24 }],
    monthly_contribution: '450',
    external_investment_value: '0',
    goal_targets: { house: { target_amount: '27000' } },
  });

  await services.planning.saveSituation(userIds['mid-career'], {
    ...sharedFacts,
    birth_year: currentYear - 40,
    experience_level: 'intermediate',
    monthly_income: '6200',
    monthly_expenses: '4000',
    emergency_savings: '11200',
    debts: [
      { type: 'credit_card', balance: '1200', apr_pct: 22 },
      { type: 'mortgage', balance: '214000', apr_pct: 3.4 },
    ],
    monthly_contribution: '1100',
    external_investment_value: '230000',
    goal_targets: { retirement: { target_amount: '900000' } },
  });

  await services.planning.saveSituation(userIds['near-retiree'], {
    ...sharedFacts,
    birth_year: currentYear - 62,
    experience_level: 'intermediate',
    monthly_income: '6800',
    monthly_expenses: '3900',
    emergency_savings: '32000',
    debts: [],
    monthly_contribution: '2000',
    external_investment_value: '0',
    goal_targets: { retirement: { target_amount: '620000' } },
  });
}
