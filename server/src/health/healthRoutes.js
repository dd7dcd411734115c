import {z} from '@hono/zod-openapi';

export function createHealthRoutes({repositories}) {
  return [
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server can reach its database',
      isPublic: true,
      response: z.object({status: z.literal('ok')}),
      errors: {503: ['service_unavailable']},
      async handler() {
        await repositories.health.checkConnection();
        return {status: 'ok'};
      },
    },
  ];
}
