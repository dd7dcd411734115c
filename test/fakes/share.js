/** Answers 'shared' until `setResult('cancelled')` or `setError(error)`. Rejects a path that a phone could not share. */
export function createFakeShare(files) {
  const calls = [];
  let result = 'shared';
  let error = null;

  return {
    async shareFiles(options) {
      for (const path of options.paths) {
        if (!path.startsWith('cache/') || !(await files.exists(path))) {
          throw new Error(`paths must be existing files under cache/, got "${path}"`);
        }
      }
      calls.push(options);
      if (error) {
        throw error;
      }
      return result;
    },

    setResult(value) {
      result = value;
    },
    setError(value) {
      error = value;
    },
    getCalls: () => [...calls],
  };
}
