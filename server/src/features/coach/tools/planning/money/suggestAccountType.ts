import type { Goal } from '@keelson/core/api/profile';
import { listAccountOptions, usesUsAccounts } from '@keelson/core/planning/accountTypes';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { getTaxLimits, IRS_GUIDANCE_URL } from '@keelson/core/tax/taxLimits';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import {
  buildAllocationResult,
  compareAllocations,
  describeAllocationRisk,
  describePrerequisite,
} from '../allocation/suggestAllocation';
import { citeProfile, joinParagraphs, type PlanningContext } from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import { findNamedGoal } from '../mentions/goalMentions';

const RETIREMENT_ACCOUNT_PATTERN = /\b(?:roth|ira|40[13] ?\(?[kb]|traditional)/i;
const ROTH_COMPARISON_PATTERN = /\btraditional\b|\bpre-?tax\b/i;
const ROTH_RULE = 'Roth if your tax rate is low today, traditional if it is high.';

export function suggestAccountType(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const { investor } = context;
  const comparison = compareAllocations(investor);
  const risk = describeAllocationRisk('your target mix', comparison.target, comparison);
  if (!usesUsAccounts(investor)) {
    const text = joinParagraphs(
      [
        '**Start with your country’s tax-sheltered account, and any that your employer adds to.**',
        `I only know US account rules, so check the limits where you live. As ${citeProfile(investor)}, make sure you can take the money out when you need it.`,
      ],
      [risk, describePrerequisite(investor)],
    );
    return buildAllocationResult({ text }, context);
  }

  const goal = selectGoal(question, investor);
  const [headline, reason] = describeChoice(goal, question, investor);
  const { taxYear, irsDocuments } = getTaxLimits(investor.currentYear);
  return {
    text: joinParagraphs(
      [
        `**${headline}**`,
        describePrerequisite(investor),
        reason,
        `In any account, hold the mix for ${citeProfile(investor)}.`,
      ],
      [risk, investor.situation.country === null && 'I assumed you pay tax in the US.'],
    ),
    figures: [],
    cards: [{ type: 'account_order', accounts: listAccountOptions(investor, goal) }],
    sources: [
      { title: `${taxYear} limits, IRS ${irsDocuments[0]}`, as_of: null, url: IRS_GUIDANCE_URL },
      STRESS_YEAR_SOURCE,
    ],
    followUps: [FOLLOW_UPS.nextStep, FOLLOW_UPS.rothLesson],
  };
}

function selectGoal(question: RoutedQuestion, investor: Investor): Goal {
  const namedGoal = findNamedGoal(question);
  if (namedGoal) return namedGoal;
  const isAboutRetirement =
    RETIREMENT_ACCOUNT_PATTERN.test(question.text) || investor.profile.goals.includes('retirement');
  return isAboutRetirement ? 'retirement' : (listDatedGoals(investor)[0]?.goal ?? 'other');
}

function describeChoice(
  goal: Goal,
  question: RoutedQuestion,
  { situation }: Investor,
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
  if (ROTH_COMPARISON_PATTERN.test(question.text)) {
    return [
      ROTH_RULE,
      'A Roth is taxed now and never again; a traditional account is taxed when you withdraw.',
    ];
  }
  return [
    situation.has_unclaimed_employer_match === false
      ? 'Fill an IRA first, then the rest of your 401(k).'
      : 'Take your full 401(k) match first, then fill an IRA.',
    `An IRA and a 401(k) both shelter your growth from tax. Choose ${ROTH_RULE}`,
  ];
}
