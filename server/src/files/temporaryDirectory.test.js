import {existsSync} from 'node:fs';
import {utimes} from 'node:fs/promises';
import {describe, expect, it} from 'vitest';
import {removeStaleTemporaryDirectories, withTemporaryDirectory} from './temporaryDirectory.js';

describe('withTemporaryDirectory', () => {
  it('removes the directory when the callback rejects', async () => {
    const error = await withTemporaryDirectory(directory => Promise.reject(new Error(directory))).catch(
      rejection => rejection,
    );

    expect(existsSync(error.message)).toBe(false);
  });
});

describe('removeStaleTemporaryDirectories', () => {
  it.each([
    ['removes a directory that is two hours old', 120, false],
    ['keeps a directory that is one minute old', 1, true],
  ])('%s', async (_name, ageMinutes, expectedToExist) => {
    await withTemporaryDirectory(async directory => {
      const modifiedAt = new Date(Date.now() - ageMinutes * 60_000);
      await utimes(directory, modifiedAt, modifiedAt);

      await removeStaleTemporaryDirectories();

      expect(existsSync(directory)).toBe(expectedToExist);
    });
  });
});
