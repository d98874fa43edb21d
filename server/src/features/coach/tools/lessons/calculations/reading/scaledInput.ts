import type { InputName, Inputs } from './inputs';

const SCALING_PATTERN =
  /^(?:and |ok )?(?:(?:what )?if (?:i|we) (?:\w+ ){0,2}|(?:what|how) about )?(doubled?|twice|half(?: of)?|halved?) (?:that|it|the|my|payments?)\b(?: \w+){0,2}\W*$/;

/** "That" is the first of these that the calculation has. */
const SCALED_INPUTS: InputName[] = [
  'payment',
  'monthlyAmount',
  'monthlyIncome',
  'targetAmount',
  'amount',
];

export function isScalingRequest(text: string): boolean {
  return SCALING_PATTERN.test(text);
}

/** Reads "what if I doubled that?" and "half that time" as a new value of one of `earlierInputs`. */
export function readScaledInput(text: string, earlierInputs: Inputs, earlierFacts: Inputs): Inputs {
  const [, word] = SCALING_PATTERN.exec(text) ?? [];
  const name = /\btime\b/.test(text)
    ? 'years'
    : (SCALED_INPUTS.find((input) => earlierInputs[input]) ??
      SCALED_INPUTS.find((input) => earlierFacts[input]));
  const value = name && earlierFacts[name];
  return word && name && value ? { [name]: value * (word.startsWith('hal') ? 0.5 : 2) } : {};
}
