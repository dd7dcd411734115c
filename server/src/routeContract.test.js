import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {DEFAULT_REMINDER_SETTINGS, LIMITS} from 'cpd-rules';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {createPopulatedUser} from '../test/populatedUser.js';
import {getOutcome, TEST_PASSWORD} from '../test/testAccount.js';
import {setUpTestContext} from '../test/testContext.js';
import {buildActivity, buildUploadForm} from '../test/testLogbook.js';
import {createTestUser, generateEmail} from '../test/testUser.js';
import {signQrPayload} from './scans/qrSignature.js';

const document = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));
const JSON_HEADERS = {'Content-Type': 'application/json'};
// Every user sees the same courses.
const SHARED_RESOURCES = ['courses'];
const UNUSUAL_VALUES = [
  null,
  true,
  -1,
  0.1,
  1e308,
  '',
  '\0',
  '\ud800',
  'x'.repeat(5000),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  [],
  [null],
  {},
];
const UNUSUAL_QUERY_VALUES = ['', '-1', '1.5', '1e308', '9'.repeat(30), '%00', '%FF', '%25_%5C', 'x'.repeat(5000)];

const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    resourceName: path.split('/')[1],
    requiresToken: operation.security.length > 0 && operation.security.every(scheme => scheme.bearerAuth),
    jsonSchema: resolveSchema(operation.requestBody?.content['application/json']?.schema),
    isMultipart: operation.requestBody?.content['multipart/form-data'] !== undefined,
    queryNames: (operation.parameters ?? [])
      .filter(parameter => parameter.in === 'query')
      .map(parameter => parameter.name),
  })),
);

function resolveSchema(schema) {
  return schema?.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function listCases(predicate) {
  return routes.filter(predicate).map(route => [route.name, route]);
}

const context = setUpTestContext();
let owner;

beforeAll(async () => {
  owner = await createPopulatedUser(context);
});
beforeEach(() => context.db.deleteFrom('rateLimits').execute());

function getPath(route, id = owner.resourceIds[route.resourceName]) {
  return route.path.replace('{id}', id).replace('{partNumber}', '1');
}

/** One body with valid values for the required fields of every route, each of which ignores the others. */
function buildValidBody() {
  const {courses: courseId} = owner.resourceIds;
  return {
    ...buildActivity(),
    ...signQrPayload({code: 'EVT-8F3K2', courseId, hours: 2, category: 'clinical'}, context.config.qrSigningSecret),
    email: generateEmail(),
    password: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    token: 'unknown',
    refreshToken: 'unknown',
    settings: DEFAULT_REMINDER_SETTINGS,
  };
}

describe('a request without a token', () => {
  it('is accepted only by the health check and the sign-in routes', () => {
    expect(routes.filter(route => !route.requiresToken && !/^\/(health$|auth\/)/.test(route.path))).toEqual([]);
  });

  it.each(listCases(route => route.requiresToken))('gets 401 from %s', async (name, route) => {
    const response = await context.client.request(route.method, getPath(route, randomUUID()));

    expect(getOutcome(response)).toEqual({status: 401, error: 'invalid_token'});
  });
});

describe('an id in the path', () => {
  const hasId = route => route.path.includes('{id}');

  it.each(listCases(route => hasId(route) && !SHARED_RESOURCES.includes(route.resourceName)))(
    'of another user gets 404 from %s',
    async (name, route) => {
      const {client} = await createTestUser(context);
      const body = route.isMultipart ? await buildUploadForm() : route.jsonSchema && buildValidBody();

      expect(getOutcome(await client.request(route.method, getPath(route), body))).toEqual({
        status: 404,
        error: 'not_found',
      });
    },
  );

  it.each(listCases(hasId))('that is no UUID gets 422 from %s', async (name, route) => {
    const {status, body} = await owner.client.request(route.method, getPath(route, '%00'));

    expect([status, Object.keys(body.fields)]).toEqual([422, ['id']]);
  });
});

describe.each(listCases(route => route.jsonSchema))('the JSON body of %s', (name, route) => {
  const sendBody = (body, headers = JSON_HEADERS) => owner.client.request(route.method, getPath(route), body, headers);

  it('gets 400 when malformed', async () => {
    expect(getOutcome(await sendBody('{"title": '))).toEqual({status: 400, error: 'malformed_request'});
  });

  it('gets 415 under another content type', async () => {
    expect(getOutcome(await sendBody('{}', {'Content-Type': 'text/plain'}))).toEqual({
      status: 415,
      error: 'unsupported_media_type',
    });
  });

  it('gets 413 when oversized', async () => {
    expect(getOutcome(await sendBody({padding: 'x'.repeat(LIMITS.jsonBodyBytes)}))).toEqual({
      status: 413,
      error: 'body_too_large',
    });
  });

  it('gets 422 when it is deeply nested arrays', async () => {
    expect((await sendBody('['.repeat(50_000) + ']'.repeat(50_000))).status).toBe(422);
  });

  it.each(Object.entries(route.jsonSchema.properties))(
    'gets 422 naming %s when that has a wrong type',
    async (field, schema) => {
      const wrongValue = [resolveSchema(schema).type].flat().includes('string') ? 7 : 'text';

      const {status, body} = await sendBody({...buildValidBody(), [field]: wrongValue});

      expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    },
  );

  it('never causes a server error with an unusual value in one field', async () => {
    const failures = [];
    for (const field of Object.keys(route.jsonSchema.properties)) {
      for (const value of UNUSUAL_VALUES) {
        const {status} = await sendBody({...buildValidBody(), [field]: value});
        failures.push(...(status >= 500 ? [{field, value}] : []));
      }
    }

    expect(failures).toEqual([]);
  });
});

describe.each(listCases(route => route.queryNames.length > 0))('the query of %s', (name, route) => {
  it('never causes a server error with an unusual value', async () => {
    const queries = route.queryNames.flatMap(queryName => UNUSUAL_QUERY_VALUES.map(value => `${queryName}=${value}`));

    const responses = await Promise.all(
      queries.map(query => owner.client.request(route.method, `${getPath(route)}?${query}`)),
    );

    expect(queries.filter((query, index) => responses[index].status >= 500)).toEqual([]);
  });
});

describe.each(listCases(route => route.isMultipart))('the multipart body of %s', (name, route) => {
  it.each([
    ['JSON', '{}', JSON_HEADERS],
    ['missing its boundary', 'text', {'Content-Type': 'multipart/form-data'}],
    ['truncated', '--edge\r\nContent-Disposition: form', {'Content-Type': 'multipart/form-data; boundary=edge'}],
  ])('gets a 4xx in JSON when %s', async (description, body, headers) => {
    const response = await owner.client.request(route.method, getPath(route), body, headers);

    expect([Math.floor(response.status / 100), typeof response.body.error]).toEqual([4, 'string']);
  });

  it('gets 413 when its file never ends', async () => {
    async function* generateBody() {
      yield Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
      while (true) {
        yield Buffer.alloc(1024 * 1024);
      }
    }
    const headers = {'Content-Type': 'multipart/form-data; boundary=edge'};

    const response = await owner.client.request(route.method, getPath(route), generateBody(), headers);

    expect(getOutcome(response)).toEqual({status: 413, error: 'file_too_large'});
  });
});
