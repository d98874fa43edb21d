import type { Goal } from '@keelson/core/api/profile';
import { type SituationUpdate, situationUpdateSchema } from '@keelson/core/api/situation';
import type { Intent } from '@keelson/core/coach/intents';
import type { Decimal } from '@keelson/core/math/decimal';
import { getAge } from '@keelson/core/planning/accountTypes';
import { estimateMonthlyExpenses } from '@keelson/core/planning/fundingNeeds';
import { listDatedGoals } from '@keelson/core/planning/goals';
import type { Investor } from '@keelson/core/planning/investor';
import { mergeSituation } from '@keelson/core/planning/situation';
import { addTypedGoals, convertFactsToUpdate } from '@keelson/core/planning/typedFacts';
import { isUndefined, omitBy } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { listQuestionChain } from '../planningContext';
import { type AmountRole, classifyAmounts, isAboutSpending } from './amountRoles';
import { getMentionPhrase } from './mentionPhrase';
import { convertToMonthlyAmount, convertToMonthlyIncome } from './monthlyAmounts';
import { extractDebts } from './debtMentions';
import {
  findHorizonYears,
  findNamedGoal,
  findOwnAge,
  findTargetAge,
  statesFutureGoal,
} from './goalMentions';

/** In these topics, typed savings are a fact rather than the money to plan. */
const SAVINGS_FACT_TOPICS: readonly Topic[] = [
  'situation_update',
  'emergency_fund',
  'raise_cash',
  'affordability',
];

const PLANNING_INTENTS: readonly Intent[] = ['suggestion', 'goal_projection'];
const FIRST_PERSON_STATEMENT =
  /(?<!\bif )\b(?:i|we) ?(?:'?m|'?ve|am|have|owe|make|earn|spend|got)\b/i;
