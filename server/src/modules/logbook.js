/** @type {import('./index.js').Module} */
export const logbookModule = {
  createRepositories: () => ({}),
  createRoutes: () => [],
  createTasks: () => ({}),
};
