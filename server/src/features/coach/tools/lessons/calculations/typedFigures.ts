import { MONTHS_PER_YEAR } from '@keelson/core/math/timeUnits';
import { minBy, sortBy } from 'es-toolkit';

import type { AmountMention, RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import {
  convertToMonthlyAmount,
  getMentionPhrase,
  MIN_IMPLIED_YEARLY_AMOUNT,
} from '../../planning/mentions/amountRoles';

type FigureKind = 'lump_sum' | 'monthly' | 'rate';

/** An input of a calculation, to which a typed figure is assigned. */
export type FigureSlot<Name extends string = string> = {
  name: Name;
  kind: FigureKind;
  /** Matches the figure's phrase from `getMentionPhrase`, in which `#` stands for the figure. */
  cue?: RegExp;
  /** Whether the slot refuses a figure that does not match `cue`. */
  isCueRequired?: boolean;
  /** Whether a question's figures that match `cue` and are of one kind are added together. */
  isSummed?: boolean;
};

export type TypedFigures<Name extends string> = Partial<Record<Name, number>>;

type Mention = { kind: FigureKind; value: number; phrase: string };

export const SALARY_CUE =
  /(?<!\b(?:will|would|do|can) )\b(?:i|we) (?:make|earn) #|\b(?:making|earning|(?:salary|income)(?: is| of)?) #|# (?:salary|income)\b/;

export const SALARY_SLOT: FigureSlot<'monthlySalary'> = {
  name: 'monthlySalary',
  kind: 'monthly',
  cue: SALARY_CUE,
  isCueRequired: true,
};

/** In "the interest on $5,000 a month", the period belongs to the result. */
const BALANCE_PATTERN =
  /\b(?:pay|pays|earn|interest|yield|dividends) on #|\b(?:pull|take|withdraw|draw|get|make|income|dividends)(?: out)? (?:from|off) #/;

/** A follow-up keeps the earlier figures when both topics are in one group. */
const TOPIC_GROUPS: readonly Topic[][] = [
  ['compound_growth', 'savings_target', 'doubling_time', 'fee_drag'],
  ['compound_growth', 'inflation'],
  ['debt_payoff', 'loan_payment'],
  ['percentage_gain', 'break_even'],
];

/** `question` and the earlier questions whose figures still apply to it, oldest first. */
export function listContinuedQuestions(
  question: RoutedQuestion,
  followUpTopic = question.topic,
): RoutedQuestion[] {
  const { previous } = question;
  // A turn of another intent, such as "I already have 5k", does not end the calculation.
  const topic = question.intent === 'calculation' ? question.topic : followUpTopic;
  // The amount in "what should I do with 700?" is money in hand, not a debt.
  if (!previous || (topic === 'debt_payoff' && previous.topic === 'invest_amount'))
    return [question];
  const isSameSubject =
    previous.intent !== 'calculation' ||
    previous.topic === topic ||
    TOPIC_GROUPS.some((topics) => topics.includes(topic) && topics.includes(previous.topic));
  return isSameSubject ? [...listContinuedQuestions(previous, topic), question] : [question];
}

/** Assigns the figures of `questions` to `slots`. A later figure replaces an earlier one. */
export function assignFigures<Name extends string>(
  questions: readonly RoutedQuestion[],
  slots: readonly FigureSlot<Name>[],
): TypedFigures<Name> {
  return questions.reduce<TypedFigures<Name>>(
    (earlierFigures, question) => ({
      ...earlierFigures,
      ...assignMentions(listMentions(question), slots, earlierFigures),
    }),
    {},
  );
}

/** Figures that match a cue go first; the others fill the remaining slots in order. */
function assignMentions<Name extends string>(
  mentions: readonly Mention[],
  slots: readonly FigureSlot<Name>[],
  earlierFigures: TypedFigures<Name>,
): TypedFigures<Name> {
  const figures: TypedFigures<Name> = {};
  const summedKinds = new Map<Name, FigureKind>();
  const listOpenSlots = ({ kind }: Mention): FigureSlot<Name>[] =>
    slots.filter(
      (slot) =>
        (figures[slot.name] === undefined || summedKinds.get(slot.name) === kind) &&
        (slot.kind === kind || (slot.kind === 'monthly' && kind === 'lump_sum')),
    );

  const uncuedMentions: Mention[] = [];
  // A recurring amount goes first, since a lump sum beside it can match the same cue.
  for (const mention of sortBy(mentions, [({ kind }) => Number(kind !== 'monthly')])) {
    const slot = listOpenSlots(mention).find(({ cue }) => cue?.test(mention.phrase));
    if (slot?.isSummed) summedKinds.set(slot.name, mention.kind);
    if (slot) figures[slot.name] = (figures[slot.name] ?? 0) + convertToSlotUnit(mention, slot);
    else uncuedMentions.push(mention);
  }
  for (const mention of uncuedMentions) {
    const openSlots = listOpenSlots(mention).filter(({ name }) => figures[name] === undefined);
    const slot =
      findReplacedSlot(mention, openSlots, earlierFigures) ??
      openSlots.find(({ kind, isCueRequired }) => kind === mention.kind && !isCueRequired);
    if (slot) figures[slot.name] = convertToSlotUnit(mention, slot);
  }
  return figures;
}

/** "What about 300?" replaces the earlier figure that is nearest in magnitude. */
function findReplacedSlot<Name extends string>(
  mention: Mention,
  slots: readonly FigureSlot<Name>[],
  earlierFigures: TypedFigures<Name>,
): FigureSlot<Name> | undefined {
  return minBy(
    slots.filter(({ name }) => earlierFigures[name] !== undefined),
    (slot) => measureLogDistance(convertToSlotUnit(mention, slot), earlierFigures[slot.name] ?? 0),
  );
}

export function measureLogDistance(first: number, second: number): number {
  return Math.abs(Math.log1p(Math.abs(first)) - Math.log1p(Math.abs(second)));
}

function convertToSlotUnit({ kind, value }: Mention, slot: FigureSlot): number {
  const isImpliedYearly = kind !== slot.kind && value >= MIN_IMPLIED_YEARLY_AMOUNT;
  return isImpliedYearly ? value / MONTHS_PER_YEAR : value;
}

function listMentions({ amounts, rates }: RoutedQuestion): Mention[] {
  return [
    ...amounts.map(convertAmountToMention),
    ...rates.map((rate): Mention => ({
      kind: 'rate',
      value: rate.valuePct,
      phrase: getMentionPhrase(rate),
    })),
  ];
}

function convertAmountToMention(amount: AmountMention): Mention {
  const phrase = getMentionPhrase(amount);
  if (amount.cadence === 'once' || BALANCE_PATTERN.test(phrase)) {
    return { kind: 'lump_sum', value: amount.value, phrase };
  }
  // The conversion rounds to cents, which is exact only for a whole year.
  const yearlyAmount = convertToMonthlyAmount({ ...amount, value: amount.value * MONTHS_PER_YEAR });
  return { kind: 'monthly', value: yearlyAmount.toNumber() / MONTHS_PER_YEAR, phrase };
}
