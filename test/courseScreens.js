import {matchesCourseFilters} from 'cpd-rules';
import {renderApp} from './renderApp';
import {pressButton} from './userActions';

/** Serves `courses` and `bookings`. A test changes what the server holds by changing those arrays. */
export function createCourseRoutes({courses = [], bookings = []}) {
  return {
    'GET /courses': ({query}) => ({
      items: courses.filter(course => matchesCourseFilters(course, query)),
      nextCursor: null,
    }),
    'GET /courses/:id': ({params}) => courses.find(course => course.id === params.id),
    'GET /bookings': () => ({items: bookings}),
  };
}

export function pressCoursesTab() {
  return pressButton('Courses', 'tab');
}

export async function openCoursesTab({courses, bookings, routes, ...options} = {}) {
  const app = await renderApp({routes: {...createCourseRoutes({courses, bookings}), ...routes}, ...options});
  await pressCoursesTab();
  return app;
}
