import {createRateLimiter} from './auth/rateLimiter.js';
import {systemClock} from './clock.js';
import {createSmtpMailer} from './mail/smtpMailer.js';
import {createRepositories} from './repositories.js';
import {createStorage} from './storage/createStorage.js';

/** The dependencies of `createApp` that need no database. */
export async function createServiceDependencies(config, logger) {
  return {
    config,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    storage: await createStorage(config.storage),
  };
}

export function createDatabaseDependencies({db, pool}) {
  return {repositories: createRepositories(db), rateLimiter: createRateLimiter(pool)};
}
