import {OpenAPIHono} from '@hono/zod-openapi';
import {createAuthentication} from './auth/authentication.js';
import {createHealthRoutes} from './health/healthRoutes.js';
import {createNotFoundError} from './http/ApiError.js';
import {createErrorHandler} from './http/errorHandler.js';
import {registerRoute} from './http/registerRoute.js';
import {createRequestLog} from './http/requestLog.js';
import {rejectInvalidInput} from './http/validation.js';
import {modules, userDataModules} from './modules/index.js';
import {createPages} from './pages/pages.js';

/**
 * @param {object} dependencies
 * @param {object} dependencies.repositories See `createRepositories`. Includes the job queue.
 * @param {object} dependencies.rateLimiter See `createRateLimiter`.
 * @param {{sendMail: (message: object) => Promise<void>}} dependencies.mailer
 * @param {object} dependencies.storage File storage. See `createStorage`.
 * @param {object} dependencies.config See `loadConfig`.
 * @param {{now: () => Date}} dependencies.clock
 * @param {import('pino').Logger} dependencies.logger
 */
export function createApp(dependencies) {
  const app = new OpenAPIHono({defaultHook: rejectInvalidInput});
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {type: 'http', scheme: 'bearer'});
  app.use(createRequestLog(dependencies.logger));
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(context => context.json(createNotFoundError().body, 404));

  const authenticate = createAuthentication(dependencies);
  const routes = [
    ...createHealthRoutes(dependencies),
    ...modules.flatMap(module => module.createRoutes?.(dependencies) ?? []),
  ];
  routes.forEach(route => registerRoute(app, route, authenticate));
  app.route('/', createPages(dependencies, userDataModules));
  return app;
}
