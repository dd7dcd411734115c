/** @type {import('./index.js').Module} */
export const coursesModule = {
  createRepositories: () => ({}),
  createRoutes: () => [],
  createTasks: () => ({}),
};
