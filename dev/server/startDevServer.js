import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createServiceDependencies} from '../../server/src/dependencies.js';
import {createLogger} from '../../server/src/logger.js';
import {createDevApp} from './devApp.js';
import {startMailbox} from './mailbox.js';
import {createMemoryBackend} from './memory/memoryBackend.js';
import {createPostgresBackend} from './postgresBackend.js';
import {seedData} from './seed.js';

/** Starts the mailbox and the backend, and seeds the data. The caller serves the returned `app`. */
export async function startDevServer({isMemoryMode, databaseUrl, dataDirectory, publicUrl, previewUrl}) {
  const mailbox = await startMailbox();
  const storageDirectory = isMemoryMode
    ? await mkdtemp(path.join(tmpdir(), 'cuspid-files-'))
    : path.join(dataDirectory, 'files');
  const config = {
    databaseUrl,
    publicUrl,
    smtpUrl: mailbox.smtpUrl,
    mailFrom: 'Cuspid <no-reply@example.com>',
    qrSigningSecret: 'qr-signing-secret-for-development-only',
    trustedProxyCount: 0,
    storage: {directory: storageDirectory},
  };
  const services = await createServiceDependencies(config, createLogger('warn'));
  const {dependencies, stop: stopBackend} = isMemoryMode
    ? createMemoryBackend(services)
    : await createPostgresBackend(services);
  await seedData(dependencies);

  return {
    app: createDevApp({dependencies, mailbox, previewUrl, isMemoryMode}),
    dependencies,
    async stop() {
      await stopBackend();
      await mailbox.stop();
      if (isMemoryMode) {
        await rm(storageDirectory, {recursive: true, force: true});
      }
    },
  };
}
