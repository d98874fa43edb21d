// `alternatives` is a list of regular expressions, each followed by a comma and white space.

/** Matches text that ends with one of the `alternatives`, in any case. */
export function createEndPattern(alternatives: string): RegExp {
  return new RegExp(`(?:^|\\b|(?=\\W))(?:${alternatives.split(/,\s+/).join('|')})\\s*$`, 'i');
}

/** Matches text that starts with one of the `alternatives`, in any case. */
export function createStartPattern(alternatives: string): RegExp {
  return new RegExp(`^\\s*(?:${alternatives.split(/,\s+/).join('|')})(?:$|\\b|(?<=\\W))`, 'i');
}
