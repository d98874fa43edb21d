import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import { formatApproximateUsd, formatPct } from '@keelson/core/formatting/numbers';
import { type FilingStatus, getTaxLimits } from '@keelson/core/tax/taxLimits';
import { estimateIncomeTax } from '@keelson/core/tax/taxRules';

import type { LessonNote } from '../personal-notes/lessonNote';
import { findRating, type VerdictRequest } from './verdictRequest';

const DEPOSIT_INSURANCE_LIMIT = 250_000;

const FILER_PHRASES: Record<FilingStatus, string> = {
  single: 'a single filer',
  joint: 'a couple filing jointly',
};

export function assessDepositBalance(balance: number): LessonNote | null {
  if (balance <= DEPOSIT_INSURANCE_LIMIT) return null;
  return {
    text:
      `**Of ${formatAmount(balance)} in your name at one US bank, ${formatAmount(balance - DEPOSIT_INSURANCE_LIMIT)} is not insured.** ` +
      `The FDIC covers ${formatAmount(DEPOSIT_INSURANCE_LIMIT)} per person, per bank, for each kind of ownership. You can protect the rest by spreading it across banks, and a joint account has its own limit for each owner.`,
  };
}

export function assessTaxBracket(income: number, request: VerdictRequest): LessonNote | null {
  const { tax_year } = request.lesson;
  if (tax_year === null || income === 0) return null;
  const filingStatus = detectFilingStatus(request);
  const { taxableIncome, tax, marginalRatePct } = estimateIncomeTax(
    getTaxLimits(tax_year),
    filingStatus,
    income,
  );
  if (taxableIncome === 0) return null;
  return {
    text:
      `**${formatAmount(income)} a year puts ${FILER_PHRASES[filingStatus]} in the ${marginalRatePct}% US bracket for ${tax_year}.** ` +
      `After the standard deduction, about ${formatAmount(taxableIncome)} is taxable, and only its top slice pays ${marginalRatePct}%. ` +
      `Federal income tax comes to about ${formatApproximateUsd(tax)}, or ${formatPct((tax * 100) / income)} of the whole. That leaves out credits, payroll tax and state tax.`,
  };
}

export function assessRothEligibility(income: number, request: VerdictRequest): LessonNote | null {
  const { tax_year } = request.lesson;
  if (tax_year === null) return null;
  const filingStatus = detectFilingStatus(request);
  const { iraLimit, byFilingStatus } = getTaxLimits(tax_year);
  if (income <= iraLimit) return null;
  const { start, end } = byFilingStatus[filingStatus].rothPhaseOut;
  const rating = findRating(income, [
    [start, 'can make the full Roth IRA contribution'],
    [end - 1, 'can make only a reduced Roth IRA contribution'],
    [Infinity, 'cannot contribute to a Roth IRA directly'],
  ]);
  return {
    text:
      `**On ${formatAmount(income)} a year, ${FILER_PHRASES[filingStatus]} ${rating}.** ` +
      `In ${tax_year} the US limit of about ${formatAmount(iraLimit)} shrinks to zero between about ${formatAmount(start)} and ${formatAmount(end)}. ` +
      'The test uses modified adjusted gross income, which pre-tax workplace contributions lower.',
  };
}

function detectFilingStatus({ question }: VerdictRequest): FilingStatus {
  return /\b(married|joint(ly)?|couple|we|wife|husband|spouse)\b/i.test(question.text)
    ? 'joint'
    : 'single';
}
