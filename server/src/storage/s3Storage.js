import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client} from '@aws-sdk/client-s3';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 60_000;

/** `options` are those of `S3Client`. Without `credentials`, the SDK's default provider chain applies. */
export function createS3Client(options) {
  return new S3Client({
    forcePathStyle: options.endpoint !== undefined,
    requestHandler: {connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS},
    ...options,
  });
}

/** @returns {import('./createStorage.js').Storage} */
export function createS3Storage({bucket, ...clientOptions}) {
  const client = createS3Client(clientOptions);

  return {
    async putFile(key, sourcePath) {
      const {size} = await stat(sourcePath);
      const body = createReadStream(sourcePath);
      try {
        await client.send(new PutObjectCommand({Bucket: bucket, Key: key, Body: body, ContentLength: size}));
      } finally {
        // The SDK leaves the stream, and so its file descriptor, open when the request fails.
        body.destroy();
      }
    },

    async openFile(key) {
      const response = await client.send(new GetObjectCommand({Bucket: bucket, Key: key}));
      return {stream: response.Body, sizeBytes: response.ContentLength};
    },

    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({Bucket: bucket, Key: key}));
    },
  };
}
