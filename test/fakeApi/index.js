import axios from 'axios';
import {buildUser} from '../builders';
import {createFakeDatabase} from './database';
import {createDefaultRoutes} from './defaultRoutes';
import {failWithNetworkError, rejectOnAbort, Reply, reply, replyError, waitForever} from './replies';

export {createTokens} from './defaultRoutes';
export {failWithNetworkError, reply, replyError, waitForever};

const BASE_URL = 'https://api.cuspid.test';

/** Returns the path parameters when `route`, such as `PUT /activities/:id`, matches the request. */
function matchRoute(route, {method, url}) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${url}`);
  return match && {...match.groups};
}

function parseBody(data) {
  if (data instanceof FormData) {
    return Object.fromEntries(data);
  }
  return typeof data === 'string' ? JSON.parse(data) : data;
}

/**
 * A fake API behind an axios adapter. A handler receives `{method, url, params, query, body, headers, reportProgress}`
 * and `callDefault()`, which runs the default handler. It may be async; one that throws is a network error.
 */
export function createFakeApi({
  user = buildUser(),
  activities = [],
  cvProfile,
  reminders,
  routes = {},
  isReachable = () => true,
} = {}) {
  const database = createFakeDatabase({user, activities, cvProfile, reminders});
  const defaultRoutes = createDefaultRoutes(database);
  const handlers = {...defaultRoutes, ...routes};
  const requests = [];

  async function handleRequest(request, signal) {
    if (!isReachable()) {
      failWithNetworkError();
    }
    requests.push(request);
    const route = Object.keys(handlers).find(candidate => matchRoute(candidate, request));
    if (!route) {
      console.error(`The fake API has no route for ${request.method} ${request.url}`);
      return replyError(404, 'not_found');
    }
    request.params = matchRoute(route, request);
    const callDefault = () => defaultRoutes[route](request);
    const result = await Promise.race([handlers[route](request, callDefault), rejectOnAbort(signal)]);
    return result instanceof Reply ? result : reply(result === undefined ? 204 : 200, result);
  }

  async function adapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      query: config.params ?? {},
      body: parseBody(config.data),
      headers: config.headers.toJSON(),
      timeout: config.timeout,
      reportProgress: progress => config.onUploadProgress({progress}),
    };
    const {status, data} = await handleRequest(request, config.signal);
    return {status, data: JSON.stringify(data) ?? '', headers: {}, config};
  }

  /** For the fake file service's downloads. */
  async function fetchFile(fullUrl, {headers, signal}) {
    const {pathname, searchParams} = new URL(fullUrl);
    const request = {method: 'GET', url: pathname, query: Object.fromEntries(searchParams), headers};
    const {status, data} = await handleRequest(request, signal);
    return new Response(status === 200 ? data : JSON.stringify(data), {status});
  }

  return {
    httpClient: axios.create({baseURL: BASE_URL, adapter}),
    fetchFile,
    database,
    setRoute(route, handler) {
      handlers[route] = handler;
    },
    resetRoute(route) {
      handlers[route] = defaultRoutes[route];
    },
    /** Returns the requests received so far, or only those that match `route`. */
    getRequests: route => requests.filter(request => !route || matchRoute(route, request)),
  };
}
