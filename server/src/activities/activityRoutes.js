import {idParamsSchema} from '../http/schemas.js';
import {
  activityListQuerySchema,
  activityPageSchema,
  activitySchema,
  createActivityInputSchemas,
  formatListCursor,
} from './activitySchemas.js';
import {createActivity, deleteActivity, editActivity, getActivity} from './activityService.js';

export function createActivityRoutes(dependencies) {
  const {newActivitySchema, activityEditSchema} = createActivityInputSchemas(dependencies.clock);
  return [
    {
      method: 'get',
      path: '/activities',
      operationId: 'listActivities',
      summary: 'List activities by end date, newest first',
      query: activityListQuerySchema,
      response: activityPageSchema,
      async handler({user, query: {cursor, limit}}) {
        const activities = await dependencies.repositories.activities.listActivities(user.id, {
          cursor,
          limit: limit + 1,
        });
        const items = activities.slice(0, limit);
        return {items, nextCursor: activities.length > limit ? formatListCursor(items.at(-1)) : null};
      },
    },
    {
      method: 'post',
      path: '/activities',
      operationId: 'createActivity',
      summary: 'Create a manual activity; an id that the user already has is treated as an edit',
      body: newActivitySchema,
      response: activitySchema,
      status: 201,
      errors: {409: ['activity_limit_reached'], 410: ['activity_deleted']},
      handler: ({user, body}) => createActivity(dependencies, user.id, body),
    },
    {
      method: 'get',
      path: '/activities/{id}',
      operationId: 'getActivity',
      summary: 'Get an activity',
      params: idParamsSchema,
      response: activitySchema,
      errors: {404: ['not_found'], 410: ['activity_deleted']},
      handler: ({user, params}) => getActivity(dependencies, user.id, params.id),
    },
    {
      method: 'put',
      path: '/activities/{id}',
      operationId: 'updateActivity',
      summary: 'Edit an activity; the version with the latest updatedAt is stored and answered',
      params: idParamsSchema,
      body: activityEditSchema,
      response: activitySchema,
      errors: {404: ['not_found'], 410: ['activity_deleted']},
      handler: ({user, params, body}) => editActivity(dependencies, user.id, params.id, body),
    },
    {
      method: 'delete',
      path: '/activities/{id}',
      operationId: 'deleteActivity',
      summary: 'Delete an activity and its evidence',
      params: idParamsSchema,
      errors: {404: ['not_found']},
      handler: ({user, params}) => deleteActivity(dependencies, user.id, params.id),
    },
  ];
}
