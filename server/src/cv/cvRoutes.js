import {cvProfileChangesSchema, cvProfileSchema} from './cvSchemas.js';
import {getCvProfile, updateCvProfile} from './cvService.js';

export function createCvRoutes(dependencies) {
  return [
    {
      method: 'get',
      path: '/cv-profile',
      operationId: 'getCvProfile',
      summary: 'Get the CV profile, without activities that are deleted or neither verified nor evidenced',
      response: cvProfileSchema,
      handler: ({user}) => getCvProfile(dependencies, user.id),
    },
    {
      method: 'put',
      path: '/cv-profile',
      operationId: 'updateCvProfile',
      summary: 'Change any of the CV profile fields',
      body: cvProfileChangesSchema,
      response: cvProfileSchema,
      handler: ({user, body}) => updateCvProfile(dependencies, user.id, body),
    },
  ];
}
