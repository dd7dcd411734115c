import {describe, expect, it, vi} from 'vitest';
import {listTablesContaining, readAllTables} from '../../test/databaseContents.js';
import {createPopulatedUser} from '../../test/populatedUser.js';
import {listStoredFiles} from '../../test/storedFiles.js';
import {getOutcome} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser, signInTestUser} from '../../test/testUser.js';
import {DELETED_TOKEN_RETENTION_MS} from './deletionService.js';

const context = setUpTestContext();
const ACCOUNT_DELETED = {status: 401, error: 'account_deleted'};

async function listRowsOfUser(user) {
  return Object.values(await readAllTables(context.pool))
    .flat()
    .filter(row => row.includes(user.id))
    .sort();
}

describe('the populated user of these tests', () => {
  it('has a row in every table with a user_id column', async () => {
    const {user} = await createPopulatedUser(context);
    const {rows} = await context.pool.query(
      "select 'public.' || table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'user_id'",
    );

    const populatedTables = await listTablesContaining(context.pool, [user.id]);

    expect(rows.map(row => row.name).filter(name => !populatedTables.includes(name))).toEqual([]);
  });
});

describe('DELETE /me', () => {
  it('leaves nothing of the user in any table, before any job has run', async () => {
    const {client, resourceIds} = await createPopulatedUser(context, {
      fullName: 'Erased Name',
      registrationNo: 'DEN9999999999',
    });
    const {id, email, pendingEmail, fullName, registrationNo} = (await client.get('/me')).body;

    await client.delete('/me');

    const identifiers = [
      id,
      email,
      pendingEmail,
      fullName,
      registrationNo,
      resourceIds.activities,
      resourceIds.bookings,
    ];
    expect(await listTablesContaining(context.pool, identifiers)).toEqual([]);
  });

  it('deletes the user’s stored files', async () => {
    await context.runJobs();
    const otherFiles = await listStoredFiles(context);
    const {client} = await createPopulatedUser(context);

    await client.delete('/me');
    await context.runJobs();

    expect(await listStoredFiles(context)).toEqual(otherFiles);
  });

  it('frees the user’s booked seat', async () => {
    const {client, resourceIds} = await createPopulatedUser(context);
    const otherUser = await createTestUser(context);

    await client.delete('/me');

    expect((await otherUser.client.get(`/courses/${resourceIds.courses}`)).body.bookedCount).toBe(0);
  });

  it('leaves another user’s rows as they were', async () => {
    const {client} = await createPopulatedUser(context);
    const {user: otherUser} = await createPopulatedUser(context);
    const expectedRows = await listRowsOfUser(otherUser);

    await client.delete('/me');

    expect(await listRowsOfUser(otherUser)).toEqual(expectedRows);
  });

  it('deletes nothing when a step of the transaction fails', async () => {
    const {client, user} = await createPopulatedUser(context);
    const expectedRows = await listRowsOfUser(user);
    await context.pool.query(`create table deletion_blocker as select '${user.id}'::uuid as id;
      alter table deletion_blocker add foreign key (id) references users`);
    vi.spyOn(context.logger, 'error').mockImplementationOnce(() => {});

    const {status} = await client.delete('/me');

    await context.pool.query('drop table deletion_blocker');
    expect([status, await listRowsOfUser(user)]).toEqual([500, expectedRows]);
  });

  it('lets the email sign up again', async () => {
    const {client, user} = await createTestUser(context);
    await client.delete('/me');

    const {status} = await context.client.post('/auth/signup', {email: user.email, password: 'a new password'});

    expect(status).toBe(201);
  });
});

describe('another phone of a deleted account', () => {
  async function deleteAccountOfOtherPhone() {
    const {client, user} = await createTestUser(context);
    const otherPhone = await signInTestUser(context, user);
    await client.delete('/me');
    return otherPhone;
  }

  it('is answered account_deleted for its access token', async () => {
    const {client} = await deleteAccountOfOtherPhone();

    expect(getOutcome(await client.get('/me'))).toEqual(ACCOUNT_DELETED);
  });

  it('is answered account_deleted for its refresh token until 30 days have passed', async () => {
    const {refreshToken} = await deleteAccountOfOtherPhone();

    context.clock.advanceTime(DELETED_TOKEN_RETENTION_MS - 1);

    expect(getOutcome(await context.client.post('/auth/refresh', {refreshToken}))).toEqual(ACCOUNT_DELETED);
  });

  it('is answered invalid_token after that', async () => {
    const {refreshToken} = await deleteAccountOfOtherPhone();

    context.clock.advanceTime(DELETED_TOKEN_RETENTION_MS);

    expect((await context.client.post('/auth/refresh', {refreshToken})).body.error).toBe('invalid_token');
  });
});
