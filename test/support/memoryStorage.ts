/** An in-memory AsyncStorage. Writes fail once the values would exceed `capacity` characters. */
export function createMemoryStorage(capacity = Infinity) {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async setItem(key, value) {
      const usedLength = [...values].reduce(
        (total, [otherKey, other]) => total + (otherKey === key ? 0 : other.length),
        0,
      );
      if (usedLength + value.length > capacity) throw new Error(`Storage capacity=${capacity} exceeded.`);
      values.set(key, value);
    },
  };
}
