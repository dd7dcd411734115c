import {idParamsSchema} from '../http/schemas.js';
import {coursePageSchema, courseQuerySchema, courseSchema} from './courseSchemas.js';
import {getOfferedCourse, listCourses} from './courseService.js';

export function createCourseRoutes(dependencies) {
  return [
    {
      method: 'get',
      path: '/courses',
      operationId: 'listCourses',
      summary: 'List the upcoming courses of partnered providers, soonest first',
      query: courseQuerySchema,
      response: coursePageSchema,
      handler: ({query}) => listCourses(dependencies, query),
    },
    {
      method: 'get',
      path: '/courses/{id}',
      operationId: 'getCourse',
      summary: 'Get a published course',
      params: idParamsSchema,
      response: courseSchema,
      errors: {404: ['not_found']},
      handler: ({params}) => getOfferedCourse(dependencies, params.id),
    },
  ];
}
