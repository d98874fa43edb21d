import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';

import { FULL_TIME_WEEKLY_HOURS } from '../../../planning/mentions/monthlyAmounts';
import { createBarsCard } from '../../lessonReferences';
import type { Calculation, CalculationRequest, Solver } from '../calculation';
import { convertToMonthly, findNamedCadence, formatInCadence } from '../reading/cadences';
import { SALARY_SLOT } from '../reading/inputs';

export const hourlyPaySolver: Solver = {
  slots: [
    {
      name: 'hourlyRaise',
      unit: 'usd',
      range: [0, 20],
      ignoresCadence: true,
      cue: /# (?:\w+ ){0,3}raise\b(?<!(?:with|got) raise)|\braise of #/,
      isCueRequired: true,
    },
    {
      name: 'hourlyPay',
      unit: 'usd',
      range: [5, 999],
      ignoresCadence: true,
      cue: /# (?:per |\/)?h(?:ou)?r\b/,
    },
    { ...SALARY_SLOT, isCueRequired: false },
    {
      name: 'weeklyHours',
      unit: 'count',
      range: [1, 100],
      cue: /# (?:hours|hrs)/,
      isCueRequired: true,
    },
  ],
  cue: /(?:\d(?: dollars| bucks)? ?|\b(?:much|what|that) )(?:an |per |\/)h(?:ou)?r\b(?!.*\b(?:sav|invest|afford))|(?<![\d,.])\d(?:\.\d\d| dollar) raise\b|\$\d raise\b/,
  solve: solveHourlyPay,
};

function solveHourlyPay(request: CalculationRequest): Calculation {
  const { inputs, texts, assumeValue } = request;
  const { hourlyRaise = 0 } = inputs;
  const weeklyHours =
    inputs.weeklyHours ??
    assumeValue(FULL_TIME_WEEKLY_HOURS, `${FULL_TIME_WEEKLY_HOURS} hours a week`);
  const monthlyHours = convertToMonthly(weeklyHours, 'weekly');
  const typedSalary =
    request.latestInputs.hourlyPay === undefined ? inputs.monthlySalary : undefined;
  const hourlyPay =
    (typedSalary ? typedSalary / monthlyHours : (inputs.hourlyPay ?? 0)) + hourlyRaise;
  const monthlySalary = hourlyPay * monthlyHours;
  // In "30 hours a week", the cadence is not that of the result.
  const cadence =
    findNamedCadence(...texts.map((text) => text.replace(/\b(?:hours|hrs) \w+ week/, ''))) ??
    'yearly';
  return {
    answer: `${formatExactUsd(hourlyPay)} an hour is ${formatInCadence(monthlySalary, cadence)}.`,
    reason:
      hourlyRaise > 0 && hourlyRaise < hourlyPay
        ? `Your raise is ${formatInCadence(hourlyRaise * monthlyHours, cadence)} of that.`
        : `It comes to ${formatInCadence(monthlySalary, cadence === 'yearly' ? 'monthly' : 'yearly')}.`,
    caveat: 'That is before tax, with all 52 weeks paid.',
    card: createBarsCard('Pay before tax', formatInCadence(monthlySalary, 'yearly'), {
      'A week': hourlyPay * weeklyHours,
      'A month': monthlySalary,
      'A year': monthlySalary * MONTHS_PER_YEAR,
    }),
    lessonSlug: 'budgeting',
    variations: [],
    facts: { hourlyPay, weeklyHours },
    discardedInputs: [typedSalary ? 'hourlyPay' : 'monthlySalary'],
  };
}
