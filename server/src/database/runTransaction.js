/** Calls `callback` with a copy of `dependencies` whose repositories share one transaction. */
export function runTransaction(dependencies, callback) {
  return dependencies.repositories.runTransaction(repositories => callback({...dependencies, repositories}));
}
