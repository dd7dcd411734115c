import {z} from '@hono/zod-openapi';
import {CYCLE_STATUSES} from 'cpd-rules';
import {calendarDateSchema, idSchema} from '../http/schemas.js';
import {listUserCycles} from './cycleService.js';

const cycleSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    requiredHours: z.number(),
    minClinicalPct: z.number(),
    status: z.enum(CYCLE_STATUSES),
  })
  .openapi('CpdCycle');

export function createCycleRoutes(dependencies) {
  return [
    {
      method: 'get',
      path: '/cycles',
      operationId: 'listCycles',
      summary: "List the user's CPD cycles, newest first",
      response: z.object({items: z.array(cycleSchema)}),
      handler: async ({user}) => ({items: await listUserCycles(dependencies, user.id)}),
    },
  ];
}
