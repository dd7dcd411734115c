import {updateProfile} from './profileService.js';
import {profileChangesSchema, toUserResponse, userSchema} from './userSchemas.js';

export function createUserRoutes(dependencies, userDataModules) {
  return [
    {
      method: 'get',
      path: '/me',
      operationId: 'getUser',
      summary: 'Get the signed-in user',
      response: userSchema,
      handler: ({user}) => toUserResponse(user),
    },
    {
      method: 'put',
      path: '/me',
      operationId: 'updateProfile',
      summary: 'Change any of the profile fields',
      body: profileChangesSchema,
      response: userSchema,
      handler: async ({user, body}) =>
        toUserResponse(await updateProfile(dependencies, userDataModules, user.id, body)),
    },
  ];
}
