function findResponseSchema(app, method, path, status) {
  const {pathname} = new URL(path, 'http://localhost');
  const definition = app.openAPIRegistry.definitions.find(
    ({route}) =>
      route?.method === method.toLowerCase() && new RegExp(`^${route.path.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
  const responses = definition?.route.responses ?? {};
  return (responses[status] ?? responses.default)?.content?.['application/json']?.schema;
}

/**
 * Returns a client that calls `app` in process. Each call resolves to `{status, headers, body}`, where `body` is parsed
 * JSON or else a Buffer, and rejects when a JSON response does not match its route's schema.
 * A plain object or array is sent as JSON; FormData, a string or a stream is sent as it is.
 */
export function createTestClient(app, {accessToken, remoteAddress = '127.0.0.1'} = {}) {
  async function request(method, path, body, headers) {
    const isJson = body?.constructor === Object || Array.isArray(body);
    const init = {
      method,
      headers: {
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
      duplex: 'half',
    };
    const response = await app.request(path, init, {incoming: {socket: {remoteAddress}}});
    const result = {status: response.status, headers: response.headers};
    if (!response.headers.get('Content-Type')?.startsWith('application/json')) {
      return {...result, body: Buffer.from(await response.arrayBuffer())};
    }
    const responseBody = await response.json();
    findResponseSchema(app, method, path, response.status)?.parse(responseBody);
    return {...result, body: responseBody};
  }

  return {
    request,
    get: (path, headers) => request('GET', path, undefined, headers),
    post: (path, body, headers) => request('POST', path, body, headers),
    put: (path, body, headers) => request('PUT', path, body, headers),
    delete: (path, body, headers) => request('DELETE', path, body, headers),
  };
}
