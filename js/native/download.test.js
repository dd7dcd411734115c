import BlobUtil from 'react-native-blob-util';

import {getTextByPath, resetFileSystem, writeContent} from '../../test/mocks/blobUtil';
import {download, STALL_TIMEOUT_MS} from './download';

jest.mock('react-native-blob-util', () => require('../../test/mocks/blobUtil'));

const EVIDENCE_URL = 'https://cuspid.example.org/evidence/1';

/** Starts a download. `outcome` resolves to its result or its error, and `transfer` plays the native side. */
async function startDownload(options) {
  const transfer = {};
  BlobUtil.config.mockImplementation(({path}) => ({
    fetch(...request) {
      const task = new Promise((resolve, reject) => {
        transfer.fail = reject;
        transfer.finish = ({status = 200, headers = {}, body}) => {
          writeContent(path, body);
          resolve({info: () => ({status, headers})});
        };
      });
      transfer.request = request;
      writeContent(path, '');
      return Object.assign(task, {
        progress: listener => (transfer.reportProgress = listener),
        cancel: () => transfer.fail(new Error('canceled')),
      });
    },
  }));
  const outcome = download({url: EVIDENCE_URL, path: 'documents/a.pdf', ...options}).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return {outcome, transfer};
}

beforeEach(() => {
  resetFileSystem();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('stores the body of a complete response', async () => {
  const {outcome, transfer} = await startDownload({headers: {Authorization: 'Bearer a'}});

  transfer.finish({headers: {'Content-Length': '4'}, body: '%PDF'});

  expect(await outcome).toEqual({status: 200});
  expect(transfer.request).toEqual(['GET', EVIDENCE_URL, {Authorization: 'Bearer a'}]);
  expect(getTextByPath()).toEqual({'/app/Documents/a.pdf': '%PDF'});
});

test('reports progress as a fraction, when the length is known', async () => {
  const onProgress = jest.fn();
  const {transfer} = await startDownload({onProgress});

  transfer.reportProgress(0, -1);
  transfer.reportProgress(25, 100);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('answers an error status without storing its body', async () => {
  const {outcome, transfer} = await startDownload();

  transfer.finish({status: 401, body: '{"error":"invalid_token"}'});

  expect(await outcome).toEqual({status: 401});
  expect(getTextByPath()).toEqual({});
});

test('rejects a file that is shorter than Content-Length', async () => {
  const {outcome, transfer} = await startDownload();

  transfer.finish({headers: {'content-length': '100'}, body: '%PDF'});

  expect(await outcome).toEqual(new Error('Download has 4 bytes, expected 100'));
  expect(getTextByPath()).toEqual({});
});

test('rejects on a network failure and leaves no file', async () => {
  const {outcome, transfer} = await startDownload();

  transfer.fail(new Error('Download interrupted.'));

  expect(await outcome).toEqual(new Error('Download interrupted.'));
  expect(getTextByPath()).toEqual({});
});

test('cancels when the signal aborts', async () => {
  const controller = new AbortController();
  const {outcome} = await startDownload({signal: controller.signal});

  controller.abort();

  expect(await outcome).toEqual(new Error('canceled'));
});

test('sends no request when the signal has already aborted', async () => {
  const {outcome, transfer} = await startDownload({signal: AbortSignal.abort()});

  expect(await outcome).toBeInstanceOf(Error);
  expect(transfer.request).toBeUndefined();
});

test('cancels a stalled transfer', async () => {
  const {outcome} = await startDownload();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await outcome).toEqual(new Error('canceled'));
});

test('lets a slow transfer run past the stall timeout', async () => {
  const {outcome, transfer} = await startDownload();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  transfer.reportProgress(2, 4);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  transfer.finish({body: '%PDF'});

  expect(await outcome).toEqual({status: 200});
});
