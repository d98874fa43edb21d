import { MONTHS_PER_YEAR } from '@keelson/core/calculators/growth';
import { minBy } from 'es-toolkit';

import type { AmountMention, RoutedQuestion } from '../../../understanding/question';
import type { Topic } from '../../../understanding/topics';
import { convertToMonthlyAmount, getMentionPhrase } from '../../planning/amountRoles';

type FigureKind = 'lump_sum' | 'monthly' | 'rate';

/** An input of a calculation, to which at most one typed figure is assigned. */
export type FigureSlot<Name extends string = string> = {
  name: Name;
  kind: FigureKind;
  /** Matches the figure's phrase from `getMentionPhrase`, in which `#` stands for the figure. */
  cue?: RegExp;
  /** Whether the slot refuses a figure that does not match `cue`. */
  isCueRequired?: boolean;
};

export type TypedFigures<Name extends string> = Partial<Record<Name, number>>;

type Mention = { kind: FigureKind; value: number; phrase: string };

/** In "I spend 48k", an amount this large with no stated period is yearly rather than monthly. */
const MIN_IMPLIED_YEARLY_AMOUNT = 15_000;

/** In "the interest on $5,000 a month", the period belongs to the result. */
const BALANCE_PATTERN = /\b(?:pay|pays|earn|interest|yield|dividends) on #/;

/** A follow-up keeps the earlier figures when both topics are in one group. */
const TOPIC_GROUPS: readonly Topic[][] = [
  ['compound_growth', 'savings_target', 'doubling_time', 'fee_drag'],
  ['compound_growth', 'inflation'],
  ['debt_payoff', 'loan_payment'],
  ['percentage_gain', 'break_even'],
];

/** `question` and the earlier questions whose figures still apply to it, oldest first. */
export function listContinuedQuestions(question: RoutedQuestion): RoutedQuestion[] {
  const { previous, topic } = question;
  if (!previous) return [question];
  const isSameSubject =
    previous.intent !== 'calculation' ||
    previous.topic === topic ||
    TOPIC_GROUPS.some((topics) => topics.includes(topic) && topics.includes(previous.topic));
  return isSameSubject ? [...listContinuedQuestions(previous), question] : [question];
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
  const listOpenSlots = ({ kind }: Mention): FigureSlot<Name>[] =>
    slots.filter(
      (slot) =>
        figures[slot.name] === undefined &&
        (slot.kind === kind || (slot.kind === 'monthly' && kind === 'lump_sum')),
    );

  const uncuedMentions: Mention[] = [];
  for (const mention of mentions) {
    const slot = listOpenSlots(mention).find(({ cue }) => cue?.test(mention.phrase));
    if (slot) figures[slot.name] = convertToSlotUnit(mention, slot);
    else uncuedMentions.push(mention);
  }
  for (const mention of uncuedMentions) {
    const openSlots = listOpenSlots(mention);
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
  const getMagnitude = (value = 0): number => Math.log1p(Math.abs(value));
  return minBy(
    slots.filter(({ name }) => earlierFigures[name] !== undefined),
    (slot) =>
      Math.abs(
        getMagnitude(convertToSlotUnit(mention, slot)) - getMagnitude(earlierFigures[slot.name]),
      ),
  );
}

function convertToSlotUnit({ kind, value }: Mention, slot: FigureSlot): number {
  const isImpliedYearly = kind !== slot.kind && value >= MIN_IMPLIED_YEARLY_AMOUNT;
  return isImpliedYearly ? value / MONTHS_PER_YEAR : value;
}

function listMentions({ amounts, rates }: RoutedQuestion): Mention[] {
  return [
    ...amounts.map(toAmountMention),
    ...rates.map((rate): Mention => ({
      kind: 'rate',
      value: rate.valuePct,
      phrase: getMentionPhrase(rate),
    })),
  ];
}

function toAmountMention(amount: AmountMention): Mention {
  const phrase = getMentionPhrase(amount);
  if (amount.cadence === 'once' || BALANCE_PATTERN.test(phrase)) {
    return { kind: 'lump_sum', value: amount.value, phrase };
  }
  // Rounding to cents would keep a yearly amount from converting back exactly.
  const value =
    amount.cadence === 'yearly'
      ? amount.value / MONTHS_PER_YEAR
      : convertToMonthlyAmount(amount).toNumber();
  return { kind: 'monthly', value, phrase };
}
