import {z} from '@hono/zod-openapi';
import {activitySchema} from '../activities/activitySchemas.js';
import {cvProfileSchema} from '../cv/cvSchemas.js';
import {idSchema} from '../http/schemas.js';
import {remindersSchema} from '../reminders/reminderSchemas.js';
import {toUserResponse, userSchema} from '../users/userSchemas.js';
import {pullChanges} from './syncService.js';

const syncPageSchema = z
  .object({
    epoch: z.string().describe('Changes when the database is restored; the client then resends what is missing'),
    cursor: z.int(),
    hasMore: z.boolean(),
    user: userSchema,
    activities: z.array(activitySchema),
    deletedActivityIds: z.array(idSchema),
    cvProfile: cvProfileSchema.nullable(),
    reminders: remindersSchema.nullable(),
  })
  .openapi('SyncPage');

export function createSyncRoutes(dependencies) {
  return [
    {
      method: 'get',
      path: '/sync',
      operationId: 'pullChanges',
      summary: 'Get one page of the changes since a cursor',
      query: z.object({cursor: z.coerce.number().int().min(0).default(0)}),
      response: syncPageSchema,
      handler: async ({user, query}) => ({
        ...(await pullChanges(dependencies, user, query.cursor)),
        epoch: await dependencies.repositories.sync.getEpoch(),
        user: toUserResponse(user),
      }),
    },
  ];
}
