import type { Goal } from '@keelson/core/api/profile';
import { listAccountOptions, usesUsAccounts } from '@keelson/core/planning/accountTypes';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { getTaxLimits, IRS_GUIDANCE_URL } from '@keelson/core/tax/taxLimits';
import { estimateIncomeTax } from '@keelson/core/tax/taxRules';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { describeExampleRisk } from '../allocation/allocationComparison';
import { buildAllocationResult } from '../allocation/allocationResult';
import { FOLLOW_UPS } from '../followUps';
import { findNamedGoal } from '../mentions/goalMentions';
import { parseMoneyRequest } from '../mentions/moneyRequest';
import { hasAnsweredTopic, type PlanningContext } from '../planningContext';
import type { Detail } from '../wording/askedDetails';
import { composeSuggestion } from '../wording/composeSuggestion';
import { describePrerequisite } from '../wording/situationSentences';

const RETIREMENT_ACCOUNT_PATTERN = /\b(?:roth|ira|40[13] ?\(?[kb]|457|tsp|hsa|traditional)/i;
const ROTH_COMPARISON_PATTERN =
  /\b(?:trad(?:itional)?|pre[- ]?tax|regular (?:ira|401))\b|\broth.* or regular\b|\bbe roth\b|\b(?:go with|open(?:ing)?|use|get) (?:the|a) roth\b/i;

/** A Roth is favored up to the first federal bracket, and a traditional account from the second. */
const ROTH_BRACKETS_PCT = { maxForRoth: 12, minForTraditional: 24 };

const ACCOUNT_DETAILS: Detail[] = [
  [
    /\blow (?:tax |income )?(?:bracket|rate|year)/i,
    'With a low tax rate now, choose Roth.',
    'You pay that low rate today and none in retirement.',
  ],
  [
    /\bhigh (?:tax )?(?:bracket|rate|earner)/i,
    'With a high tax rate now, choose traditional.',
    'You skip that rate today and probably pay a lower one in retirement.',
  ],
  [
    /\bthe match\b/i,
    'Always put in enough to get the whole match.',
    'You set the percentage in your employer’s payroll or plan site.',
  ],
  [
    /\bhsa\b/i,
    'If your health plan allows an HSA, fill it right after any match.',
    'It is untaxed going in, while it grows, and when spent on health care.',
  ],
  [
    /\b(?:self[- ]employed|freelanc\w+|1099|contractor|sep|solo)\b/i,
    'Start with an IRA, then open a solo 401(k) or SEP IRA for more room.',
    'A solo 401(k) usually lets you put in more; a SEP is simpler.',
  ],
  [
    /\b(?:maxed|full|the cap|after (?:the|those|that)|won.?t all fit)\b/i,
    'Once the IRA is full, use the rest of your 401(k), then a brokerage account.',
    'A brokerage account has no limit, and broad funds cause little tax there.',
  ],
  [
    /\b(?:might need|before 59|flexible|take it out|touch it)\b/i,
    'For money you might need early, use a Roth IRA or a brokerage account.',
    'What you put into a Roth IRA can come out at any time; its growth must wait.',
  ],
  [
    /\b(?:pay|any|owe) tax|\btaxed\b|\btaxes on\b/i,
    'In a regular account you pay tax on dividends each year, and on gains when you sell.',
    'An IRA or 401(k) shelters both.',
  ],
];

export function suggestAccountType(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const { investor } = context;
  const risk = describeExampleRisk(calculateTargetAllocation(investor));
  if (!usesUsAccounts(investor)) {
    const text = composeSuggestion(
      {
        headline:
          'Start with your country’s tax-sheltered account, and any that your employer adds to.',
        reasons: [
          'I only know US account rules, so check the limits and withdrawal rules where you live.',
        ],
        risk,
        notes: [describePrerequisite(context)],
      },
      question,
      context,
    );
    return buildAllocationResult({ text }, context);
  }

  const goal = selectGoal(question, investor);
  const [headline, reason] = describeChoice(goal, question, investor);
  const { taxYear, irsDocuments } = getTaxLimits(investor.currentYear);
  const isCountryAssumed =
    investor.situation.country === null && !hasAnsweredTopic(question, context);
  return {
    text: composeSuggestion(
      {
        headline,
        reasons: [reason],
        details: ACCOUNT_DETAILS,
        risk,
        notes: [describePrerequisite(context), isCountryAssumed && 'These are US accounts.'],
      },
      question,
      context,
    ),
    figures: [],
    cards: [{ type: 'account_order', accounts: listAccountOptions(investor, goal) }],
    sources: [
      { title: `${taxYear} limits, IRS ${irsDocuments[0]}`, as_of: null, url: IRS_GUIDANCE_URL },
      STRESS_YEAR_SOURCE,
    ],
    followUps: [FOLLOW_UPS.fundChoice, FOLLOW_UPS.rothLesson],
  };
}

function selectGoal(question: RoutedQuestion, investor: Investor): Goal {
  const namedGoal = findNamedGoal(question);
  if (namedGoal) return namedGoal;
  if (RETIREMENT_ACCOUNT_PATTERN.test(question.text)) return 'retirement';
  const defaultGoal = investor.profile.goals.includes('retirement')
    ? 'retirement'
    : listDatedGoals(investor)[0]?.goal;
  const earlierGoal = question.previous ? findNamedGoal(question.previous) : undefined;
  return (
    parseMoneyRequest(question, investor).earmark?.goal ?? earlierGoal ?? defaultGoal ?? 'other'
  );
}

function describeChoice(
  goal: Goal,
  question: RoutedQuestion,
  investor: Investor,
): [headline: string, reason: string] {
  if (goal === 'education') {
    return ['Use a 529 plan.', 'Its growth is tax-free when you spend it on education.'];
  }
  if (goal === 'house' || goal === 'other') {
    return [
      'Use a regular brokerage account, or high-yield savings for the cash part.',
      'Retirement accounts can charge a penalty on money taken out early.',
    ];
  }
  if (ROTH_COMPARISON_PATTERN.test(question.text)) return describeRothChoice(investor);
  return [
    investor.situation.has_unclaimed_employer_match === false
      ? 'Fill an IRA first, then the rest of your 401(k).'
      : 'Take your full 401(k) match first, then fill an IRA.',
    `Both shelter your growth from tax. ${describeRothChoice(investor)[0]}`,
  ];
}

/** The recorded income is after tax, so the bracket is a lower bound for a single filer. */
function describeRothChoice({
  situation,
  currentYear,
}: Investor): [headline: string, reason: string] {
  const rule =
    'A Roth is taxed now and never again; a traditional account is taxed when you withdraw.';
  if (situation.monthly_income === null)
    return ['Choose Roth if your tax rate is low today, traditional if it is high.', rule];
  const yearlyIncome = 12 * Number(situation.monthly_income);
  const { marginalRatePct } = estimateIncomeTax(getTaxLimits(currentYear), 'single', yearlyIncome);
  if (marginalRatePct <= ROTH_BRACKETS_PCT.maxForRoth)
    return ['At your income, I lean toward Roth.', rule];
  return marginalRatePct >= ROTH_BRACKETS_PCT.minForTraditional
    ? ['At your income, I lean toward traditional.', rule]
    : ['At your income, Roth and traditional are close, so some of each is fine.', rule];
}
