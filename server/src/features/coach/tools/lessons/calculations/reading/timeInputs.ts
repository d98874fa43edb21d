import type { Inputs, InputSlot } from './inputs';

const PERSON_IS =
  "(?:i'?m|i am|we're|we are|s?he'?s|(?:s?he|son|daughter|kid|child|baby) is|turn\\w*)";

/** The slots from which `resolveYears` computes a time span. */
export const TIME_SLOTS: readonly InputSlot[] = [
  { name: 'years', unit: 'years' },
  {
    name: 'removedYears',
    unit: 'years',
    cue: /\b(?:start\w* # later?|(?:wait|delay)\w* #)|(?<!start\w* )# (?:earlier|sooner|less|fewer)\b/,
    isCueRequired: true,
  },
  {
    name: 'addedYears',
    unit: 'years',
    range: [1, 30],
    cue: /\bstart\w* # (?:earlier|sooner)|\banother #|# (?:more|longer|later)\b/,
    isCueRequired: true,
  },
  {
    name: 'endAge',
    unit: 'age',
    cue: new RegExp(`\\b(?:by|until|till?|\\d\\d to|retir\\w+ at|time)(?: ${PERSON_IS}| age)? #`),
    isCueRequired: true,
  },
  {
    name: 'currentAge',
    unit: 'age',
    range: [0, 100],
    cue: new RegExp(
      `\\b(?:${PERSON_IS}|from|age|start\\w* at) #|# (?:old\\b|(?:to|until|till?) \\d\\d\\b)`,
    ),
    isCueRequired: true,
  },
  // The second of two ages, as in "when I'm 65, I'm 41".
  {
    name: 'endAge',
    unit: 'age',
    range: [18, 100],
    cue: new RegExp(`\\b(?:${PERSON_IS}|at|age) #`),
    isCueRequired: true,
  },
];

/**
 * The time span that `latestInputs` sets, directly or through ages or a change of `earlierFacts`.
 * `investorAge` stands in for a current age that the thread does not state.
 */
export function resolveYears(
  latestInputs: Inputs,
  earlierFacts: Inputs,
  investorAge: number | undefined,
): number | undefined {
  const { years, addedYears = 0, removedYears = 0 } = latestInputs;
  if (addedYears + removedYears > 0)
    return Math.abs(
      (years ?? latestInputs.contributionYears ?? earlierFacts.years ?? 0) +
        addedYears -
        removedYears,
    );
  if (years !== undefined || (latestInputs.currentAge ?? latestInputs.endAge) === undefined)
    return years;
  const { currentAge = investorAge, endAge } = { ...earlierFacts, ...latestInputs };
  return currentAge === undefined || endAge === undefined || currentAge === endAge
    ? undefined
    : Math.abs(endAge - currentAge);
}
