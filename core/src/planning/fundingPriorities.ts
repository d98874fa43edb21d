import type { FundingPriority } from '../api/planning';
import type { Situation } from '../api/situation';
import { formatExactPct, formatExactUsd } from '../formatting/numbers';
import { sumDecimals } from '../math/decimal';
import { getEmergencyFund, listFundingNeeds, listHighInterestDebts } from './fundingNeeds';
import { describeDebtTerms, formatMonthsCovered } from './labels';
import { HIGH_INTEREST_APR_PCT } from './thresholds';

const NEARLY_COMPLETE_FRACTION = 0.75;

/** The unmet ones first, in funding order. */
export function listFundingPriorities(situation: Situation): FundingPriority[] {
  const priorities = [
    assessEmergencyFund(situation),
    assessEmployerMatch(situation),
    assessDebts(situation),
  ];
  const unmetKinds = listFundingNeeds(situation).map(({ kind }) =>
    kind === 'starter_fund' ? 'emergency_fund' : kind,
  );
  const unmet = [...new Set(unmetKinds)].flatMap((kind) =>
    priorities.filter((priority) => priority.kind === kind),
  );
  return [
    ...unmet.map((priority, index): FundingPriority =>
      index === 0 ? { ...priority, status: 'first' } : priority,
    ),
    ...priorities.filter((priority) => !unmet.includes(priority)),
  ];
}

function assessEmergencyFund(situation: Situation): FundingPriority {
  const kind = 'emergency_fund';
  const fund = getEmergencyFund(situation);
  if (!fund) return { kind, status: 'unknown', detail: 'How much cash could you reach?' };
  const { savings, monthlyExpenses, targetMonthCount } = fund;
  const target = monthlyExpenses.times(targetMonthCount);
  const suffix = situation.monthly_expenses === null ? ', estimated' : '';
  if (savings.gte(target)) {
    return {
      kind,
      status: 'complete',
      detail: `Covers ${targetMonthCount} months or more${suffix}`,
    };
  }
  return {
    kind,
    status: savings.gte(target.times(NEARLY_COMPLETE_FRACTION)) ? 'nearly_complete' : 'pending',
    detail: `${formatMonthsCovered(savings, monthlyExpenses)} of ${targetMonthCount} months${suffix}`,
  };
}

function assessEmployerMatch({ has_unclaimed_employer_match }: Situation): FundingPriority {
  const kind = 'employer_match';
  if (has_unclaimed_employer_match === null) {
    return { kind, status: 'unknown', detail: 'Does your employer offer one?' };
  }
  return has_unclaimed_employer_match
    ? { kind, status: 'pending', detail: 'You are missing some of it' }
    : { kind, status: 'complete', detail: 'Nothing left unclaimed' };
}

function assessDebts(situation: Situation): FundingPriority {
  const kind = 'high_interest_debt';
  if (situation.debts === null) return { kind, status: 'unknown', detail: 'Any cards or loans?' };
  const debts = listHighInterestDebts(situation);
  const [costliestDebt] = debts;
  if (!costliestDebt) {
    return { kind, status: 'complete', detail: `None at ${HIGH_INTEREST_APR_PCT}% or more` };
  }
  const total = formatExactUsd(sumDecimals(debts.map((debt) => debt.balance)));
  const detail =
    debts.length === 1
      ? describeDebtTerms(costliestDebt)
      : `${total} at up to ${formatExactPct(costliestDebt.apr_pct)} APR`;
  return { kind, status: 'pending', detail };
}
