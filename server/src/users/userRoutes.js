import {z} from '@hono/zod-openapi';
import {emailSchema, newPasswordSchema, passwordSchema} from '../auth/authSchemas.js';
import {deleteAccount} from './deletionService.js';
import {changeEmail, resendConfirmation} from './emailChangeService.js';
import {changePassword} from './passwordChangeService.js';
import {updateProfile} from './profileService.js';
import {profileChangesSchema, toUserResponse, userSchema} from './userSchemas.js';

const CURRENT_PASSWORD_ERRORS = {403: ['current_password_required', 'wrong_password'], 429: ['rate_limited']};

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
      handler: async ({user, body}) => toUserResponse(await updateProfile(dependencies, user.id, body)),
    },
    {
      method: 'delete',
      path: '/me',
      operationId: 'deleteAccount',
      summary: 'Erase the account with all its records and files',
      handler: ({user, sessionId}) => deleteAccount(dependencies, userDataModules, {user, sessionId}),
    },
    {
      method: 'put',
      path: '/me/password',
      operationId: 'changePassword',
      summary: 'Set a new password and revoke the other sessions',
      body: z.object({newPassword: newPasswordSchema, currentPassword: passwordSchema.optional()}),
      response: userSchema,
      errors: CURRENT_PASSWORD_ERRORS,
      handler: async ({user, sessionId, body}) =>
        toUserResponse(await changePassword(dependencies, {user, sessionId}, body)),
    },
    {
      method: 'put',
      path: '/me/email',
      operationId: 'changeEmail',
      summary: 'Correct an unconfirmed email, or start or cancel the change of a confirmed one',
      body: z.object({email: emailSchema, currentPassword: passwordSchema.optional()}),
      response: userSchema,
      errors: {...CURRENT_PASSWORD_ERRORS, 409: ['email_taken']},
      handler: async ({user, sessionId, body}) =>
        toUserResponse(await changeEmail(dependencies, {user, sessionId}, body)),
    },
    {
      method: 'post',
      path: '/me/email-confirmation',
      operationId: 'resendConfirmation',
      summary: 'Email another confirmation link to the pending or unconfirmed email',
      errors: {429: ['rate_limited']},
      handler: ({user, sessionId}) => resendConfirmation(dependencies, {user, sessionId}),
    },
  ];
}
