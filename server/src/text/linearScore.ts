import { sumBy } from 'es-toolkit';

/** The weighted sum of `features`, in which true counts as 1. */
export function computeLinearScore<Name extends string>(
  weights: Record<Name, number>,
  features: Record<Name, number | boolean>,
): number {
  return sumBy(Object.keys(weights) as Name[], (name) => weights[name] * Number(features[name]));
}
