import {describe, expect, it, onTestFinished} from 'vitest';
import {countJobs} from '../../test/jobQueue.js';
import {POLL_OPTIONS, setUpServerProcesses} from '../../test/serverProcess.js';
import {setUpTestContext} from '../../test/testContext.js';
import {generateEmail} from '../../test/testUser.js';
import {SEND_LINK_TASK} from '../links/linkDelivery.js';
import {createLogger} from '../logger.js';
import {RUNNER_TIMEOUT_MS} from './runnerHeartbeat.js';
import {startWorker} from './worker.js';

const context = setUpTestContext({logger: createLogger('silent')});
const {smtpServer, startServer} = await setUpServerProcesses(context);

const countMailJobs = () => countJobs(context, SEND_LINK_TASK);
const listSentRecipients = () => context.sentMail.map(message => message.to);

async function requestLink() {
  const email = generateEmail();
  await context.client.post('/auth/magic-link', {email});
  return email;
}

/** Starts a worker in this process, which sends to `context.sentMail`. */
function startTestWorker(overrides) {
  const worker = startWorker(context.pool, {...context.dependencies, ...overrides});
  onTestFinished(() => worker.stop());
  return worker;
}

/** Moves the timestamps in `column` back by the runner timeout, since the database's clock cannot be advanced. */
function expireTimestamps(tableName, column) {
  return context.pool.query(`update ${tableName} set ${column} = ${column} - interval '${RUNNER_TIMEOUT_MS} ms'`);
}

const expireJobLocks = () => expireTimestamps('graphile_worker._private_jobs', 'locked_at');
const expireHeartbeats = () => expireTimestamps('job_runners', 'heartbeat_at');

/** Ends the connection on which the next job is recorded as complete. */
async function dropNextCompletion() {
  await context.pool.query(`
    create sequence completion_count;
    create function drop_first_completion() returns trigger language plpgsql as $$
    begin
      perform pg_terminate_backend(pg_backend_pid()) where nextval('completion_count') = 1;
      return old;
    end $$;
    create trigger drop_first_completion before delete on graphile_worker._private_jobs
      for each row execute function drop_first_completion()`);
  onTestFinished(() =>
    context.pool.query('drop function drop_first_completion cascade; drop sequence completion_count'),
  );
}

describe('a job', () => {
  it('is run by another process after its own was killed', async () => {
    smtpServer.fault = 'stalled';
    const server = await startServer();
    const email = await requestLink();
    await expect.poll(() => smtpServer.stalledRecipients, POLL_OPTIONS).toContain(email);
    await server.sendSignal('SIGKILL');

    await Promise.all([expireJobLocks(), expireHeartbeats()]);
    startTestWorker();

    await expect.poll(countMailJobs, POLL_OPTIONS).toBe(0);
    expect(listSentRecipients()).toEqual([email]);
  });

  it('stays with a live runner for longer than the runner timeout', async () => {
    let finishSending;
    startTestWorker({mailer: {sendMail: () => new Promise(resolve => (finishSending = resolve))}});
    await requestLink();
    await expect.poll(() => finishSending, POLL_OPTIONS).toBeDefined();

    await expireJobLocks();
    await context.repositories.jobs.unlockAbandonedJobs(RUNNER_TIMEOUT_MS);
    await context.runJobs();
    finishSending();

    expect(listSentRecipients()).toEqual([]);
  });

  it('is retried without intervention once the mail relay is back', async () => {
    smtpServer.fault = 'refused_connection';
    await startServer();
    const email = await requestLink();
    const failedJobs = 'select from graphile_worker.jobs where last_error is not null';
    await expect.poll(async () => (await context.pool.query(failedJobs)).rowCount, POLL_OPTIONS).toBe(1);

    smtpServer.fault = null;

    await expect.poll(countMailJobs, POLL_OPTIONS).toBe(0);
    expect(smtpServer.listRecipients()).toEqual([email]);
  });

  it('whose completion lost its connection is finished by the restarted runner, without a second email', async () => {
    await dropNextCompletion();
    const logLines = [];
    startTestWorker({logger: createLogger('error', {write: line => logLines.push(line)})});
    const email = await requestLink();
    await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('job runner ended; restarting');

    await Promise.all([expireJobLocks(), expireHeartbeats()]);

    await expect.poll(countMailJobs, POLL_OPTIONS).toBe(0);
    expect(listSentRecipients()).toEqual([email]);
  });
});
