import { sumBy } from 'es-toolkit';

/** The cosine similarity of `stems` to the nearest of `wordings`, from 0 to 1. */
export function measureSimilarity(
  stems: string[],
  wordings: string[][],
  getWeight: (stem: string) => number,
): number {
  const questionWeight = sumBy(stems, getWeight);
  const similarities = wordings.map(
    (wording) =>
      sumSharedWeights(stems, wording, getWeight) /
      (Math.sqrt(questionWeight * sumBy(wording, getWeight)) || 1),
  );
  return Math.max(0, ...similarities);
}

export function sumSharedWeights(
  stems: string[],
  otherStems: string[],
  getWeight: (stem: string) => number,
): number {
  return sumBy(stems, (stem) => (otherStems.includes(stem) ? getWeight(stem) : 0));
}
