import {describe, expect, it, vi} from 'vitest';
import {getOutcome, signUpTestUser} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createLogger} from '../logger.js';

const logLines = [];
const context = setUpTestContext({logger: createLogger('info', {write: line => logLines.push(line)})});

function failNextHealthCheck(error) {
  vi.spyOn(context.repositories.health, 'checkConnection').mockRejectedValueOnce(error);
  return context.client.get('/health');
}

describe('a JSON response', () => {
  it('must not be cached', async () => {
    const {client} = await signUpTestUser(context);

    expect((await client.get('/me')).headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('an error response', () => {
  it('is JSON for an unknown route', async () => {
    expect(getOutcome(await context.client.get('/unknown'))).toEqual({status: 404, error: 'not_found'});
  });

  it('names every invalid field', async () => {
    const {body} = await context.client.post('/auth/signup', {email: 7});

    expect(Object.keys(body.fields).sort()).toEqual(['email', 'password']);
  });

  it('reveals nothing of an unexpected error', async () => {
    const {status, body} = await failNextHealthCheck(new Error('column "secret" does not exist'));

    expect([status, body]).toEqual([500, {error: 'internal_error'}]);
  });

  it.each([
    ['a refused connection', {code: 'ECONNREFUSED'}],
    ['an unreachable host', {code: 'EHOSTUNREACH'}],
    ['a full disk', {code: 'ENOSPC'}],
    ['a deadlock', {code: '40P01'}],
    ['a read-only database', {code: '25006'}],
    ['a database restart', {code: '57P01'}],
    ['a dropped connection', {message: 'Connection terminated unexpectedly'}],
  ])('is 503 for %s', async (cause, properties) => {
    const response = await failNextHealthCheck(Object.assign(new Error(), properties));

    expect(getOutcome(response)).toEqual({status: 503, error: 'service_unavailable'});
  });
});

describe('the log', () => {
  it('records a request’s method, route and status', async () => {
    await context.client.get('/health');

    expect(JSON.parse(logLines.at(-1))).toMatchObject({method: 'GET', route: '/health', status: 200});
  });

  it('holds no token, email or URL parameter', async () => {
    const {client, email, accessToken} = await signUpTestUser(context);
    await client.get('/sign-in?token=link-token');
    await client.get('/activities/path-parameter');
    await client.get(`/unknown/${email}`);

    expect(logLines.join()).not.toMatch(new RegExp([email, accessToken, 'link-token', 'path-parameter'].join('|')));
  });

  it('records the id of a deleted account, which an operator deletes again after a restore', async () => {
    const {client} = await signUpTestUser(context);
    const {id} = (await client.get('/me')).body;

    await client.delete('/me');

    expect(JSON.parse(logLines.at(-2))).toMatchObject({msg: 'account deleted', userId: id});
  });

  it('omits the row values of a database error', async () => {
    await failNextHealthCheck(Object.assign(new Error('duplicate key'), {detail: 'Key (email)=(mia@example.com)'}));

    expect(logLines.join()).not.toContain('mia@example.com');
  });
});
