import {z} from '@hono/zod-openapi';
import {getClientAddress} from '../http/clientAddress.js';
import {emailSchema, newPasswordSchema, passwordSchema, tokenSchema, tokensSchema} from './authSchemas.js';
import {logIn, signUp} from './passwordService.js';
import {revokeSession, rotateRefreshToken} from './sessionService.js';

export function createAuthRoutes(dependencies) {
  return [
    {
      method: 'post',
      path: '/auth/signup',
      operationId: 'signUp',
      summary: 'Create an account with a password, and email a confirmation link',
      isPublic: true,
      body: z.object({email: emailSchema, password: newPasswordSchema}),
      status: 201,
      response: tokensSchema,
      errors: {409: ['email_taken'], 429: ['rate_limited']},
      handler: ({body, context}) => signUp(dependencies, body, getClientAddress(context, dependencies.config)),
    },
    {
      method: 'post',
      path: '/auth/login',
      operationId: 'logIn',
      summary: 'Sign in with a password',
      isPublic: true,
      body: z.object({email: emailSchema, password: passwordSchema}),
      response: tokensSchema,
      errors: {401: ['invalid_credentials'], 429: ['rate_limited']},
      handler: ({body, context}) => logIn(dependencies, body, getClientAddress(context, dependencies.config)),
    },
    {
      method: 'post',
      path: '/auth/refresh',
      operationId: 'refreshTokens',
      summary: 'Exchange a refresh token for new tokens',
      isPublic: true,
      body: z.object({refreshToken: tokenSchema}),
      response: tokensSchema,
      errors: {401: ['invalid_token', 'account_deleted']},
      handler: ({body}) => rotateRefreshToken(dependencies, body.refreshToken),
    },
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'logOut',
      summary: 'Revoke every token of the session',
      isPublic: true,
      body: z.object({refreshToken: tokenSchema}),
      handler: ({body}) => revokeSession(dependencies, body.refreshToken),
    },
  ];
}
