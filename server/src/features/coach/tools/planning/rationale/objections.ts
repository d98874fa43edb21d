/** The parts of a suggestion that a user can ask about or object to. */
export type RationaleSubject =
  | 'shortfall'
  | 'employer_match'
  | 'funding_order'
  | 'leverage'
  | 'debt'
  | 'savings'
  | 'bonds'
  | 'international_stocks'
  | 'cash'
  | 'size_limit'
  | 'us_stocks'
  | 'allocation';

const OBJECTION_PATTERN =
  /^(?:(?:ok|yeah|yes|hmm),? )?but\b|\b(?:sure|disagree|skip|really|rather|hate|miss(?:ing)? out|boring|too (?:cautious|safe|slow|conservative)|what if|don.?t (?:like|want|trust|agree|need))\b/i;

/** The closest that the plan comes to what an objecting user wants. */
export const COMPROMISES: Record<RationaleSubject, string> = {
  shortfall: 'Any broad fund is a sound buy, so this is a preference, not a rule.',
  employer_match: 'If money is tight, start with 1% of your pay and raise it later.',
  funding_order: 'Either order beats doing nothing, and I would still keep one month in cash.',
  leverage: 'If you want more growth, a plain stock fund is the most that I would suggest.',
  debt: 'I understand, and I would still repay first. Meanwhile, follow what tempts you on your watchlist.',
  savings:
    'It can feel slow, but I would still save first. A high-yield account pays you while you wait.',
  bonds: 'You can hold fewer bonds, if you are sure you would not sell in a crash.',
  international_stocks: 'You can hold less abroad: it matters less than saving steadily.',
  cash: 'Even for a bold investor, the date decides. Move it past three years and some stocks make sense.',
  size_limit: 'You could be right, and a holding within your limit still gains if you are.',
  us_stocks: 'You can pick a few stocks too, if broad funds stay the core.',
  allocation:
    'It is your call. If this mix feels wrong, retake the risk questions and I will follow.',
};

export function isObjection(text: string): boolean {
  return OBJECTION_PATTERN.test(text);
}
