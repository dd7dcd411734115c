import {limitBody} from './limitBody.js';
import {createProjection} from './projection.js';
import {errorSchema} from './schemas.js';
import {rejectUnstorableText} from './validation.js';

/**
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'delete'} method
 * @property {string} path An OpenAPI path, such as `/activities/{id}`.
 * @property {string} operationId
 * @property {string} summary
 * @property {boolean} [isPublic] Without it, the route requires a bearer token.
 * @property {boolean} [isTokenOptional] The route authenticates only a request that has an Authorization header.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body] The JSON body.
 * @property {object} [multipartSchema] JSON Schema of a multipart body, which the handler streams itself.
 * @property {import('zod').ZodType} [response] The JSON response. Undeclared properties are removed from it.
 * @property {string[]} [responseMediaTypes] For a handler that returns a file as a `Response`.
 * @property {number} [status] Defaults to 200, or 204 for a route without a response.
 * @property {Record<number, string[]>} [errors] The route's own error codes by status.
 * @property {(input: {user, sessionId, params, query, body, context}) => Promise<unknown>} handler
 */

// A phone's HTTP cache would keep tokens and records on disk after sign-out.
const JSON_HEADERS = {'Cache-Control': 'no-store'};

function describeSecurity({isPublic, isTokenOptional}, authenticate) {
  if (isTokenOptional) {
    const authenticateIfPresent = (context, next) =>
      context.req.header('Authorization') ? authenticate(context, next) : next();
    return {security: [{}, {bearerAuth: []}], securityMiddleware: [authenticateIfPresent]};
  }
  return isPublic
    ? {security: [], securityMiddleware: []}
    : {security: [{bearerAuth: []}], securityMiddleware: [authenticate]};
}

function describeBody({body, multipartSchema}) {
  if (body) {
    return {required: true, content: {'application/json': {schema: body}}};
  }
  return multipartSchema && {required: true, content: {'multipart/form-data': {schema: multipartSchema}}};
}

function describeContent({response, responseMediaTypes}) {
  if (response) {
    return {'application/json': {schema: response}};
  }
  const fileContent = {schema: {type: 'string', format: 'binary'}};
  return responseMediaTypes && Object.fromEntries(responseMediaTypes.map(mediaType => [mediaType, fileContent]));
}

function describeErrors({errors = {}}) {
  const content = {'application/json': {schema: errorSchema}};
  const entries = Object.entries(errors).map(([status, codes]) => [status, {description: codes.join(', '), content}]);
  return {...Object.fromEntries(entries), default: {description: 'An error that any route can answer', content}};
}

/**
 * Adds `route` to `app` and to its OpenAPI document.
 * @param {Route} route
 */
export function registerRoute(app, route, authenticate) {
  const content = describeContent(route);
  const status = route.status ?? (content ? 200 : 204);
  const projectResponse = route.response && createProjection(route.response);
  const {security, securityMiddleware} = describeSecurity(route, authenticate);
  const definition = {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security,
    middleware: [...securityMiddleware, ...(route.body ? [limitBody] : [])],
    request: {params: route.params, query: route.query, body: describeBody(route)},
    responses: {[status]: {description: 'Success', content}, ...describeErrors(route)},
  };

  app.openapi(definition, async context => {
    const [params, query, body] = ['param', 'query', 'json'].map(target => context.req.valid(target));
    [params, query, body].forEach(input => rejectUnstorableText(input));
    const result = await route.handler({...context.get('authentication'), params, query, body, context});
    if (route.responseMediaTypes) {
      return result;
    }
    return projectResponse ? context.json(projectResponse(result), status, JSON_HEADERS) : context.body(null, status);
  });
}
