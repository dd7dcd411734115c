import {z} from '@hono/zod-openapi';
import {emailSchema, tokenSchema, tokensSchema} from '../auth/authSchemas.js';
import {getClientAddress} from '../http/clientAddress.js';
import {idSchema} from '../http/schemas.js';
import {APP_LINK_PURPOSES} from './linkPurposes.js';
import {previewLink, requestSignInLink, verifyLink} from './linkService.js';

const LINK_ERRORS = {410: ['link_expired', 'link_used']};

const linkPreviewSchema = z
  .object({
    purpose: z.enum(APP_LINK_PURPOSES),
    email: z.string(),
    userId: idSchema.nullable(),
    isAccountUnconfirmed: z.boolean(),
  })
  .openapi('LinkPreview');

export function createLinkRoutes(dependencies) {
  return [
    {
      method: 'post',
      path: '/auth/magic-link',
      operationId: 'requestSignInLink',
      summary: 'Email a link that signs in, or creates the account',
      isPublic: true,
      body: z.object({email: emailSchema, purpose: z.enum(['sign_in', 'reset_password']).default('sign_in')}),
      errors: {429: ['rate_limited']},
      handler: ({body, context}) =>
        requestSignInLink(dependencies, body, getClientAddress(context, dependencies.config)),
    },
    {
      method: 'post',
      path: '/auth/magic-link/preview',
      operationId: 'previewLink',
      summary: 'Describe an emailed link without using it',
      isPublic: true,
      body: z.object({token: tokenSchema}),
      response: linkPreviewSchema,
      errors: LINK_ERRORS,
      handler: ({body}) => previewLink(dependencies, body.token),
    },
    {
      method: 'post',
      path: '/auth/magic-link/verify',
      operationId: 'verifyLink',
      summary: 'Use an emailed link to sign in, confirm the email or complete its change',
      isTokenOptional: true,
      body: z.object({token: tokenSchema}),
      response: tokensSchema,
      errors: {...LINK_ERRORS, 403: ['sign_in_required'], 409: ['email_taken']},
      handler: ({body, user}) => verifyLink(dependencies, body.token, user?.id),
    },
  ];
}
