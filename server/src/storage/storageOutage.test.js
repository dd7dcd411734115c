import {once} from 'node:events';
import {rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createTemporaryDirectory, writeTemporaryFile} from '../../test/fixtures/files.js';
import {buildS3Options} from '../../test/s3Bucket.js';
import {createStorage} from './createStorage.js';
import {StorageUnavailableError} from './StorageUnavailableError.js';

const KEY = 'evidence/file';

async function createDamagedDirectoryStorage(damage) {
  const directory = path.join(await createTemporaryDirectory(), 'files');
  const storage = await createStorage({directory});
  await damage(directory);
  return storage;
}

async function createFailingS3Storage(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createStorage({...buildS3Options(`http://127.0.0.1:${server.address().port}`), maxAttempts: 1});
}

describe.each([
  ['a directory that is gone', () => createDamagedDirectoryStorage(directory => rm(directory, {recursive: true}))],
  [
    'a directory whose operations fail',
    () => createDamagedDirectoryStorage(directory => writeFile(path.join(directory, 'evidence'), '')),
  ],
  ['an S3 server that answers 500', () => createFailingS3Storage((request, response) => response.writeHead(500).end())],
  ['an S3 server that drops connections', () => createFailingS3Storage(request => request.socket.destroy())],
])('storage on %s', (_name, createFailingStorage) => {
  it.each(['putFile', 'openFile', 'deleteFile'])('rejects %s as unavailable', async methodName => {
    const storage = await createFailingStorage();

    const result = storage[methodName](KEY, await writeTemporaryFile('content'));

    await expect(result).rejects.toBeInstanceOf(StorageUnavailableError);
  });
});
