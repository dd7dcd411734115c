import BlobUtil from 'react-native-blob-util';

import {getTextByPath, resetFileSystem, writeContent} from '../../test/mocks/blobUtil';
import {files} from './files';

jest.mock('react-native-blob-util', () => require('../../test/mocks/blobUtil'));

beforeEach(resetFileSystem);

test('writes text as UTF-8 into a new directory', async () => {
  await files.writeText('cache/exports/log.csv', 'Nguyễn');

  expect(getTextByPath()).toEqual({'/app/Caches/exports/log.csv': 'Nguyễn'});
});

test('keeps the byte order mark that Excel needs', async () => {
  await files.writeText('cache/exports/log.csv', '\uFEFFNguyễn');

  expect(getTextByPath()).toEqual({'/app/Caches/exports/log.csv': '\uFEFFNguyễn'});
});

test('reads back the base64 that it wrote', async () => {
  await files.writeBase64('documents/a.pdf', 'AP8Q');

  expect(await files.readBase64('documents/a.pdf')).toBe('AP8Q');
});

test('overwrites the target of a copy', async () => {
  await files.writeText('cache/new.pdf', 'new');
  await files.writeText('documents/a.pdf', 'old');

  await files.copy('cache/new.pdf', 'documents/a.pdf');

  expect(getTextByPath()).toEqual({'/app/Caches/new.pdf': 'new', '/app/Documents/a.pdf': 'new'});
});

test('keeps the previous content and no partial file when a write fails', async () => {
  await files.writeText('documents/a.pdf', 'old');
  jest.spyOn(BlobUtil.fs, 'writeFile').mockImplementationOnce(async path => {
    writeContent(path, 'ne');
    throw new Error('ENOSPC');
  });

  await expect(files.writeText('documents/a.pdf', 'new')).rejects.toThrow('ENOSPC');

  expect(getTextByPath()).toEqual({'/app/Documents/a.pdf': 'old'});
});

test('removes a directory with its files', async () => {
  await files.writeText('cache/exports/a.pdf', 'a');

  await files.remove('cache/exports');

  expect(await files.exists('cache/exports/a.pdf')).toBe(false);
});

test('ignores the removal of a missing path', async () => {
  await expect(files.remove('cache/missing')).resolves.toBeUndefined();
});

test.each(['/etc/hosts', 'pictures/a.png', 'cache/../Library/a'])('rejects the path %s', async path => {
  await expect(files.exists(path)).rejects.toThrow('documents/ or cache/');
});

test('encodes reserved characters in a URI', async () => {
  expect(await files.getUri('cache/CPD #1 50%.pdf')).toBe('file:///app/Caches/CPD%20%231%2050%25.pdf');
});

test('describes an upload part in the shape of React Native’s FormData', async () => {
  await files.writeText('documents/a.pdf', 'a');

  const part = await files.getUploadPart({path: 'documents/a.pdf', fileName: 'CPR.pdf', mimeType: 'application/pdf'});

  expect(part).toEqual({uri: 'file:///app/Documents/a.pdf', name: 'CPR.pdf', type: 'application/pdf'});
});

test('rejects an upload part whose file is missing', async () => {
  await expect(files.getUploadPart({path: 'documents/missing.pdf'})).rejects.toThrow('No file to upload');
});
