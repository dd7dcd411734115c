import {randomBytes, randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {writeTemporaryFile} from '../../test/fixtures/files.js';
import {createTestBucket, S3_TEST_ENDPOINT} from '../../test/s3Bucket.js';
import {createStorage} from './createStorage.js';
import {isMissingFileError} from './isMissingFileError.js';

// A new S3 server allocates its volumes during the first write.
const TEST_TIMEOUT_MS = 60_000;

async function createDirectoryOptions() {
  return {directory: await mkdtemp(path.join(tmpdir(), 'cuspid-storage-test-'))};
}

const implementations = [
  ['directory', createDirectoryOptions],
  ...(S3_TEST_ENDPOINT ? [['S3', createTestBucket]] : []),
];

describe.each(implementations)('%s storage', {timeout: TEST_TIMEOUT_MS}, (_name, createOptions) => {
  let options;
  let storage;

  beforeAll(async () => {
    options = await createOptions();
    storage = await createStorage(options);
  }, TEST_TIMEOUT_MS);

  afterAll(async () => {
    if (options.directory) {
      await rm(options.directory, {recursive: true});
    }
  });

  async function putBytes(bytes) {
    const key = `evidence/${randomUUID()}`;
    await storage.putFile(key, await writeTemporaryFile(bytes));
    return key;
  }

  async function readBytes(key) {
    return buffer((await storage.openFile(key)).stream);
  }

  it('reports the size of a file', async () => {
    const {stream, sizeBytes} = await storage.openFile(await putBytes(randomBytes(1234)));
    stream.destroy();

    expect(sizeBytes).toBe(1234);
  });

  it('returns a file byte for byte', async () => {
    const expectedBytes = randomBytes(3_000_001);
    const key = await putBytes(expectedBytes);

    const bytes = await readBytes(key);

    expect(bytes.equals(expectedBytes)).toBe(true);
  });

  it('rejects a read of a deleted file', async () => {
    const key = await putBytes(randomBytes(100));

    await storage.deleteFile(key);

    await expect(storage.openFile(key)).rejects.toSatisfy(isMissingFileError);
  });

  it('keeps a file whose key starts with the deleted key', async () => {
    const key = await putBytes(randomBytes(100));
    await storage.putFile(`${key}-preview`, await writeTemporaryFile('preview'));

    await storage.deleteFile(key);

    expect(String(await readBytes(`${key}-preview`))).toBe('preview');
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(storage.deleteFile(`evidence/${randomUUID()}`)).resolves.toBeUndefined();
  });
});
