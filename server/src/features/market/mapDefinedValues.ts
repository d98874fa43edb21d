/** Maps each value of `source`, and omits the keys for which `transform` returns undefined. */
export function mapDefinedValues<Value, Result>(
  source: ReadonlyMap<string, Value>,
  transform: (value: Value, key: string) => Result | undefined,
): Map<string, Result> {
  const results = new Map<string, Result>();
  for (const [key, value] of source) {
    const result = transform(value, key);
    if (result !== undefined) results.set(key, result);
  }
  return results;
}
