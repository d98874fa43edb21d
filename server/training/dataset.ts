import type { TrainingCase, TrainingSettings } from './trainNetwork';

/** `words` become the vocabulary of the model's spelling corrector. */
export type TextCase = TrainingCase & { words: string[] };

export type Dataset = { cases: TextCase[]; settings: TrainingSettings };

/** A prime, so that consecutive indexes select unrelated items. */
const SAMPLING_STRIDE = 7919;

/** Picks one of `items`; the same `index` always gives the same item. */
export function sampleItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[(index * SAMPLING_STRIDE) % items.length];
}