const HYPOTHETICAL =
  /\b(?:what if|suppose|imagine|let'?s say|if i (?:had|was|were|owed|made|spen[dt]))\b/i;

const NO_SAVINGS =
  /\b(?:no|zero|(?:don'?t|do not) have(?: an| any)?) (?:emergency fund|emergency savings|savings)\b|\bnothing saved\b/i;
const MONTHS_SAVED =
  /(?<!should i )\b(?:have|got) # '?(?:worth )?(?:(?:of|in) )?(?:expenses|spending|saved|savings|emergency)/;
const ALREADY_RETIRED =
  /(?<!\b(?:when|once|after|until) )\b(?:i['’]?m|i am|we['’]?re|we are|i just) (?:already |now )?retired\b/i;
const VARIABLE_INCOME =
  /\b(?:freelanc\w+|self[- ]employed|gig work\w*|(?:income|pay) (?:varies|is irregular)|(?:variable|irregular) income)\b/i;
const UNCLAIMED_MATCH =
  /\b(?:not|don'?t|never|haven'?t) (?:\w+ )?(?:get|tak|us|claim|contribut)\w*\b.{0,40}\bmatch|\bmatch\w*\b.{0,40}\b(?:not|don'?t|never|haven'?t) (?:get|tak|us|claim|contribut|sign|enroll|join)/i;
const SETTLED_MATCH =
  /\b(?:already|i) (?:get|take|max out|have) (?:the|my) (?:full|whole) (?:\S+ )?match|\bno (?:employer |company |401k )?match\b/i;

const COUNTRY_PATTERNS: Record<string, RegExp> = {
  US: /\b(?:live|'?m|am) in (?:the )?(?:us|usa|united states)\b/i,
  CA: /\b(?:live|'?m|am) in canada\b/i,
  GB: /\b(?:live|'?m|am) in (?:the )?(?:uk|united kingdom|england|scotland|wales)\b/i,
  AU: /\b(?:live|'?m|am) in australia\b/i,
  IN: /\b(?:live|'?m|am) in india\b/i,
  ZZ: /\b(?:live|'?m|am) (?:abroad|outside the us|not in the us|in (?:europe|germany|france|spain|italy|ireland|the netherlands|japan|singapore|brazil|mexico))\b/i,
};

/**
 * Returns `investor` with the facts typed in `questions`, oldest first and ending with the one
 * being answered. Nothing is stored.
 */
export function applyThreadFacts(
  investor: Investor,
  questions: readonly RoutedQuestion[],
): Investor {
  return listFactQuestions(questions).reduce(
    (current, question) =>
      applyFacts(current, {
        ...inferContribution(question, current),
        ...extractFacts(question, current),
      }),
    investor,
  );
}

/** The facts of a "what if" hold only while it is the last of `questions`. */
export function listFactQuestions(questions: readonly RoutedQuestion[]): RoutedQuestion[] {
  return questions.filter(
    (question, index) => index === questions.length - 1 || !isHypothetical(question),
  );
}

/** With no contribution on record, the "$400 a month" that a thread plans stands in for it. */
function inferContribution(question: RoutedQuestion, { situation }: Investor): SituationUpdate {
  if (
    question.intent !== 'suggestion' ||
    question.topic === 'income' ||
    isAboutSpending(question) ||
    situation.monthly_contribution !== null
  )
    return {};
  const amount = classifyAmounts(question).find(
    ({ role, cadence }) => role === 'subject' && cadence !== 'once',
  );
  const facts = amount && { monthly_contribution: convertToMonthlyAmount(amount).toFixed() };
  return situationUpdateSchema.safeParse(facts).data ?? {};
}

export function applyFacts(investor: Investor, facts: SituationUpdate): Investor {
  const { profile, situation } = investor;
  return {
    ...investor,
    profile: { ...profile, goals: addTypedGoals(profile.goals, facts) },
    situation: mergeSituation(situation, convertFactsToUpdate(situation, facts)),
  };
}

export function isHypothetical({ text }: RoutedQuestion): boolean {
  return HYPOTHETICAL.test(text);
}

/** The facts that one message states about its writer; none if any of them is out of range. */
export function extractFacts(question: RoutedQuestion, investor: Investor): SituationUpdate {
  const text = question.text.replace(/’/g, "'");
  if (!PLANNING_INTENTS.includes(question.intent) && !FIRST_PERSON_STATEMENT.test(text)) return {};
  const ownAge = findOwnAge(question);
  const facts = {
    birth_year: ownAge ? investor.currentYear - ownAge : undefined,
    country: Object.entries(COUNTRY_PATTERNS).find(([, pattern]) => pattern.test(text))?.[0],
    has_variable_income: VARIABLE_INCOME.test(text) || undefined,
    has_unclaimed_employer_match: findEmployerMatch(text),
    debts: extractDebts(question, investor.situation),
    goal_targets: extractGoalTargets(question, investor),
    ...extractAmountFacts(question),
    ...extractMonthsSaved(question, investor),
    ...(NO_SAVINGS.test(text) && { emergency_savings: '0' }),
  };
  return situationUpdateSchema.safeParse(omitBy(facts, isUndefined)).data ?? {};
}

/** Whether the savings in "I have $10k in savings, what should I do?" are the money to plan. */
export function asksAboutSavings(question: RoutedQuestion): boolean {
  const roles = classifyAmounts(question).map((amount) => amount.role);
  return (
    question.intent === 'suggestion' &&
    !SAVINGS_FACT_TOPICS.includes(question.topic) &&
    roles.includes('savings') &&
    !roles.includes('subject') &&
    !roles.includes('contribution')
  );
}

function extractAmountFacts(question: RoutedQuestion): SituationUpdate {
  const amounts = classifyAmounts(question);
  const findBalance = (role: AmountRole): string | undefined =>
    amounts.find((amount) => amount.role === role && amount.cadence === 'once')?.value.toFixed(2);
  const findMonthlyAmount = (role: AmountRole): Decimal | undefined => {
    const amount = amounts.find((candidate) => candidate.role === role);
    return amount && convertToMonthlyIncome(amount);
  };
  // "I have $200k saved" means the goal's money in a projection, and cash anywhere else.
  const savings = asksAboutSavings(question) ? undefined : findBalance('savings');
  const isProjection =
    listQuestionChain(question).find(({ topic }) => topic !== 'situation_update')?.intent ===
    'goal_projection';
  return {
    monthly_income: findMonthlyAmount('income')
      ?.plus(findMonthlyAmount('partner_income') ?? 0)
      .toFixed(),
    monthly_expenses: findMonthlyAmount('expenses')?.toFixed(),
    monthly_contribution: /\bif\b/i.test(question.text)
      ? undefined
      : findMonthlyAmount('contribution')?.toFixed(),
    emergency_savings: findBalance('emergency_savings') ?? (isProjection ? undefined : savings),
    external_investment_value: findBalance('investments') ?? (isProjection ? savings : undefined),
  };
}

/** "I have 3 months of expenses saved" */
function extractMonthsSaved(
  { durations }: RoutedQuestion,
  { situation }: Investor,
): SituationUpdate {
  const duration = durations.find((mention) => MONTHS_SAVED.test(getMentionPhrase(mention)));
  return duration
    ? {
        emergency_savings: estimateMonthlyExpenses(situation).times(duration.monthCount).toFixed(2),
      }
    : {};
}

/** A bare "in 18 years" dates the goal that the last message named, unless that has a year. */
function findGoalAwaitingYear(question: RoutedQuestion, investor: Investor): Goal | undefined {
  const goal = question.previous ? findNamedGoal(question.previous) : undefined;
  const storedYears = listDatedGoals(investor).find((dated) => dated.goal === goal)?.horizonYears;
  // The facts of `question` may already be applied to `investor`, which then has this very year.
  const typedYears = findHorizonYears(question, investor.currentYear);
  return (storedYears ?? typedYears) === typedYears ? goal : undefined;
}

function findEmployerMatch(text: string): boolean | undefined {
  if (UNCLAIMED_MATCH.test(text)) return true;
  return SETTLED_MATCH.test(text) ? false : undefined;
}

/** A projection only tries a date or an amount out, so it states no target. */
function extractGoalTargets(
  question: RoutedQuestion,
  investor: Investor,
): SituationUpdate['goal_targets'] {
  if (ALREADY_RETIRED.test(question.text))
    return { retirement: { target_year: investor.currentYear } };
  const goal = findNamedGoal(question) ?? findGoalAwaitingYear(question, investor);
  if (!goal || question.intent !== 'suggestion') return undefined;
  const isFutureGoal = statesFutureGoal(question, investor.currentYear);
  if (isAboutSpending(question) && !isFutureGoal) return undefined;
  const age = findOwnAge(question) ?? getAge(investor);
  const targetAge = findTargetAge(question);
  const horizonYears =
    age && targetAge && targetAge > age
      ? targetAge - age
      : findHorizonYears(question, investor.currentYear);
  const amount = classifyAmounts(question).find(
    ({ role, cadence }) =>
      role === 'goal_target' || (isFutureGoal && role === 'subject' && cadence === 'once'),
  );
  if (!horizonYears && !amount) return undefined;
  return {
    [goal]: {
      ...(amount && { target_amount: amount.value.toFixed(2) }),
      ...(horizonYears && { target_year: investor.currentYear + horizonYears }),
    },
  };
}
