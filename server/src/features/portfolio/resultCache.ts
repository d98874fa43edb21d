import { LRUCache } from 'lru-cache';

/** A result that exceeds this fraction of the cache is not stored, since it would evict many others. */
const MAX_ENTRY_FRACTION = 1 / 20;

type Calculation<Result> = {
  key: string;
  /**
   * Everything that the result depends on, compared with `===`. Pass database rows as JSON text.
   * The market caches replace an object when it changes, so pass those objects themselves.
   */
  listInputs: () => unknown[];
  /** The size of the entry. */
  rowCount: number;
  calculateResult: () => Result;
};

type ResultCache<Result> = {
  /** The result is shared between callers: never change it. */
  getResult: (calculation: Calculation<Result>) => Result;
};

/** Reuses a result only while its inputs are unchanged, so no edit or process invalidates it. */
export function createResultCache<Result>(maxRowCount: number): ResultCache<Result> {
  const entries = new LRUCache<string, { inputs: unknown[]; result: Result }>({
    maxSize: maxRowCount,
  });

  return {
    getResult({ key, listInputs, rowCount, calculateResult }) {
      if (rowCount > maxRowCount * MAX_ENTRY_FRACTION) return calculateResult();
      const inputs = listInputs();
      const entry = entries.get(key);
      if (entry && hasSameItems(entry.inputs, inputs)) return entry.result;
      const result = calculateResult();
      entries.set(key, { inputs, result }, { size: Math.max(rowCount, 1) });
      return result;
    },
  };
}

function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
