/** In-memory key-value storage. After `setFull(true)` writes reject and change nothing; removals still work. */
export function createFakeStorage(initialEntries = {}) {
  const values = new Map(Object.entries(initialEntries));
  let isFull = false;

  function writeEntries(entries) {
    if (isFull) {
      throw new Error('database or disk is full');
    }
    const invalidKey = Object.keys(entries).find(key => typeof entries[key] !== 'string');
    if (invalidKey !== undefined) {
      throw new TypeError(`The value of "${invalidKey}" must be a string`);
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => writeEntries({[key]: value}),
    removeItem: async key => {
      values.delete(key);
    },
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries => writeEntries(entries),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],

    setFull(value) {
      isFull = value;
    },
    getEntries: () => Object.fromEntries(values),
  };
}
