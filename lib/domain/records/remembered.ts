type Memory<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown };

/** Builds each key's value once. Give it a WeakMap for keys that are replaced over time. */
export function remembered<Key, Value>(
  build: (key: Key) => Value,
  built: Memory<NoInfer<Key>, NoInfer<Value>> = new Map(),
): (key: Key) => Value {
  return (key) => {
    const known = built.get(key);
    if (known !== undefined) return known;
    const value = build(key);
    built.set(key, value);
    return value;
  };
}
