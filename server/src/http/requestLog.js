import {routePath} from 'hono/route';

/** Logs the route's pattern instead of the URL, whose path and query can hold ids, search terms and tokens. */
export function createRequestLog(logger) {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({method: context.req.method, route: routePath(context), status: context.res.status, durationMs});
  };
}
