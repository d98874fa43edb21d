/** Calls `createValue` once for each object, and keeps the result only while that object lives. */
export function memoizeWeakly<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
