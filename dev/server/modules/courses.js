import {createCourse} from '../courses/createCourse.js';
import {createCourseRepositories} from '../courses/memoryRepositories.js';
import {listQrCodes, seedCourses} from '../courses/seedCourses.js';

/** @type {import('./index.js').DevModule} */
export const coursesDevModule = {
  createMemoryRepositories: createCourseRepositories,
  seed: seedCourses,
  listQrCodes,
  addRoutes(app, dependencies) {
    app.post('/dev/courses', async context => context.json(await createCourse(dependencies, await context.req.json())));
  },
};
