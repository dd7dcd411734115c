/** Tables of rows, each a Map. */
export function createStore() {
  const tables = new Map();
  return {
    getTable(name) {
      if (!tables.has(name)) {
        tables.set(name, new Map());
      }
      return tables.get(name);
    },

    /** Stands in for the foreign keys that cascade from `users`. */
    deleteUserRows(userId) {
      tables.forEach(table => deleteRows(table, row => row.userId === userId));
    },
  };
}

export function findRow(table, predicate) {
  return [...table.values()].find(predicate);
}

export function deleteRows(table, predicate) {
  [...table].filter(([, row]) => predicate(row)).forEach(([key]) => table.delete(key));
}
