/** @type {import('./index.js').Module} */
export const exportsModule = {
  createRepositories: () => ({}),
  createRoutes: () => [],
  createTasks: () => ({}),
};
