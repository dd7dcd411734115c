import path from 'node:path';
import {describe, expect, it} from 'vitest';
import {receiveUpload} from './receiveUpload.js';
import {withTemporaryDirectory} from './temporaryDirectory.js';

const MAX_FILE_BYTES = 1_000_000;
const MULTIPART_TYPE = 'multipart/form-data; boundary=B';
const END = '\r\n--B--\r\n';

function buildPartHeader(name) {
  return `\r\n--B\r\nContent-Disposition: form-data; name="${name}"; filename="a.pdf"\r\n\r\n`;
}

function receiveBody(body, {contentType = MULTIPART_TYPE, subdirectory = ''} = {}) {
  const headers = {'Content-Type': contentType};
  const request = new Request('http://localhost/', {method: 'POST', headers, body, duplex: 'half'});
  return withTemporaryDirectory(directory =>
    receiveUpload(request, {directory: path.join(directory, subdirectory), maxFileBytes: MAX_FILE_BYTES}),
  );
}

async function* generateEndlessBody(prefix) {
  yield Buffer.from(prefix);
  while (true) {
    yield Buffer.alloc(65_536, 'x');
  }
}

describe('receiveUpload', () => {
  it('reads a field that follows the file', async () => {
    const body = `${buildPartHeader('file')}abc\r\n--B\r\nContent-Disposition: form-data; name="id"\r\n\r\n7${END}`;

    expect(await receiveBody(body)).toMatchObject({fields: {id: '7'}, file: {name: 'a.pdf', sizeBytes: 3}});
  });

  it.each([
    ['no parts', END, 422],
    ['a file part with another name', `${buildPartHeader('photo')}abc${END}`, 422],
    ['two files', `${buildPartHeader('file')}abc${buildPartHeader('file')}def${END}`, 422],
    ['three files', `${`${buildPartHeader('file')}abc`.repeat(3)}${END}`, 422],
    ['no final boundary', `${buildPartHeader('file')}abc`, 400],
    ['malformed part headers', `--B\r\n: x\r\n\r\nabc\r\n--B\r\n: y\r\n\r\nabc${END}`, 400],
  ])('refuses a body with %s', async (_name, body, expectedStatus) => {
    await expect(receiveBody(body)).rejects.toMatchObject({status: expectedStatus});
  });

  it.each(['application/json', 'multipart/form-data'])('refuses the content type %s', async contentType => {
    await expect(receiveBody('{}', {contentType})).rejects.toMatchObject({status: 415});
  });

  it.each([
    ['file', buildPartHeader('file')],
    ['preamble', 'text before the first boundary'],
  ])('stops reading an endless %s', async (_name, prefix) => {
    await expect(receiveBody(generateEndlessBody(prefix))).rejects.toMatchObject({status: 413});
  });

  it('rejects when the connection is lost during the file', async () => {
    async function* generateAbortedBody() {
      yield Buffer.from(`${buildPartHeader('file')}${'x'.repeat(200_000)}`);
      throw new Error('aborted');
    }

    await expect(receiveBody(generateAbortedBody())).rejects.toMatchObject({status: 400});
  });

  it.each([3, MAX_FILE_BYTES])('reports a failed write of %i bytes as a server error', async sizeBytes => {
    const body = `${buildPartHeader('file')}${'x'.repeat(sizeBytes)}${END}`;

    await expect(receiveBody(body, {subdirectory: 'missing'})).rejects.toMatchObject({code: 'ENOENT'});
  });
});
