import {describe, expect, it} from 'vitest';
import {readAllTables} from '../../test/databaseContents.js';
import {signUpTestUser} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {DAY_MS} from '../clock.js';
import {CLEANUP_TASK} from './cleanup.js';
import {REFRESH_TOKEN_LIFETIME_MS} from './sessionService.js';

const context = setUpTestContext();

async function runCleanup() {
  await context.repositories.jobs.enqueueJob(CLEANUP_TASK, {});
  await context.runJobs();
}

describe('the cleanup job', () => {
  it('keeps a session whose access token alone has expired', async () => {
    const {refreshToken} = await signUpTestUser(context);
    context.clock.advanceTime(300 * DAY_MS);

    await runCleanup();

    expect((await context.client.post('/auth/refresh', {refreshToken})).status).toBe(200);
  });

  it('deletes expired sessions, tokens, links and counters', async () => {
    await signUpTestUser(context);
    await (await signUpTestUser(context)).client.delete('/me');
    await context.runJobs();
    await context.db.updateTable('rateLimits').set({expire: 0}).execute();
    context.clock.advanceTime(2 * REFRESH_TOKEN_LIFETIME_MS);

    await runCleanup();

    expect(await readAllTables(context.pool)).toMatchObject({
      'public.sessions': [],
      'public.token_pairs': [],
      'public.deleted_account_tokens': [],
      'public.email_links': [],
      'public.rate_limits': [],
    });
  });
});
