// These functions read a template: a lower-case question whose names and figures are masked.

const PRONOUN_PATTERN = new RegExp(
  `\\b(?:${[
    '(?:that|this|the) (?:one|stock|company|etf|fund)(?! market)',
    "it's|its|it|they're|they|them|their|both|either",
    // A demonstrative is a pronoun when no noun follows it: "is that a buy", but not "this year".
    '(?:that|this|those|these)(?= (?:an?|the|so|too|still|to|with|in|for)\\b|(?: \\w+)?\\W*$)(?! (?:year|month|week|morning|quarter))',
  ].join('|')})\\b`,
);

/** An "it" that stands for the clause after it: "is it better to rent", "how long does it take". */
const DUMMY_SUBJECT_PATTERN =
  /\bit(?:'?s)? (?:(?!going|likely|compare|close)\w+ ){1,3}(?:to (?!\{(?:security|index)\}|the\b|my\b)|that |when |if )|\bit takes?\b|\b(?:worth|make) it\b/;

const CONNECTIVE_PATTERN =
  /^(?:(?:ok|okay|hmm|so|now)\W+)?(?:and|but|what if|what about|how about|also|then|suppose|say)\b|\binstead\b/;

/** A short request for a property whose owner is left out: "what's the p/e", "any news?". */
const ELLIPSIS_PATTERN =
  /^(?:and |ok |so )?(?:(?:what|how|when)(?:'?s| is| are| was| about) the|what about|how much|any|the|show(?: me)?(?: the)?|)(?: ?\b[\w/-]+\b){1,3}\W*$/;

const BARE_SUBJECT_PATTERN =
  /^(?:at |in |for |with )?\{\w+\}(?:%| (?:years?|months?|(?:a|per) \w+))?\W*$/;

/** True when `template` has a pronoun that may refer to the subject of the last turn. */
export function hasReference(template: string): boolean {
  return (
    PRONOUN_PATTERN.test(template.replace(DUMMY_SUBJECT_PATTERN, '')) || /\bone\W*$/.test(template)
  );
}

/** Returns `template` with its implied security written out, or null when it implies none. */
export function insertImpliedSecurity(template: string): string | null {
  if (hasReference(template)) return template.replace(PRONOUN_PATTERN, '{security}');
  const isElliptical =
    ELLIPSIS_PATTERN.test(template) &&
    !/\b(?:an?|my|i|explain|define)\b|^what(?:'?s| is| are) (?!the)/.test(template);
  return isElliptical
    ? `${template.replace(/^(?:and|(?:what|how) about) |\W+$/g, '')} of {security}`
    : null;
}

/** Returns `template` with "he" or "they" written out as a fund manager, or null without one. */
export function insertImpliedManager(template: string): string | null {
  const resolvedTemplate = template.replace(/\b(?:he|she|they|his|her|their)\b/, '{manager}');
  return resolvedTemplate === template ? null : resolvedTemplate;
}

/** True when `template` is worded as a change to the last question: "and if I add $50?". */
export function hasConnective(template: string): boolean {
  return CONNECTIVE_PATTERN.test(template);
}

/** True when `template` is one name or figure and nothing else: "microsoft?", "10k?". */
export function isBareSubject(template: string): boolean {
  return BARE_SUBJECT_PATTERN.test(template);
}

export function namesPresentTime(text: string): boolean {
  return /\b(?:today|now)\b/i.test(text);
}
