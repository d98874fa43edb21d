const PRONOUN_PATTERN =
  /\b(?:(?:that|this|the) (?:one|stock|company|etf|fund)(?! market)|it's|its|it|they're|they|them|their|(?:that|this|those|these)(?= (?:an?|the|so|too|still|to|with|in|for|instead)\b|\W*$| \w+\W*$)(?! (?:year|month|week|morning|quarter))|both|either)\b/;

/** An "it" that stands for the clause after it: "is it better to rent", "how long does it take". */
const DUMMY_SUBJECT_PATTERN =
  /\bit(?:'?s)? (?:(?!going|likely|compare|close)\w+ ){1,3}(?:to (?!\{(?:security|index)\}|the\b|my\b)|that |when |if )|\bit takes?\b|\bworth it\b|\bmake it\b/;

const CONNECTIVE_PATTERN =
  /^(?:(?:ok|okay|hmm|so|now)\W+)?(?:and|but|what if|what about|how about|also|then|suppose|say)\b|\binstead\b/;

/** True when `template` has a pronoun that may refer to the subject of the last turn. */
export function hasReference(template: string): boolean {
  return PRONOUN_PATTERN.test(template.replace(DUMMY_SUBJECT_PATTERN, ''));
}

/** "is it expensive" gives "is {security} expensive". */
export function replaceReference(template: string, placeholder: string): string {
  return template.replace(PRONOUN_PATTERN, placeholder);
}

/** True when `template` is worded as a change to the last question: "and if I add $50?". */
export function hasConnective(template: string): boolean {
  return CONNECTIVE_PATTERN.test(template);
}
