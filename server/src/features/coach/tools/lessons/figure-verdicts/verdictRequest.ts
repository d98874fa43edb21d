import type { Lesson } from '@keelson/core/api/lessons';
import type { Investor } from '@keelson/core/planning/investor';

import type { RoutedQuestion } from '../../../understanding/question';

export type VerdictRequest = {
  lesson: Lesson;
  question: RoutedQuestion;
  investor: Investor | null;
};

/** Ascending by the inclusive upper bound of each band; the last bound is `Infinity`. */
type RatingScale = readonly [maximum: number, rating: string][];

export function findRating(value: number, scale: RatingScale): string {
  const band = scale.find(([maximum]) => value <= maximum);
  if (!band) throw new Error(`The rating scale has no band for value ${value}`);
  return band[1];
}
