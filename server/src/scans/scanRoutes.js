import {previewResponseSchema, qrPayloadSchema, scanRequestSchema, scanResponseSchema} from './scanSchemas.js';
import {previewScan, saveScan} from './scanService.js';

export function createScanRoutes(dependencies) {
  return [
    {
      method: 'post',
      path: '/scans/preview',
      operationId: 'previewScan',
      summary: 'Verify an attendance code and get what it would log, without saving',
      body: qrPayloadSchema,
      response: previewResponseSchema,
      errors: {422: ['not_recognised', 'validation_failed']},
      handler: ({user, body}) => previewScan(dependencies, user.id, body),
    },
    {
      method: 'post',
      path: '/scans',
      operationId: 'saveScan',
      summary: 'Log an attendance code as a verified activity',
      body: scanRequestSchema,
      response: scanResponseSchema,
      errors: {409: ['activity_limit_reached'], 422: ['not_recognised', 'validation_failed']},
      handler: ({user, body}) => saveScan(dependencies, user.id, body),
    },
  ];
}
