import { type Goal, MAX_HORIZON_YEARS } from '@keelson/core/api/profile';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { clamp } from 'es-toolkit';

import type { DurationMention, RoutedQuestion } from '../../../understanding/question';
import { classifyAmounts, findLeadingAge } from './amountRoles';
import { getMentionPhrase } from './mentionPhrase';

const GOAL_PATTERNS: [Goal, RegExp][] = [
  [
    'house',
    /\b(?:(?<!(?:on|off) (?:the|my|our) )house|(?<!(?:take|bring)[ -])home(?! depot)|down ?payment|condo|apartment)\b/i,
  ],
  ['education', /\b(?:college|tuition|education|university|529)\b/i],
  ['retirement', /\b(?:retir(?:e|ed|ing|ement)|stop working|quit working)\b/i],
  ['other', /\b(?:wedding|vacation|trip|(?:a|new) car(?! loan)|(?:an)?other goal)\b/i],
  ['income', /\b(?:for income|income goal)\b/i],
  ['growth', /\b(?:for growth|growth goal)\b/i],
];

const OWN_AGE_PATTERN = /\b(?:i'?m|i am|turned|turning|as)(?: age)? #|^(?:age )?#/;
const TARGET_AGE_PATTERN = /\b(?:at|by|until|till|about|before|when i'?m|time i'?m)(?: age)? #/;
const HORIZON_PATTERN = /\b(?:in|within|for|next|over|after|to) #|# (?:from now|away|out|horizon)/;
const NON_HORIZON_PATTERN = /# '?(?:of|worth|saved|ago|expenses|emergency)|\bbeen\b/;
const SAVING_INTENTION_PATTERN =
  /\b(?:(?:want|plan|planning|hope|hoping|like) to buy|sav(?:e|ing) (?:up )?for)\b/i;
const SALE_PATTERN = /\b(?:sell|withdraw|cash out)\b/i;

export function findNamedGoal({ text }: RoutedQuestion): Goal | undefined {
  return GOAL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** A goal that the question names, but that gets no money because it has no year. */
export function findUndatedNamedGoal(
  question: RoutedQuestion,
  investor: Investor,
): Goal | undefined {
  const goal = findNamedGoal(question);
  const isDated = listDatedGoals(investor).some((datedGoal) => datedGoal.goal === goal);
  return isDated || goal === 'income' || goal === 'growth' ? undefined : goal;
}

/** The duration that says when money is needed. In a follow-up, a bare "8 years" does. */
function findHorizon({ durations, previous }: RoutedQuestion): DurationMention | undefined {
  return durations.find((mention) => {
    const phrase = getMentionPhrase(mention);
    return !NON_HORIZON_PATTERN.test(phrase) && (previous !== null || HORIZON_PATTERN.test(phrase));
  });
}

/** The whole years until the money is needed: "in 18 months" is 1, "by 2035" counts from now. */
export function findHorizonYears(
  question: RoutedQuestion,
  currentYear: number,
): number | undefined {
  const duration = findHorizon(question);
  const futureYear = question.calendarYears.find((year) => year > currentYear);
  if (duration) return clamp(Math.floor(duration.monthCount / 12), 1, MAX_HORIZON_YEARS);
  if (futureYear) return Math.min(futureYear - currentYear, MAX_HORIZON_YEARS);
  return /\bnext (?:year|month|spring|summer|fall|winter)\b/i.test(question.text) ? 1 : undefined;
}

/** "I want to buy a house in 5 years and need 40k" states a goal, although routed as `raise_cash`. */
export function statesFutureGoal(question: RoutedQuestion, currentYear: number): boolean {
  return (
    question.topic === 'raise_cash' &&
    SAVING_INTENTION_PATTERN.test(question.text) &&
    !SALE_PATTERN.test(question.text) &&
    findNamedGoal(question) !== undefined &&
    (findHorizonYears(question, currentYear) ?? 0) > 1
  );
}

/** The age in "retire at 60" or "by the time I'm 50". */
export function findTargetAge({ ages }: RoutedQuestion): number | undefined {
  return ages.find(isTargetAge)?.age;
}

/** The age in "I'm 34". */
export function findOwnAge(question: RoutedQuestion): number | undefined {
  const mention = question.ages.find(
    (age) => !isTargetAge(age) && OWN_AGE_PATTERN.test(getMentionPhrase(age)),
  );
  return (
    mention?.age ??
    findLeadingAge(question.text) ??
    classifyAmounts(question).find(({ role }) => role === 'age')?.value
  );
}

function isTargetAge({ precedingText }: RoutedQuestion['ages'][number]): boolean {
  return TARGET_AGE_PATTERN.test(`${precedingText.trim()} #`);
}
