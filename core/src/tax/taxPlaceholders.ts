import { formatUsd } from '../formatting/numbers';
import { FILING_STATUSES, type FilingStatus, getTaxLimits, type TaxLimits } from './taxLimits';

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

type NamedAmount = [name: string, amount: number];

export function hasTaxPlaceholder(text: string): boolean {
  return text.search(PLACEHOLDER_PATTERN) >= 0;
}

/** Replaces each `{{name}}` in `text` with that figure of `limits`. Throws on an unknown name. */
export function fillTaxPlaceholders(text: string, limits: TaxLimits): string {
  return text.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const value = getPlaceholderValues(limits).get(name);
    if (value === undefined) throw new Error(`Unknown tax placeholder ${placeholder}`);
    return value;
  });
}

function getPlaceholderValues(limits: TaxLimits): Map<string, string> {
  const previousLimits = getTaxLimits(limits.taxYear - 1);
  const amounts: NamedAmount[] = [
    ['workplace_deferral_limit', limits.workplaceDeferralLimit],
    ['workplace_catch_up', limits.workplaceCatchUp],
    ['workplace_catch_up_60_to_63', limits.workplaceCatchUp60To63],
    ['workplace_total_limit', limits.workplaceTotalLimit],
    ['roth_catch_up_wage_threshold', limits.rothCatchUpWageThreshold],
    ['ira_limit', limits.iraLimit],
    ['ira_catch_up', limits.iraCatchUp],
    ['hsa_self_limit', limits.hsaSelfLimit],
    ['hsa_family_limit', limits.hsaFamilyLimit],
    ['hsa_catch_up', limits.hsaCatchUp],
    ['previous_ira_limit', previousLimits.iraLimit],
    ['previous_hsa_self_limit', previousLimits.hsaSelfLimit],
    ['previous_hsa_family_limit', previousLimits.hsaFamilyLimit],
    ...FILING_STATUSES.flatMap((status) => listFilingStatusAmounts(limits, status)),
  ];
  return new Map([
    ['tax_year', String(limits.taxYear)],
    ['previous_tax_year', String(previousLimits.taxYear)],
    ...amounts.map(([name, amount]): [string, string] => [name, formatUsd(amount, 0)]),
  ]);
}

function listFilingStatusAmounts(limits: TaxLimits, status: FilingStatus): NamedAmount[] {
  const { standardDeduction, rothPhaseOut, capitalGainsTops, bracketTops } =
    limits.byFilingStatus[status];
  const listBandTops = (prefix: string, tops: Record<number, number>): NamedAmount[] =>
    Object.entries(tops).map(([ratePct, top]) => [`${prefix}_${ratePct}_top_${status}`, top]);
  return [
    [`standard_deduction_${status}`, standardDeduction],
    [`roth_phase_out_${status}_start`, rothPhaseOut.start],
    [`roth_phase_out_${status}_end`, rothPhaseOut.end],
    ...listBandTops('capital_gains', capitalGainsTops),
    ...listBandTops('bracket', bracketTops),
  ];
}
